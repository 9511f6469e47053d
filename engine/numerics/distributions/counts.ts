import { incompleteBeta } from '../special/incomplete-beta';
import { incompleteGamma } from '../special/incomplete-gamma';
import { binomialTerm, poissonTerm } from '../special/saddle-point';
import { ALL_ABOVE, ALL_BELOW, swapped, type Tails } from '../special/tails';

// In each of these, k is whole or infinite.

export function binomialMass(k: number, n: number, p: number): number {
  return k < 0 || k > n ? 0 : binomialTerm(k, n - k, p, 1 - p);
}

export function binomialTails(k: number, n: number, p: number): Tails {
  if (k < 0) return ALL_ABOVE;
  return k >= n ? ALL_BELOW : incompleteBeta(n - k, k + 1, 1 - p, p);
}

export function poissonMass(k: number, mean: number): number {
  return k < 0 || k === Infinity ? 0 : poissonTerm(k, mean);
}

export function poissonTails(k: number, mean: number): Tails {
  if (k < 0) return ALL_ABOVE;
  return k === Infinity ? ALL_BELOW : swapped(incompleteGamma(k + 1, mean));
}
