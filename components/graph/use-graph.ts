import { useCallback, useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { drawCurves, type Curve, type Drawing } from '@/lib/graph/curves';
import { findFeatures, type Findings } from '@/lib/graph/features';
import { checked, type Calculator, type Checked, type GraphForm } from '@/lib/graph/form';
import { findSuspects } from '@/lib/graph/suspects';
import { traceCurves, type Trace } from '@/lib/graph/table';
import { automaticX, automaticY, readRange, USUAL_RANGE, type View } from '@/lib/graph/view';
import type { Range } from '@/lib/plot/layers';
import { useSettings } from '@/stores/settings';

import { useCalculated } from './use-calculated';

export interface Graph extends Pick<Drawing, 'errors'> {
  readonly view: View;
  readonly curves: readonly Curve[];
  /** Those of the drawing before, while `searching`. */
  readonly findings: Findings;
  readonly searching: boolean;
  readonly trace?: Trace;
}

const NO_DRAWING: Drawing = { range: USUAL_RANGE, curves: [], errors: {} };
const NO_FINDINGS: Findings = { features: [], tooFine: [], complete: true };

/** While a field is at fault, the last good range stays. */
function useRange(axis: 'x' | 'y', from: string, to: string, automatic: Range): Required<Checked<Range>> {
  const { latest } = useCalculated(
    useCallback(
      (calculator: Calculator) => checked(readRange(axis, [from, to], automatic, calculator)),
      [axis, from, to, automatic],
    ),
  );
  const [kept, setKept] = useState(automatic);
  if (latest?.value && !shallow(latest.value, kept)) setKept(latest.value);
  return { value: from + to === '' ? automatic : kept, errors: latest?.errors ?? {} };
}

/** The curves come first; their roots and the like follow, so that a redraw never waits for the solver. */
export function useGraph({ functions, xMin, xMax, yMin, yMax, at }: GraphForm): Graph {
  const angleUnit = useSettings((settings) => settings.angleUnit);
  const x = useRange('x', xMin, xMax, automaticX(functions, angleUnit));
  const { latest: drawing = NO_DRAWING } = useCalculated(
    useCallback((calculator: Calculator) => drawCurves(functions, x.value, calculator), [functions, x.value]),
  );
  const { curves, range } = drawing;
  const suspects = useMemo(() => findSuspects(drawing), [drawing]);
  const y = useRange(
    'y',
    yMin,
    yMax,
    useMemo(() => automaticY(drawing, suspects), [drawing, suspects]),
  );
  const { latest: findings = NO_FINDINGS, pending: searching } = useCalculated(
    useCallback((calculator: Calculator) => findFeatures(drawing, suspects, calculator), [drawing, suspects]),
  );
  const { latest: trace } = useCalculated(
    useCallback(
      (calculator: Calculator) => checked(traceCurves(at, curves, findings.features, calculator)),
      [at, curves, findings],
    ),
  );
  return {
    view: { x: range, y: y.value },
    curves,
    findings,
    searching,
    trace: trace?.value,
    errors: { ...x.errors, ...y.errors, ...drawing.errors, ...trace?.errors },
  };
}
