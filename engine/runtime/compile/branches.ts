import { isTrue } from '../../builtins/arithmetic/comparison';
import { applyCellwise, OPERATOR_STRETCH } from '../../builtins/cellwise';
import { cellsOf, mapArguments } from '../../builtins/mapping';
import type { Span } from '../../core/refusal';
import { isScalar, type Scalar, type Value } from '../../core/value';
import type { CallNode, LogicNode, Node } from '../../syntax/tree';
import { placed, type Machine, type Step } from '../machine/machine';
import { closure, constant, QUICK_COST, type Operand } from '../machine/operand';
import { placeOf, type Compiler, type HandOver, type Link } from './compiler';
import { compileNarrowed } from './narrowing';
import { applyUnary } from './operators';
import { assignStep, compileBlock, hold, linkBlock, liveCell } from './steps';
import { perform } from './tasks';

type Branch = () => Operand;

const UNUSED: Branch = () => constant(0);

function truthOf(condition: Scalar): number {
  return isTrue(condition) ? 1 : 0;
}

function holds(condition: Value, place: Span | undefined): boolean {
  try {
    return isTrue(condition);
  } catch (error) {
    throw placed(error, place);
  }
}

function branchStep(machine: Machine, test: Operand, place: Span | undefined, yes: Step, no: Step): Step {
  const { run } = test;
  const cost = test.cost + 1;
  return () => {
    machine.fuel -= cost;
    const condition = run ? run() : test.v;
    return condition !== 0 && (condition === 1 || holds(condition, place)) ? yes : no;
  };
}

function branchClosure(test: Operand, place: Span | undefined, yes: Operand, no: Operand): Operand {
  const runTest = test.run;
  const run = (): Value => {
    const condition = runTest ? runTest() : test.v;
    const taken = condition !== 0 && (condition === 1 || holds(condition, place)) ? yes : no;
    return taken.run ? taken.run() : taken.v;
  };
  return closure(run, yes.scalar && no.scalar, test.cost + Math.max(yes.cost, no.cost) + 1);
}

/** Runs one of two branches, by a condition that is one number. */
function chooseOne(compiler: Compiler, test: Operand, node: Span, ifTrue: Branch, ifFalse: Branch): Operand {
  if (test.constant && (test.v === 1 || test.v === 0)) return test.v === 1 ? ifTrue() : ifFalse();
  const { machine } = compiler;
  const place = placeOf(compiler, node);
  const yes = compileBlock(compiler, ifTrue);
  const no = compileBlock(compiler, ifFalse);
  if (yes.links.length + no.links.length === 0) return branchClosure(test, place, yes.result, no.result);

  const target = liveCell(compiler, yes.result.scalar && no.result.scalar);
  const linkArms = (handOver: HandOver): Step =>
    branchStep(machine, test, place, linkBlock(yes, handOver), linkBlock(no, handOver));
  const link: Link = (next) => linkArms((result) => assignStep(machine, target, result, next));
  link.branch = { target, linkArms };
  compiler.links.push(link);
  return target;
}

/** By a condition that may be a list: runs each arm that some cell asks for, and picks cell by cell. */
function chooseByCell(compiler: Compiler, test: Operand, node: Span, ifTrue: Node, ifFalse: Node): Operand {
  const { machine } = compiler;
  const truths = hold(compiler, applyUnary(compiler, test, node, truthOf));
  const ifAnyIs = (truth: number, arm: Node): Operand => {
    const isWanted = perform(compiler, [truths], node, true, ([all]) =>
      Number(isScalar(all) ? all === truth : cellsOf(all).includes(truth)),
    );
    return chooseOne(compiler, isWanted, node, () => compileNarrowed(compiler, arm, truths, truth), UNUSED);
  };
  const pick = (args: readonly Value[]): Value => (args[0] === 1 ? args[1] : args[2]);
  const pickEach = (args: readonly Value[]): Value => mapArguments(args, pick, machine);
  return perform(compiler, [truths, ifAnyIs(1, ifTrue), ifAnyIs(0, ifFalse)], node, false, (args) =>
    isScalar(args[0]) ? pick(args) : applyCellwise(pickEach, args, OPERATOR_STRETCH),
  );
}

function choose(compiler: Compiler, test: Operand, node: Span, ifTrue: Node, ifFalse: Node): Operand {
  if (!test.scalar) return chooseByCell(compiler, test, node, ifTrue, ifFalse);
  const yes: Branch = () => compiler.compile(compiler, ifTrue);
  const no: Branch = () => compiler.compile(compiler, ifFalse);
  return chooseOne(compiler, test, node, yes, no);
}

export function compileIf(compiler: Compiler, { operands }: CallNode): Operand {
  return choose(compiler, compiler.compile(compiler, operands[0]), operands[0], operands[1], operands[2]);
}

/** `a and b` is `if(a, b, 0)`, and `a or b` is `if(a, 1, b)`, made 1 or 0 at the end. */
export function compileLogic(compiler: Compiler, node: LogicNode): Operand {
  const { operands, start } = node;
  const isAnd = node.kind === 'and';
  const settled: Node = { kind: 'number', start, end: start, value: isAnd ? 0 : 1 };
  let result = compiler.compile(compiler, operands[0]);
  for (let at = 1; at < operands.length; at++) {
    const next = operands[at];
    const left = { start, end: operands[at - 1].end };
    result = choose(compiler, result, left, isAnd ? next : settled, isAnd ? settled : next);
    if (result.cost > QUICK_COST) result = hold(compiler, result);
  }
  const last = operands[operands.length - 1];
  return last.kind === 'comparison' ? result : applyUnary(compiler, result, last, truthOf);
}
