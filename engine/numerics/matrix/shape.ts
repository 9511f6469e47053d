import type { Matrix, Scalar } from '../../core/value';
import { conjugate } from '../complex/arithmetic';
import { isSame } from '../complex/spectrum';

// Each of these takes a square matrix.

export function diagonalOf({ rows, cells }: Matrix): Scalar[] {
  return Array.from({ length: rows }, (_, at) => cells[at * (rows + 1)]);
}

export function isTriangular({ rows, cells }: Matrix): boolean {
  let below = false;
  let above = false;
  for (let row = 1; row < rows; row++) {
    for (let col = 0; col < row; col++) {
      below ||= cells[row * rows + col] !== 0;
      above ||= cells[col * rows + row] !== 0;
      if (below && above) return false;
    }
  }
  return true;
}

/** Symmetric, if real. Its eigenvalues are real, and its eigenvectors at right angles. */
export function isHermitian({ rows, cells }: Matrix): boolean {
  for (let row = 0; row < rows; row++) {
    for (let col = 0; col <= row; col++) {
      const cell = cells[row * rows + col];
      const mirror = cells[col * rows + row];
      if (typeof cell === 'number' ? cell !== mirror : !isSame(conjugate(cell), mirror)) return false;
    }
  }
  return true;
}
