import { incompleteGamma } from '../special/incomplete-gamma';
import { poissonTerm } from '../special/saddle-point';
import { fromLower, type Tails } from '../special/tails';
import { positiveQuantile } from './quantile';

export function chiSquareDensity(x: number, df: number): number {
  if (x < 0 || x === Infinity) return 0;
  const shape = df / 2;
  if (shape >= 1) return poissonTerm(shape - 1, x / 2) / 2;
  return x === 0 ? Infinity : (poissonTerm(shape, x / 2) * shape) / x;
}

export function chiSquareTails(x: number, df: number): Tails {
  return incompleteGamma(df / 2, x / 2);
}

export function chiSquareQuantile(p: number, df: number): number {
  return positiveQuantile(
    {
      density: (x: number): number => chiSquareDensity(x, df),
      tails: (x: number): Tails => chiSquareTails(x, df),
      start: df,
    },
    fromLower(p),
  );
}
