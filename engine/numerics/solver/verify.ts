import type { Sampler } from '../../core/work';
import { scaleOf, type Point } from './problem';

const RISE = 100;
const WIDEN = 4;

// How far from a root, relative to its size, |f| may take to rise a hundredfold. The more evidence there is
// that f reaches 0, the more room it gets.
/** `abs(x - 1) + 1e-10` comes close to 0 and is no root. */
const REACH_WHEN_TOUCHING = 1e-11;
/** `floor(x) = 2.5` and `tan(x)` change sign with no root. */
const REACH_WHEN_CROSSING = 1e-7;
/** Rounding makes an expanded repeated root flicker between the signs. */
const REACH_WHEN_FLICKERING = 1e-3;
/** `tanh(x) = 1` and `exp(-x)` round to 0 and stay there. */
const REACH_WHEN_ZERO = 0.1;

/** What f does on one side of a supposed root. */
export interface Flank {
  /** The first sample at which |f| has risen, or has no value. */
  readonly end: Point;
  /** How far f can't be told from its value at the root. */
  readonly blur: number;
  readonly signChanges: number;
}

function* walkOut(root: Point, direction: number): Sampler<Flank | undefined> {
  const farthest = (root.f === 0 ? REACH_WHEN_ZERO : REACH_WHEN_FLICKERING) * scaleOf(root.x);
  let floor = Math.abs(root.f);
  let sign = Math.sign(root.f);
  let zeros = 0;
  let blur = 0;
  let signChanges = 0;
  const nearest = 2 * Number.EPSILON * Math.abs(root.x) || 1e-60;
  for (let distance = nearest; distance <= farthest; distance *= WIDEN) {
    const x = root.x + direction * distance;
    const f = yield x;
    const size = Math.abs(f);
    if (!(size < Infinity)) return { end: { x, f: NaN }, blur, signChanges };
    if (Math.sign(f) !== sign) signChanges++;
    sign = Math.sign(f);
    if (size === 0) zeros = distance;
    if (size <= 2 * floor) blur = distance;
    floor ||= size;
    if (size > RISE * floor) return { end: { x, f }, blur, signChanges };
  }
  // `sign(x - 1)` and `nroot(x - 1, 9)` hardly rise, but are 0 at one point alone.
  const isSharp = root.f === 0 && zeros <= WIDEN * nearest && signChanges === 1;
  return isSharp ? { end: root, blur: zeros, signChanges } : undefined;
}

function reachFor(root: Point, signChanges: number): number {
  if (root.f === 0) return REACH_WHEN_ZERO;
  if (signChanges === 0) return REACH_WHEN_TOUCHING;
  return signChanges === 1 ? REACH_WHEN_CROSSING : REACH_WHEN_FLICKERING;
}

/** A root is a point from which |f| rises steeply both ways, whatever its units. Gives both flanks if so. */
export function* verify(root: Point): Sampler<[Flank, Flank] | undefined> {
  // Nothing is small beside 0, so only an exact zero counts there: `x^2 + 1e-60` has no root.
  if (!Number.isFinite(root.f) || (root.x === 0 && root.f !== 0)) return undefined;
  const left = yield* walkOut(root, -1);
  const right = left && (yield* walkOut(root, 1));
  if (!left || !right) return undefined;

  const reach = reachFor(root, left.signChanges + right.signChanges);
  // One side may be outside the domain, as for `sqrt(x - 1)`, but only from the root itself.
  const holds = ({ end }: Flank): boolean =>
    Math.abs(end.x - root.x) <= (Number.isNaN(end.f) ? REACH_WHEN_TOUCHING : reach) * scaleOf(root.x);
  const isolated = Number.isNaN(left.end.f) && Number.isNaN(right.end.f);
  return holds(left) && holds(right) && !isolated ? [left, right] : undefined;
}
