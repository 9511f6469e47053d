import { eachRange, type Sliced } from '@/lib/slices';

import type { BoxData, BoxKind } from './shapes';

/** More values than this go one to a row, so that a message can name the row. */
const MOST_IN_A_ROW = 40;

/** Text for a data box that reads back as exactly this data. */
export function* writeData(data: BoxData[BoxKind]): Sliced<string> {
  if ('cells' in data) {
    const { rows, cols, cells } = data;
    return yield* writeRows(rows, (row) => cells.slice(row * cols, (row + 1) * cols).join(', '));
  }
  const { values, pairedY } = data;
  if (!pairedY && values.length <= MOST_IN_A_ROW) return values.join(', ');
  return yield* writeRows(values.length, (row) =>
    pairedY ? `${values[row]}, ${pairedY[row]}` : `${values[row]}`,
  );
}

function* writeRows(count: number, write: (row: number) => string): Sliced<string> {
  const blocks: string[] = [];
  yield* eachRange(count, (from, to) => {
    blocks.push(Array.from({ length: to - from }, (_, at) => write(from + at)).join('\n'));
  });
  return blocks.join('\n');
}
