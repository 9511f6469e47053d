import { Refusal, type ErrorKind } from '../../core/refusal';
import { closeCall, outermostPlace, type Frame } from './frames';
import { placed, type Machine, type Step } from './machine';

/** The steps' own try/catch: it stands around a sample, where a refusal only means "no value here". */
export interface Guard {
  readonly outer: Guard | null;
  readonly excuses: readonly ErrorKind[];
  /** The call that the sample began in. */
  readonly frame: Frame | null;
  readonly onRefusal: Step;
}

export function isExcused(error: unknown, excuses: readonly ErrorKind[]): boolean {
  return error instanceof Refusal && excuses.includes(error.kind);
}

export function raiseGuard(machine: Machine, excuses: readonly ErrorKind[], onRefusal: Step): void {
  machine.guard = { outer: machine.guard, excuses, frame: machine.frame, onRefusal };
  machine.muted++;
}

export function dropGuard(machine: Machine): void {
  machine.guard = machine.guard?.outer ?? null;
  machine.muted--;
}

/** Where to go on after a step has thrown. It throws again unless a guard excuses the error. */
export function recover(machine: Machine, error: unknown): Step {
  for (let guard = machine.guard; guard; guard = machine.guard) {
    dropGuard(machine);
    if (!isExcused(error, guard.excuses)) continue;
    while (machine.frame !== guard.frame) closeCall(machine, undefined);
    return guard.onRefusal;
  }
  throw placed(error, outermostPlace(machine));
}
