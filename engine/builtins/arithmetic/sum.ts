import type { Environment } from '../../core/settings';
import { complex, imaginaryPart, realPart, type Scalar } from '../../core/value';
import { checked } from '../../core/warnings';
import { negateScalar } from '../../numerics/complex/arithmetic';
import { cleanSum } from '../../numerics/real/clean-sum';

// The margin below is positive and finite only if nothing overflowed and no leading digit cancelled: the terms
// add up, or one is over 2.6 times the other.

export function addReals(a: number, b: number, env: Environment): Scalar {
  const sum = a + b;
  const margin = sum * sum + a * b;
  return margin > 0 && margin < 1e308 ? sum : checked(cleanSum(a, b), env, a, b);
}

export function subtractReals(a: number, b: number, env: Environment): Scalar {
  const difference = a - b;
  const margin = difference * difference - a * b;
  return margin > 0 && margin < 1e308 ? difference : checked(cleanSum(a, -b), env, a, b);
}

export function add(a: Scalar, b: Scalar, env: Environment): Scalar {
  if (typeof a === 'number' && typeof b === 'number') return addReals(a, b, env);
  const sum = complex(cleanSum(realPart(a), realPart(b)), cleanSum(imaginaryPart(a), imaginaryPart(b)));
  return checked(sum, env, a, b);
}

export function subtract(a: Scalar, b: Scalar, env: Environment): Scalar {
  if (typeof a === 'number' && typeof b === 'number') return subtractReals(a, b, env);
  return add(a, negateScalar(b), env);
}
