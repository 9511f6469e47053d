import { type ReactNode } from 'react';

import { valueToText, type Success } from '@/engine';
import { copyText } from '@/hooks/feedback';
import { sendToCalculator } from '@/hooks/send-to-calculator';
import { joinWithAnd } from '@/lib/phrases';
import type { HistoryKind } from '@/lib/records';
import type { ToolRequest } from '@/lib/tools/form';
import { showToast } from '@/stores/toast';
import { saveToolResult, useIsSaved } from '@/stores/tool-results';

import { Action, ActionRow } from './action-row';

export interface ResultActionsProps {
  readonly kind: HistoryKind;
  readonly request: ToolRequest;
  readonly outcome: Success;
  /** What Copy gives, where the answer on show isn't the outcome's own text. */
  readonly copied?: string;
}

export function ResultActions({
  kind,
  request,
  outcome,
  copied = outcome.text,
}: ResultActionsProps): ReactNode {
  const saved = useIsSaved(request, outcome);
  const unsavedNames = saved ? [] : (request.definitions ?? []).map(({ name }) => name);

  const save = (): void => {
    const problem = saveToolResult(request, outcome, kind);
    if (problem) return showToast({ message: problem, tone: 'error' });
    const data = unsavedNames.length > 0 ? `, with the data as ${joinWithAnd(unsavedNames)}` : '';
    return showToast({ message: `Saved to history${data}` });
  };

  // A line that names unsaved data can't run in the Calculator, so its value goes there instead.
  const send = (): void =>
    sendToCalculator(
      unsavedNames.length > 0 && outcome.value !== undefined ? valueToText(outcome.value) : request.line,
    );

  return (
    <ActionRow ruled>
      <Action label="Copy" icon="copy-outline" onPress={() => void copyText(copied)} />
      <Action
        label={saved ? 'Saved' : 'Save to history'}
        icon={saved ? 'checkmark' : 'time-outline'}
        disabled={saved}
        onPress={save}
      />
      <Action label="Use in calculator" icon="calculator-outline" onPress={send} />
    </ActionRow>
  );
}
