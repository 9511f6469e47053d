const { pow } = Math;

/** One Newton step mends the rounding of 1/n, which would cost the cube root of 1e300 two digits. */
export function positiveRoot(x: number, n: number): number {
  const guess = pow(x, 1 / n);
  const step = (x / pow(guess, n - 1) - guess) / n;
  return step - step === 0 ? guess + step : guess;
}
