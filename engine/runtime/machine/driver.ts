import { TIMEOUT_MS } from '../../core/limits';
import { Refusal } from '../../core/refusal';
import type { EvaluateOptions } from '../contract';
import { recover } from './guards';
import { TANK, type Machine, type Step } from './machine';
import { afterTurn, SLICE_MS } from './turn';

/** Runs steps until the fuel is spent, and returns the next one. */
function burnTank(machine: Machine, first: Step): Step | undefined {
  let step: Step | undefined = first;
  machine.fuel = TANK;
  try {
    do step = step();
    while (step && machine.fuel > 0);
    return step;
  } catch (error) {
    return recover(machine, error);
  }
}

export function checkSignal({ signal }: EvaluateOptions): void {
  if (signal?.aborted) throw new Refusal('cancelled', 'Evaluation cancelled');
}

/** Runs steps for one slice of time from `start`, and returns the next one. */
export function runSlice(machine: Machine, first: Step, start: number): Step | undefined {
  let step: Step | undefined = first;
  do step = burnTank(machine, step);
  while (
    // A clock that is set back mustn't stretch the slice.
    step &&
    Math.abs(Date.now() - start) < SLICE_MS
  );
  return step;
}

/** Runs the rest of an evaluation that began at `start`, with a turn of the event loop before each slice. */
export async function runRemainingSlices(
  machine: Machine,
  first: Step,
  start: number,
  options: EvaluateOptions,
): Promise<void> {
  const deadline = start + (options.timeoutMs ?? TIMEOUT_MS);
  let step: Step | undefined = first;
  while (step) {
    if (Date.now() >= deadline) throw new Refusal('timeout', 'Evaluation timed out');
    await new Promise<void>(afterTurn);
    checkSignal(options);
    step = runSlice(machine, step, Date.now());
  }
}
