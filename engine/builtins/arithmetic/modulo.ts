import { nearestWhole, nearlyEqual } from '../../core/noise';
import { Refusal } from '../../core/refusal';
import type { Environment } from '../../core/settings';
import type { Scalar } from '../../core/value';
import { decimalUnits, fewestPlaces, fromDecimal } from '../../numerics/real/decimal';
import { realArgument } from '../arguments';
import { checked, DIVISION_BY_ZERO } from './warnings';

const { isSafeInteger, MAX_SAFE_INTEGER } = Number;

/** A dividend past 2^53 has been rounded; up to this quotient, ten digits of the remainder survive that. */
const LARGEST_ROUNDED_QUOTIENT = 1e5;
/** Past this, a divisor that has been rounded leaves no digit of the remainder. */
const LARGEST_QUOTIENT = 1e15;

function remainder(a: number, b: number): number {
  const rest = a % b;
  return rest !== 0 && rest < 0 !== b < 0 ? rest + b : rest + 0;
}

function lostRemainder(): Refusal {
  return new Refusal('domain', 'The number is too large for mod: its remainder is lost in rounding', {
    hint: 'Whole numbers are exact below 2^53, about 9e15.',
  });
}

/** Exact for short decimals, such as 5.3 mod 1; NaN for other numbers. */
function decimalRemainder(a: number, b: number): number {
  const places = Math.max(fewestPlaces(a), fewestPlaces(b));
  if (Number.isNaN(places)) return NaN;
  const aUnits = decimalUnits(a, places);
  const bUnits = decimalUnits(b, places);
  return isSafeInteger(aUnits) && isSafeInteger(bUnits)
    ? fromDecimal(remainder(aUnits, bUnits), -places)
    : NaN;
}

function inexactRemainder(a: number, b: number): number {
  const quotient = Math.round(a / b);
  if (Math.abs(a) > MAX_SAFE_INTEGER && Math.abs(quotient) > LARGEST_ROUNDED_QUOTIENT) throw lostRemainder();
  const decimal = decimalRemainder(a, b);
  if (!Number.isNaN(decimal)) return decimal;
  if (Math.abs(quotient) > LARGEST_QUOTIENT && !isSafeInteger(b)) throw lostRemainder();
  return nearlyEqual(a, quotient * b) ? 0 : remainder(a, b);
}

/** The remainder, with the divisor's sign. */
export function moduloOfReals(a: number, b: number, env: Environment): Scalar {
  if (b === 0) {
    env.warn(DIVISION_BY_ZERO);
    return NaN;
  }
  if (isSafeInteger(a) && isSafeInteger(b)) return remainder(a, b);
  if (a === 0 || !Number.isFinite(a) || !Number.isFinite(b)) return checked(remainder(a, b), env, a, b);
  return inexactRemainder(nearestWhole(a) ?? a, nearestWhole(b) ?? b);
}

export function modulo(a: Scalar, b: Scalar, env: Environment): Scalar {
  return moduloOfReals(realArgument(a, 'Each side of mod'), realArgument(b, 'Each side of mod'), env);
}
