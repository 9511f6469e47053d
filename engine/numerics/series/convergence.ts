import { MAX_SERIES_TERMS } from '../../core/limits';
import { complex, type Scalar } from '../../core/value';
import { addScalars, modulus } from '../complex/arithmetic';
import { blockEndAfter, limitOfBlocks, type Block } from './blocks';
import { breaksAfter, revivalAfter, type Peek } from './outlook';
import { createSmoother, type Smoother } from './waves';

// All relative to the sum.
const NEGLIGIBLE_TERM = 1e-15;
/** Terms too small to count still add up: `1/k^4` has 2e-12 to go when they reach 1e-15. */
const NEGLIGIBLE_TAIL = 1e-13;
const LIMIT_TOLERANCE = 1e-11;
/** For the last block before the cap, after which there is nothing to wait for. */
const LAST_TOLERANCE = 3e-10;

const NEGLIGIBLE_RUN = 10;
const EXTRAPOLATE_FROM = 15_000;
const SMOOTH_FROM = 3_000;

export interface Verdict {
  readonly ending: 'converged' | 'extrapolated' | 'ran out' | 'not finite' | 'unsettled';
  /** The limit, or the partial sum where there is none. */
  readonly total: Scalar;
  readonly partial: Scalar;
  /** For a series that ran out, only those before its zeros. */
  readonly terms: number;
  readonly firstSize: number;
  readonly largestSize: number;
  readonly blocks: readonly Block[];
}

interface WatchedSum {
  /** True once the verdict is known. */
  add(term: Scalar): boolean;
  verdict(): Verdict;
}

/** A compensated sum that watches for its own limit. Tolerances are relative to at least `leastScale`. */
export function watchSum(firstIndex: number, leastScale: number, peek: Peek): WatchedSum {
  let sum = 0;
  let carry = 0;
  let imaginary = 0;
  let otherScale = leastScale;
  let terms = 0;
  let lastNoticed = 0;
  let runStart = 0;
  let termsAtRevival = 0;
  let firstSize = 0;
  let peak = 0;
  let termsAtBlockEnd = blockEndAfter(firstIndex) - firstIndex + 1;
  let smoother: Smoother | undefined;
  let block: Block = { re: 0, im: 0, peak: 0 };
  const blocks: Block[] = [];
  let limit: Scalar | undefined;
  let broken = false;

  function endBlock(): boolean {
    const before = block;
    const smoothed = smoother && addScalars(complex(before.re, before.im), smoother.mean());
    blocks.push((block = { re: sum + carry, im: imaginary, peak, smoothed }));
    const length = firstIndex + terms - 1;
    const swinging = Math.hypot(block.re - before.re, block.im - before.im) < (peak * length) / 50;
    smoother = swinging && terms >= SMOOTH_FROM ? createSmoother(length) : undefined;
    termsAtBlockEnd += length;
    peak = 0;
    if (terms >= EXTRAPOLATE_FROM && terms >= termsAtRevival) limit = foreseenLimit(length);
    return limit !== undefined;
  }

  function foreseenLimit(index: number): Scalar | undefined {
    const scale = Math.abs(sum) + otherScale;
    const found = limitOfBlocks(
      blocks,
      scale * (termsAtBlockEnd > MAX_SERIES_TERMS ? LAST_TOLERANCE : LIMIT_TOLERANCE),
    );
    return found === undefined || breaksAfter(index, NEGLIGIBLE_TERM * scale, peek) ? undefined : found;
  }

  /** Zeros count as negligible only after a term that was: `poisspdf(k, 1000)` starts with them. */
  function isDoneAfter(size: number, scale: number): boolean {
    if (size > 0 && runStart <= lastNoticed) runStart = terms;
    if (!hasNegligibleRun() || size * terms > NEGLIGIBLE_TAIL * scale) return false;
    termsAtRevival = terms + revivalAfter(firstIndex + terms - 1, LIMIT_TOLERANCE * scale, peek);
    return termsAtRevival === terms;
  }

  function hasNegligibleRun(): boolean {
    return runStart > lastNoticed && terms - runStart + 1 >= NEGLIGIBLE_RUN && terms >= termsAtRevival;
  }

  function add(term: Scalar): boolean {
    const size = typeof term !== 'number' ? modulus(term) : term < 0 ? -term : term;
    if (!(size <= peak)) {
      if (!(size < Infinity)) return (broken = true);
      firstSize ||= size;
      // A sum that tends to 0, such as that of `(k - 1)/2^k`, is no measure for its own terms.
      otherScale ||= Number.EPSILON * size;
      peak = size;
    }
    if (typeof term !== 'number') {
      imaginary += term.im;
      otherScale = leastScale + Math.abs(imaginary);
      term = term.re;
    }
    const before = sum;
    const after = before + term;
    const added = after - before;
    carry += before - (after - added) + (term - added);
    sum = after;
    const count = ++terms;
    const scale = (after < 0 ? -after : after) + otherScale;
    if (size > NEGLIGIBLE_TERM * scale) lastNoticed = count;
    else if (isDoneAfter(size, scale)) return true;
    if (smoother) smoother.add(after - block.re + carry, imaginary - block.im);
    return count === termsAtBlockEnd && endBlock();
  }

  function ending(): Verdict['ending'] {
    if (limit !== undefined) return 'extrapolated';
    // The terms of `1/2^k + 1e-16` are negligible one by one, and never shrink.
    const stalled = terms === MAX_SERIES_TERMS && !(peak < 0.45 * block.peak);
    if (hasNegligibleRun() && !stalled) return 'converged';
    if (broken) return 'not finite';
    return runStart <= lastNoticed && lastNoticed <= MAX_SERIES_TERMS / 2 ? 'ran out' : 'unsettled';
  }

  return {
    add,
    verdict: () => ({
      ending: ending(),
      total: limit ?? complex(sum + carry, imaginary),
      partial: complex(sum + carry, imaginary),
      terms: ending() === 'ran out' ? lastNoticed : terms,
      blocks,
      firstSize,
      largestSize: Math.max(peak, ...blocks.map((each) => each.peak)),
    }),
  };
}
