import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Fill, Row } from '@/components/ui/row';
import { SearchField } from '@/components/ui/search-field';
import { useTheme } from '@/hooks/use-theme';

import type { FilterProps } from './filter-chips';
import type { Selection } from './use-selection';

/** Past this, a button with a label leaves the search field too little room. */
const LABEL_UP_TO_SCALE = 1.1;

export function HistoryToolbar({
  filter,
  onFilter,
  selection,
}: FilterProps & { readonly selection: Selection }): ReactNode {
  const ReportButton = useTheme().textScale > LABEL_UP_TO_SCALE ? IconButton : Button;
  const { ids, setIds } = selection;
  return (
    <Row>
      <Fill>
        <SearchField
          label="Search history"
          value={filter.query}
          onChangeText={(query) => onFilter({ ...filter, query })}
        />
      </Fill>
      <ReportButton
        label={ids ? 'Done' : 'Report'}
        icon={ids ? 'close' : 'document-text-outline'}
        look="tinted"
        onPress={() => setIds(ids ? undefined : new Set())}
      />
    </Row>
  );
}
