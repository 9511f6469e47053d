import { nearestWhole } from '../core/noise';
import type { AngleUnit, NumberFormat } from '../core/settings';
import { formatValue } from '../core/text/format';
import { formatEngineering } from '../core/text/number';
import { isComplex, isScalar, type Value } from '../core/value';
import { isFiniteScalar } from '../core/warnings';
import { toFraction } from '../numerics/real/fraction';
import { FORM_WRITERS } from './forms';
import { cellsOf } from './mapping';

type FormName = keyof typeof FORM_WRITERS;

export interface OtherForm {
  /** The word that asks for it after `to`. */
  readonly form: string;
  readonly text: string;
}

const IN_FULL: NumberFormat = { digits: 15, notation: 'auto' };
const MOST_CELLS = 9;
const LARGEST_DENOMINATOR = 10_000;
/** Of numerator and denominator. Past it, irrational numbers would start to match a fraction by chance. */
const LARGEST_PRODUCT = 1e10;

function isSimpleFraction(x: number): boolean {
  const fraction = toFraction(x, LARGEST_DENOMINATOR);
  return fraction !== undefined && Math.abs(fraction.numerator) * fraction.denominator <= LARGEST_PRODUCT;
}

/** 7/12 says more than its decimal; 981/100 says less than 9.81. */
function suitsFraction(value: Value): boolean {
  const cells = isScalar(value) ? [value] : cellsOf(value);
  if (cells.length > MOST_CELLS) return false;
  const parts = cells.flatMap((z) => (typeof z === 'number' ? [z] : [z.re, z.im]));
  const gains = (x: number): boolean =>
    nearestWhole(x) === undefined &&
    FORM_WRITERS.fraction(x, IN_FULL, 'rad').length <= formatValue(x, IN_FULL).length + 1;
  return parts.every(isSimpleFraction) && parts.some(gains);
}

/** A single bit or a mask, such as 1024 or 255, from seven bits up to this many. */
function isBitPattern(value: Value, bits: number): boolean {
  if (typeof value !== 'number' || value < 127 || value >= 2 ** bits) return false;
  return /^(10*|1+)$/.test(value.toString(2));
}

/** 47e3 for 47000, and 470e-9 for 4.7e-7; not 123.456e3. */
function suitsEngineering(value: Value, format: NumberFormat): boolean {
  if (typeof value !== 'number' || value === 0) return false;
  if (Math.abs(value) >= 0.01 && Math.abs(value) < 10_000) return false;
  const shown = formatValue(value, { digits: format.digits, notation: 'auto' });
  return shown.includes('e') || formatEngineering(value, format.digits).length <= shown.length;
}

const SUITS: Record<FormName, (value: Value, format: NumberFormat) => boolean> = {
  fraction: suitsFraction,
  polar: (value) => isComplex(value) && isFiniteScalar(value),
  eng: suitsEngineering,
  hex: (value) => isBitPattern(value, 53),
  bin: (value) => isBitPattern(value, 12),
};

/** The display forms worth showing unasked beside a result. */
export function otherForms(value: Value, format: NumberFormat, angleUnit: AngleUnit): OtherForm[] {
  return (Object.keys(SUITS) as FormName[])
    .filter((form) => SUITS[form](value, format))
    .map((form) => ({ form, text: FORM_WRITERS[form](value, format, angleUnit) }))
    .filter(({ text }) => text !== formatValue(value, format));
}
