import type { Sampler } from '../../core/work';
import { confine, isCloser, type Point, type Problem } from './problem';
import type { Flank } from './verify';

const SHARP = 1e-14;
const LEVEL_BISECTIONS = 30;

export interface Polished extends Point {
  /** How far from x the true root may be. */
  readonly error: number;
}

/** `1 - cos(x)` rounds to 0 all around 0, where no relative test can end. */
export function* preferZero(point: Point, problem: Problem): Sampler<Point> {
  const reachesZero = point.f === 0 && confine(0, problem) === 0;
  return reachesZero && (yield point.x * Math.SQRT1_2) === 0 && (yield 0) === 0 ? { x: 0, f: 0 } : point;
}

function* whereRisen(inner: number, outer: number, level: number): Sampler<number> {
  for (let step = 0; step < LEVEL_BISECTIONS; step++) {
    const x = (inner + outer) / 2;
    if (Math.abs(yield x) < level) inner = x;
    else outer = x;
  }
  return outer;
}

/** `sin(x) = 1` holds within 4e-8 of π/2. The root is midway between equal heights on its two flanks. */
function* centred(root: Point, [left, right]: readonly Flank[], problem: Problem): Sampler<Point> {
  const level = Math.min(Math.abs(left.end.f), Math.abs(right.end.f));
  if (Number.isNaN(level)) return root;
  const from = yield* whereRisen(root.x, left.end.x, level);
  const to = yield* whereRisen(root.x, right.end.x, level);
  const x = confine((from + to) / 2, problem);
  const f = yield x;
  return Math.abs(f) <= level / 20 ? { x, f } : root;
}

/** Picks the best number among those that f can't tell apart: a far shorter decimal, else the middle one. */
export function* polish(found: Point, flanks: readonly Flank[], problem: Problem): Sampler<Polished> {
  const size = Math.abs(found.x);
  if (size === 0) return { x: 0, f: 0, error: 0 };
  const error = Math.max(flanks[0].blur, flanks[1].blur, SHARP * size);
  const root = error > SHARP * size ? yield* centred(found, flanks, problem) : found;

  const digits = Math.max(Math.round(Math.log10(size / error)) - 3, 1);
  const x = confine(Number(root.x.toPrecision(digits)), problem);
  if (Math.abs(x - root.x) <= error / 4) {
    const short = { x, f: yield x };
    if (!isCloser(root, short)) return { ...short, error: 0 };
  }
  return { ...root, error };
}
