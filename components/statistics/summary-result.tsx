import type { ReactNode } from 'react';

import { DetailRows } from '@/components/tool/detail-rows';
import { FigureTiles } from '@/components/tool/figure-tiles';
import { ResultCard } from '@/components/tool/result-card';
import { AppText } from '@/components/ui/app-text';
import type { Success } from '@/engine';
import { useLiveOutcome } from '@/hooks/use-live-outcome';
import { tabulated } from '@/lib/plot/sampling';
import { roughFigure } from '@/lib/tools/rough-figure';
import { spreadsLine, type SummaryFigures, type SummaryRequest } from '@/lib/tools/statistics/summary';

import { SummaryPlots } from './summary-plots';

interface SummaryResultProps {
  readonly outcome: Success;
  readonly request: SummaryRequest;
}

export function SummaryResult({ outcome, request }: SummaryResultProps): ReactNode {
  const figures = outcome.details as SummaryFigures;
  return (
    <ResultCard kind="stats" label="Mean" outcome={outcome} request={request}>
      <FigureTiles
        figures={[
          { label: 'Count n', value: roughFigure(figures.n) },
          { label: 'Median', value: figures.median },
          { label: 'Sample sd', value: figures.sd },
          { label: 'Sample variance', value: figures.variance },
          { label: 'Minimum', value: figures.min },
          { label: 'Maximum', value: figures.max },
          { label: 'Quartile Q1', value: figures.q1 },
          { label: 'Quartile Q3', value: figures.q3 },
        ]}
      />
      <AppText variant="caption" tone="muted">
        The sample sd and variance divide by n − 1. Quartiles are interpolated, as in R (type 7) and a
        spreadsheet’s QUARTILE.INC.
      </AppText>
      <SummaryPlots values={request.values} figures={figures} />
      <OtherSpreads figures={figures} />
    </ResultCard>
  );
}

function OtherSpreads({ figures }: { readonly figures: SummaryFigures }): ReactNode {
  const live = useLiveOutcome(spreadsLine(figures), 0);
  if (!live?.outcome.ok) return null;
  const [range, interquartile, standardError, populationSd] = tabulated(live.outcome);
  return (
    <DetailRows
      rows={[
        { label: 'Range', value: range },
        { label: 'Interquartile range', value: interquartile },
        { label: 'Standard error', value: standardError },
        { label: 'Population sd (÷ n)', value: populationSd },
      ]}
    />
  );
}
