import { complex, type Scalar } from '../../core/value';
import { modulus, subtractScalars } from '../complex/arithmetic';
import { extrapolate, isSettling, wynnEpsilon, wynnRho } from './extrapolation';
import { fadesSteadily } from './waves';

/** With each block twice the last, signs that repeat every 2, 3, 4, 5, 6, 8, 10 or 12 terms fit whole. */
const FIRST_BLOCK_END = 30;

/** What is known where the index reaches 30, 60, 120… */
export interface Block {
  readonly re: number;
  readonly im: number;
  /** The size of its largest term. */
  readonly peak: number;
  /** The average partial sum, if the terms were swinging. */
  readonly smoothed?: Scalar;
}

/** Blocks go by the index, not the count, so that `1/k^2` from 1,000 is as regular as from 1. */
export function blockEndAfter(index: number): number {
  let end = FIRST_BLOCK_END;
  while (end <= index) end *= 2;
  return end;
}

function limitOf(blocks: readonly Block[], part: 're' | 'im', tolerance: number): number {
  const totals = blocks.map((block) => block[part]);
  const last = totals[totals.length - 1];
  for (const method of [wynnEpsilon, wynnRho]) {
    const estimate = extrapolate(totals, 0, method);
    if (estimate && estimate.error <= tolerance) return estimate.value;
  }
  return totals.slice(-5).every((total) => Math.abs(total - last) <= tolerance / 1000) ? last : NaN;
}

function extrapolatedLimit(blocks: readonly Block[], tolerance: number): Scalar | undefined {
  const re = limitOf(blocks, 're', tolerance);
  const im = limitOf(blocks, 'im', tolerance);
  return Number.isNaN(re + im) ? undefined : complex(re, im);
}

function smoothedLimit(blocks: readonly Block[], tolerance: number): Scalar | undefined {
  const [before, last] = blocks.slice(-2).map(({ smoothed }) => smoothed);
  if (before === undefined || last === undefined) return undefined;
  return modulus(subtractScalars(last, before)) <= tolerance ? last : undefined;
}

/** The totals of 1 − 1 + 1 − … and of `(-1)^k*(1/k + 1e-6)` settle, but their terms don't vanish. */
function tendToZero(peaks: readonly number[]): boolean {
  const limit = isSettling(peaks) && extrapolate(peaks);
  return limit ? Math.abs(limit.value) <= peaks[peaks.length - 1] / 1000 : false;
}

/** The limit that the blocks point to, if they point to one. */
export function limitOfBlocks(blocks: readonly Block[], tolerance: number): Scalar | undefined {
  const peaks = blocks.map(({ peak }) => peak);
  const limit = tendToZero(peaks) ? extrapolatedLimit(blocks, tolerance) : undefined;
  return limit ?? (fadesSteadily(peaks) ? smoothedLimit(blocks, tolerance) : undefined);
}
