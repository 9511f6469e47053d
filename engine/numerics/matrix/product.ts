import { hasComplex, type Matrix } from '../../core/value';
import { dotProducts, NOISY_SHARE, noiseFreeDot } from './dot';
import { rowsOf, transpose } from './vector';

/** The textbook loop over real cells, for two rows and two columns at a time, which halves the reads. */
function plainProduct(a: readonly number[], b: readonly number[], rows: number, cols: number): number[] {
  const inner = a.length / rows;
  const cells = new Array<number>(rows * cols).fill(0);
  for (let row = 0; row < rows; row += 2) {
    // A last odd row or column pairs with itself.
    const below = row + 1 < rows ? 1 : 0;
    for (let col = 0; col < cols; col += 2) {
      const beside = col + 1 < cols ? 1 : 0;
      let topLeft = 0;
      let topRight = 0;
      let bottomLeft = 0;
      let bottomRight = 0;
      const end = (row + 1) * inner;
      for (let across = row * inner, down = col, drop = below * inner; across < end; across++, down += cols) {
        const top = a[across];
        const bottom = a[across + drop];
        const left = b[down];
        const right = b[down + beside];
        topLeft += top * left;
        topRight += top * right;
        bottomLeft += bottom * left;
        bottomRight += bottom * right;
      }
      const at = row * cols + col;
      cells[at] = topLeft;
      cells[at + beside] = topRight;
      cells[at + below * cols] = bottomLeft;
      cells[at + below * cols + beside] = bottomRight;
    }
  }
  return cells;
}

function largest(cells: number[]): number {
  return Math.max(Math.max.apply(null, cells), -Math.min.apply(null, cells));
}

/** The plain product of real matrices, unless a cell of it is so small that it may be only rounding. */
function quickProduct(a: Matrix, b: Matrix): number[] | undefined {
  const left = a.cells as number[];
  const right = b.cells as number[];
  const cells = plainProduct(left, right, a.rows, b.cols);
  const small = NOISY_SHARE * a.cols * largest(left) * largest(right);
  for (let at = cells.length - 1; at >= 0; at--) {
    const cell = cells[at];
    if (!(cell > small || cell < -small || cell === 0)) return undefined;
  }
  return cells;
}

/** `a` has as many columns as `b` has rows. */
export function multiplyMatrices(a: Matrix, b: Matrix): Matrix {
  const withImaginary = hasComplex(a.cells) || hasComplex(b.cells);
  const quick = withImaginary ? undefined : quickProduct(a, b);
  const cells =
    quick ?? dotProducts(noiseFreeDot, rowsOf(a, withImaginary), rowsOf(transpose(b), withImaginary));
  return { rows: a.rows, cols: b.cols, cells };
}
