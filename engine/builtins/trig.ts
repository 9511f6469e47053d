import type { AngleUnit, Environment } from '../core/settings';
import { complex, imaginaryPart, realPart, type Scalar, type Value } from '../core/value';
import { checked, isFiniteScalar } from '../core/warnings';
import {
  complexCosine,
  complexSine,
  complexTangent,
  inverseCosine,
  inverseHyperbolicCosine,
  inverseHyperbolicTangent,
  inverseSine,
  overI,
  timesI,
} from '../numerics/complex/trig';
import { cosine, fromRadians, sine, tangent } from '../numerics/real/angles';
import { snapToOne } from '../numerics/real/clean-sum';
import { realArgument } from './arguments';
import type { ScalarWord, Word } from './word';

type RealFunction = (x: number) => number;
type ComplexFunction = (z: Scalar) => Scalar;

/** `raw` serves radians away from its zeros and poles, where there is no rounding noise to remove. */
function circular(
  name: string,
  raw: RealFunction,
  ofReal: (angle: number, unit: AngleUnit) => number,
  ofComplex: (z: Scalar, unit: AngleUnit) => Scalar,
): ScalarWord {
  return {
    kind: 'scalar',
    name,
    angular: true,
    native: raw,
    real: (x, env) => {
      const value = env.angleUnit === 'rad' ? raw(x) : 0;
      const square = value * value;
      return square > 1e-18 && square < 1e18 ? value : checked(ofReal(x, env.angleUnit), env, x);
    },
    complex: (z, env) => checked(ofComplex(z, env.angleUnit), env, z),
  };
}

function hyperbolic(name: string, ofReal: RealFunction, ofComplex: ComplexFunction): ScalarWord {
  return {
    kind: 'scalar',
    name,
    real: (x, env) => checked(ofReal(x), env, x),
    complex: (z, env) => checked(ofComplex(z), env, z),
  };
}

function inAngleUnit(z: Scalar, unit: AngleUnit): Scalar {
  return unit === 'rad' ? z : complex(fromRadians(realPart(z), unit), fromRadians(imaginaryPart(z), unit));
}

function inverse(
  name: string,
  angular: boolean,
  ofReal: RealFunction,
  ofComplex: ComplexFunction,
): ScalarWord {
  const valueAt = (z: Scalar): Scalar => {
    if (typeof z !== 'number') return ofComplex(z);
    const value = ofReal(z);
    return value === value || z !== z ? value : ofComplex(snapToOne(z));
  };
  const rule = (z: Scalar, env: Environment): Scalar => {
    const value = angular ? inAngleUnit(valueAt(z), env.angleUnit) : valueAt(z);
    if (isFiniteScalar(value)) return value;
    if (!isFiniteScalar(z)) return checked(value, env, z);
    env.warn(`${name} is infinite at ±${typeof z === 'number' ? '1' : 'i'}`);
    return value;
  };
  return { kind: 'scalar', name, angular, real: rule, complex: rule };
}

function atan2(args: readonly Value[], env: Environment): number {
  // Adding 0 drops the sign of a zero, which would turn 180° into −180°.
  const y = realArgument(args[0], 'The y of atan2') + 0;
  const x = realArgument(args[1], 'The x of atan2') + 0;
  return fromRadians(Math.atan2(y, x), env.angleUnit);
}

export const TRIG_WORDS: readonly Word[] = [
  circular('sin', Math.sin, sine, complexSine),
  circular('cos', Math.cos, cosine, complexCosine),
  circular('tan', Math.tan, tangent, complexTangent),
  inverse('asin', true, (x) => Math.asin(snapToOne(x)), inverseSine),
  inverse('acos', true, (x) => Math.acos(snapToOne(x)), inverseCosine),
  inverse('atan', true, Math.atan, (z) => overI(inverseHyperbolicTangent(timesI(z)))),
  { kind: 'plain', name: 'atan2', arity: [2, 2], maps: true, angular: true, run: atan2 },
  hyperbolic('sinh', Math.sinh, (z) => overI(complexSine(timesI(z), 'rad'))),
  hyperbolic('cosh', Math.cosh, (z) => complexCosine(timesI(z), 'rad')),
  hyperbolic('tanh', Math.tanh, (z) => overI(complexTangent(timesI(z), 'rad'))),
  inverse('asinh', false, Math.asinh, (z) => overI(inverseSine(timesI(z)))),
  inverse('acosh', false, (x) => Math.acosh(snapToOne(x)), inverseHyperbolicCosine),
  inverse('atanh', false, Math.atanh, inverseHyperbolicTangent),
];
