import { MAX_LIST_LENGTH, MAX_SERIES_TERMS } from '../core/limits';
import { nearestWhole, nearlyEqual } from '../core/noise';
import { Refusal } from '../core/refusal';
import type { Value } from '../core/value';
import { decimalUnits, fewestPlaces, LAST_EXACT_POWER, fromDecimal } from '../numerics/real/decimal';
import { finiteArgument, wholeArgument } from './arguments';

/** The values that an index takes: the nth is (first + n·stride)/scale, counting from 0. */
export interface Range {
  readonly first: number;
  readonly stride: number;
  readonly scale: number;
  readonly count: number;
}

function endOfSeries(value: Value, what: string): number {
  const whole = wholeArgument(value, what);
  if (!Number.isSafeInteger(Math.abs(whole) + MAX_SERIES_TERMS)) {
    throw new Refusal(
      'limit',
      `${what} is too large: a series has at most 1,000,000 terms, with an index below 9e15`,
    );
  }
  return whole;
}

/** An infinite series gets as many terms as any series may have. */
export function seriesRange(from: Value, to: Value): Range {
  const first = endOfSeries(from, 'The first index');
  const count =
    to === Infinity ? MAX_SERIES_TERMS : Math.max(0, endOfSeries(to, 'The last index') - first + 1);
  if (count > MAX_SERIES_TERMS) {
    throw new Refusal('limit', 'A series has at most 1,000,000 terms', {
      hint: 'End it at inf for its limit.',
    });
  }
  return { first, stride: 1, scale: 1, count };
}

function countSteps(from: number, to: number, step: number): number {
  const exact = (to - from) / step;
  const nearest = Math.round(exact);
  // The first test forgives a rounded step, and the second a `from` far larger than the step.
  const endsOnStep = nearlyEqual(exact, nearest) || nearlyEqual(from + nearest * step, to);
  return endsOnStep ? nearest : Math.floor(exact);
}

export function sequenceRange(fromValue: Value, toValue: Value, stepValue: Value = 1): Range {
  const from = finiteArgument(fromValue, 'The start');
  const to = finiteArgument(toValue, 'The end');
  const step = finiteArgument(stepValue, 'The step');
  if (step === 0) throw new Refusal('domain', "The step can't be 0");
  const count = Math.max(0, countSteps(from, to, step) + 1);
  if (count > MAX_LIST_LENGTH) throw new Refusal('limit', 'A list holds at most 100,000 values');

  // Short decimals count in whole units of their last place, so that -0.3 and three steps of 0.1 make 0.
  const places = Math.max(0, fewestPlaces(step), from === 0 ? 0 : fewestPlaces(from));
  if (places <= LAST_EXACT_POWER) {
    const first = decimalUnits(from, places);
    const stride = decimalUnits(step, places);
    const isExact = Number.isSafeInteger(Math.abs(first) + count * Math.abs(stride));
    if (isExact) return { first, stride, scale: fromDecimal(1, places), count };
  }
  // Counting in steps from 0 makes -π to π pass through 0 itself.
  const stepsFromZero = from * to < 0 ? nearestWhole(from / step) : undefined;
  if (stepsFromZero) return { first: stepsFromZero, stride: 1, scale: 1 / step, count };
  return { first: from, stride: step, scale: 1, count };
}
