import { nearlyEqual } from '../../core/noise';
import type { Environment } from '../../core/settings';
import { complex, type Answer, type Scalar } from '../../core/value';
import { checked, isFiniteScalar } from '../../core/warnings';
import type { SeriesAccumulator } from '../../core/work';
import { modulus, multiplyScalars } from '../complex/arithmetic';
import { roughly } from '../decimals';
import { warnOfDoubt } from '../doubt';

const UNUSED_INDEX = { v: 0 };

/** The positive and negative terms of `sum(sin(2*pi*k/7), k, 0, 6)` differ only by rounding, so it is 0. */
function withoutNoise(sum: number, carry: number, size: number): number {
  // An infinite term leaves NaN in the carry.
  if (!Number.isFinite(sum)) return sum;
  const total = sum + carry;
  return size < Infinity && nearlyEqual(size / 2, size / 2 + total) ? 0 : total;
}

/**
 * No summation undoes the rounding of the terms themselves. A total of 0 is doubted only where they swell
 * before they cancel: those of `(-20)^k/k!` reach 4e7, and bury a true sum of 2e-9.
 */
function warnOfCancellation(total: Scalar, size: number, swelled: boolean, env: Environment): void {
  if (total !== 0) warnOfDoubt('The sum', { value: modulus(total), error: (size * Number.EPSILON) / 2 }, env);
  else if (swelled) env.warn(`The terms cancel, so the sum is 0 only to within ${roughly(1e-15 * size, 1)}`);
}

/** Compensated summation: Knuth's two-sum keeps what each addition rounds away. */
export function createFiniteSum(env?: Environment): SeriesAccumulator {
  let sum = 0;
  let carry = 0;
  let size = 0;
  let firstSize = 0;
  let terms = 0;
  let imaginary: SeriesAccumulator | undefined;
  let nonFinite: Scalar = 0;

  /** Takes note of a term that is complex or not finite, and gives its real part. */
  function noteUnusual(term: Scalar): number {
    if (!isFiniteScalar(term)) nonFinite = term;
    if (typeof term === 'number') return term;
    (imaginary ??= createFiniteSum()).add(term.im);
    return term.re;
  }

  function addTerms(term: () => Scalar, index: { v: unknown }, first: number, last: number): void {
    // Hermes is much quicker with locals that it knows to be numbers.
    let total = +sum;
    let lost = 0;
    let bulk = 0;
    for (let k = +first, end = +last; k <= end; k++) {
      index.v = k;
      const value = term();
      let x = +value;
      let magnitude = x < 0 ? -x : x;
      // A complex number converts to NaN, so it fails this too.
      if (!(magnitude <= 1e308)) {
        x = +noteUnusual(value);
        magnitude = x < 0 ? -x : x;
      }
      const after = total + x;
      const added = after - total;
      lost += total - (after - added) + (x - added);
      total = after;
      bulk += magnitude;
    }
    sum = total;
    carry += lost;
    size += bulk;
    terms += last - first + 1;
  }

  function addRange(term: () => Scalar, index: { v: unknown }, first: number, last: number): void {
    for (; size === 0 && first <= last; firstSize = size) addTerms(term, index, first, first++);
    addTerms(term, index, first, last);
  }

  function add(term: Scalar): boolean {
    addRange(() => term, UNUSED_INDEX, 0, 0);
    return false;
  }

  function finish(): Answer {
    const im = imaginary ? (imaginary.finish().value as number) : 0;
    const value = complex(withoutNoise(sum, carry, size), im);
    const isExact = carry === 0 && Number.isInteger(sum) && Number.isSafeInteger(size);
    if (env && !isExact && size < Infinity)
      warnOfCancellation(value, size, size > 10 * terms * terms * firstSize, env);
    return { value: env ? checked(value, env, nonFinite) : value, details: { terms } };
  }

  return { add, addRange, finish };
}

const SHELF = 2 ** 500;

/** Keeps powers of two aside, since `prod(k/1000, k, 1, 2700)` passes through 1e-433 on its way to 2e-6. */
export function createFiniteProduct(env: Environment): SeriesAccumulator {
  let real = 1;
  let shelves = 0;
  let others: Scalar = 1;
  let nonFinite: Scalar = 0;
  let terms = 0;

  function add(factor: Scalar): boolean {
    terms++;
    if (typeof factor === 'number' && factor - factor === 0) real *= factor;
    else {
      others = multiplyScalars(others, factor);
      if (!isFiniteScalar(factor)) nonFinite = factor;
    }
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
    return { value: checked(multiplyScalars(total, others), env, nonFinite), details: { terms } };
  }

  return { add, finish };
}
