import * as fc from 'fast-check';

import { errorOf, textOf, valueOf } from '../support/engine';

const RUNS = { seed: 11, numRuns: 100 };

describe('basics', () => {
  test.each([
    ['round(8.345, 2)', 8.35],
    ['round(-0.5)', -1],
    ['round(-0.4)', 0],
    ['round(1250, -2)', 1300],
    ['round(7, -400)', 0],
    ['round(1/3, 400)', 1 / 3],
    ['round(2^51 + 0.5)', 2 ** 51 + 1],
    ['round(1.5 - 2.5i)', { re: 2, im: -3 }],
    ['round([1.26, 1.26], [0, 1])', [1, 1.3]],
    ['sign([-2, 0, 6 + 8i])', [-1, 0, { re: 0.6, im: 0.8 }]],
    ['nroot(1e300, 3)', 1e100],
    ['nroot(-243, 5)', -3],
    ['cbrt(-1e-9)', -0.001],
    ['log(243, 3)', 5],
    ['log(1e-7)', -7],
    ['log2(2^40)', 40],
    ['hypot(3, 4, 12)', 13],
  ])('%s is %p', async (line, value) => expect(await valueOf(line)).toEqual(value));

  test('rand gives a fresh number from 0 up to 1 at each call', async () => {
    const draws = (await valueOf('seq(rand(), k, 1, 50)')) as number[];
    expect(new Set(draws).size).toBe(50);
    expect(draws.filter((x) => x < 0 || x >= 1)).toEqual([]);
  });
});

describe('trigonometry', () => {
  test.each([
    ['rad', '[sin(7pi), cos(3pi/2), tan(-pi), sin(540°)]', [0, 0, 0, 0]],
    ['rad', '[sin(1e-30), tan(1e-30)]', [1e-30, 1e-30]],
    ['rad', 'sin(3.14159265)', Math.sin(3.14159265)],
    ['rad', 'cos(1e18)', Math.cos(1e18)],
    ['rad', 'acos(0.1*3/0.3)', 0],
    ['deg', '[sin(-150), cos(60), cos(270), tan(225), sin(720000000150)]', [-0.5, 0.5, 0, 1, 0.5]],
    ['deg', '[asin(-0.5), acos(0.5), atan(1), atan2(0*-1, -1), arg(-2i)]', [-30, 60, 45, 180, -90]],
    ['deg', '[cosh(2), exp(2)]', [Math.cosh(2), Math.exp(2)]],
    ['deg', 'cos(89.999999) == sin(0.000001)', 1],
  ] as const)('in %s, %s is %p', async (angleUnit, line, value) =>
    expect(await valueOf(line, { angleUnit })).toEqual(value),
  );
});

describe('complex numbers', () => {
  test.each([
    ['exp(i pi/2)', 'i'],
    ['sqrt(2i)^2', '2i'],
    ['(0.7 + 2.1i)/(0.1 + 0.3i)', '7'],
    ['polar(1, 2pi/9)^9', '1'],
    ['3(1 + 1e-25i)', '3 + 3e-25i'],
    ['ln(0.6 + 0.8i)', '0.927295218i'],
    ['(1e308 + 1e308i)/(1e308 - 1e308i)', 'i'],
    ['tan(1 + 900i)', 'i'],
    ['acos(3)', '1.762747174i'],
    ['asin(3)', '1.570796327 - 1.762747174i'],
    ['atan(3i)', '1.570796327 + 0.3465735903i'],
    ['[re(2 - 5i), im(2 - 5i), conj(2 - 5i)]', '[2, -5, 2 + 5i]'],
  ])('%s is %s', async (line, text) => expect(await textOf(line)).toBe(text));

  const part = fc.integer({ min: -500, max: 500 }).map((n) => n / 101.5);
  test.each([
    'sin(asin(z))',
    'cos(acos(z))',
    'tan(atan(z))',
    'sinh(asinh(z))',
    'cosh(acosh(z))',
    'tanh(atanh(z))',
    'exp(ln(z))',
    'sqrt(z)^2',
    'cbrt(z)^3',
    'polar(abs(z), arg(z))',
  ])('%s is z, on the cuts too and in either angle unit', (line) =>
    fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.tuple(part, part), fc.tuple(part, fc.constant(0)), fc.tuple(fc.constant(0), part)),
        fc.constantFrom('rad', 'deg'),
        async ([re, im], angleUnit) =>
          expect(await valueOf(`z = ${re} + ${im}i; abs(${line} - z)`, { angleUnit })).toBeLessThan(1e-13),
      ),
      RUNS,
    ),
  );
});

test.each([
  ['tan(5pi/2)', /undefined at odd multiples/],
  ['log(5, 1)', /base/],
  ['nroot(5, 0)', /degree/],
  ['round(5, 0.5)', /whole number/],
  ['polar(i, 1)', /radius must be a real number/],
])('%s is refused', async (line, message) => expect((await errorOf(line)).message).toMatch(message));
