import { imaginaryPart, realPart, type List, type Matrix, type Scalar } from '../../core/value';
import type { Work } from '../../core/work';
import { conjugate, divideScalars, modulus, multiplyScalars } from '../complex/arithmetic';
import { balance, type Balanced } from './balance';
import { dotProducts, noiseFreeDot } from './dot';
import { eigenvalues } from './eigenvalues';
import { nullSpace, shifted } from './null-space';
import { isHermitian } from './shape';
import { distance, withoutSpecks } from './spectrum';
import {
  largestSize,
  lengthOf,
  listOf,
  matrixOfColumns,
  scaleEntries,
  scaleVector,
  setEntry,
  sizeAt,
  subtractMultiple,
  type Vector,
} from './vector';

export interface Eigensystem {
  readonly values: List;
  /** One unit column for each value. */
  readonly vectors: Matrix;
  /** A repeated eigenvalue has too few independent eigenvectors, so a column repeats. */
  readonly defective: boolean;
}

/** Of the norm: a pivot below this leaves room for one more eigenvector. */
const NEGLIGIBLE_PIVOT = 1e-11;
/** Of the norm: rounding mixes the eigenvectors of eigenvalues this close. */
const CLOSE = 1e-4;
const SPECK = 2e-14;
const TIE = 1e-9;

function isSame(a: Scalar, b: Scalar): boolean {
  return realPart(a) === realPart(b) && imaginaryPart(a) === imaginaryPart(b);
}

/** How many times the value at `start` comes in a row. */
function countFrom(values: List, start: number): number {
  let end = start + 1;
  while (end < values.length && isSame(values[end], values[start])) end++;
  return end - start;
}

function dropSpecks(x: Vector): void {
  const limit = SPECK * largestSize(x);
  for (let at = 0; at < x.re.length; at++) if (sizeAt(x, at) < limit) setEntry(x, at, 0);
}

/** One step of Gram–Schmidt: gives x unit length, at right angles to some unit vectors. */
function orthonormalise(x: Vector, others: readonly Vector[]): void {
  others.forEach((other) => {
    const conjugated = { re: other.re, im: other.im?.map((part) => -part) };
    subtractMultiple(x, other, dotProducts(noiseFreeDot, [conjugated], [x])[0], 0);
    dropSpecks(x);
  });
  scaleVector(x, 1 / lengthOf(x));
}

/** Turns a vector so that its first largest component is real and positive. */
function facingForward(x: Vector): List {
  const components = listOf(x);
  const sizes = components.map(modulus);
  const nearLargest = (1 - TIE) * Math.max(...sizes);
  const lead = sizes.findIndex((size) => size >= nearLargest);
  const turn = divideScalars(sizes[lead], components[lead]);
  return components.map((component, at) =>
    withoutSpecks(multiplyScalars(component, turn), SPECK * sizes[at]),
  );
}

/** Up to `count` unit eigenvectors for one eigenvalue, at right angles to each other and to `neighbours`. */
function eigenspace(
  balanced: Balanced,
  value: Scalar,
  count: number,
  neighbours: readonly Vector[],
): Vector[] {
  const basis = nullSpace(
    shifted(balanced.rows, multiplyScalars(value, balanced.scale)),
    NEGLIGIBLE_PIVOT * balanced.norm,
    1,
    count,
  );
  basis.forEach((x, at) => {
    dropSpecks(x);
    scaleEntries(x, balanced.weights);
    orthonormalise(x, neighbours.concat(basis.slice(0, at)));
  });
  return basis;
}

export function* eigensystem(m: Matrix): Work<Eigensystem> {
  const balanced = yield* balance(m);
  const values = yield* eigenvalues(m, balanced);
  const isReal = !balanced.rows[0].im;
  const close = isHermitian(m) ? (CLOSE * balanced.norm) / balanced.scale : 0;
  const found: Vector[] = [];
  const columns: List[] = [];
  let defective = false;
  while (columns.length < m.cols) {
    const value = values[columns.length];
    const count = countFrom(values, columns.length);
    // A real matrix's complex eigenvectors come in conjugate pairs, as their eigenvalues do.
    const mirror = columns.length - count;
    if (isReal && mirror >= 0 && isSame(values[mirror], conjugate(value))) {
      columns.push(...columns.slice(mirror).map((column) => column.map(conjugate)));
      continue;
    }
    const neighbours = close > 0 ? found.filter((_, at) => distance(values[at], value) < close) : [];
    const basis = eigenspace(balanced, value, count, neighbours);
    found.push(...basis);
    defective ||= basis.length < count;
    for (let copy = 0; copy < count; copy++)
      columns.push(facingForward(basis[Math.min(copy, basis.length - 1)]));
    yield 2 * m.rows * m.cells.length;
  }
  return { values, vectors: matrixOfColumns(columns), defective };
}
