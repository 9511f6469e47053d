import { complex, imaginaryPart, realPart, type Scalar } from '../../core/value';
import type { Work } from '../../core/work';
import { addScalars, divideScalars, modulus } from './arithmetic';

// What eigenvalues and the roots of a polynomial share.

/** Real parts this close, relative to the numbers' size, tie. */
const TIE = 1e-11;

/** Ascending by real part, then by imaginary part. */
export function ascending(a: Scalar, b: Scalar): number {
  const across = realPart(a) - realPart(b);
  const up = imaginaryPart(a) - imaginaryPart(b);
  return up !== 0 && Math.abs(across) <= TIE * (modulus(a) + modulus(b)) ? up : across;
}

export function withoutSpecks(z: Scalar, noise: number): Scalar {
  const re = realPart(z);
  const im = imaginaryPart(z);
  return complex(re > noise || re < -noise ? re : 0, im > noise || im < -noise ? im : 0);
}

export function isSame(a: Scalar, b: Scalar): boolean {
  return realPart(a) === realPart(b) && imaginaryPart(a) === imaginaryPart(b);
}

export function distance(a: Scalar, b: Scalar): number {
  return Math.hypot(realPart(a) - realPart(b), imaginaryPart(a) - imaginaryPart(b));
}

/** The mean of some points. Rounding scatters a repeated root, but hardly moves this. */
export function centroid(points: readonly Scalar[]): Scalar {
  return divideScalars(points.reduce(addScalars), points.length);
}

/**
 * Replaces each group of points that is really one repeated point with copies of it. For each point,
 * `repeated` is offered the groups made of it and its nearest neighbours within `reach`, largest first.
 */
export function* mergeRepeats(
  points: readonly Scalar[],
  reach: (point: Scalar) => number,
  repeated: (group: readonly Scalar[]) => Work<Scalar | undefined>,
): Work<Scalar[]> {
  const merged: Scalar[] = [];
  let left = points;
  while (left.length > 0) {
    const { near, far } = splitByDistance(left, reach(left[0]));
    let count = near.length;
    let point: Scalar | undefined;
    while (count > 1 && (point = yield* repeated(near.slice(0, count))) === undefined) count--;
    for (let copy = 0; copy < count; copy++) merged.push(point ?? near[0]);
    left = near.slice(count).concat(far);
  }
  return merged;
}

/** The points within `reach` of the first, nearest first, and the others. */
function splitByDistance(points: readonly Scalar[], reach: number): { near: Scalar[]; far: Scalar[] } {
  const first = points[0];
  const near = [first];
  const far: Scalar[] = [];
  for (let at = 1; at < points.length; at++)
    (distance(points[at], first) <= reach ? near : far).push(points[at]);
  if (near.length > 2) near.sort((a, b) => distance(a, first) - distance(b, first));
  return { near, far };
}
