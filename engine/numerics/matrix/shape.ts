import { imaginaryPart, realPart, type Matrix, type Scalar } from '../../core/value';

// Each of these takes a square matrix.

export function diagonalOf({ rows, cells }: Matrix): Scalar[] {
  return Array.from({ length: rows }, (_, at) => cells[at * (rows + 1)]);
}

export function isTriangular({ rows, cells }: Matrix): boolean {
  const isZeroOn = (side: number): boolean =>
    cells.every((cell, at) => cell === 0 || side * ((at % rows) - Math.floor(at / rows)) <= 0);
  return isZeroOn(1) || isZeroOn(-1);
}

/** Symmetric, if real. Its eigenvalues are real, and its eigenvectors at right angles. */
export function isHermitian({ rows, cells }: Matrix): boolean {
  return cells.every((cell, at) => {
    const mirror = cells[(at % rows) * rows + Math.floor(at / rows)];
    return realPart(cell) === realPart(mirror) && imaginaryPart(cell) === -imaginaryPart(mirror);
  });
}
