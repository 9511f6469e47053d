import type { ReactNode } from 'react';

import { fieldProps } from '@/components/tool/field-props';
import { ToolForm } from '@/components/tool/tool-form';
import { Card } from '@/components/ui/card';
import type { Choice } from '@/components/ui/choice';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { ExpressionField } from '@/components/ui/expression-field';
import { Grid } from '@/components/ui/grid';
import { GUIDES } from '@/constants/tool-guides';
import { useToolRun, type ToolRun } from '@/hooks/use-tool-run';
import {
  prepareDistribution,
  type DistributionForm,
  type DistributionRequest,
  type Question,
} from '@/lib/tools/statistics/distributions';
import { FAMILIES, PARAMETER_LABELS, type FamilyStem } from '@/lib/tools/statistics/families';

import { DistributionResult } from './distribution-result';
import { useDistributionDraft } from './drafts';
import { DISTRIBUTION_EXAMPLES } from './examples';

const FAMILY_CHOICES = Object.entries(FAMILIES).map(([stem, { name }]) => ({
  value: stem as FamilyStem,
  label: name,
}));

const CONTINUOUS_QUESTIONS: readonly Choice<Question>[] = [
  { value: 'lower', label: 'Lower tail' },
  { value: 'upper', label: 'Upper tail' },
  { value: 'between', label: 'Between' },
  { value: 'density', label: 'PDF' },
  { value: 'inverse', label: 'Inverse' },
];

const DISCRETE_QUESTIONS: readonly Choice<Question>[] = [
  { value: 'density', label: 'Exactly' },
  { value: 'lower', label: 'At most' },
  { value: 'upper', label: 'At least' },
  { value: 'between', label: 'Between' },
];

interface FormProps {
  readonly tool: ToolRun<DistributionForm, DistributionRequest>;
}

export function DistributionsTab(): ReactNode {
  const tool = useToolRun(useDistributionDraft, prepareDistribution);
  return (
    <ToolForm
      tool={tool}
      verb="Calculate"
      examples={DISTRIBUTION_EXAMPLES}
      guarded={[]}
      guide={GUIDES.distributions}
      result={(outcome, request) => <DistributionResult outcome={outcome} request={request} />}
    >
      <FamilyCard tool={tool} />
      <QuestionCard tool={tool} />
    </ToolForm>
  );
}

function FamilyCard({ tool }: FormProps): ReactNode {
  const { family, question } = tool.form;
  const choose = (chosen: FamilyStem): void =>
    tool.change({
      family: chosen,
      question: FAMILIES[chosen].discrete && question === 'inverse' ? 'lower' : question,
    });
  return (
    <Card>
      <ChoiceChips label="Distribution" showLabel choices={FAMILY_CHOICES} value={family} onChange={choose} />
      <Grid minColumnWidth={130}>
        {FAMILIES[family].fields.map((field) => (
          <ExpressionField key={field} label={PARAMETER_LABELS[field]} {...fieldProps(tool, field)} />
        ))}
      </Grid>
    </Card>
  );
}

function QuestionCard({ tool }: FormProps): ReactNode {
  const { family, question } = tool.form;
  return (
    <Card>
      <ChoiceChips
        label="Find"
        showLabel
        choices={FAMILIES[family].discrete ? DISCRETE_QUESTIONS : CONTINUOUS_QUESTIONS}
        value={question}
        onChange={(chosen) => tool.change({ question: chosen })}
      />
      <QuestionFields tool={tool} />
    </Card>
  );
}

function QuestionFields({ tool }: FormProps): ReactNode {
  switch (tool.form.question) {
    case 'between':
      return (
        <Grid minColumnWidth={130}>
          <ExpressionField label="Lower bound" {...fieldProps(tool, 'from')} />
          <ExpressionField label="Upper bound" {...fieldProps(tool, 'to')} />
        </Grid>
      );
    case 'inverse':
      return (
        <ExpressionField label="Probability" hint="The area to the left of x" {...fieldProps(tool, 'p')} />
      );
    default:
      return <ExpressionField label="Value x" {...fieldProps(tool, 'x')} />;
  }
}
