import type { ReactNode } from 'react';
import { StyleSheet, View, type FlatListProps } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

import { Fill } from './row';

interface ListPanesProps {
  /** Stays above the list. */
  readonly toolbar: ReactNode;
  /** The second pane, drawn only where there is room for one. */
  readonly beside: ReactNode;
  readonly children: ReactNode;
}

/** Like `Panes`, for a first pane that is a virtualised list. */
export function ListPanes({ toolbar, beside, children }: ListPanesProps): ReactNode {
  const { twoPanes } = useLayout();
  return (
    <Fill style={styles.panes}>
      <Fill>
        <View style={styles.toolbar}>{toolbar}</View>
        {children}
      </Fill>
      {twoPanes && <Fill style={styles.beside}>{beside}</Fill>}
    </Fill>
  );
}

const styles = StyleSheet.create({
  // With the keyboard up, a phone on its side has less height than the toolbar needs.
  panes: { flexDirection: 'row', overflow: 'hidden' },
  toolbar: { gap: SPACE.sm, padding: SPACE.lg, paddingBottom: SPACE.sm },
  beside: { marginLeft: -SPACE.sm },
  rows: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});

/** Props for that list, whose rows are `ListRow`s. */
export const PANE_LIST = {
  contentContainerStyle: styles.rows,
  keyboardShouldPersistTaps: 'handled',
  windowSize: 7,
} satisfies Partial<FlatListProps<unknown>>;
