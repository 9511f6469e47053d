import { realArgument } from '../../builtins/arguments';
import { applyCellwise, WORD_STRETCH } from '../../builtins/cellwise';
import { mapArguments, type UnaryRule } from '../../builtins/mapping';
import type { PlainWord, ScalarWord, SlicedWord } from '../../builtins/word';
import { isList, isScalar, type Answer, type Value } from '../../core/value';
import type { Work } from '../../core/work';
import { amountBefore } from '../../syntax/readings';
import type { CallNode } from '../../syntax/tree';
import { allAre, type Operand } from '../machine/operand';
import { applyQuickly, runEachTime, type QuickRule } from './closures';
import type { Compiler } from './compiler';
import { VALUE_ONLY, type Delivery } from './details';
import { natively } from './fast-paths';
import { applyUnary, compileExponent } from './operators';
import { compileAll } from './steps';
import { perform } from './tasks';

const CIRCULAR: readonly string[] = ['sin', 'cos', 'tan'];
const EXPONENTIALS: readonly string[] = ['exp', 'sinh', 'cosh', 'tanh'];

function ruleOf(word: ScalarWord): UnaryRule {
  return (z, env) => {
    if (typeof z === 'number') return word.real(z, env);
    return word.complex ? word.complex(z, env) : realArgument(z, `The argument of ${word.name}`);
  };
}

function inDegrees(rule: UnaryRule): UnaryRule {
  return (z, env) =>
    rule(z, { angleUnit: 'deg', warn: (message) => env.warn(message), spend: (fuel) => env.spend(fuel) });
}

export function compileScalarWord(compiler: Compiler, word: ScalarWord, node: CallNode): Operand {
  const { degreeSigns } = compiler;
  const argument = node.operands[0];
  // sin(390°) is exactly ½ only if the angle never becomes radians.
  const degrees = CIRCULAR.includes(word.name) ? amountBefore('°', argument) : undefined;
  const compile = EXPONENTIALS.includes(word.name) ? compileExponent : compiler.compile;
  const operand = compile(compiler, degrees ?? argument);
  if (word.angular) {
    if (!operand.constant) compiler.angularCalls++;
    // The ° of exp(sin(2*30°)) belongs to the sine.
    compiler.degreeSigns = degreeSigns;
  }
  if (degrees) return applyUnary(compiler, operand, node, inDegrees(ruleOf(word)));
  const native = word.angular && compiler.machine.angleUnit === 'deg' ? undefined : word.native;
  return applyUnary(
    compiler,
    operand,
    node,
    ruleOf(word),
    native && ((x, meaning) => natively(x, native, meaning)),
  );
}

/** A rule of single numbers, mapped over any arguments that are lists or matrices. */
function applyMapped(
  compiler: Compiler,
  args: readonly Operand[],
  node: CallNode,
  rule: QuickRule,
  overList?: PlainWord['overList'],
): Operand {
  if (allAre(args, 'scalar')) return applyQuickly(compiler, args, node, true, rule);
  const map = (values: readonly Value[]): Value => mapArguments(values, rule, compiler.machine);
  return perform(compiler, args, node, false, (values) =>
    overList && isList(values[0]) && values.slice(1).every(isScalar)
      ? overList(values, compiler.machine)
      : applyCellwise(map, values, WORD_STRETCH),
  );
}

export function compilePlainWord(
  compiler: Compiler,
  word: PlainWord,
  node: CallNode,
  delivery: Delivery,
): Operand {
  const args = compileAll(compiler, node.operands);
  if (word.angular && !allAre(args, 'constant')) compiler.angularCalls++;
  // The details of one cell aren't those of the whole list.
  const isMapped = word.maps && !allAre(args, 'scalar');
  const rule: QuickRule =
    delivery === VALUE_ONLY || (isMapped && !delivery.picks)
      ? word.run
      : (values, env) =>
          delivery.take({ value: word.run(values, env), details: word.details?.(values, env) });
  if (word.maps) return applyMapped(compiler, args, node, rule, delivery.picks ? undefined : word.overList);
  return (word.random ? runEachTime : applyQuickly)(compiler, args, node, word.givesScalar === true, rule);
}

function* delivered(work: Work<Answer>, delivery: Delivery): Work<Value> {
  return delivery.take(yield* work);
}

export function compileSlicedWord(
  compiler: Compiler,
  word: SlicedWord,
  node: CallNode,
  delivery: Delivery,
): Operand {
  const args = compileAll(compiler, node.operands);
  const { quick } = word;
  if (quick && (allAre(args, 'scalar') || (word.maps && args.length > 1))) {
    const rule: QuickRule = !delivery.picks
      ? quick
      : (values, env) => delivery.take({ value: quick(values, env) });
    return applyMapped(compiler, args, node, rule);
  }
  // A detail may be a list although the value isn't.
  const scalar = word.givesScalar === true && !delivery.picks;
  return perform(compiler, args, node, scalar, (values) =>
    delivered(word.run(values, compiler.machine), delivery),
  );
}
