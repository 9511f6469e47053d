import type { Work } from '../../core/work';
import { decimalSum, decimalUnits, fromDecimal, lastPlace } from '../real/decimal';
import { inStrides, listInStrides } from '../strides';

/** Reading a value as a decimal costs this many passes of a simple loop. */
const DECIMAL_FUEL = 8;

/** a − b, where 1000000.2 − 1000000.1 is 0.1 to the last digit. */
export function difference(a: number, b: number): number {
  const decimal = Math.abs(a - b) < 0.01 * Math.abs(a) ? decimalSum(a, -b) : NaN;
  return Number.isNaN(decimal) ? a - b : decimal;
}

/**
 * Each value less its partner, or less one number; `size` is the largest of them all. They are subtracted as
 * the decimals that were typed only if all are such decimals, so computed data keeps every bit.
 */
export function* differences(
  values: readonly number[],
  partners: readonly number[] | number,
  size: number,
): Work<number[]> {
  const places = lastPlace(size || 1);
  const shared = typeof partners === 'number';
  const sharedUnits = shared ? decimalUnits(partners, places) : NaN;
  const result: number[] = [];
  const subtractDecimals = (start: number, end: number): void => {
    for (let at = start; at < end; at++) {
      const units =
        decimalUnits(values[at], places) - (shared ? sharedUnits : decimalUnits(partners[at], places));
      if (units !== units) return;
      result.push(fromDecimal(units, -places));
    }
  };
  yield* inStrides(values.length, subtractDecimals, DECIMAL_FUEL);
  if (result.length === values.length) return result;
  return yield* listInStrides(values.length, (at) => values[at] - (shared ? partners : partners[at]));
}
