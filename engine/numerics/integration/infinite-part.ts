import type { Sampler } from '../../core/work';
import { isSingular, RESOLUTION, sampleAll, tailAxis, type Axis, type Sample } from './axis';
import { finitePart } from './finite-part';
import { panelsBetween, type Panel } from './panel';
import { climb, sizesOf, standsOut } from './peaks';
import { wavingPart } from './waves';

const FADED = 1e-16;
const MOST_PEAKS = 6;

/** The distances to probe an infinite part at. Each sweep is for when the last saw only 0. */
export const SWEEPS = [
  { decades: 36, perDecade: 2 },
  { decades: 9, perDecade: 8 },
  { decades: 6, perDecade: 32 },
].map(({ decades, perDecade }) =>
  Array.from({ length: 2 * decades * perDecade + 1 }, (_, at) => 10 ** (at / perDecade - decades)),
);

/** The distances at which the area lies: the highest probe, and any other peak that the probes straddle. */
function* peakDistances(
  outwards: Axis,
  probes: readonly Sample[],
  sizes: readonly number[],
): Sampler<number[]> {
  const highest = Math.max(...sizes);
  const others = sizes.map((_, at) => at).filter((at) => sizes[at] < highest && standsOut(sizes, at));
  const distances: number[] = [];
  for (const at of [sizes.indexOf(highest), ...others].slice(0, MOST_PEAKS)) {
    const top = yield* climb(outwards, probes, at);
    if (!(Math.abs(top.y) < FADED * highest)) distances.push(top.t);
  }
  return distances;
}

/** The first probe past which the integrand stays negligible, if it comes before the values give out. */
function fadingProbe(probes: readonly Sample[], sizes: readonly number[]): number | undefined {
  const negligible = FADED * Math.max(...sizes);
  let at = sizes.length;
  while (sizes[at - 1] <= negligible) at--;
  return at < probes.length && !isSingular(probes[at]) ? at : undefined;
}

/** Extrapolating the tail of `x^-1.1*exp(-(x/1e12)^2)` would run past the cliff that ends it. */
function isCliff(sizes: readonly number[], at: number): boolean {
  const [a, b, last] = sizes.slice(at - 3);
  // `ln(1 + 1/x^2)` ends too, at 1e8, but it stumbles first: that cliff is only rounding.
  const stumbles = Math.abs((a / b) * (last / b) - 1) > 1e-6;
  return b > (stumbles && sizes[at] === 0 ? 1e-6 : 1e-12) * Math.max(...sizes);
}

/**
 * From `start` to infinity in a direction of ±1. The substitution samples well only near its own scale, so
 * probes first find where the area is: `normpdf(x, 170, 7)` is nothing near 1. Seeing only 0, it gives no panels.
 */
export function* infinitePart(start: number, direction: number, sweep: readonly number[]): Sampler<Panel[]> {
  const outwards: Axis = {
    place: (distance) => start + direction * distance,
    height: (distance, f) => distance * f,
  };
  const nearest = RESOLUTION * Math.abs(start);
  const unit = Math.max(1, nearest);
  const probes = yield* sampleAll(
    outwards,
    sweep.map((distance) => distance * unit).filter((distance) => distance > nearest),
  );
  const sizes = sizesOf(probes);
  if (sizes.every((size) => size === 0)) return [];
  const waves = yield* wavingPart(start, direction, probes);
  if (waves) return waves;

  const peaks = yield* peakDistances(outwards, probes, sizes);
  const fading = fadingProbe(probes, sizes);
  const faded = fading === undefined ? Infinity : probes[fading].t;
  const reach = 1.5 * Math.max(...peaks);
  const turn = outwards.place(reach);
  const near = yield* finitePart(start, turn, peaks.map(outwards.place));

  const tail = tailAxis(turn, direction * reach, faded - reach);
  const cliff =
    fading !== undefined && faded > 1e4 * reach && isCliff(sizes, fading) ? [reach / faded / 2] : [];
  const edges = yield* sampleAll(tail, [...cliff, 0.5, 1]);
  return near.concat(yield* panelsBetween(tail, [{ t: 0, y: NaN }, ...edges]));
}
