import { countOf, joinWithAnd } from '@/lib/phrases';
import type { BoxLayer } from '@/lib/plot/layers';
import { eachRange, type Sliced } from '@/lib/slices';
import { roughFigure } from '@/lib/tools/rough-figure';

import type { SummaryFigures } from './summary';

/** Tukey's 1.5 interquartile ranges, and a hair more so that rounding can't push out a value on the fence. */
const REACH = 1.5 + 1e-9;
const MOST_LISTED = 4;

export interface BoxPlot {
  readonly box: BoxLayer;
  readonly outliers: readonly number[];
}

/** Each whisker ends at the last value within reach of the box. Values beyond are outliers. */
export function* boxPlot(
  values: readonly number[],
  { q1, median, q3 }: Pick<SummaryFigures, 'q1' | 'median' | 'q3'>,
): Sliced<BoxPlot> {
  const reach = REACH * (q3 - q1);
  const outliers: number[] = [];
  let min = q1;
  let max = q3;
  yield* eachRange(values.length, (from, to) => {
    for (let at = from; at < to; at++) {
      const x = values[at];
      if (q1 - x > reach || x - q3 > reach) outliers.push(x);
      else if (x < min) min = x;
      else if (x > max) max = x;
    }
  });
  return { box: { kind: 'box', min, q1, median, q3, max }, outliers };
}

export function describeOutliers(outliers: readonly number[]): string {
  const rule = 'beyond 1.5 × IQR';
  if (outliers.length === 0) return `No outliers ${rule}`;
  const found = `${countOf(outliers.length, 'outlier')} ${rule}`;
  if (outliers.length > MOST_LISTED) return found;
  const listed = [...outliers].sort((a, b) => a - b).map((x) => roughFigure(x, 15));
  return `${found}: ${joinWithAnd(listed)}`;
}
