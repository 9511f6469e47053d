import { eachRange, type Sliced } from '@/lib/slices';
import type { Row } from './rows';
import { quote, Unreadable } from './unreadable';

export interface NumberRows {
  readonly rows: readonly Row[];
  readonly labelled: boolean;
  readonly warnings: readonly string[];
}

// A letter of any alphabet before the first digit. Currency signs, × and ÷ are not letters.
const STARTS_WITH_WORD = /^\D*?[A-Za-zµÀ-ÖØ-öø-\u1fff\u3040-\ud7ff]/;
/** A quoted cell; or all up to a tab, colon or equals sign; or the words before the first number. */
const LABEL =
  /^\s*("[^"]*"|[^\t:=,;]{1,60}(?=[\t:=])|[^\s,;]+(?: +[^\s\d,;.+"-][^\s,;]*)*) *(?:[:=]\s*|[\t,;] *)?/;
const AXIS_NAME = /^[xy]$/i;
const NAMED_AT_MOST = 3;

/** Under a heading, a row with no digits is a rule or a row of units. */
function isWordy(text: string, place: number): boolean {
  return STARTS_WITH_WORD.test(text) || (place > 0 && !/\d/.test(text));
}

function* countLeadingWords(rows: readonly Row[]): Sliced<number> {
  let count = 0;
  yield* eachRange(rows.length, (_, to) => {
    while (count < to && isWordy(rows[count].text, count)) count++;
  });
  return count;
}

function skipped(kind: string, texts: readonly string[]): string[] {
  if (texts.length === 0) return [];
  const named = texts.slice(0, NAMED_AT_MOST).map(quote).join(', ');
  const more = texts.length > NAMED_AT_MOST ? ` and ${texts.length - NAMED_AT_MOST} more` : '';
  return [`Skipped the ${kind}${texts.length > 1 ? 's' : ''} ${named}${more}`];
}

function* dropLabels(wordRows: readonly Row[]): Sliced<NumberRows> {
  const headings: string[] = [];
  const labels: string[] = [];
  const rows: Row[] = [];
  yield* eachRange(wordRows.length, (from, to) => {
    for (const { text, number } of wordRows.slice(from, to)) {
      const [taken, label] = LABEL.exec(text) ?? ['', ''];
      const rest = text.slice(taken.length);
      if (rows.length === 0 && (rest === '' || STARTS_WITH_WORD.test(rest))) {
        headings.push(text);
        continue;
      }
      rows.push({ text: rest, number });
      if (!AXIS_NAME.test(label)) labels.push(label);
    }
  });
  return { rows, labelled: true, warnings: [...skipped('heading', headings), ...skipped('label', labels)] };
}

function dropHeadings(rows: readonly Row[], count: number): NumberRows {
  const headings = rows.slice(0, count).map((row) => row.text);
  return { rows: rows.slice(count), labelled: false, warnings: skipped('heading', headings) };
}

/** Drops the labels where every row has one, and otherwise the headings above the numbers. */
export function* dropWords(rows: readonly Row[]): Sliced<NumberRows> {
  const count = yield* countLeadingWords(rows);
  const kept = count === rows.length ? yield* dropLabels(rows) : dropHeadings(rows, count);
  if (kept.rows.length === 0) throw new Unreadable('There are no numbers here. Type or paste some.');
  return kept;
}
