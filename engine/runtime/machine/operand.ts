import type { Refusal, Span } from '../../core/refusal';
import { isScalar, type Value } from '../../core/value';
import { placed } from './machine';

/** Holds a parameter, an index, a result or a loop's progress. The cells in use are linked through `below`. */
export interface Cell<Content = unknown> {
  v: Content;
  readonly below: Cell | undefined;
}

/**
 * What an expression compiles to: a constant, a cell that a step fills, or a closure. All three have one layout,
 * so that whoever needs the value writes `run ? run() : v` and pays for a call only where there is work to do.
 * A closure is read exactly once each time that its place in the program is reached.
 */
export interface Operand extends Cell<Value> {
  readonly run: (() => Value) | undefined;
  readonly constant: boolean;
  /** It is sure to be one number, real or complex, so nothing done with it can take long. */
  readonly scalar: boolean;
  /** The fuel that reading it takes, which also bounds how deep its closures nest. */
  readonly cost: number;
}

/** The most that one closure may cost, with all that it calls. */
export const QUICK_COST = 500;

export function constant(value: Value): Operand {
  const scalar = typeof value === 'number' || isScalar(value);
  return { v: value, below: undefined, run: undefined, constant: true, scalar, cost: 0 };
}

export function closure(run: () => Value, scalar: boolean, cost: number): Operand {
  return { v: 0, below: undefined, run, constant: false, scalar, cost };
}

export function cell(scalar: boolean, below?: Cell): Operand {
  return { v: 0, below, run: undefined, constant: false, scalar, cost: 0 };
}

export function read(operand: Operand): Value {
  return operand.run ? operand.run() : operand.v;
}

export function readInto(values: Value[], operands: readonly Operand[]): Value[] {
  for (let at = 0, count = operands.length; at < count; at++) {
    const operand = operands[at];
    values[at] = operand.run ? operand.run() : operand.v;
  }
  return values;
}

export function costOf(operands: readonly Operand[]): number {
  let cost = operands.length;
  for (let at = 0; at < operands.length; at++) cost += operands[at].cost;
  return cost;
}

export function allAre(operands: readonly Operand[], trait: 'constant' | 'scalar'): boolean {
  for (let at = 0; at < operands.length; at++) if (!operands[at][trait]) return false;
  return true;
}

/** A mistake is refused when it is reached, not when it is compiled, so a branch not taken does no harm. */
export function failing(refuse: () => Refusal, place: Span | undefined): Operand {
  const fail = (): never => {
    throw placed(refuse(), place);
  };
  return closure(fail, true, 1);
}
