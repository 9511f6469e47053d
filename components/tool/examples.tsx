import type { ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/ui/chip';
import { useLayout } from '@/hooks/use-layout';

export interface Example<Form> {
  readonly label: string;
  readonly fields: Partial<Form>;
}

interface ExamplesProps<Form> {
  readonly examples: readonly Example<Form>[];
  readonly onPick: (fields: Partial<Form>) => void;
}

export function Examples<Form>({ examples, onPick }: ExamplesProps<Form>): ReactNode {
  const { isTablet } = useLayout();
  return (
    <ChipRow role="group" aria-label="Examples" scroll={!isTablet}>
      {examples.map(({ label, fields }) => (
        <Chip
          key={label}
          label={label}
          aria-label={`Example: ${label}`}
          icon="bulb-outline"
          onPress={() => onPick(fields)}
        />
      ))}
    </ChipRow>
  );
}
