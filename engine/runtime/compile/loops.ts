import { Refusal } from '../../core/refusal';
import { describeValue, isScalar, type Value } from '../../core/value';
import { mentionsOf } from '../../syntax/mentions';
import type { CallNode, Node } from '../../syntax/tree';
import { findUserOf } from '../functions';
import { dropGuard, isExcused, raiseGuard } from '../machine/guards';
import { insist, placed } from '../machine/machine';
import { closure, constant, read, type Operand } from '../machine/operand';
import { findDefinition } from '../workspace';
import { placeOf, type Compiler } from './compiler';
import { assignStep, compileBlock, linkSteps, liveCell, type Block } from './steps';

// What series, sequences and the sampling methods share: a term that is evaluated for many values of an index.

export interface Term extends Block {
  readonly index: Operand;
}

/** About what a refusal costs to throw and catch. */
const SAMPLE_COST = 16;

export function termMentions(node: CallNode, name: string): boolean {
  return mentionsOf(node.operands[0], []).uses.some((use) => use.name === name);
}

function warnIfHidden(compiler: Compiler, name: string, callsBefore: number): void {
  if (compiler.called.length === callsBefore || !findDefinition(compiler.workspace, name)) return;
  const user = findUserOf(name, compiler.called.slice(callsBefore))?.definition.name;
  if (user) insist(compiler.machine, `${user} uses the stored ${name}, not the ${name} that varies here`);
}

/** Compiles the first argument of a call that binds a name, with that name in scope. */
export function compileTerm(compiler: Compiler, node: CallNode, build: () => Operand): Term {
  const name = node.binds as string;
  const { scope, repeats } = compiler;
  const callsBefore = compiler.called.length;
  const index = liveCell(compiler, true);
  compiler.scope = { name, operand: index, outer: scope };
  compiler.repeats = true;
  const block = compileBlock(compiler, build);
  compiler.scope = scope;
  compiler.repeats = repeats;
  warnIfHidden(compiler, name, callsBefore);
  return { ...block, index };
}

function realOrNaN(value: Value): number {
  if (typeof value === 'number') return value;
  if (isScalar(value)) return NaN;
  throw new Refusal('usage', `The expression must give one number, not ${describeValue(value)}`);
}

/** Compiles an expression as a sample: it warns of nothing, and gives NaN where it has no real value. */
export function compileSample(compiler: Compiler, node: Node): Operand {
  const { machine } = compiler;
  const place = placeOf(compiler, node);
  const { links, result } = compileBlock(compiler, () => compiler.compile(compiler, node));
  const run = (): number => {
    machine.muted++;
    try {
      return realOrNaN(read(result));
    } catch (error) {
      if (isExcused(error)) return NaN;
      throw placed(error, place);
    } finally {
      machine.muted--;
    }
  };
  const sample = closure(run, true, result.cost + SAMPLE_COST);
  if (links.length === 0) return sample;

  // No try block can stand around steps, so a guard on the machine does the same job.
  const target = liveCell(compiler, true);
  compiler.links.push((next) => {
    const onRefusal = assignStep(machine, target, constant(NaN), next);
    const finish = assignStep(machine, target, sample, next);
    const body = linkSteps(links, () => {
      dropGuard(machine);
      return finish;
    });
    return () => {
      raiseGuard(machine, onRefusal);
      return body;
    };
  });
  return target;
}
