import { cellCount } from '../../builtins/cellwise';
import type { Span } from '../../core/refusal';
import type { Value } from '../../core/value';
import type { Work } from '../../core/work';
import type { Node } from '../../syntax/tree';
import { awaitWork, isWork, placed, type Machine, type Step } from '../machine/machine';
import { placeOf, type Compiler, type HandOver, type Link } from './compiler';
import { cell, closure, costOf, QUICK_COST, readInto, type Cell, type Operand } from '../machine/operand';

// The plain kinds of step. Branches, loops and calls have files of their own.

/** An expression compiled apart, so that it can be skipped or repeated. With no links, it is quick. */
export interface Block {
  readonly links: readonly Link[];
  readonly result: Operand;
}

export type Task = (args: readonly Value[]) => Value | Work<Value>;

const TASK_COST = 16;

export function compileBlock(compiler: Compiler, build: () => Operand): Block {
  const { links: outerLinks, live } = compiler;
  const links: Link[] = (compiler.links = []);
  const result = build();
  compiler.links = outerLinks;
  compiler.live = live;
  return { links, result };
}

export function linkSteps(links: readonly Link[], last: Step): Step {
  let step = last;
  for (let at = links.length - 1; at >= 0; at--) step = links[at](step);
  return step;
}

export function linkBlock({ links, result }: Block, handOver: HandOver): Step {
  const branch = links.length > 0 ? links[links.length - 1].branch : undefined;
  if (branch?.target !== result) return linkSteps(links, handOver(result));
  return linkSteps(links.slice(0, -1), branch.linkArms(handOver));
}

/** A cell that keeps its value through any call compiled after it. */
export function liveCell(compiler: Compiler, scalar: boolean): Operand {
  return (compiler.live = cell(scalar, compiler.live));
}

/** The same for a loop's progress, which the loop's first step fills in. */
export function liveState<State>(compiler: Compiler): Cell<State> {
  return (compiler.live = { v: undefined as State, below: compiler.live });
}

export function assignStep(machine: Machine, target: Operand, source: Operand, next: Step): Step {
  const { run } = source;
  const cost = source.cost + 1;
  return () => {
    machine.fuel -= cost;
    target.v = run ? run() : source.v;
    return next;
  };
}

/** Has a step work a closure out into a cell, which can then be read any number of times at no cost. */
export function hold(compiler: Compiler, operand: Operand): Operand {
  if (!operand.run) return operand;
  const target = liveCell(compiler, operand.scalar);
  compiler.links.push((next) => assignStep(compiler.machine, target, operand, next));
  return target;
}

/** Holds the operands if together they cost more than one closure may. */
export function affordable(compiler: Compiler, operands: readonly Operand[]): readonly Operand[] {
  return costOf(operands) > QUICK_COST ? operands.map((operand) => hold(compiler, operand)) : operands;
}

/** Compiles nodes whose values are wanted together. */
export function compileAll(compiler: Compiler, nodes: readonly Node[]): readonly Operand[] {
  const operands: Operand[] = [];
  for (let at = 0; at < nodes.length; at++) operands.push(compiler.compile(compiler, nodes[at]));
  return affordable(compiler, operands);
}

function areSame(a: readonly Value[], b: readonly Value[]): boolean {
  for (let at = 0; at < a.length; at++) if (a[at] !== b[at]) return false;
  return true;
}

/** Reads a cell and empties it, so that a long chain of list operations doesn't keep every list that it makes. */
function taking(source: Operand): Operand {
  const take = (): Value => {
    const value = source.v;
    source.v = 0;
    return value;
  };
  return closure(take, source.scalar, 1);
}

/**
 * A step for a task that may take long: whatever touches a list. Where the step is repeated it keeps its last
 * result, so that the `mean(v)` of `sum((v[k] - mean(v))^2, k, 1, len(v))` is worked out once.
 */
export function perform(
  compiler: Compiler,
  operands: readonly Operand[],
  node: Span,
  scalar: boolean,
  task: Task,
): Operand {
  const { machine, repeats } = compiler;
  const place = placeOf(compiler, node);
  const cost = costOf(operands) + TASK_COST;
  const target = liveCell(compiler, scalar);
  let kept: { args: readonly Value[]; value: Value; size: number } | undefined;

  const finish = (args: readonly Value[], value: Value, next: Step): Step => {
    target.v = value;
    if (!repeats) return next;
    let size = cellCount(value);
    for (let at = 0; at < args.length; at++) if (!operands[at].constant) size += cellCount(args[at]);
    const room = machine.keepRoom + (kept?.size ?? 0);
    kept = size <= room ? { args, value, size } : undefined;
    machine.keepRoom = kept ? room - size : room;
    return next;
  };

  compiler.links.push((next) => () => {
    machine.fuel -= cost;
    const args = readInto([], operands);
    if (kept && areSame(args, kept.args)) {
      target.v = kept.value;
      return next;
    }
    try {
      const result = task(args);
      if (!isWork(result)) return finish(args, result, next);
      return awaitWork(machine, result, place, (value) => finish(args, value, next));
    } catch (error) {
      throw placed(error, place);
    }
  });
  return scalar ? target : taking(target);
}

/** A step whose refusals are marked at a place in the line. */
export function stepAt(place: Span | undefined, step: Step): Step {
  return () => {
    try {
      return step();
    } catch (error) {
      throw placed(error, place);
    }
  };
}
