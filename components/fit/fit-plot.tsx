import { useMemo, type ReactNode } from 'react';

import { Plot } from '@/components/plot/plot';
import { useCurve } from '@/components/plot/use-curve';
import { countOf } from '@/lib/phrases';
import type { Layer } from '@/lib/plot/layers';
import type { FitRequest } from '@/lib/tools/fit';

interface FitPlotProps {
  readonly request: FitRequest;
  readonly body: string;
  readonly equation: string;
}

export function FitPlot({ request: { xs, ys, xRange }, body, equation }: FitPlotProps): ReactNode {
  const curve = useCurve({ expression: body, variable: 'x', range: xRange });
  const layers = useMemo((): Layer[] => {
    const points: Layer = { kind: 'points', xs, ys };
    return curve ? [points, { kind: 'curve', ...curve }] : [points];
  }, [xs, ys, curve]);
  return (
    <Plot
      description={`Scatter plot of ${countOf(xs.length, 'point')}, with the curve ${equation}`}
      layers={layers}
    />
  );
}
