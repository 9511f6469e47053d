import type { ReactNode } from 'react';

import { Accented } from '@/components/ui/accented';
import { OptionCard } from '@/components/ui/option-card';
import { Sheet } from '@/components/ui/sheet';
import { copyText } from '@/hooks/feedback';
import { shortenResult } from '@/lib/result-text';
import type { HistoryEntry } from '@/lib/records';
import { deleteEntry, setEntryPinned } from '@/stores/history';

interface EntrySheetProps {
  readonly entry: HistoryEntry;
  readonly onClose: () => void;
}

const TITLE_LENGTH = 80;
const PART_KEPT = 'Only its start was kept';

export function EntrySheet({ entry, onClose }: EntrySheetProps): ReactNode {
  const { id, input, inputCut, resultText, pinned } = entry;
  const closeAnd = (act: () => void) => (): void => {
    onClose();
    act();
  };
  return (
    <Sheet title={shortenResult(input, TITLE_LENGTH)} onClose={onClose}>
      <OptionCard
        icon={pinned ? 'pin' : 'pin-outline'}
        title={pinned ? 'Unpin' : 'Pin'}
        onPress={closeAnd(() => setEntryPinned(id, !pinned))}
      />
      <OptionCard
        icon="code-outline"
        title="Copy input"
        description={inputCut ? PART_KEPT : undefined}
        onPress={closeAnd(() => copyText(input))}
      />
      <OptionCard
        icon="copy-outline"
        title="Copy result"
        description={resultText.endsWith('…') ? PART_KEPT : undefined}
        onPress={closeAnd(() => copyText(resultText))}
      />
      <Accented accent="rose">
        <OptionCard icon="trash-outline" title="Delete" onPress={closeAnd(() => deleteEntry(entry))} />
      </Accented>
    </Sheet>
  );
}
