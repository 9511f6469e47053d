import { useMemo, type ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/ui/chip';
import { useLayout } from '@/hooks/use-layout';
import { KIND_LABELS } from '@/lib/history/labels';
import type { HistoryFilter } from '@/lib/history/search';
import { HISTORY_KINDS } from '@/lib/records';
import { useHistory } from '@/stores/history';

export interface FilterProps {
  readonly filter: HistoryFilter;
  readonly onFilter: (filter: HistoryFilter) => void;
}

/** Pinned, and each kind of entry that history holds. */
export function FilterChips({ filter, onFilter }: FilterProps): ReactNode {
  const entries = useHistory((history) => history.records);
  const present = useMemo(() => new Set(entries.map((entry) => entry.kind)), [entries]);
  const { isTablet } = useLayout();
  const { query, pinnedOnly, kind: chosen } = filter;
  return (
    <ChipRow scroll={!isTablet} role="group" aria-label="Filters">
      <Chip
        label="All"
        checked={!pinnedOnly && !chosen}
        onPress={() => onFilter({ query, pinnedOnly: false })}
      />
      <Chip
        label="Pinned"
        icon="pin"
        checked={pinnedOnly}
        onPress={() => onFilter({ ...filter, pinnedOnly: !pinnedOnly })}
      />
      {HISTORY_KINDS.filter((kind) => present.has(kind) || kind === chosen).map((kind) => (
        <Chip
          key={kind}
          label={KIND_LABELS[kind]}
          checked={kind === chosen}
          onPress={() => onFilter({ ...filter, kind: kind === chosen ? undefined : kind })}
        />
      ))}
    </ChipRow>
  );
}
