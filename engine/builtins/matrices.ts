import { MAX_MATRIX_SIDE } from '../core/limits';
import { Refusal } from '../core/refusal';
import type { Environment } from '../core/settings';
import {
  describeValue,
  isList,
  isMatrix,
  type Answer,
  type List,
  type Matrix,
  type Value,
} from '../core/value';
import { OVERFLOW } from '../core/warnings';
import { runToEnd, type Work } from '../core/work';
import { allFinite, requireFinite, requireSquare } from '../numerics/matrix/checks';
import { determinant } from '../numerics/matrix/determinant';
import { findPivots, reducedEchelonForm } from '../numerics/matrix/echelon';
import { eigensystem } from '../numerics/matrix/eigensystem';
import { crossProduct, euclideanNorm, innerProduct } from '../numerics/matrix/geometry';
import { diagonalOf } from '../numerics/matrix/shape';
import { identity, invert, solvePrecisely } from '../numerics/matrix/solve';
import { listOf, matrixOfColumns, rowsOf, transpose } from '../numerics/matrix/vector';
import { listArgument, matrixArgument, wholeArgument } from './arguments';
import { cellsOf } from './mapping';
import type { PlainWord, SlicedWord, Word } from './word';

const DEFECTIVE = 'A repeated eigenvalue has too few independent eigenvectors, so one appears again';

function finiteMatrix(value: Value): Matrix {
  const m = matrixArgument(value, 'The argument');
  requireFinite(m.cells, 'The matrix');
  return m;
}

function squareMatrix(value: Value, what: string): Matrix {
  return requireSquare(finiteMatrix(value), what);
}

/** A list, or a matrix of one row or column, which is how a saved vector comes. */
function vectorArgument(value: Value): List {
  return isMatrix(value) && (value.rows === 1 || value.cols === 1)
    ? value.cells
    : listArgument(value, 'A vector');
}

function sideArgument(side: number): number {
  if (side < 1) throw new Refusal('domain', 'A matrix needs at least one row');
  if (side > MAX_MATRIX_SIDE)
    throw new Refusal('limit', `A matrix is at most ${MAX_MATRIX_SIDE}×${MAX_MATRIX_SIDE}`);
  return side;
}

function warnOfOverflow(result: Value, args: readonly Value[], env: Environment): Value {
  if (!allFinite(cellsOf(result)) && args.map(cellsOf).every(allFinite)) env.warn(OVERFLOW);
  return result;
}

function plain(name: string, count: number, compute: (first: Value, second: Value) => Value): PlainWord {
  const run: PlainWord['run'] = (args, env) => {
    const result = compute(args[0], args[1]);
    env.spend(100 + 2 * cellsOf(result).length);
    return warnOfOverflow(result, args, env);
  };
  return { kind: 'plain', name, arity: [count, count], run };
}

function sliced(
  name: string,
  count: number,
  compute: (first: Value, second: Value) => Work<Value>,
): SlicedWord {
  function* run(args: readonly Value[], env: Environment): Work<Answer> {
    return { value: warnOfOverflow(yield* compute(args[0], args[1]), args, env) };
  }
  return { kind: 'sliced', name, arity: [count, count], run };
}

function* eigvals(value: Value): Work<List> {
  return (yield* eigensystem(squareMatrix(value, 'Finding eigenvalues'), false)).values;
}

function* eigvecs(args: readonly Value[], env: Environment): Work<Answer> {
  const { values, columns, defective } = yield* eigensystem(
    squareMatrix(args[0], 'Finding eigenvectors'),
    true,
  );
  if (defective) env.warn(DEFECTIVE);
  return { value: matrixOfColumns(columns), details: { eigenvalues: values } };
}

function* rank(value: Value): Work<number> {
  return (yield* findPivots(finiteMatrix(value))).length;
}

function* linsolve(first: Value, b: Value): Work<Value> {
  const m = squareMatrix(first, 'Solving');
  const columns = isMatrix(b) ? rowsOf(transpose(b)).map(listOf) : [listArgument(b, 'The right-hand side')];
  if (columns[0].length !== m.rows) {
    throw new Refusal(
      'usage',
      `The right-hand side needs ${m.rows} values, one for each row, not ${describeValue(b)}`,
    );
  }
  requireFinite(cellsOf(b), 'The right-hand side');
  const solutions = yield* solvePrecisely(m, columns);
  return isMatrix(b) ? matrixOfColumns(solutions) : solutions[0];
}

function dot(first: Value, second: Value): Work<Value> {
  const a = vectorArgument(first);
  const b = vectorArgument(second);
  if (a.length !== b.length)
    throw new Refusal('usage', `A dot product needs lists of one length, not ${a.length} and ${b.length}`);
  return innerProduct(a, b);
}

function cross(first: Value, second: Value): Value {
  const a = vectorArgument(first);
  const b = vectorArgument(second);
  if (a.length !== 3 || b.length !== 3)
    throw new Refusal('usage', `A cross product needs two lists of 3, not ${a.length} and ${b.length}`);
  return crossProduct(a, b);
}

function trace(value: Value): Value {
  const diagonal = diagonalOf(requireSquare(matrixArgument(value, 'The argument'), 'A trace'));
  return runToEnd(
    innerProduct(
      diagonal.map(() => 1),
      diagonal,
    ),
  );
}

/** A list is taken as a row, so it becomes a column. */
function transposed(value: Value): Matrix {
  if (isList(value)) return { rows: sideArgument(value.length), cols: 1, cells: value };
  return transpose(matrixArgument(value, 'The argument'));
}

export const MATRIX_WORDS: readonly Word[] = [
  { ...sliced('det', 1, (value) => determinant(squareMatrix(value, 'A determinant'))), givesScalar: true },
  sliced('inv', 1, (value) => invert(squareMatrix(value, 'An inverse'))),
  plain('transpose', 1, transposed),
  sliced('eigvals', 1, eigvals),
  { kind: 'sliced', name: 'eigvecs', arity: [1, 1], run: eigvecs },
  { ...plain('trace', 1, trace), givesScalar: true },
  { ...sliced('rank', 1, rank), givesScalar: true },
  sliced('rref', 1, (value) => reducedEchelonForm(finiteMatrix(value))),
  plain('identity', 1, (value) => identity(sideArgument(wholeArgument(value, 'The size')))),
  { ...sliced('dot', 2, dot), givesScalar: true },
  plain('cross', 2, cross),
  { ...sliced('norm', 1, (value) => euclideanNorm(cellsOf(value))), givesScalar: true },
  sliced('linsolve', 2, linsolve),
];
