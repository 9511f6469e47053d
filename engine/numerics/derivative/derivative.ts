import { Refusal } from '../../core/refusal';
import type { Sampler } from '../../core/work';
import { roughly } from '../roughly';
import { differenceSteps, type Step } from './richardson';

const AGREEMENT = 1e-7;
const SHORTEST_RUN = 3;
/** Trends are judged over this many steps, in which h shrinks 24-fold. */
const BASELINE = 6;

/** Successive steps, widest first, that agree on a slope. */
type Run = readonly Step[];

function runsOf(steps: readonly Step[]): Run[] {
  const runs: Step[][] = [];
  let run: Step[] | undefined;
  for (let at = 0; at < steps.length; at++) {
    const step = steps[at];
    if (step.rise !== 0 && !(step.error * step.h < AGREEMENT * step.rise)) run = undefined;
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
  const last = run[run.length - 1];
  const bend = ({ ahead, behind }: Step): number => Math.abs(ahead - behind);
  return bend(last) > 1e-5 * last.rise && !vanishes(steps, steps.indexOf(last), bend);
}

/** Whether a narrow step departs from a run's slope by no more than rounding inside f could explain. */
function fits(slope: number, h: number, run: Run): boolean {
  return Math.abs(slope - bestOf(run).slope) * h <= AGREEMENT * run[0].rise;
}

/** Within 1e-16 of 0, `exp(x) - 1 + x` rounds to the straight line x, with half the true slope. */
function isRoundingOf(wide: Run, [top]: Run): boolean {
  const straight = top.rise === 0 || Math.abs(top.levels[0] - top.slope) * top.h <= 1e-9 * top.rise;
  return straight && !isFlat(wide) && fits(top.levels[0], top.h, wide);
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
function isLevel(x: number, steps: readonly Step[]): boolean {
  let at = steps.length - 1;
  while (at >= 0 && steps[at].rise === 0) at--;
  return at < 0 || steps[at].h > 1e-9 * (Math.abs(x) || 1) || vanishes(steps, at, ({ rise }) => rise);
}

/** Drops the digits that are only error, so that the slope of `x^2` at 3 is 6. */
function certainPart({ slope, error }: Step): number {
  if (Math.abs(slope) <= error) return 0;
  const digits = Math.floor(Math.log10(Math.abs(slope))) - Math.floor(Math.log10(error));
  return Number(slope.toPrecision(Math.min(Math.max(digits, 1), 15)));
}

/** Its refusals are about the domain, so a plot or an integral of a slope passes over a kink. */
export function* derivative(x: number): Sampler<number> {
  const refuse = (hint: string): Refusal => new Refusal('domain', `No derivative at ${roughly(x)}`, { hint });
  const f = yield x;
  if (!Number.isFinite(f)) throw refuse('The function has no finite real value there.');
  const steps = yield* differenceSteps(x, f);
  const run = chooseRun(x, steps);
  if (run && !isFlat(run)) {
    if (isKinked(run, steps)) throw refuse('The slopes on its two sides differ. Try a point to one side.');
    const narrower = steps.slice(steps.indexOf(run[0]));
    if (narrower.every(({ slope, h }) => slope - slope !== 0 || fits(slope, h, run)))
      return certainPart(bestOf(run));
  } else if (isLevel(x, steps)) return 0;
  throw refuse(
    'The function jumps, ends or is vertical there, or rounding hides its slope. Try a point nearby.',
  );
}
