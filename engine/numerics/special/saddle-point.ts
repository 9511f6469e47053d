import { productError } from '../real/error-free';
import { gamma } from './gamma';
import { SQRT_TWO_PI, STIRLING_FROM, stirlingSeries } from './stirling';

// Loader's saddle-point form of the Poisson and binomial terms. The textbook form subtracts log-gammas,
// and so loses a digit for each digit of n.

const { exp, log, log1p, sqrt } = Math;

/**
 * Up to here whole factorials are exact and the textbook formula is the better one: it is quicker, and gives
 * 3 heads in 10 as exactly 15/128.
 */
const SMALL = 22;
const CLEAR_OF_UNDERFLOW = 1e-290;

// Counts and whole degrees of freedom need only the halves.
const FACTORIALS_AT_HALVES = Array.from({ length: 2 * SMALL + 1 }, (_, halves) => gamma(halves / 2 + 1));

function smallFactorial(n: number): number {
  const halves = (2 * n) | 0;
  return halves === 2 * n ? FACTORIALS_AT_HALVES[halves] : gamma(n + 1);
}

/** ln n! less the logarithm of Stirling's formula for it. */
export function stirlingError(n: number): number {
  if (n >= STIRLING_FROM) return stirlingSeries(n);
  return log((smallFactorial(n) * exp(n)) / (n ** (n + 0.5) * SQRT_TWO_PI));
}

/** k·ln(k/mean) − gap. The gap is k − mean, which callers know better than subtracting would tell. */
export function deviance(k: number, mean: number, gap: number): number {
  const ratio = gap / 2 / (k / 2 + mean / 2);
  const square = ratio * ratio;
  if (square > 0.25) {
    const quotient = k / mean;
    return k * (quotient > 1e-300 && quotient < 1e300 ? log(quotient) : log(k) - log(mean)) - gap;
  }
  if (gap * gap < 64) return k * log1p(gap / mean) - gap;
  let sum = 0;
  for (let odd = 3, power = square; power > 1e-17 * square; odd += 2, power *= square) sum += power / odd;
  return ratio * (gap + 2 * sum * k);
}

/** mean^k · e^−mean / k!, for any real k ≥ 0. */
export function poissonTerm(k: number, mean: number): number {
  if (k <= SMALL) {
    const decay = exp(-mean);
    if (k === 0 || decay > CLEAR_OF_UNDERFLOW) return (mean ** k * decay) / smallFactorial(k);
  }
  return exp(-stirlingError(k) - deviance(k, mean, k - mean)) / (SQRT_TWO_PI * sqrt(k));
}

/** a − (a + b)·p. With a billion trials, the rounding of that product would cost five digits. */
function surplus(a: number, b: number, p: number): number {
  const n = a + b;
  return a - n * p - (n < 1e30 ? productError(n, p) : 0);
}

/** p^a · q^b · (a + b)!/(a!·b!), for any real a, b ≥ 0, where q is 1 − p. */
export function binomialTerm(a: number, b: number, p: number, q: number): number {
  const n = a + b;
  if (n <= SMALL) {
    const powers = p ** a * q ** b;
    if (powers > CLEAR_OF_UNDERFLOW)
      return (smallFactorial(n) / smallFactorial(a) / smallFactorial(b)) * powers;
  }
  if (a === 0) return p < 0.5 ? exp(b * log1p(-p)) : q ** b;
  if (b === 0) return binomialTerm(b, a, q, p);
  const gap = p < q ? surplus(a, b, p) : -surplus(b, a, q);
  const errors = stirlingError(n) - stirlingError(a) - stirlingError(b);
  return (
    (exp(errors - deviance(a, n * p, gap) - deviance(b, n * q, -gap)) * sqrt(1 / a + 1 / b)) / SQRT_TWO_PI
  );
}
