import { Refusal } from '../../core/refusal';
import { hasComplex, type List, type Matrix } from '../../core/value';
import type { Work } from '../../core/work';
import { unitScale } from '../real/error-free';
import { residual } from './dot';
import { equilibrate } from './equilibrate';
import { axisVector, factorise, substitute, type Factors } from './lu';
import { mayLoseDigits, noiseLevels, sensitivity } from './sensitivity';
import {
  copyVector,
  entry,
  largestSize,
  listOf,
  matrixOfColumns,
  rowsOf,
  scaleEntries,
  scaleVector,
  subtractMultiple,
  vectorOf,
  type Vector,
} from './vector';

/** An entry this far below the largest may be what rounding left of a 0. */
const SPECK = 1e-12;
const MAX_REFINEMENTS = 12;
/** Inverses up to this size are read entry by entry, and refining them costs next to nothing. */
const ALWAYS_REFINED = 6;

function singular(): Refusal {
  return new Refusal('domain', 'Matrix is singular', {
    hint: 'Its determinant is 0: a row is a combination of the others.',
  });
}

function hasSpeck(x: Vector): boolean {
  const parts = x.im ? x.re.concat(x.im) : x.re;
  const limit = SPECK * largestSize(x);
  for (let at = parts.length - 1; at >= 0; at--) {
    const part = parts[at];
    if (part < limit && part > -limit && part !== 0) return true;
  }
  return false;
}

/** `linsolve([[1, 1, 1], [0, 1, 0], [0, 0, 1]], [0.3, 0.1, 0.2])` starts with 0, not −3e-17. */
function dropSpecks(x: Vector, levels: readonly number[]): void {
  const limit = SPECK * largestSize(x);
  for (const parts of [x.re, x.im ?? []]) {
    parts.forEach((part, at) => {
      if (Math.abs(part) <= Math.min(limit, levels[at])) parts[at] = 0;
    });
  }
}

/** Iterative refinement: solves again for the residual, formed in twice the precision, until x settles. */
function* refine(rows: readonly Vector[], factors: Factors, b: List): Work<Vector> {
  const x = substitute(factors, vectorOf(b, rows[0].im !== undefined), 0);
  for (let pass = 0; pass < MAX_REFINEMENTS; pass++) {
    const correction = substitute(factors, residual(rows, x, b), 0);
    subtractMultiple(x, correction, 1, 0);
    yield 8 * rows.length ** 2;
    if (largestSize(correction) <= 1e-14 * largestSize(x)) break;
  }
  return x;
}

/** Solves A·x = b for each b, to the last digit. */
export function* solvePrecisely(m: Matrix, rightSides: readonly List[]): Work<List[]> {
  const withImaginary = hasComplex(m.cells) || rightSides.some(hasComplex);
  const scaled = rowsOf(m, withImaginary);
  const { rowScales, columnScales } = equilibrate(scaled);
  const factors = factorise(scaled.map(copyVector));
  const reach = factors && (yield* sensitivity(factors));
  if (!factors || !reach) throw singular();
  const rows = factors.order.map((row) => scaled[row]);
  const solutions: List[] = [];
  for (const rightSide of rightSides) {
    const b = vectorOf(rightSide, withImaginary);
    scaleEntries(b, rowScales);
    const scale = unitScale(largestSize(b));
    scaleVector(b, scale);
    const inPivotOrder = factors.order.map((row) => entry(b, row));
    const x = yield* refine(rows, factors, inPivotOrder);
    dropSpecks(x, noiseLevels(reach, x));
    scaleEntries(x, columnScales);
    scaleVector(x, 1 / scale);
    solutions.push(listOf(x));
  }
  return solutions;
}

/** The inverse's columns by plain elimination, or nothing where that can't be trusted. */
function invertPlainly(m: Matrix): List[] | undefined {
  const rows = rowsOf(m);
  const { rowScales, columnScales } = equilibrate(rows);
  const factors = factorise(rows);
  if (!factors || mayLoseDigits(factors)) return undefined;
  const columns = new Array<List>(m.rows);
  for (let step = 0; step < m.rows; step++) {
    const col = factors.order[step];
    const x = substitute(factors, axisVector(rows[0], step, rowScales[col]), step);
    if (hasSpeck(x)) return undefined;
    scaleEntries(x, columnScales);
    columns[col] = listOf(x);
  }
  return columns;
}

export function identity(size: number): Matrix {
  const cells = new Array<number>(size * size).fill(0);
  for (let at = 0; at < cells.length; at += size + 1) cells[at] = 1;
  return { rows: size, cols: size, cells };
}

export function* invert(m: Matrix): Work<Matrix> {
  const plain = m.rows > ALWAYS_REFINED ? invertPlainly(m) : undefined;
  yield m.rows * m.cells.length;
  return matrixOfColumns(plain ?? (yield* solvePrecisely(m, rowsOf(identity(m.rows)).map(listOf))));
}
