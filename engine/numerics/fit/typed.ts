import { decimalUnits, fewestPlaces, LAST_EXACT_POWER, powerOfTen } from '../real/decimal';
import { productError } from '../real/error-free';

function remainderOf(x: number): number {
  if (Number.isInteger(x)) return 0;
  const places = fewestPlaces(x);
  if (!(places <= LAST_EXACT_POWER)) return NaN;
  const power = powerOfTen(places);
  return (decimalUnits(x, places) - x * power - productError(x, power)) / power;
}

/** What each double lacks of the decimal that was typed for it; nothing unless all are such decimals. */
export function decimalRemainders(values: readonly number[]): number[] | undefined {
  const remainders = values.map(remainderOf);
  return remainders.some(Number.isNaN) ? undefined : remainders;
}
