import type { Matrix, Scalar } from '../../core/value';
import type { Work } from '../../core/work';
import { modulus, multiplyScalars } from '../complex/arithmetic';
import { withoutSpecks } from '../complex/spectrum';
import { residual } from './dot';
import { equilibrate, type Scales } from './equilibrate';
import { axisVector, factorise, substitute, type Factors } from './lu';
import { plainDeterminant } from './plain-determinant';
import { mayLoseDigits, sensitivity } from './sensitivity';
import { entry, rowsOf, subtractMultiple, vectorOf, type Vector } from './vector';

function pivotProduct({ rows, sign }: Factors): Scalar {
  let product: Scalar = sign;
  for (let at = 0; at < rows.length; at++) product = multiplyScalars(product, entry(rows[at], at));
  return product;
}

/** Adds exponents, because the product of the scales can overflow where the determinant doesn't. */
function unscaled(value: Scalar, { rowScales, columnScales }: Scales): Scalar {
  const { log2, round } = Math;
  const exponent = rowScales.concat(columnScales).reduce((sum, scale) => sum - log2(scale), 0);
  const half = round(exponent / 2);
  return multiplyScalars(multiplyScalars(value, 2 ** half), 2 ** (round(exponent) - half));
}

/**
 * det A ÷ det LU, which is det(I − (LU)⁻¹·(LU − A)). Without it the determinant of
 * [[10000001, 1e7], [1e7, 9999999]], which is −1, has two right digits.
 */
function* roundingCorrection(m: Matrix, factors: Factors): Work<Scalar> {
  const { rows, order } = factors;
  const withImaginary = rows[0].im !== undefined;
  const scaled = rowsOf(m);
  equilibrate(scaled);
  const vectorBy = (cellAt: (at: number) => Scalar): Vector =>
    vectorOf(Array.from(rows.keys(), cellAt), withImaginary);
  const lower = rows.map((row, at) => vectorBy((col) => (col < at ? entry(row, col) : Number(col === at))));
  const nearIdentity = rows.map((row, col) => axisVector(row, col, 1));
  for (let col = 0; col < m.cols; col++) {
    const upper = vectorBy((row) => (row <= col ? entry(rows[row], col) : 0));
    const given = order.map((row) => entry(scaled[row], col));
    const excess = residual(lower, upper, given);
    subtractMultiple(nearIdentity[col], substitute(factors, excess, 0), 1, 0);
    yield 8 * m.cells.length;
  }
  const correction = factorise(nearIdentity);
  return correction ? pivotProduct(correction) : 0;
}

function* guardedDeterminant(m: Matrix): Work<Scalar> {
  const rows = rowsOf(m);
  const scales = equilibrate(rows);
  const factors = factorise(rows);
  yield m.rows * m.cells.length;
  if (!factors) return 0;
  let product = pivotProduct(factors);
  if (mayLoseDigits(factors)) {
    if (!(yield* sensitivity(factors))) return 0;
    product = multiplyScalars(product, yield* roundingCorrection(m, factors));
  }
  return unscaled(withoutSpecks(product, 1e-14 * modulus(product)), scales);
}

export function* determinant(m: Matrix): Work<Scalar> {
  const plain = plainDeterminant(m);
  yield m.rows * m.cells.length;
  const value = plain === plain ? plain : yield* guardedDeterminant(m);
  return typeof value === 'number' && m.cells.every(Number.isInteger) ? Math.round(value) : value;
}
