import { pivotRow } from './elimination';
import { divideEntry, sizeAt, subtractKnown, subtractMultiple, swap, vectorOf, type Vector } from './vector';

/**
 * Clears a column of a real matrix below its subdiagonal, by elimination with pivoting. Each row operation
 * is undone on the columns, so the eigenvalues stay.
 */
export function reduceColumn(rows: Vector[], col: number): void {
  const size = rows.length;
  const next = col + 1;
  const best = pivotRow(rows, col, next);
  if (sizeAt(rows[best], col) === 0) return;
  if (best !== next) {
    swap(rows, best, next);
    for (let row = 0; row < size; row++) swap(rows[row].re, best, next);
  }
  const undo = vectorOf(rows[0].re, false);
  for (let row = next + 1; row < size; row++) {
    const target = rows[row];
    subtractMultiple(target, rows[next], divideEntry(target, rows[next], col), next);
    undo.re[row] = -target.re[col];
    target.re[col] = 0;
  }
  for (let row = 0; row < size; row++) subtractKnown(rows[row], next, undo, next + 1, size);
}
