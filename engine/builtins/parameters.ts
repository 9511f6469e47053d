import { Refusal } from '../core/refusal';
import type { Value } from '../core/value';
import type { Work } from '../core/work';
import { dataArgument, finiteArgument, wholeArgument } from './arguments';

// The checks that statistics adds to those in `arguments.ts`. A good value passes without a further call.

export function refuseRange(value: Value, what: string, range: string): never {
  finiteArgument(value, what);
  throw new Refusal('domain', `${what} must be ${range}`);
}

export function positiveArgument(value: Value, what: string): number {
  if (typeof value === 'number' && value > 0 && value < Infinity) return value;
  return refuseRange(value, what, 'greater than 0');
}

export function nonNegativeArgument(value: Value, what: string): number {
  if (typeof value === 'number' && value >= 0 && value < Infinity) return value;
  return refuseRange(value, what, '0 or more');
}

export function countArgument(value: Value, what: string): number {
  return nonNegativeArgument(wholeArgument(value, what), what);
}

export function probabilityArgument(value: Value, what: string): number {
  // 0.1 · 3 / 0.3 is a hair over 1.
  if (typeof value === 'number' && value >= 0 && value <= 1 + 1e-15) return value < 1 ? value : 1;
  return refuseRange(value, what, 'from 0 to 1');
}

/** Data that is long enough to have a spread. */
export function* sampleArgument(value: Value, what: string): Work<readonly number[]> {
  const data = yield* dataArgument(value, what);
  if (data.length < 2) throw new Refusal('domain', `${what} must have at least 2 values`);
  return data;
}

export function checkSameLength(first: readonly number[], second: readonly number[], what: string): void {
  if (first.length !== second.length) {
    throw new Refusal('usage', `${what} must be the same length, not ${first.length} and ${second.length}`);
  }
}
