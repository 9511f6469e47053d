import type { Work } from '../../core/work';
import { roundToPlaces } from '../real/decimal';
import { inStrides, listInStrides } from '../strides';

/** Scaled by this, even the longest list of the largest numbers has a finite sum. */
const SHRINK = 2 ** -20;

interface Running {
  min: number;
  max: number;
  sum: number;
  /** What rounding has dropped from the sum. */
  dropped: number;
}

export interface Totals {
  readonly min: number;
  readonly max: number;
  readonly sum: number;
  readonly mean: number;
}

/** Compensated summation, by Knuth's two-sum. */
function accumulate(running: Running, values: readonly number[], start: number, end: number): void {
  let { min, max, sum, dropped } = running;
  for (let at = start; at < end; at++) {
    const x = values[at];
    if (x < min) min = x;
    if (x > max) max = x;
    const next = sum + x;
    const taken = next - sum;
    dropped += sum - (next - taken) + (x - taken);
    sum = next;
  }
  running.min = min;
  running.max = max;
  running.sum = sum;
  running.dropped = dropped;
}

function* scan(values: readonly number[]): Work<Running> {
  const running = { min: Infinity, max: -Infinity, sum: 0, dropped: 0 };
  yield* inStrides(values.length, (start, end) => accumulate(running, values, start, end));
  return running;
}

/**
 * The doubles nearest to 0.1, 0.2 and −0.3 add up to 3e-17. This gives the short decimal, here 0, that lies
 * within the rounding of the values themselves, if there is one. Whole values have no such rounding.
 */
function* withoutNoise(sum: number, values: readonly number[]): Work<number> {
  let noise = 0;
  yield* inStrides(values.length, (start, end) => {
    for (let at = start; at < end; at++) {
      if (values[at] % 1 !== 0) noise += Number.EPSILON * Math.abs(values[at]);
    }
  });
  if (noise === 0 || noise > 0.001) return sum;
  const short = roundToPlaces(sum, Math.floor(-Math.log10(2 * noise)));
  return Math.abs(short - sum) <= noise ? short : sum;
}

/** The extremes, sum and mean of a list that isn't empty. */
export function* totals(values: readonly number[]): Work<Totals> {
  const count = values.length;
  const running = yield* scan(values);
  const { min, max } = running;
  let sum = running.sum + running.dropped;
  if (!Number.isFinite(sum)) {
    // The mean of 1e308 and 1e308 is a double, although their sum is not.
    const again = yield* scan(yield* listInStrides(count, (at) => values[at] * SHRINK));
    const small = again.sum + (again.dropped || 0);
    return { min, max, sum: small / SHRINK, mean: small / count / SHRINK };
  }
  if (sum !== 0 && Math.abs(sum) < 0.1 * max) sum = yield* withoutNoise(sum, values);
  return { min, max, sum, mean: min === max ? min : sum / count };
}
