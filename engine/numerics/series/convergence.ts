import { MAX_SERIES_TERMS } from '../../core/limits';
import { complex, type Scalar } from '../../core/value';
import { modulus } from '../complex/arithmetic';
import { extrapolate, isSettling } from './extrapolation';

const NEGLIGIBLE = 1e-15;
const NEGLIGIBLE_RUN = 10;
/** With each block twice the last, signs that repeat every 2, 3, 4, 5, 6, 8, 10 or 12 terms fit whole. */
const FIRST_BLOCK = 30;
/** Late enough that a cut-off such as `if(k < 5000, 1/k^2, 0)` has shown itself. */
const EXTRAPOLATE_FROM = 15_000;
const EXTRAPOLATION_TOLERANCE = 1e-11;

export interface Verdict {
  readonly ending: 'converged' | 'extrapolated' | 'not finite' | 'unsettled';
  /** The limit, or the partial sum where there is none. */
  readonly total: Scalar;
  readonly terms: number;
  readonly largestTerm: number;
}

export interface WatchedSum {
  /** True once the verdict is known. */
  add(term: Scalar): boolean;
  verdict(): Verdict;
}

function limitOf(totals: readonly number[], tolerance: number): number {
  const last = totals[totals.length - 1];
  if (totals.slice(-4).every((total) => total === last)) return last;
  const estimate = extrapolate(totals);
  return estimate && estimate.error <= tolerance ? estimate.value : NaN;
}

/** A compensated sum that watches for its own limit. Tolerances are relative to at least `leastScale`. */
export function watchSum(leastScale: number): WatchedSum {
  let sum = 0;
  let carry = 0;
  let imaginary = 0;
  let terms = 0;
  let run = 0;
  let zeros = 0;
  let peak = 0;
  let blockEnd = FIRST_BLOCK;
  let ending: Verdict['ending'] = 'unsettled';
  let limit: Scalar | undefined;
  const reals: number[] = [];
  const imaginaries: number[] = [];
  const peaks: number[] = [];

  function endBlock(): boolean {
    reals.push(sum + carry);
    imaginaries.push(imaginary);
    peaks.push(peak);
    peak = 0;
    blockEnd *= 2;
    if (terms < EXTRAPOLATE_FROM || !isSettling(peaks)) return false;
    const tolerance = EXTRAPOLATION_TOLERANCE * Math.max(Math.hypot(sum, imaginary), leastScale);
    const re = limitOf(reals, tolerance);
    const im = limitOf(imaginaries, tolerance);
    if (Number.isNaN(re + im)) return false;
    limit = complex(re, im);
    ending = 'extrapolated';
    return true;
  }

  function add(term: Scalar): boolean {
    const size = typeof term !== 'number' ? modulus(term) : term < 0 ? -term : term;
    if (!(size <= peak)) {
      if (!(size < Infinity)) {
        ending = 'not finite';
        return true;
      }
      peak = size;
    }
    if (typeof term !== 'number') {
      imaginary += term.im;
      term = term.re;
    }
    const after = sum + term;
    const added = after - sum;
    carry += sum - (after - added) + (term - added);
    sum = after;
    terms++;
    zeros = size === 0 ? zeros + 1 : 0;
    if (
      size >
      NEGLIGIBLE * ((after < 0 ? -after : after) + (imaginary < 0 ? -imaginary : imaginary) + leastScale)
    )
      run = 0;
    else if ((size > 0 || run > 0) && ++run === NEGLIGIBLE_RUN) {
      ending = 'converged';
      return true;
    }
    return terms === blockEnd && endBlock();
  }

  function verdict(): Verdict {
    return {
      ending: ending === 'unsettled' && zeros >= MAX_SERIES_TERMS / 2 ? 'converged' : ending,
      total: limit ?? complex(sum + carry, imaginary),
      terms,
      largestTerm: Math.max(peak, ...peaks),
    };
  }

  return { add, verdict };
}
