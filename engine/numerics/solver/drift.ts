import type { Sampler } from '../../core/work';

// Half-lengths, relative to the root.
const CHORDS = [3e-2, 1e-3, 3e-5, 1e-6, 3e-8];
const SHORTEST_CHORD = 1e-12;

/** Two misses are a small sample of the rounding. */
const MARGIN = 10;

interface Chord {
  readonly slope: number;
  /** How far from x it crosses 0. */
  readonly miss: number;
}

function* chordAcross(x: number, share: number): Sampler<Chord> {
  const before = yield x - share * x;
  const after = yield x + share * x;
  const slope = (after - before) / (2 * share * x);
  return { slope, miss: Math.abs((after + before) / (2 * slope)) };
}

function areAlike(a: Chord, b: Chord, ratio: number): boolean {
  return a.slope / b.slope < ratio && a.slope / b.slope > 1 / ratio;
}

/**
 * How far rounding inside f may have moved a root that looks sharp, as for a loan at a rate near 1e-6. Close
 * by, f has quite the wrong slope; and where chords would close in on a true root, they keep missing this one.
 */
export function* driftOf(x: number): Sampler<number> {
  const shortest = yield* chordAcross(x, SHORTEST_CHORD);
  let longer: Chord | undefined;
  for (const share of CHORDS) {
    const chord = yield* chordAcross(x, share);
    if (areAlike(chord, shortest, 10)) break;
    if (longer && areAlike(chord, longer, 2) && chord.miss > longer.miss / 20)
      return MARGIN * Math.max(chord.miss, longer.miss);
    longer = chord;
  }
  return 0;
}
