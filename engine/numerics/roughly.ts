import { formatValue } from '../core/text/format';

/** A place as a hint names it. */
export function roughly(x: number): string {
  return formatValue(Number(x.toPrecision(4)), { digits: 6, notation: 'auto' });
}
