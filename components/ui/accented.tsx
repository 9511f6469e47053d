import type { ReactNode } from 'react';

import { themeOf, type AccentName } from '@/constants/theme';
import { ActiveTheme, useTheme } from '@/hooks/use-theme';

interface AccentedProps {
  readonly accent: AccentName;
  readonly children: ReactNode;
}

/** Gives everything inside another accent. */
export function Accented({ accent, children }: AccentedProps): ReactNode {
  const { name, textScale } = useTheme();
  return <ActiveTheme value={themeOf(name, accent, textScale)}>{children}</ActiveTheme>;
}
