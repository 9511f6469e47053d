import { commitLines } from '@/dev/commit-lines';
import type { Definition, EvaluateOptions } from '@/engine';

type Lines = string | readonly string[];
type Options = Partial<EvaluateOptions> & { definitions?: readonly Definition[] };

/** Commits one line or several, and gives the outcome of the last. */
export function outcomeOf(lines: Lines, { definitions, ...options }: Options = {}) {
  return commitLines(
    [lines].flat(),
    { angleUnit: 'rad', digits: 10, notation: 'auto', ...options },
    definitions,
  );
}

export async function successOf(lines: Lines, options?: Options) {
  const outcome = await outcomeOf(lines, options);
  if (!outcome.ok) throw new Error(`${String(lines).slice(0, 200)} was refused: ${outcome.error.message}`);
  return outcome;
}

export async function errorOf(lines: Lines, options?: Options) {
  const outcome = await outcomeOf(lines, options);
  if (outcome.ok) throw new Error(`${String(lines).slice(0, 200)} gave ${outcome.text.slice(0, 200)}`);
  return outcome.error;
}

export async function valueOf(lines: Lines, options?: Options) {
  return (await successOf(lines, options)).value;
}

export async function textOf(lines: Lines, options?: Options) {
  return (await successOf(lines, options)).text;
}
