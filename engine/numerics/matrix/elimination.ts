import { sizeAt, type Vector } from './vector';

// One step of Gaussian elimination. Its loops make no calls, which on Hermes cost as much as a short row does.

/** The row, at or after `from`, with the largest entry in a column. */
export function pivotRow(rows: readonly Vector[], col: number, from: number): number {
  let best = from;
  let largest = 0;
  for (let row = from, end = rows.length; row < end; row++) {
    const { re, im } = rows[row];
    const real = re[col];
    const imaginary = im ? im[col] : 0;
    const size = (real < 0 ? -real : real) + (imaginary < 0 ? -imaginary : imaginary);
    if (size > largest) {
      largest = size;
      best = row;
    }
  }
  return best;
}

function eliminateReal(rows: readonly Vector[], step: number): void {
  const source = rows[step].re;
  const pivot = source[step];
  const width = source.length;
  for (let row = step + 1, end = rows.length; row < end; row++) {
    const target = rows[row].re;
    // Adding 0 drops the sign of a zero.
    const factor = (target[step] = target[step] / pivot + 0);
    if (factor !== 0) for (let at = step + 1; at < width; at++) target[at] -= factor * source[at];
  }
}

function eliminateComplex(rows: readonly Vector[], step: number, sourceIm: readonly number[]): void {
  const sourceRe = rows[step].re;
  const width = sourceRe.length;
  const size = sizeAt(rows[step], step);
  const pivotRe = sourceRe[step] / size;
  const pivotIm = sourceIm[step] / size;
  const denominator = (pivotRe * pivotRe + pivotIm * pivotIm) * size;
  for (let row = step + 1, end = rows.length; row < end; row++) {
    const { re, im } = rows[row] as { re: number[]; im: number[] };
    const headRe = re[step];
    const headIm = im[step];
    const a = (re[step] = (headRe * pivotRe + headIm * pivotIm) / denominator + 0);
    const b = (im[step] = (headIm * pivotRe - headRe * pivotIm) / denominator);
    for (let at = step + 1; at < width; at++) {
      const c = sourceRe[at];
      const d = sourceIm[at];
      re[at] -= a * c - b * d;
      im[at] -= a * d + b * c;
    }
  }
}

/** Clears the column under a diagonal entry, leaving the multipliers in its place. */
export function eliminateBelow(rows: readonly Vector[], step: number): void {
  const { im } = rows[step];
  if (im) eliminateComplex(rows, step, im);
  else eliminateReal(rows, step);
}
