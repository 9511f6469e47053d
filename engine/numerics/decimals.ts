import { formatValue } from '../core/text/format';

/** A number as a message names it. */
export function roughly(x: number, digits: number = 4): string {
  return formatValue(Number(x.toPrecision(digits)), { digits: 6, notation: 'auto' });
}

/**
 * The decimal within `error` of x that is too short to be there by chance, if there is one: 6 for
 * 5.9999999999997.
 */
export function shortDecimalNear(x: number, error: number): number | undefined {
  const certainDigits = Math.round(Math.log10(Math.abs(x) / error));
  const short = Number(x.toPrecision(Math.min(Math.max(certainDigits - 3, 1), 15)));
  return Math.abs(short - x) <= error ? short : undefined;
}
