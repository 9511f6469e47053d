import { nearestWhole, nearlyEqual } from '../../core/noise';
import { Refusal } from '../../core/refusal';
import type { Environment } from '../../core/settings';
import type { Scalar } from '../../core/value';
import { LOGARITHM_OF_ZERO } from '../../core/warnings';
import { logarithm } from '../../numerics/complex/exponential';
import { snapToOne } from '../../numerics/real/clean-sum';
import { divide } from './product';

const { log, log10, log2 } = Math;

export function naturalLog(z: Scalar, env: Environment): Scalar {
  if (typeof z !== 'number' || z < 0) return logarithm(z);
  if (z === 0) env.warn(LOGARITHM_OF_ZERO);
  return log(snapToOne(z));
}

export function logToBase(z: Scalar, base: Scalar, env: Environment): Scalar {
  if (typeof z === 'number' && z > 0) {
    if (base === 10) return log10(snapToOne(z));
    if (base === 2) return log2(snapToOne(z));
  }
  if (base === 0 || (typeof base === 'number' && nearlyEqual(base, 1)))
    throw new Refusal('domain', "The base of a logarithm can't be 0 or 1");
  const ratio = divide(naturalLog(z, env), naturalLog(base, env), env);
  return typeof ratio === 'number' ? (nearestWhole(ratio) ?? ratio) : ratio;
}
