import { productError } from '../real/error-free';
import { incompleteGamma } from './incomplete-gamma';
import { fromLower, fromUpper, type Tails } from './tails';

/** erf and erfc of |x|·√weight. The weight is 1 or ½, so it adds no rounding. */
export function errorTails(x: number, weight: number): Tails {
  const square = weight * x * x;
  if (square < 1e-18) return fromLower(2 * Math.sqrt(weight / Math.PI) * Math.abs(x));
  const tails = incompleteGamma(0.5, square);
  if (square < 8 || tails.upper === 0) return tails;
  // Far out, the rounding of x² alone would cost three digits.
  return fromUpper(tails.upper * (1 - weight * productError(x, x)));
}

export function erf(x: number): number {
  return Math.sign(x) * errorTails(x, 1).lower;
}

export function erfc(x: number): number {
  const tails = errorTails(x, 1);
  return x < 0 ? 1 + tails.lower : tails.upper;
}
