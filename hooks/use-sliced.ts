import { useEffect, useMemo, useState } from 'react';

import { afterTurn } from '@/engine';
import { runSlice, type Sliced } from '@/lib/slices';

export interface SlicedResult<Result> {
  /** The last result, which belongs to earlier work while `pending`. */
  readonly latest?: Result;
  readonly pending: boolean;
}

/** Runs the work that `start` gives, anew when `start` changes. Short work is done within the render. */
export function useSliced<Result>(start: () => Sliced<Result>): SlicedResult<Result> {
  const run = useMemo(() => {
    const work = start();
    return { work, first: runSlice(work) };
  }, [start]);
  const [finished, setFinished] = useState<{ run: typeof run; result: Result }>();
  const pending = finished?.run !== run;
  if (pending && run.first.done) setFinished({ run, result: run.first.value });

  useEffect(() => {
    if (!pending) return undefined;
    let abandoned = false;
    const resume = (): void => {
      if (abandoned) return;
      const step = runSlice(run.work);
      if (step.done) setFinished({ run, result: step.value });
      else afterTurn(resume);
    };
    afterTurn(resume);
    return () => {
      abandoned = true;
    };
  }, [run, pending]);

  return { latest: finished?.result, pending };
}
