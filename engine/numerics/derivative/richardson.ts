import type { Sampler } from '../../core/work';

// Not whole ratios, so that no period fits step after step.
const SHRINK = 1.7;
const WIDEN = Math.PI ** 2;

const LEVELS = 3;
const MOST_WIDENINGS = 40;
/** Rounding bends f too, but for fewer decades than this. */
const CURVED_DECADES = 4;

/** What one step size says about the slope. */
export interface Step {
  readonly h: number;
  /** f(x + h) − f(x) and f(x) − f(x − h). */
  readonly ahead: number;
  readonly behind: number;
  /** The larger of those two in size. */
  readonly rise: number;
  /** The central difference, then each level of Richardson's extrapolation. */
  readonly levels: readonly number[];
  readonly slope: number;
  readonly error: number;
}

function stepFrom(
  x: number,
  f: number,
  h: number,
  before: number,
  after: number,
  earlier: readonly Step[],
): Step {
  const ahead = after - f;
  const behind = f - before;
  const count = earlier.length;
  const last = earlier[count - 1];
  const levels = [(after - before) / (2 * h)];
  for (let level = 0; level < LEVELS && level < count; level++) {
    const ratio = earlier[count - 1 - level].h / h;
    levels.push(levels[level] + (levels[level] - last.levels[level]) / (ratio * ratio - 1));
  }
  const slope = levels[levels.length - 1];
  const rise = Math.max(Math.abs(ahead), Math.abs(behind));
  const rounding = (2e-16 * (2 * Math.abs(f) + 2 * rise + Math.abs(x * slope))) / h;
  const disagreement =
    count > LEVELS ? Math.max(Math.abs(slope - last.slope), Math.abs(slope - levels[LEVELS - 1])) : NaN;
  return { h, ahead, behind, rise, levels, slope, error: disagreement + rounding };
}

/** A step on f's own scale, where it curves: within a step of 1, `1 - exp(-x/1e17)` shows only rounding. */
function* widestStep(x: number, f: number): Sampler<number> {
  let h = Math.max(Math.abs(x), 1);
  let firstChange: number | undefined;
  let lastRise = 0;
  let curved = 0;
  for (let tries = 0; tries < MOST_WIDENINGS && curved < CURVED_DECADES; tries++, h *= WIDEN) {
    const ahead = (yield x + h) - f;
    const behind = f - (yield x - h);
    const rise = Math.max(Math.abs(ahead), Math.abs(behind));
    if (rise <= Math.abs(f) / 100) continue;
    firstChange ??= h;
    curved = Math.abs(ahead - behind) + Math.abs(rise - WIDEN * lastRise) < rise / 10 ? 0 : curved + 1;
    lastRise = rise;
  }
  return curved === CURVED_DECADES ? h / WIDEN ** CURVED_DECADES : (firstChange ?? h);
}

/** Extrapolated central differences at every step size, widest first, since f's own scale is unknown. */
export function* differenceSteps(x: number, f: number): Sampler<Step[]> {
  const steps: Step[] = [];
  const size = Math.abs(x);
  // The first few steps only feed the extrapolation.
  const widest = Math.min((yield* widestStep(x, f)) * SHRINK ** LEVELS, Number.MAX_VALUE / 8);
  const narrowest = size ? Math.max(1e-12 * size, 1e-320) : 1e-36;
  for (let wanted = widest; wanted >= narrowest; wanted /= SHRINK) {
    // The step that x can really take.
    const h = size + wanted - size;
    steps.push(stepFrom(x, f, h, yield x - h, yield x + h, steps));
  }
  return steps;
}
