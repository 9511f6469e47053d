import type { Work } from '../../core/work';
import { fromDecimal } from '../real/decimal';
import { inStrides } from '../strides';

interface Extent {
  min: number;
  max: number;
}

export function* extentOf(values: readonly number[]): Work<Extent> {
  const extent = { min: Infinity, max: -Infinity };
  yield* inStrides(values.length, (from, to) => {
    let { min, max } = extent;
    for (let at = from; at < to; at++) {
      const value = values[at];
      if (value < min) min = value;
      if (value > max) max = value;
    }
    Object.assign(extent, { min, max });
  });
  return extent;
}

/** A round number near the middle, such as 2018.5, since it will be read in a formula. */
export function roundMiddle({ min, max }: Extent): number {
  const halfWidth = max / 2 - min / 2;
  if (halfWidth === 0) return min;
  const exponent = Math.floor(Math.log10(halfWidth / 4));
  return fromDecimal(Math.round((min / 2 + max / 2) / 10 ** exponent), exponent) + 0;
}
