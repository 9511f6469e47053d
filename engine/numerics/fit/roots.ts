import { hasComplex, imaginaryPart, realPart, type List, type Scalar } from '../../core/value';
import type { Work } from '../../core/work';
import { conjugate, divideScalars, modulus, multiplyScalars, subtractScalars } from '../complex/arithmetic';
import { ascending, centroid, distance, mergeRepeats, withoutSpecks } from '../complex/spectrum';
import { unitScale } from '../real/error-free';
import { aberthRoots, derivativeOf } from './aberth';
import { complexHorner, polynomialOf } from './horner';

const POLISHING_STEPS = 6;

/** Whether the rounding of the coefficients could make the value 0 here. */
function vanishes(coefficients: List, z: Scalar): boolean {
  return polynomialOf(coefficients)(z) === 0;
}

/**
 * The root that rounding scattered into this group, if it did: [1, -0.3, 0.03, -0.001] has 0.1 three times.
 * A root repeated m times is a simple root of derivative m − 1, and a root of each derivative before it.
 */
function* repeatedRoot(derivatives: readonly List[], all: List, group: List): Work<Scalar | undefined> {
  const count = group.length;
  let root = centroid(group);
  yield 40 * all.length;
  if (!vanishes(derivatives[0], root)) return undefined;
  for (let step = 0; step < POLISHING_STEPS; step++) {
    const move = divideScalars(
      complexHorner(derivatives[count - 1], root),
      complexHorner(derivatives[count], root),
    );
    root = subtractScalars(root, move);
  }
  yield 40 * all.length * (count + 2 * POLISHING_STEPS);
  // Polishing may have run off to another repeated root, which has points of its own.
  const reach = Math.max(...group.map((point) => distance(point, root)));
  const isOwn = all.filter((point) => distance(point, root) <= reach).length === count;
  return isOwn && derivatives.slice(0, count).every((each) => vanishes(each, root)) ? root : undefined;
}

/** The roots of a real polynomial are real or in exact conjugate pairs. */
function mirrored(roots: readonly Scalar[]): Scalar[] {
  return roots.map((root) => {
    const image = conjugate(root);
    const twin = roots.reduce(
      (best, other) => (distance(other, image) < distance(best, image) ? other : best),
      root,
    );
    if (twin === root) return realPart(root);
    return imaginaryPart(root) > 0 ? root : conjugate(twin);
  });
}

/** Ordered as eigenvalues are. Coefficients are highest power first, and the first isn't 0. */
export function* polynomialRoots(given: List): Work<Scalar[]> {
  let end = given.length;
  while (given[end - 1] === 0) end--;
  const scale = unitScale(Math.sqrt(modulus(given[0])) * Math.sqrt(modulus(given[end - 1])));
  const derivatives: List[] = [given.slice(0, end).map((coefficient) => multiplyScalars(coefficient, scale))];
  while (derivatives.length < end) derivatives.push(derivativeOf(derivatives[derivatives.length - 1]));

  const scattered = yield* aberthRoots(derivatives[0]);
  const merged = yield* mergeRepeats(
    scattered,
    (root) => 4 * modulus(root),
    (group) => repeatedRoot(derivatives, scattered, group),
  );
  const roots = merged.map((root) => withoutSpecks(root, 1e-15 * modulus(root)));
  return (hasComplex(given) ? roots : mirrored(roots)).concat(given.slice(end).map(() => 0)).sort(ascending);
}
