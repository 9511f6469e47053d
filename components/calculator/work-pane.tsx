import { memo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { BlankSlate } from '@/components/ui/blank-slate';
import { KEEP_FOCUS } from '@/components/ui/browser-props';
import { Card } from '@/components/ui/card';
import { SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { OWN_GROUP } from '@/lib/editor/vocabulary';

import { Tape } from './tape/tape';
import { useVocabulary } from './use-vocabulary';
import { WordRow } from './word-row';

const WIDTH_BESIDE = 320;
/** A title and five entries. Rows have room to spare, so it grows more slowly than their text. */
const TAPE_CARD_HEIGHT = 264;

/** A tablet's history and definitions: two cards beside the calculator, or above it. */
export const WorkPane = memo(function WorkPane({ place }: { readonly place: 'beside' | 'above' }): ReactNode {
  const height = TAPE_CARD_HEIGHT * Math.sqrt(Math.max(1, useTheme().textScale));
  return (
    <View style={[styles.pane, styles[place], place === 'above' && { height: height + SPACE.md }]}>
      <PaneCard title="Recent" maxHeight={height}>
        <Tape />
      </PaneCard>
      <PaneCard title={OWN_GROUP}>
        <OwnWords />
      </PaneCard>
    </View>
  );
});

interface PaneCardProps {
  readonly title: string;
  readonly maxHeight?: number;
  readonly children: ReactNode;
}

function PaneCard({ title, maxHeight, children }: PaneCardProps): ReactNode {
  return (
    <Card style={[styles.card, { maxHeight }]} {...KEEP_FOCUS}>
      <AppText variant="overline" tone="muted" headingLevel={2} style={styles.title}>
        {title}
      </AppText>
      {children}
    </Card>
  );
}

function OwnWords(): ReactNode {
  const words = [...useVocabulary().values()].filter(({ group }) => group === OWN_GROUP);
  return (
    <FlatList
      data={words}
      keyExtractor={({ word }) => word}
      renderItem={({ item }) => <WordRow entry={item} />}
      keyboardShouldPersistTaps="always"
      tabIndex={0}
      windowSize={3}
      contentContainerStyle={styles.words}
      ListEmptyComponent={
        <BlankSlate
          icon="code-slash-outline"
          title="No definitions yet"
          message="Try a = 3, or f(x) = 2x + 1."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  pane: { gap: SPACE.md, paddingTop: SPACE.md, paddingLeft: SPACE.lg },
  beside: { width: WIDTH_BESIDE, paddingBottom: SPACE.lg },
  // It gives way long before the display does.
  above: { flexShrink: 1000, flexDirection: 'row', paddingRight: SPACE.lg },
  card: { flex: 1, gap: 0, padding: 0, overflow: 'hidden' },
  title: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  words: { flexGrow: 1, paddingHorizontal: SPACE.lg },
});
