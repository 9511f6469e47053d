import type { Matrix } from '../../core/value';
import type { Work } from '../../core/work';
import { unitScale } from '../real/error-free';
import { largestSize, lengthOf, rowsOf, scaleEntries, scaleVector, sizesOf, type Vector } from './vector';

/** B = scale · D⁻¹·A·D, for a diagonal D of powers of two. */
export interface Balanced {
  readonly rows: readonly Vector[];
  /** The diagonal of D, which turns an eigenvector of B into one of A. */
  readonly weights: readonly number[];
  readonly scale: number;
  /** The Frobenius norm of B, which rounding errors are measured against. */
  readonly norm: number;
}

const MAX_SWEEPS = 50;

/** Brings each row and its column to a like size; true if that changed anything. */
function sweep(sizes: readonly number[][], weights: number[]): boolean {
  const count = sizes.length;
  let changed = false;
  for (let at = 0; at < count; at++) {
    const row = sizes[at];
    let across = 0;
    let down = 0;
    for (let other = 0; other < count; other++) {
      if (other === at) continue;
      across += row[other];
      down += sizes[other][at];
    }
    // Opposite an empty row or column the other can shrink freely; the diagonal's size is small enough.
    if (across === 0) across = Math.min(down, row[at]);
    if (down === 0) down = Math.min(across, row[at]);
    if (across === 0 || down === 0 || (across < 8 * down && down < 8 * across)) continue;
    const factor = 2 ** Math.round((Math.log2(across) - Math.log2(down)) / 2);
    for (let other = 0; other < count; other++) {
      if (other === at) continue;
      row[other] /= factor;
      sizes[other][at] *= factor;
    }
    weights[at] *= factor;
    changed = true;
  }
  return changed;
}

/** Parlett and Reinsch's balancing. [[0, 1], [-1e12, -1e4]] has eigenvalues near 1e6, and gets entries to match. */
export function* balance(m: Matrix): Work<Balanced> {
  const rows = rowsOf(m);
  const sizes = rows.map(sizesOf);
  const weights = new Array<number>(m.rows).fill(1);
  let sweeps = 0;
  for (; sweeps < MAX_SWEEPS && sweep(sizes, weights); sweeps++) yield 3 * m.cells.length;
  if (sweeps > 0)
    rows.forEach((row, at) =>
      scaleEntries(
        row,
        weights.map((weight) => weight / weights[at]),
      ),
    );
  const scale = unitScale(Math.max(...rows.map(largestSize)));
  rows.forEach((row) => scaleVector(row, scale));
  return { rows, weights, scale, norm: Math.hypot(...rows.map(lengthOf)) };
}
