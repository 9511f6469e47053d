export const SQRT_TWO_PI = 2.5066282746310007;
export const LOG_SQRT_TWO_PI = 0.9189385332046728;

/** From here up, the series below is right to the last digit. */
export const STIRLING_FROM = 15;

/** B₂ₖ / (2k·(2k − 1)), which multiply 1/x, 1/x³, 1/x⁵… */
export const STIRLING_COEFFICIENTS = [1 / 12, -1 / 360, 1 / 1260, -1 / 1680, 1 / 1188, -691 / 360360];

/** Stirling's series: ln Γ(x) less (x − ½)·ln x − x + ln √(2π). */
export function stirlingSeries(x: number): number {
  const inverseSquare = 1 / (x * x);
  let sum = 0;
  for (let k = STIRLING_COEFFICIENTS.length - 1; k >= 0; k--) {
    sum = sum * inverseSquare + STIRLING_COEFFICIENTS[k];
  }
  return sum / x;
}
