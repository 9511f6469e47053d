import type { ReactNode } from 'react';

import { AngleSwitch } from '@/components/tool/angle-switch';
import { fieldProps } from '@/components/tool/field-props';
import { ResultCard } from '@/components/tool/result-card';
import { ToolForm } from '@/components/tool/tool-form';
import { ToolScreen } from '@/components/tool/tool-screen';
import { Card } from '@/components/ui/card';
import { ExpressionField } from '@/components/ui/expression-field';
import { Grid } from '@/components/ui/grid';
import { TextField } from '@/components/ui/text-field';
import { SOLVER_EXAMPLES } from '@/constants/calculus-examples';
import { GUIDES } from '@/constants/tool-guides';
import { useToolRun } from '@/hooks/use-tool-run';
import { roughFigure } from '@/lib/tools/rough-figure';
import { BLANK_SOLVER_FORM, prepareSolver, withEquation } from '@/lib/tools/solver';
import { currentContext } from '@/stores/context';
import { createDraft } from '@/stores/drafts';

import { SolverPlot } from './solver-plot';

const useDraft = createDraft(BLANK_SOLVER_FORM);

export function SolverScreen(): ReactNode {
  const tool = useToolRun(useDraft, prepareSolver);
  return (
    <ToolScreen tool="solver" action={<AngleSwitch />}>
      <ToolForm
        tool={tool}
        verb="Solve"
        examples={SOLVER_EXAMPLES}
        guarded={['equation']}
        guide={GUIDES.solver}
        result={(outcome, request) => (
          <ResultCard
            kind="solve"
            label={`Root, ${request.variable}`}
            rows={[
              { label: 'Iterations', value: roughFigure(outcome.details.iterations) },
              { label: 'Residual', value: roughFigure(outcome.details.residual) },
            ]}
            outcome={outcome}
            request={request}
          >
            <SolverPlot request={request} root={Number(outcome.value)} />
          </ResultCard>
        )}
        failure={(error, request) =>
          error.kind === 'method' && (
            <Card>
              <SolverPlot request={request} />
            </Card>
          )
        }
      >
        <Card>
          <ExpressionField
            label="Equation"
            placeholder="e.g. x^2 - 2 = 0"
            {...fieldProps(tool, 'equation')}
            onChangeText={(text) => tool.change(withEquation(tool.form, text, currentContext()))}
          />
          <Grid minColumnWidth={100}>
            <TextField
              label="Variable"
              {...fieldProps(tool, 'variable')}
              onChangeText={(variable) => tool.change({ variable, variableChosen: true })}
            />
            <ExpressionField label="Initial guess" {...fieldProps(tool, 'guess')} />
          </Grid>
          <Grid minColumnWidth={100}>
            <ExpressionField label="Bracket from" placeholder="Optional" {...fieldProps(tool, 'lower')} />
            <ExpressionField label="Bracket to" placeholder="Optional" {...fieldProps(tool, 'upper')} />
          </Grid>
        </Card>
      </ToolForm>
    </ToolScreen>
  );
}
