import { nearlyEqual } from '../../core/noise';
import { complex, type List, type Scalar } from '../../core/value';
import { productError, sumError } from '../real/error-free';
import { setEntry, vectorOf, type Vector } from './vector';

type RealDot = (a: readonly number[], b: readonly number[]) => number;

/** A sum above this share of its terms' sizes is surely more than rounding. */
export const NOISY_SHARE = 1e-14;

/** Terms that cancel but for rounding give 0, as they do in a line, so A·inv(A) shows clean zeros. */
export function noiseFreeDot(a: readonly number[], b: readonly number[]): number {
  let sum = 0;
  let size = 0;
  for (let at = 0, end = a.length; at < end; at++) {
    const term = a[at] * b[at];
    sum += term;
    size = sum === 0 ? 0 : term < 0 ? size - term : size + term;
  }
  const left = sum < 0 ? -sum : sum;
  return left < NOISY_SHARE * size && nearlyEqual(size, size + left) ? 0 : sum;
}

/** As if summed in twice the precision (Ogita, Rump and Oishi), for residuals. */
function preciseDot(a: readonly number[], b: readonly number[]): number {
  let sum = 0;
  let dropped = 0;
  for (let at = 0, end = a.length; at < end; at++) {
    const term = a[at] * b[at];
    if (term === 0) continue;
    dropped += productError(a[at], b[at]) + sumError(sum, term);
    sum += term;
  }
  return sum + dropped;
}

/** Each row times each column, row by row. Each part of a complex sum is a real sum of twice the length. */
export function dotProducts(dot: RealDot, rows: readonly Vector[], columns: readonly Vector[]): Scalar[] {
  const forReal = columns.map(({ re, im }) => (im ? re.concat(im.map((part) => -part)) : re));
  const forImaginary = columns.map(({ re, im }) => im?.concat(re));
  const products: Scalar[] = [];
  rows.forEach(({ re, im }) => {
    const parts = im ? re.concat(im) : re;
    for (let col = 0; col < columns.length; col++) {
      const crossed = forImaginary[col];
      const real = dot(parts, forReal[col]);
      products.push(crossed ? complex(real, dot(parts, crossed)) : real);
    }
  });
  return products;
}

function extended(v: Vector, last: Scalar): Vector {
  const longer = { re: v.re.concat(0), im: v.im?.concat(0) };
  setEntry(longer, v.re.length, last);
  return longer;
}

/** A·x − b in twice the precision, as the single product [A b]·[x −1]. */
export function residual(rows: readonly Vector[], x: Vector, b: List): Vector {
  const augmented = rows.map((row, at) => extended(row, b[at]));
  return vectorOf(dotProducts(preciseDot, augmented, [extended(x, -1)]), x.im !== undefined);
}
