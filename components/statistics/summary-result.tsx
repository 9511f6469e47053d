import type { ReactNode } from 'react';

import { DetailRows, useFigureTexts } from '@/components/tool/detail-rows';
import { FigureTiles } from '@/components/tool/figure-tiles';
import { ResultCard } from '@/components/tool/result-card';
import { AppText } from '@/components/ui/app-text';
import { Notice } from '@/components/ui/notice';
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

export function SummaryResult(result: SummaryResultProps): ReactNode {
  if (result.request.values.length > 1) return <FullSummary {...result} />;
  return (
    <ResultCard kind="stats" label="Mean" {...result}>
      <Notice
        tone="accent"
        message="The sd and variance need at least 2 values"
        hint="With n = 1, this value is also the median, the quartiles, the minimum and the maximum."
      />
    </ResultCard>
  );
}

function FullSummary({ outcome, request }: SummaryResultProps): ReactNode {
  const figures = outcome.details as SummaryFigures;
  const tiles = [
    { label: 'Count n', value: roughFigure(figures.n) },
    { label: 'Median', value: figures.median },
    { label: 'Sample sd', value: figures.sd },
    { label: 'Sample variance', value: figures.variance },
    { label: 'Minimum', value: figures.min },
    { label: 'Maximum', value: figures.max },
    { label: 'Quartile Q1', value: figures.q1 },
    { label: 'Quartile Q3', value: figures.q3 },
  ];
  // Tabs, so that it pastes into a spreadsheet as two columns.
  const copied = useFigureTexts([{ label: 'Mean', value: figures.mean }, ...tiles])
    .map(({ label, text }) => `${label}\t${text}`)
    .join('\n');
  return (
    <ResultCard kind="stats" label="Mean" copied={copied} outcome={outcome} request={request}>
      <FigureTiles figures={tiles} maxColumns={2} />
      <AppText variant="caption" tone="muted">
        The sample sd and variance divide by n − 1. Quartiles are interpolated, as in R (type 7) and a
        spreadsheet’s QUARTILE.INC.
      </AppText>
      {figures.sd === 0 ? (
        <Notice tone="accent" message="Every value is the same" hint="There is no spread to plot." />
      ) : (
        <>
          <SummaryPlots values={request.values} figures={figures} />
          <OtherSpreads figures={figures} />
        </>
      )}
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
        { label: 'IQR (Q3 − Q1)', value: interquartile },
        { label: 'Standard error', value: standardError },
        { label: 'Population sd (÷ n)', value: populationSd },
      ]}
    />
  );
}
