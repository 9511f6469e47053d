import type { Sampler } from '../../core/work';

/** Relative to x, the least distance worth probing at. */
export const RESOLUTION = 1e-13;

/** The variable t that a part of the range is integrated in. */
export interface Axis {
  place(t: number): number;
  /** f·|dx/dt|, given f at `place(t)`. */
  height(t: number, f: number): number;
}

export interface Sample {
  readonly t: number;
  /** Not finite at a singularity, a hole or an infinite end. */
  readonly y: number;
}

export const PLAIN_AXIS: Axis = { place: (t) => t, height: (_, f) => f };

/**
 * x = start + scale·s/(1 − s²), written in t = 1 − s so that the infinite end is at 0, where doubles are
 * densest. Past `faded` from the start, no value counts as 0: `exp(x)/(exp(x) + 1)^2` overflows to ∞/∞.
 */
export function tailAxis(start: number, scale: number, faded: number): Axis {
  const size = Math.abs(scale);
  const stretch = (t: number): number => (1 - t) / (t * (2 - t));
  return {
    place: (t) => start + scale * stretch(t),
    height(t: number, f: number): number {
      if (f - f !== 0 && size * stretch(t) >= faded) return 0;
      const gap = t * (2 - t);
      return (f * size * (2 - gap)) / (gap * gap);
    },
  };
}

/** x = edge + width·t², in which a square root of the distance from the edge is smooth. */
export function squaredAxis(edge: number, width: number): Axis {
  const stretch = 2 * Math.abs(width);
  return { place: (t) => edge + width * t * t, height: (t, f) => f * stretch * t };
}

export function* sampleAt(axis: Axis, t: number): Sampler<Sample> {
  return { t, y: axis.height(t, yield axis.place(t)) };
}

export function* sampleAll(axis: Axis, places: readonly number[]): Sampler<Sample[]> {
  const samples: Sample[] = [];
  for (let at = 0; at < places.length; at++) {
    const t = places[at];
    samples.push({ t, y: axis.height(t, yield axis.place(t)) });
  }
  return samples;
}

export function isSingular({ y }: Sample): boolean {
  return y - y !== 0;
}
