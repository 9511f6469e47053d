import { useMemo, type ReactNode } from 'react';

import { useCurve } from '@/components/plot/use-curve';
import type { Layer } from '@/lib/plot/layers';
import { withMargin } from '@/lib/plot/ranges';
import { integralRange, isBounded, probeLine, type IntegralRequest } from '@/lib/tools/integrate';
import { roughRange } from '@/lib/tools/rough-figure';

import { ResultPlot } from './result-plot';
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
  const frame = useMemo(() => range && withMargin(range), [range]);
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
    <ResultPlot
      description={`Plot of f(x), with the area ${roughRange(bounds)} shaded`}
      layers={layers}
      xRange={frame}
      xTitle="x"
      yTitle="f(x)"
    />
  );
}
