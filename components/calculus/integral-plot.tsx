import { useMemo, type ReactNode } from 'react';

import { Plot } from '@/components/plot/plot';
import { useCurve } from '@/components/plot/use-curve';
import type { Layer } from '@/lib/plot/layers';
import { integralRange, isBounded, probeLine, type IntegralRequest } from '@/lib/tools/integrate';
import { roughRange } from '@/lib/tools/rough-figure';

import { useTable } from './use-table';

export function IntegralPlot({ request }: { readonly request: IntegralRequest }): ReactNode {
  const { expression, bounds } = request;
  const bounded = isBounded(request);
  const probes = useTable(bounded ? undefined : probeLine(request));
  const range = useMemo(
    () => (bounded || probes ? integralRange(bounds, probes ?? []) : undefined),
    [bounded, bounds, probes],
  );
  const curve = useCurve(range && { expression, variable: 'x', range });
  const layers = useMemo(
    (): Layer[] =>
      curve
        ? [
            { kind: 'area', ...curve, from: bounds.min, to: bounds.max },
            { kind: 'curve', ...curve },
          ]
        : [],
    [curve, bounds],
  );
  return (
    <Plot
      description={`Plot of f(x), with the area ${roughRange(bounds)} shaded`}
      layers={layers}
      xRange={range}
      xTitle="x"
      yTitle="f(x)"
      height={170}
    />
  );
}
