import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Fill, Row } from '@/components/ui/row';

interface PagerProps {
  /** Names the buttons: "rows" gives "Previous rows" and "Next rows". */
  readonly of: string;
  /** Which page is showing. */
  readonly place: string;
  readonly isFirst?: boolean;
  readonly isLast?: boolean;
  readonly onPrevious: () => void;
  readonly onNext: () => void;
}

export function Pager({ of, place, isFirst, isLast, onPrevious, onNext }: PagerProps): ReactNode {
  return (
    <Row>
      <IconButton icon="chevron-back" label={`Previous ${of}`} disabled={isFirst} onPress={onPrevious} />
      <Fill>
        <AppText aria-live="polite" variant="caption" tone="muted" centered>
          {place}
        </AppText>
      </Fill>
      <IconButton icon="chevron-forward" label={`Next ${of}`} disabled={isLast} onPress={onNext} />
    </Row>
  );
}
