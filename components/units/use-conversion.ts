import { useEffect, useState } from 'react';

import { useEvaluate } from '@/hooks/use-evaluate';
import { PREVIEW_DELAY_MS } from '@/hooks/use-live-outcome';
import { useNumberFormat } from '@/hooks/use-number-format';
import type { Outcome } from '@/engine';
import { createFieldReader } from '@/lib/tools/form';
import { convert, type ConversionState, type UnitsForm } from '@/lib/tools/units';
import { useEngineContext } from '@/stores/context';
import { useSettings } from '@/stores/settings';

/** Converts at each change of the form, a definition or a setting, cancelling the conversion before. */
export function useConversion(form: UnitsForm): ConversionState {
  const evaluate = useEvaluate();
  const context = useEngineContext();
  const format = useNumberFormat();
  const angleUnit = useSettings((settings) => settings.angleUnit);
  const [state, setState] = useState<ConversionState>({});

  useEffect(() => {
    const signal = { aborted: false };
    const run = (line: string): Promise<Outcome> => evaluate(line, { signal });
    // The last result bridges a quick conversion without a flicker, but doesn't stand in for a slow one.
    const staleTimer = setTimeout(() => setState({}), PREVIEW_DELAY_MS);
    void convert(form, createFieldReader(context, run), run).then((next) => {
      clearTimeout(staleTimer);
      if (!signal.aborted) setState(next);
    });
    return () => {
      signal.aborted = true;
      clearTimeout(staleTimer);
    };
  }, [form, evaluate, context, format, angleUnit]);

  return state;
}
