import type { Sampler } from '../../core/work';
import { shortDecimalNear } from '../decimals';
import { confine, crosses, isCloser, type Point, type Problem } from './problem';
import { verify, type Flank } from './verify';

const SHARP = 1e-14;
const LEVEL_BISECTIONS = 30;
/** A flank that ends this many times higher than the other has jumped. */
const JUMP = 1e8;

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

function errorOf([left, right]: readonly Flank[]): number {
  const blur = Math.max(left.blur, right.blur);
  // A root that only touches 0 is symmetric, so its centre is far surer than its edges.
  return crosses(left.end, right.end) ? blur : blur / 100;
}

/** `x - floor(x)` comes as close to 1 as can be, and then jumps. Beside a jump, only an exact zero counts. */
function isOnlyALimit({ f }: Point, flanks: readonly Flank[]): boolean {
  const heights = flanks.map(({ end }) => Math.abs(end.f));
  return f !== 0 && Math.max(...heights) > JUMP * Math.min(...heights);
}

/**
 * Picks the best of the numbers that f can't tell apart: a far shorter decimal, else the middle one. Gives
 * nothing where f only tends to 0 there, as `(x^2 - 1)/(x - 1) - 2` does at 1.
 */
export function* polish(
  found: Point,
  flanks: readonly Flank[],
  problem: Problem,
): Sampler<Polished | undefined> {
  if (found.x === 0) return { x: 0, f: 0, error: 0 };
  const sharp = SHARP * Math.abs(found.x);
  const blur = Math.max(flanks[0].blur, flanks[1].blur, sharp);
  const root = blur > sharp ? yield* centred(found, flanks, problem) : found;

  const x = shortDecimalNear(root.x, Math.min(blur / 4, errorOf(flanks) + sharp));
  if (x !== undefined && x === confine(x, problem)) {
    const short = { x, f: yield x };
    if (Number.isNaN(short.f) || isOnlyALimit(short, flanks)) return undefined;
    if (!isCloser(root, short)) return { ...short, error: 0 };
  }
  if (isOnlyALimit(root, flanks)) return undefined;
  return { ...root, error: errorOf((isCloser(root, found) && (yield* verify(root))) || flanks) };
}
