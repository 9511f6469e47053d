import type { Matrix, Scalar } from '../../core/value';
import type { Work } from '../../core/work';
import { modulus, multiplyScalars } from '../complex/arithmetic';
import { residual } from './dot';
import { equilibrate, type Scales } from './equilibrate';
import { axisVector, factorise, substitute, type Factors } from './lu';
import { mayLoseDigits, sensitivity } from './sensitivity';
import { withoutSpecks } from './spectrum';
import { entry, listOf, rowsOf, subtractMultiple, vectorOf } from './vector';

function pivotProduct({ rows, sign }: Factors): Scalar {
  let product: Scalar = sign;
  for (let at = 0; at < rows.length; at++) product = multiplyScalars(product, entry(rows[at], at));
  return product;
}

/** Adds exponents, because the product of the scales can overflow where the determinant doesn't. */
function unscaled(value: Scalar, { rowScales, columnScales }: Scales): Scalar {
  const { log2, round } = Math;
  const scales = rowScales.concat(columnScales);
  let exponent = 0;
  for (let at = 0; at < scales.length; at++) if (scales[at] !== 1) exponent -= log2(scales[at]);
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
  const lower = rows.map((row, at) =>
    vectorOf(
      listOf(row).map((cell, col) => (col < at ? cell : Number(col === at))),
      withImaginary,
    ),
  );
  const nearIdentity = rows.map((row, col) => axisVector(row, col, 1));
  for (let col = 0; col < m.cols; col++) {
    const upper = vectorOf(
      rows.map((row, at) => (at <= col ? entry(row, col) : 0)),
      withImaginary,
    );
    const excess = residual(
      lower,
      upper,
      order.map((row) => entry(scaled[row], col)),
    );
    subtractMultiple(nearIdentity[col], substitute(factors, excess, 0), 1, 0);
    yield 8 * m.cells.length;
  }
  const correction = factorise(nearIdentity);
  return correction ? pivotProduct(correction) : 0;
}

export function* determinant(m: Matrix): Work<Scalar> {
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
  const value = unscaled(withoutSpecks(product, 1e-14 * modulus(product)), scales);
  return typeof value === 'number' && m.cells.every(Number.isInteger) ? Math.round(value) : value;
}
