import { STRIDE, type Work } from '../../core/work';

/** Runs a loop over `count` items a stride at a time. The loop is a plain function, which Hermes runs faster. */
export function* inStrides(count: number, loop: (start: number, end: number) => void): Work<void> {
  for (let start = 0; start < count; start += STRIDE) {
    const end = start + STRIDE < count ? start + STRIDE : count;
    loop(start, end);
    yield end - start;
  }
}

export function* listInStrides(count: number, valueAt: (at: number) => number): Work<number[]> {
  const list: number[] = [];
  yield* inStrides(count, (start, end) => {
    for (let at = start; at < end; at++) list[at] = valueAt(at);
  });
  return list;
}
