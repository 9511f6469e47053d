import { nearestWhole, nearlyEqual } from '../core/noise';
import { Refusal } from '../core/refusal';
import type { Environment } from '../core/settings';
import { isMatrix, isScalar, type Scalar, type Value } from '../core/value';
import { divideScalars, multiplyScalars, negateScalar, squareRoot } from '../numerics/complex/arithmetic';
import { toRadians } from '../numerics/real/angles';
import { doubleFactorial, factorial } from '../numerics/special/factorial';
import { realArgument } from './arguments';
import { areEqual, isTrue, refuseOrder } from './arithmetic/comparison';
import { matrixProduct, raiseMatrix } from './arithmetic/matrix';
import { modulo, moduloOfReals } from './arithmetic/modulo';
import { power, powerOfReals } from './arithmetic/power';
import { divide, divideReals, multiply, multiplyReals } from './arithmetic/product';
import { add, addReals, subtract, subtractReals } from './arithmetic/sum';
import { checked } from './arithmetic/warnings';
import { mapBinary, mapUnary, type BinaryRule, type UnaryRule } from './mapping';

/** `real` takes two plain numbers, `scalar` real or complex ones, and `general` any values. */
export interface BinaryOperator {
  readonly real: BinaryRule<number>;
  readonly scalar: BinaryRule;
  readonly general: (a: Value, b: Value, env: Environment) => Value;
}

export interface UnaryOperator {
  readonly scalar: UnaryRule;
  readonly general: (x: Value, env: Environment) => Value;
}

function binary(real: BinaryRule<number>, scalar: BinaryRule): BinaryOperator {
  return { real, scalar, general: (a, b, env) => mapBinary(a, b, real, scalar, env) };
}

function unary(scalar: UnaryRule): UnaryOperator {
  return { scalar, general: (x, env) => mapUnary(x, scalar, env) };
}

function multiplyValues(a: Value, b: Value, env: Environment): Value {
  if (!isScalar(a) && !isScalar(b) && (isMatrix(a) || isMatrix(b))) return matrixProduct(a, b, env);
  return mapBinary(a, b, multiplyReals, multiply, env);
}

function divideValues(a: Value, b: Value, env: Environment): Value {
  if (isMatrix(b)) throw new Refusal('usage', "Can't divide by a matrix", { hint: 'Multiply by inv(A).' });
  return mapBinary(a, b, divideReals, divide, env);
}

function raiseValue(a: Value, b: Value, env: Environment): Value {
  if (isMatrix(b)) throw new Refusal('usage', "An exponent can't be a matrix");
  return isMatrix(a) ? raiseMatrix(a, b, env) : mapBinary(a, b, powerOfReals, power, env);
}

function byPercent(change: BinaryRule): BinaryOperator {
  const rule: BinaryRule = (a, percent, env) => change(a, divideScalars(multiply(a, percent, env), 100), env);
  return binary(rule, rule);
}

function ordering(real: BinaryRule<number>): BinaryOperator {
  return binary(real, (a, b, env) =>
    typeof a === 'number' && typeof b === 'number' ? real(a, b, env) : refuseOrder(),
  );
}

function logical(holds: (a: boolean, b: boolean) => boolean): BinaryOperator {
  const rule: BinaryRule = (a, b) => (holds(isTrue(a), isTrue(b)) ? 1 : 0);
  return binary(rule, rule);
}

function counting(count: (n: number) => number): UnaryOperator {
  return unary((z, env) => {
    const x = realArgument(z, 'The number before !');
    return checked(count(nearestWhole(x) ?? x), env, x);
  });
}

function degrees(z: Scalar, env: Environment): Scalar {
  if (env.angleUnit === 'deg') return z;
  return typeof z === 'number' ? toRadians(z) : multiplyScalars(z, toRadians(1));
}

export const BINARY_OPERATORS = {
  '+': binary(addReals, add),
  '-': binary(subtractReals, subtract),
  /** `200 + 10%`, given 200 and 10. */
  '+%': byPercent(add),
  '-%': byPercent(subtract),
  '*': { real: multiplyReals, scalar: multiply, general: multiplyValues },
  '/': { real: divideReals, scalar: divide, general: divideValues },
  mod: binary(moduloOfReals, modulo),
  '^': { real: powerOfReals, scalar: power, general: raiseValue },
  '==': binary(
    (a, b) => (nearlyEqual(a, b) ? 1 : 0),
    (a, b) => (areEqual(a, b) ? 1 : 0),
  ),
  '!=': binary(
    (a, b) => (nearlyEqual(a, b) ? 0 : 1),
    (a, b) => (areEqual(a, b) ? 0 : 1),
  ),
  '<': ordering((a, b) => (a < b && !nearlyEqual(a, b) ? 1 : 0)),
  '<=': ordering((a, b) => (a <= b || nearlyEqual(a, b) ? 1 : 0)),
  '>': ordering((a, b) => (a > b && !nearlyEqual(a, b) ? 1 : 0)),
  '>=': ordering((a, b) => (a >= b || nearlyEqual(a, b) ? 1 : 0)),
  /** The evaluator short-circuits these two where the left side is one number. */
  and: logical((a, b) => a && b),
  or: logical((a, b) => a || b),
} satisfies Record<string, BinaryOperator>;

export const UNARY_OPERATORS = {
  '-': unary(negateScalar),
  '√': unary(squareRoot),
  not: unary((x) => (isTrue(x) ? 0 : 1)),
  '!': counting(factorial),
  '!!': counting(doubleFactorial),
  '%': unary((x) => divideScalars(x, 100)),
  '°': unary(degrees),
} satisfies Record<string, UnaryOperator>;
