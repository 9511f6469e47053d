import { useMemo, type ReactNode } from 'react';

import { useCurve } from '@/components/plot/use-curve';
import type { Layer } from '@/lib/plot/layers';
import { roughFigure, roughRange } from '@/lib/tools/rough-figure';
import { solverRange, type SolverRequest } from '@/lib/tools/solver';

import { ResultPlot } from './result-plot';

interface SolverPlotProps {
  readonly request: SolverRequest;
  /** Without one, the plot helps to choose a better guess. */
  readonly root?: number;
}

export function SolverPlot({ request, root }: SolverPlotProps): ReactNode {
  const { expression, variable } = request;
  const range = useMemo(() => solverRange(request, root), [request, root]);
  const curve = useCurve({ expression, variable, range });
  const layers = useMemo(
    (): Layer[] => [
      { kind: 'guide', y: 0 },
      { kind: 'curve', xs: [], ys: [], ...curve },
      ...(root === undefined ? [] : [{ kind: 'marks', xs: [root], ys: [0] } as const]),
    ],
    [curve, root],
  );
  const finding = root === undefined ? 'no root found' : `the root marked at ${roughFigure(root, 4)}`;
  return (
    <ResultPlot
      description={`Plot of the left side minus the right for ${variable} ${roughRange(range)}, with ${finding}`}
      layers={layers}
      xRange={range}
      xTitle={variable}
      yTitle="Left side − right side"
    />
  );
}
