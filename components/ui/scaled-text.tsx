import { useMemo, type ReactNode } from 'react';

import { ActiveTheme, useTheme } from '@/hooks/use-theme';

interface ScaledTextProps {
  readonly minScale?: number;
  readonly maxScale?: number;
  readonly children: ReactNode;
}

/** Holds the text scale of everything inside within bounds, as for keys that can't grow with their labels. */
export function ScaledText({ minScale = 0, maxScale = Infinity, children }: ScaledTextProps): ReactNode {
  const theme = useTheme();
  const textScale = Math.min(maxScale, Math.max(minScale, theme.textScale));
  const scaled = useMemo(
    () => (textScale === theme.textScale ? theme : { ...theme, textScale }),
    [theme, textScale],
  );
  return <ActiveTheme value={scaled}>{children}</ActiveTheme>;
}
