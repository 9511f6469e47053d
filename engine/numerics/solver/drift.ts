import type { Sampler } from '../../core/work';

// Half-lengths of chords across the root, relative to it.
const WITHIN_A_TOOTH = 1e-13;
const ACROSS_TEETH = 2e-8;
const LONG = 0.05;
const LONGEST = 0.5;

const SAMPLES = 8;
/** The samples may not have met the tip of a tooth. */
const MARGIN = 2;

function* slopeAcross(x: number, share: number): Sampler<number> {
  const before = yield x - share * x;
  return ((yield x + share * x) - before) / (2 * share * x);
}

/**
 * How far rounding inside f may have moved a root that looks sharp. For a loan at a rate near 1e-6, it makes f
 * a fine saw whose teeth are far steeper than the true line. Their height over that line's slope is the drift.
 */
export function* driftOf(x: number): Sampler<number> {
  const steepness = (yield* slopeAcross(x, WITHIN_A_TOOTH)) / (yield* slopeAcross(x, ACROSS_TEETH));
  if (!(Math.abs(steepness) > 10)) return 0;
  const slope = yield* slopeAcross(x, LONG);
  // `cbrt(x - 2)` is steeper close by too, but follows no line.
  if (!(Math.abs((yield* slopeAcross(x, LONGEST)) / slope - 1) < 0.5)) return 0;
  let drift = 0;
  for (let at = 1; at <= SAMPLES; at++) {
    const offset = ACROSS_TEETH * Math.sin(at) * x;
    drift = Math.max(drift, Math.abs((yield x + offset) / slope - offset));
  }
  // Any more is a pole close by, as beside the far roots of `tan(x) = x`.
  return drift < LONGEST * Math.abs(x) ? MARGIN * drift : 0;
}
