import { useEffect, useState } from 'react';

import type { Outcome } from '@/engine';
import { useEngineContext } from '@/stores/context';
import { useSettings } from '@/stores/settings';

import { useEvaluate } from './use-evaluate';
import { useNumberFormat } from './use-number-format';

export const PREVIEW_DELAY_MS = 250;

export interface LiveOutcome {
  /** The line that was evaluated, which trails the one being typed. */
  readonly line: string;
  readonly outcome: Outcome;
}

/**
 * Evaluates a line, storing nothing, whenever it, a definition or a setting changes. Each change cancels the
 * run before it, so a late outcome never replaces a newer one.
 */
export function useLiveOutcome(
  line: string | undefined,
  delayMs: number = PREVIEW_DELAY_MS,
): LiveOutcome | undefined {
  const evaluate = useEvaluate();
  const context = useEngineContext();
  const format = useNumberFormat();
  const angleUnit = useSettings((settings) => settings.angleUnit);
  const [live, setLive] = useState<LiveOutcome>();
  if (line === undefined && live) setLive(undefined);

  useEffect(() => {
    if (line === undefined) return undefined;
    const signal = { aborted: false };
    const timer = setTimeout(async () => {
      const outcome = await evaluate(line, { signal });
      if (!signal.aborted) setLive({ line, outcome });
    }, delayMs);
    return () => {
      signal.aborted = true;
      clearTimeout(timer);
    };
  }, [line, delayMs, evaluate, context, format, angleUnit]);

  return live;
}
