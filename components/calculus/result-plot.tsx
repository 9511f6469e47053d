import type { ComponentProps, ReactNode } from 'react';

import { Plot } from '@/components/plot/plot';
import { useLayout } from '@/hooks/use-layout';

/** Low enough that a whole result card fits on a small phone. */
export function ResultPlot(props: ComponentProps<typeof Plot>): ReactNode {
  return <Plot height={useLayout().isTablet ? 280 : 170} {...props} />;
}
