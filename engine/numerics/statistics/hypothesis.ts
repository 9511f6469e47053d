import type { Tails } from '../special/tails';

/** The alternative hypothesis: less, two-sided or greater. */
export type Tail = -1 | 0 | 1;

export interface TestOptions {
  readonly alpha: number;
  readonly tail: Tail;
}

/** The two-sided interval with confidence 1 − α. */
export type Interval = Readonly<Record<'low' | 'high', number>>;

export interface TestResult {
  readonly statistic: number;
  /** A z test has none. */
  readonly df?: number;
  readonly p: number;
  readonly interval?: Interval;
  /** For a test on counts, whose p is an approximation that needs this to be large enough. */
  readonly leastExpected?: number;
}

/** The p-value of a statistic whose distribution is symmetric. */
export function pValue({ lower, upper }: Tails, tail: Tail): number {
  if (tail === 0) return 2 * Math.min(lower, upper);
  return tail < 0 ? lower : upper;
}
