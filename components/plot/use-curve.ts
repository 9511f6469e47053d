import { useMemo } from 'react';

import { useLiveOutcome } from '@/hooks/use-live-outcome';
import type { Points } from '@/lib/plot/layers';
import { curveLine, curvePoints, tabulated, type CurveRequest } from '@/lib/plot/sampling';

/** Samples a formula in one evaluation. Undefined while that runs, and where it is refused. */
export function useCurve(request: CurveRequest | undefined): Points | undefined {
  const line = request && curveLine(request);
  const live = useLiveOutcome(line, 0);
  const outcome = live?.line === line ? live?.outcome : undefined;
  const { min = 0, max = 0 } = request?.range ?? {};
  return useMemo(
    () => (outcome?.ok ? curvePoints({ min, max }, tabulated(outcome)) : undefined),
    [outcome, min, max],
  );
}
