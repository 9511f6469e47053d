import type { Range } from '../../builtins/ranges';
import type { Span } from '../../core/refusal';
import type { Answer, Value } from '../../core/value';
import type { CallNode } from '../../syntax/tree';
import { TANK, type Machine, type Step } from '../machine/machine';
import { costOf, read, readInto, type Cell, type Operand } from '../machine/operand';
import { placeOf, type Compiler } from './compiler';
import type { Delivery } from './details';
import { compileTerm, type Term } from './loops';
import { compileAll, linkSteps, liveCell, liveState, stepAt } from './steps';

/** Takes a loop's terms one by one. */
export interface Collector {
  /** True once no more terms are wanted. */
  add(term: Value): boolean;
  addRange?(term: () => Value, index: Cell, first: number, last: number): void;
  finish(overflowed?: boolean): Answer;
}

/** One run of a loop. It lives in a cell, because a recursion may start the same loop again before it ends. */
export interface Pass {
  readonly range: Range;
  readonly collector: Collector;
  done: number;
}

interface LoopPlan<State extends Pass> {
  /** Starts a run, given the arguments after the index. */
  begin(args: readonly Value[]): State;
  term(state: Cell<State>): Operand;
  end(pass: State): Answer;
  /** Asked once the term is compiled. */
  givesScalar(): boolean;
}

interface Loop {
  readonly machine: Machine;
  readonly state: Cell<Pass>;
  readonly term: Term;
  readonly place: Span | undefined;
  readonly finish: Step;
}

const START_COST = 32;
const FIRST_BATCH = 4;

/** Takes the terms before the `stop`th, and says whether the collector wants more. */
function takeTerms(pass: Pass, index: Operand, run: () => Value, stop: number): boolean {
  const { first, stride, scale } = pass.range;
  const { collector, done } = pass;
  pass.done = stop;
  if (collector.addRange) collector.addRange(run, index, first + done, first + stop - 1);
  else {
    for (let at = done; at < stop; at++) {
      index.v = (first + at * stride) / scale;
      if (collector.add(run())) return false;
    }
  }
  return true;
}

/** Each step takes a batch of terms. Batches grow until one spends about a tank of fuel. */
function quickLoop({ machine, state, term: { index, result }, place, finish }: Loop): Step {
  const run = result.run ?? ((): Value => result.v);
  let batch = FIRST_BATCH;
  const loop: Step = stepAt(place, () => {
    const pass = state.v;
    const { fuel } = machine;
    const count = Math.min(batch, pass.range.count - pass.done);
    const wantsMore = takeTerms(pass, index, run, pass.done + count);
    machine.fuel -= count * (result.cost + 1);
    if (!wantsMore || pass.done === pass.range.count) return finish;
    batch = Math.min(2 * batch, Math.ceil((count * TANK) / (fuel - machine.fuel)));
    return loop;
  });
  return loop;
}

/** One step sets the index, the term's own steps follow, and one more collects its value. */
function steppedLoop({ machine, state, term, place, finish }: Loop): Step {
  const head: Step = () => {
    const { range, done } = state.v;
    if (done >= range.count) return finish;
    term.index.v = (range.first + done * range.stride) / range.scale;
    return body;
  };
  const tail = stepAt(place, () => {
    const pass = state.v;
    machine.fuel -= term.result.cost + 2;
    pass.done++;
    return pass.collector.add(read(term.result)) ? finish : head();
  });
  const body = linkSteps(term.links, tail);
  return head;
}

/** Compiles `name(term, index, from, to, …)`. */
export function compileCountedLoop<State extends Pass>(
  compiler: Compiler,
  node: CallNode,
  delivery: Delivery,
  plan: LoopPlan<State>,
): Operand {
  const { machine } = compiler;
  const place = placeOf(compiler, node);
  const bounds = compileAll(compiler, node.operands.slice(2));
  const { live } = compiler;
  const state = liveState<State>(compiler);
  const term = compileTerm(compiler, node, () => plan.term(state));
  compiler.live = live;
  const target = liveCell(compiler, plan.givesScalar());
  const cost = costOf(bounds) + START_COST;

  compiler.links.push((next) => {
    const finish = stepAt(place, () => {
      target.v = delivery.take(plan.end(state.v));
      return next;
    });
    const loop = (term.links.length > 0 ? steppedLoop : quickLoop)({ machine, state, term, place, finish });
    return stepAt(place, () => {
      machine.fuel -= cost;
      state.v = plan.begin(readInto([], bounds));
      return loop;
    });
  });
  return target;
}
