import type { Environment } from '../core/settings';
import { imaginaryPart, realPart, type Scalar, type Value } from '../core/value';
import { checked } from '../core/warnings';
import { conjugate } from '../numerics/complex/arithmetic';
import { argument, fromPolar } from '../numerics/complex/exponential';
import { fromRadians } from '../numerics/real/angles';
import { realArgument } from './arguments';
import type { Word } from './word';

function arg(z: Scalar, env: Environment): number {
  return fromRadians(argument(z), env.angleUnit);
}

function polar(args: readonly Value[], env: Environment): Scalar {
  const radius = realArgument(args[0], 'The radius');
  const angle = realArgument(args[1], 'The angle');
  return checked(fromPolar(radius, angle, env.angleUnit), env, radius, angle);
}

export const COMPLEX_WORDS: readonly Word[] = [
  { kind: 'scalar', name: 're', real: realPart, complex: realPart },
  { kind: 'scalar', name: 'im', real: imaginaryPart, complex: imaginaryPart },
  { kind: 'scalar', name: 'arg', real: arg, complex: arg, angular: true },
  { kind: 'scalar', name: 'conj', real: conjugate, complex: conjugate },
  { kind: 'plain', name: 'polar', arity: [2, 2], maps: true, angular: true, run: polar },
];
