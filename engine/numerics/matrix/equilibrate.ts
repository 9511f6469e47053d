import { unitScale } from '../real/error-free';
import { largestSize, scaleEntries, scaleVector, sizeAt, type Vector } from './vector';

export interface Scales {
  readonly rowScales: number[];
  readonly columnScales: number[];
}

/** A column with an entry this large is near enough to 1 as it is. */
export const NEAR_ONE = 1 / 8;

function columnScale(rows: readonly Vector[], col: number): number {
  let largest = 0;
  for (let row = 0; row < rows.length; row++) {
    // Starting at the diagonal usually ends the search at once.
    const size = sizeAt(rows[(row + col) % rows.length], col);
    if (size >= NEAR_ONE) return 1;
    if (size > largest) largest = size;
  }
  return unitScale(largest);
}

/** Scales rows, then columns, to largest entries near 1, so that picofarads behave as whole numbers do. */
export function equilibrate(rows: readonly Vector[]): Scales {
  const rowScales = rows.map((row) => {
    const scale = unitScale(largestSize(row));
    if (scale !== 1) scaleVector(row, scale);
    return scale;
  });
  const columnScales = rows[0].re.map((_, col) => columnScale(rows, col));
  if (columnScales.some((scale) => scale !== 1)) rows.forEach((row) => scaleEntries(row, columnScales));
  return { rowScales, columnScales };
}
