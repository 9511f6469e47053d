import { memo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { BlankSlate } from '@/components/ui/blank-slate';
import { Card } from '@/components/ui/card';
import { PANE_CONTENT } from '@/components/ui/scroll-pane';
import { SearchField } from '@/components/ui/search-field';
import { WORD_REFERENCE, type ReservedWord } from '@/constants/reserved-words';
import { SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { searchWords } from '@/lib/word-search';

import { Snippet } from './snippet';

export function WordList(): ReactNode {
  const { twoPanes } = useLayout();
  const [query, setQuery] = useState('');
  const columns = twoPanes ? 2 : 1;
  return (
    <FlatList
      key={columns}
      numColumns={columns}
      columnWrapperStyle={twoPanes ? styles.pair : undefined}
      contentContainerStyle={PANE_CONTENT}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={6}
      windowSize={7}
      data={searchWords(WORD_REFERENCE, query)}
      keyExtractor={({ word }) => word}
      renderItem={({ item }) => <WordCard entry={item} paired={twoPanes} />}
      ListHeaderComponent={<SearchField label="Search words" value={query} onChangeText={setQuery} />}
      ListEmptyComponent={
        <BlankSlate
          icon="search-outline"
          title="No matching word"
          message="Try what it does, such as “root” or “average”."
          action={{ label: 'Show all words', onPress: () => setQuery('') }}
        />
      }
    />
  );
}

const WordCard = memo(function WordCard({
  entry,
  paired,
}: {
  readonly entry: ReservedWord;
  readonly paired: boolean;
}): ReactNode {
  return (
    <Card style={paired && styles.half}>
      <View style={styles.words}>
        <AppText variant="overline" tone="muted">
          {entry.group}
        </AppText>
        <AppText variant="title" tone="accent" headingLevel={2}>
          {entry.signature}
        </AppText>
        <AppText>{entry.description}</AppText>
      </View>
      <Snippet code={entry.example} />
    </Card>
  );
});

const styles = StyleSheet.create({
  pair: { gap: SPACE.lg },
  half: { flex: 1, justifyContent: 'space-between' },
  words: { gap: 2 },
});
