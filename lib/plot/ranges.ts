import { eachRange, type Sliced } from '@/lib/slices';

import { clamp } from './canvas';
import type { Layer, Points, Range } from './layers';

const NOTHING: Range = { min: Infinity, max: -Infinity };
const ZERO: Range = { min: 0, max: 0 };
/** The ends of a range stay within this, so that its span is finite. */
export const FARTHEST = 1e300;
/** A range narrower than this share of its own size would show rounding noise. */
const FINEST = 1e-12;
const MARGIN = 0.06;

export function isTooNarrow({ min, max }: Range): boolean {
  return max - min <= Math.max(FINEST * Math.max(-min, max), 1 / FARTHEST);
}

export function union(ranges: readonly Range[]): Range {
  return ranges.reduce((a, b) => ({ min: Math.min(a.min, b.min), max: Math.max(a.max, b.max) }), NOTHING);
}

/** Gives an empty range, or a single value, some width. */
export function drawable(range: Range): Range {
  if (!(range.min <= range.max)) return { min: -1, max: 1 };
  const min = clamp(range.min, -FARTHEST, FARTHEST);
  const max = clamp(range.max, -FARTHEST, FARTHEST);
  if (!isTooNarrow({ min, max })) return { min, max };
  const reach = Math.abs(min) > 1 / FARTHEST ? Math.abs(min) / 2 : 1;
  return { min: min - reach, max: max + reach };
}

export function withMargin(range: Range): Range {
  const { min, max } = drawable(range);
  return { min: min - MARGIN * (max - min), max: max + MARGIN * (max - min) };
}

export function* extentOf(values: readonly number[]): Sliced<Range> {
  let { min, max } = NOTHING;
  yield* eachRange(values.length, (from, to) => {
    for (let at = from; at < to; at++) {
      const value = values[at];
      if (value < min && value > -Infinity) min = value;
      if (value > max && value < Infinity) max = value;
    }
  });
  return { min, max };
}

/** The heights of a curve over a range of x, less the part that shoots off towards a pole. */
export function curveHeights({ xs, ys }: Points, over: Range): Range {
  const shown = ys.filter((y, at) => Number.isFinite(y) && xs[at] >= over.min && xs[at] <= over.max);
  if (shown.length === 0) return NOTHING;
  const sorted = Float64Array.from(shown).sort();
  const [min, low, high, max] = [0, 0.1, 0.9, 1].map(
    (share) => sorted[Math.round(share * (shown.length - 1))],
  );
  const reach = high > low ? 1.5 * (high - low) : Infinity;
  const besideGap = (y: number): boolean =>
    ys.some((other, at) => other === y && (Number.isNaN(ys[at - 1]) || Number.isNaN(ys[at + 1])));
  return {
    min: besideGap(min) ? Math.max(min, low - reach) : min,
    max: besideGap(max) ? Math.min(max, high + reach) : max,
  };
}

function* widthOf(layer: Layer): Sliced<Range> {
  if (layer.kind === 'box') return withMargin(layer);
  const extent = yield* extentOf(layer.kind === 'guide' ? [layer.x ?? NaN] : layer.xs);
  if (layer.kind === 'bars') return { min: extent.min - layer.width / 2, max: extent.max + layer.width / 2 };
  return layer.kind === 'points' && extent.min < extent.max ? withMargin(extent) : extent;
}

export function* findXRange(layers: readonly Layer[]): Sliced<Range> {
  const ranges: Range[] = [];
  for (const layer of layers) ranges.push(yield* widthOf(layer));
  return union(ranges);
}

export function* findYRange(layers: readonly Layer[], x: Range): Sliced<Range> {
  const ranges: Range[] = [];
  for (const layer of layers) {
    if (layer.kind === 'curve' || layer.kind === 'area') ranges.push(curveHeights(layer, x));
    else if (layer.kind === 'guide') ranges.push(yield* extentOf([layer.y ?? NaN]));
    else if (layer.kind !== 'box') ranges.push(yield* extentOf(layer.ys));
  }
  if (!layers.some(({ kind }) => kind === 'area' || kind === 'bars')) return withMargin(union(ranges));
  // Bars and areas stand on the axis, with no margin beyond it.
  const { min, max } = union([...ranges, ZERO]);
  const roomy = withMargin({ min, max });
  return { min: min === 0 ? 0 : roomy.min, max: max === 0 && min < 0 ? 0 : roomy.max };
}
