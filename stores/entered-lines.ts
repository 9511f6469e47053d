import type { EvaluateOptions, EvaluationError, NumberFormat, Outcome } from '@/engine';
import { lineOf } from '@/lib/editor/edits';
import { newId, type Settings } from '@/lib/records';

import { commitOutcome } from './commit';
import { createDraft } from './drafts';
import { useLine } from './line';
import { useSettings } from './settings';
import { showToast } from './toast';

type Evaluate = (line: string, options: Partial<EvaluateOptions>) => Promise<Outcome>;

/** An entered line that failed after the editor had moved on to another. */
export interface FailedLine {
  readonly id: string;
  readonly line: string;
  readonly message: string;
}

interface EnteredLines {
  /** The lines still being worked out, oldest first. Each waits for the one before it. */
  readonly queue: readonly Promise<Outcome>[];
  readonly latest?: { readonly line: string; readonly outcome: Outcome; readonly format: NumberFormat };
  readonly failed: readonly FailedLine[];
}

export const useEnteredLines = createDraft<EnteredLines>({ queue: [], failed: [] });

/** The line runs with the settings that it was entered under, however long it waits. */
async function commitInTurn(
  line: string,
  evaluate: Evaluate,
  { angleUnit, digits, notation }: Settings,
  turn?: Promise<Outcome>,
): Promise<Outcome> {
  await turn;
  const outcome = await evaluate(line, { angleUnit, digits, notation });
  const problem = outcome.ok ? commitOutcome(line.trim(), outcome, 'expr', angleUnit) : undefined;
  return problem ? { ok: false, error: { kind: 'limit', message: problem } } : outcome;
}

/** A failed line goes back into the editor or, if the next line has been started, onto the tape. */
function keepFailedLine(line: string, { message, span }: EvaluationError): void {
  const { queue, failed } = useEnteredLines.getState();
  if (queue.length === 0 && useLine.getState().text === '') {
    useLine.setState(lineOf(line, Math.min(span?.end ?? Infinity, line.length)));
  } else {
    useEnteredLines.setState({ latest: undefined, failed: [...failed, { id: newId(), line, message }] });
    // An error's toast would stay, covering the very row that it speaks of.
    showToast({ message: `An earlier line wasn't saved. ${message}` });
  }
}

/** Empties the editor at once, so that the next line can be typed, and commits this one in its turn. */
export async function enterLine(evaluate: Evaluate): Promise<Outcome | undefined> {
  const line = useLine.getState().text;
  if (line.trim() === '') return undefined;
  const { queue } = useEnteredLines.getState();
  const settings = useSettings.getState();
  const commit = commitInTurn(line, evaluate, settings, queue.at(-1));
  useLine.setState(lineOf(''));
  useEnteredLines.setState({ queue: [...queue, commit] });
  const outcome = await commit;
  useEnteredLines.setState((lines) => ({
    queue: lines.queue.slice(1),
    latest: { line, outcome, format: settings },
  }));
  if (!outcome.ok) keepFailedLine(line, outcome.error);
  return outcome;
}

/** Empties the editor and the result. Lines already entered still commit. */
export function clearLine(): void {
  useLine.setState(lineOf(''));
  useEnteredLines.setState({ latest: undefined });
}

export function dismissFailedLine(id: string): void {
  useEnteredLines.setState(({ failed }) => ({ failed: failed.filter((line) => line.id !== id) }));
}
