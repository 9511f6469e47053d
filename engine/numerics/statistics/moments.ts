import { nearlyEqual } from '../../core/noise';
import type { Work } from '../../core/work';
import { unitScale } from '../real/error-free';
import { inStrides } from '../strides';
import { difference, differences } from './differences';
import { totals, type Totals } from './total';

/** A mean in two parts, so that the gap between two close means keeps its digits. */
interface Centre {
  /** An offset common to the data, or 0. */
  readonly origin: number;
  /** The mean less the origin. */
  readonly shift: number;
}

interface Centred extends Totals, Centre {
  /** The data less the origin. */
  readonly values: readonly number[];
  /** A power of two that keeps squared deviations clear of overflow and underflow. */
  readonly scale: number;
}

export interface Moments extends Centred {
  readonly count: number;
  /** Of a sample: the divisor is n − 1. It is 0 for one value. */
  readonly variance: number;
  readonly sd: number;
}

/** The first pass: finds the mean, after taking off an offset that would swamp the spread. */
export function* centre(data: readonly number[]): Work<Centred> {
  const { min, max, sum, mean } = yield* totals(data);
  const origin = max - min < 0.001 * Math.abs(min) ? min : 0;
  const values = origin === 0 ? data : yield* differences(data, origin, Math.max(max, -min));
  const shift = origin === 0 ? mean : (yield* totals(values)).mean;
  const scale = unitScale(Math.max(max - origin, origin - min));
  return { min, max, sum, mean, origin, shift, values, scale };
}

export function isConstant({ min, max }: Totals): boolean {
  return nearlyEqual(min, max);
}

interface Sums {
  x: number;
  y: number;
  products: number;
  /** What rounding has added to `products` (Kahan). */
  excess: number;
}

function addProducts(sums: Sums, first: Centred, second: Centred, start: number, end: number): void {
  const { values: xs, scale: xScale } = first;
  const { values: ys, scale: yScale } = second;
  const xMean = first.shift * xScale;
  const yMean = second.shift * yScale;
  const squaring = first === second;
  let { x, y, products, excess } = sums;
  for (let at = start; at < end; at++) {
    const dx = xs[at] * xScale - xMean;
    const dy = squaring ? dx : ys[at] * yScale - yMean;
    x += dx;
    y += dy;
    const term = dx * dy - excess;
    const next = products + term;
    excess = next - products - term;
    products = next;
  }
  Object.assign(sums, { x, y, products, excess });
}

/** The second pass: Σ (x − x̄)(y − ȳ) in scaled units, re-centred for the rounding of the means. */
export function* sumOfProducts(first: Centred, second: Centred): Work<number> {
  const count = first.values.length;
  const sums = { x: 0, y: 0, products: 0, excess: 0 };
  yield* inStrides(count, (start, end) => addProducts(sums, first, second, start, end));
  return sums.products - (sums.x * sums.y) / count;
}

export function* moments(data: readonly number[]): Work<Moments> {
  const count = data.length;
  const centred = yield* centre(data);
  const { scale } = centred;
  const scaled = isConstant(centred) ? 0 : (yield* sumOfProducts(centred, centred)) / (count - 1);
  return { ...centred, count, variance: scaled / scale / scale, sd: Math.sqrt(scaled) / scale };
}

/** One mean less another: exactly 0 where they differ only by rounding. */
export function gapBetween(a: Centre, b: Centre): number {
  const origins = difference(a.origin, b.origin);
  const gap = origins + (a.shift - b.shift);
  const size = Math.max(Math.abs(origins), Math.abs(a.shift), Math.abs(b.shift));
  return Math.abs(gap) < 2 * Number.EPSILON * size ? 0 : gap;
}
