import type { ReactNode } from 'react';

import { AngleSwitch } from '@/components/tool/angle-switch';
import { DetailRows, type Figure } from '@/components/tool/detail-rows';
import { fieldProps } from '@/components/tool/field-props';
import { ResultCard } from '@/components/tool/result-card';
import { ToolForm } from '@/components/tool/tool-form';
import { ToolScreen } from '@/components/tool/tool-screen';
import { Card } from '@/components/ui/card';
import { ExpressionField } from '@/components/ui/expression-field';
import { Grid } from '@/components/ui/grid';
import { Segmented } from '@/components/ui/segmented';
import { SERIES_EXAMPLES } from '@/constants/calculus-examples';
import { GUIDES } from '@/constants/tool-guides';
import type { Details } from '@/engine';
import { useToolRun } from '@/hooks/use-tool-run';
import { roughFigure } from '@/lib/tools/rough-figure';
import { BLANK_SERIES_FORM, prepareSeries } from '@/lib/tools/series';
import { createDraft } from '@/stores/drafts';

import { SeriesPlot } from './series-plot';

const useDraft = createDraft(BLANK_SERIES_FORM);

const OPERATIONS = [
  { value: 'sum', label: 'Sum' },
  { value: 'product', label: 'Product' },
] as const;

/** `converged` is absent for a finite series. */
function rowsOf({ partial, terms, extrapolated }: Details, converged?: boolean): Figure[] {
  const answer = (yes: unknown): string => (yes ? 'Yes' : 'No');
  return [
    { label: 'Partial result', value: partial },
    { label: 'Terms used', value: roughFigure(terms) },
    { label: 'Converged', value: converged === undefined ? undefined : answer(converged) },
    { label: 'Limit extrapolated', value: converged ? answer(extrapolated) : undefined },
  ];
}

export function SeriesScreen(): ReactNode {
  const tool = useToolRun(useDraft, prepareSeries);
  return (
    <ToolScreen tool="series" action={<AngleSwitch />}>
      <ToolForm
        tool={tool}
        verb="Calculate"
        examples={SERIES_EXAMPLES}
        guarded={['term']}
        guide={GUIDES.series}
        result={(outcome, request) => (
          <ResultCard
            kind="series"
            label={request.operation === 'sum' ? 'Sum' : 'Product'}
            rows={rowsOf(outcome.details, request.infinite || undefined)}
            outcome={outcome}
            request={request}
          >
            <SeriesPlot
              request={request}
              termsUsed={Number(outcome.details.terms)}
              limit={request.infinite ? Number(outcome.value) : undefined}
            />
          </ResultCard>
        )}
        failure={({ details }, request) =>
          details &&
          request.infinite && (
            <Card>
              <DetailRows atTop rows={rowsOf(details, false)} />
              <SeriesPlot request={request} termsUsed={Number(details.terms)} />
            </Card>
          )
        }
      >
        <Card>
          <Segmented
            role="radio"
            label="Operation"
            choices={OPERATIONS}
            value={tool.form.operation}
            onChange={(operation) => tool.change({ operation })}
          />
          <ExpressionField label="Term in k" placeholder="e.g. 1/k^2" {...fieldProps(tool, 'term')} />
          <Grid minColumnWidth={100}>
            <ExpressionField label="Start" {...fieldProps(tool, 'start')} />
            <ExpressionField label="End" placeholder="e.g. 100" {...fieldProps(tool, 'end')} />
          </Grid>
        </Card>
      </ToolForm>
    </ToolScreen>
  );
}
