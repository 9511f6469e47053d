import * as fc from 'fast-check';

import { errorOf, successOf, valueOf } from '../support/engine';

const RUNS = { seed: 7, numRuns: 300 };

describe('rounding noise', () => {
  test.each([
    ['0.7 + 0.1 - 0.8', 0],
    ['sqrt(3)^2 - 3', 0],
    ['1.1*3 == 3.3', 1],
    ['1.1*3 > 3.3', 0],
    ['3.3 >= 1.1*3', 1],
    ['1 + 3e-15 > 1', 1],
    ['2e-300 == 1e-300', 0],
    ['1e308 == inf', 0],
    ['4e15 + 0.5 == 4e15', 0],
    ['(4e15 + 1) - 4e15', 1],
    ['1e25/3*3 == 1e25', 1],
    ['floor(0.57*100)', 57],
    ['ceil(0.07*100)', 7],
    ['trunc(-0.57*100)', -57],
    ['floor(0.9999999)', 0],
    ['floor(-1e-30)', -1],
  ])('%s is %p', async (line, value) => expect(await valueOf(line)).toBe(value));

  test('close decimals of any size differ by exactly their decimal difference', () =>
    fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 1e4, max: 1e15 - 1 }),
        fc.integer({ min: 1, max: 999 }),
        fc.integer({ min: -60, max: 60 }),
        async (units, gap, exponent) =>
          expect(await valueOf(`${units}e${exponent} - ${units - gap}e${exponent}`)).toBe(
            Number(`${gap}e${exponent}`),
          ),
      ),
      RUNS,
    ));
});

describe('mod', () => {
  test.each([
    ['-7 mod 3', 2],
    ['7 mod -3', -2],
    ['mod(0.1 + 0.7, 0.4)', 0],
    ['mod(50pi, pi)', 0],
    ['mod(0.57*100, 2)', 1],
    ['mod(1e15, 0.7)', 0.4],
    ['mod(1e20, 3e19)', 1e19],
  ])('%s is %p', async (line, value) => expect(await valueOf(line)).toBe(value));

  test('amounts of money leave a whole number of cents', () =>
    fc.assert(
      fc.asyncProperty(fc.integer(), fc.integer({ min: -9999, max: 9999 }).filter(Boolean), async (a, b) => {
        const cents = (((a % b) + b) % b) + 0;
        expect(await valueOf(`mod(${a / 100}, ${b / 100})`)).toBe(cents / 100);
      }),
      RUNS,
    ));
});

describe('powers', () => {
  test.each([
    ['(-27)^(1/3)', -3],
    ['(-32)^0.2', -2],
    ['(-9)^1.5', { re: 0, im: -27 }],
    ['(-2)^(0.1*30)', -8],
    ['1e30^(1/3)', 1e10],
    ['10^-5', 1e-5],
    ['10^23', 1e23],
    ['e^300 == exp(300)', 1],
    ['(1 - i)^4', -4],
    ['i^(10^15 + 3)', { re: 0, im: -1 }],
  ])('%s is %p', async (line, value) => expect(await valueOf(line)).toEqual(value));
});

describe('Infinity and NaN', () => {
  test.each([
    ['3/(0*-1)', Infinity, /Division by zero/],
    ['0/0', NaN, /Division by zero/],
    ['0^-2', Infinity, /Division by zero/],
    ['4 mod 0', NaN, /Division by zero/],
    ['1e308 + 1e308', Infinity, /Overflow/],
    ['-1e200*1e200', -Infinity, /Overflow/],
    ['1/2^2000', 0, /Overflow/],
    ['exp(800)', Infinity, /Overflow/],
    ['cosh(800)', Infinity, /Overflow/],
    ['inf - inf', NaN, /no defined value/],
    ['(-2)^inf', NaN, /no defined value/],
    ['cos(inf)', NaN, /no defined value/],
    ['log(0)', -Infinity, /logarithm of zero/],
    ['atanh(-1)', -Infinity, /infinite/],
  ])('%s gives %p with one warning', async (line, value, warning) =>
    expect(await successOf(line)).toMatchObject({ value, warnings: [expect.stringMatching(warning)] }),
  );

  test.each(['inf + 1', '2*inf', '1/inf', 'exp(inf)', 'NaN + 1'])('%s has nothing to warn of', async (line) =>
    expect((await successOf(line)).warnings).toEqual([]),
  );
});

test.each([
  ['mod(2*7^30, 10)', /lost in rounding/],
  ['(-1)^(7^30)', /below 2\^53/],
  ['i^(7^30)', /below 2\^53/],
  ['2i >= 1', /no order/],
  ['i mod 2', /real number/],
])('%s is refused', async (line, message) => expect((await errorOf(line)).message).toMatch(message));
