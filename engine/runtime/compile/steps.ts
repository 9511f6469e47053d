import type { Span } from '../../core/refusal';
import type { Node } from '../../syntax/tree';
import { placed, type Machine, type Step } from '../machine/machine';
import { cell, costOf, QUICK_COST, type Cell, type Operand } from '../machine/operand';
import type { Compiler, HandOver, Link } from './compiler';

// How steps are put together. Tasks, branches, loops and calls have files of their own.

/** An expression compiled apart, so that it can be skipped or repeated. With no links, it is quick. */
export interface Block {
  readonly links: readonly Link[];
  readonly result: Operand;
}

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
function affordable(compiler: Compiler, operands: readonly Operand[]): readonly Operand[] {
  return costOf(operands) > QUICK_COST ? operands.map((operand) => hold(compiler, operand)) : operands;
}

/** Compiles nodes whose values are wanted together. */
export function compileAll(compiler: Compiler, nodes: readonly Node[]): readonly Operand[] {
  const operands: Operand[] = [];
  for (let at = 0; at < nodes.length; at++) operands.push(compiler.compile(compiler, nodes[at]));
  return affordable(compiler, operands);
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
