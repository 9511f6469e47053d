import type { Matrix } from '../../core/value';
import type { Work } from '../../core/work';
import { requireFinite, requireSquare } from './checks';
import { multiplyMatrices } from './product';
import { identity, invert } from './solve';

/** By repeated squaring; a negative power is that power of the inverse. */
export function* matrixPower(m: Matrix, wholePower: number): Work<Matrix> {
  requireSquare(m, 'A power');
  requireFinite(m.cells, 'The matrix');
  const fuel = m.rows * m.cells.length;
  let square = wholePower < 0 ? yield* invert(m) : m;
  let result: Matrix | undefined;
  for (let left = Math.abs(wholePower); left > 0; left = Math.floor(left / 2)) {
    if (left % 2 === 1) {
      result = result ? multiplyMatrices(result, square) : square;
      yield fuel;
    }
    if (left > 1) {
      square = multiplyMatrices(square, square);
      yield fuel;
    }
  }
  return result ?? identity(m.rows);
}
