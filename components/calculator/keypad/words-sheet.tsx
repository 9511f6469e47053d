import { BottomSheetSectionList } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { BlankSlate } from '@/components/ui/blank-slate';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { SPACE } from '@/constants/theme';
import { groupWords, searchWords } from '@/lib/word-search';

import { useVocabulary } from '../use-vocabulary';
import { WordRow } from '../word-row';

const EVERY_GROUP = 'All';

/** Every built-in and definition, to insert at the caret. */
export function WordsSheet({ onClose }: { readonly onClose: () => void }): ReactNode {
  const words = [...useVocabulary().values()];
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState(EVERY_GROUP);
  const groups = [...new Set([EVERY_GROUP, ...words.map((entry) => entry.group)])];
  const searching = query.trim() !== '';
  const shown = searching
    ? searchWords(words, query)
    : words.filter((entry) => group === EVERY_GROUP || entry.group === group);

  return (
    <Sheet title="More functions" tall onClose={onClose}>
      <View style={styles.filters}>
        <SearchField label="Search functions" value={query} onChangeText={setQuery} />
        {!searching && (
          <ChoiceChips
            label="Group"
            scroll
            choices={groups.map((name) => ({ value: name, label: name }))}
            value={group}
            onChange={setGroup}
          />
        )}
      </View>
      <BottomSheetSectionList
        key={searching ? query : group}
        sections={groupWords(shown)}
        keyExtractor={(entry) => entry.word}
        keyboardShouldPersistTaps="handled"
        stickySectionHeadersEnabled={false}
        windowSize={5}
        contentContainerStyle={styles.list}
        renderSectionHeader={({ section }) => (
          <AppText variant="overline" tone="muted" headingLevel={3} style={styles.group}>
            {section.title}
          </AppText>
        )}
        renderItem={({ item }) => <WordRow entry={item} onInserted={onClose} />}
        ListEmptyComponent={
          <BlankSlate
            icon="search-outline"
            title="Nothing matches"
            message="Try what it does, such as “root” or “average”."
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  list: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  group: { paddingTop: SPACE.lg, paddingBottom: SPACE.xs },
});
