import { memo, type ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import type { WordEntry } from '@/constants/reserved-words';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { insertWord } from '@/lib/editor/edits';
import { useLine } from '@/stores/line';

interface WordRowProps {
  readonly entry: WordEntry;
  readonly onInserted?: () => void;
}

/** A word that goes into the line when it is pressed. */
export const WordRow = memo(function WordRow({ entry, onInserted }: WordRowProps): ReactNode {
  const styles = useStyles();
  const insert = (): void => {
    useLine.setState((line) => insertWord(line, entry));
    onInserted?.();
  };
  return (
    <Touchable onPress={insert} style={styles.row}>
      <AppText variant="heading" tone="accent">
        {entry.signature}
      </AppText>
      <AppText variant="caption" tone="muted">
        {entry.description}
      </AppText>
    </Touchable>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  row: { gap: 2, paddingVertical: SPACE.sm, borderTopWidth: 1, borderColor: colors.line },
}));
