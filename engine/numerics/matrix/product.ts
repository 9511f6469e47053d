import type { Matrix } from '../../core/value';
import { dotProducts, NOISY_SHARE, noiseFreeDot } from './dot';
import { hasComplex, largestSize, rowsOf, transpose } from './vector';

/** The textbook loop over real cells. It gives up at a cell so small that it may be only rounding. */
function plainProduct(a: number[], b: number[], inner: number): number[] | undefined {
  const cols = b.length / inner;
  const small =
    NOISY_SHARE * inner * largestSize({ re: a, im: undefined }) * largestSize({ re: b, im: undefined });
  const cells: number[] = [];
  for (let start = 0, filled = 0; start < a.length; start += inner) {
    for (let col = 0, end = +(start + inner); col < cols; col++) {
      let sum = 0;
      for (let across = +start, down = col; across < end; across++, down += cols) sum += a[across] * b[down];
      if (sum < small && sum > -small && sum !== 0) return undefined;
      cells[filled++] = sum;
    }
  }
  return cells;
}

/** `a` has as many columns as `b` has rows. */
export function multiplyMatrices(a: Matrix, b: Matrix): Matrix {
  const withImaginary = hasComplex(a.cells) || hasComplex(b.cells);
  const plain = withImaginary ? undefined : plainProduct(a.cells as number[], b.cells as number[], a.cols);
  const cells =
    plain ?? dotProducts(noiseFreeDot, rowsOf(a, withImaginary), rowsOf(transpose(b), withImaginary));
  return { rows: a.rows, cols: b.cols, cells };
}
