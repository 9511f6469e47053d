import { useMemo, type ReactNode } from 'react';

import { Plot } from '@/components/plot/plot';
import type { Layer } from '@/lib/plot/layers';
import { accuracyText } from '@/lib/quiz/wording';
import type { QuizSession } from '@/lib/records';

const MOST_BARS = 12;
const PERCENT_RANGE = { min: 0, max: 100 };

/** A bar for each of the latest sessions, which come newest first. */
export function AccuracyChart({ sessions }: { readonly sessions: readonly QuizSession[] }): ReactNode {
  const content = useMemo(() => {
    const latest = sessions.slice(0, MOST_BARS).reverse();
    const first = sessions.length - latest.length + 1;
    const bars: Layer = {
      kind: 'bars',
      xs: latest.map((_, order) => first + order),
      ys: latest.map(({ correct, total }) => (100 * correct) / total),
      width: 0.7,
    };
    const accuracies = latest.map(({ correct, total }) => accuracyText(correct, total));
    return {
      description: `Accuracy, oldest to newest: ${accuracies.join(', ')}`,
      layers: [bars],
      xRange: { min: first - 0.5, max: first + MOST_BARS - 0.5 },
    };
  }, [sessions]);
  return <Plot {...content} yRange={PERCENT_RANGE} height={130} wholeX yTitle="Accuracy by session (%)" />;
}
