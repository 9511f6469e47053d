import type { Sampler } from '../../core/work';
import { isSingular, PLAIN_AXIS, sampleAll, sampleAt, tailAxis, type Axis, type Sample } from './axis';
import { climb, sizesOf, standsOut } from './peaks';
import { measure, type Panel } from './panel';

const FIRST_PANELS = 4;
const EVEN_PROBES = 600;
const FADED = 1e-16;
const MOST_PEAKS = 6;
const RESOLUTION = 1e-13;

/** Distances 10^−decades…10^decades to probe an infinite part at; each sweep is for when the last saw only 0. */
export const SWEEPS = [
  { decades: 36, perDecade: 2 },
  { decades: 9, perDecade: 8 },
  { decades: 6, perDecade: 32 },
].map(({ decades, perDecade }) =>
  Array.from({ length: 2 * decades * perDecade + 1 }, (_, at) => 10 ** (at / perDecade - decades)),
);

function evenly(from: number, to: number, gaps: number): number[] {
  return Array.from({ length: gaps + 1 }, (_, at) => (at === gaps ? to : from + ((to - from) / gaps) * at));
}

function* panelsBetween(axis: Axis, edges: Sample[]): Sampler<Panel[]> {
  edges.sort((a, b) => a.t - b.t);
  const panels: Panel[] = [];
  for (let at = 1; at < edges.length; at++) {
    if (edges[at - 1].t < edges[at].t) panels.push(...(yield* measure(axis, edges[at - 1], edges[at])));
  }
  return panels;
}

/** Places ever nearer to one end of a part, from a thousandth of its width down to `nearest`. */
function ladder(end: number, other: number, ratio: number, nearest: number): number[] {
  const places: number[] = [];
  const least = Math.max(nearest * Math.min(Math.abs(other - end), 1), RESOLUTION * Math.abs(end));
  for (let offset = (other - end) / 1000; Math.abs(offset) > least; offset /= ratio)
    places.push(end + offset);
  return places;
}

/** The hump of `x*exp(-x)` lies wholly between 0 and the first node of 0…1e6, and f is 0 at both. */
function* humpsNear(end: Sample, other: number): Sampler<Sample[]> {
  const probes = yield* sampleAll(PLAIN_AXIS, ladder(end.t, other, 10, 1e-9));
  // Close to a hole, what looks like a hump is rounding.
  if (probes.length < 3 || (isSingular(end) && probes[0].y !== 0)) return [];
  const areas = probes
    .slice(1)
    .map(({ y }, at) => Math.abs((probes[at].y - y) * (probes[at].t - end.t)) || 0);
  const largest = Math.max(...areas);
  const rounding = RESOLUTION * Math.abs(probes[0].y * (other - end.t));
  return largest > areas[0] + rounding ? [probes[areas.indexOf(largest) + 1]] : [];
}

function* cutPart(from: number, to: number, cuts: readonly number[]): Sampler<Panel[]> {
  const edges = yield* sampleAll(PLAIN_AXIS, [...evenly(from, to, FIRST_PANELS), ...cuts]);
  return yield* panelsBetween(PLAIN_AXIS, edges);
}

export function* finitePart(from: number, to: number): Sampler<Panel[]> {
  const edges = yield* sampleAll(PLAIN_AXIS, evenly(from, to, FIRST_PANELS));
  const humps = (yield* humpsNear(edges[0], to)).concat(yield* humpsNear(edges[FIRST_PANELS], from));
  return yield* panelsBetween(PLAIN_AXIS, edges.concat(humps));
}

/** A second look at a part that was 0 at every node, such as a short pulse. Finding nothing, it gives no panels. */
export function* combedPart(from: number, to: number): Sampler<Panel[]> {
  const places = [
    ...evenly(from, to, EVEN_PROBES),
    ...ladder(from, to, 3, 1e-36),
    ...ladder(to, from, 3, 1e-36),
  ];
  const probes = yield* sampleAll(
    PLAIN_AXIS,
    places.sort((a, b) => a - b),
  );
  const sizes = sizesOf(probes);
  const cuts: number[] = [];
  for (let at = 1; at < probes.length - 1; at++) {
    if (sizes[at] > sizes[at - 1] && sizes[at] >= sizes[at + 1])
      cuts.push((yield* climb(PLAIN_AXIS, probes, at)).t);
  }
  return cuts.length > 0 ? yield* cutPart(from, to, cuts) : [];
}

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

  const peaks = yield* peakDistances(outwards, probes, sizes);
  const fading = fadingProbe(probes, sizes);
  const faded = fading === undefined ? Infinity : probes[fading].t;
  let reach = 1.5 * Math.max(...peaks);
  // Extrapolating the tail of `x^-1.1*exp(-(x/1e12)^2)` would run past the cliff that ends it.
  if (fading !== undefined && faded > 1e4 * reach && sizes[fading] < 1e-3 * sizes[fading - 1]) reach = faded;

  const turn = outwards.place(reach);
  const near = yield* cutPart(start, turn, peaks.map(outwards.place));
  const tail = tailAxis(turn, direction * reach, faded - reach);
  const edges = [{ t: 0, y: NaN }, yield* sampleAt(tail, 0.5), yield* sampleAt(tail, 1)];
  return near.concat(yield* panelsBetween(tail, edges));
}
