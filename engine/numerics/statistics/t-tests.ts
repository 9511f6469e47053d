import { isNoise } from '../../core/noise';
import { Refusal } from '../../core/refusal';
import type { Work } from '../../core/work';
import { studentQuantile, studentTails } from '../distributions/student';
import { differences } from './differences';
import { pValue, type TestOptions, type TestResult } from './hypothesis';
import { gapBetween, moments } from './moments';
import { totals } from './total';

type Sample = readonly number[];

interface Estimate {
  readonly value: number;
  /** How far the value lies from the null hypothesis. */
  readonly gap: number;
  readonly standardError: number;
  readonly df: number;
}

function noSpread(cause: string): Refusal {
  return new Refusal('domain', `${cause}, so a t-test has no spread to measure against`);
}

function tTest({ value, gap, standardError, df }: Estimate, { alpha, tail }: TestOptions): TestResult {
  if (!Number.isFinite(gap) || !Number.isFinite(standardError)) {
    throw new Refusal('domain', 'The values are too far apart: their differences overflow');
  }
  const statistic = gap / standardError;
  const margin = -studentQuantile(alpha / 2, df) * standardError;
  const p = pValue(studentTails(statistic, df), tail);
  return { statistic, df, p, interval: { low: value - margin, high: value + margin } };
}

export function* oneSampleTest(data: Sample, nullMean: number, options: TestOptions): Work<TestResult> {
  const sample = yield* moments(data);
  if (sample.sd === 0) throw noSpread('The data is constant');
  const gap = gapBetween(sample, { origin: nullMean, shift: 0 });
  const standardError = sample.sd / Math.sqrt(sample.count);
  return tTest({ value: sample.mean, gap, standardError, df: sample.count - 1 }, options);
}

/** Welch's test, with the Welch–Satterthwaite degrees of freedom. */
export function* twoSampleTest(first: Sample, second: Sample, options: TestOptions): Work<TestResult> {
  const a = yield* moments(first);
  const b = yield* moments(second);
  const aError = a.sd / Math.sqrt(a.count);
  const bError = b.sd / Math.sqrt(b.count);
  const larger = Math.max(aError, bError);
  if (larger === 0) throw noSpread('Both samples are constant');
  // Relative to the larger error, because fourth powers of data near 1e-100 would underflow.
  const aShare = (aError / larger) ** 2;
  const bShare = (bError / larger) ** 2;
  const df = (aShare + bShare) ** 2 / (aShare ** 2 / (a.count - 1) + bShare ** 2 / (b.count - 1));
  const gap = gapBetween(a, b);
  return tTest({ value: gap, gap, standardError: larger * Math.sqrt(aShare + bShare), df }, options);
}

export function* pairedTest(first: Sample, second: Sample, options: TestOptions): Work<TestResult> {
  const a = yield* totals(first);
  const b = yield* totals(second);
  const size = Math.max(a.max, -a.min, b.max, -b.min);
  const changes = yield* differences(first, second, size);
  const { min, max } = yield* totals(changes);
  // The differences of x + π from x vary, but only by the rounding of the data.
  if (isNoise(max - min, size)) {
    throw noSpread('The differences are constant');
  }
  return yield* oneSampleTest(changes, 0, options);
}
