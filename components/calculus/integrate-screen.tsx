import type { ReactNode } from 'react';

import { AngleSwitch } from '@/components/tool/angle-switch';
import { fieldProps } from '@/components/tool/field-props';
import { ResultCard } from '@/components/tool/result-card';
import { ToolForm } from '@/components/tool/tool-form';
import { ToolScreen } from '@/components/tool/tool-screen';
import { Card } from '@/components/ui/card';
import { ExpressionField } from '@/components/ui/expression-field';
import { Grid } from '@/components/ui/grid';
import { INTEGRAL_EXAMPLES } from '@/constants/calculus-examples';
import { GUIDES } from '@/constants/tool-guides';
import { formatSignificant } from '@/engine';
import { useNumberFormat } from '@/hooks/use-number-format';
import { useToolRun } from '@/hooks/use-tool-run';
import { BLANK_INTEGRAL_FORM, isBounded, prepareIntegral } from '@/lib/tools/integrate';
import { roughFigure } from '@/lib/tools/rough-figure';
import { createDraft } from '@/stores/drafts';

import { IntegralPlot } from './integral-plot';

const useDraft = createDraft(BLANK_INTEGRAL_FORM);

export function IntegrateScreen(): ReactNode {
  const tool = useToolRun(useDraft, prepareIntegral);
  const { digits, notation } = useNumberFormat();
  return (
    <ToolScreen tool="integrate" action={<AngleSwitch />}>
      <ToolForm
        tool={tool}
        verb="Integrate"
        examples={INTEGRAL_EXAMPLES}
        guarded={['integrand']}
        guide={GUIDES.integrate}
        result={(outcome, request) => (
          <ResultCard
            kind="integrate"
            label="Integral"
            answer={notation === 'auto' ? formatSignificant(Number(outcome.value), digits) : undefined}
            rows={[
              { label: 'Error estimate', value: roughFigure(outcome.details.error) },
              { label: 'Evaluations', value: roughFigure(outcome.details.evaluations) },
            ]}
            outcome={outcome}
            request={request}
          >
            <IntegralPlot request={request} />
          </ResultCard>
        )}
        failure={({ kind }, request) =>
          (kind === 'method' || kind === 'domain') &&
          isBounded(request) && (
            <Card>
              <IntegralPlot request={request} />
            </Card>
          )
        }
      >
        <Card>
          <ExpressionField label="f(x)" placeholder="e.g. sin(x)" {...fieldProps(tool, 'integrand')} />
          <Grid minColumnWidth={100}>
            <ExpressionField label="Lower bound" placeholder="e.g. 0" {...fieldProps(tool, 'lower')} />
            <ExpressionField label="Upper bound" placeholder="e.g. π" {...fieldProps(tool, 'upper')} />
          </Grid>
          <ExpressionField
            label="Tolerance"
            placeholder={BLANK_INTEGRAL_FORM.tolerance}
            hint="Relative to the size of the integral"
            {...fieldProps(tool, 'tolerance')}
          />
        </Card>
      </ToolForm>
    </ToolScreen>
  );
}
