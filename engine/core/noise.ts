const RELATIVE_NOISE = 1e-15;
/** Below 2^53 this keeps whole numbers and halves apart, however large they are. */
const WIDEST_NOISE = 0.001;
const LARGEST_EXACT_WHOLE = 2 ** 53;

const { round } = Math;

/** Whether a gap between numbers of this size is only rounding. Neither argument is negative. */
export function isNoise(gap: number, size: number): boolean {
  return (
    gap <= RELATIVE_NOISE * size && (gap < WIDEST_NOISE || (size > LARGEST_EXACT_WHOLE && size < Infinity))
  );
}

/** The language's one test of equality: whether two numbers differ only by rounding. */
export function nearlyEqual(a: number, b: number): boolean {
  if (a === b) return true;
  const gap = a - b;
  // Squares settle most pairs without a call, which is slow on Hermes.
  if (gap * gap > 1e-28 * a * a) return false;
  return isNoise(Math.abs(gap), Math.max(Math.abs(a), Math.abs(b)));
}

/** The whole number that `x` is but for rounding, if there is one. */
export function nearestWhole(x: number): number | undefined {
  const whole = round(x);
  return x === whole || nearlyEqual(x, whole) ? whole : undefined;
}
