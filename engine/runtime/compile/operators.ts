import { moduloOfPower } from '../../builtins/arithmetic/modulo';
import { applyCellwise, OPERATOR_STRETCH, WORD_STRETCH } from '../../builtins/cellwise';
import { mapUnary, type UnaryRule } from '../../builtins/mapping';
import {
  applyModuloOfPower,
  applyOperator,
  BINARY_OPERATORS,
  UNARY_OPERATORS,
  type BinaryOperator,
} from '../../builtins/operators';
import type { Span } from '../../core/refusal';
import type { Environment } from '../../core/settings';
import type { Scalar, Value } from '../../core/value';
import {
  withoutBrackets,
  type BinarySymbol,
  type ChainNode,
  type Node,
  type PowerNode,
  type UnaryNode,
} from '../../syntax/tree';
import { insist, placed } from '../machine/machine';
import { allAre, closure, QUICK_COST, type Operand } from '../machine/operand';
import { binaryClosure } from './binary-closure';
import { applyQuickly, applyToScalar, fold, type FastPath } from './closures';
import { placeOf, type Compiler } from './compiler';
import { byMeaning, scaled } from './fast-paths';
import { compileAll, hold } from './steps';
import { perform } from './tasks';

const DEGREES_IN_EXPONENT = 'An exponential takes radians, but in degree mode ° leaves the angle in degrees';

function applyOperatorToScalars(operator: BinaryOperator, x: Value, y: Value, env: Environment): Scalar {
  if (typeof x === 'number' && typeof y === 'number') return operator.real(x, y, env);
  return operator.scalar(x as Scalar, y as Scalar, env);
}

function onScalars(compiler: Compiler, symbol: BinarySymbol, a: Operand, b: Operand, node: Span): Operand {
  const { machine } = compiler;
  const operator = BINARY_OPERATORS[symbol];
  const place = placeOf(compiler, node);
  const meaning = (x: Value, y: Value): Value => {
    try {
      return applyOperatorToScalars(operator, x, y, machine);
    } catch (error) {
      throw placed(error, place);
    }
  };
  const run = machine.expectsComplex ? byMeaning(a, b, meaning) : binaryClosure(symbol, a, b, meaning);
  const result = closure(run, true, a.cost + b.cost + 1);
  return result.cost > QUICK_COST ? hold(compiler, result) : result;
}

function onAnyValues(compiler: Compiler, symbol: BinarySymbol, a: Operand, b: Operand, node: Span): Operand {
  const operator = BINARY_OPERATORS[symbol];
  return perform(compiler, [a, b], node, false, (args) => applyOperator(operator, args, compiler.machine));
}

/** A constant where both sides are, a closure where both are one number, and otherwise a step. */
function applyBinary(
  compiler: Compiler,
  symbol: BinarySymbol,
  a: Operand,
  b: Operand,
  start: number,
  end: number,
): Operand {
  if (!a.scalar || !b.scalar) return onAnyValues(compiler, symbol, a, b, { start, end });
  const folded =
    a.constant &&
    b.constant &&
    fold(compiler, (env) => applyOperatorToScalars(BINARY_OPERATORS[symbol], a.v, b.v, env));
  if (folded) return folded;
  return onScalars(compiler, symbol, a, b, { start, end });
}

function mapOverCells(
  compiler: Compiler,
  operand: Operand,
  node: Span,
  rule: UnaryRule,
  stretch: number,
): Operand {
  const map = (args: readonly Value[]): Value => mapUnary(args[0], rule, compiler.machine);
  return perform(compiler, [operand], node, false, (args) => applyCellwise(map, args, stretch));
}

/** Applies a function of one number to an operand, or to each of its cells. */
export function applyUnary(
  compiler: Compiler,
  operand: Operand,
  node: Span,
  rule: UnaryRule,
  fastPath?: FastPath,
): Operand {
  return operand.scalar
    ? applyToScalar(compiler, operand, node, rule, fastPath)
    : mapOverCells(compiler, operand, node, rule, fastPath ? OPERATOR_STRETCH : WORD_STRETCH);
}

const negated: FastPath = (operand, meaning) => scaled(operand, -1, meaning);

export function compileUnary(compiler: Compiler, node: UnaryNode): Operand {
  if (node.symbol === '°') compiler.degreeSigns++;
  return applyUnary(
    compiler,
    compiler.compile(compiler, node.operand),
    node,
    UNARY_OPERATORS[node.symbol],
    node.symbol === '-' ? negated : undefined,
  );
}

/** `dividend mod divisor`. A power is taken together with its remainder, so that `7^100 mod 13` is exact. */
export function compileModulo(compiler: Compiler, dividend: Node, divisor: Node, node: Span): Operand {
  const power = withoutBrackets(dividend);
  const { machine, compile } = compiler;
  if (power.kind !== 'power') {
    return applyBinary(
      compiler,
      'mod',
      compile(compiler, dividend),
      compile(compiler, divisor),
      node.start,
      node.end,
    );
  }
  const parts = compileAll(compiler, [...power.operands, divisor]);
  if (allAre(parts, 'scalar')) return applyQuickly(compiler, parts, node, true, moduloOfPower);
  return perform(compiler, parts, node, false, (args) => applyModuloOfPower(args, machine));
}

export function compileArithmetic(compiler: Compiler, node: ChainNode): Operand {
  const { operands, symbols, start } = node;
  const { compile } = compiler;
  const startsWithMod = symbols[0] === 'mod';
  let result = startsWithMod
    ? compileModulo(compiler, operands[0], operands[1], { start, end: operands[1].end })
    : compile(compiler, operands[0]);
  for (let at = startsWithMod ? 2 : 1; at < operands.length; at++) {
    const next = operands[at];
    result = applyBinary(compiler, symbols[at - 1], result, compile(compiler, next), start, next.end);
  }
  return result;
}

/** Compiles the argument of `exp`, or the exponent of `e`. */
export function compileExponent(compiler: Compiler, node: Node): Operand {
  const { degreeSigns, machine } = compiler;
  const exponent = compiler.compile(compiler, node);
  if (compiler.degreeSigns > degreeSigns && machine.angleUnit === 'deg') insist(machine, DEGREES_IN_EXPONENT);
  return exponent;
}

export function compilePower(compiler: Compiler, node: PowerNode): Operand {
  const base = compiler.compile(compiler, node.operands[0]);
  const compile = base.constant && base.v === Math.E ? compileExponent : compiler.compile;
  return applyBinary(compiler, '^', base, compile(compiler, node.operands[1]), node.start, node.end);
}

/** `a < b <= c` is `a < b and b <= c`, with `b` worked out once. */
export function compileComparison(compiler: Compiler, node: ChainNode): Operand {
  const { operands, symbols } = node;
  let left = compiler.compile(compiler, operands[0]);
  let result = left;
  for (let at = 1; at < operands.length; at++) {
    const { end } = operands[at];
    const compiled = compiler.compile(compiler, operands[at]);
    const right = at < symbols.length ? hold(compiler, compiled) : compiled;
    const pair = applyBinary(compiler, symbols[at - 1], left, right, operands[at - 1].start, end);
    result = at === 1 ? pair : applyBinary(compiler, 'and', result, pair, node.start, end);
    left = right;
  }
  return result;
}
