import { nearlyEqual } from '../../core/noise';
import { decimalSum } from './decimal';

const { isSafeInteger } = Number;

/** a + b, rid of the rounding noise that is laid bare when leading digits cancel. */
export function cleanSum(a: number, b: number): number {
  const sum = a + b;
  const share = sum / (a - b);
  const cancels = share * share < 0.2;
  if (!cancels || sum === 0 || (isSafeInteger(a) && isSafeInteger(b))) return sum;
  const decimal = decimalSum(a, b);
  if (decimal === decimal) return decimal;
  return nearlyEqual(a, -b) ? 0 : sum;
}

/** ±1 for a number that only rounding keeps from it, where a logarithm or an arccosine would show the gap. */
export function snapToOne(x: number): number {
  const gap = x * x - 1;
  if (gap * gap > 1e-28) return x;
  const one = x < 0 ? -1 : 1;
  return cleanSum(x, -one) === 0 ? one : x;
}
