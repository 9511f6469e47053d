import { divideEntry, sizeAt, subtractKnown, subtractMultiple, swap, type Vector } from './vector';

/** P·A = L·U. */
export interface Factors {
  /** U, with L's multipliers below the diagonal. */
  readonly rows: readonly Vector[];
  /** The row of A that each row came from. */
  readonly order: readonly number[];
  /** The determinant of P. */
  readonly sign: number;
}

/** The row, at or after `from`, with the largest entry in a column. */
export function pivotRow(rows: readonly Vector[], col: number, from: number): number {
  let best = from;
  let largest = 0;
  for (let row = from, end = rows.length; row < end; row++) {
    const candidate = rows[row];
    const part = candidate.re[col];
    const size = candidate.im ? sizeAt(candidate, col) : part < 0 ? -part : part;
    if (size > largest) {
      largest = size;
      best = row;
    }
  }
  return best;
}

/** Clears the column under a diagonal entry, leaving the multipliers in its place. */
export function eliminateBelow(rows: readonly Vector[], step: number): void {
  const pivot = rows[step];
  if (!pivot.im) return eliminateReals(rows, step);
  for (let row = step + 1, end = rows.length; row < end; row++) {
    const target = rows[row];
    subtractMultiple(target, pivot, divideEntry(target, pivot, step), step + 1);
  }
}

/** The same with no calls, which on Hermes cost as much as a short row does. */
function eliminateReals(rows: readonly Vector[], step: number): void {
  const source = rows[step].re;
  const pivot = +source[step];
  const next = +step + 1;
  const width = +source.length;
  for (let row = next, end = +rows.length; row < end; row++) {
    const target = rows[row].re;
    const factor = (target[step] = target[step] / pivot + 0);
    if (factor !== 0) for (let at = next; at < width; at++) target[at] -= factor * source[at];
  }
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
