import { isNoise } from '../../core/noise';
import type { Environment } from '../../core/settings';
import { complex, type Scalar } from '../../core/value';
import { checked, DIVISION_BY_ZERO } from '../../core/warnings';
import { divideScalars, multiplyScalars } from '../../numerics/complex/arithmetic';

/** How many roundings a long product may be excused. */
const MOST_ROUNDINGS = 100;

function dropFaintPart(z: Scalar, roundings: number): Scalar {
  if (typeof z === 'number' || z.re === 0) return z;
  const re = Math.abs(z.re);
  const im = Math.abs(z.im);
  if (isNoise(im / roundings, re)) return z.re;
  return isNoise(re / roundings, im) ? complex(0, z.im) : z;
}

/**
 * Drops a part of a product that is only what cancellation left, as in (0.3 + 0.6i)/(0.1 + 0.2i). Where an
 * operand has so faint a part itself, as 1 + 1e-20i does, the result's is real and stays.
 */
export function cleanProduct(result: Scalar, a: Scalar, b: Scalar, factorCount: number = 1): Scalar {
  if (typeof result === 'number') return result;
  const slope = result.im / result.re;
  if (slope * slope > 1e-24 && slope * slope < 1e24) return result;
  const roundings = Math.min(factorCount, MOST_ROUNDINGS);
  const inherited = dropFaintPart(a, roundings) !== a || dropFaintPart(b, roundings) !== b;
  return inherited ? result : dropFaintPart(result, roundings);
}

// `x - x === 0` is the cheapest test on Hermes that x is finite.

export function multiplyReals(a: number, b: number, env: Environment): Scalar {
  const product = a * b;
  return product - product === 0 ? product : checked(product, env, a, b);
}

export function divideReals(a: number, b: number, env: Environment): Scalar {
  const quotient = a / b;
  return quotient - quotient === 0 ? quotient : divide(a, b, env);
}

export function multiply(a: Scalar, b: Scalar, env: Environment): Scalar {
  return checked(cleanProduct(multiplyScalars(a, b), a, b), env, a, b);
}

export function divide(a: Scalar, b: Scalar, env: Environment): Scalar {
  if (b !== 0) return checked(cleanProduct(divideScalars(a, b), a, b), env, a, b);
  env.warn(DIVISION_BY_ZERO);
  // The language has no −0, so the sign of the result is the dividend's.
  return divideScalars(a, 0);
}
