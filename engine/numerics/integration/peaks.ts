import type { Sampler } from '../../core/work';
import { isSingular, sampleAt, type Axis, type Sample } from './axis';

const MOST_BISECTIONS = 60;
const STANDS_OUT = 1000;
const ROUNDED_TOP = 0.9;

export function sizesOf(samples: readonly Sample[]): number[] {
  return samples.map(({ y }) => (y - y !== 0 ? 0 : y < 0 ? -y : y));
}

function fallsAway(sizes: readonly number[], top: number, side: number): boolean {
  for (let at = top + side; sizes[at] < sizes[top]; at += side) {
    if (sizes[at] < sizes[top] / STANDS_OUT) return true;
  }
  return false;
}

/** Whether a sample towers over the valleys on both sides, as on the skirt of a narrow peak. */
export function standsOut(sizes: readonly number[], at: number): boolean {
  return sizes[at] > sizes[at + 1] && fallsAway(sizes, at, -1) && fallsAway(sizes, at, 1);
}

/** Climbs from a sample that is above its neighbours to the top of the peak, or to the pole, between them. */
export function* climb(axis: Axis, samples: readonly Sample[], at: number): Sampler<Sample> {
  let top = samples[at];
  let left = samples[at - 1] ?? top;
  let right = samples[at + 1] ?? top;
  for (let step = 0; step < MOST_BISECTIONS; step++) {
    const size = Math.abs(top.y);
    if (!(Math.min(Math.abs(left.y), Math.abs(right.y)) < ROUNDED_TOP * size)) break;
    const before = yield* sampleAt(axis, (left.t + top.t) / 2);
    const after = yield* sampleAt(axis, (top.t + right.t) / 2);
    if (isSingular(before)) return before;
    if (isSingular(after)) return after;
    if (Math.abs(before.y) > Math.max(size, Math.abs(after.y))) [top, right] = [before, top];
    else if (Math.abs(after.y) > size) [left, top] = [top, after];
    else [left, right] = [before, after];
  }
  return top;
}
