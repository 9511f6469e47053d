import { afterTurn, SLICE_MS } from '@/engine';

/** Work that may be long. It yields wherever it can be paused to let a frame draw. */
export type Sliced<Result> = Generator<void, Result, void>;

const ITEMS_A_STEP = 512;

/** Hands over the indices below `count` as short ranges, pausing between them. */
export function* eachRange(count: number, visit: (from: number, to: number) => void): Sliced<void> {
  for (let from = 0; from < count; from += ITEMS_A_STEP) {
    visit(from, Math.min(count, from + ITEMS_A_STEP));
    yield;
  }
}

export function runAtOnce<Result>(work: Sliced<Result>): Result {
  let step = work.next();
  while (!step.done) step = work.next();
  return step.value;
}

/** Advances the work for half a frame at most. */
export function runSlice<Result>(work: Sliced<Result>): IteratorResult<void, Result> {
  const deadline = Date.now() + SLICE_MS;
  let step = work.next();
  while (!step.done && Date.now() < deadline) step = work.next();
  return step;
}

/** Finishes the work between frames. */
export async function runInSlices<Result>(work: Sliced<Result>): Promise<Result> {
  for (;;) {
    const step = runSlice(work);
    if (step.done) return step.value;
    await new Promise<void>(afterTurn);
  }
}
