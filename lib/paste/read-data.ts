import { countOf } from '@/lib/phrases';
import { runAtOnce, type Sliced } from '@/lib/slices';
import { splitCells } from './cells';
import { readNumbers } from './numbers';
import { isBracketed, splitRows } from './rows';
import { SHAPES, type BoxData, type BoxKind } from './shapes';
import { Unreadable } from './unreadable';
import { dropWords } from './words';

interface Read<Box extends BoxKind> {
  readonly ok: true;
  readonly data: BoxData[Box];
  /** How the text was read: "12 pairs, with decimal commas". */
  readonly summary: string;
  /** What was skipped or assumed. */
  readonly warnings: readonly string[];
}

interface Refused {
  readonly ok: false;
  readonly error: string;
}

export type Reading<Box extends BoxKind = BoxKind> = Read<Box> | Refused;

/** Room for 100,000 pairs at full precision. */
const MAX_TEXT_LENGTH = 6_000_000;

function* read<Box extends BoxKind>(text: string, box: Box): Sliced<Read<Box>> {
  if (text.length > MAX_TEXT_LENGTH) {
    throw new Unreadable(`This text is too long; the limit is ${countOf(MAX_TEXT_LENGTH, 'character')}.`);
  }
  let lines = yield* splitRows(text, false);
  if (lines.length === 1 && box !== 'values') lines = yield* splitRows(lines[0].text, true);
  const { rows, labelled, warnings } = yield* dropWords(lines);
  // Down a column of values, "1,5" is one and a half.
  const bareCommaSeparates = box !== 'values' || rows.length === 1 || isBracketed(text);
  const table = yield* splitCells(rows, bareCommaSeparates);
  const { numbers, remark } = yield* readNumbers(table);
  const { data, summary, warning } = yield* SHAPES[box]({ ...table, numbers, labelled });
  return { ok: true, data, summary: summary + remark, warnings: warning ? [...warnings, warning] : warnings };
}

/** Reads typed or pasted text as a box's data, by the rules in docs/pasting-data.md. */
export function* readInSlices<Box extends BoxKind>(text: string, box: Box): Sliced<Reading<Box>> {
  try {
    return yield* read(text, box);
  } catch (error) {
    if (error instanceof Unreadable) return { ok: false, error: error.message };
    throw error;
  }
}

type Listed = readonly number[] | readonly (readonly number[])[];

function listed(data: BoxData[BoxKind]): Listed {
  if ('cells' in data) {
    const { rows, cols, cells } = data;
    return Array.from({ length: rows }, (_, row) => cells.slice(row * cols, (row + 1) * cols));
  }
  const { values, pairedY } = data;
  return pairedY ? values.map((x, at) => [x, pairedY[at]]) : values;
}

/** Reads without pausing, and adds the data as a `value`: a list, or a list of rows. */
export function readData<Box extends BoxKind>(
  text: string,
  box: Box,
): (Read<Box> & { readonly value: Listed }) | Refused {
  const reading = runAtOnce(readInSlices(text, box));
  return reading.ok ? { ...reading, value: listed(reading.data) } : reading;
}
