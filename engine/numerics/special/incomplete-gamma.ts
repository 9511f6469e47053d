import { logGammaStep } from './log-gamma';
import { deviance, poissonTerm } from './saddle-point';
import { SQRT_TWO_PI } from './stirling';
import { ALL_ABOVE, ALL_BELOW, fromLogOfLower, fromLower, fromUpper, TINY_SHAPE, type Tails } from './tails';

/** The series takes about 8·√a terms, which past here is too many. */
const HUGE_SHAPE = 1e6;
/** The first two coefficients of Temme's expansion, as power series in η, highest power first. */
const TEMME_FIRST = [1 / 25515, -139 / 777600, 1 / 2835, 1 / 864, -2 / 135, 1 / 12, -1 / 3];
const TEMME_SECOND = [-77 / 77760, 1 / 378, -1 / 288, -1 / 540];

function lowerBySeries(a: number, x: number): number {
  let sum = 1;
  for (let k = a + 1, term = 1; term > 1e-17 * sum; k++) {
    term *= x / k;
    sum += term;
  }
  return poissonTerm(a, x) * sum;
}

/** Legendre's continued fraction, by Lentz's method. */
function upperByFraction(a: number, x: number): number {
  const prefactor = a * poissonTerm(a, x);
  if (prefactor === 0) return 0;
  let denominator = x - a + 1;
  let fraction = denominator;
  let forward = denominator;
  let backward = 0;
  for (let k = 1, change = 1; change * change > 1e-31; k++) {
    const numerator = k * (a - k);
    denominator += 2;
    forward = denominator + numerator / forward;
    backward = 1 / (denominator + numerator * backward);
    change = forward * backward - 1;
    fraction += fraction * change;
  }
  return prefactor / fraction;
}

/** Every part of this logarithm is a multiple of a, so `chi2cdf(1, 1e-12).upper` keeps its digits. */
function logOfLowerForTinyShape(a: number, x: number): number {
  let sum = 0;
  for (let k = 1, term = 1; term * term > 1e-36; k++) {
    term *= -x / k;
    sum += term / (a + k);
  }
  return a * Math.log(x) - logGammaStep(1, a) + Math.log1p(a * sum);
}

/** Temme's uniform expansion: a normal tail and a small correction, for the likes of `poisscdf(1e12, 1e12)`. */
function tailsForHugeShape(a: number, x: number): Tails {
  const exponent = deviance(a, x, a - x);
  const height = Math.exp(-exponent) / (SQRT_TWO_PI * Math.sqrt(a));
  if (height === 0) return x < a ? ALL_ABOVE : ALL_BELOW;
  const eta = Math.sign(x - a) * Math.sqrt((2 * exponent) / a);
  const horner = (sum: number, coefficient: number): number => sum * eta + coefficient;
  const correction = height * (TEMME_FIRST.reduce(horner) + TEMME_SECOND.reduce(horner) / a);
  const normalTail = incompleteGamma(0.5, exponent).upper / 2;
  return x < a ? fromLower(normalTail - correction) : fromUpper(normalTail + correction);
}

/** The regularised incomplete gamma functions P(a, x) and Q(a, x). */
export function incompleteGamma(a: number, x: number): Tails {
  if (x <= 0) return ALL_ABOVE;
  if (x === Infinity) return ALL_BELOW;
  if (a > HUGE_SHAPE) return tailsForHugeShape(a, x);
  if (x >= a + 1) return fromUpper(upperByFraction(a, x));
  return a < TINY_SHAPE ? fromLogOfLower(logOfLowerForTinyShape(a, x)) : fromLower(lowerBySeries(a, x));
}
