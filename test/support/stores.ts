import { evaluate } from '@/engine';
import { commitOutcome } from '@/stores/commit';
import { useQuestions } from '@/stores/confirm';
import { currentContext } from '@/stores/context';
import { useSettings } from '@/stores/settings';
import { useToasts } from '@/stores/toast';

import type { MemoryStorage } from './memory-storage';

beforeEach(() => {
  useToasts.setState({ toasts: [] });
  useQuestions.setState({ questions: [] });
});

/** Lets every write that is under way end, without asking for a new one. */
export const idle = () => new Promise((resolve) => setImmediate(resolve));

export const toasts = () => useToasts.getState().toasts;
export const toastMessages = () => toasts().map((toast) => toast.message);
export const openQuestion = () => useQuestions.getState().questions[0];

export const stored = (storage: MemoryStorage, name: string) =>
  JSON.parse(storage.items.get(`calc.v1.${name}`) ?? 'null');

export const namesOf = (records: readonly { name: string }[]) => records.map(({ name }) => name).sort();

/** A line's result text or error message, storing nothing. */
export async function preview(line: string) {
  const outcome = await evaluate(line, currentContext(), useSettings.getState());
  return outcome.ok ? outcome.text : outcome.error.message;
}

/** Commits a line as the Calculator does, and gives the refusal if there is one. */
export async function enter(line: string) {
  const outcome = await evaluate(line, currentContext(), { ...useSettings.getState(), timeoutMs: 30_000 });
  if (!outcome.ok) throw new Error(outcome.error.message);
  return commitOutcome(line, outcome, 'expr');
}
