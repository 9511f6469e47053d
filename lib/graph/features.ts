import type { Point } from '@/lib/plot/layers';

import { isTooFine, type Curve, type Drawing } from './curves';
import type { Calculator } from './form';
import { locate, reachOf } from './locate';
import type { FeatureKind, Suspect } from './suspects';

export interface Feature extends Point {
  readonly kind: FeatureKind;
  readonly series: readonly number[];
}

export interface Findings {
  /** From left to right. */
  readonly features: readonly Feature[];
  /** False where there were too many, or the search took too long. */
  readonly complete: boolean;
  /** The series that change faster than they were sampled. Their points aren't searched for. */
  readonly tooFine: readonly number[];
}

const MOST_FEATURES = 48;
const SEARCH_MS = 4_000;

/** Has the engine confirm each suspect, and keeps those in view. */
export async function findFeatures(
  { curves, range }: Drawing,
  suspects: readonly Suspect[],
  calculator: Calculator,
): Promise<Findings> {
  const deadline = Date.now() + SEARCH_MS;
  const tooFine: number[] = [];
  for (const curve of curves) if (await isTooFine(curve, range, calculator)) tooFine.push(curve.series);

  const features: Feature[] = [];
  let tried = 0;
  while (tried < suspects.length && features.length < MOST_FEATURES && Date.now() < deadline) {
    const suspect = suspects[tried++];
    const series = suspect.curves.map((curve) => curve.series);
    const point = series.some((one) => tooFine.includes(one)) ? undefined : await locate(suspect, calculator);
    if (!point || point.x < range.min || point.x > range.max) continue;
    const isKnown = features.some(
      (known) =>
        known.kind === suspect.kind &&
        known.series.join() === series.join() &&
        Math.abs(known.x - point.x) <= reachOf(suspect),
    );
    if (!isKnown) features.push({ ...point, kind: suspect.kind, series });
  }
  return { features: features.sort((a, b) => a.x - b.x), complete: tried === suspects.length, tooFine };
}

/** Adds a curve's exact points to its samples, so that a semicircle reaches the axis and a spike its tip. */
export function throughFeatures(curve: Curve, features: readonly Feature[]): Curve {
  const xs = curve.xs.slice();
  const ys = curve.ys.slice();
  let at = 0;
  for (const { x, y, series } of features) {
    while (xs[at] < x) at++;
    if (!series.includes(curve.series) || xs[at] === x) continue;
    xs.splice(at, 0, x);
    ys.splice(at, 0, y);
  }
  return { ...curve, xs, ys };
}
