import type { Sampler } from '../../core/work';
import { isSingular, PLAIN_AXIS, RESOLUTION, sampleAll, type Sample } from './axis';
import { abruptGaps, pinJump } from './breaks';
import { panelsBetween, type Panel } from './panel';
import { climb, sizesOf, standsOut } from './peaks';

const FIRST_PANELS = 4;
// Primes, so that no round period fits between the teeth.
const COMB_TEETH = 307;
const FINE_COMB_TEETH = 601;

const ROUND_COMB_TEETH = 100;

function evenly(from: number, to: number, gaps: number): number[] {
  return Array.from({ length: gaps + 1 }, (_, at) => (at === gaps ? to : from + ((to - from) / gaps) * at));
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

/** Panels that are cut at every jump and narrow peak that probes at these places show. */
function* combed(edges: readonly Sample[], places: number[]): Sampler<Panel[]> {
  places.sort((a, b) => a - b);
  const probes = yield* sampleAll(PLAIN_AXIS, places);
  const cuts: Sample[] = [];
  for (const gap of abruptGaps(probes)) {
    cuts.push(...((yield* pinJump(PLAIN_AXIS, probes[gap], probes[gap + 1])) ?? [probes[gap]]));
  }
  const sizes = sizesOf(probes);
  for (let at = 1; at < probes.length - 1; at++) {
    if (standsOut(sizes, at)) cuts.push(yield* climb(PLAIN_AXIS, probes, at));
  }
  return yield* panelsBetween(PLAIN_AXIS, edges.concat(cuts));
}

function* holdsJump(panels: readonly Panel[]): Sampler<boolean> {
  for (const { nodes } of panels) {
    const [gap] = abruptGaps(nodes);
    if (gap && (yield* pinJump(PLAIN_AXIS, nodes[gap], nodes[gap + 1]))) return true;
  }
  return false;
}

/**
 * The first panels of a finite part, cut at its `peaks` where those are known. Nodes that meet one pulse of
 * `mod(x, 1) < 0.1` have stepped over others, so a jump or a narrow peak has the part combed.
 */
export function* finitePart(from: number, to: number, peaks?: readonly number[]): Sampler<Panel[]> {
  const edges = yield* sampleAll(PLAIN_AXIS, evenly(from, to, FIRST_PANELS).concat(peaks ?? []));
  if (!peaks)
    edges.push(...(yield* humpsNear(edges[0], to)), ...(yield* humpsNear(edges[FIRST_PANELS], from)));
  const panels = yield* panelsBetween(PLAIN_AXIS, edges);
  const metPeak = panels.length >= edges.length;
  return metPeak || (yield* holdsJump(panels))
    ? yield* combed(edges.concat(panels.map(({ end }) => end)), evenly(from, to, COMB_TEETH))
    : panels;
}

/** A second look at a part that was 0 at every node, which a short pulse may have slipped between. */
export function* finelyCombedPart(from: number, to: number): Sampler<Panel[]> {
  const places = evenly(from, to, FINE_COMB_TEETH).concat(
    ladder(from, to, 3, 1e-36),
    ladder(to, from, 3, 1e-36),
  );
  return yield* combed(yield* sampleAll(PLAIN_AXIS, [from, to]), places);
}

/** A last look, at the round places where people put peaks: `exp(-1e4*(x - 500)^2)` over 0…1e4. */
export function* roundlyCombedPart(from: number, to: number): Sampler<Panel[]> {
  return yield* combed(yield* sampleAll(PLAIN_AXIS, [from, to]), evenly(from, to, ROUND_COMB_TEETH));
}
