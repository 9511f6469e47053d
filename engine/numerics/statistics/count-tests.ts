import { nearlyEqual } from '../../core/noise';
import { Refusal } from '../../core/refusal';
import type { Work } from '../../core/work';
import { chiSquareTails } from '../distributions/chi-square';
import { normalQuantile, normalTails } from '../distributions/normal';
import { listInStrides } from '../strides';
import { pValue, type Interval, type TestOptions, type TestResult } from './hypothesis';
import { totals } from './total';

function surplus(observed: number, expected: number): number {
  return nearlyEqual(observed, expected) ? 0 : observed - expected;
}

/** Wilson's score interval. Its ends are the roots of a quadratic; the lower comes from their product. */
function wilsonInterval(successes: number, n: number, alpha: number): Interval {
  const z = -normalQuantile(alpha / 2, 0, 1);
  const share = successes / n;
  const far = successes + (z * z) / 2 + z * Math.sqrt(share * (n - successes) + (z * z) / 4);
  return { low: (share * successes) / far, high: successes === n ? 1 : far / (n + z * z) };
}

/** The z test of one proportion, with no continuity correction. */
export function proportionTest(
  successes: number,
  n: number,
  nullShare: number,
  options: TestOptions,
): TestResult {
  const expected = n * nullShare;
  const statistic = surplus(successes, expected) / Math.sqrt(expected * (1 - nullShare));
  return {
    statistic,
    p: pValue(normalTails(statistic, 0, 1), options.tail),
    interval: wilsonInterval(successes, n, options.alpha),
    leastExpected: Math.min(expected, n - expected),
  };
}

/** Pearson's chi-square test. The weights, one for each count, are scaled to the observed total. */
export function* goodnessOfFit(observed: readonly number[], weights: readonly number[]): Work<TestResult> {
  const seen = yield* totals(observed);
  const weight = yield* totals(weights);
  if (seen.min < 0) throw new Refusal('domain', "An observed count can't be negative");
  if (seen.max === 0) throw new Refusal('domain', 'The observed counts are all 0');
  if (weight.min <= 0) throw new Refusal('domain', 'Every expected count must be greater than 0');
  const terms = yield* listInStrides(observed.length, (at) => {
    const expected = (weights[at] / weight.mean) * seen.mean;
    const gap = surplus(observed[at], expected);
    return gap === 0 ? 0 : gap * (gap / expected);
  });
  const statistic = (yield* totals(terms)).sum;
  const df = observed.length - 1;
  const leastExpected = (weight.min / weight.mean) * seen.mean;
  return { statistic, df, p: chiSquareTails(statistic, df).upper, leastExpected };
}
