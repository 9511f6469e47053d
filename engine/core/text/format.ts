import type { NumberFormat } from '../settings';
import { isList, type List, type Scalar, type Value } from '../value';
import { STRIDE, type Work } from '../work';
import { bracket, layOutScalar, layOutValue } from './layout';
import { formatNumber } from './number';

/** Writing a number costs about as much as this many passes of a simple loop. */
const FUEL_PER_NUMBER = 16;

function formatScalar(z: Scalar, format: NumberFormat): string {
  return typeof z === 'number' ? formatNumber(z, format) : layOutScalar(z, (x) => formatNumber(x, format));
}

/** A value as a line of the language, in the chosen digits and notation. */
export function formatValue(value: Value, format: NumberFormat): string {
  if (typeof value === 'number') return formatNumber(value, format);
  return layOutValue(value, (z) => formatScalar(z, format));
}

function formatRun(cells: List, format: NumberFormat): string {
  return cells.map((z) => formatScalar(z, format)).join(', ');
}

/** `formatValue` for a value that may be a list too long to write within a frame. */
export function* formatInSlices(value: Value, format: NumberFormat): Work<string> {
  if (!isList(value)) return formatValue(value, format);
  const runs: string[] = [];
  const runLength = STRIDE / FUEL_PER_NUMBER;
  for (let start = 0; start < value.length; start += runLength) {
    const run = value.slice(start, start + runLength);
    runs.push(formatRun(run, format));
    yield run.length * FUEL_PER_NUMBER;
  }
  return bracket(value, runs);
}
