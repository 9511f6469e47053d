import { nearestWhole } from '../core/noise';
import { Refusal } from '../core/refusal';
import {
  describeValue,
  isComplex,
  isList,
  isMatrix,
  type List,
  type Matrix,
  type Value,
} from '../core/value';
import { STRIDE, type Work } from '../core/work';

// In each check, `what` names the argument as the message will start: "The degree".

function wrongKind(what: string, wanted: string, value: Value): Refusal {
  const kind = isComplex(value) ? 'domain' : 'usage';
  return new Refusal(kind, `${what} must be ${wanted}, not ${describeValue(value)}`);
}

export function realArgument(value: Value, what: string): number {
  if (typeof value !== 'number') throw wrongKind(what, 'a real number', value);
  return value;
}

export function finiteArgument(value: Value, what: string): number {
  const x = realArgument(value, what);
  if (!Number.isFinite(x)) throw new Refusal('domain', `${what} must be finite, not ${x}`);
  return x;
}

export function wholeArgument(value: Value, what: string): number {
  const whole = nearestWhole(finiteArgument(value, what));
  if (whole === undefined) throw new Refusal('domain', `${what} must be a whole number`);
  return whole;
}

export function listArgument(value: Value, what: string): List {
  if (!isList(value)) throw wrongKind(what, 'a list', value);
  return value;
}

export function matrixArgument(value: Value, what: string): Matrix {
  if (!isMatrix(value)) throw wrongKind(what, 'a matrix', value);
  return value;
}

function allFiniteReals(list: List, start: number, end: number): boolean {
  for (let at = start; at < end; at++) {
    const x = list[at];
    if (typeof x !== 'number' || x - x !== 0) return false;
  }
  return true;
}

/** A list of finite real numbers that isn't empty. */
export function* dataArgument(value: Value, what: string): Work<readonly number[]> {
  const list = listArgument(value, what);
  if (list.length === 0) throw new Refusal('domain', `${what} is empty`);
  for (let start = 0; start < list.length; start += STRIDE) {
    const end = Math.min(start + STRIDE, list.length);
    if (!allFiniteReals(list, start, end))
      throw new Refusal('domain', `${what} must hold only finite real numbers`);
    yield end - start;
  }
  return list as readonly number[];
}
