import { evaluate, type Definition, type EvaluateOptions, type Outcome, type Value } from '@/engine';

/** Commits each line in turn, as the calculator does on Enter, and gives the outcome of the last. */
export async function commitLines(
  lines: readonly string[],
  options: EvaluateOptions,
  stored: readonly Definition[] = [],
): Promise<Outcome> {
  const definitions = new Map(stored.map((definition) => [definition.name, definition]));
  let ans: Value | undefined;
  for (const line of lines.slice(0, -1)) {
    const outcome = await evaluate(line, { definitions, ans }, options);
    if (!outcome.ok) continue;
    for (const definition of outcome.definitions) definitions.set(definition.name, definition);
    ans = outcome.ans ?? ans;
  }
  return evaluate(lines.at(-1) ?? '', { definitions, ans }, options);
}
