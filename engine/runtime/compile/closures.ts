import type { Span } from '../../core/refusal';
import type { Environment } from '../../core/settings';
import type { Scalar, Value } from '../../core/value';
import { STRIDE } from '../../core/work';
import type { UnaryRule } from '../../builtins/mapping';
import { placed, type Machine } from '../machine/machine';
import { placeOf, type Compiler } from './compiler';
import { allAre, closure, constant, costOf, readInto, type Operand } from './operand';

// The general shapes of closure. The binary operators have faster ones, in `fast-paths.ts`.

export type QuickRule = (args: readonly Value[], env: Environment) => Value;

const UNARY_COST = 4;
const RULE_COST = 16;

/**
 * Works out a rule on constants while compiling. If that warns or is refused, it gives nothing and the rule is
 * left to run in its turn, which may never come: `if(x = 0, 0, 1/0)`.
 */
export function fold<A, B>(
  machine: Machine,
  rule: (a: A, b: B, env: Environment) => Value,
  a: A,
  b: B,
): Operand | undefined {
  const { mutedWarnings } = machine;
  let value: Value | undefined;
  machine.muted++;
  try {
    value = rule(a, b, machine);
  } catch {
    value = undefined;
  }
  machine.muted--;
  if (machine.mutedWarnings === mutedWarnings) return value === undefined ? undefined : constant(value);
  machine.mutedWarnings = mutedWarnings;
  return undefined;
}

/** A function of an operand that is one number: `real` takes a plain number, and `scalar` a complex one. */
export function applyToScalar(
  compiler: Compiler,
  operand: Operand,
  node: Span,
  real: UnaryRule<number>,
  scalar: UnaryRule,
): Operand {
  const { machine } = compiler;
  if (operand.constant) {
    const x = operand.v as Scalar;
    const folded =
      typeof x === 'number' ? fold(machine, real, x, machine) : fold(machine, scalar, x, machine);
    if (folded) return folded;
  }
  return closure(
    unaryClosure(machine, operand, placeOf(compiler, node), real, scalar),
    true,
    operand.cost + UNARY_COST,
  );
}

function unaryClosure(
  machine: Machine,
  operand: Operand,
  place: Span | undefined,
  real: UnaryRule<number>,
  scalar: UnaryRule,
): () => Value {
  const { run } = operand;
  return () => {
    const x = run ? run() : operand.v;
    try {
      return typeof x === 'number' ? real(x, machine) : scalar(x as Scalar, machine);
    } catch (error) {
      throw placed(error, place);
    }
  };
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
  const { machine } = compiler;
  // Compiling can't pause, so it stops folding once it is deep in debt.
  if (allAre(operands, 'constant') && (machine.fuel -= RULE_COST) > -STRIDE) {
    const folded = fold(machine, rule, readInto([], operands), machine);
    if (folded) return folded;
  }
  return runEachTime(compiler, operands, node, scalar, rule);
}
