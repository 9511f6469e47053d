import { Refusal } from '../../core/refusal';
import type { Sampler } from '../../core/work';
import { roughly, shortDecimalNear } from '../decimals';
import type { Estimate } from '../doubt';
import { differenceSteps, type Step } from './richardson';
import { chooseRun, FINEST_STAIR, isKinked, ROUNDING, shrinks, type Run } from './runs';
import { hasRealStairs } from './stairs';

/** How much f changes within a distance of x. */
function riseWithin(distance: number, steps: readonly Step[]): number {
  return steps.find(({ h, rise }) => h <= distance && rise < Infinity)?.rise ?? 0;
}

/** Whether f is constant around x, or its one-sided slopes die away as those of `x*abs(x)` do at 0. */
function isLevel(x: number, f: number, steps: readonly Step[]): boolean {
  const last = steps.findLast(({ rise }) => rise !== 0);
  if (!last || shrinks(steps, last, ({ rise, h }) => rise / h)) return true;
  const scale = Math.abs(x) || 1;
  const lastDigits = 1e-13 * Math.abs(f);
  // Only rounding ever moves `sin(x)^2 + cos(x)^2`, but it hides a true slope of `tanh(x)` at 15.
  return last.rise < lastDigits ? riseWithin(scale, steps) < lastDigits : last.h > 1e-9 * scale;
}

/** A jump at x is lost in wide steps, but no step is too narrow to cross it. */
function jumps(x: number, f: number, steps: readonly Step[], hasStairs: boolean): boolean {
  const last = steps[steps.length - 1];
  const nearby = riseWithin(Math.abs(x), steps);
  return (
    last.rise > (hasStairs ? FINEST_STAIR : ROUNDING) * (Math.abs(f) + nearby) &&
    !shrinks(steps, last, ({ rise }) => rise)
  );
}

/** The run's best slope, unless narrower steps stray from it by more than rounding inside f could. */
function estimateFrom({ best }: Run, x: number, steps: readonly Step[]): Estimate | undefined {
  const narrower = steps.slice(steps.indexOf(best));
  const rounding = Math.max(...narrower.map(({ slope, h }) => Math.abs(slope - best.slope) * h || 0));
  if (rounding > ROUNDING * (best.rise + riseWithin(Math.abs(x), steps)) + 10 * best.error * best.h)
    return undefined;
  const error = Math.max(best.error, (2 * rounding) / best.h);
  const value = Math.abs(best.slope) <= error ? 0 : (shortDecimalNear(best.slope, error) ?? best.slope);
  return { value, error };
}

/** Its refusals are about the domain, so a plot or an integral of a slope passes over a kink. */
export function* derivative(x: number): Sampler<Estimate> {
  const refuse = (hint: string): Refusal => new Refusal('domain', `No derivative at ${roughly(x)}`, { hint });
  const f = yield x;
  if (!Number.isFinite(f)) throw refuse('The function has no finite real value there.');
  const steps = yield* differenceSteps(x, f);
  const hasStairs = yield* hasRealStairs(x, f, steps);
  if (jumps(x, f, steps, hasStairs)) throw refuse('The function jumps there. Try a point to one side.');
  const run = chooseRun(x, steps, hasStairs);
  if (run && !run.flat) {
    if (isKinked(run, steps)) throw refuse('The slopes on its two sides differ. Try a point to one side.');
    const estimate = estimateFrom(run, x, steps);
    if (estimate) return estimate;
  } else if (isLevel(x, f, steps)) return { value: 0, error: 0 };
  throw refuse('The function ends or is vertical there, or rounding hides its slope. Try a point nearby.');
}
