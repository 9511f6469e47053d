import type { Sampler } from '../../core/work';
import {
  crosses,
  isCloser,
  MAX_ITERATIONS,
  SMALLEST_MOVE,
  type Crossing,
  type Point,
  type Problem,
} from './problem';
import { slopeAt } from './slope';

/** Towards a pole |f| grows at every step. Leaving early saves iterations for the roots of `tan(x) = x`. */
const GROWTHS_AT_A_POLE = 8;

/** Ends of unlike size are split by their exponents: plain halving needs 130 steps to cross 1e-9…1e30. */
function middle(a: number, b: number, bisections: number): number {
  if (a === 0 || b === 0) return (a + b) / 2 ** bisections;
  const ratio = a / b;
  if (ratio < 0) return 0;
  if (ratio > 1 / 4 && ratio < 4) return a + (b - a) / 2;
  return Math.sign(a) * Math.sqrt(Math.abs(a)) * Math.sqrt(Math.abs(b));
}

function isBetween(x: number, a: number, b: number): boolean {
  return a < b ? a < x && x < b : b < x && x < a;
}

/** A hole such as that of `sin(x)/x` at 0 doesn't say which side the root is on, so sample beside it. */
function* sampleInside(x: number, [a, b]: Crossing): Sampler<Point> {
  const f = yield x;
  if (!Number.isNaN(f)) return { x, f };
  const beside = a.x + (b.x - a.x) * Math.SQRT1_2;
  return { x: beside, f: yield beside };
}

/**
 * Narrows a change of sign, by Newton's steps while they stay inside and keep halving, else by bisection. A
 * step that fails to halve is first tripled, which steps over a repeated or noisy root and brings in the far end.
 */
export function* closeIn([best, other]: Crossing, problem: Problem): Sampler<Point> {
  let lastMove = Infinity;
  let tripled = false;
  let bisections = 0;
  let growths = 0;
  while (problem.iterations < MAX_ITERATIONS && growths < GROWTHS_AT_A_POLE) {
    if (isCloser(other, best)) [best, other] = [other, best];
    problem.iterations++;
    const move = -best.f / (yield* slopeAt(best, lastMove, problem));
    const arrived = Math.abs(move) <= SMALLEST_MOVE * Math.abs(best.x);
    const halved = Math.abs(move) < lastMove / 2;
    lastMove = Math.abs(move) || Infinity;
    tripled = !arrived && !halved && !tripled && isBetween(best.x + 6 * move, best.x, other.x);
    let x = best.x + (tripled ? 3 * move : move);
    if (!arrived && !tripled && !(halved && isBetween(x, best.x, other.x))) {
      x = middle(best.x, other.x, ++bisections);
      if (!isBetween(x, best.x, other.x)) break;
    }
    const point = yield* sampleInside(x, [best, other]);
    if (arrived || point.f === 0 || Number.isNaN(point.f)) return isCloser(point, best) ? point : best;
    const replacesOther = crosses(point, best);
    growths = Math.abs(point.f) > 1.5 * Math.abs((replacesOther ? other : best).f) ? growths + 1 : 0;
    if (replacesOther) other = point;
    else best = point;
  }
  return isCloser(other, best) ? other : best;
}
