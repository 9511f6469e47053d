import { formatValue } from '../core/text/format';
import type { Reader } from '../syntax/reader';
import { openLine } from '../syntax/statement';
import type { Context, EvaluateOptions, Outcome, Success } from './contract';
import { failureOf } from './failure';
import { createLine, runStatement } from './line';
import { checkSignal, runRemainingSlices, runSlice } from './machine/driver';
import { valueOfPlainLine } from './plain-line';
import { createWorkspace, type Workspace } from './workspace';

function runLine(reader: Reader, workspace: Workspace, options: EvaluateOptions): Outcome | Promise<Outcome> {
  const start = Date.now();
  const line = createLine(reader, workspace, options);
  const outcome = (): Success => line.outcome as Success;
  const rest = runSlice(line.machine, () => runStatement(line), start);
  return rest ? runRemainingSlices(line.machine, rest, start, options).then(outcome, failureOf) : outcome();
}

function begin(text: string, context: Context, options: EvaluateOptions): Outcome | Promise<Outcome> {
  checkSignal(options);
  const workspace = createWorkspace(context);
  const reader = openLine(text, workspace);
  const value = valueOfPlainLine(reader, context, options.angleUnit);
  if (value === undefined) return runLine(reader, workspace, options);
  const { warnings } = reader;
  return {
    ok: true,
    value,
    text: formatValue(value, options),
    details: {},
    warnings,
    definitions: [],
    ans: value,
  };
}

/**
 * Evaluates a line in slices, so that the screen stays live. It changes nothing and never rejects. The first
 * slice runs at once, and most lines end in it. `docs/evaluator.md` explains the design.
 */
export function evaluate(text: string, context: Context, options: EvaluateOptions): Promise<Outcome> {
  try {
    return Promise.resolve(begin(text, context, options));
  } catch (thrown) {
    return Promise.resolve(failureOf(thrown));
  }
}
