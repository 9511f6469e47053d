import { complex, type Scalar } from '../../core/value';

const STEADY = 3e-3;
const SLOWEST_RATIO = 0.9;

export interface Smoother {
  /** Takes the next partial sum, measured from the start of the block. */
  add(re: number, im: number): void;
  mean(): Scalar;
}

/**
 * Averages a block of partial sums under a bell-shaped weight. Those of a Fourier series, such as `sin(k)/k`,
 * swing about the limit too unevenly to extrapolate, but the swings cancel in this average.
 */
export function createSmoother(length: number): Smoother {
  let count = 0;
  let weights = 0;
  let reals = 0;
  let imaginaries = 0;
  return {
    add(re: number, im: number): void {
      const share = ++count / length;
      let weight = share * (1 - share);
      weight *= weight;
      weight *= weight;
      weight *= weight;
      weights += weight;
      reals += weight * re;
      imaginaries += weight * im;
    },
    mean: () => complex(reals / weights, imaginaries / weights),
  };
}

/** The average settles for `sin(k)` too, which has no sum: the terms must be dying away at a steady rate. */
export function fadesSteadily(peaks: readonly number[]): boolean {
  const [a, b, c, d] = peaks.slice(-4);
  const [early, late] = [c / b - b / a, d / c - c / b];
  // A rate that is slowing ever more will stop short of 0.
  return d / c < SLOWEST_RATIO && Math.abs(early) < STEADY && late <= Math.abs(early);
}
