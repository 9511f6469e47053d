import { nearestWhole, nearlyEqual } from '../../core/noise';
import type { Work } from '../../core/work';
import { tidy } from '../real/decimal';
import { listInStrides } from '../strides';
import { sortedAround } from './order';

function interpolate(values: readonly number[], position: number): number {
  const place = Math.floor(position);
  const share = position - place;
  const below = values[place];
  if (share === 0) return below;
  const above = values[place + 1];
  if (below >= 0 || above <= 0) return tidy(below + share * (above - below));
  // Across 0 the gap could overflow, and the two parts can cancel.
  const down = (share - 1) * below;
  const up = share * above;
  return nearlyEqual(up, down) ? 0 : up - down;
}

/** Hyndman and Fan's type 7: share p lies at position p·(n − 1) of the sorted data, counting from 0. */
export function* quantiles(data: readonly number[], shares: readonly number[]): Work<number[]> {
  const positions = yield* listInStrides(shares.length, (at) => {
    const position = shares[at] * (data.length - 1);
    return nearestWhole(position) ?? position;
  });
  const values = yield* sortedAround(data, positions);
  return yield* listInStrides(shares.length, (at) => interpolate(values, positions[at]));
}
