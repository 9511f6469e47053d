import { parse } from 'papaparse';
import { eachRange, type Sliced } from '@/lib/slices';
import { eachPiece } from './pieces';
import type { Row } from './rows';
import { quote, refuseExcess, Unreadable } from './unreadable';

export interface Table {
  readonly rows: readonly Row[];
  /** Every cell, row by row. */
  readonly cells: string[];
  /** Where each row starts in `cells`, and lastly where they end. */
  readonly starts: number[];
}

/** The first that a text holds serves for all of it. */
const SEPARATORS = ['\t', ';', ', ', ' ', ','];
const QUOTED = /"[^"\n]*"/g;
const BARE_COMMA = /[^\s,]{0,20},\S[^\s,]*/;
const SPLIT_THOUSANDS: Readonly<Record<string, RegExp | undefined>> = {
  ' ': /(?:^|[\s-])([1-9]\d{0,2} 0\d\d)(?!\d)/,
  ',': /(?:^|[\s,-])([1-9]\d{0,2},0\d\d)(?!\d)/,
};

/** Names where a cell stands: "Row 3", or "Row 3, column 2" in a row of several. */
export function placeOf({ rows, starts }: Table, cell: number): string {
  const row = starts.findIndex((start) => start > cell) - 1;
  const column = starts[row + 1] - starts[row] > 1 ? `, column ${cell - starts[row] + 1}` : '';
  return `Row ${rows[row].number}${column}`;
}

/** The tabs that start every row are a margin, not empty cells. */
function* marginOf(rows: readonly Row[]): Sliced<number> {
  let margin = /^\t*/.exec(rows[0].text)?.[0] ?? '';
  yield* eachRange(margin === '' ? 0 : rows.length, (from, to) => {
    for (let at = from; at < to; at++) while (!rows[at].text.startsWith(margin)) margin = margin.slice(1);
  });
  return margin.length;
}

function* piecesOf(rows: readonly Row[]): Sliced<string[]> {
  const margin = yield* marginOf(rows);
  const blocks: string[] = [];
  const pieces: string[] = [];
  yield* eachRange(rows.length, (from, to) => {
    const lines = rows.slice(from, to).map((row) => row.text.slice(margin));
    blocks.push(`${lines.join('\n')}\n`);
  });
  for (const block of blocks) yield* eachPiece(block, (piece) => pieces.push(piece));
  return pieces;
}

function* findSeparator(pieces: readonly string[], candidates: readonly string[]): Sliced<string> {
  let best = candidates.length;
  for (const piece of pieces) {
    const unquoted = piece.replace(QUOTED, '');
    const found = candidates.slice(0, best).findIndex((separator) => unquoted.includes(separator));
    if (found >= 0) best = found;
    yield;
  }
  // With none, any serves, and the quotes still have to come off.
  return candidates[best] ?? candidates[0];
}

/** Refuses `1, 2,3` and `12 000`, where cutting at the separator could split a number or join two. */
function checkSeparators(piece: string, separator: string, rowAt: (line: number) => number): void {
  const unquoted = piece.replace(QUOTED, '""');
  const match = (separator === ', ' ? BARE_COMMA : SPLIT_THOUSANDS[separator])?.exec(unquoted);
  if (!match) return;
  const row = rowAt(unquoted.slice(0, match.index + match[0].length).split('\n').length - 1);
  const advice =
    separator === ', '
      ? 'Put a space after every comma, or separate with semicolons.'
      : 'Write it without grouping, or separate with semicolons.';
  throw new Unreadable(`Row ${row}: ${quote(match[1] ?? match[0])} could be one number or two. ${advice}`);
}

function addPiece({ rows, cells, starts }: Table, piece: string, separator: string): void {
  const firstRow = starts.length - 1;
  const rowAt = (line: number): number => rows[firstRow + line].number;
  checkSeparators(piece, separator, rowAt);
  const text = separator === ' ' ? piece.replace(/ {2,}/g, ' ') : piece.replace(/([\t;]) +"/g, '$1"');
  const { data, errors } = parse<string[]>(text, { delimiter: separator, newline: '\n' });
  if (errors.length > 0 || data.length !== text.split('\n').length) {
    const line = text.split('\n').findIndex((row) => row.replace(QUOTED, '').includes('"'));
    throw new Unreadable(`Row ${rowAt(line < 0 ? (errors[0]?.row ?? 0) : line)} has a stray quotation mark.`);
  }
  // A piece may start in the middle of a row, or even of a cell.
  data[0][0] = cells.pop() + data[0][0];
  data.forEach((row, line) => {
    if (line > 0) starts.push(cells.length);
    for (let at = 0; at < row.length; at++) cells.push(row[at]);
  });
}

export function* splitCells(rows: readonly Row[], bareCommaSeparates: boolean): Sliced<Table> {
  const pieces = yield* piecesOf(rows);
  const separator = yield* findSeparator(pieces, bareCommaSeparates ? SEPARATORS : SEPARATORS.slice(0, -1));
  const table: Table = { rows, cells: [''], starts: [0] };
  for (const piece of pieces) {
    addPiece(table, piece, separator);
    refuseExcess(table.cells.length);
    yield;
  }
  // What follows the last line break is no cell.
  table.cells.pop();
  return table;
}
