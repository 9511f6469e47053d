import { Refusal } from '../core/refusal';
import type { Environment } from '../core/settings';
import {
  describeValue,
  isList,
  isScalar,
  type List,
  type Matrix,
  type Scalar,
  type Value,
} from '../core/value';

export type UnaryRule<Operand = Scalar> = (x: Operand, env: Environment) => Scalar;
export type BinaryRule<Operand = Scalar> = (a: Operand, b: Operand, env: Environment) => Scalar;

type Collection = List | Matrix;

export function cellsOf(value: Value): List {
  return isList(value) ? value : isScalar(value) ? [value] : value.cells;
}

export function shapedLike(shape: Collection, cells: List): Collection {
  return isList(shape) ? cells : { rows: shape.rows, cols: shape.cols, cells };
}

export function checkSameShape(a: Collection, b: Collection): void {
  const same = isList(a)
    ? isList(b) && a.length === b.length
    : !isList(b) && a.rows === b.rows && a.cols === b.cols;
  if (!same)
    throw new Refusal('usage', `The shapes don't match: ${describeValue(a)} and ${describeValue(b)}`);
}

/** Applies a rule to a number, or to each cell of a list or matrix. */
export function mapUnary(value: Value, rule: UnaryRule, env: Environment): Value {
  if (isScalar(value)) return rule(value, env);
  const cells = cellsOf(value).slice();
  for (let at = 0, count = cells.length; at < count; at++) cells[at] = rule(cells[at], env);
  env.spend(cells.length);
  return shapedLike(value, cells);
}

/** Pairs cells of equal shapes, or a number with every cell. `real` takes the pairs of plain numbers. */
export function mapBinary(
  a: Value,
  b: Value,
  real: BinaryRule<number>,
  rule: BinaryRule,
  env: Environment,
): Value {
  const left = isScalar(a) ? undefined : a;
  const right = isScalar(b) ? undefined : b;
  const shape = left ?? right;
  if (!shape) {
    return typeof a === 'number' && typeof b === 'number'
      ? real(a, b, env)
      : rule(a as Scalar, b as Scalar, env);
  }
  if (left && right) checkSameShape(left, right);
  const rightCells = right && cellsOf(right);
  const cells = cellsOf(shape).slice();
  for (let at = 0, count = cells.length; at < count; at++) {
    const x = left ? cells[at] : (a as Scalar);
    const y = rightCells ? rightCells[at] : (b as Scalar);
    cells[at] = typeof x === 'number' && typeof y === 'number' ? real(x, y, env) : rule(x, y, env);
  }
  env.spend(cells.length);
  return shapedLike(shape, cells);
}

/** Runs a word that `maps`: once for numbers, or cell by cell where arguments are lists or matrices. */
export function mapArguments(
  args: readonly Value[],
  run: (scalars: readonly Value[], env: Environment) => Value,
  env: Environment,
): Value {
  if (args.every(isScalar)) return run(args, env);
  const collections = args.filter((arg): arg is Collection => !isScalar(arg));
  const shape = collections[0];
  collections.forEach((other) => checkSameShape(shape, other));
  const columns = args.map((arg) => (isScalar(arg) ? undefined : cellsOf(arg)));
  const scalars = args.slice();
  const cells = cellsOf(shape).slice();
  for (let at = 0; at < cells.length; at++) {
    for (let position = 0; position < columns.length; position++) {
      const column = columns[position];
      if (column) scalars[position] = column[at];
    }
    cells[at] = run(scalars, env) as Scalar;
  }
  env.spend(cells.length * args.length);
  return shapedLike(shape, cells);
}
