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

/** Narrows a change of sign, by Newton's steps while they stay inside and keep halving, else by bisection. */
export function* closeIn([best, other]: Crossing, problem: Problem): Sampler<Point> {
  let lastMove = Infinity;
  let bisections = 0;
  let growths = 0;
  while (problem.iterations < MAX_ITERATIONS && growths < GROWTHS_AT_A_POLE) {
    if (isCloser(other, best)) [best, other] = [other, best];
    problem.iterations++;
    let x = best.x - best.f / (yield* slopeAt(best, lastMove, problem));
    const move = Math.abs(x - best.x);
    const arrived = move <= SMALLEST_MOVE * Math.abs(best.x);
    if (!arrived && !(isBetween(x, best.x, other.x) && move < lastMove / 2)) {
      x = middle(best.x, other.x, ++bisections);
      if (!isBetween(x, best.x, other.x)) break;
    }
    lastMove = move || Infinity;
    let point = { x, f: yield x };
    if (Number.isNaN(point.f)) {
      // A hole such as that of `sin(x)/x` at 0 says nothing about the side that the root is on.
      x = best.x + (other.x - best.x) * Math.SQRT1_2;
      point = { x, f: yield x };
      if (Number.isNaN(point.f)) break;
    }
    if (arrived || point.f === 0) return isCloser(point, best) ? point : best;
    const replacesOther = crosses(point, best);
    growths = Math.abs(point.f) > 1.5 * Math.abs((replacesOther ? other : best).f) ? growths + 1 : 0;
    if (replacesOther) other = point;
    else best = point;
  }
  return isCloser(other, best) ? other : best;
}
