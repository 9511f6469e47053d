import { Refusal } from '../../core/refusal';
import type { Work } from '../../core/work';
import { productError, SPLITTER, sumError } from '../real/error-free';
import { inStrides } from '../strides';
import { firstSolution, solveNormal, zeros, type Frame, type Triangle } from './givens';
import { decimalRemainders } from './typed';

/** Numbers in double-double: each is high + low, about 32 digits. */
export interface WideList {
  readonly high: number[];
  readonly low: number[];
}

export interface Refined {
  /** Of the powers of t, lowest first. */
  readonly coefficients: WideList;
  /** In the frame's scale, and from before `lastCorrection` was added to the coefficients. */
  readonly residuals: number[];
  readonly lastCorrection: readonly number[];
}

/** A high degree magnifies even the rounding of 0.1, so a few points are fitted as the decimals they were. */
interface TypedFrame extends Frame {
  readonly xRemainders?: readonly number[];
  readonly yRemainders?: readonly number[];
}

const MAX_PASSES = 8;
/** Up to this many points, a further pass costs too little to go without. */
const FEW_POINTS = 200;

/** list[at] += high + low. */
function addWide(list: WideList, at: number, high: number, low: number): void {
  const sum = list.high[at] + high;
  const rest = sumError(list.high[at], high) + list.low[at] + low;
  list.high[at] = sum + rest;
  list.low[at] = sumError(sum, rest);
}

/** Rewrites coefficients of powers of (u − shift), lowest first, as those of powers of u. */
export function expand(coefficients: WideList, shift: number): number[] {
  const list = { high: coefficients.high.slice(), low: coefficients.low.slice() };
  const degree = list.high.length - 1;
  for (let done = 0; done < degree; done++) {
    for (let at = degree - 1; at >= done; at--) {
      const above = list.high[at + 1];
      addWide(list, at, -shift * above, productError(-shift, above) - shift * list.low[at + 1]);
    }
  }
  return list.high;
}

/**
 * Stores each point's residual r, and adds r·tᵏ to the k-th moment, all in double-double. `sumError` and
 * `productError` are written out, because on a phone the calls would double the time of a fit.
 */
function addMoments(frame: TypedFrame, fit: Refined, moments: WideList, from: number, to: number): void {
  const { xs, ys, centre, xScale, yScale, xRemainders, yRemainders } = frame;
  const { high: highs, low: lows } = fit.coefficients;
  const { high: totals, low: dropped } = moments;
  const { residuals } = fit;
  const degree = highs.length - 1;
  const splitter = SPLITTER;
  for (let at = from; at < to; at++) {
    const t = (xs[at] - centre) * xScale;
    const tLow = (sumError(xs[at], -centre) + (xRemainders ? xRemainders[at] : 0)) * xScale;
    const tHead = splitter * t - (splitter * t - t);
    const tTail = t - tHead;
    let high = highs[degree];
    let low = lows[degree];
    for (let power = degree - 1; power >= 0; power--) {
      const wide = splitter * high;
      const head = wide - (wide - high);
      const tail = high - head;
      const product = high * t;
      const coefficient = highs[power];
      low = head * tHead - product + head * tTail + tail * t + high * tLow + low * t + lows[power];
      high = product + coefficient;
      const taken = high - product;
      low += product - (high - taken) + (coefficient - taken);
    }
    const y = ys[at] * yScale;
    const gap = y - high;
    const rest = sumError(y, -high) - low + (yRemainders ? yRemainders[at] * yScale : 0);
    residuals[at] = high = gap + rest;
    low = rest - (high - gap);
    for (let power = 0; power <= degree; power++) {
      const total = totals[power];
      const sum = (totals[power] = total + high);
      const taken = sum - total;
      dropped[power] += total - (sum - taken) + (high - taken) + low;
      const wide = splitter * high;
      const head = wide - (wide - high);
      const product = high * t;
      low = head * tHead - product + head * tTail + (high - head) * t + high * tLow + low * t;
      high = product;
    }
  }
}

/**
 * Iterative refinement: at the true solution every moment is 0, and R gives the correction that makes it so.
 * Without it, noisy data such as NIST's Wampler5 keeps 7 digits.
 */
export function* refine(frame: Frame, triangle: Triangle): Work<Refined> {
  const count = frame.xs.length;
  const terms = triangle.weights.length;
  const coefficients = { high: firstSolution(triangle), low: zeros(terms) };
  const fit = { coefficients, residuals: frame.ys.slice(), lastCorrection: zeros(terms) };
  const settled = count > FEW_POINTS ? 1e-11 : 1e-22;
  const typed =
    count > FEW_POINTS
      ? frame
      : { ...frame, xRemainders: decimalRemainders(frame.xs), yRemainders: decimalRemainders(frame.ys) };
  let change = Infinity;
  for (let pass = 0; pass < MAX_PASSES && change > settled; pass++) {
    const moments = { high: zeros(terms), low: zeros(terms) };
    yield* inStrides(count, (from, to) => addMoments(typed, fit, moments, from, to), 8 * terms);
    fit.lastCorrection = solveNormal(
      triangle,
      moments.high.map((high, at) => high + moments.low[at]),
    );
    fit.lastCorrection.forEach((correction, at) => addWide(coefficients, at, correction, 0));
    change = Math.hypot(...fit.lastCorrection) / Math.hypot(1, ...coefficients.high);
  }
  if (change < 1e-10) return fit;
  throw new Refusal('method', `The x values are too bunched to fit degree ${terms - 1}`, {
    hint: 'Try a lower degree, or fit against ln(x).',
  });
}
