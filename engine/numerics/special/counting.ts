import { productError, sumError } from '../real/error-free';

const { MAX_SAFE_INTEGER, MAX_VALUE } = Number;
/** Keeps the running product far enough from overflow for `productError`. */
const HEADROOM = 2 ** -600;

/** n·(n − 1)… for `count` factors, over count! if `unordered`. Past 2^53 its rounding is carried along. */
function fallingProduct(n: number, count: number, unordered: boolean): number {
  if (count === 0) return 1;
  let high = n;
  let k = 1;
  for (; k < count && high * (n - k) <= MAX_SAFE_INTEGER; k++) {
    high = (high * (n - k)) / (unordered ? k + 1 : 1);
  }
  let low = 0;
  for (high *= HEADROOM; k < count; k++) {
    const factor = n - k;
    const divisor = unordered ? k + 1 : 1;
    const product = high * factor;
    const dropped = productError(high, factor) + low * factor + high * sumError(n, -k);
    high = product / divisor;
    if (high > MAX_VALUE * HEADROOM) return Infinity;
    low = (product - high * divisor - productError(high, divisor) + dropped) / divisor;
  }
  return (high + low) / HEADROOM;
}

export function combinations(n: number, r: number): number {
  return r > n ? 0 : fallingProduct(n, r < n - r ? r : n - r, true);
}

export function permutations(n: number, r: number): number {
  return r > n ? 0 : fallingProduct(n, r, false);
}
