import { STRIDE, type Work } from '../../core/work';
import { decimalSum } from '../real/decimal';
import { listInStrides } from './strides';

const DECIMAL_FUEL = 16;

/** a − b as the decimals that were typed; NaN where digits cancel and either is no such decimal. */
function decimalDifference(a: number, b: number): number {
  const plain = a - b;
  const share = plain / a;
  const cancels = share !== 0 && share < 0.01 && share > -0.01;
  return cancels && (a % 1 !== 0 || b % 1 !== 0 || a * a > 1e32) ? decimalSum(a, -b) : plain;
}

/** a − b, where 1000000.2 − 1000000.1 is 0.1 to the last digit. */
export function difference(a: number, b: number): number {
  const decimal = decimalDifference(a, b);
  return Number.isNaN(decimal) ? a - b : decimal;
}

/** Each value less its partner. They are read as decimals only if all can be: computed data stays binary. */
export function* differences(values: readonly number[], partner: (at: number) => number): Work<number[]> {
  const result: number[] = [];
  const subtractDecimals = (start: number, end: number): boolean => {
    for (let at = start; at < end; at++) {
      result[at] = decimalDifference(values[at], partner(at));
      if (Number.isNaN(result[at])) return false;
    }
    return true;
  };
  let decimal = true;
  for (let start = 0; decimal && start < values.length; start += STRIDE / DECIMAL_FUEL) {
    const end = Math.min(start + STRIDE / DECIMAL_FUEL, values.length);
    decimal = subtractDecimals(start, end);
    yield (end - start) * DECIMAL_FUEL;
  }
  return decimal ? result : yield* listInStrides(values.length, (at) => values[at] - partner(at));
}
