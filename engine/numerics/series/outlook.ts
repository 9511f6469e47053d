import { MAX_SERIES_TERMS } from '../../core/limits';
import type { Scalar } from '../../core/value';
import { modulus } from '../complex/arithmetic';

// Before a series stops early, a few dozen of the terms that it would skip are looked at.

/** The term at an index out of turn: NaN where it has no value, or is too dear to work out. */
export type Peek = (index: number) => Scalar;

const NEAREST = 16;
const STRETCH = 1.3;
/** As many terms as any pattern of signs that the blocks allow for. */
const PATTERN = 12;

/**
 * How far ahead terms that had died away count again, or else 0. Those of `1.01^k/k^10` are negligible
 * from k = 35 to 5,000, and those of `k!/100^k` are growing again when they overflow.
 */
export function revivalAfter(index: number, negligible: number, peek: Peek): number {
  let lastSize = Infinity;
  let growing = false;
  for (let ahead = NEAREST; ahead < MAX_SERIES_TERMS; ahead = Math.ceil(ahead * STRETCH)) {
    const size = modulus(peek(index + ahead));
    if (!(size < Infinity)) return growing ? ahead : 0;
    if (size > negligible) return ahead;
    if (size === 0) continue;
    growing = size > lastSize;
    lastSize = size;
  }
  return 0;
}

function peakNear(index: number, peek: Peek): number {
  let peak = 0;
  for (let at = 0; at < PATTERN; at++) peak = Math.max(peak, modulus(peek(index + at)));
  return peak;
}

/** Whether the rate at which terms shrink changes abruptly further on, as in `if(k < 50000, 1/k^2, 0)`. */
export function breaksAfter(index: number, negligible: number, peek: Peek): boolean {
  const peaks: number[] = [];
  for (let at = index / 2; at <= MAX_SERIES_TERMS; at *= 2) peaks.push(peakNear(at, peek));
  return peaks.slice(2).some((peak, at) => {
    const expected = peaks[at + 1] * (peaks[at + 1] / peaks[at]);
    return Math.abs(peak - expected) > expected / 4 + negligible;
  });
}
