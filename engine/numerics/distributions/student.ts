import { incompleteBeta, incompleteBetaFromLog, POWER_LAW_BELOW } from '../special/incomplete-beta';
import { deviance, stirlingError } from '../special/saddle-point';
import { SQRT_TWO_PI } from '../special/stirling';
import { swapped, type Tails } from '../special/tails';
import { normalDensity, normalQuantile, normalTails } from './normal';
import { symmetricQuantile, unfoldTails } from './symmetric';

const { abs, exp, log, log1p } = Math;

/** With this many degrees of freedom, t and the normal distribution agree in every digit. */
const NORMAL_FROM = 1e24;

function foldedTails(t: number, df: number): Tails {
  const square = t * t;
  const total = df + square;
  const rest = df / total;
  return rest < POWER_LAW_BELOW
    ? swapped(incompleteBetaFromLog(df / 2, 0.5, log(df) - 2 * log(abs(t))))
    : incompleteBeta(0.5, df / 2, square / total, rest);
}

export function studentDensity(t: number, df: number): number {
  if (df > NORMAL_FROM) return normalDensity(t, 0, 1);
  const half = df / 2;
  const logOfPeak = stirlingError(half + 0.5) - stirlingError(half) - deviance(half, half + 0.5, -0.5);
  const odds = (t * t) / df;
  const decay = odds < Infinity ? log1p(odds) : 2 * log(abs(t)) - log(df);
  return exp(logOfPeak - (half + 0.5) * decay) / SQRT_TWO_PI;
}

export function studentTails(t: number, df: number): Tails {
  return df > NORMAL_FROM ? normalTails(t, 0, 1) : unfoldTails(t, foldedTails(t, df).upper);
}

export function studentQuantile(p: number, df: number): number {
  if (df > NORMAL_FROM) return normalQuantile(p, 0, 1);
  return symmetricQuantile(p, {
    density: (t: number): number => 2 * studentDensity(t, df),
    tails: (t: number): Tails => foldedTails(t, df),
    start: 1,
  });
}
