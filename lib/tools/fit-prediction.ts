import { inspectExpression, isList, type Outcome } from '@/engine';
import type { Range } from '@/lib/plot/layers';
import { describeError } from '@/lib/tools/form';

interface Prediction {
  readonly y?: number;
  readonly error?: string;
  readonly hint?: string;
}

/** The line that gives [x, y] for a typed x. While the x is unfinished there is neither line nor problem. */
export function predictionLine(body: string, typed: string): { line?: string; problem?: string } {
  const inspection = inspectExpression(typed);
  if (!inspection.ok)
    return inspection.error.kind === 'unfinished' ? {} : { problem: describeError(inspection.error) };
  const x = `(${inspection.closedText})`;
  return { line: `[${x}, ${body.split(/\bx\b/).join(x)}]` };
}

export function readPrediction(outcome: Outcome, { min, max }: Range): Prediction {
  if (!outcome.ok) return { error: describeError(outcome.error) };
  const [x, y] = outcome.value !== undefined && isList(outcome.value) ? outcome.value : [];
  if (typeof x !== 'number') return { error: 'Must be a real number' };
  if (typeof y !== 'number' || !Number.isFinite(y))
    return { error: 'The curve has no finite, real value here' };
  return { y, hint: x < min || x > max ? 'This x is outside the data, so y is extrapolated.' : undefined };
}
