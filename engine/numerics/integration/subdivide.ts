import type { Sampler } from '../../core/work';
import { isSingular, PLAIN_AXIS, sampleAt, squaredAxis, type Sample } from './axis';
import { abruptGaps, findCorner, mayHoldBreak, pinJump } from './breaks';
import { CENTRE } from './gauss-kronrod';
import { measure, type Panel } from './panel';
import { extrapolated, isTrusted } from './singular-edge';

const NARROWEST = 1e-12;
const MOST_STALE_HALVINGS = 4;
const WIDE_RATIO = 100;
/** Halving cuts the error at a jump twofold, and at a kink fourfold. */
const SMOOTH_GAIN = 100;

/** Past these, rounding in x or in f only makes a panel worse. */
export function canSubdivide({ start, end, approach, isFinal }: Panel): boolean {
  const wide = end.t - start.t > NARROWEST * Math.max(Math.abs(start.t), Math.abs(end.t));
  return wide && !isFinal && (approach?.stale ?? 0) < MOST_STALE_HALVINGS;
}

/** The middle by exponent, where the ends are far apart: `1/x^2` over 1…1e30 takes 100 halvings. */
function* geometricMiddle({ axis, start, end }: Panel, leastRatio: number): Sampler<Sample | undefined> {
  const ratio = end.t / start.t;
  const isWide = ratio > 0 && ratio < Infinity && Math.max(ratio, 1 / ratio) > leastRatio;
  return isWide ? yield* sampleAt(axis, start.t * Math.sqrt(ratio)) : undefined;
}

/** Where to cut a panel: the end of its first part and the start of its second. */
function* chooseCut(panel: Panel): Sampler<[Sample, Sample]> {
  const { axis, nodes, blindSpot } = panel;
  if (isTrusted(panel)) return [nodes[CENTRE], nodes[CENTRE]];
  const isBroken = mayHoldBreak(panel);
  for (const gap of isBroken ? abruptGaps(nodes) : []) {
    const jump = yield* pinJump(axis, nodes[gap], nodes[gap + 1]);
    if (jump) return jump;
  }
  const cut =
    (yield* geometricMiddle(panel, blindSpot ? WIDE_RATIO ** 2 : WIDE_RATIO)) ??
    blindSpot ??
    (isBroken ? yield* findCorner(axis, nodes) : undefined) ??
    nodes[CENTRE];
  return [cut, cut];
}

/** A power of the distance from an edge looks the same however often it is halved. */
function startsAsPower(whole: Panel, edge: Sample, inner: Panel, outer: Panel): boolean {
  const isAlike = Math.abs(inner.rule.roughness / whole.rule.roughness - 1) < 0.2;
  return isAlike && edge.y === 0 && whole.axis === PLAIN_AXIS && inner.error > SMOOTH_GAIN * outer.error;
}

/** Halving would take 500 samples to finish each end of `sqrt(1 - x^2)`. */
function* straightened(edge: Sample, other: Sample): Sampler<Panel[]> {
  const axis = squaredAxis(edge.t, other.t - edge.t);
  return yield* measure(axis, { t: 0, y: 0 }, { t: 1, y: axis.height(1, other.y) });
}

/**
 * Where f is smooth, two halves are at least as good as the whole, whose true error they show. The rule's own
 * estimate is far more cautious, and would spend every sample on 50 cycles of `sin(x)`.
 */
function vouchedFor(whole: Panel, halves: Panel[]): Panel[] {
  const [first, second] = halves;
  const isSmooth = first.rule.disagreement + second.rule.disagreement < whole.rule.disagreement / SMOOTH_GAIN;
  if (!isSmooth) return halves;
  const bound = Math.abs(first.value + second.value - whole.rule.value) / 2;
  return halves.map((half) => ({ ...half, error: half.error - Math.max(half.rule.error - bound, 0) }));
}

export function* subdivide(panel: Panel): Sampler<Panel[]> {
  const { axis, start, end, nodes } = panel;
  const [firstEnd, secondStart] = yield* chooseCut(panel);
  const parts = (yield* measure(axis, start, firstEnd)).concat(yield* measure(axis, secondStart, end));
  const halved = parts.length === 2 && firstEnd === nodes[CENTRE];
  if (!halved || (isSingular(start) && isSingular(end))) return parts;
  const [first, second] = parts;
  if (isSingular(start)) return [extrapolated(panel, first, second), second];
  if (isSingular(end)) return [first, extrapolated(panel, second, first)];
  if (startsAsPower(panel, start, first, second))
    return (yield* straightened(start, firstEnd)).concat(second);
  if (startsAsPower(panel, end, second, first)) return (yield* straightened(end, firstEnd)).concat(first);
  return vouchedFor(panel, parts);
}
