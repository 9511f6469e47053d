import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlankSlate } from '@/components/ui/blank-slate';
import { SearchField } from '@/components/ui/search-field';
import { WORD_REFERENCE } from '@/constants/reserved-words';
import { SPACE } from '@/constants/theme';
import { searchWords } from '@/lib/word-search';

import { TopicList } from './topic-list';

const WORD_ITEMS = WORD_REFERENCE.map((entry) => ({
  ...entry,
  id: entry.word,
  topic: entry.group,
  title: entry.signature,
  code: entry.example,
}));

export function WordList(): ReactNode {
  const [query, setQuery] = useState('');
  const settledQuery = useDeferredValue(query);
  const found = useMemo(() => searchWords(WORD_ITEMS, settledQuery), [settledQuery]);
  const blank = (
    <BlankSlate
      icon="search-outline"
      title="No matching words"
      message="Try what it does, such as “root” or “average”."
      action={{ label: 'Show all words', onPress: () => setQuery('') }}
    />
  );
  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search words" value={query} onChangeText={setQuery} />
      </View>
      <TopicList items={found} blank={blank} />
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm } });
