import { isNoise, nearlyEqual } from '../../core/noise';
import { Refusal } from '../../core/refusal';
import { imaginaryPart, realPart, type Scalar, type Value } from '../../core/value';
import { modulus, subtractScalars } from '../../numerics/complex/arithmetic';
import { realArgument } from '../arguments';

export function areEqual(a: Scalar, b: Scalar): boolean {
  if (nearlyEqual(realPart(a), realPart(b)) && nearlyEqual(imaginaryPart(a), imaginaryPart(b))) return true;
  return isNoise(modulus(subtractScalars(a, b)), Math.max(modulus(a), modulus(b)));
}

export function refuseOrder(): never {
  throw new Refusal('domain', 'Complex numbers have no order, so they can only be compared with == or !=', {
    hint: 'Compare abs(z), re(z) or im(z).',
  });
}

/** Whether a condition holds: any real number but 0 does. */
export function isTrue(condition: Value): boolean {
  if (condition === 1) return true;
  if (condition === 0) return false;
  if (Number.isNaN(realArgument(condition, 'A condition'))) {
    throw new Refusal('domain', 'The condition is NaN, which is neither true nor false');
  }
  return true;
}
