import { MAX_MATRIX_SIDE } from '../core/limits';
import { Refusal } from '../core/refusal';
import { describeValue, isList, isScalar, type List, type Scalar, type Value } from '../core/value';
import { wholeArgument } from './arguments';

// The meaning of square brackets: making lists and matrices, and indexing them.

/** Refuses an item that can't join those before it in a list of numbers, or in a matrix as a row. */
export function checkItem(item: Value, first: Value, position: number): void {
  if (isScalar(item) && isScalar(first)) return;
  if (!isList(item) || !isList(first)) {
    throw new Refusal('usage', 'A list holds only numbers, and a matrix only rows of numbers', {
      hint: 'Write [1, 2] or [[1, 2], [3, 4]].',
    });
  }
  if (position >= MAX_MATRIX_SIDE || item.length > MAX_MATRIX_SIDE) {
    throw new Refusal('limit', `A matrix is at most ${MAX_MATRIX_SIDE}×${MAX_MATRIX_SIDE}`);
  }
  if (item.length === 0) throw new Refusal('usage', "A row of a matrix can't be empty");
  if (item.length !== first.length) {
    const lengths = `row 1 has ${first.length} and row ${position + 1} has ${item.length}`;
    throw new Refusal('usage', `The rows of a matrix must have equal lengths, but ${lengths}`);
  }
}

/** A list of checked items that are numbers, or a matrix of those that are rows. */
export function assemble(items: readonly Value[]): Value {
  if (items.length === 0 || isScalar(items[0])) return items as List;
  const rows = items as readonly List[];
  return { rows: rows.length, cols: rows[0].length, cells: rows.flat() };
}

export function collect(items: readonly Value[]): Value {
  const first = items[0];
  for (let at = 0; at < items.length; at++) {
    if (typeof items[at] !== 'number' || typeof first !== 'number') checkItem(items[at], first, at);
  }
  return assemble(items.slice());
}

function offsetOf(index: Value, count: number, what: string): number {
  const whole = typeof index === 'number' && (index | 0) === index ? index : wholeArgument(index, 'An index');
  if (whole >= 1 && whole <= count) return whole - 1;
  const range = count > 0 ? `it must be from 1 to ${count}` : 'the list is empty';
  throw new Refusal('domain', `${what} ${whole} is out of range: ${range}`);
}

/** Takes a list or a matrix, and then its indices, which count from 1. */
export function elementAt(args: readonly Value[]): Scalar {
  const target = args[0];
  if (isList(target)) {
    if (args.length !== 2) throw new Refusal('usage', 'A list takes one index, as in v[2]');
    return target[offsetOf(args[1], target.length, 'Index')];
  }
  if (isScalar(target)) {
    throw new Refusal('usage', `Only a list or a matrix takes an index, not ${describeValue(target)}`, {
      hint: 'Write * to multiply by a list.',
    });
  }
  if (args.length !== 3) throw new Refusal('usage', 'A matrix takes a row and a column, as in A[1, 2]');
  return target.cells[
    offsetOf(args[1], target.rows, 'Row') * target.cols + offsetOf(args[2], target.cols, 'Column')
  ];
}
