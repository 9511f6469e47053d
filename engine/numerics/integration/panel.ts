import { Refusal } from '../../core/refusal';
import type { Sampler } from '../../core/work';
import { roughly } from '../decimals';
import { isSingular, RESOLUTION, sampleAll, sampleAt, type Axis, type Sample } from './axis';
import { climb, sizesOf, standsOut } from './peaks';
import { gaussKronrod, LAST, NODES, type Quadrature } from './gauss-kronrod';

/** Each change between nodes over the next, from an edge inwards, for a pole just milder than 1/x. */
const POLE_RATIOS = [7.7, 3.35, 2.35];

export interface Panel {
  readonly axis: Axis;
  readonly start: Sample;
  readonly end: Sample;
  readonly nodes: readonly Sample[];
  readonly rule: Quadrature;
  readonly value: number;
  readonly error: number;
  /** The outermost node, when most of the error lies between it and the edge. */
  readonly blindSpot?: Sample;
  /** Kept while the panel is halved towards a singular edge. */
  readonly approach?: Approach;
  /** Its value includes all that lies beyond it, so it can't be subdivided. */
  readonly isFinal?: boolean;
}

interface Approach {
  /** The integral over the first such panel, as known after each halving. */
  readonly totals: readonly number[];
  /** Halvings since extrapolation last improved on the error; absent until it has. */
  readonly stale?: number;
}

function nodePlaces(from: number, to: number): number[] {
  const half = (to - from) / 2;
  return NODES.map((node) => from + half + half * node);
}

/**
 * The area that may hide between an edge and the nearest node, where the rule is blind: `exp(-x)` over
 * 0…1e6 is 0 at every node. A value that belongs to the edge alone, as that of `sign(x)` at 0, hides none.
 */
function* hiddenArea(
  axis: Axis,
  edge: Sample,
  node: Sample,
  predicted: number,
  noticeable: number,
): Sampler<number> {
  const gap = node.t - edge.t;
  const area = Math.abs(gap * (edge.y - predicted));
  if (isSingular(edge) || area <= noticeable) return 0;
  const inside = yield* sampleAt(axis, edge.t + (Math.sign(gap) * 1e-14 * Math.abs(edge.t) || 1e-100 * gap));
  return isSingular(inside) ? area : Math.min(area, Math.abs(gap * (inside.y - predicted)));
}

/** However small beside the rest, as in `1e12 + 1/x`, a pole's area is infinite. */
function risesToPole(inwards: readonly Sample[]): boolean {
  const change = (at: number): number => inwards[at].y - inwards[at + 1].y;
  return POLE_RATIOS.every((ratio, at) => change(at) / change(at + 1) > ratio);
}

/** A node with no value, which may be a hole or an integrable singularity. Three mean a gap in the domain. */
function holeAmong(axis: Axis, nodes: readonly Sample[]): Sample | undefined {
  const holes = nodes.filter(isSingular);
  if (holes.length < 3) return holes[0];
  throw new Refusal(
    'domain',
    `The integrand has no finite real value near ${roughly(axis.place(holes[1].t))}`,
    {
      hint: 'Try bounds between which it is defined.',
    },
  );
}

/** Beside a first peak, the skirt of a second is too small to count as error: only its shape shows. */
function* peakAmong(axis: Axis, nodes: readonly Sample[]): Sampler<Sample | undefined> {
  const sizes = sizesOf(nodes);
  const at = sizes.findIndex((_, index) => standsOut(sizes, index));
  if (at < 0) return undefined;
  const top = yield* climb(axis, nodes, at);
  return Math.abs(top.y) <= 10 * sizes[at] ? undefined : top;
}

/** Integrates from one sample to another: as one panel, unless the nodes show a place to split at. */
export function* measure(axis: Axis, start: Sample, end: Sample): Sampler<Panel[]> {
  const nodes = yield* sampleAll(axis, nodePlaces(start.t, end.t));
  const cut = holeAmong(axis, nodes) ?? (yield* peakAmong(axis, [start].concat(nodes, end)));
  if (cut) return (yield* measure(axis, start, cut)).concat(yield* measure(axis, cut, end));

  const rule = gaussKronrod(
    nodes.map(({ y }) => y),
    end.t - start.t,
  );
  const noticeable = rule.disagreement + Number.EPSILON * rule.mass;
  const before = yield* hiddenArea(axis, start, nodes[0], rule.atStart, noticeable);
  const after = yield* hiddenArea(axis, end, nodes[LAST], rule.atEnd, noticeable);
  const unbounded =
    (isSingular(start) && risesToPole(nodes)) || (isSingular(end) && risesToPole(nodes.slice().reverse()));
  const error = unbounded ? Infinity : rule.error + before + after;
  const oneSided = Math.max(before, after) > 100 * (noticeable + Math.min(before, after));
  const blindSpot = oneSided ? nodes[before > after ? 0 : LAST] : undefined;
  return [{ axis, start, end, nodes, rule, value: rule.value, error, blindSpot }];
}

export function* panelsBetween(axis: Axis, edges: Sample[]): Sampler<Panel[]> {
  edges.sort((a, b) => a.t - b.t);
  const panels: Panel[] = [];
  for (let at = 1; at < edges.length; at++) {
    const [start, end] = [edges[at - 1], edges[at]];
    // One singularity can be found twice, a rounding apart.
    const least = isSingular(start) && isSingular(end) ? RESOLUTION * Math.abs(end.t) : 0;
    if (end.t - start.t > least) panels.push(...(yield* measure(axis, start, end)));
  }
  return panels;
}
