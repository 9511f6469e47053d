import { productError } from '../matrix/rounding';
import { decimalUnits, fewestPlaces, powerOfTen } from '../real/decimal';

/** 10^22 is the last power of ten that a double holds exactly. */
const MOST_PLACES = 22;

function remainderOf(x: number): number {
  if (Number.isInteger(x)) return 0;
  const places = fewestPlaces(x);
  if (!(places <= MOST_PLACES)) return NaN;
  const power = powerOfTen(places);
  return (decimalUnits(x, places) - x * power - productError(x, power)) / power;
}

/** What each double lacks of the decimal that was typed for it; nothing unless all are such decimals. */
export function decimalRemainders(values: readonly number[]): number[] | undefined {
  const remainders = values.map(remainderOf);
  return remainders.some(Number.isNaN) ? undefined : remainders;
}
