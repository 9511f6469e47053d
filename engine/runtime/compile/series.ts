import { cleanProduct } from '../../builtins/arithmetic/product';
import { applyOperator, BINARY_OPERATORS } from '../../builtins/operators';
import { seriesRange } from '../../builtins/ranges';
import { Refusal } from '../../core/refusal';
import { describeValue, isScalar, type Answer, type Scalar, type Value } from '../../core/value';
import { isFiniteScalar, OVERFLOW } from '../../core/warnings';
import { createSeries } from '../../numerics/series/accumulators';
import type { Peek } from '../../numerics/series/outlook';
import type { CallNode } from '../../syntax/tree';
import type { Machine } from '../machine/machine';
import { closure, failing, read, type Cell, type Operand } from '../machine/operand';
import { SERIES_ARGUMENTS } from '../vocabulary';
import { findBinding, placeOf, type Compiler } from './compiler';
import { compileCountedLoop, type Pass } from './counted-loop';
import type { Delivery } from './details';
import { termMentions } from './loops';
import { hold } from './steps';
import { perform } from './tasks';

interface SeriesPass extends Pass {
  readonly isSum: boolean;
  readonly infinite: boolean;
  /** The running total by the language's own operator, kept only where the terms may be lists or matrices. */
  total: Value;
  readonly overflowsBefore: number;
  readonly warningsBefore: number;
}

/** `sum(a, b, c, d)` could be four values, or a series whose term doesn't use its index. */
function isAmbiguous(compiler: Compiler, node: CallNode): boolean {
  const index = node.binds as string;
  const hasValue =
    findBinding(compiler, index) || (index !== 'i' && compiler.workspace.kindOf(index) === 'value');
  return Boolean(hasValue) && !termMentions(node, index);
}

function ambiguity({ name, binds }: CallNode): Refusal {
  return new Refusal('usage', `This ${name} could be of four values or over the index '${binds}'`, {
    hint: `For four values write ${name}([a, b, c, d]); for a series, use an index that isn't defined.`,
  });
}

/** For `sum(k^2, k, 1)`, where "Unknown name 'k'" wouldn't name the cause. */
export function miscountedSeries(compiler: Compiler, node: CallNode): Refusal | undefined {
  const [, index] = node.operands;
  if (node.binds || (node.name !== 'sum' && node.name !== 'prod') || index?.kind !== 'name') return undefined;
  if (findBinding(compiler, index.name) || compiler.workspace.kindOf(index.name)) return undefined;
  if (!termMentions(node, index.name)) return undefined;
  const kind = node.open && node.operands.length < SERIES_ARGUMENTS ? 'unfinished' : 'usage';
  return new Refusal(kind, `A series takes 4 arguments: ${node.name}(term, ${index.name}, from, to)`);
}

/** Keeps a running total of terms that may be lists or matrices, and passes on only those that are numbers. */
function divertCollections(
  compiler: Compiler,
  node: CallNode,
  state: Cell<SeriesPass>,
  term: Operand,
): Operand {
  const operator = BINARY_OPERATORS[node.name === 'sum' ? '+' : '*'];
  const held = hold(compiler, term);
  const before = closure(() => state.v.total, false, 1);
  const after = perform(compiler, [before, held], node, false, (args) => {
    if (!state.v.infinite || isScalar(args[1])) return applyOperator(operator, args, compiler.machine);
    throw new Refusal(
      'usage',
      `A term of an infinite series must be a number, not ${describeValue(args[1])}`,
    );
  });
  const divert = (): Value => {
    state.v.total = read(after);
    return isScalar(held.v) ? held.v : 1;
  };
  return closure(divert, true, 2);
}

/** Works a term out ahead of its turn. Nothing that goes wrong out there concerns the user. */
function peekAt(machine: Machine, index: Operand, term: Operand): Peek {
  return (at) => {
    const { overflows } = machine;
    index.v = at;
    machine.fuel -= term.cost + 1;
    machine.muted++;
    try {
      return read(term) as Scalar;
    } catch (error) {
      if (error instanceof Refusal) return NaN;
      throw error;
    } finally {
      machine.muted--;
      machine.overflows = overflows;
    }
  };
}

function beginSeries(machine: Machine, isSum: boolean, from: Value, to: Value, peek?: Peek): SeriesPass {
  const range = seriesRange(from, to);
  const infinite = to === Infinity;
  return {
    done: 0,
    range,
    collector: createSeries(isSum ? 'sum' : 'product', infinite, range.first, machine, peek),
    isSum,
    infinite,
    total: isSum ? 0 : 1,
    overflowsBefore: machine.overflows,
    warningsBefore: machine.warnings.length,
  };
}

function endSeries(machine: Machine, pass: SeriesPass): Answer {
  const { warnings } = machine;
  const overflowed = machine.overflows > pass.overflowsBefore;
  const answer = pass.collector.finish(overflowed);
  if (!isScalar(pass.total)) return { ...answer, value: pass.total };
  const total = answer.value as Scalar;
  if (pass.infinite && !isFiniteScalar(total)) machine.warn(OVERFLOW);
  else if (pass.infinite && warnings.includes(OVERFLOW, pass.warningsBefore)) {
    // The accumulator was told of the overflow, and found that the series had converged before it.
    warnings.splice(warnings.indexOf(OVERFLOW), 1);
  }
  if (pass.isSum || typeof total === 'number') return answer;
  return { ...answer, value: cleanProduct(total, 1, 1, pass.done) };
}

/** `sum(term, k, from, to)` and `prod`. */
export function compileSeries(compiler: Compiler, node: CallNode, delivery: Delivery): Operand {
  if (isAmbiguous(compiler, node)) return failing(() => ambiguity(node), placeOf(compiler, node));
  let isOfNumbers = true;
  let peek: Peek | undefined;
  return compileCountedLoop<SeriesPass>(compiler, node, delivery, {
    begin: (args) => beginSeries(compiler.machine, node.name === 'sum', args[0], args[1], peek),
    term: (state) => {
      const term = compiler.compile(compiler, node.operands[0]);
      isOfNumbers = term.scalar;
      // A term with steps holds a loop or a recursion, which may take for ever at a far index.
      const index = findBinding(compiler, node.binds as string) as Operand;
      if (isOfNumbers && compiler.links.length === 0) peek = peekAt(compiler.machine, index, term);
      return isOfNumbers ? term : divertCollections(compiler, node, state, term);
    },
    end: (pass) => endSeries(compiler.machine, pass),
    givesScalar: () => isOfNumbers,
  });
}
