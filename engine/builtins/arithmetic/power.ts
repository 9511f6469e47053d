import { nearestWhole } from '../../core/noise';
import { Refusal } from '../../core/refusal';
import type { Environment } from '../../core/settings';
import { realPart, type Scalar } from '../../core/value';
import { checked, DIVISION_BY_ZERO } from '../../core/warnings';
import { modulus, multiplyScalars, squareRoot } from '../../numerics/complex/arithmetic';
import { argument, exponential, fromPolar, logarithm, wholePower } from '../../numerics/complex/exponential';
import { powerOfTen } from '../../numerics/real/decimal';
import { toFraction } from '../../numerics/real/fraction';
import { positiveRoot } from '../../numerics/real/root';
import { cleanProduct } from './product';

const { exp, pow, E } = Math;
const { MAX_SAFE_INTEGER } = Number;

/** With larger denominators, irrational exponents would start to pass for fractions. */
const HIGHEST_ODD_ROOT = 9_999;

/** 3^40 is odd, but the nearest double is even, which would give (−1)^(3^40) the wrong sign. */
function checkExact(exponent: number): void {
  if ((exponent > MAX_SAFE_INTEGER || exponent < -MAX_SAFE_INTEGER) && Number.isFinite(exponent)) {
    throw new Refusal('domain', 'The exponent of a negative or complex number must be below 2^53 in size');
  }
}

/** The double `e` isn't quite e, which e^700 would magnify; and `pow` misses some powers of ten by a bit. */
function realPower(base: number, exponent: number): number {
  if (base === E) return exp(exponent);
  if (base === 10 && (exponent | 0) === exponent) return powerOfTen(exponent);
  if (base === -1) checkExact(exponent);
  const degree = 1 / exponent;
  return degree > 2 && (degree | 0) === degree ? positiveRoot(base, degree) : pow(base, exponent);
}

/** Real where the exponent is whole or an odd root, otherwise the principal value. */
function powerOfNegative(base: number, exponent: number): Scalar {
  const size = realPower(-base, exponent);
  if (size === 0) return 0;
  checkExact(exponent);
  const whole = nearestWhole(exponent);
  if (whole !== undefined) return Number.isFinite(whole) ? pow(base, whole) : NaN;
  const fraction = toFraction(exponent, HIGHEST_ODD_ROOT);
  if (fraction && fraction.denominator % 2 === 1) return fraction.numerator % 2 === 0 ? size : -size;
  return fromPolar(size, 180 * (exponent % 2), 'deg');
}

function powerOfZero(exponent: Scalar, env: Environment): number {
  if (exponent === 0) return 1;
  const re = realPart(exponent);
  if (re > 0) return 0;
  if (re <= 0) env.warn(DIVISION_BY_ZERO);
  return re < 0 ? Infinity : NaN;
}

function powerOfNonzero(base: Scalar, exponent: Scalar): Scalar {
  if (typeof exponent !== 'number') return exponential(multiplyScalars(exponent, logarithm(base)));
  if (typeof base === 'number') return base < 0 ? powerOfNegative(base, exponent) : realPower(base, exponent);
  if (exponent === 0.5) return squareRoot(base);
  const whole = nearestWhole(exponent);
  const size = pow(modulus(base), exponent);
  if (size === 0) return 0;
  checkExact(exponent);
  if (whole === undefined || !Number.isFinite(whole) || size === Infinity) {
    return fromPolar(size, argument(base) * exponent, 'rad');
  }
  return cleanProduct(wholePower(base, whole), base, 1, Math.abs(whole));
}

export function power(base: Scalar, exponent: Scalar, env: Environment): Scalar {
  return base === 0
    ? powerOfZero(exponent, env)
    : checked(powerOfNonzero(base, exponent), env, base, exponent);
}

export function powerOfReals(base: number, exponent: number, env: Environment): Scalar {
  const result = exponent === 2 ? base * base : realPower(base, exponent);
  return result - result === 0 ? result : power(base, exponent, env);
}
