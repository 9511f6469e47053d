import { incompleteBeta, incompleteBetaFromLog, POWER_LAW_BELOW } from '../special/incomplete-beta';
import { binomialTerm } from '../special/saddle-point';
import { ALL_ABOVE, fromLower, swapped, type Tails } from '../special/tails';
import { positiveQuantile } from './quantile';

const { log } = Math;

export function fisherDensity(x: number, df1: number, df2: number): number {
  const odds = x * (df1 / df2);
  if (x < 0 || odds === Infinity) return 0;
  const a = df1 / 2;
  const b = df2 / 2;
  const share = odds / (1 + odds);
  const rest = 1 / (1 + odds);
  if (a >= 1) return a * rest * binomialTerm(a - 1, b, share, rest);
  return x === 0 ? Infinity : (binomialTerm(a, b, share, rest) * a * (b / (a + b))) / x;
}

export function fisherTails(x: number, df1: number, df2: number): Tails {
  if (x <= 0) return ALL_ABOVE;
  const a = df1 / 2;
  const b = df2 / 2;
  const odds = x * (a / b);
  if (odds < POWER_LAW_BELOW) return incompleteBetaFromLog(a, b, log(x) + log(a / b));
  if (1 / odds < POWER_LAW_BELOW) return swapped(incompleteBetaFromLog(b, a, log(b / a) - log(x)));
  return incompleteBeta(a, b, odds / (1 + odds), 1 / (1 + odds));
}

export function fisherQuantile(p: number, df1: number, df2: number): number {
  return positiveQuantile(
    {
      density: (x: number): number => fisherDensity(x, df1, df2),
      tails: (x: number): Tails => fisherTails(x, df1, df2),
      start: 1,
    },
    fromLower(p),
  );
}
