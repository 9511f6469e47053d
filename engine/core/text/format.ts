import type { NumberFormat } from '../settings';
import type { Scalar, Value } from '../value';
import { layOutScalar, layOutValue } from './layout';
import { formatNumber } from './number';

function formatScalar(z: Scalar, format: NumberFormat): string {
  return typeof z === 'number' ? formatNumber(z, format) : layOutScalar(z, (x) => formatNumber(x, format));
}

/** A value as a line of the language, in the chosen digits and notation. */
export function formatValue(value: Value, format: NumberFormat): string {
  if (typeof value === 'number') return formatNumber(value, format);
  return layOutValue(value, (z) => formatScalar(z, format));
}
