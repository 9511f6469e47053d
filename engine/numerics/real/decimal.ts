import { nearlyEqual } from '../../core/noise';

// A double that was typed as a decimal of up to 15 digits still tells which decimal that was.

const { floor, log10, round } = Math;

const DECIMAL_DIGITS = 15;
const NOT_DECIMAL = NaN;
/** 10^22 is the last power of ten that a double holds exactly. */
export const LAST_EXACT_POWER = 22;
const SMALLEST_POWER = -324;
const LARGEST_POWER = 308;
/** Parsed, because `10 ** n` is a bit out on some engines. */
const POWERS_OF_TEN = Array.from({ length: LARGEST_POWER - SMALLEST_POWER + 1 }, (_, at) =>
  Number(`1e${SMALLEST_POWER + at}`),
);

export function powerOfTen(exponent: number): number {
  if (exponent > LARGEST_POWER) return Infinity;
  return exponent < SMALLEST_POWER ? 0 : POWERS_OF_TEN[exponent - SMALLEST_POWER];
}

/** `x` with its decimal point moved right, to within rounding. */
function shiftPoint(x: number, places: number): number {
  if (places > 300) return shiftPoint(x * 1e300, places - 300);
  return places < 0
    ? x / POWERS_OF_TEN[-places - SMALLEST_POWER]
    : x * POWERS_OF_TEN[places - SMALLEST_POWER];
}

/** The double nearest to `whole` × 10^`exponent`. */
export function fromDecimal(whole: number, exponent: number): number {
  const exact = exponent <= LAST_EXACT_POWER && exponent >= -LAST_EXACT_POWER;
  return exact ? shiftPoint(whole, exponent) : Number(`${whole}e${exponent}`);
}

/** The decimal place of the 15th digit of a finite `x` that isn't 0. */
export function lastPlace(x: number): number {
  const size = x < 0 ? -x : x;
  const exponent = floor(log10(size));
  // The logarithm of 999999999999999 rounds up to 15.
  return DECIMAL_DIGITS - exponent - (size < POWERS_OF_TEN[exponent - SMALLEST_POWER] ? 0 : 1);
}

/**
 * `x` in units of that decimal place, or NaN unless it is a whole number of them. Where the last three digits
 * are zeros, `x` may miss by rounding, as 100.1 + 200.2 misses 300.3.
 */
export function decimalUnits(x: number, places: number): number {
  const shifted = shiftPoint(x, places);
  const whole = round(shifted);
  if (whole % 1000 === 0 && nearlyEqual(x, fromDecimal(whole, -places))) return whole;
  const miss = shifted - whole;
  // Three roundings, squared. Most numbers fail this cheap test, and skip the exact one.
  return miss * miss <= 1.2e-31 * whole * whole && fromDecimal(whole, -places) === x ? whole : NOT_DECIMAL;
}

/** The fewest decimal places that write `x`, or NaN if it takes over 15 digits. */
export function fewestPlaces(x: number): number {
  let places = lastPlace(x);
  let units = decimalUnits(x, places);
  for (; units % 10 === 0; units /= 10) places--;
  return Number.isNaN(units) ? NaN : places;
}

/** The exact sum of two decimals of up to 15 digits and like size; NaN if either is no such decimal. */
export function decimalSum(a: number, b: number): number {
  const aPlaces = lastPlace(a);
  const aUnits = decimalUnits(a, aPlaces);
  if (aUnits !== aUnits) return aUnits;
  const bPlaces = lastPlace(b);
  const bUnits = decimalUnits(b, bPlaces);
  if (bUnits !== bUnits) return bUnits;
  const places = aPlaces > bPlaces ? aPlaces : bPlaces;
  return fromDecimal(shiftPoint(aUnits, places - aPlaces) + shiftPoint(bUnits, places - bPlaces), -places);
}

/** Rounds by the first 15 digits of `x`, halves away from zero, so that 1.005 gives 1.01. */
export function roundToPlaces(x: number, places: number): number {
  if (x === 0 || x - x !== 0) return x;
  if (x < 0) return 0 - roundToPlaces(-x, places);
  const shifted = x * powerOfTen(places);
  const nearest = round(shifted);
  const clearOfTie = shifted < 1e12 && shifted - nearest < 0.49 && nearest - shifted < 0.49;
  if (clearOfTie) return nearest === 0 ? 0 : fromDecimal(nearest, -places);
  const dropped = lastPlace(x) - places;
  if (dropped > DECIMAL_DIGITS) return 0;
  if (dropped < -1) return x;
  const step = dropped > 0 ? powerOfTen(dropped) : 1;
  const units = round(shiftPoint(x, dropped > 0 ? places + dropped : places));
  return fromDecimal(round(units / step), -places);
}

/** The decimal of up to 13 digits that `x` is but for rounding; `x` itself if there is none. */
export function tidy(x: number): number {
  if (x === 0 || x - x !== 0) return x;
  const short = roundToPlaces(x, lastPlace(x) - 2);
  return nearlyEqual(x, short) ? short : x;
}
