import type { List, Matrix, Scalar } from '../../core/value';
import type { Work } from '../../core/work';
import { pivotRow } from './elimination';
import { equilibrate } from './equilibrate';
import { isSingular } from './sensitivity';
import { solvePrecisely } from './solve';
import {
  divideEntry,
  matrixOfColumns,
  rowsOf,
  sizeAt,
  sizesOf,
  subtractMultiple,
  swap,
  type Vector,
} from './vector';

/** A place in the matrix as it was given. */
interface Pivot {
  readonly row: number;
  readonly col: number;
}

const SMALLEST_PIVOT = 1e-13;

/** What rounding can leave of an entry: more, where its column is a large multiple of those before it. */
function leftover(
  given: readonly number[],
  rows: readonly Vector[],
  pivots: readonly Pivot[],
  col: number,
): number {
  const cancelled = pivots.reduce(
    (total, pivot, at) => total + (given[pivot.col] * sizeAt(rows[at], col)) / sizeAt(rows[at], pivot.col),
    0,
  );
  return Math.max(SMALLEST_PIVOT, 1e-14 * cancelled);
}

function clearColumn(rows: readonly Vector[], pivot: Vector, col: number): void {
  rows.forEach((row) => {
    if (row !== pivot) subtractMultiple(row, pivot, divideEntry(row, pivot, col), col + 1);
  });
}

/** Gauss–Jordan elimination, for the pivots' places alone. Their count is the rank. */
export function* findPivots(m: Matrix): Work<Pivot[]> {
  const rows = rowsOf(m);
  // A matrix that `inv` accepts has full rank, however small its last pivot.
  if (m.rows === m.cols && !(yield* isSingular(m))) return rows.map((_, at) => ({ row: at, col: at }));
  equilibrate(rows);
  const given = rows.map(sizesOf);
  const order = rows.map((_, row) => row);
  const most = m.rows === m.cols ? m.rows - 1 : m.rows;
  const pivots: Pivot[] = [];
  for (let col = 0; col < m.cols && pivots.length < most; col++) {
    const step = pivots.length;
    const best = pivotRow(rows, col, step);
    if (sizeAt(rows[best], col) < leftover(given[order[best]], rows, pivots, col)) continue;
    swap(rows, best, step);
    swap(order, best, step);
    clearColumn(rows, rows[step], col);
    pivots.push({ row: order[step], col });
    yield m.cells.length;
  }
  return pivots;
}

/** Each column written in terms of the pivot columns, which is solved for afresh so that no digit is lost. */
export function* reducedEchelonForm(m: Matrix): Work<Matrix> {
  const pivots = yield* findPivots(m);
  const columnAt = (col: number): List => pivots.map(({ row }) => m.cells[row * m.cols + col]);
  const free = Array.from({ length: m.cols }, (_, col) => col).filter((col) =>
    pivots.every((pivot) => pivot.col !== col),
  );
  const weights =
    pivots.length > 0 && free.length > 0
      ? yield* solvePrecisely(matrixOfColumns(pivots.map(({ col }) => columnAt(col))), free.map(columnAt))
      : [];
  const cells = new Array<Scalar>(m.cells.length).fill(0);
  pivots.forEach((pivot, row) => {
    cells[row * m.cols + pivot.col] = 1;
    free.forEach((col, at) => {
      if (col > pivot.col) cells[row * m.cols + col] = weights[at][row];
    });
  });
  return { ...m, cells };
}
