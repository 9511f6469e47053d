import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { valueToText, type Success } from '@/engine';
import { copyText } from '@/hooks/feedback';
import { sendToCalculator } from '@/hooks/send-to-calculator';
import { joinWithAnd } from '@/lib/phrases';
import type { HistoryKind } from '@/lib/records';
import type { ToolRequest } from '@/lib/tool-form';
import { showToast } from '@/stores/toast';
import { saveToolResult } from '@/stores/tool-results';

export interface ResultActionsProps {
  readonly kind: HistoryKind;
  readonly request: ToolRequest;
  readonly outcome: Success;
  /** The tool's own buttons, shown first. */
  readonly actions?: ReactNode;
}

export function ResultActions({ kind, request, outcome, actions }: ResultActionsProps): ReactNode {
  const [savedLine, setSavedLine] = useState<string>();
  const saved = savedLine === request.line;
  const unsavedNames = saved ? [] : (request.definitions ?? []).map(({ name }) => name);

  const save = (): void => {
    const problem = saveToolResult(request, outcome, kind);
    if (problem) return showToast({ message: problem, tone: 'error' });
    setSavedLine(request.line);
    const data = unsavedNames.length > 0 ? `, with the data as ${joinWithAnd(unsavedNames)}` : '';
    return showToast({ message: `Saved to history${data}` });
  };

  // A line that names unsaved data can't run in the Calculator, so its value goes there instead.
  const send = (): void =>
    sendToCalculator(
      unsavedNames.length > 0 && outcome.value !== undefined ? valueToText(outcome.value) : request.line,
    );

  return (
    <Row wrap>
      {actions}
      <Button
        label="Copy"
        icon="copy-outline"
        look="outline"
        grow
        onPress={() => void copyText(outcome.text)}
      />
      <Button
        label={saved ? 'Saved' : 'Save to history'}
        icon={saved ? 'checkmark' : 'time-outline'}
        look="outline"
        grow
        disabled={saved}
        onPress={save}
      />
      <Button label="Use in calculator" icon="calculator-outline" look="outline" grow onPress={send} />
    </Row>
  );
}
