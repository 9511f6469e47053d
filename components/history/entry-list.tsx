import { router } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { BlankSlate } from '@/components/ui/blank-slate';
import { PANE_LIST } from '@/components/ui/list-panes';
import { Notice } from '@/components/ui/notice';
import { SPACE } from '@/constants/theme';
import { isShortOfRoom } from '@/lib/history/limits';
import { dayTitle, NO_FILTER, withDayHeadings, type DayHeading } from '@/lib/history/search';
import type { HistoryEntry } from '@/lib/records';
import { useHistory } from '@/stores/history';
import { reuseEntry } from '@/stores/reuse-entry';

import { EntryRow } from './entry-row';
import { FilterChips, type FilterProps } from './filter-chips';
import type { Selection } from './use-selection';

interface EntryListProps extends FilterProps {
  readonly entries: readonly HistoryEntry[];
  readonly selection: Selection;
  readonly onActions: (entry: HistoryEntry) => void;
}

function insert(entry: HistoryEntry): void {
  if (reuseEntry(entry)) router.dismissTo('/');
}

export function EntryList({ entries, filter, onFilter, selection, onActions }: EntryListProps): ReactNode {
  const list = useRef<FlatList>(null);
  const rows = useMemo(() => withDayHeadings(entries), [entries]);
  const { ids, toggle } = selection;

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  const renderRow = useCallback(
    ({ item }: { item: DayHeading | HistoryEntry }): ReactElement =>
      'day' in item ? (
        <AppText variant="overline" tone="muted" headingLevel={2} style={styles.day}>
          {dayTitle(item.day)}
        </AppText>
      ) : (
        <EntryRow
          entry={item}
          checked={ids?.has(item.id)}
          onPress={ids ? toggle : insert}
          onActions={onActions}
        />
      ),
    [ids, toggle, onActions],
  );

  return (
    <FlatList
      ref={list}
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={
        <>
          <FilterChips filter={filter} onFilter={onFilter} />
          <RoomNotice />
        </>
      }
      ListEmptyComponent={
        <BlankSlate
          icon="search-outline"
          title="No matching entries"
          message={
            filter.pinnedOnly
              ? 'Pin an entry from its actions to keep it for good.'
              : 'Try part of an input or a result.'
          }
          action={{ label: 'Show everything', onPress: () => onFilter(NO_FILTER) }}
        />
      }
      {...PANE_LIST}
    />
  );
}

function RoomNotice(): ReactNode {
  const entries = useHistory((history) => history.records);
  if (!useMemo(() => isShortOfRoom(entries), [entries])) return null;
  return (
    <Notice
      tone="warning"
      message="History is nearly full"
      hint="The oldest unpinned entries go when it runs out of room. Pin or back up what you need."
    />
  );
}

const styles = StyleSheet.create({ day: { paddingVertical: SPACE.sm } });
