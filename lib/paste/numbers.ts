import { eachRange, type Sliced } from '@/lib/slices';
import { placeOf, type Table } from './cells';
import { quote, Unreadable } from './unreadable';

interface NumberStyle {
  readonly pattern: RegExp;
  readonly read: (cell: string) => number;
  /** How the summary tells of it. */
  readonly remark: string;
}

export interface Numbers {
  readonly numbers: number[];
  readonly remark: string;
}

const PLAIN: NumberStyle = {
  pattern: /^ *[+-]?(\d+(\.\d*)?|\.\d+)([eE][+-]?\d+)? *$/,
  read: Number,
  remark: '',
};

const GROUPING_COMMA: NumberStyle = {
  pattern: /^ *[+-]?((\d+|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?|\.\d+)([eE][+-]?\d+)? *$/,
  read: (cell) => Number(cell.replace(/,/g, '')),
  remark: ', with commas between thousands',
};

const DECIMAL_COMMA: NumberStyle = {
  pattern: /^ *[+-]?(\d+|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?([eE][+-]?\d+)? *$/,
  read: (cell) => Number(cell.replace(/\./g, '').replace(',', '.')),
  remark: ', with decimal commas',
};

const LOOKS_NUMERIC = /^ *[+-]?[\d.,]+([eE][+-]?[\d.,]+)? *$/;

/** The index of the first cell that passes the test, or -1. */
function* findCell({ cells }: Table, test: (cell: string) => boolean): Sliced<number> {
  let found = -1;
  yield* eachRange(cells.length, (from, to) => {
    for (let at = from; at < to && found < 0; at++) if (test(cells[at])) found = at;
  });
  return found;
}

function findMisfit(table: Table, style: NumberStyle): Sliced<number> {
  return findCell(table, (cell) => !style.pattern.test(cell));
}

function badCell(table: Table, at: number, fault = "isn't a number."): Unreadable {
  const cell = table.cells[at].trim();
  const place = placeOf(table, at);
  return new Unreadable(cell === '' ? `${place} has no number.` : `${place}: ${quote(cell)} ${fault}`);
}

function* findStyle(table: Table): Sliced<NumberStyle> {
  const notPlain = yield* findMisfit(table, PLAIN);
  if (notPlain < 0) return PLAIN;
  const withComma = yield* findCell(table, (cell) => cell.includes(','));
  if (withComma < 0) throw badCell(table, notPlain);

  const notGrouping = yield* findMisfit(table, GROUPING_COMMA);
  const notDecimal = yield* findMisfit(table, DECIMAL_COMMA);
  if (notGrouping < 0 && notDecimal < 0) {
    const [whole, decimal] = [GROUPING_COMMA, DECIMAL_COMMA].map(({ read }) => read(table.cells[withComma]));
    throw badCell(table, withComma, `could be ${whole} or ${decimal}. Write the numbers without commas.`);
  }
  if (notGrouping < 0) return GROUPING_COMMA;
  if (notDecimal < 0) return DECIMAL_COMMA;

  // A word is blamed first: with its space it may have changed how the good rows were split.
  const foreign = yield* findCell(table, (cell) => !LOOKS_NUMERIC.test(cell));
  if (foreign >= 0) throw badCell(table, foreign);
  const neither = yield* findCell(
    table,
    (cell) => !GROUPING_COMMA.pattern.test(cell) && !DECIMAL_COMMA.pattern.test(cell),
  );
  if (neither >= 0) throw badCell(table, neither, "isn't one number. Put a space after a separating comma.");
  const earlier = quote(table.cells[Math.min(notGrouping, notDecimal)]);
  const fault = `and the earlier ${earlier} mark decimals differently. Use a point or a comma throughout.`;
  throw badCell(table, Math.max(notGrouping, notDecimal), fault);
}

/** Reads every cell in the one style of number that fits them all. */
export function* readNumbers(table: Table): Sliced<Numbers> {
  const { read, remark } = yield* findStyle(table);
  const numbers: number[] = [];
  yield* eachRange(table.cells.length, (from, to) => {
    for (let at = from; at < to; at++) {
      const number = read(table.cells[at]);
      if (!Number.isFinite(number)) throw badCell(table, at, 'is too large a number.');
      numbers.push(number);
    }
  });
  return { numbers, remark };
}
