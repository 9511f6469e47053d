import { useMemo, type ReactNode } from 'react';

import { ResultCard } from '@/components/tool/result-card';
import type { Success } from '@/engine';
import type { DistributionRequest } from '@/lib/tools/statistics/distributions';
import type { Shade } from '@/lib/tools/statistics/families';

import { DistributionPlot } from './distribution-plot';

interface DistributionResultProps {
  readonly outcome: Success;
  readonly request: DistributionRequest;
}

export function DistributionResult({ outcome, request }: DistributionResultProps): ReactNode {
  const { title, figures, distribution, shade } = request;
  const { value } = outcome;
  const shades = useMemo((): Shade[] => [shade ?? { to: value as number }], [shade, value]);
  const isPoint = shades[0].from === shades[0].to;
  return (
    <ResultCard kind="stats" label={title} rows={figures} outcome={outcome} request={request}>
      <DistributionPlot
        distribution={distribution}
        shades={shades}
        caption={`${isPoint ? 'Marked' : 'Shaded'}: ${shade ? title : 'P(X ≤ x)'}`}
      />
    </ResultCard>
  );
}
