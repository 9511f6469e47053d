import { eliminateBelow, pivotRow } from './elimination';
import { divideEntry, sizeAt, subtractKnown, swap, type Vector } from './vector';

/** P·A = L·U. */
export interface Factors {
  /** U, with L's multipliers below the diagonal. */
  readonly rows: readonly Vector[];
  /** The row of A that each row came from. */
  readonly order: readonly number[];
  /** The determinant of P. */
  readonly sign: number;
}

/** Gaussian elimination with partial pivoting, in place. Gives nothing where a pivot is exactly 0. */
export function factorise(rows: Vector[]): Factors | undefined {
  const order = rows.map((_, row) => row);
  let sign = 1;
  for (let step = 0; step < rows.length; step++) {
    const best = pivotRow(rows, step, step);
    if (sizeAt(rows[best], step) === 0) return undefined;
    if (best !== step) {
      swap(rows, best, step);
      swap(order, best, step);
      sign = -sign;
    }
    eliminateBelow(rows, step);
  }
  return { rows, order, sign };
}

/** Solves the first `count` rows of an upper triangle for those entries of x, in place. */
export function substituteBack(rows: readonly Vector[], x: Vector, count: number): Vector {
  const size = x.re.length;
  for (let row = count - 1; row >= 0; row--) {
    subtractKnown(x, row, rows[row], row + 1, size);
    divideEntry(x, rows[row], row);
  }
  return x;
}

/** Solves L·U·x = b in place, where b is 0 before the entry `first`. */
export function substitute({ rows }: Factors, b: Vector, first: number): Vector {
  const size = rows.length;
  for (let row = first + 1; row < size; row++) subtractKnown(b, row, rows[row], first, row);
  return substituteBack(rows, b, size);
}

/** A vector shaped like `like` that is 0 but for one entry. */
export function axisVector(like: Vector, at: number, length: number): Vector {
  const re = new Array<number>(like.re.length).fill(0);
  const im = like.im && re.slice();
  re[at] = length;
  return { re, im };
}
