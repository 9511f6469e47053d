import { complex, imaginaryPart, realPart, type Matrix, type Scalar } from '../../core/value';
import type { Work } from '../../core/work';
import { addScalars, divideScalars, modulus, multiplyScalars, subtractScalars } from '../complex/arithmetic';
import { ascending, centroid, distance, mergeRepeats, withoutSpecks } from '../complex/spectrum';
import { balance, type Balanced } from './balance';
import { reduceColumn } from './hessenberg';
import { nullSpace, shifted } from './null-space';
import { hessenbergEigenvalues } from './qr-iteration';
import { isSingular } from './sensitivity';
import { diagonalOf, isHermitian, isTriangular } from './shape';
import { invert } from './solve';
import { copyVector, vectorOf, type Vector } from './vector';

// These are relative to the balanced matrix's norm.
const NOISE = 4e-15;
/** How far rounding scatters an eigenvalue that is repeated ten times. */
const WIDEST_SCATTER = 0.04;
/** An eigenvalue below this has lost five digits. */
const SMALL = 1e-5;

function* realEigenvalues(rows: Vector[]): Work<Scalar[]> {
  for (let col = 0; col < rows.length - 2; col++) {
    reduceColumn(rows, col);
    if (col % 4 === 3) yield 8 * rows.length ** 2;
  }
  return yield* hessenbergEigenvalues(rows.map((row) => row.re));
}

/**
 * The real matrix [[X, −Y], [Y, X]] has the eigenvalues of X + iY and their conjugates. Lifting them all
 * above the real axis first tells which are which.
 */
function* complexEigenvalues({ rows, norm }: Balanced): Work<Scalar[]> {
  const drop = complex(0, -1.25 * norm);
  const doubled = shifted(rows, drop).flatMap(({ re, im = [] }) => [
    re.flatMap((part, at) => [part, -im[at]]),
    re.flatMap((part, at) => [im[at], part]),
  ]);
  yield 16 * rows.length ** 2;
  const values = yield* realEigenvalues(doubled.map((row) => vectorOf(row, false)));
  return values.filter((value) => imaginaryPart(value) > 0).map((value) => addScalars(value, drop));
}

/**
 * The eigenvalue that rounding scattered into this group, if it did: [[3, 1], [-1, 1]] has 2 twice, never
 * 2 ± 1e-8. A scatter is a regular polygon, so its squared offsets cancel, and A − λI is singular all through it.
 */
function* repeatedEigenvalue({ rows, norm }: Balanced, group: readonly Scalar[]): Work<Scalar | undefined> {
  const mean = centroid(group);
  const offsets = group.map((value) => subtractScalars(value, mean));
  yield 16 * group.length;
  if (modulus(centroid(offsets.map((offset) => multiplyScalars(offset, offset)))) > 1e-12 * norm * norm)
    return undefined;
  for (const share of [0.38, 0]) {
    const inside = addScalars(mean, multiplyScalars(share, offsets[offsets.length - 1]));
    const singular = nullSpace(shifted(rows, inside), NOISE * norm, 0, 1).length > 0;
    yield 2 * rows.length ** 3;
    if (!singular) return undefined;
  }
  return mean;
}

/** Each right to about 1e-15 of the norm. */
function* eigenvaluesByNorm(balanced: Balanced): Work<Scalar[]> {
  const { rows, norm, scale } = balanced;
  const scattered = yield* rows[0].im ? complexEigenvalues(balanced) : realEigenvalues(rows.map(copyVector));
  const merged = yield* mergeRepeats(
    scattered,
    () => WIDEST_SCATTER * norm,
    (group) => repeatedEigenvalue(balanced, group),
  );
  return merged.map((value) => divideScalars(withoutSpecks(value, NOISE * norm), scale));
}

function largestFirst(a: Scalar, b: Scalar): number {
  return modulus(b) - modulus(a);
}

/** Small eigenvalues are the inverse's large ones: [[0, 1], [-1, -1e8]] has −1e-8, not 0. */
function* withSmallOnesRestored(m: Matrix, values: Scalar[], norm: number): Work<Scalar[]> {
  values.sort(largestFirst);
  if (yield* isSingular(m)) {
    const smallest = values[values.length - 1];
    return values.map((value) => (value === smallest && modulus(value) < 1e-11 * norm ? 0 : value));
  }
  const inverse = yield* balance(yield* invert(m));
  if (!Number.isFinite(inverse.norm)) return values;
  const flipped = (yield* eigenvaluesByNorm(inverse)).sort(largestFirst);
  const sizes = flipped.map(modulus);
  const breakEven = Math.sqrt(inverse.norm / inverse.scale) / Math.sqrt(norm);
  let count = 0;
  // Both lists must be cut between the same two eigenvalues, so never between two of nearly one size.
  while (sizes[count] > breakEven || sizes[count] > 0.99 * sizes[count - 1]) count++;
  const small = flipped.slice(0, count).map((value) => divideScalars(1, value));
  return values.slice(0, values.length - count).concat(small);
}

/** A rational eigenvalue of a matrix of whole numbers is itself whole. */
export function snappedToWhole(m: Matrix, values: Scalar[]): Scalar[] {
  if (!m.cells.every(Number.isInteger)) return values;
  return values.map((value) => {
    const whole = complex(Math.round(realPart(value)), Math.round(imaginaryPart(value)));
    return distance(value, whole) < 1e-13 * modulus(whole) ? whole : value;
  });
}

/** Ascending by real, then imaginary part; the copies of a repeated one are exactly equal. */
export function* eigenvalues(m: Matrix, balanced: Balanced): Work<Scalar[]> {
  if (isTriangular(m)) return diagonalOf(m).sort(ascending);
  const norm = balanced.norm / balanced.scale;
  let values = yield* eigenvaluesByNorm(balanced);
  if (values.some((value) => modulus(value) < SMALL * norm))
    values = yield* withSmallOnesRestored(m, values, norm);
  if (isHermitian(m)) values = values.map(realPart);
  return snappedToWhole(m, values).sort(ascending);
}
