import type { Matrix } from '../../core/value';
import { dotProducts, noiseFreeDot } from './dot';
import { hasComplex, rowsOf, transpose } from './vector';

/** `a` has as many columns as `b` has rows. */
export function multiplyMatrices(a: Matrix, b: Matrix): Matrix {
  const withImaginary = hasComplex(a.cells) || hasComplex(b.cells);
  const cells = dotProducts(noiseFreeDot, rowsOf(a, withImaginary), rowsOf(transpose(b), withImaginary));
  return { rows: a.rows, cols: b.cols, cells };
}
