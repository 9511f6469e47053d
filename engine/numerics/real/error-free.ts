/** Multiplying by 2^27 + 1 splits a double into two halves whose products are exact (Dekker). */
export const SPLITTER = 134217729;

/** What rounding drops from a + b (Knuth's two-sum). */
export function sumError(a: number, b: number): number {
  const sum = a + b;
  const taken = sum - a;
  return a - (sum - taken) + (b - taken);
}

/** What rounding drops from a · b (Dekker's two-product). */
export function productError(a: number, b: number): number {
  const aWide = SPLITTER * a;
  const aHigh = aWide - (aWide - a);
  const aLow = a - aHigh;
  const bWide = SPLITTER * b;
  const bHigh = bWide - (bWide - b);
  const bLow = b - bHigh;
  return aHigh * bHigh - a * b + aHigh * bLow + aLow * bHigh + aLow * bLow;
}

/** The power of two that brings `size` near 1. Scaling by it rounds nothing. */
export function unitScale(size: number): number {
  if (size === 0) return 1;
  if (size < 1e-3 || size > 1e3) return 2 ** -Math.max(Math.ceil(Math.log2(size)), -1023);
  let scale = 1;
  while (size * scale > 1) scale /= 2;
  while (size * scale <= 0.5) scale *= 2;
  return scale;
}
