import type { Sampler } from '../../core/work';
import { confine, scaleOf, type Point, type Problem } from './problem';

const WIDENINGS = 5;

/**
 * A central difference, one-sided at the edge of the bracket or of f's domain. The step widens while
 * rounding hides the change, as it does for `1e12 + x = 2e12` at 1.
 */
export function* slopeAt(at: Point, lastMove: number, problem: Problem): Sampler<number> {
  const scale = scaleOf(at.x);
  let step = Math.min(Math.max(lastMove / 100, 1e-8 * scale), 1e-6 * scale);
  for (let tries = 0; tries < WIDENINGS; tries++, step *= 100) {
    const before = confine(at.x - step, problem);
    const after = confine(at.x + step, problem);
    const left = finiteOr({ x: before, f: yield before }, at);
    const right = finiteOr({ x: after, f: yield after }, at);
    if (left.f !== right.f) return (right.f - left.f) / (right.x - left.x);
  }
  return NaN;
}

function finiteOr(point: Point, fallback: Point): Point {
  return Number.isFinite(point.f) ? point : fallback;
}
