import { MAX_LIST_LENGTH } from '@/engine';
import { countOf } from '@/lib/phrases';
import { eachRange, type Sliced } from '@/lib/slices';
import type { Table } from './cells';
import { Unreadable } from './unreadable';

/** What each kind of box holds, in the shape that it is stored in. */
export interface BoxData {
  values: { readonly values: readonly number[]; readonly pairedY?: undefined };
  pairs: { readonly values: readonly number[]; readonly pairedY: readonly number[] };
  matrix: { readonly rows: number; readonly cols: number; readonly cells: readonly number[] };
}

export type BoxKind = keyof BoxData;
export type ListBox = Exclude<BoxKind, 'matrix'>;

interface NumberTable extends Table {
  readonly numbers: readonly number[];
  readonly labelled: boolean;
}

interface Shaped<Box extends BoxKind> {
  readonly data: BoxData[Box];
  readonly summary: string;
  readonly warning?: string;
}

export const MAX_GRID_SIDE = 10;

function widthOf({ starts }: Table, row: number): number {
  return starts[row + 1] - starts[row];
}

function* checkWidths(table: Table, width: number, expected: string): Sliced<void> {
  yield* eachRange(table.rows.length, (from, to) => {
    for (let row = from; row < to; row++) {
      if (widthOf(table, row) === width) continue;
      const found = countOf(widthOf(table, row), 'number');
      throw new Unreadable(`Row ${table.rows[row].number} has ${found}, but ${expected}.`);
    }
  });
}

function countWithinLimit(count: number, noun: string): string {
  if (count <= MAX_LIST_LENGTH) return countOf(count, noun);
  throw new Unreadable(`This is ${countOf(count, noun)}; the limit is ${countOf(MAX_LIST_LENGTH, noun)}.`);
}

function* asValues(table: NumberTable): Sliced<Shaped<'values'>> {
  const rowCount = table.rows.length;
  let widest = 0;
  yield* eachRange(rowCount, (from, to) => {
    for (let row = from; row < to; row++) if (widthOf(table, row) > widest) widest = widthOf(table, row);
  });
  if (rowCount > 1 && widest === 2) {
    throw new Unreadable('These are two columns, and this box takes one. Paste only the column you want.');
  }
  return {
    data: { values: table.numbers },
    summary: countWithinLimit(table.numbers.length, 'value'),
    warning:
      rowCount > 1 && widest > 2 ? `Read ${countOf(rowCount, 'row')} as one list, row by row` : undefined,
  };
}

function* asPairs(table: NumberTable): Sliced<Shaped<'pairs'>> {
  const { rows, numbers, labelled } = table;
  const width = widthOf(table, 0);
  if (rows.length === 2 && (labelled || width > 2)) {
    yield* checkWidths(table, width, `the row of x above it has ${width}`);
    return {
      data: { values: numbers.slice(0, width), pairedY: numbers.slice(width) },
      summary: `${countWithinLimit(width, 'pair')} from a row of x above a row of y`,
    };
  }
  yield* checkWidths(table, 2, 'a pair needs an x and a y');
  const summary = countWithinLimit(rows.length, 'pair');
  const values: number[] = [];
  const pairedY: number[] = [];
  yield* eachRange(rows.length, (from, to) => {
    for (let row = from; row < to; row++) {
      values.push(numbers[2 * row]);
      pairedY.push(numbers[2 * row + 1]);
    }
  });
  return { data: { values, pairedY }, summary };
}

function* asMatrix(table: NumberTable): Sliced<Shaped<'matrix'>> {
  const rows = table.rows.length;
  const cols = widthOf(table, 0);
  yield* checkWidths(table, cols, `row ${table.rows[0].number} has ${cols}`);
  if (rows > MAX_GRID_SIDE || cols > MAX_GRID_SIDE) {
    throw new Unreadable(`This matrix is ${rows}×${cols}; the limit is ${MAX_GRID_SIDE}×${MAX_GRID_SIDE}.`);
  }
  return { data: { rows, cols, cells: table.numbers }, summary: `${rows}×${cols} matrix` };
}

export const SHAPES: { readonly [Box in BoxKind]: (table: NumberTable) => Sliced<Shaped<Box>> } = {
  values: asValues,
  pairs: asPairs,
  matrix: asMatrix,
};
