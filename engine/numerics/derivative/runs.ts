import type { Step } from './richardson';

// All relative to how much f changes over a step.
const AGREEMENT = 1e-4;
/** The most that rounding inside f may come to. */
export const ROUNDING = 1e-7;
export const FINEST_STAIR = 1e-13;

const SHORTEST_RUN = 3;
/** Trends are judged over this many steps, in which h shrinks 24-fold. */
const BASELINE = 6;

/** Successive steps that agree on a slope. */
export interface Run {
  /** Widest first. */
  readonly steps: readonly Step[];
  readonly best: Step;
  /** f doesn't change at all. */
  readonly flat: boolean;
}

function doubt({ error, h, rise }: Step): number {
  return (error * h) / rise;
}

function runsOf(all: readonly Step[]): Run[] {
  const runs: Step[][] = [];
  let run: Step[] | undefined;
  for (let at = 0; at < all.length; at++) {
    const step = all[at];
    // Steps that span the whole of a narrow bell agree on 0, but don't close in on f(x).
    const closesIn = doubt(step) < AGREEMENT && step.rise < 0.9 * all[at - 1].rise;
    if (step.rise !== 0 && !closesIn) run = undefined;
    else if (run && (run[0].rise === 0) === (step.rise === 0)) run.push(step);
    else runs.push((run = [step]));
  }
  return runs
    .filter(({ length }) => length >= SHORTEST_RUN)
    .map((steps) => ({
      steps,
      best: steps.reduce((best, step) => (step.error < best.error ? step : best)),
      flat: steps[0].rise === 0,
    }));
}

/** Whether a measure has at least halved on the way down to this step. */
export function shrinks(all: readonly Step[], step: Step, measure: (step: Step) => number): boolean {
  return measure(step) < measure(all[Math.max(all.indexOf(step) - BASELINE, 0)]) / 2;
}

/** The central differences of `abs(x)` at 0 agree perfectly; only its one-sided slopes show the kink. */
export function isKinked({ steps, best }: Run, all: readonly Step[]): boolean {
  const clear = Math.max(ROUNDING, 10 * doubt(best));
  const last =
    steps.find(({ h }, at) => h <= best.h && !(steps[at + 1] && doubt(steps[at + 1]) <= clear)) ?? best;
  const bend = ({ ahead, behind, h }: Step): number => Math.abs(ahead - behind) / h;
  return bend(last) > (100 * clear * last.rise) / last.h && !shrinks(all, last, bend);
}

/**
 * Within 1e-16 of 0, `exp(x) - 1 + x` rounds to the line x, with half the true slope. Such a run is straight
 * up to its end, departs too little to have disturbed the wider run, and is far narrower than f's own scale.
 */
function isRoundingOf({ steps, best, flat }: Run, narrow: Run, hasStairs: boolean): boolean {
  const [top] = narrow.steps;
  const last = steps[steps.length - 1];
  const straight = narrow.flat || Math.abs(top.levels[0] - top.slope) * top.h <= 1e-9 * top.rise;
  const departure = Math.abs(top.levels[0] - best.slope) * top.h;
  if (flat || !straight || departure > last.rise / 10) return false;
  const ownScale = steps.find(({ rise, h }) => rise <= 10 * Math.abs(best.slope) * h) ?? last;
  if (hasStairs) return top.h <= FINEST_STAIR * ownScale.h;
  const belowLastDigit = narrow.flat && departure > 0 && departure <= 25 * top.error * top.h;
  return top.h <= ROUNDING * ownScale.h || belowLastDigit;
}

/** From afar `abs(x - 1e-20)` looks kinked at 0, but close by it follows one arm of the kink. */
function isArmOf({ best }: Run, narrow: Run): boolean {
  const change = narrow.best.slope * best.h;
  return [best.ahead, best.behind].some(
    (arm) => Math.abs(arm - change) < Math.abs(best.ahead - best.behind) / 100,
  );
}

/** As rounding takes over from a run, a few more steps may agree with it by luck. */
function isEchoOf(wide: Run, { steps, best, flat }: Run): boolean {
  return !flat && steps.length < BASELINE && Math.abs(best.slope / wide.best.slope - 1) < 10 * AGREEMENT;
}

/** The narrowest run that is real: wider ones may have stepped over whole cycles of `sin(1e6*x)`. */
export function chooseRun(x: number, all: readonly Step[], hasStairs: boolean): Run | undefined {
  let chosen: Run | undefined;
  for (const run of runsOf(all)) {
    if (chosen && isEchoOf(chosen, run)) continue;
    if (!chosen || !isRoundingOf(chosen, run, hasStairs)) chosen = run;
    else if ((x !== 0 || !run.flat) && isKinked(chosen, all) && isArmOf(chosen, run)) chosen = run;
  }
  return chosen;
}
