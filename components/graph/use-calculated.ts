import { useEffect, useState } from 'react';

import { afterTurn, SLICE_MS } from '@/engine';
import { useEvaluate } from '@/hooks/use-evaluate';
import type { SlicedResult } from '@/hooks/use-sliced';
import type { Calculator } from '@/lib/graph/form';
import { createFieldReader } from '@/lib/tools/form';
import { useEngineContext } from '@/stores/context';
import { useSettings } from '@/stores/settings';

const CANCELLED = { ok: false, error: { kind: 'cancelled', message: 'Cancelled' } } as const;

/** Runs work of many evaluations, anew whenever it, a definition or the angle unit changes. */
export function useCalculated<Result>(
  work: (calculator: Calculator) => Promise<Result>,
): SlicedResult<Result> {
  const evaluateLine = useEvaluate();
  const context = useEngineContext();
  const angleUnit = useSettings((settings) => settings.angleUnit);
  const [finished, setFinished] = useState<{ work: typeof work; result: Result }>();

  useEffect(() => {
    const signal = { aborted: false };
    let lastTurn = Date.now();
    const evaluate: Calculator['evaluate'] = async (line) => {
      // Each evaluation is too short to pause by itself, but a run of them would block a frame.
      if (Date.now() - lastTurn > SLICE_MS) {
        await new Promise<void>(afterTurn);
        lastTurn = Date.now();
      }
      return signal.aborted ? CANCELLED : evaluateLine(line, { signal });
    };
    void work({ evaluate, read: createFieldReader(context, evaluate) }).then((result) => {
      if (!signal.aborted) setFinished({ work, result });
    });
    return () => {
      signal.aborted = true;
    };
  }, [work, evaluateLine, context, angleUnit]);

  return { latest: finished?.result, pending: finished?.work !== work };
}
