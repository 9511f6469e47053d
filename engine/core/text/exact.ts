import { MAX_LIST_LENGTH, MAX_MATRIX_SIDE } from '../limits';
import { complex, type List, type Matrix, type Scalar, type Value } from '../value';
import { layOutScalar, layOutValue } from './layout';

// Stored values have a reader of their own, because a long list is far past the limit on a typed line.

const SIZE = String.raw`(?:\d+(?:\.\d+)?(?:e[+-]?\d+)?|Infinity|NaN)`;
const COMPLEX = new RegExp(String.raw`^(?:(-?${SIZE}) ?([+-]) ?|(-))?(?:(${SIZE})|\((${SIZE})\))?i$`);

function writeNumber(x: number): string {
  return x === 0 && 1 / x < 0 ? '-0' : `${x}`;
}

/** A line of the language that keeps every bit of the value. */
export function valueToText(value: Value): string {
  return layOutValue(value, (z) => layOutScalar(z, writeNumber));
}

function readScalar(text: string): Scalar | undefined {
  const x = +text;
  if (x) return x;
  const bare = text.trim();
  if (bare === 'NaN' || (x === 0 && bare !== '')) return x;
  const parts = COMPLEX.exec(bare);
  if (!parts) return undefined;
  const size = Number(parts[4] ?? parts[5] ?? 1);
  return complex(Number(parts[1] ?? 0), (parts[2] ?? parts[3]) === '-' ? -size : size);
}

function readCells(text: string): List | undefined {
  const texts = text.split(',');
  if (texts.length > MAX_LIST_LENGTH) return undefined;
  const cells = texts.map(readScalar);
  return cells.includes(undefined) ? undefined : (cells as List);
}

function readMatrix(text: string): Matrix | undefined {
  const rows = text.split(/\], ?\[/).map(readCells);
  const cols = rows[0]?.length ?? 0;
  if (rows.some((row) => row?.length !== cols) || Math.max(rows.length, cols) > MAX_MATRIX_SIDE)
    return undefined;
  return { rows: rows.length, cols, cells: (rows as List[]).flat() };
}

/** Reads what `valueToText` wrote; undefined for any other text. */
export function valueFromText(text: string): Value | undefined {
  if (text === '[]') return [];
  if (text.startsWith('[[') && text.endsWith(']]')) return readMatrix(text.slice(2, -2));
  if (text.startsWith('[') && text.endsWith(']')) return readCells(text.slice(1, -1));
  return readScalar(text);
}
