import type { Context, EvaluateOptions, Outcome, Success } from './contract';
import { failureOf } from './failure';
import { createLine, runStatement } from './line';
import { runRemainingSlices, runSlice } from './machine/driver';

/**
 * Evaluates a line in slices, so that the screen stays live. It changes nothing and never rejects. The first
 * slice runs at once, and most lines end in it. `docs/evaluator.md` explains the design.
 */
export function evaluate(text: string, context: Context, options: EvaluateOptions): Promise<Outcome> {
  try {
    const start = Date.now();
    const line = createLine(text, context, options);
    const rest = runSlice(line.machine, () => runStatement(line), start, options);
    if (!rest) return Promise.resolve(line.outcome as Success);
    return runRemainingSlices(line.machine, rest, start, options).then(
      () => line.outcome as Success,
      failureOf,
    );
  } catch (thrown) {
    return Promise.resolve(failureOf(thrown));
  }
}
