const RELATIVE_NOISE = 1e-15;
/** Below 2^53 this keeps whole numbers and halves apart, however large they are. */
const WIDEST_NOISE = 0.001;
const LARGEST_EXACT_WHOLE = 2 ** 53;

/** The language's one test of equality: whether two numbers differ only by rounding. */
export function nearlyEqual(a: number, b: number): boolean {
  if (a === b) return true;
  const gap = Math.abs(a - b);
  const size = Math.max(Math.abs(a), Math.abs(b));
  return (
    gap <= RELATIVE_NOISE * size && size < Infinity && (gap < WIDEST_NOISE || size > LARGEST_EXACT_WHOLE)
  );
}

/** The whole number that `x` is but for rounding, if there is one. */
export function nearestWhole(x: number): number | undefined {
  const whole = Math.round(x);
  return nearlyEqual(x, whole) ? whole : undefined;
}
