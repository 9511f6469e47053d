import { STRIDE, type Work } from '../../core/work';

/** Ranges this short are quicker by insertion. */
const SHORT_RANGE = 12;

/** Hoare's partition of one range, which can stop part of the way through. */
interface Partition {
  low: number;
  high: number;
  left: number;
  right: number;
  pivot: number;
}

/** Whether any place from `low` to `high` has to end up holding its sorted value. */
type Wanted = (low: number, high: number) => boolean;

function insertionSort(values: number[], low: number, high: number): void {
  for (let next = low + 1; next <= high; next++) {
    const x = values[next];
    let at = next;
    for (; at > low && values[at - 1] > x; at--) values[at] = values[at - 1];
    values[at] = x;
  }
}

/** The median of three values, from a random place, so that no order of the data is reliably slow. */
function choosePivot(values: readonly number[], low: number, high: number): number {
  const third = ((high - low) / 3) | 0;
  const first = low + ((Math.random() * third) | 0);
  const a = values[first];
  const b = values[first + third];
  const c = values[first + 2 * third];
  if (a < b === b < c) return b;
  return a < b === a < c ? c : a;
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

function schedule(values: number[], pending: Partition[], low: number, high: number): number {
  if (high - low > SHORT_RANGE) {
    pending.push({ low, high, left: low, right: high, pivot: choosePivot(values, low, high) });
  } else {
    insertionSort(values, low, high);
  }
  return 2 * SHORT_RANGE;
}

function sortForAStride(values: number[], pending: Partition[], wanted: Wanted): number {
  let used = 0;
  while (used < STRIDE && pending.length > 0) {
    const partition = pending[pending.length - 1];
    used += advance(values, partition, STRIDE - used);
    const { low, high, left, right } = partition;
    if (left <= right) break;
    pending.pop();
    if (wanted(low, right)) used += schedule(values, pending, low, right);
    if (wanted(left, high)) used += schedule(values, pending, left, high);
  }
  return used;
}

/** Quicksort that leaves alone the ranges nobody wants, which for a few places makes it quickselect. */
function* sortWhere(data: readonly number[], wanted: Wanted): Work<number[]> {
  const values = data.slice();
  const pending: Partition[] = [];
  schedule(values, pending, 0, values.length - 1);
  while (pending.length > 0) yield sortForAStride(values, pending, wanted);
  return values;
}

/** A sorted copy of values that hold no NaN. */
export function sorted(data: readonly number[]): Work<number[]> {
  return sortWhere(data, () => true);
}

/** A copy that is sorted at least on both sides of each position, which may lie between two places. */
export function sortedAround(data: readonly number[], positions: readonly number[]): Work<number[]> {
  if (positions.length > SHORT_RANGE) return sorted(data);
  return sortWhere(data, (low, high) => positions.some((at) => at > low - 1 && at < high + 1));
}
