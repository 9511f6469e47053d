import { memo, useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { PANE_LIST } from '@/components/ui/list-panes';
import type { Sample } from '@/constants/samples';
import { SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

import { Snippet } from './snippet';

interface HelpItem extends Sample {
  readonly description?: string;
}

interface TopicListProps {
  readonly items: readonly HelpItem[];
  /** Shown when there are no items. */
  readonly blank?: ReactElement;
}

const ALL = 'All';

/** Cards of code to insert, under chips that narrow them to one topic. */
export function TopicList({ items, blank }: TopicListProps): ReactNode {
  const { twoPanes, isTablet } = useLayout();
  const list = useRef<FlatList>(null);
  // A topic is chosen among these items, so it can't hide what a later search finds.
  const [choice, setChoice] = useState({ items, topic: ALL });
  const chosen = choice.items === items ? choice.topic : ALL;
  const topics = useMemo(
    () => [ALL, ...new Set(items.map(({ topic }) => topic))].map((value) => ({ value, label: value })),
    [items],
  );
  const columns = twoPanes ? 2 : 1;

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [items]);

  const chips = (
    <View style={styles.chips}>
      <ChoiceChips
        label="Topic"
        scroll={!isTablet}
        choices={topics}
        value={chosen}
        onChange={(topic) => setChoice({ items, topic })}
      />
    </View>
  );
  return (
    <FlatList
      {...PANE_LIST}
      ref={list}
      key={columns}
      numColumns={columns}
      columnWrapperStyle={twoPanes ? styles.pair : undefined}
      initialNumToRender={6}
      data={items.filter(({ topic }) => chosen === ALL || topic === chosen)}
      renderItem={({ item }) => <ItemCard item={item} paired={twoPanes} />}
      ListHeaderComponent={topics.length > 2 ? chips : null}
      ListEmptyComponent={blank}
    />
  );
}

const ItemCard = memo(function ItemCard({
  item,
  paired,
}: {
  readonly item: HelpItem;
  readonly paired: boolean;
}): ReactNode {
  const { topic, title, description, code } = item;
  return (
    <View style={[styles.cell, paired && styles.half]}>
      <Card style={styles.card}>
        <View style={styles.words}>
          <AppText variant="overline" tone="muted">
            {topic}
          </AppText>
          <AppText variant="title" tone="accent" headingLevel={2}>
            {title}
          </AppText>
          {description !== undefined && <AppText>{description}</AppText>}
        </View>
        <Snippet code={code} name={description === undefined ? title : code} />
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  chips: { paddingBottom: SPACE.sm },
  pair: { marginHorizontal: -SPACE.md / 2 },
  cell: { paddingBottom: SPACE.md },
  half: { width: '50%', paddingHorizontal: SPACE.md / 2 },
  card: { flexGrow: 1, justifyContent: 'space-between' },
  words: { gap: 2 },
});
