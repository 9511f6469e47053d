import { Refusal } from '../../core/refusal';
import { describeValue, type List, type Matrix } from '../../core/value';

/** `what` starts the message: "A determinant". */
export function requireSquare(m: Matrix, what: string): Matrix {
  if (m.rows !== m.cols) throw new Refusal('usage', `${what} needs a square matrix, not ${describeValue(m)}`);
  return m;
}

export function requireFinite(cells: List, what: string): void {
  for (let at = cells.length - 1; at >= 0; at--) {
    const cell = cells[at];
    if ((typeof cell === 'number' ? cell * 0 : cell.re * 0 + cell.im * 0) !== 0)
      throw new Refusal('domain', `${what} must hold only finite numbers`);
  }
}
