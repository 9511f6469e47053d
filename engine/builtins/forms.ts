import { Refusal } from '../core/refusal';
import type { AngleUnit, NumberFormat } from '../core/settings';
import { layOutScalar, layOutValue } from '../core/text/layout';
import { formatEngineering, formatNumber } from '../core/text/number';
import type { Scalar, Value } from '../core/value';
import { modulus } from '../numerics/complex/arithmetic';
import { argument } from '../numerics/complex/exponential';
import { fromRadians } from '../numerics/real/angles';
import { toFraction } from '../numerics/real/fraction';
import { exactWholeArgument } from './whole-numbers';

/** Writes a value in another way, or refuses where it has no such form. */
export type DisplayForm = (value: Value, format: NumberFormat, angleUnit: AngleUnit) => string;

const LARGEST_DENOMINATOR = 1_000_000;

function fractionText(x: number, format: NumberFormat): string {
  const fraction = toFraction(x, LARGEST_DENOMINATOR);
  if (!fraction) {
    const number = formatNumber(x, format);
    const tooLarge = Math.abs(x) > Number.MAX_SAFE_INTEGER;
    throw new Refusal(
      'domain',
      tooLarge
        ? `${number} is too large to write as a fraction`
        : `No fraction with a denominator up to 1,000,000 equals ${number}`,
    );
  }
  return fraction.denominator === 1
    ? `${fraction.numerator}`
    : `${fraction.numerator}/${fraction.denominator}`;
}

function cellByCell(write: (z: Scalar, format: NumberFormat, angleUnit: AngleUnit) => string): DisplayForm {
  return (value, format, angleUnit) => layOutValue(value, (z) => write(z, format, angleUnit));
}

function inBase(name: string, base: number, prefix: string): DisplayForm {
  return cellByCell((z) => {
    const whole = exactWholeArgument(z, `A number in ${name}`);
    return `${whole < 0 ? '-' : ''}${prefix}${Math.abs(whole).toString(base).toUpperCase()}`;
  });
}

function polarText(z: Scalar, format: NumberFormat, angleUnit: AngleUnit): string {
  const angle = fromRadians(argument(z), angleUnit);
  return `polar(${formatNumber(modulus(z), format)}, ${formatNumber(angle, format)})`;
}

export const FORM_WRITERS = {
  fraction: cellByCell((z, format) => layOutScalar(z, (x) => fractionText(x, format))),
  hex: inBase('hex', 16, '0x'),
  bin: inBase('binary', 2, '0b'),
  eng: cellByCell((z, format) => layOutScalar(z, (x) => formatEngineering(x, format.digits))),
  polar: cellByCell(polarText),
};

export const DISPLAY_FORMS: ReadonlyMap<string, DisplayForm> = new Map(Object.entries(FORM_WRITERS));
