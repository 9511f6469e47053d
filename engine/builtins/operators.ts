import { nearlyEqual } from '../core/noise';
import { Refusal } from '../core/refusal';
import type { Environment } from '../core/settings';
import { isMatrix, isScalar, type Matrix, type Scalar, type Value } from '../core/value';
import { checked } from '../core/warnings';
import { isWork, type Work } from '../core/work';
import { divideScalars, multiplyScalars, negateScalar, squareRoot } from '../numerics/complex/arithmetic';
import { toRadians } from '../numerics/real/angles';
import { doubleFactorial, factorial } from '../numerics/special/factorial';
import type { BinarySymbol, UnarySymbol } from '../syntax/tree';
import { realArgument } from './arguments';
import { areEqual, isTrue, refuseOrder } from './arithmetic/comparison';
import { matrixProduct, raiseMatrix } from './arithmetic/matrix';
import { modulo, moduloOfPower, moduloOfReals } from './arithmetic/modulo';
import { power, powerOfReals } from './arithmetic/power';
import { divide, divideReals, multiply, multiplyReals } from './arithmetic/product';
import { add, addReals, subtract, subtractReals } from './arithmetic/sum';
import { applyCellwise, OPERATOR_STRETCH, WORD_STRETCH } from './cellwise';
import { mapArguments, mapBinary, type BinaryRule, type UnaryRule } from './mapping';

/** `real` takes two plain numbers and `scalar` real or complex ones. Lists and matrices go cell by cell. */
export interface BinaryOperator {
  readonly real: BinaryRule<number>;
  readonly scalar: BinaryRule;
  /** Its other meaning where a side is a matrix. Where this gives nothing, it goes cell by cell after all. */
  readonly matrix: MatrixRule | undefined;
}

type MatrixRule = (a: Value, b: Value, env: Environment) => Value | Work<Value> | undefined;

function binary(real: BinaryRule<number>, scalar: BinaryRule, matrix?: MatrixRule): BinaryOperator {
  return { real, scalar, matrix };
}

const multiplyWithMatrix: MatrixRule = (a, b, env) =>
  isScalar(a) || isScalar(b) ? undefined : matrixProduct(a, b, env);

const divideWithMatrix: MatrixRule = (_a, b) => {
  if (isMatrix(b)) throw new Refusal('usage', "Can't divide by a matrix", { hint: 'Multiply by inv(A).' });
  return undefined;
};

function raiseWithMatrix(a: Value, b: Value, env: Environment): Work<Matrix> {
  if (isMatrix(b)) throw new Refusal('usage', "An exponent can't be a matrix");
  return raiseMatrix(a as Matrix, b, env);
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

const bothHold: BinaryRule = (a, b) => (isTrue(a) && isTrue(b) ? 1 : 0);

function counting(count: (n: number) => number): UnaryRule {
  return (z, env) => checked(count(realArgument(z, 'The number before !')), env, z);
}

function degrees(z: Scalar, env: Environment): Scalar {
  if (env.angleUnit === 'deg') return z;
  return typeof z === 'number' ? toRadians(z) : multiplyScalars(z, toRadians(1));
}

export const BINARY_OPERATORS: Readonly<Record<BinarySymbol, BinaryOperator>> = {
  '+': binary(addReals, add),
  '-': binary(subtractReals, subtract),
  /** `200 + 10%`, given 200 and 10. */
  '+%': byPercent(add),
  '-%': byPercent(subtract),
  '*': binary(multiplyReals, multiply, multiplyWithMatrix),
  '/': binary(divideReals, divide, divideWithMatrix),
  mod: binary(moduloOfReals, modulo),
  '^': binary(powerOfReals, power, raiseWithMatrix),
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
  /** Joins the comparisons of a chain. The `and` of a line is lazy, so the evaluator makes it a branch. */
  and: binary(bothHold, bothHold),
};

export const UNARY_OPERATORS: Readonly<Record<UnarySymbol, UnaryRule>> = {
  '-': negateScalar,
  '√': squareRoot,
  not: (x) => (isTrue(x) ? 0 : 1),
  '!': counting(factorial),
  '!!': counting(doubleFactorial),
  '%': (x) => divideScalars(x, 100),
  '°': degrees,
};

/** `base^exponent mod divisor`, for values of any kind. */
export function* applyModuloOfPower(args: readonly Value[], env: Environment): Work<Value> {
  const [base, exponent, divisor] = args;
  if (isMatrix(base) || isMatrix(exponent)) {
    return mapBinary(yield* raiseWithMatrix(base, exponent, env), divisor, moduloOfReals, modulo, env);
  }
  const result = applyCellwise((parts) => mapArguments(parts, moduloOfPower, env), args, WORD_STRETCH);
  return isWork(result) ? yield* result : result;
}

/** An operator between two values of any kind. */
export function applyOperator(
  operator: BinaryOperator,
  sides: readonly Value[],
  env: Environment,
): Value | Work<Value> {
  const { real, scalar, matrix } = operator;
  const whole =
    matrix && (isMatrix(sides[0]) || isMatrix(sides[1])) ? matrix(sides[0], sides[1], env) : undefined;
  return (
    whole ??
    applyCellwise((parts) => mapBinary(parts[0], parts[1], real, scalar, env), sides, OPERATOR_STRETCH)
  );
}
