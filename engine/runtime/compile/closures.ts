import type { UnaryRule } from '../../builtins/mapping';
import type { Span } from '../../core/refusal';
import type { Environment } from '../../core/settings';
import type { Scalar, Value } from '../../core/value';
import { placed } from '../machine/machine';
import { allAre, closure, constant, costOf, readInto, type Operand } from '../machine/operand';
import { rehearsalIn } from '../rehearsal';
import { placeOf, type Compiler } from './compiler';

// The general shapes of closure. The commonest operations have faster ones, in `fast-paths.ts`.

export type QuickRule = (args: readonly Value[], env: Environment) => Value;

const UNARY_COST = 8;
const RULE_COST = 32;

/** Works out a rule on constants while compiling; nothing if it would warn or be refused. */
export function fold(compiler: Compiler, work: (env: Environment) => Value): Operand | undefined {
  try {
    return constant(work(rehearsalIn(compiler.machine.angleUnit)));
  } catch {
    return undefined;
  }
}

/** Makes a faster closure for a function of one number, given the function's full meaning. */
export type FastPath = (operand: Operand, meaning: (x: Value) => Value) => () => Value;

/** A function of an operand that is one number. */
export function applyToScalar(
  compiler: Compiler,
  operand: Operand,
  node: Span,
  rule: UnaryRule,
  fastPath?: FastPath,
): Operand {
  const folded = operand.constant && fold(compiler, (env) => rule(operand.v as Scalar, env));
  if (folded) return folded;
  const { machine } = compiler;
  const place = placeOf(compiler, node);
  const meaning = (x: Value): Value => {
    try {
      return rule(x as Scalar, machine);
    } catch (error) {
      throw placed(error, place);
    }
  };
  const { run } = operand;
  const apply =
    fastPath && !machine.expectsComplex
      ? fastPath(operand, meaning)
      : (): Value => meaning(run ? run() : operand.v);
  return closure(apply, true, operand.cost + (fastPath ? 1 : UNARY_COST));
}

/** A rule that is run afresh each time, even on constants. */
export function runEachTime(
  compiler: Compiler,
  operands: readonly Operand[],
  node: Span,
  scalar: boolean,
  rule: QuickRule,
): Operand {
  const { machine } = compiler;
  const place = placeOf(compiler, node);
  const args: Value[] = [];
  const holdsLists = operands.some((operand) => operand.run && !operand.scalar);
  const run = (): Value => {
    try {
      return rule(readInto(holdsLists ? [] : args, operands), machine);
    } catch (error) {
      throw placed(error, place);
    }
  };
  return closure(run, scalar, costOf(operands) + RULE_COST);
}

/** A rule that ends soon whatever its arguments. `scalar` says that it gives one number. */
export function applyQuickly(
  compiler: Compiler,
  operands: readonly Operand[],
  node: Span,
  scalar: boolean,
  rule: QuickRule,
): Operand {
  // Compiling can't pause, so it folds only so many rules.
  if (allAre(operands, 'constant') && compiler.foldRoom-- > 0) {
    const folded = fold(compiler, (env) => rule(readInto([], operands), env));
    if (folded) return folded;
  }
  return runEachTime(compiler, operands, node, scalar, rule);
}
