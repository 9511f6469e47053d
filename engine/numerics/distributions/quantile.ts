import type { Tails } from '../special/tails';

const { abs, exp, log, max, min, sqrt } = Math;

const SMALLEST = 1e-320;
const LARGEST = Number.MAX_VALUE;
const NEWTON_STEPS = 40;

/** A distribution of positive values, with its parameters chosen. */
export interface PositiveDistribution {
  density(x: number): number;
  tails(x: number): Tails;
  /** Where the search begins. */
  readonly start: number;
}

/**
 * The x that has the given tails, matched on the smaller one. It bisects geometrically, but takes Newton's
 * step on ln tail against ln x whenever that stays in the bracket, which needs a tenth of the evaluations.
 */
export function positiveQuantile(distribution: PositiveDistribution, wanted: Tails): number {
  if (wanted.lower === 0) return 0;
  if (wanted.upper === 0) return Infinity;
  const rising = wanted.lower < wanted.upper;
  let low = 0;
  let high = Infinity;
  let x = distribution.start;
  for (let step = 0; ; step++) {
    const tails = distribution.tails(x);
    const tail = rising ? tails.lower : tails.upper;
    const shortfall = log(rising ? wanted.lower / tail : tail / wanted.upper);
    if (shortfall === 0) return x;
    if (shortfall > 0) low = x;
    else high = x;
    if (low === LARGEST) return Infinity;
    if (high === SMALLEST) return 0;

    const move = shortfall * (tail / (x * distribution.density(x)));
    const newton = min(max(x * exp(move), SMALLEST), LARGEST);
    if (abs(shortfall) < 1e-9 && abs(move) < 1e-9) return newton;
    const trusted = step < NEWTON_STEPS && newton > low && newton < high;
    const next = trusted ? newton : geometricMiddle(low, high);
    if (next <= low || next >= high) return x;
    x = next;
  }
}

function geometricMiddle(low: number, high: number): number {
  if (low === 0) return SMALLEST;
  return high === Infinity ? LARGEST : sqrt(low) * sqrt(high);
}
