import { useMemo, type ReactNode } from 'react';

import { ActiveTheme, useTheme } from '@/hooks/use-theme';

interface CappedTextProps {
  readonly maxScale: number;
  readonly children: ReactNode;
}

/** Stops the text inside from growing past a scale, for controls that have no room to grow with it. */
export function CappedText({ maxScale, children }: CappedTextProps): ReactNode {
  const theme = useTheme();
  const capped = useMemo(
    () => (theme.textScale > maxScale ? { ...theme, textScale: maxScale } : theme),
    [theme, maxScale],
  );
  return <ActiveTheme value={capped}>{children}</ActiveTheme>;
}
