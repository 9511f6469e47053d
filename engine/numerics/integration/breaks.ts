import type { Sampler } from '../../core/work';
import { isSingular, RESOLUTION, sampleAt, type Axis, type Sample } from './axis';
import type { Panel } from './panel';

const MOST_BISECTIONS = 60;
const ABRUPT = 5;
const SMOOTH = 1e-4;
const MOST_TURNS = 4;

/** A search for a jump or a kink is wasted where f is smooth, or swings too fast for the nodes to follow. */
export function mayHoldBreak({ nodes, rule }: Panel): boolean {
  let turns = 0;
  for (let at = 2; at < nodes.length; at++) {
    if (Math.sign(nodes[at].y - nodes[at - 1].y) * (nodes[at - 1].y - nodes[at - 2].y) < 0) turns++;
  }
  return rule.roughness > SMOOTH && turns <= MOST_TURNS;
}

/** The gaps over which f changes far more than over most of the six gaps around. */
export function abruptGaps(samples: readonly Sample[]): number[] {
  const changes: number[] = [];
  for (let at = 1; at < samples.length; at++) changes.push(Math.abs(samples[at].y - samples[at - 1].y));
  const gaps: number[] = [];
  for (let at = 1; at < changes.length - 1; at++) {
    const small = changes[at] / ABRUPT;
    let gentle = 0;
    for (let other = at < 3 ? 0 : at - 3; other <= at + 3; other++) if (changes[other] < small) gentle++;
    if (gentle > 3 && small > RESOLUTION * Math.abs(samples[at].y)) gaps.push(at);
  }
  return gaps;
}

/**
 * The two sides of the jump between two samples, if there is one. Bisection pins it with 50 samples, where
 * halving panels takes 1,000: `floor(x)` over 0…10 would exhaust the cap.
 */
export function* pinJump(axis: Axis, left: Sample, right: Sample): Sampler<[Sample, Sample] | undefined> {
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

/** How much the slope changes at the middle one of three samples. */
function bend(a: Sample, b: Sample, c: Sample): number {
  return Math.abs((c.y - b.y) / (c.t - b.t) - (b.y - a.y) / (b.t - a.t));
}

/** The sample at which f bends most, among those that bend far more than the ones two along. */
function sharpestBend(samples: readonly Sample[]): number | undefined {
  const bends = [0];
  for (let at = 1; at < samples.length - 1; at++)
    bends.push(bend(samples[at - 1], samples[at], samples[at + 1]));
  bends.push(0);
  let sharpest = 0;
  for (let at = 2; at < samples.length - 2; at++) {
    const isTop = bends[at] >= bends[at - 1] && bends[at] >= bends[at + 1] && bends[at] > bends[sharpest];
    if (isTop && bends[at] > 2 * (bends[at - 2] + bends[at + 2])) sharpest = at;
  }
  return sharpest || undefined;
}

/**
 * A kink or a singularity among the samples, if there is one. Made an edge, each kink of `abs(sin(x))` costs
 * nothing more, and the singularity of `1/sqrt(abs(x - 0.3))` can be extrapolated.
 */
export function* findCorner(axis: Axis, samples: readonly Sample[]): Sampler<Sample | undefined> {
  const at = sharpestBend(samples);
  if (at === undefined) return undefined;
  let [left, corner, right] = samples.slice(at - 1);
  const first = bend(left, corner, right);
  const closeEnough = 1e-10 * first * (right.t - left.t);
  for (let step = 0; step < MOST_BISECTIONS; step++) {
    const before = yield* sampleAt(axis, (left.t + corner.t) / 2);
    const after = yield* sampleAt(axis, (corner.t + right.t) / 2);
    if (isSingular(before) || isSingular(after)) return isSingular(before) ? before : after;
    const early = bend(left, before, corner);
    const late = bend(corner, after, right);
    const most = Math.max(early, late, bend(before, corner, after));
    // A smooth bend straightens as the samples close in.
    if (most < first / 4) return undefined;
    if (most === early) [corner, right] = [before, corner];
    else if (most === late) [left, corner] = [corner, after];
    else [left, right] = [before, after];
    if (!(most * (right.t - left.t) > closeEnough)) break;
  }
  return corner;
}
