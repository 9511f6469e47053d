import type { ReactNode } from 'react';

import { ExpressionField } from '@/components/ui/expression-field';
import type { Checked, GraphForm } from '@/lib/graph/form';

import { typeFields, useGraphDraft } from './draft';

interface GraphFieldProps extends Partial<Pick<Checked<never>, 'errors'>> {
  readonly field: Exclude<keyof GraphForm, 'functions'>;
  readonly label: string;
  readonly placeholder?: string;
}

export function GraphField({ field, errors, ...props }: GraphFieldProps): ReactNode {
  const value = useGraphDraft((form) => form[field]);
  return (
    <ExpressionField
      {...props}
      value={value}
      error={errors?.[field]}
      onChangeText={(text) => typeFields({ [field]: text })}
    />
  );
}
