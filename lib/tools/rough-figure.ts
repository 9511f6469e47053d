import { formatValue, type Value } from '@/engine';
import type { Range } from '@/lib/plot/layers';

/**
 * A count in full, or a size to a few digits, whatever the display settings: nobody wants 5.000e0
 * iterations.
 */
export function roughFigure(value: Value, digits: number = 2): string {
  const isCount = typeof value === 'number' && Number.isInteger(value) && Math.abs(value) < 1e7;
  return isCount ? value.toLocaleString('en-US') : formatValue(value, { digits, notation: 'auto' });
}

export function roughRange({ min, max }: Range): string {
  return `from ${roughFigure(min, 4)} to ${roughFigure(max, 4)}`;
}
