import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';

export function TickBox({ checked }: { readonly checked: boolean }): ReactNode {
  return (
    <Icon name={checked ? 'checkbox' : 'square-outline'} size={24} tone={checked ? 'accent' : 'muted'} />
  );
}
