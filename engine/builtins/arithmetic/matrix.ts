import { Refusal } from '../../core/refusal';
import type { Environment } from '../../core/settings';
import { describeValue, isList, type List, type Matrix, type Value } from '../../core/value';
import { isFiniteScalar, OVERFLOW } from '../../core/warnings';
import type { Work } from '../../core/work';
import { matrixPower } from '../../numerics/matrix/power';
import { multiplyMatrices } from '../../numerics/matrix/product';
import { wholeArgument } from '../arguments';

function isFiniteMatrix(matrix: Matrix): boolean {
  return matrix.cells.every(isFiniteScalar);
}

/** The matrix product. A list is a row on the left and a column on the right, and gives a list. */
export function matrixProduct(a: List | Matrix, b: List | Matrix, env: Environment): Value {
  const left = isList(a) ? { rows: 1, cols: a.length, cells: a } : a;
  const right = isList(b) ? { rows: b.length, cols: 1, cells: b } : b;
  if (left.cols !== right.rows) {
    throw new Refusal('usage', `The shapes don't match: ${describeValue(a)} times ${describeValue(b)}`, {
      hint: 'The first needs as many columns as the second has rows.',
    });
  }
  const product = multiplyMatrices(left, right);
  env.spend(left.rows * left.cols * right.cols);
  if (!isFiniteMatrix(product) && isFiniteMatrix(left) && isFiniteMatrix(right)) env.warn(OVERFLOW);
  return isList(a) || isList(b) ? product.cells : product;
}

export function* raiseMatrix(matrix: Matrix, exponent: Value, env: Environment): Work<Matrix> {
  const power = wholeArgument(exponent, 'The power of a matrix');
  if (!Number.isSafeInteger(power)) throw new Refusal('limit', 'The power of a matrix must be below 2^53');
  const result = yield* matrixPower(matrix, power);
  if (!isFiniteMatrix(result) && isFiniteMatrix(matrix)) env.warn(OVERFLOW);
  return result;
}
