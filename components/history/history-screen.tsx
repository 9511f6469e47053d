import { router } from 'expo-router';
import { useDeferredValue, useEffect, useMemo, useState, type ReactNode } from 'react';

import { BlankSlate } from '@/components/ui/blank-slate';
import { ListPanes } from '@/components/ui/list-panes';
import { ScreenFrame } from '@/components/ui/screen-frame';
import { ScrollPane } from '@/components/ui/scroll-pane';
import { filterHistory, NO_FILTER, prepareSearch } from '@/lib/history/search';
import type { HistoryEntry } from '@/lib/records';
import { useHistory } from '@/stores/history';

import { EntryList } from './entry-list';
import { EntrySheet } from './entry-sheet';
import { HistoryToolbar } from './history-toolbar';
import { ReportPane } from './report';
import { SelectionBar } from './selection-bar';
import { useSelection } from './use-selection';

export function HistoryScreen(): ReactNode {
  const entries = useHistory((history) => history.records);
  return (
    <ScreenFrame title="History" accent="sky">
      {entries.length > 0 ? (
        <Entries entries={entries} />
      ) : (
        <ScrollPane>
          <BlankSlate
            icon="time-outline"
            title="No history yet"
            message="Every line that you enter is kept here, to use again or to put in a report."
            action={{ label: 'Open the calculator', onPress: () => router.dismissTo('/') }}
          />
        </ScrollPane>
      )}
    </ScreenFrame>
  );
}

function Entries({ entries }: { readonly entries: readonly HistoryEntry[] }): ReactNode {
  const [filter, setFilter] = useState(NO_FILTER);
  const [inSheet, setInSheet] = useState<HistoryEntry>();
  const selection = useSelection(entries);
  // The search field answers a key before the list does.
  const settledFilter = useDeferredValue(filter);
  const shown = useMemo(() => filterHistory(entries, settledFilter), [entries, settledFilter]);

  useEffect(() => prepareSearch(entries), [entries]);

  return (
    <ListPanes
      toolbar={<HistoryToolbar filter={filter} onFilter={setFilter} selection={selection} />}
      beside={
        <ScrollPane>
          <ReportPane selection={selection} />
        </ScrollPane>
      }
    >
      <EntryList
        // A new list draws its first rows first, where the old one would redraw its whole window.
        key={settledFilter.query}
        entries={shown}
        filter={filter}
        onFilter={setFilter}
        selection={selection}
        onActions={setInSheet}
      />
      {selection.ids && <SelectionBar selection={selection} shown={shown} />}
      {inSheet && <EntrySheet entry={inSheet} onClose={() => setInSheet(undefined)} />}
    </ListPanes>
  );
}
