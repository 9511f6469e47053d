import type { Sampler } from '../../core/work';
import { isSingular, sampleAt, type Axis, type Sample } from './axis';

const MOST_BISECTIONS = 60;
const STANDS_OUT = 1000;
const ROUNDED_TOP = 0.9;

export function sizesOf(samples: readonly Sample[]): number[] {
  return samples.map(({ y }) => (y - y !== 0 ? 0 : y < 0 ? -y : y));
}

/** Whether a sample towers over those around it, as on the far skirt of a peak that the samples straddle. */
export function standsOut(sizes: readonly number[], at: number): boolean {
  const size = sizes[at];
  if (!(size > sizes[at - 1] && size >= sizes[at + 1])) return false;
  const low = size / STANDS_OUT;
  return (sizes[at - 1] < low || sizes[at - 2] < low) && (sizes[at + 1] < low || sizes[at + 2] < low);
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

/** The gap between samples over which f changes most, among those that change far more than the next ones. */
function steepestGap(samples: readonly Sample[]): number | undefined {
  const change = (at: number): number => Math.abs(samples[at + 1].y - samples[at].y);
  let steepest: number | undefined;
  let most = 0;
  for (let at = 1; at < samples.length - 2; at++) {
    const size = change(at);
    if (size > most && size > 4 * change(at - 1) && size > 4 * change(at + 1)) {
      steepest = at;
      most = size;
    }
  }
  return steepest;
}

/**
 * The two sides of a jump among the samples, if there is one. Bisection pins it with 50 samples, where
 * halving panels takes 1,000: `floor(x)` over 0…10 would exhaust the cap.
 */
export function* findJump(axis: Axis, samples: readonly Sample[]): Sampler<[Sample, Sample] | undefined> {
  const gap = steepestGap(samples);
  if (gap === undefined) return undefined;
  let left = samples[gap];
  let right = samples[gap + 1];
  const least = Math.abs(right.y - left.y) / 2;
  for (let step = 0; step < MOST_BISECTIONS; step++) {
    const t = (left.t + right.t) / 2;
    if (t === left.t || t === right.t) break;
    const middle = yield* sampleAt(axis, t);
    if (isSingular(middle)) return [middle, middle];
    if (Math.abs(middle.y - left.y) > Math.abs(right.y - middle.y)) right = middle;
    else left = middle;
    if (Math.abs(right.y - left.y) < least) return undefined;
  }
  return [{ t: right.t, y: left.y }, right];
}
