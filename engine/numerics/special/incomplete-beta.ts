import { Refusal } from '../../core/refusal';
import { logGammaStep } from './log-gamma';
import { binomialTerm } from './saddle-point';
import { ALL_ABOVE, fromLogOfLower, fromLower, swapped, TINY_SHAPE, type Tails } from './tails';

/** Enough for the very middle of a distribution with both shapes near 1e10, and done within a frame. */
const MAX_ITERATIONS = 20_000;

/** Below this x, the lower tail is a plain power of x. */
export const POWER_LAW_BELOW = 1e-200;

/** DiDonato and Morris's continued fraction, by Lentz's method. Unlike the usual one, it suits an x near 1. */
function lowerByFraction(a: number, b: number, x: number, y: number): number {
  const prefactor = binomialTerm(a, b, x, y) * a * (b / (a + b));
  if (prefactor === 0) return 0;
  const stride = 1 + y;
  let lead = a * y - b * x + 1;
  let fraction = (a / (a + 1)) * lead;
  let forward = fraction;
  let backward = 0;
  for (let k = 1, last = MAX_ITERATIONS, shape = a, odd = a + 1; k <= last; k++) {
    const share = x / odd;
    const weight = k * (b - k) * share;
    const numerator = weight * shape * ((shape + b) * share);
    shape += 1;
    odd += 2;
    lead += stride;
    const denominator = k + weight + (shape / odd) * lead;
    forward = denominator + numerator / forward;
    backward = 1 / (denominator + numerator * backward);
    const factor = forward * backward;
    fraction *= factor;
    if (factor < 1 + 4e-16 && factor > 1 - 4e-16) return prefactor / fraction;
  }
  throw new Refusal('method', 'The parameters are too large to find a probability this near the mean', {
    hint: 'A normal distribution is very close at this size: try normcdf.',
  });
}

/** Every part of this logarithm is a multiple of a, so `fcdf(1, 1e-12, 5).upper` keeps its digits. */
function logOfLowerForTinyShape(a: number, b: number, x: number): number {
  let sum = 0;
  for (let k = 1, term = 1; term * term > 1e-36; k++) {
    term *= ((k - b) * x) / k;
    sum += term / (a + k);
  }
  return a * Math.log(x) + logGammaStep(b, a) - logGammaStep(1, a) + Math.log1p(a * sum);
}

function tailsLeftOfMiddle(a: number, b: number, x: number, y: number): Tails {
  if (x === 0) return ALL_ABOVE;
  return a < TINY_SHAPE
    ? fromLogOfLower(logOfLowerForTinyShape(a, b, x))
    : fromLower(lowerByFraction(a, b, x, y));
}

/** The regularised incomplete beta function Iₓ(a, b). `y` is 1 − x, passed in so that a tiny one survives. */
export function incompleteBeta(a: number, b: number, x: number, y: number): Tails {
  return (b + 1) * x <= (a + 1) * y ? tailsLeftOfMiddle(a, b, x, y) : swapped(tailsLeftOfMiddle(b, a, y, x));
}

/** The same for an x that may be too small for a double, as in `tcdf(-1e200, 1)`. */
export function incompleteBetaFromLog(a: number, b: number, logOfX: number): Tails {
  const edge = incompleteBeta(a, b, POWER_LAW_BELOW, 1);
  const beyond = fromLogOfLower(a * (logOfX - Math.log(POWER_LAW_BELOW)));
  return { lower: edge.lower * beyond.lower, upper: Math.min(1, edge.upper + edge.lower * beyond.upper) };
}
