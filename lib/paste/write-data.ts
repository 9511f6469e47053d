import { eachRange, type Sliced } from '@/lib/slices';

import type { BoxData, ListBox } from './shapes';

/** More values than this go one to a row, so that a message can name the row. */
const MOST_IN_A_ROW = 40;

/** Text for a data box that reads back as exactly this data. */
export function* writeData({ values, pairedY }: BoxData[ListBox]): Sliced<string> {
  if (!pairedY && values.length <= MOST_IN_A_ROW) return values.join(', ');
  const blocks: string[] = [];
  yield* eachRange(values.length, (from, to) => {
    const rows = values.slice(from, to).map((x, at) => (pairedY ? `${x}, ${pairedY[from + at]}` : x));
    blocks.push(rows.join('\n'));
  });
  return blocks.join('\n');
}
