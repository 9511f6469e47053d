import type { Sampler } from '../../core/work';
import { crosses, isCloser, neighbours, scaleOf, type Crossing, type Point, type Problem } from './problem';

const OCTAVES = 130;
const BRACKET_POINTS = 200;
const MOST_EDGES = 8;
const EDGE_BISECTIONS = 54;

/** Finely around the guess, an octave apart over every likely size, and evenly over the bracket. */
function surveyPlaces({ guess, lower, upper }: Problem): Float64Array {
  const scale = scaleOf(guess);
  const places = [0, guess, lower, upper, -1e150, 1e150];
  for (let quarter = -28; quarter <= 40; quarter++) {
    const distance = scale * 2 ** (quarter / 4);
    places.push(guess - distance, guess + distance);
  }
  const smallest = Math.min(scale, 1) / 2 ** OCTAVES || Number.MIN_VALUE;
  const largest = Math.max(scale, 1) * 2 ** OCTAVES;
  for (let size = smallest; size < largest; size *= 2) places.push(-size, size);
  for (let at = 1; at < BRACKET_POINTS; at++) places.push(lower + ((upper - lower) * at) / BRACKET_POINTS);
  return Float64Array.from(new Set(places.filter((x) => x >= lower && x <= upper && x - x === 0))).sort();
}

/** Where to look next: a point to start Newton's method from, or a change of sign. */
type Lead = Point | Crossing;

function nearestFirst<Kind extends Lead>(leads: Kind[], guess: number): Kind[] {
  const place = (lead: Lead): number => ('x' in lead ? lead.x : (lead[0].x + lead[1].x) / 2);
  return leads.sort((a, b) => Math.abs(place(a) - guess) - Math.abs(place(b) - guess) || place(b) - place(a));
}

/** The root of `ln(x - 10) = -9` lies between the last sample with a value and the edge of the domain. */
function* approachEdge([a, b]: Crossing, points: Point[]): Sampler<void> {
  let [inside, outside] = Number.isNaN(a.f) ? [b.x, a.x] : [a.x, b.x];
  const found: Point[] = [];
  for (let step = 0; step < EDGE_BISECTIONS; step++) {
    const x = (inside + outside) / 2;
    const f = yield x;
    if (Number.isNaN(f)) outside = x;
    else found.push({ x: (inside = x), f });
  }
  points.splice(points.indexOf(b), 0, ...found.sort((p, q) => p.x - q.x));
}

/** Low points of |f| with no change of sign beside them: `(x - 1.1)^2*exp(-x)` only touches 0. */
function dips(points: readonly Point[]): Point[] {
  const isBelow = (point: Point, beside?: Point): boolean =>
    beside !== undefined && isCloser(point, beside) && !crosses(point, beside);
  return points.filter(
    (point, at) => point.f !== 0 && isBelow(point, points[at - 1]) && isBelow(point, points[at + 1]),
  );
}

/** Samples far and wide once Newton's method has failed, and gives the likeliest leads first. */
export function* survey(problem: Problem): Sampler<Lead[]> {
  const places = surveyPlaces(problem);
  const points: Point[] = [];
  for (let at = 0; at < places.length; at++) points.push({ x: places[at], f: yield places[at] });

  const edges = neighbours(points, (a, b) => Number.isNaN(a.f) !== Number.isNaN(b.f));
  for (const edge of nearestFirst(edges, problem.guess).slice(0, MOST_EDGES))
    yield* approachEdge(edge, points);

  const zeros = points.filter((point, at) => point.f === 0 && points[at - 1]?.f !== 0);
  return [
    ...nearestFirst([...zeros, ...neighbours(points, crosses)], problem.guess),
    ...nearestFirst(dips(points), problem.guess),
  ];
}
