import { format } from 'date-fns/format';
import { memo, type ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow, RowValue } from '@/components/ui/list-row';
import { Fill } from '@/components/ui/row';
import { entryNotes } from '@/lib/history/labels';
import { shortenResult } from '@/lib/result-text';
import type { HistoryEntry } from '@/lib/records';

import { TickBox } from './tick-box';

interface EntryRowProps {
  readonly entry: HistoryEntry;
  /** Given while entries are being chosen for a report. */
  readonly checked?: boolean;
  readonly onPress: (entry: HistoryEntry) => void;
  readonly onActions: (entry: HistoryEntry) => void;
}

const SPOKEN_LENGTH = 60;

export const EntryRow = memo(function EntryRow({
  entry,
  checked,
  onPress,
  onActions,
}: EntryRowProps): ReactNode {
  const { input, resultText, pinned, createdAt } = entry;
  const choosing = checked !== undefined;
  const openActions = (): void => onActions(entry);
  const actionsLabel = `Actions for ${shortenResult(input, SPOKEN_LENGTH)}`;
  return (
    <ListRow
      role={choosing ? 'checkbox' : 'button'}
      aria-checked={checked}
      accessibilityHint={choosing || entry.inputCut ? undefined : 'Inserts it into the calculator'}
      chosen={checked}
      onPress={() => onPress(entry)}
      onLongPress={choosing ? undefined : openActions}
      actions={
        !choosing && (
          <IconButton icon="ellipsis-vertical" label={actionsLabel} look="bare" onPress={openActions} />
        )
      }
    >
      {choosing && <TickBox checked={checked} />}
      <Fill>
        {input !== resultText && (
          <AppText tone="muted" numberOfLines={2}>
            {input}
          </AppText>
        )}
        <RowValue variant="heading">{resultText}</RowValue>
        <AppText variant="caption" tone="muted">
          {[format(createdAt, 'HH:mm'), ...entryNotes(entry)].join(' · ')}
          {pinned && (
            <AppText variant="label" tone="accent">
              {' · Pinned'}
            </AppText>
          )}
        </AppText>
      </Fill>
    </ListRow>
  );
});
