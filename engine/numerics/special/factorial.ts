import { nearestWhole } from '../../core/noise';
import { Refusal } from '../../core/refusal';
import { gamma, wholeFactorial } from './gamma';

const LARGEST_DOUBLE_FACTORIAL = 300;

/** x!, which is Γ(x + 1) between the whole numbers. */
export function factorial(x: number): number {
  const whole = x % 1 === 0 ? x : nearestWhole(x);
  // Adding 1 could drop a bit of a large x, and Γ of a tiny one overflows.
  if (whole === undefined) return x > 1 ? x * gamma(x) : gamma(x + 1);
  if (whole < 0) throw new Refusal('domain', 'A negative whole number has no factorial');
  return wholeFactorial(whole);
}

/** n!! = n·(n − 2)·(n − 4)…; (−1)!! is 1, as the formulas that use it expect. */
export function doubleFactorial(x: number): number {
  const n = nearestWhole(x);
  if (n === undefined || n < -1) {
    throw new Refusal('domain', 'A double factorial needs a whole number from -1 up');
  }
  if (n > LARGEST_DOUBLE_FACTORIAL) return Infinity;
  let product = 1;
  for (let factor = 2 + (n & 1); factor <= n; factor += 2) product *= factor;
  return product;
}
