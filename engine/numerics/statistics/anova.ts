import { Refusal } from '../../core/refusal';
import type { Work } from '../../core/work';
import { fisherTails } from '../distributions/fisher';
import { gapBetween, moments, type Moments } from './moments';

const GROUP_FUEL = 200;

type AnovaResult = Readonly<Record<'statistic' | 'df1' | 'df2' | 'p', number>>;

/** One-way analysis of variance of two or more groups, none of them empty. */
export function* oneWayAnova(samples: readonly (readonly number[])[]): Work<AnovaResult> {
  const groups: Moments[] = [];
  for (const sample of samples) {
    groups.push(yield* moments(sample));
    yield GROUP_FUEL;
  }
  const sumOf = (term: (group: Moments, at: number) => number): number =>
    groups.reduce((sum, group, at) => sum + term(group, at), 0);

  const total = sumOf(({ count }) => count);
  const df1 = groups.length - 1;
  const df2 = total - groups.length;
  if (df2 === 0) throw new Refusal('domain', 'At least one group needs 2 or more values');
  // Squares are taken in units of the largest sd, so that they can neither overflow nor underflow.
  const unit = groups.reduce((largest, { sd }) => Math.max(largest, sd), 0);
  if (unit === 0) {
    throw new Refusal('domain', 'Every group is constant, so ANOVA has no spread to measure against');
  }
  const means = groups.map((group) => gapBetween(group, groups[0]) / unit);
  const grandMean = sumOf(({ count }, at) => count * means[at]) / total;
  if (!Number.isFinite(grandMean + unit)) {
    throw new Refusal('domain', 'The groups are too far apart: their differences overflow');
  }
  const between = sumOf(({ count }, at) => count * (means[at] - grandMean) ** 2);
  const within = sumOf(({ count, sd }) => (count - 1) * (sd / unit) ** 2);
  const statistic = between / df1 / (within / df2);
  return { statistic, df1, df2, p: fisherTails(statistic, df1, df2).upper };
}
