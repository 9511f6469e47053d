import * as fc from 'fast-check';

import { errorOf, successOf, textOf, valueOf } from '../support/engine';
import { expectNumbers, literal } from '../support/matrices';

const SEEDED = { seed: 20270107, numRuns: 60 };
const range = (count) => Array.from({ length: count }, (_, at) => at);
const horner = (coefficients, x) => coefficients.reduce((value, coefficient) => value * x + coefficient);

describe('polyfit', () => {
  test('gives the line, R², residuals and standard errors worked by hand', async () => {
    const { value, details } = await successOf('polyfit([0, 1, 2, 3], [1, 3, 2, 6], 1)');
    expectNumbers(value, [1.4, 0.9]);
    expect(Object.keys(details)).toEqual(['r2', 'residuals', 'stderr']);
    expectNumbers([details.r2], [0.7]);
    expectNumbers(details.residuals, [0.1, 0.7, -1.7, 0.9]);
    expectNumbers(details.stderr, [Math.sqrt(2.1 / 5), Math.sqrt(2.1 * 0.7)]);
  });

  test.each([
    ['polyfit([0.1, 0.2, 0.3, 0.4], [0.07, 0.14, 0.21, 0.28], 1)', '[0.7, 0]'],
    ['x = seq(k/10, k, 0, 9); polyfit(x, 0.3x^2 + 1.1, 6)', '[0, 0, 0, 0, 0.3, 0, 1.1]'],
    ['polyfit([1, 2, 3], [0.7, 0.7, 0.7], 2)', '[0, 0, 0.7]'],
    ['polyfit([1, 2, 3], [0.7, 0.7, 0.7], 1).r2', '1'],
    ['polyfit([1, 2, 3], [1, 5, 1], 1).r2', '0'],
    ['polyfit([4, 4, 4], [1, 2, 6], 0)', '[3]'],
    ['polyfit([1e-9, 2e-9, 3e-9], [2e200, 5e200, 8e200], 1)', '[3e209, -1e200]'],
  ])('%s is %s', async (line, text) => {
    expect(await textOf(line)).toBe(text);
  });

  test('fits decimals as they were typed, so a high degree finds an exact curve', async () => {
    const xs = range(14).map((at) => (10 + at) / 10);
    const ys = range(14).map((at) => horner([-37, 0, 0, -49e3, -38e4], 10 + at) / 1e5);
    expect(await valueOf(`polyfit(${literal(xs)}, ${literal(ys)}, 8)`)).toEqual([
      0, 0, 0, 0, -3.7, 0, 0, -4.9, -3.8,
    ]);
  });

  test('has no standard errors where the curve must pass through every point', async () => {
    expect((await successOf('polyfit([1, 2], [3, 7], 1)')).details).toEqual({ r2: 1, residuals: [0, 0] });
  });

  test('keeps every digit under noise a million times the signal', async () => {
    // Alternating binomial coefficients are orthogonal to every polynomial of lower degree.
    const noise = [1, -8, 28, -56, 70, -56, 28, -8, 1];
    const ys = noise.map((each, x) => horner([1, 2, 3, 4, 5, 6], x) + 1e9 * each);
    expectNumbers(
      await valueOf(`polyfit(${literal(range(9))}, ${literal(ys)}, 5)`),
      [1, 2, 3, 4, 5, 6],
      1e-15,
    );
  });

  test('over timestamps warns of its coefficients, and its centred form gives the fitted values', async () => {
    const xs = range(12).map((at) => 1_800_000_000 + 60 * at);
    const ys = xs.map((_, at) => 20 + Math.sin(at));
    const { details, warnings } = await successOf(`polyfit(${literal(xs)}, ${literal(ys)}, 5)`);
    expect(warnings).toEqual([expect.stringContaining(`measure x from ${details.centre}`)]);
    expectNumbers(
      xs.map((x, at) => horner(details.centred, x - details.centre) + details.residuals[at]),
      ys,
      1e-15,
    );
  });

  test('fits the longest list', async () => {
    const values = range(100_000);
    const definitions = [
      { kind: 'dataset', name: 'run', values, pairedY: values.map((x) => horner([2, -3, 5], x)) },
    ];
    expectNumbers(
      await valueOf('polyfit(run.x, run.y, 3)', { definitions, timeoutMs: 30_000 }),
      [0, 2, -3, 5],
    );
  });

  test('recovers any polynomial from its own values', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.integer({ min: -9, max: 9 }), { minLength: 1, maxLength: 7 }),
        fc.uniqueArray(fc.integer({ min: -20, max: 20 }), { minLength: 8, maxLength: 20 }),
        async (coefficients, xs) => {
          const ys = xs.map((x) => horner(coefficients, x));
          expectNumbers(
            await valueOf(`polyfit(${literal(xs)}, ${literal(ys)}, ${coefficients.length - 1})`),
            coefficients,
          );
        },
      ),
      SEEDED,
    ));
});

describe('fits on logarithms', () => {
  test.each([
    ['expfit([0, 1, 2, 3], [5, 15, 45, 135])', [5, Math.log(3)]],
    ['expfit([0, 1, 2], [1000, 1010, 1020.1])', [1000, Math.log1p(0.01)]],
    ['powerfit([1, 4, 9, 16], [2, 16, 54, 128])', [2, 1.5]],
    ['powerfit([100, 121, 144], [30, 33, 36])', [3, 0.5]],
    ['logfit([1, 10, 100], [7, 9, 11])', [7, 2 / Math.LN10]],
  ])('%s', async (line, expected) => {
    const { value, details } = await successOf(line);
    expectNumbers([...value, details.r2], [...expected, 1]);
  });

  test("carry their straight line's standard errors over to a and b", async () => {
    const data = 'x = [10, 12, 15, 19]; y = [3.1, 3.3, 4.2, 4.6]';
    const [slope, intercept] = await valueOf([data, 'polyfit(ln(x), ln(y), 1).stderr']);
    const { value, details } = await successOf([data, 'powerfit(x, y)']);
    expectNumbers(details.stderr, [value[0] * intercept, slope]);
  });

  test('give residuals in y', async () => {
    const ys = [3, 5, 12, 19];
    const {
      value: [a, b],
      details,
    } = await successOf(`expfit([0, 1, 2, 3], ${literal(ys)})`);
    expectNumbers(
      details.residuals,
      ys.map((y, x) => y - a * Math.exp(b * x)),
      1e-12,
    );
  });
});

describe('polynomials', () => {
  test.each([
    ['polyval([1, 0, -2], [0, 3, i])', '[-2, 7, -3]'],
    ['polyval([2, 1], [[1, 2], [3, 4]])', '[[3, 5], [7, 9]]'],
    ['polyval([1, 0, -2], sqrt(2))', '0'],
    ['polyval([1, 0], 1e305)', '1e305'],
    ['polyroots([1, 2, 5])', '[-1 - 2i, -1 + 2i]'],
    ['polyroots([0, 2, -1, 0, 0])', '[0, 0, 0.5]'],
    ['polyroots([1, -1 - i, i])', '[i, 1]'],
    ['polyroots([1, -1e12, 1])', '[1e-12, 1000000000000]'],
    ['polyroots([1, -2.1, 1.47, -0.343])', '[0.7, 0.7, 0.7]'],
    ['polyroots([1, 0, 2, 0, 1])', '[-i, -i, i, i]'],
    ['polyroots([1, -20000001, 100000010000000])', '[10000000, 10000001]'],
    ['polyroots([7])', '[]'],
  ])('%s is %s', async (line, text) => {
    expect(await textOf(line)).toBe(text);
  });

  test('polyroots finds whole roots however often they repeat', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.integer({ min: -4, max: 4 }), { minLength: 1, maxLength: 10 }),
        async (roots) => {
          const expanded = roots.reduce(
            (product, root) => [...product, 0].map((each, at) => each - root * (product[at - 1] ?? 0)),
            [1],
          );
          expectNumbers(
            await valueOf(`polyroots(${literal(expanded)})`),
            [...roots].sort((a, b) => a - b),
          );
        },
      ),
      SEEDED,
    ));
});

test.each([
  ['polyfit([1, 2], [3, 4], 2)', 'Need at least 3 points'],
  ['polyfit([5, 5, 6], [1, 2, 3], 2)', 'Need at least 3 points with different x values'],
  ['polyfit([1, 2, 3], [1, 2], 1)', 'there are 3 x and 2 y values'],
  ['polyfit([1, 2, 3], [1, 2, 3], 1.5)', 'whole number'],
  ['polyfit([1, 2, 3], [1, 2, 3], 11)', 'from 0 to 10'],
  ['polyfit([1, 2, 3], [1, NaN, 3], 1)', 'finite real numbers'],
  ['polyfit(10^seq(k, k, 0, 8), seq(k, k, 0, 8), 8)', 'too bunched'],
  ['polyfit([1e-200, 2e-200, 3e-200], [1, 4, 9], 2)', 'too large or too small'],
  ['expfit([1, 2, 3], [4, -1, 2])', 'point 2 has y = -1'],
  ['logfit([0, 1], [1, 2])', 'every x above 0'],
  ['expfit([2020, 2021, 2022], [1, 3, 9])', 'too large or too small'],
  ['polyroots([0, 0])', 'every number is a root'],
  ['polyroots(seq(1, k, 0, 33))', 'degree 32'],
])('%s is refused', async (line, message) => {
  expect((await errorOf(line)).message).toContain(message);
});
