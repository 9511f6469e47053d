import { complex, type List, type Matrix, type Scalar } from '../../core/value';
import type { Work } from '../../core/work';
import { conjugate, multiplyScalars } from '../complex/arithmetic';
import { distance, isSame } from '../complex/spectrum';
import type { Balanced } from './balance';
import { dotProducts, noiseFreeDot } from './dot';
import { axisVector } from './lu';
import { nullSpace, shifted } from './null-space';
import { isHermitian } from './shape';
import {
  largestSize,
  lengthOf,
  listOf,
  scaleEntries,
  scaleVector,
  sizeAt,
  subtractMultiple,
  type Vector,
} from './vector';

export interface Eigenvectors {
  /** One unit vector for each eigenvalue. */
  readonly columns: readonly List[];
  /** A repeated eigenvalue has too few independent eigenvectors, so a column repeats. */
  readonly defective: boolean;
}

/** Of the norm: a pivot below this leaves room for one more eigenvector. */
const NEGLIGIBLE_PIVOT = 1e-11;
/** Of the norm: rounding mixes the eigenvectors of eigenvalues this close. */
export const CLOSE = 1e-4;
const SPECK = 2e-14;
const TIE = 1e-9;

/** How many times the value at `start` comes in a row. */
function countFrom(values: List, start: number): number {
  let end = start + 1;
  while (end < values.length && isSame(values[end], values[start])) end++;
  return end - start;
}

function dropSpeck({ re, im }: Vector, at: number, limit: number): void {
  if (re[at] < limit && re[at] > -limit) re[at] = 0;
  if (im && im[at] < limit && im[at] > -limit) im[at] = 0;
}

export function dropSpecks(x: Vector): void {
  const limit = SPECK * largestSize(x);
  for (let at = x.re.length - 1; at >= 0; at--) dropSpeck(x, at, limit);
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
export function facingForward(x: Vector): List {
  const { re, im } = x;
  let lead = 0;
  for (let at = 0, largest = 0; at < re.length; at++) {
    const square = re[at] * re[at] + (im ? im[at] * im[at] : 0);
    if (square <= largest * (1 + 2 * TIE)) continue;
    largest = square;
    lead = at;
  }
  if (!im) return re[lead] > 0 ? re : re.map((part) => 0 - part);
  const size = Math.hypot(re[lead], im[lead]);
  const turned = axisVector(x, 0, 0);
  subtractMultiple(turned, x, complex(-re[lead] / size, im[lead] / size), 0);
  for (let at = 0; at < re.length; at++) dropSpeck(turned, at, SPECK * sizeAt(x, at));
  return listOf(turned);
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

/** Each is a null vector of A − λ·I. */
export function* eigenvectors(m: Matrix, balanced: Balanced, values: List): Work<Eigenvectors> {
  const isReal = !balanced.rows[0].im;
  const close = isHermitian(m) ? (CLOSE * balanced.norm) / balanced.scale : 0;
  const found: Vector[] = [];
  const columns: List[] = [];
  const neighboursOf = (value: Scalar): Vector[] =>
    close > 0 ? found.filter((_, at) => distance(values[at], value) < close) : [];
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
    const basis = eigenspace(balanced, value, count, neighboursOf(value));
    found.push(...basis);
    defective ||= basis.length < count;
    for (let copy = 0; copy < count; copy++)
      columns.push(facingForward(basis[Math.min(copy, basis.length - 1)]));
    yield 2 * m.rows * m.cells.length;
  }
  return { columns, defective };
}
