import type { Environment } from '../core/settings';
import { complex, type Scalar, type Value } from '../core/value';
import { checked } from '../core/warnings';
import { modulus, squareRoot } from '../numerics/complex/arithmetic';
import { argument, exponential, fromPolar } from '../numerics/complex/exponential';
import { roundToPlaces } from '../numerics/real/decimal';
import { realArgument, wholeArgument } from './arguments';
import { logToBase, naturalLog } from './arithmetic/logarithm';
import { nthRoot } from './arithmetic/root';
import { roundDown, roundTowardsZero, roundUp } from './arithmetic/rounding';
import type { UnaryRule } from './mapping';
import type { Arity, PlainWord, ScalarWord, Word } from './word';

const { exp } = Math;

function ofOneNumber(name: string, rule: UnaryRule, real: UnaryRule<number> = rule): ScalarWord {
  return { kind: 'scalar', name, real, complex: rule };
}

function partByPart(name: string, real: (x: number) => number): ScalarWord {
  return { kind: 'scalar', name, real, complex: (z) => complex(real(z.re), real(z.im)) };
}

function ofNumbers(
  name: string,
  arity: Arity,
  run: (args: readonly Scalar[], env: Environment) => Scalar,
): PlainWord {
  // A word that maps is only ever handed scalars.
  return {
    kind: 'plain',
    name,
    arity,
    maps: true,
    run: run as (args: readonly Value[], env: Environment) => Scalar,
  };
}

function realExponential(x: number, env: Environment): Scalar {
  const value = exp(x);
  return value < 1e308 ? value : checked(value, env, x);
}

function direction(z: Scalar): Scalar {
  if (typeof z === 'number') return Math.sign(z);
  const size = modulus(z);
  return size < Infinity ? complex(z.re / size, z.im / size) : fromPolar(1, argument(z), 'rad');
}

function round(args: readonly Scalar[], env: Environment): Scalar {
  const z = args[0];
  const places = args.length > 1 ? wholeArgument(args[1], 'The number of places') : 0;
  const result =
    typeof z === 'number'
      ? roundToPlaces(z, places)
      : complex(roundToPlaces(z.re, places), roundToPlaces(z.im, places));
  return checked(result, env, z);
}

function hypotenuse(sides: readonly Scalar[], env: Environment): Scalar {
  return sides.reduce((total, side) => checked(Math.hypot(modulus(total), modulus(side)), env, total, side));
}

export const BASIC_WORDS: readonly Word[] = [
  ofOneNumber('abs', (z, env) => checked(modulus(z), env, z), Math.abs),
  ofOneNumber('sign', direction),
  partByPart('floor', roundDown),
  partByPart('ceil', roundUp),
  partByPart('trunc', roundTowardsZero),
  ofNumbers('round', [1, 2], round),
  { ...ofOneNumber('sqrt', squareRoot), native: Math.sqrt },
  ofOneNumber('cbrt', (z, env) => nthRoot(z, 3, env)),
  ofNumbers('nroot', [2, 2], (args, env) =>
    nthRoot(args[0], realArgument(args[1], 'The degree of a root'), env),
  ),
  { ...ofOneNumber('exp', (z, env) => checked(exponential(z), env, z), realExponential), native: exp },
  { ...ofOneNumber('ln', naturalLog), native: Math.log },
  ofNumbers('log', [1, 2], (args, env) => logToBase(args[0], args.length > 1 ? args[1] : 10, env)),
  ofOneNumber('log10', (z, env) => logToBase(z, 10, env)),
  ofOneNumber('log2', (z, env) => logToBase(z, 2, env)),
  ofNumbers('hypot', [2, Infinity], hypotenuse),
  { kind: 'plain', name: 'rand', arity: [0, 0], random: true, givesScalar: true, run: Math.random },
];
