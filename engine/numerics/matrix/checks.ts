import { Refusal } from '../../core/refusal';
import { describeValue, type List, type Matrix } from '../../core/value';

/** `what` starts the message: "A determinant". */
export function requireSquare(m: Matrix, what: string): Matrix {
  if (m.rows !== m.cols) throw new Refusal('usage', `${what} needs a square matrix, not ${describeValue(m)}`);
  return m;
}

export function allFinite(cells: List): boolean {
  // Only Infinity and NaN turn into something other than 0.
  let total = 0;
  for (let at = cells.length - 1; at >= 0; at--) {
    const cell = cells[at];
    total += typeof cell === 'number' ? cell * 0 : cell.re * 0 + cell.im * 0;
  }
  return total === 0;
}

export function requireFinite(cells: List, what: string): void {
  if (!allFinite(cells)) throw new Refusal('domain', `${what} must hold only finite numbers`);
}
