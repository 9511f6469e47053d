import { Refusal } from '../../core/refusal';
import { complex, type List, type Scalar } from '../../core/value';
import type { Work } from '../../core/work';
import { divideScalars, modulus, multiplyScalars, subtractScalars } from '../complex/arithmetic';
import { complexHorner, termSize } from './horner';

const MAX_SWEEPS = 200;

export function derivativeOf(coefficients: List): List {
  const degree = coefficients.length - 1;
  return coefficients.slice(0, degree).map((coefficient, at) => multiplyScalars(degree - at, coefficient));
}

/**
 * Bini's starting points. Each edge of the upper hull of the coefficients' logarithms gives a circle with
 * as many roots near it as the edge is long, so roots of 1e-8 and 1e8 both start close.
 */
function startingPoints(sizes: readonly number[]): Scalar[] {
  const logs = sizes.map(Math.log);
  const points: Scalar[] = [];
  while (points.length < logs.length - 1) {
    const start = points.length;
    const slopes = logs.slice(start + 1).map((height, at) => (height - logs[start]) / (at + 1));
    const steepest = Math.max(...slopes);
    const count = slopes.lastIndexOf(steepest) + 1;
    for (let at = 0; at < count; at++) {
      // The offset keeps points off the real axis, which they could never leave.
      const angle = (2 * Math.PI * at) / count + start + 0.7;
      points.push(multiplyScalars(Math.exp(steepest), complex(Math.cos(angle), Math.sin(angle))));
    }
  }
  return points;
}

/** Newton's step for one root, with all the others divided out. `pull` is p′/p there. */
function aberthStep(roots: readonly Scalar[], at: number, pull: Scalar): Scalar {
  let total = pull;
  for (let other = 0; other < roots.length; other++) {
    const gap = subtractScalars(roots[at], roots[other]);
    if (gap !== 0) total = subtractScalars(total, divideScalars(1, gap));
  }
  return divideScalars(1, total);
}

/** All the roots at once, by Aberth's iteration. Neither the first coefficient nor the last is 0. */
export function* aberthRoots(coefficients: List): Work<Scalar[]> {
  const sizes = coefficients.map(modulus);
  const slope = derivativeOf(coefficients);
  const roots = startingPoints(sizes);
  const moving = new Set(roots.keys());
  for (let sweep = 0; moving.size > 0; sweep++) {
    if (sweep === MAX_SWEEPS) throw new Refusal('method', "No convergence: the roots didn't settle");
    for (const at of moving) {
      const radius = modulus(roots[at]);
      const value = complexHorner(coefficients, roots[at]);
      const isZero = modulus(value) / termSize(sizes, radius) < 1e-30;
      const step = isZero ? 0 : aberthStep(roots, at, divideScalars(complexHorner(slope, roots[at]), value));
      roots[at] = subtractScalars(roots[at], step);
      // The copies of a repeated root never quite come to rest, so in time any root to within rounding will do.
      const isEnough = sweep > MAX_SWEEPS / 4 && modulus(value) / termSize(sizes, radius) < Number.EPSILON;
      if (isEnough || modulus(step) <= 1e-14 * radius) moving.delete(at);
      yield 80 * sizes.length;
    }
  }
  return roots;
}
