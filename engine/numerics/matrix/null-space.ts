import { imaginaryPart, realPart, type Scalar } from '../../core/value';
import { eliminateBelow, pivotRow } from './elimination';
import { axisVector, substituteBack } from './lu';
import { copyVector, entry, largestAt, setEntry, sizeAt, swap, type Vector } from './vector';

/** Among entries of at most 1, a pivot this large is plainly not rounding error. */
const AMPLE_PIVOT = 0.05;

/** A copy of the rows with `value` taken from the diagonal: A − λ·I. */
export function shifted(rows: readonly Vector[], value: Scalar): Vector[] {
  const zeros = typeof value === 'number' ? undefined : new Array<number>(rows.length).fill(0);
  const real = realPart(value);
  const imaginary = imaginaryPart(value);
  return rows.map((row, at) => {
    const re = row.re.slice();
    const im = (row.im ?? zeros)?.slice();
    re[at] -= real;
    if (im) im[at] -= imaginary;
    return { re, im };
  });
}

/** Moves the largest entry that is left to the diagonal, and gives its size. */
function pivotFully(rows: Vector[], columns: number[], step: number): number {
  let bestRow = step;
  let bestCol = step;
  let largest = 0;
  for (let row = step; row < rows.length; row++) {
    const col = largestAt(rows[row], step);
    const size = sizeAt(rows[row], col);
    if (size > largest) {
      largest = size;
      bestRow = row;
      bestCol = col;
    }
  }
  swap(rows, step, bestRow);
  swap(columns, step, bestCol);
  for (let row = 0; row < rows.length; row++) {
    const { re, im } = rows[row];
    swap(re, step, bestCol);
    if (im) swap(im, step, bestCol);
  }
  return largest;
}

/** Where the rank is known beforehand, an ample pivot in the next column spares the search of the rest. */
function pivotQuickly(rows: Vector[], columns: number[], step: number): number {
  swap(rows, step, pivotRow(rows, step, step));
  const size = sizeAt(rows[step], step);
  return size > AMPLE_PIVOT ? size : pivotFully(rows, columns, step);
}

/**
 * Independent solutions of A·x = 0, by elimination with full pivoting, in place: one for each pivot that
 * is `negligible`, but at least `least` and at most `most`.
 */
export function nullSpace(rows: Vector[], negligible: number, least: number, most: number): Vector[] {
  const size = rows.length;
  const columns = rows.map((_, col) => col);
  let rank = 0;
  for (; rank < size - least; rank++) {
    const pivot = (least === most ? pivotQuickly : pivotFully)(rows, columns, rank);
    if (pivot <= (rank < size - most ? 0 : negligible)) break;
    eliminateBelow(rows, rank);
  }
  // In the given order, so that the identity's eigenvectors are the identity.
  const free = columns.slice(rank).sort((a, b) => a - b);
  return free.slice(0, most).map((col) => {
    const pivoted = substituteBack(rows, axisVector(rows[0], columns.indexOf(col), 1), rank);
    const x = copyVector(pivoted);
    for (let at = 0; at < size; at++) if (columns[at] !== at) setEntry(x, columns[at], entry(pivoted, at));
    return x;
  });
}
