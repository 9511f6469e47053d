import type { Tails } from '../special/tails';
import { positiveQuantile, type PositiveDistribution } from './quantile';

// The normal and t distributions are worked through |X|, whose small lower tail keeps the digits near 0.

/** The tails of X at x, from the chance that |X| is beyond |x|. */
export function unfoldTails(x: number, outside: number): Tails {
  const outer = outside / 2;
  return x < 0 ? { lower: outer, upper: 1 - outer } : { lower: 1 - outer, upper: outer };
}

export function symmetricQuantile(p: number, folded: PositiveDistribution): number {
  const upper = 2 * Math.min(p, 1 - p);
  const size = positiveQuantile(folded, { lower: 1 - upper, upper });
  return p < 0.5 ? -size : size;
}
