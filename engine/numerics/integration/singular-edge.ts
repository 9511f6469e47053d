import { differences, extrapolate } from '../series/extrapolation';
import { isSingular } from './axis';
import type { Panel } from './panel';

const EXTRAPOLATION_MARGIN = 10;
const TRUSTED = 1e-6;

/** Good enough that a worse result nearer its singular edge is rounding, as in `(1 - cos(x))/x^2` at 0. */
export function isTrusted({ start, end, error, rule, approach }: Panel): boolean {
  const isAtEdge = isSingular(start) !== isSingular(end);
  return isAtEdge && (approach?.stale !== undefined || error < TRUSTED * rule.mass);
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
export function extrapolated(parent: Panel, inner: Panel, outer: Panel): Panel {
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
