import { useEffect, useState } from 'react';

import { PREVIEW_DELAY_MS } from '@/hooks/use-live-outcome';
import { BLANK_GRAPH, type GraphForm } from '@/lib/graph/form';
import { createDraft } from '@/stores/drafts';
import { offerUndo } from '@/stores/toast';

interface GraphDraft extends GraphForm {
  readonly tab: 'graph' | 'table';
  readonly typing: boolean;
}

export const useGraphDraft = createDraft<GraphDraft>({ ...BLANK_GRAPH, tab: 'graph', typing: false });

/** A change by a button or a tap, which is drawn at once. */
export function setFields(fields: Partial<GraphDraft>): void {
  useGraphDraft.setState({ ...fields, typing: false });
}

/** Offers to undo a change that drops a function. */
export function setFunctions(functions: readonly string[]): void {
  const before = useGraphDraft.getState().functions;
  const dropped = before.find((text) => text.trim() !== '' && !functions.includes(text));
  setFields({ functions });
  if (dropped) offerUndo(`Removed ${dropped}`, () => setFields({ functions: before }));
}

/** A change by the keyboard, which is drawn once the typing pauses. */
export function typeFields(fields: Partial<GraphForm>): void {
  useGraphDraft.setState({ ...fields, typing: true });
}

export function useSettledForm(): GraphDraft {
  const draft = useGraphDraft();
  const [settled, setSettled] = useState(draft);
  if (!draft.typing && settled !== draft) setSettled(draft);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(draft), PREVIEW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  return settled;
}
