import type { Environment } from './settings';
import { imaginaryPart, realPart, type Scalar } from './value';

export const DIVISION_BY_ZERO = 'Division by zero';
export const LOGARITHM_OF_ZERO = 'The logarithm of zero is infinite';
export const OVERFLOW = 'Overflow: a number beyond 1.8e308 became Infinity';
const UNDEFINED = 'An operation on Infinity has no defined value, so it gave NaN';

export function isFiniteScalar(z: Scalar): boolean {
  return typeof z === 'number' ? z - z === 0 : z.re - z.re === 0 && z.im - z.im === 0;
}

function isNaNScalar(z: Scalar): boolean {
  return Number.isNaN(realPart(z)) || Number.isNaN(imaginaryPart(z));
}

/** Passes on the result of an operation on `a` and `b`, warning if that is where Infinity or NaN arose. */
export function checked(result: Scalar, env: Environment, a: Scalar, b: Scalar = 0): Scalar {
  if (isFiniteScalar(result)) return result;
  const failed = isNaNScalar(result);
  if (isFiniteScalar(a) && isFiniteScalar(b)) env.warn(OVERFLOW);
  else if (failed && !isNaNScalar(a) && !isNaNScalar(b)) env.warn(UNDEFINED);
  return failed ? NaN : result;
}
