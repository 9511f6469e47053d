import { cellCount } from '../../builtins/cellwise';
import type { Span } from '../../core/refusal';
import type { Value } from '../../core/value';
import { isWork, type Work } from '../../core/work';
import { awaitWork, placed, type Machine, type Step } from '../machine/machine';
import { closure, costOf, readInto, type Operand } from '../machine/operand';
import { placeOf, type Compiler } from './compiler';
import { liveCell } from './steps';

/** Whatever touches a list: it gives a value at once where the list is short, and work where it is long. */
type Task = (args: readonly Value[]) => Value | Work<Value>;

interface Kept {
  readonly args: readonly Value[];
  readonly value: Value;
  readonly size: number;
  readonly wasMuted: boolean;
}

const TASK_COST = 32;

/** Keeps a result in place of the one before it, if the machine has room for its values. */
function keep(
  machine: Machine,
  before: Kept | undefined,
  operands: readonly Operand[],
  args: readonly Value[],
  value: Value,
): Kept | undefined {
  let size = cellCount(value);
  for (let at = 0; at < args.length; at++) if (!operands[at].constant) size += cellCount(args[at]);
  machine.keepRoom += before ? before.size : 0;
  if (size > machine.keepRoom) return undefined;
  machine.keepRoom -= size;
  return { args, value, size, wasMuted: machine.muted > 0 };
}

function stillHolds(machine: Machine, kept: Kept, args: readonly Value[]): boolean {
  for (let at = 0; at < args.length; at++) if (args[at] !== kept.args[at]) return false;
  return !kept.wasMuted || machine.muted > 0;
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
  let kept: Kept | undefined;

  compiler.links.push((next) => {
    const finish = (args: readonly Value[], value: Value): Step => {
      target.v = value;
      if (repeats) kept = keep(machine, kept, operands, args, value);
      return next;
    };
    return () => {
      machine.fuel -= cost;
      const args = readInto([], operands);
      if (kept && stillHolds(machine, kept, args)) {
        target.v = kept.value;
        return next;
      }
      try {
        const result = task(args);
        return isWork(result)
          ? awaitWork(machine, result, place, (value) => finish(args, value))
          : finish(args, result);
      } catch (error) {
        throw placed(error, place);
      }
    };
  });
  return scalar ? target : taking(target);
}
