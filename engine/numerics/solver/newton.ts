import type { Sampler } from '../../core/work';
import { closeIn } from './bisection';
import {
  confine,
  crosses,
  isCloser,
  MAX_ITERATIONS,
  SMALLEST_MOVE,
  type Point,
  type Problem,
} from './problem';
import { slopeAt } from './slope';

/** Leaves the rest of the iterations to the search that follows a failure. */
const NEWTON_ITERATIONS = 40;
const MOST_RESCALINGS = 60;

/** A nearly flat start, as in `cos(x) = 0.5` from 0.01, would otherwise land many roots away. */
function limited(move: number, x: number): number {
  const size = Math.abs(x);
  return Math.sign(move) * Math.min(Math.max(Math.abs(move), 4 * Number.EPSILON * size), Math.max(size, 1));
}

/** Halves a move until |f| falls: `atan(x - 1)` from 4 overshoots, and `ln(x) = -5` leaves its domain. */
function* shortened(from: Point, move: number, problem: Problem): Sampler<Point | undefined> {
  for (let tries = 0; tries < MOST_RESCALINGS; tries++, move /= 2) {
    const x = confine(from.x + move, problem);
    if (x === from.x) break;
    const point = { x, f: yield x };
    if (isCloser(point, from)) return point;
  }
  return undefined;
}

/**
 * Doubles a move while |f| keeps falling, since down `exp(x/0.026)` Newton creeps 0.026 at a time. Gives
 * the best point and the one that ended the doubling.
 */
function* lengthened(from: Point, best: Point, problem: Problem): Sampler<[Point, Point]> {
  for (let tries = 0; tries < MOST_RESCALINGS && best.f !== 0; tries++) {
    const twice = 2 * best.x - from.x;
    // Stopping at 0 keeps `x^2 = 2` from 1e30 off the negative root.
    const x = confine(twice * from.x < 0 && best.x * from.x > 0 ? 0 : twice, problem);
    const point = { x, f: yield x };
    if (crosses(best, point) || !isCloser(point, best)) return [best, point];
    best = point;
  }
  return [best, best];
}

/** Damped Newton's method, which hands over at the first change of sign. Its last point may be no root. */
export function* newton(start: Point, problem: Problem): Sampler<Point> {
  const lastIteration = Math.min(problem.iterations + NEWTON_ITERATIONS, MAX_ITERATIONS);
  let at = start;
  let moved = Infinity;
  while (at.f !== 0 && moved > SMALLEST_MOVE * Math.abs(at.x) && problem.iterations < lastIteration) {
    const move = -at.f / (yield* slopeAt(at, moved, problem));
    if (!Number.isFinite(move)) break;
    problem.iterations++;
    const next = yield* shortened(at, limited(move, at.x), problem);
    if (!next) break;
    if (crosses(at, next)) return yield* closeIn([at, next], problem);
    const [best, beyond] = yield* lengthened(at, next, problem);
    if (crosses(best, beyond)) return yield* closeIn([best, beyond], problem);
    moved = Math.abs(best.x - at.x);
    at = best;
  }
  return at;
}
