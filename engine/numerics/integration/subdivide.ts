import type { Sampler } from '../../core/work';
import { extrapolate } from '../series/extrapolation';
import { isSingular, sampleAt, type Sample } from './axis';
import { climb, findJump, sizesOf } from './features';
import { CENTRE, LAST } from './gauss-kronrod';
import { measure, type Panel } from './panel';

const NARROWEST = 1e-12;
const MOST_STALE_HALVINGS = 4;
const EXTRAPOLATION_MARGIN = 10;
const WIDE_RATIO = 100;

/** Past these, rounding in x or in f only makes a panel worse. */
export function canSubdivide({ start, end, approach }: Panel): boolean {
  const wide = end.t - start.t > NARROWEST * Math.max(Math.abs(start.t), Math.abs(end.t));
  return wide && (approach?.stale ?? 0) < MOST_STALE_HALVINGS;
}

/** The singularity of `1/sqrt(abs(x - 0.3))` must become an edge before it can be extrapolated. */
function* findPole({ axis, nodes }: Panel): Sampler<Sample | undefined> {
  const sizes = sizesOf(nodes);
  const at = sizes.indexOf(Math.max(...sizes));
  const isCusp = (side: number): boolean =>
    !(sizes[at + 2 * side] > sizes[at + side]) && !(sizes[at + 3 * side] > sizes[at + 2 * side]);
  if (at === 0 || at === LAST || !isCusp(-1) || !isCusp(1)) return undefined;
  const top = yield* climb(axis, nodes, at);
  return isSingular(top) ? top : undefined;
}

/** The centre, but by exponent where the ends are of unlike size: `1/x^2` over 1…1e30 would take 100 halvings. */
function* middleOf({ axis, start, end, nodes }: Panel): Sampler<Sample> {
  const ratio = end.t / start.t;
  const wide = ratio > 0 && ratio < Infinity && (ratio > WIDE_RATIO || ratio < 1 / WIDE_RATIO);
  return wide ? yield* sampleAt(axis, start.t * Math.sqrt(ratio)) : nodes[CENTRE];
}

/** Where to cut a panel: the end of its first part and the start of its second. */
function* chooseCut(panel: Panel): Sampler<[Sample, Sample]> {
  const jump = yield* findJump(panel.axis, panel.nodes);
  if (jump) return jump;
  const cut = panel.blindSpot ?? (yield* findPole(panel)) ?? (yield* middleOf(panel));
  return [cut, cut];
}

/**
 * Halving alone never finishes `x^-0.9` at 0, or `x^-1.1` at infinity. But the totals after each halving
 * approach their limit geometrically, so the half at the singular edge takes its value from that limit.
 */
function extrapolated(parent: Panel, inner: Panel, outer: Panel): Panel {
  const { totals: earlier = [parent.rule.value], stale } = parent.approach ?? {};
  const total = earlier[earlier.length - 1] + (inner.value + outer.value - parent.rule.value);
  const totals = [...earlier, total];
  const inherited = stale === undefined ? Infinity : parent.error + outer.error;
  const limit = extrapolate(totals);
  if (limit && EXTRAPOLATION_MARGIN * limit.error < Math.min(inner.error, inherited)) {
    const value = inner.value + (limit.value - total);
    return { ...inner, value, error: EXTRAPOLATION_MARGIN * limit.error, approach: { totals, stale: 0 } };
  }
  if (stale === undefined || inner.error <= inherited) return { ...inner, approach: { totals } };
  return {
    ...inner,
    value: parent.value - outer.value,
    error: inherited,
    approach: { totals, stale: stale + 1 },
  };
}

export function* subdivide(panel: Panel): Sampler<Panel[]> {
  const { axis, start, end, nodes } = panel;
  const [firstEnd, secondStart] = yield* chooseCut(panel);
  const parts = (yield* measure(axis, start, firstEnd)).concat(yield* measure(axis, secondStart, end));
  const halved = parts.length === 2 && firstEnd === nodes[CENTRE];
  if (!halved || isSingular(start) === isSingular(end)) return parts;
  const [first, second] = parts;
  return isSingular(start)
    ? [extrapolated(panel, first, second), second]
    : [first, extrapolated(panel, second, first)];
}
