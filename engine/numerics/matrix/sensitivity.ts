import { MAX_MATRIX_SIDE } from '../../core/limits';
import type { Matrix } from '../../core/value';
import type { Work } from '../../core/work';
import { equilibrate } from './equilibrate';
import { axisVector, factorise, substitute, type Factors } from './lu';
import { largestSize, rowsOf, sizeAt, sizesOf, subtractMultiple, vectorOf, type Vector } from './vector';

/** At this sensitivity, rounding the entries is enough to move the determinant to 0. */
const SINGULAR = 1e15;
/** Below this growth, plain elimination keeps about 13 digits. */
export const HARMLESS_GROWTH = 1e3;
/** A right-hand side with no pattern, so that no dependence between rows holds for it too. */
export const PROBE = Array.from({ length: MAX_MATRIX_SIDE }, (_, at) => Math.sin((at + 1) ** 2));

/** A quick test that spares most matrices the safeguards: does one solution come out large? */
export function mayLoseDigits(factors: Factors): boolean {
  const { rows } = factors;
  const probe = vectorOf(PROBE, rows[0].im !== undefined, 0, rows.length);
  return largestSize(substitute(factors, probe, 0)) > HARMLESS_GROWTH;
}

function weightedSum(columns: readonly Vector[], weightAt: (at: number) => number): Vector {
  const total = axisVector(columns[0], 0, 0);
  columns.forEach((column, at) => subtractMultiple(total, column, -weightAt(at), 0));
  return total;
}

/**
 * The columns of |A⁻¹|·|L|·|U|, which says how far rounding can move each unknown; or nothing, where the
 * matrix is singular. Its trace is the determinant's condition number, which no choice of units changes.
 */
export function* sensitivity(factors: Factors): Work<Vector[] | undefined> {
  const { rows } = factors;
  const fuel = rows.length ** 3;
  const inverse = rows.map((row, col) =>
    vectorOf(sizesOf(substitute(factors, axisVector(row, col, 1), col)), false),
  );
  yield fuel;
  const timesLower = rows.map((_, col) =>
    weightedSum(inverse, (at) => (at > col ? sizeAt(rows[at], col) : Number(at === col))),
  );
  const columns = rows.map((_, col) =>
    weightedSum(timesLower, (at) => (at <= col ? sizeAt(rows[at], col) : 0)),
  );
  yield fuel;
  return columns.reduce((trace, column, at) => trace + column.re[at], 0) < SINGULAR ? columns : undefined;
}

/** For each entry of a solution, the size that rounding alone could give it. */
export function noiseLevels(columns: readonly Vector[], x: Vector): number[] {
  return weightedSum(columns, (at) => Number.EPSILON * sizeAt(x, at)).re;
}

export function* isSingular(m: Matrix): Work<boolean> {
  const rows = rowsOf(m);
  equilibrate(rows);
  const factors = factorise(rows);
  yield m.rows * m.cells.length;
  return !factors || (mayLoseDigits(factors) && !(yield* sensitivity(factors)));
}
