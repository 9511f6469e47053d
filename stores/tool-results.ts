import type { Success } from '@/engine';
import type { HistoryKind } from '@/lib/records';
import type { ToolRequest } from '@/lib/tools/form';

import { commitOutcome } from './commit';
import { deleteDataset, saveDataset } from './datasets';
import { createDraft } from './drafts';
import { useHistory } from './history';
import { nameProblem } from './names';

// Outside the result's card, which rotating the device builds anew.
const useLastSaved = createDraft({ line: '', text: '', entryId: '' });

export function useIsSaved(request: ToolRequest, success: Success): boolean {
  const { line, text, entryId } = useLastSaved();
  const isNewest = useHistory(({ records }) => records[0]?.id === entryId);
  return isNewest && line === request.line && text === success.text;
}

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
  else useLastSaved.setState({ line, text: success.text, entryId: useHistory.getState().records[0].id });
  return problem;
}
