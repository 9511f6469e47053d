import type { Sampler } from '../../core/work';
import { crosses, neighbours, scaleOf, type Crossing, type Point } from './problem';

const FAR_FROM_GUESS = 1000;
const SAMPLES_A_SIDE = 16;
const CROSSINGS_CHECKED = 3;
const BISECTIONS = 45;

function* isJump([a, b]: Crossing): Sampler<boolean> {
  const change = Math.abs(a.f - b.f);
  for (let step = 0; step < BISECTIONS; step++) {
    const x = (a.x + b.x) / 2;
    const middle = { x, f: yield x };
    if (crosses(a, middle)) b = middle;
    else a = middle;
    if (!(Math.abs(a.f - b.f) > change / 100)) return false;
  }
  // Any more is a pole.
  return Math.abs(a.f - b.f) < 100 * change;
}

/**
 * Far from the guess, rounding can turn f into a sawtooth whose teeth cross 0 as cleanly as a root does:
 * `(1 + 1/x)^x = e` near 1e8, or a loan's payment at a rate near 1e-15. The jumps between the teeth show it.
 */
export function* isOnSawtooth(x: number, guess: number): Sampler<boolean> {
  const ratio = Math.abs(x) / scaleOf(guess);
  if (x === 0 || (ratio < FAR_FROM_GUESS && ratio > 1 / FAR_FROM_GUESS)) return false;
  const points: Point[] = [];
  for (let step = -SAMPLES_A_SIDE; step < SAMPLES_A_SIDE; step++) {
    const place = x * Math.PI ** ((step + 0.5) / SAMPLES_A_SIDE);
    points.push({ x: place, f: yield place });
  }
  for (const crossing of neighbours(points, crosses).slice(0, CROSSINGS_CHECKED)) {
    if (yield* isJump(crossing)) return true;
  }
  // No sample lands on a true root by chance.
  return points.some(({ f }) => f === 0);
}
