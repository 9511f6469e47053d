import * as fc from 'fast-check';

import { expectAnswer } from '../support/calculus';
import { errorOf, valueOf } from '../support/engine';

// Decimal answers are SciPy's.
test.each([
  ['normpdf(7, 5, 2)', 'exp(-1/2)/(2*sqrt(2pi))'],
  ['normcdf(12).upper', '1.776482112077653e-33'],
  ['tcdf(3, 1)', '1/2 + atan(3)/pi'],
  ['tcdf(-1e200, 1)', '1e-200/pi'],
  ['tcdf(-3.5, 17.5)', '0.0013233969249769476'],
  ['tpdf(2, 2)', '6^-1.5'],
  ['tinv(0.975, 9)', '2.262157162798205'],
  ['chi2cdf(900, 2).upper', 'exp(-450)'],
  ['chi2cdf(250, 120).upper', '3.636477011044935e-11'],
  ['chi2pdf(3, 4)', '3/4*exp(-1.5)'],
  ['fcdf(4.2, 6, 31).upper', '0.0033290395287127257'],
  ['fpdf(3, 2, 2)', '1/16'],
  ['binopdf(3, 10, 0.5)', '15/128'],
  ['binocdf(2.9, 10, 0.5)', '56/1024'],
  ['binocdf(480, 1000, 0.53)', '0.0008650761315056522'],
  ['poisspdf(900, 1000)', '7.516954352125941e-5'],
  ['poisscdf(2e6, 2.001e6)', '0.23993315299051282'],
])('%s is %s', (line, answer) => expectAnswer(line, answer, 1e-11));

test('the edges of a distribution are exact', async () => {
  const line =
    '[chi2cdf(-2, 4), binocdf(10, 10, 0.3), binopdf(0, 6, 0), poisspdf(1.5, 2), norminv(0), tinv(0.5, 3)]';
  expect(await valueOf(line)).toEqual([0, 1, 1, 0, -Infinity, 0]);
});

test.each([
  ['normcdf(1, 0, 0)', 'standard deviation'],
  ['tpdf(1, -2)', 'degrees of freedom'],
  ['binocdf(1, 2.5, 0.5)', 'number of trials'],
  ['binopdf(1, 4, 1.2)', 'probability of success'],
  ['poisscdf(1, -1)', 'mean'],
  ['chi2inv(1.5, 3)', 'from 0 to 1'],
])('%s is refused, naming the parameter', async (line, cause) => {
  expect((await errorOf(line)).message).toContain(cause);
});

const size = fc.integer({ min: 0, max: 400 }).map((step) => 10 ** (step / 100));
const share = fc.integer({ min: 1, max: 999 }).map((step) => step / 1000);
const continuous = fc.oneof(
  size.map((sd) => ['norm', `0, ${sd}`]),
  size.map((df) => ['t', `${df}`]),
  size.map((df) => ['chi2', `${df}`]),
  fc.tuple(size, size).map((dfs) => ['f', dfs.join(', ')]),
);
const discrete = fc.oneof(
  fc.tuple(size, share).map(([n, p]) => ['bino', `${Math.round(n)}, ${p}`]),
  size.map((mean) => ['poiss', `${mean}`]),
);

test('every CDF rises from 0 to 1', () =>
  fc.assert(
    fc.asyncProperty(fc.oneof(continuous, discrete), async ([stem, parameters]) => {
      const heights = (await valueOf(
        `seq(${stem}cdf(sinh(k), ${parameters}), k, -90, 90, 0.25)`,
      )) as number[];
      expect(heights).toEqual([...heights].sort((a, b) => a - b));
      expect(heights[0]).toBeCloseTo(0, 15);
      expect(heights.at(-1)).toBeCloseTo(1, 15);
    }),
    { seed: 52, numRuns: 60 },
  ));

test('every inverse undoes its CDF, far into the tail', () =>
  fc.assert(
    fc.asyncProperty(continuous, share, fc.integer({ min: 1, max: 20 }), ([stem, parameters], p, power) =>
      expectAnswer(
        `${stem}cdf(${stem}inv(${p ** power}, ${parameters}), ${parameters})`,
        `${p ** power}`,
        1e-10,
      ),
    ),
    { seed: 53, numRuns: 150 },
  ));

test('normal tails keep their digits between the nodes and past the last', async () => {
  // At these z the square is exact, and chi-square reaches the same tail by another method.
  const line = 'max(seq(abs(2*normcdf(-z)/chi2cdf(z^2, 1).upper - 1), z, 0, 9, 1/256))';
  expect(await valueOf(line)).toBeLessThan(2e-14);
});

test.each([
  ['norminv(0.5 + 2^-40)', 'sqrt(2pi)*2^-40'],
  ['norminv(0.5 - 2^-40 - 2^-54)', '-sqrt(2pi)*(2^-40 + 2^-54)'],
  ['norminv(0.975)', '1.959963984540054'],
  ['norminv(1e-6)', '-4.753424308822899'],
  ['norminv(1e-9)', '-5.9978070150076865'],
])('%s is %s to the last digits', (line, answer) => expectAnswer(line, answer, 2e-15));

test.each([
  'normcdf(x, 1, 2)',
  'tcdf(x, 4).upper',
  'poisspdf(100x, 3)',
  'finv(x, 2, 7)',
  'normpdf(x, x^2, 3)',
])('%s gives a list what it gives each of its values', async (call) => {
  const overList = await valueOf([`f(x) = ${call}`, 'f(seq(k/100, k, 0, 100))']);
  expect(overList).toEqual(await valueOf([`f(x) = ${call}`, 'seq(f(k/100), k, 0, 100)']));
});
