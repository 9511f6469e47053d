import { Refusal, type Span } from '../../core/refusal';
import type { AngleUnit, Environment } from '../../core/settings';
import type { Details } from '../../core/value';
import { DIVISION_BY_ZERO, LOGARITHM_OF_ZERO, OVERFLOW } from '../../core/warnings';
import type { Work } from '../../core/work';
import type { Frame } from './frames';
import type { Guard } from './guards';

/** A short piece of an evaluation. It returns the piece to run next, or nothing at the end. */
export type Step = () => Step | undefined;

/** The fuel between two looks at the clock: little enough that a poor estimate of cost still pauses in time. */
export const TANK = 4096;
const MOST_REMEMBERED_CALLS = 100_000;
const MOST_KEPT_CELLS = 1_000_000;
const NO_DETAILS: Details = {};

/** The state of one evaluation that its steps share. */
export interface Machine extends Environment {
  readonly warnings: string[];
  details: Details;
  fuel: number;

  /** The innermost open call to a user's function. */
  frame: Frame | null;
  /** The innermost sample being taken. */
  guard: Guard | null;

  /** While this is above 0, warnings are only counted: a solver's probes aren't the user's concern. */
  muted: number;
  mutedWarnings: number;
  /** Muted or not. */
  overflows: number;
  /** What `muted` was at the latest 1/0 or ln(0), which tells a sample's own from those of a method inside it. */
  mutedAtPole: number;

  /** A complex constant has been met. The fast paths would only slow such a line down, so they are left out. */
  expectsComplex: boolean;

  /** How many more calls may be remembered, and how many more list values kept for loops. */
  memoRoom: number;
  keepRoom: number;
}

/** Warns even while muted, of something in how the line is written. */
export function insist({ warnings }: Machine, message: string): void {
  if (!warnings.includes(message)) warnings.push(message);
}

function warn(this: Machine, message: string): void {
  if (message === OVERFLOW) this.overflows++;
  if (message === DIVISION_BY_ZERO || message === LOGARITHM_OF_ZERO) this.mutedAtPole = this.muted;
  if (this.muted > 0) this.mutedWarnings++;
  else insist(this, message);
}

function spend(this: Machine, fuel: number): void {
  this.fuel -= fuel;
}

export function createMachine(angleUnit: AngleUnit): Machine {
  return {
    frame: null,
    guard: null,
    muted: 0,
    mutedWarnings: 0,
    overflows: 0,
    mutedAtPole: 0,
    expectsComplex: false,
    fuel: TANK,
    memoRoom: MOST_REMEMBERED_CALLS,
    keepRoom: MOST_KEPT_CELLS,
    angleUnit,
    warnings: [],
    details: NO_DETAILS,
    warn,
    spend,
  };
}

/** Gives a refusal its place in the line, unless it has one. */
export function placed(error: unknown, place: Span | undefined): unknown {
  if (place && error instanceof Refusal) error.span ??= { start: place.start, end: place.end };
  return error;
}

/** A step that runs work for as long as the fuel lasts, again and again, and then goes on with its result. */
export function awaitWork<Result>(
  machine: Machine,
  work: Work<Result>,
  place: Span | undefined,
  then: (result: Result) => Step | undefined,
): Step {
  const resume: Step = () => {
    try {
      let progress = work.next();
      for (; !progress.done; progress = work.next()) {
        if ((machine.fuel -= progress.value + 1) <= 0) return resume;
      }
      return then(progress.value);
    } catch (error) {
      throw placed(error, place);
    }
  };
  return resume;
}
