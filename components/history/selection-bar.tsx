import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Fill, Row } from '@/components/ui/row';
import { Touchable } from '@/components/ui/touchable';
import { CORNER, SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { themedStyles } from '@/hooks/use-theme';
import { countOf } from '@/lib/phrases';
import type { HistoryEntry } from '@/lib/records';

import { ReportDialog } from './report';
import { TickBox } from './tick-box';
import type { Selection } from './use-selection';

interface SelectionBarProps {
  readonly selection: Selection;
  /** The entries that the search and filters let through. */
  readonly shown: readonly HistoryEntry[];
}

export function SelectionBar({ selection: { ids, entries, setIds }, shown }: SelectionBarProps): ReactNode {
  const styles = useStyles();
  const { twoPanes } = useLayout();
  const [previewing, setPreviewing] = useState(false);
  const hasAll = shown.length > 0 && shown.every(({ id }) => ids?.has(id));

  function toggleShown(): void {
    const next = new Set(ids);
    shown.forEach(({ id }) => (hasAll ? next.delete(id) : next.add(id)));
    setIds(next);
  }

  return (
    <Row style={styles.bar}>
      <Touchable role="checkbox" aria-checked={hasAll} onPress={toggleShown} style={styles.all}>
        <TickBox checked={hasAll} />
        <Fill>
          <AppText variant="label">Select all</AppText>
          <AppText variant="caption" tone="muted">
            {countOf(entries.length, 'selected', 'selected')}
          </AppText>
        </Fill>
      </Touchable>
      {!twoPanes && (
        <Button label="Preview" disabled={entries.length === 0} onPress={() => setPreviewing(true)} />
      )}
      {previewing && <ReportDialog entries={entries} onClose={() => setPreviewing(false)} />}
    </Row>
  );
}

const useStyles = themedStyles(({ colors, accent }) => ({
  bar: {
    marginHorizontal: SPACE.lg,
    marginVertical: SPACE.sm,
    padding: SPACE.sm,
    borderRadius: CORNER.lg,
    borderWidth: 1,
    borderColor: accent.solid,
    backgroundColor: colors.surface,
  },
  all: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingLeft: SPACE.xs },
}));
