import { isScalar, type List, type Matrix, type Scalar, type Value } from '../core/value';
import type { Work } from '../core/work';
import { cellsOf, checkSameShape, shapedLike } from './mapping';

/** Works on each cell of its arguments by itself, so it can be given them a stretch at a time. */
type CellwiseRule = (args: readonly Value[]) => Value;

/** How many cells make a stretch: an operator takes a fraction of a microsecond a cell, a word up to 300. */
export const OPERATOR_STRETCH = 512;
export const WORD_STRETCH = 32;

export function cellCount(value: Value): number {
  return typeof value === 'number' || isScalar(value) ? 1 : cellsOf(value).length;
}

function appendStretch(cells: Scalar[], rule: CellwiseRule, args: readonly Value[], stretch: number): void {
  const start = cells.length;
  const parts = args.map((arg) => (isScalar(arg) ? arg : cellsOf(arg).slice(start, start + stretch)));
  Array.prototype.push.apply(cells, rule(parts) as Scalar[]);
}

function* inStretches(rule: CellwiseRule, args: readonly Value[], stretch: number): Work<Value> {
  const collections = args.filter((arg): arg is List | Matrix => !isScalar(arg));
  const shape = collections[0];
  collections.forEach((other) => checkSameShape(shape, other));
  const cells: Scalar[] = [];
  for (const count = cellCount(shape); cells.length < count;) {
    appendStretch(cells, rule, args, stretch);
    yield OPERATOR_STRETCH;
  }
  return shapedLike(shape, cells);
}

/** Applies a rule at once to small values, and as work to long ones. */
export function applyCellwise(
  rule: CellwiseRule,
  args: readonly Value[],
  stretch: number,
): Value | Work<Value> {
  for (let at = 0; at < args.length; at++) {
    if (cellCount(args[at]) > stretch) return inStretches(rule, args, stretch);
  }
  return rule(args);
}
