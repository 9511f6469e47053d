import { Refusal } from '../../core/refusal';
import type { Sampler } from '../../core/work';
import { roughly, shortDecimalNear } from '../decimals';
import type { Estimate } from '../series/extrapolation';
import { differenceSteps, type Step } from './richardson';

// Both relative to how much f changes over a step.
const AGREEMENT = 1e-4;
/** The most that rounding inside f may come to. */
const ROUNDING = 1e-7;

const SHORTEST_RUN = 3;
/** Trends are judged over this many steps, in which h shrinks 24-fold. */
const BASELINE = 6;

/** Successive steps, widest first, that agree on a slope. */
type Run = readonly Step[];

function doubt({ error, h, rise }: Step): number {
  return (error * h) / rise;
}

function runsOf(steps: readonly Step[]): Run[] {
  const runs: Step[][] = [];
  let run: Step[] | undefined;
  for (let at = 0; at < steps.length; at++) {
    const step = steps[at];
    if (step.rise !== 0 && !(doubt(step) < AGREEMENT)) run = undefined;
    else if (run && (run[0].rise === 0) === (step.rise === 0)) run.push(step);
    else runs.push((run = [step]));
  }
  return runs.filter(({ length }) => length >= SHORTEST_RUN);
}

function isFlat(run: Run): boolean {
  return run[0].rise === 0;
}

function bestOf(run: Run): Step {
  return run.reduce((best, step) => (step.error < best.error ? step : best));
}

function vanishes(steps: readonly Step[], at: number, measure: (step: Step) => number): boolean {
  const wider = steps[Math.max(at - BASELINE, 0)];
  return measure(steps[at]) / steps[at].h < measure(wider) / wider.h / 2;
}

/** The central differences of `abs(x)` at 0 agree perfectly; only its one-sided slopes show the kink. */
function isKinked(run: Run, steps: readonly Step[]): boolean {
  const clear = Math.max(ROUNDING, 10 * doubt(bestOf(run)));
  const [last] = run.filter((step) => doubt(step) <= clear).slice(-1);
  const bend = ({ ahead, behind }: Step): number => Math.abs(ahead - behind);
  return bend(last) > 100 * clear * last.rise && !vanishes(steps, steps.indexOf(last), bend);
}

function roundingIn(run: Run): number {
  const { error, h } = bestOf(run);
  return ROUNDING * run[0].rise + 10 * error * h;
}

/** Within 1e-16 of 0, `exp(x) - 1 + x` rounds to the straight line x, with half the true slope. */
function isRoundingOf(wide: Run, [top]: Run): boolean {
  const straight = top.rise === 0 || Math.abs(top.levels[0] - top.slope) * top.h <= 1e-9 * top.rise;
  const departure = Math.abs(top.levels[0] - bestOf(wide).slope) * top.h;
  return straight && !isFlat(wide) && departure <= roundingIn(wide);
}

/** The narrowest run that is real: wider ones may have stepped over whole cycles of `sin(1e6*x)`. */
function chooseRun(x: number, steps: readonly Step[]): Run | undefined {
  let chosen: Run | undefined;
  for (const run of runsOf(steps)) {
    // From afar, `abs(x)` looks kinked at 1e-20 too.
    if (
      !chosen ||
      !isRoundingOf(chosen, run) ||
      (x !== 0 && isKinked(chosen, steps) && run[0].h > 1e-9 * Math.abs(x))
    )
      chosen = run;
  }
  return chosen;
}

/** Whether f is constant around x, or its one-sided slopes die away as those of `x*abs(x)` do at 0. */
function isLevel(x: number, f: number, steps: readonly Step[]): boolean {
  let at = steps.length - 1;
  while (at >= 0 && steps[at].rise === 0) at--;
  if (at < 0 || vanishes(steps, at, ({ rise }) => rise)) return true;
  // `tanh(x)` is constant around 15 too, but only up to its last digit.
  return steps[at].h > 1e-9 * (Math.abs(x) || 1) && !(steps[at].rise < 1e-13 * Math.abs(f));
}

/** The run's best slope. How far narrower steps stray from it shows the rounding inside f, if that is all it is. */
function estimateFrom(run: Run, steps: readonly Step[]): Estimate | undefined {
  const best = bestOf(run);
  const strays = steps
    .slice(steps.indexOf(best))
    .map(({ slope, h }) => Math.abs(slope - best.slope) * h || 0);
  const rounding = Math.max(...strays);
  if (rounding > roundingIn(run)) return undefined;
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
  const run = chooseRun(x, steps);
  if (run && !isFlat(run)) {
    if (isKinked(run, steps)) throw refuse('The slopes on its two sides differ. Try a point to one side.');
    const estimate = estimateFrom(run, steps);
    if (estimate) return estimate;
  } else if (isLevel(x, f, steps)) return { value: 0, error: 0 };
  throw refuse(
    'The function jumps, ends or is vertical there, or rounding hides its slope. Try a point nearby.',
  );
}
