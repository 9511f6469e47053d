import { nearlyEqual } from '../../core/noise';
import { complex, type Answer, type Scalar } from '../../core/value';
import type { SeriesAccumulator } from '../../core/work';
import { multiplyScalars } from '../complex/arithmetic';

/** The positive and negative terms of `sum(sin(2*pi*k/7), k, 0, 6)` differ only by rounding, so it is 0. */
function withoutNoise(sum: number, carry: number, size: number): number {
  // An infinite term leaves NaN in the carry.
  if (!Number.isFinite(sum)) return sum;
  const total = sum + carry;
  return size < Infinity && nearlyEqual(size / 2, size / 2 + total) ? 0 : total;
}

/** Compensated summation: Knuth's two-sum keeps what each addition rounds away. */
export function createFiniteSum(): SeriesAccumulator {
  let sum = 0;
  let carry = 0;
  let size = 0;
  let terms = 0;
  let imaginary: SeriesAccumulator | undefined;

  function add(term: Scalar): boolean {
    if (typeof term !== 'number') {
      imaginary ??= createFiniteSum();
      imaginary.add(term.im);
      return add(term.re);
    }
    const before = sum;
    const after = before + term;
    const added = after - before;
    carry += before - (after - added) + (term - added);
    sum = after;
    size += term < 0 ? -term : term;
    terms++;
    return false;
  }

  function finish(): Answer {
    const im = imaginary ? (imaginary.finish().value as number) : 0;
    return { value: complex(withoutNoise(sum, carry, size), im), details: { terms } };
  }

  return { add, finish };
}

const SHELF = 2 ** 500;

/** Keeps powers of two aside, since `prod(k/1000, k, 1, 2700)` passes through 1e-433 on its way to 2e-6. */
export function createFiniteProduct(): SeriesAccumulator {
  let real = 1;
  let shelves = 0;
  let others: Scalar = 1;
  let terms = 0;

  function add(factor: Scalar): boolean {
    terms++;
    if (typeof factor !== 'number') others = multiplyScalars(others, factor);
    else real *= factor;
    const size = real < 0 ? -real : real;
    if (size > SHELF && size < Infinity) {
      real /= SHELF;
      shelves++;
    } else if (size * SHELF < 1 && size > 0) {
      real *= SHELF;
      shelves--;
    }
    return false;
  }

  function finish(): Answer {
    let total = real;
    // Four shelves span all of the doubles.
    for (let left = Math.min(Math.abs(shelves), 4); left > 0; left--) total *= SHELF ** Math.sign(shelves);
    return { value: multiplyScalars(total, others), details: { terms } };
  }

  return { add, finish };
}
