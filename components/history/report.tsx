import { useCallback, useMemo, type ReactNode } from 'react';
import { Share } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { BlankSlate } from '@/components/ui/blank-slate';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Dialog } from '@/components/ui/dialog';
import { Row } from '@/components/ui/row';
import { copyText } from '@/hooks/feedback';
import { useSliced } from '@/hooks/use-sliced';
import type { HistoryEntry } from '@/lib/records';
import { writeReport } from '@/lib/history/report';
import { runAtOnce } from '@/lib/slices';
import { showToast } from '@/stores/toast';

import type { Selection } from './use-selection';

interface ReportProps {
  readonly entries: readonly HistoryEntry[];
}

const PREVIEW_BLOCKS = 50;

/** Android hands shared text over in a buffer of about a megabyte, which holds it more than once. */
const MAX_SHARED_LENGTH = 100_000;

async function shareReport(message: string): Promise<void> {
  if (message.length > MAX_SHARED_LENGTH) {
    showToast({
      message: 'This report is too long to share. Select fewer entries, or copy it.',
      tone: 'error',
    });
    return;
  }
  try {
    await Share.share({ title: 'Mantissa report', message });
  } catch (error) {
    // A browser rejects when its share sheet is dismissed, and also when it has none.
    const dismissed = error instanceof Error && error.name === 'AbortError';
    if (!dismissed) showToast({ message: "Couldn't share the report here. Copy it instead.", tone: 'error' });
  }
}

function ReportActions({ entries }: ReportProps): ReactNode {
  // Written ahead of the press, because a browser lets only the press itself copy or share.
  const { latest: text = '', pending } = useSliced(useCallback(() => writeReport(entries), [entries]));
  return (
    <>
      <Button
        label="Copy"
        icon="copy-outline"
        look="tinted"
        grow
        disabled={pending}
        onPress={() => copyText(text)}
      />
      <Button label="Share" icon="share-outline" grow disabled={pending} onPress={() => shareReport(text)} />
    </>
  );
}

function ReportPreview({ entries }: ReportProps): ReactNode {
  const text = useMemo(() => runAtOnce(writeReport(entries, PREVIEW_BLOCKS)), [entries]);
  return (
    <Card role="region" aria-label="Report preview" tabIndex={0}>
      <AppText variant="caption" selectable>
        {text}
      </AppText>
    </Card>
  );
}

export function ReportDialog({
  entries,
  onClose,
}: ReportProps & { readonly onClose: () => void }): ReactNode {
  return (
    <Dialog title="Report" onClose={onClose} actions={<ReportActions entries={entries} />}>
      <ReportPreview entries={entries} />
    </Dialog>
  );
}

/** Beside the list on a wide screen, where the report grows as entries are ticked. */
export function ReportPane({
  selection: { ids, entries, setIds },
}: {
  readonly selection: Selection;
}): ReactNode {
  if (entries.length === 0) {
    return (
      <Card>
        <BlankSlate
          icon="document-text-outline"
          title="Build a report"
          message="Tick the entries that you want, then share or copy them as text."
          action={ids ? undefined : { label: 'Select entries', onPress: () => setIds(new Set()) }}
        />
      </Card>
    );
  }
  return (
    <>
      <Row wrap>
        <ReportActions entries={entries} />
      </Row>
      <ReportPreview entries={entries} />
    </>
  );
}
