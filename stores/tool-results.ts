import type { Success } from '@/engine';
import type { HistoryKind } from '@/lib/records';
import type { ToolRequest } from '@/lib/tool-form';

import { commitOutcome } from './commit';
import { deleteDataset, saveDataset } from './datasets';
import { nameProblem } from './names';

/** Stores a tool's result with the datasets that its line needs, or gives a message and stores nothing. */
export function saveToolResult(
  { line, definitions = [] }: ToolRequest,
  success: Success,
  kind: HistoryKind,
): string | undefined {
  const saved: string[] = [];
  let problem: string | undefined;
  for (const definition of definitions) {
    if (problem || definition.kind !== 'dataset') continue;
    const { name, values, pairedY } = definition;
    problem = nameProblem(name) ?? saveDataset({ name, values, pairedY });
    if (!problem) saved.push(name);
  }
  problem ??= commitOutcome(line, success, kind);
  if (problem) saved.forEach(deleteDataset);
  return problem;
}
