import type { Sliced } from '@/lib/slices';
import { eachPiece } from './pieces';
import { refuseExcess } from './unreadable';

export interface Row {
  readonly text: string;
  /** Counted from 1 with blank rows and headings, as the user sees it. */
  readonly number: number;
}

const SPECIAL_SPACE = /[\u00a0\u2000-\u200a\u202f\u3000]/g;
const SPACED_THOUSANDS = /(^|[^\d.,])([1-9]\d{0,2}(?:[\u00a0\u2009\u202f]\d{3})+)(?!\d)/g;
const ASSIGNMENT = /^\s*\w+ *= *(?=\[)/;
const OPENS_WITH_BRACKET = /^\s*(\w+ *= *)?[([{]/;
const CLOSES_WITH_BRACKET = /[)\]}][,;]?$/;
// Only where another row follows: in "(5)\n3\n(2)" the brackets may be an accountant's minus signs.
const ROW_CLOSING = /[)\]}][\s,;)\]}]{0,200}(?=[([{A-Za-z]|$)/g;
const ROW_OPENING = /(^|[\n=])[ \t]*[([{][ \t([{]*/g;
/** Nothing but empty cells, or the fence around a block of code. */
const BLANK = /^[\s,;"`]*$/;
const FULL_WIDTH = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
const PADDING = ' \t,;';

export function isBracketed(text: string): boolean {
  return OPENS_WITH_BRACKET.test(text) && CLOSES_WITH_BRACKET.test(text.trimEnd().slice(-2));
}

/** In `A = [1 2; 3 4]` the name belongs to the whole text, not to its first row. */
function withoutAssignment(text: string): string {
  const end = ASSIGNMENT.exec(text)?.[0].length;
  return end === undefined || text.includes('=', end) ? text : text.slice(end);
}

function joinThousands(piece: string): string {
  return piece.replace(
    SPACED_THOUSANDS,
    (_, before: string, digits: string) => before + digits.replace(SPECIAL_SPACE, ''),
  );
}

function plainCharacters(piece: string): string {
  return piece
    .replace(/[\ufeff\u200b\u200e\u200f]/g, '')
    .replace(/[−–]/g, '-')
    .replace(FULL_WIDTH, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .replace(/[“”]/g, '"')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(SPECIAL_SPACE, ' ');
}

/** A leading tab stays, since it may mark an empty cell. */
function trimRow(text: string): string {
  let start = 0;
  let end = text.length;
  while (end > 0 && PADDING.includes(text[end - 1])) end--;
  while (start < end && text[start] === ' ') start++;
  return text.slice(start, end);
}

/** Cleans a text and cuts it into the rows that aren't blank. */
export function* splitRows(text: string, semicolonsEndRows: boolean): Sliced<Row[]> {
  const bracketed = isBracketed(text);
  const content = text.trim();
  const multiLine = content.includes('\n') || content.includes('\r');
  const rows: Row[] = [];
  let unfinished = '';
  let number = 0;

  const addRow = (line: string): void => {
    number++;
    if (!BLANK.test(line)) rows.push({ text: trimRow(line), number });
  };

  yield* eachPiece(bracketed ? withoutAssignment(text) : text, (piece) => {
    let clean = plainCharacters(multiLine ? joinThousands(piece).replace(/\|/g, '\t') : piece);
    if (bracketed) clean = clean.replace(ROW_CLOSING, '\n').replace(ROW_OPENING, '$1');
    if (semicolonsEndRows) clean = clean.replace(/;/g, '\n');
    const lines = clean.split('\n');
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop() ?? '';
    lines.forEach(addRow);
    refuseExcess(rows.length);
  });
  addRow(unfinished);
  return rows;
}
