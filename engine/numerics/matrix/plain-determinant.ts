import type { Matrix } from '../../core/value';
import { unitScale } from '../real/error-free';
import { NEAR_ONE } from './equilibrate';
import { HARMLESS_GROWTH, PROBE } from './sensitivity';

// Most matrices are real, of everyday size and far from singular. For those, this takes the steps of
// `determinant.ts` on one flat array, since on Hermes rows and calls cost more than the arithmetic.
// NaN stands for "not that plain".

/** Within this of 1, the scales of all the rows can be multiplied without overflow. */
const WIDEST_SCALE = 1e6;

/** Brings each row's largest entry near 1, and gives what that multiplied the determinant by. */
function scaleRows(a: number[], size: number): number {
  let product = 1;
  for (let start = 0, count = a.length; start < count; start += size) {
    const end = start + size;
    let largest = 0;
    for (let at = start; at < end; at++) {
      const cell = a[at];
      if (typeof cell !== 'number') return NaN;
      if (cell > largest) largest = cell;
      else if (-cell > largest) largest = -cell;
    }
    const scale = unitScale(largest);
    if (scale > WIDEST_SCALE || scale * WIDEST_SCALE < 1) return NaN;
    if (scale !== 1) for (let at = start; at < end; at++) a[at] *= scale;
    product *= scale;
  }
  return product;
}

function hasSmallColumn(a: readonly number[], size: number): boolean {
  for (let col = 0, count = a.length; col < size; col++) {
    let at = col;
    while (at < count && a[at] < NEAR_ONE && a[at] > -NEAR_ONE) at += size;
    if (at >= count) return true;
  }
  return false;
}

/** Eliminates in `a` and `probe`, and gives the determinant. Rows are swapped by their `starts`. */
function eliminate(a: number[], starts: number[], probe: number[], size: number): number {
  let product = 1;
  for (let step = 0; step < size; step++) {
    let best = step;
    for (let row = step, largest = 0; row < size; row++) {
      const cell = a[starts[row] + step];
      if (cell <= largest && -cell <= largest) continue;
      largest = cell < 0 ? -cell : cell;
      best = row;
    }
    const top = starts[best];
    const pivot = a[top + step];
    starts[best] = starts[step];
    starts[step] = top;
    product *= best === step ? pivot : -pivot;
    let known = probe[step];
    for (let col = 0; col < step; col++) known -= a[top + col] * probe[col];
    probe[step] = known;
    for (let row = step + 1, end = top + size; row < size; row++) {
      let to = starts[row] + step;
      const factor = (a[to] /= pivot);
      for (let from = top + step + 1; from < end; from++) a[++to] -= factor * a[from];
    }
  }
  return product;
}

function solutionGrows(a: readonly number[], starts: readonly number[], x: number[], size: number): boolean {
  for (let row = size - 1; row >= 0; row--) {
    const start = starts[row];
    let rest = x[row];
    for (let col = row + 1; col < size; col++) rest -= a[start + col] * x[col];
    const part = (x[row] = rest / a[start + row]);
    if (!(part <= HARMLESS_GROWTH && part >= -HARMLESS_GROWTH)) return true;
  }
  return false;
}

export function plainDeterminant({ rows: size, cells }: Matrix): number {
  const a = cells.slice() as number[];
  const scale = scaleRows(a, size);
  if (scale !== scale || hasSmallColumn(a, size)) return NaN;
  const probe = PROBE.slice(0, size);
  const starts = probe.map((_, row) => row * size);
  const product = eliminate(a, starts, probe, size);
  return solutionGrows(a, starts, probe, size) ? NaN : product / scale;
}
