import { useMemo, type ReactNode } from 'react';

import { DetailRows } from '@/components/tool/detail-rows';
import { FigureTiles } from '@/components/tool/figure-tiles';
import { ResultCard } from '@/components/tool/result-card';
import { FittedText } from '@/components/ui/fitted-text';
import { Notice } from '@/components/ui/notice';
import { formatValue, type Success } from '@/engine';
import { useNumberFormat } from '@/hooks/use-number-format';
import { roughFigure } from '@/lib/tools/rough-figure';
import { reportTest, type TestFigures } from '@/lib/tools/statistics/test-report';
import type { TestRequest } from '@/lib/tools/statistics/tests';

import { DistributionPlot } from './distribution-plot';

interface TestResultProps {
  readonly outcome: Success;
  readonly request: TestRequest;
}

/** Only Welch's fractional degrees of freedom follow the display settings. */
function degrees(df: number | undefined): number | string | undefined {
  return df !== undefined && Number.isInteger(df) ? roughFigure(df) : df;
}

export function TestResult({ outcome, request }: TestResultProps): ReactNode {
  const format = useNumberFormat();
  const figures = outcome.details as TestFigures;
  const report = useMemo(() => reportTest(request, figures), [request, figures]);
  const { statistic, p, df, df1, df2, low, high } = figures;
  const answer = (
    <>
      <FittedText tone="accent" selectable>
        {formatValue(p, format)}
      </FittedText>
      <Notice tone="accent" message={`Decision: ${report.decision}`} hint={report.conclusion} />
    </>
  );
  return (
    <ResultCard kind="stats" label="p-value" answer={answer} outcome={outcome} request={request}>
      <FigureTiles
        figures={[
          { label: report.statisticName, value: statistic },
          { label: 'df', value: request.test === 'proptest' ? 'none' : degrees(df) },
          { label: 'df between', value: degrees(df1) },
          { label: 'df within', value: degrees(df2) },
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
