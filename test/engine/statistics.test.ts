import * as fc from 'fast-check';

import { expectAnswer } from '../support/calculus';
import { errorOf, successOf, valueOf } from '../support/engine';
import { expectNumbers } from '../support/matrices';

test('a summary has the sample variance and interpolated quartiles', async () => {
  expect(await successOf('summary([9, 1, 5, 3, 11, 7])')).toMatchObject({
    value: 6,
    details: { n: 6, mean: 6, median: 6, sd: Math.sqrt(14), variance: 14, min: 1, max: 11, q1: 3.5, q3: 8.5 },
  });
});

test.each([
  ['sd([100000000.1, 100000000.2, 100000000.3])', '0.1'],
  ['sd([1e-200, 2e-200, 3e-200])', '1e-200'],
  ['mean(1e308, 1.5e308)', '1.25e308'],
  ['sum([1e20, 3, -1e20])', '3'],
  ['sum([0.1, 0.2, -0.3])', '0'],
  ['variance([0.7, 0.7, 0.7])', '0'],
  ['corr([1, 2, 3, 4], [1, 3, 2, 4])', '0.8'],
  ['prod(2, 3, i)', '6i'],
  ['median(seq(mod(7919k, 100000), k, 1, 100000))', '49999.5'],
])('%s is %s', (line, answer) => expectAnswer(line, answer, 1e-14));

test('sorting and quantiles agree with a plain sort', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.integer({ min: -50, max: 50 }), { minLength: 1, maxLength: 2000, size: 'max' }),
      async (data) => {
        const inOrder = [...data].sort((a, b) => a - b);
        const middle = (inOrder[(data.length - 1) >> 1] + inOrder[data.length >> 1]) / 2;
        const list = `[${data.join(', ')}]`;
        expect(await valueOf(`sort(${list})`)).toEqual(inOrder);
        expect(await valueOf(`quantile(${list}, [0, 0.5, 1])`)).toEqual([inOrder[0], middle, inOrder.at(-1)]);
      },
    ),
    { seed: 51, numRuns: 40 },
  ));

// The answers are SciPy's.
test.each([
  [
    'ttest([41, 44, 39, 46, 43, 42], 40, 0.1)',
    {
      statistic: 2.521097420448054,
      df: 5,
      p: 0.05310349175179786,
      reject: 1,
      low: 40.50181425260541,
      high: 44.49818574739459,
    },
  ],
  ['ttest([41, 44, 39, 46, 43, 42], 40, 0.05, -1)', { p: 1 - 0.05310349175179786 / 2, reject: 0 }],
  [
    'ttest2([41, 44, 39, 46, 43, 42], [38, 42, 35, 40, 44, 37, 39])',
    {
      statistic: 2.1180281916135235,
      df: 10.966361505199451,
      p: 0.057842391898008036,
      reject: 0,
      high: 6.555716067866902,
    },
  ],
  [
    'ttestpaired([78, 82, 69, 91, 75, 80], [74, 79, 70, 84, 71, 77])',
    { p: 0.02503101581845296, low: 0.6237021625108858 },
  ],
  [
    'proptest(268, 500, 0.5, 0.05, 1)',
    { p: 0.05370231816512686, low: 0.492179234494295, high: 0.5792718129924732 },
  ],
  [
    'chi2gof([16, 24, 19, 27, 14, 20], [1, 1, 1, 1, 1, 1])',
    { statistic: 5.9, df: 5, p: 0.31607130918509885 },
  ],
  [
    'anova([21, 24, 19, 23, 22], [25, 27, 22, 26, 24], [23, 20, 25, 21, 22])',
    { statistic: 3.585585585585585, df1: 2, df2: 12, p: 0.06014445685514487 },
  ],
])('%s', async (line, expected) => {
  const { value, details } = await successOf(line);
  expect(value).toBe(details.p);
  expectNumbers(
    Object.keys(expected).map((name) => details[name]),
    Object.values(expected),
    1e-11,
  );
});

test('a test on few expected counts says that it is rough', async () => {
  expect((await successOf('chi2gof([3, 1], [1, 1])')).warnings).toEqual([expect.stringContaining('below 5')]);
});

test.each([
  ['sd([4])', 'at least 2'],
  ['quantile([1, 2], 75)', 'from 0 to 1'],
  ['corr([1, 2, 3], [4, 4, 4])', 'constant'],
  ['ttest([0.3, 0.3, 0.1 + 0.2], 1)', 'constant'],
  ['ttestpaired([1, 2, 3] + pi, [1, 2, 3])', 'constant'],
  ['ttestpaired([1, 2, 3], [1, 2])', 'same length'],
  ['ttest([1, 2, 3], 0, 0.95)', 'significance level'],
  ['proptest(12, 10, 0.5)', 'more successes'],
  ['anova([1], [2])', '2 or more'],
])('%s is refused, naming the cause', async (line, cause) => {
  expect((await errorOf(line)).message).toContain(cause);
});
