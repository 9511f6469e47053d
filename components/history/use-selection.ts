import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useMemo, useState } from 'react';

import type { HistoryEntry } from '@/lib/records';

/** The entries chosen for a report. */
export interface Selection {
  /** Absent while no report is being made. */
  readonly ids?: ReadonlySet<string>;
  readonly entries: readonly HistoryEntry[];
  readonly toggle: (entry: HistoryEntry) => void;
  readonly setIds: (ids: ReadonlySet<string> | undefined) => void;
}

export function useSelection(history: readonly HistoryEntry[]): Selection {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const entries = useMemo(() => (ids ? history.filter(({ id }) => ids.has(id)) : []), [history, ids]);
  const toggle = useCallback(({ id }: HistoryEntry): void => {
    setIds((before) => {
      const after = new Set(before);
      if (!after.delete(id)) after.add(id);
      return after;
    });
  }, []);
  // Back leaves the choosing before it leaves the screen.
  usePreventRemove(ids !== undefined, () => setIds(undefined));
  return { ids, entries, toggle, setIds };
}
