import { useMemo, type ReactNode } from 'react';

import { Plot } from '@/components/plot/plot';
import { useLiveOutcome } from '@/hooks/use-live-outcome';
import { tabulated } from '@/lib/plot/sampling';
import { roughRange } from '@/lib/tools/rough-figure';
import { sketchOf } from '@/lib/tools/statistics/sketch';
import { FAMILIES, type Distribution, type Shade } from '@/lib/tools/statistics/families';

interface DistributionPlotProps {
  readonly distribution: Distribution;
  readonly shades: readonly Shade[];
  /** What the shading stands for. */
  readonly caption: string;
}

export function DistributionPlot({ distribution, shades, caption }: DistributionPlotProps): ReactNode {
  const { name, discrete } = FAMILIES[distribution.family];
  const sketch = useMemo(() => sketchOf(distribution, shades), [distribution, shades]);
  const heights = useLiveOutcome(sketch.line, 0)?.outcome;
  const layers = useMemo(() => (heights ? sketch.layers(tabulated(heights)) : []), [sketch, heights]);
  const note = sketch.missesShading ? `${caption} (too far out to show)` : caption;
  return (
    <Plot
      description={`${name} distribution ${roughRange(sketch.range)}. ${note}`}
      layers={layers}
      xRange={sketch.range}
      xTitle={note}
      wholeX={discrete}
      height={180}
    />
  );
}
