import type { Points, Range } from '@/lib/plot/layers';
import { curvePoints, NOISE } from '@/lib/plot/sampling';

import type { Curve, Drawing } from './curves';

export type FeatureKind = 'root' | 'minimum' | 'maximum' | 'intersection';

/** A place where the samples suggest a root, an extremum or an intersection. */
export interface Suspect {
  readonly kind: FeatureKind;
  readonly curves: readonly Curve[];
  readonly guess: number;
  readonly bracket: Range;
}

function difference(a: number, b: number): number {
  return Math.abs(a - b) <= NOISE * Math.abs(a) ? 0 : a - b;
}

function zerosOf({ xs, ys }: Points, kind: FeatureKind, curves: readonly Curve[]): Suspect[] {
  const suspects: Suspect[] = [];
  const add = (guess: number, from: number, to: number): void => {
    suspects.push({
      kind,
      curves,
      guess: xs[guess],
      bracket: { min: xs[from] ?? xs[guess], max: xs[to] ?? xs[guess] },
    });
  };
  for (let at = 0; at < ys.length; at++) {
    // Each neighbour as a multiple of this sample: below 0 across the axis, above 1 farther from it.
    const before = ys[at - 1] / ys[at];
    const after = ys[at + 1] / ys[at];
    if (ys[at] === 0) {
      if (ys[at - 1] !== 0 && ys[at + 1] !== 0) add(at, at - 1, at + 1);
    } else if (after < 0) add(at, at, at + 1);
    else if (before > 1 && Number.isNaN(ys[at + 1])) add(at, at, at + 1);
    else if (after > 1 && Number.isNaN(ys[at - 1])) add(at, at - 1, at);
    else if (before > 1 && after >= 1 && before + after > 2.5) {
      // A dip may touch the axis, or cross it twice between samples, so it is searched from both sides.
      add(at - 1, at - 1, at + 1);
      add(at + 1, at - 1, at + 1);
    }
  }
  return suspects;
}

function turnsOf(curve: Curve): Suspect[] {
  const { xs, ys } = curve;
  const suspects: Suspect[] = [];
  for (let at = 1; at < ys.length - 1; at++) {
    // A peak midway between two samples makes them equal.
    const next = difference(ys[at], ys[at + 1]) === 0 ? at + 2 : at + 1;
    const rise = difference(ys[at], ys[at - 1]);
    const fall = difference(ys[at], ys[next]);
    if ((rise > 0 && fall > 0) || (rise < 0 && fall < 0)) {
      const bracket = { min: xs[at - 1], max: xs[next] };
      suspects.push({ kind: rise > 0 ? 'maximum' : 'minimum', curves: [curve], guess: xs[at], bracket });
    }
  }
  return suspects;
}

function meetingsOf(a: Curve, b: Curve, range: Range): Suspect[] {
  const apart = a.samples.map((y, at) => difference(y, b.samples[at]));
  return zerosOf(curvePoints(range, apart), 'intersection', [a, b]);
}

/** Nearest the middle of the view first. */
export function findSuspects({ curves, range }: Drawing): Suspect[] {
  const middle = (range.min + range.max) / 2;
  return curves
    .flatMap((curve, at) => [
      ...zerosOf(curve, 'root', [curve]),
      ...turnsOf(curve),
      ...curves.slice(at + 1).flatMap((other) => meetingsOf(curve, other, range)),
    ])
    .sort((a, b) => Math.abs(a.guess - middle) - Math.abs(b.guess - middle));
}
