import { useEffect, useMemo, useState } from 'react';

import type { Outcome } from '@/engine';
import { PREVIEW_DELAY_MS, useLiveOutcome, type LiveOutcome } from '@/hooks/use-live-outcome';
import { useNumberFormat } from '@/hooks/use-number-format';
import { reformat } from '@/lib/result-text';
import { useEnteredLines } from '@/stores/entered-lines';
import { useLine } from '@/stores/line';

/** What the display has to show. */
export interface Reading extends Partial<LiveOutcome> {
  /** An outcome is `stale` from the next edit until that edit's own arrives. */
  readonly stage: 'empty' | 'working' | 'stale' | 'preview' | 'entered';
}

const SLOW_AFTER_MS = PREVIEW_DELAY_MS + 350;

/** True once the same line has been awaited for long enough to say so. */
function useIsSlow(awaited: string | undefined): boolean {
  const [slowLine, setSlowLine] = useState<string>();
  if (slowLine !== undefined && slowLine !== awaited) setSlowLine(undefined);
  useEffect(() => {
    if (awaited === undefined) return undefined;
    const timer = setTimeout(() => setSlowLine(awaited), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, [awaited]);
  return slowLine !== undefined;
}

/** A new definition or angle unit can mend a line, but a preview can't tell that there is room to store it. */
function isStillRefused(entered: Outcome, previewed: Outcome | undefined): boolean {
  return !entered.ok && (entered.error.kind === 'limit' || !previewed?.ok);
}

/** The last entered line, with its outcome in the present number format. */
function useLastEntered(): LiveOutcome | undefined {
  const latest = useEnteredLines((lines) => lines.latest);
  const format = useNumberFormat();
  return useMemo(
    () => latest && { line: latest.line, outcome: reformat(latest.outcome, latest.format, format) },
    [latest, format],
  );
}

export function useReading(): Reading {
  const text = useLine((line) => line.text);
  const queue = useEnteredLines((lines) => lines.queue);
  const latest = useLastEntered();
  // The line may use what an entered one defines, so its preview waits for the queue.
  const previewed = queue.length === 0 && text.trim() !== '' ? text : undefined;
  const live = useLiveOutcome(previewed);
  const current = live?.line === text ? live : undefined;
  const isSlow = useIsSlow(current ? undefined : previewed);

  if (queue.length > 0) return { stage: 'working' };
  if (previewed === undefined)
    return latest?.outcome.ok ? { ...latest, stage: 'entered' } : { stage: 'empty' };
  if (latest?.line === text && isStillRefused(latest.outcome, current?.outcome))
    return { ...latest, stage: 'entered' };
  if (current) return { ...current, stage: 'preview' };
  return isSlow ? { stage: 'working' } : { ...(live ?? latest), stage: 'stale' };
}
