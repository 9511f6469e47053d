import { useMemo, type ReactNode } from 'react';

import { DetailRows } from '@/components/tool/detail-rows';
import { FigureTiles } from '@/components/tool/figure-tiles';
import { ResultCard } from '@/components/tool/result-card';
import { FittedText } from '@/components/ui/fitted-text';
import { Notice } from '@/components/ui/notice';
import { formatValue, type Success } from '@/engine';
import { useNumberFormat } from '@/hooks/use-number-format';
import { reportTest, type TestFigures } from '@/lib/tools/statistics/test-report';
import type { TestRequest } from '@/lib/tools/statistics/tests';

import { DistributionPlot } from './distribution-plot';

interface TestResultProps {
  readonly outcome: Success;
  readonly request: TestRequest;
}

/** Only Welch's fractional degrees of freedom follow the display settings. */
function degrees({ df, df1, df2 }: TestFigures): number | string {
  if (df !== undefined) return Number.isInteger(df) ? `${df}` : df;
  return df1 === undefined ? 'none' : `${df1} and ${df2}`;
}

export function TestResult({ outcome, request }: TestResultProps): ReactNode {
  const format = useNumberFormat();
  const figures = outcome.details as TestFigures;
  const report = useMemo(() => reportTest(request, figures), [request, figures]);
  const { statistic, p, low, high } = figures;
  const decision = `Decision: ${report.decision}`;
  const answer = (
    <>
      <FittedText tone="accent" selectable>
        {formatValue(p, format)}
      </FittedText>
      <Notice tone="accent" message={decision} hint={report.conclusion} />
    </>
  );
  return (
    <ResultCard
      kind="stats"
      label="p-value"
      answer={answer}
      spoken={`${outcome.text}. ${decision}. ${report.conclusion}`}
      outcome={outcome}
      request={request}
    >
      <FigureTiles
        maxColumns={2}
        figures={[
          { label: report.statisticName, value: statistic },
          { label: 'df', value: degrees(figures) },
        ]}
      />
      {low !== undefined && high !== undefined && (
        <DetailRows
          rows={[
            {
              label: report.intervalName,
              value: `${formatValue(low, format)} to ${formatValue(high, format)}`,
            },
          ]}
        />
      )}
      <DistributionPlot
        distribution={report.distribution}
        shades={report.shades}
        caption={`Shaded: p, the chance of so extreme a statistic if ${report.nullHypothesis}`}
      />
    </ResultCard>
  );
}
