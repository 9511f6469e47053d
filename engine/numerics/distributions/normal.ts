import { errorTails } from '../special/error-function';
import { SQRT_TWO_PI } from '../special/stirling';
import type { Tails } from '../special/tails';
import { symmetricQuantile, unfoldTails } from './symmetric';

function standardise(x: number, mean: number, sd: number): number {
  const gap = x - mean;
  return gap - gap === 0 ? gap / sd : ((x / 2 - mean / 2) / sd) * 2;
}

export function normalDensity(x: number, mean: number, sd: number): number {
  const z = standardise(x, mean, sd);
  // In two halves, because a tiny sd can bring back what the whole exponential would lose to underflow.
  const half = Math.exp((z * z) / -4);
  return (half / SQRT_TWO_PI / sd) * half;
}

export function normalTails(x: number, mean: number, sd: number): Tails {
  const z = standardise(x, mean, sd);
  return unfoldTails(z, errorTails(z, 0.5));
}

export function normalQuantile(p: number, mean: number, sd: number): number {
  const standard = symmetricQuantile(p, {
    density: (z: number): number => 2 * normalDensity(z, 0, 1),
    tails: (z: number): Tails => errorTails(z, 0.5),
    // Pólya's approximation, which is 0 for a p very near ½.
    start: Math.sqrt((-Math.PI / 2) * Math.log(4 * p * (1 - p))) || 1,
  });
  return mean + sd * standard;
}
