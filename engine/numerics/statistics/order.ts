import { runToEnd, STRIDE, type Work } from '../../core/work';

/** Ranges this short are quicker by insertion. */
const SHORT_RANGE = 12;
const WORTH_SAMPLING = 600;
const LARGEST_SAMPLE = 300;

/** Hoare's partition of one range, which can stop part of the way through. */
interface Partition {
  low: number;
  high: number;
  left: number;
  right: number;
  pivot: number;
}

/** The places that have to end up holding their sorted values; a position may lie between two. */
type Wanted = readonly number[] | 'all';

function insertionSort(values: number[], low: number, high: number): void {
  for (let next = low + 1; next <= high; next++) {
    const x = values[next];
    let at = next;
    for (; at > low && values[at - 1] > x; at--) values[at] = values[at - 1];
    values[at] = x;
  }
}

/** From a random place, so that no order of the data is reliably slow. */
function medianOfThree(values: readonly number[], low: number, high: number): number {
  const third = ((high - low) / 3) | 0;
  const first = low + ((Math.random() * third) | 0);
  const a = values[first];
  const b = values[first + third];
  const c = values[first + 2 * third];
  if (a < b === b < c) return b;
  return a < b === a < c ? c : a;
}

/** Floyd and Rivest's idea: a sample shows about where a position falls, so a pivot just past it sheds most of the rest. */
function pivotBeside(position: number, values: readonly number[], low: number, high: number): number {
  const count = Math.min(Math.ceil(Math.sqrt(high - low)), LARGEST_SAMPLE);
  const spacing = ((high - low) / count) | 0;
  const sample: number[] = [];
  for (let at = low + ((Math.random() * spacing) | 0); sample.length < count; at += spacing)
    sample.push(values[at]);
  const share = Math.min(Math.max((position - low) / (high - low), 0), 1);
  const margin = 1 + Math.sqrt(count * share * (1 - share));
  const rank = Math.round(share * (count - 1) + 2 * (1 - 2 * share) * margin);
  return runToEnd(sortWhere(sample, [rank]))[rank];
}

/** Carries on for about `fuel` values, and returns how many it passed. */
function advance(values: number[], partition: Partition, fuel: number): number {
  const { pivot } = partition;
  let { left, right } = partition;
  const width = right - left;
  const stopAt = width > fuel ? width - fuel : 0;
  while (right - left >= stopAt) {
    let large = values[left];
    while (large < pivot) large = values[++left];
    let small = values[right];
    while (small > pivot) small = values[--right];
    if (left > right) break;
    values[left++] = small;
    values[right--] = large;
  }
  partition.left = left;
  partition.right = right;
  return width - (right - left);
}

function schedule(values: number[], pending: Partition[], wanted: Wanted, low: number, high: number): number {
  const inside = wanted === 'all' ? undefined : wanted.filter((at) => at > low - 1 && at < high + 1);
  if (inside?.length === 0) return 0;
  if (high - low <= SHORT_RANGE) {
    insertionSort(values, low, high);
    return 2 * SHORT_RANGE;
  }
  const sampled = inside !== undefined && high - low > WORTH_SAMPLING;
  const pivot = sampled
    ? pivotBeside(inside[inside.length >> 1], values, low, high)
    : medianOfThree(values, low, high);
  pending.push({ low, high, left: low, right: high, pivot });
  return sampled ? WORTH_SAMPLING : SHORT_RANGE;
}

function sortForAStride(values: number[], pending: Partition[], wanted: Wanted): number {
  let used = 0;
  while (used < STRIDE && pending.length > 0) {
    const partition = pending[pending.length - 1];
    used += advance(values, partition, STRIDE - used);
    const { low, high, left, right } = partition;
    if (left <= right) break;
    pending.pop();
    used += schedule(values, pending, wanted, low, right) + schedule(values, pending, wanted, left, high);
  }
  return used;
}

/** Quicksort that leaves alone the ranges nobody wants, which for a few places makes it quickselect. */
function* sortWhere(data: readonly number[], wanted: Wanted): Work<number[]> {
  // On Hermes this copies ten times faster than `slice`.
  const values = data.concat();
  const pending: Partition[] = [];
  schedule(values, pending, wanted, 0, values.length - 1);
  while (pending.length > 0) yield sortForAStride(values, pending, wanted);
  return values;
}

/** A sorted copy of values that hold no NaN. */
export function sorted(data: readonly number[]): Work<number[]> {
  return sortWhere(data, 'all');
}

/** A copy that is sorted at least on both sides of each position, which may lie between two places. */
export function sortedAround(data: readonly number[], positions: readonly number[]): Work<number[]> {
  return sortWhere(data, positions.length > SHORT_RANGE ? 'all' : positions);
}
