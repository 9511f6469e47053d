import { nearestWhole, nearlyEqual } from '../../core/noise';
import { Refusal } from '../../core/refusal';
import type { Environment } from '../../core/settings';
import type { Scalar, Value } from '../../core/value';
import { checked, DIVISION_BY_ZERO } from '../../core/warnings';
import { cleanSum } from '../../numerics/real/clean-sum';
import { decimalUnits, fromDecimal, lastPlace, tidy } from '../../numerics/real/decimal';
import { multiplyModulo, powerModulo } from '../../numerics/whole/modular';
import { realArgument } from '../arguments';
import { mapBinary } from '../mapping';
import { power, powerOfReals } from './power';

const { abs, round } = Math;
const { isSafeInteger, MAX_SAFE_INTEGER } = Number;

/** A dividend past 2^53 has been rounded; up to this quotient, ten digits of the remainder survive that. */
const LARGEST_ROUNDED_QUOTIENT = 1e5;
/** Past this, a divisor that has been rounded leaves no digit of the remainder. */
const LARGEST_QUOTIENT = 1e15;
const LARGEST_CHEAP_EXPONENT = 1_000;
const FUEL_FOR_LARGE_POWER = 300;

function remainder(a: number, b: number): number {
  const rest = a % b;
  return rest !== 0 && rest < 0 !== b < 0 ? rest + b : rest + 0;
}

function lostRemainder(): Refusal {
  return new Refusal('domain', 'The number is too large for mod: its remainder is lost in rounding', {
    hint: 'Whole numbers are exact below 2^53, about 9e15.',
  });
}

/** Exact for decimals of up to 15 digits, as in 5.3 mod 1; undefined for others. `a` is the larger in size. */
function decimalRemainder(a: number, b: number): number | undefined {
  const places = lastPlace(b);
  const divisor = decimalUnits(abs(b), places);
  if (divisor !== divisor) return undefined;
  const ownPlaces = lastPlace(a);
  const dividend = decimalUnits(abs(a), ownPlaces);
  if (dividend !== dividend) return undefined;
  const rest = multiplyModulo(dividend % divisor, powerModulo(10, places - ownPlaces, divisor), divisor);
  return fromDecimal(remainder(a < 0 ? -rest : rest, b < 0 ? -divisor : divisor), -places);
}

/** An exact divisor promises a remainder that is right to its last digit, which takes a round dividend. */
function survivesRounding(a: number, b: number): boolean {
  return abs(a / b) <= LARGEST_ROUNDED_QUOTIENT && (!isSafeInteger(b) || a % 1e6 === 0);
}

function inexactRemainder(a: number, b: number): number {
  const quotient = abs(a / b);
  if (abs(a) > MAX_SAFE_INTEGER && !survivesRounding(a, b)) throw lostRemainder();
  const decimal = quotient >= 1 ? decimalRemainder(a, b) : undefined;
  if (decimal !== undefined) return decimal;
  if (quotient > LARGEST_QUOTIENT && !isSafeInteger(b)) throw lostRemainder();
  if (nearlyEqual(a, round(a / b) * b)) return 0;
  return quotient < 1 && a < 0 !== b < 0 ? tidy(cleanSum(a, b)) : remainder(a, b);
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

/** Takes a base, an exponent and a divisor. For whole numbers it is exact, however large the power. */
export function moduloOfPower(args: readonly Value[], env: Environment): Scalar {
  const base = args[0] as number;
  const exponent = args[1] as number;
  const divisor = args[2] as number;
  const areWhole = isSafeInteger(base) && isSafeInteger(exponent) && isSafeInteger(divisor);
  if (!areWhole || exponent < 0 || divisor === 0) {
    return modulo(mapBinary(base, exponent, powerOfReals, power, env) as Scalar, divisor, env);
  }
  const size = abs(divisor);
  if (exponent > LARGEST_CHEAP_EXPONENT) env.spend(FUEL_FOR_LARGE_POWER);
  return remainder(powerModulo(remainder(base, size), exponent, size), divisor);
}

export function modulo(a: Scalar, b: Scalar, env: Environment): Scalar {
  return moduloOfReals(realArgument(a, 'Each side of mod'), realArgument(b, 'Each side of mod'), env);
}
