import { Refusal } from '../../core/refusal';
import { abandonCalls, outermostPlace, type Frame } from './frames';
import { placed, type Machine, type Step } from './machine';

/** The steps' own try/catch: it stands around a sample, where a refusal only means "no value here". */
export interface Guard {
  readonly outer: Guard | null;
  /** The call that the sample began in. */
  readonly frame: Frame | null;
  readonly onRefusal: Step;
}

/** The sample is outside a function's domain, or a method inside it gave up there. */
export function isExcused(error: unknown): boolean {
  return error instanceof Refusal && (error.kind === 'domain' || error.kind === 'method');
}

export function raiseGuard(machine: Machine, onRefusal: Step): void {
  machine.guard = { outer: machine.guard, frame: machine.frame, onRefusal };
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
    if (!isExcused(error)) continue;
    abandonCalls(machine, guard.frame);
    return guard.onRefusal;
  }
  throw placed(error, outermostPlace(machine));
}
