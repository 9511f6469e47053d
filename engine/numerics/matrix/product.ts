import { Refusal } from '../../core/refusal';
import { describeValue, type Matrix } from '../../core/value';
import { dotProducts, noiseFreeDot } from './dot';
import { hasComplex, rowsOf, transpose } from './vector';

export function multiplyMatrices(a: Matrix, b: Matrix): Matrix {
  if (a.cols !== b.rows) {
    throw new Refusal('usage', `Can't multiply ${describeValue(a)} by ${describeValue(b)}`, {
      hint: 'The first needs as many columns as the second has rows',
    });
  }
  const withImaginary = hasComplex(a.cells) || hasComplex(b.cells);
  const cells = dotProducts(noiseFreeDot, rowsOf(a, withImaginary), rowsOf(transpose(b), withImaginary));
  return { rows: a.rows, cols: b.cols, cells };
}
