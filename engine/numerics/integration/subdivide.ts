import type { Sampler } from '../../core/work';
import { differences, extrapolate } from '../series/extrapolation';
import { isSingular, PLAIN_AXIS, sampleAt, squaredAxis, type Sample } from './axis';
import { abruptGaps, findCorner, mayHoldBreak, pinJump } from './breaks';
import { CENTRE } from './gauss-kronrod';
import { measure, type Panel } from './panel';

const NARROWEST = 1e-12;
const MOST_STALE_HALVINGS = 4;
const EXTRAPOLATION_MARGIN = 10;
const WIDE_RATIO = 100;
const TRUSTED = 1e-6;
/** Halving cuts the error at a jump twofold, and at a kink fourfold. */
const SMOOTH_GAIN = 100;

/** Past these, rounding in x or in f only makes a panel worse. */
export function canSubdivide({ start, end, approach, isFinal }: Panel): boolean {
  const wide = end.t - start.t > NARROWEST * Math.max(Math.abs(start.t), Math.abs(end.t));
  return wide && !isFinal && (approach?.stale ?? 0) < MOST_STALE_HALVINGS;
}

/**
 * The middle by exponent, where the ends differ by more than a ratio: `1/x^2` over 1…1e30 takes 100
 * halvings.
 */
function* geometricMiddle({ axis, start, end }: Panel, leastRatio: number): Sampler<Sample | undefined> {
  const ratio = end.t / start.t;
  const isWide = ratio > 0 && ratio < Infinity && Math.max(ratio, 1 / ratio) > leastRatio;
  return isWide ? yield* sampleAt(axis, start.t * Math.sqrt(ratio)) : undefined;
}

/** Good enough that a worse result nearer its singular edge is rounding, as in `(1 - cos(x))/x^2` at 0. */
function isTrusted({ start, end, error, rule, approach }: Panel): boolean {
  const isAtEdge = isSingular(start) !== isSingular(end);
  return isAtEdge && (approach?.stale !== undefined || error < TRUSTED * rule.mass);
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

/** Rounding moves the totals at random, but the faint pole of `1 + 1e-9/x` adds as much at every halving. */
function growsSteadily(totals: readonly number[]): boolean {
  const [a, b, c] = differences(totals.slice(-4));
  return c / b > 0.98 && Math.abs((a / b) * (c / b) - 1) < 0.05;
}

/**
 * Halving alone never finishes `x^-0.9` at 0, or `x^-1.1` at infinity. But the totals after each halving
 * approach their limit geometrically, so the half at the singular edge takes its value from that limit.
 */
function extrapolated(parent: Panel, inner: Panel, outer: Panel): Panel {
  const { totals: earlier = [parent.rule.value], stale = 0 } = parent.approach ?? {};
  const total = earlier[earlier.length - 1] + (inner.value + outer.value - parent.rule.value);
  const totals = [...earlier, total];
  const inherited = isTrusted(parent) ? parent.error + outer.error : Infinity;
  // Away from 0, the rounding of x itself blurs the distance to the edge.
  const blur = (1e-12 * Math.abs(inner.start.t)) / (inner.end.t - inner.start.t);
  const limit = extrapolate(totals, blur);
  if (limit && EXTRAPOLATION_MARGIN * limit.error < Math.min(inner.error, inherited)) {
    const value = inner.value + (limit.value - total);
    return { ...inner, value, error: EXTRAPOLATION_MARGIN * limit.error, approach: { totals, stale: 0 } };
  }
  if (inner.error <= inherited || inner.error === Infinity || growsSteadily(totals))
    return { ...inner, approach: { totals } };
  return {
    ...inner,
    value: parent.value - outer.value,
    error: inherited,
    approach: { totals, stale: stale + 1 },
  };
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
