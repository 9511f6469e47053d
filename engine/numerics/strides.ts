import { STRIDE, type Work } from '../core/work';

const CALL_FUEL = 4;

/** Runs a loop over `count` items a stride at a time. The loop is a plain function, which Hermes runs faster. */
export function* inStrides(
  count: number,
  loop: (start: number, end: number) => void,
  fuelEach: number = 1,
): Work<void> {
  const length = Math.ceil(STRIDE / fuelEach);
  for (let start = 0; start < count; start += length) {
    const end = Math.min(start + length, count);
    loop(start, end);
    yield (end - start) * fuelEach;
  }
}

export function* listInStrides(count: number, valueAt: (at: number) => number): Work<number[]> {
  const list: number[] = [];
  const fill = (start: number, end: number): void => {
    for (let at = start; at < end; at++) list.push(valueAt(at));
  };
  yield* inStrides(count, fill, CALL_FUEL);
  return list;
}
