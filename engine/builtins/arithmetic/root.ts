import { nearestWhole } from '../../core/noise';
import { Refusal } from '../../core/refusal';
import type { Environment } from '../../core/settings';
import type { Scalar } from '../../core/value';
import { positiveRoot } from '../../numerics/real/root';
import { power } from './power';

/** The principal root, but real for an odd root of a negative number. */
export function nthRoot(z: Scalar, degree: number, env: Environment): Scalar {
  if (degree === 0) throw new Refusal('domain', "The degree of a root can't be 0");
  const n = nearestWhole(degree);
  if (typeof z === 'number' && n !== undefined && n > 0) {
    if (z >= 0) return positiveRoot(z, n);
    if (n % 2 === 1) return -positiveRoot(-z, n);
  }
  return power(z, 1 / degree, env);
}
