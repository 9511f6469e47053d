import type { ReactNode } from 'react';
import { View } from 'react-native';

import { fieldProps } from '@/components/tool/field-props';
import { ToolForm } from '@/components/tool/tool-form';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import type { Choice } from '@/components/ui/choice';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { ExpressionField } from '@/components/ui/expression-field';
import { GUIDES } from '@/constants/tool-guides';
import { MAX_ALPHA, MIN_ALPHA } from '@/engine';
import { useToolRun } from '@/hooks/use-tool-run';
import { BLANK_FIELDS, hasTails, type Tail, type TestName } from '@/lib/tools/statistics/test-form';
import { describeAlternative } from '@/lib/tools/statistics/test-report';
import { prepareTest } from '@/lib/tools/statistics/tests';

import { useDataDraft } from './drafts';
import { TEST_EXAMPLES } from './examples';
import { TestFields } from './test-fields';
import { TestResult } from './test-result';

const TESTS: readonly Choice<TestName>[] = [
  { value: 'ttest', label: 'One-sample t' },
  { value: 'ttest2', label: 'Two-sample t' },
  { value: 'ttestpaired', label: 'Paired t' },
  { value: 'proptest', label: 'One-proportion z' },
  { value: 'chi2gof', label: 'Chi-square fit' },
  { value: 'anova', label: 'ANOVA' },
];

const PURPOSES: Readonly<Record<TestName, string>> = {
  ttest: 'Compares the mean of one sample with a claimed value.',
  ttest2: 'Welch’s test compares the means of two independent samples, whose spreads may differ.',
  ttestpaired: 'Compares two measurements of the same subjects.',
  proptest: 'Compares a share of successes with a claimed one, with no continuity correction.',
  chi2gof: 'The goodness-of-fit test compares counts in categories with those expected.',
  anova: 'One-way analysis of variance compares the means of several groups.',
};

const TAILS: readonly Choice<Tail>[] = [
  { value: 0, label: 'Two-sided' },
  { value: -1, label: 'Less' },
  { value: 1, label: 'Greater' },
];

export function TestsTab(): ReactNode {
  const tool = useToolRun(useDataDraft, prepareTest);
  const { test, tail } = tool.form;
  return (
    <ToolForm
      tool={tool}
      verb="Run test"
      examples={TEST_EXAMPLES}
      guarded={BLANK_FIELDS}
      guide={GUIDES.tests}
      result={(outcome, request) => <TestResult outcome={outcome} request={request} />}
    >
      <Card>
        <ChoiceChips
          label="Test"
          showLabel
          choices={TESTS}
          value={test}
          onChange={(chosen) => tool.change({ test: chosen })}
        />
        <AppText variant="caption" tone="muted">
          {PURPOSES[test]}
        </AppText>
      </Card>
      <TestFields key={test} tool={tool} />
      <Card>
        {test === 'ttest' && (
          <ExpressionField label="Hypothesised mean μ0" {...fieldProps(tool, 'nullMean')} />
        )}
        {test === 'proptest' && (
          <ExpressionField label="Hypothesised proportion p0" {...fieldProps(tool, 'nullShare')} />
        )}
        {hasTails(test) && (
          <View>
            <ChoiceChips
              label="Alternative (tail)"
              showLabel
              choices={TAILS}
              value={tail}
              onChange={(chosen) => tool.change({ tail: chosen })}
            />
            <AppText variant="caption" tone="muted">
              {describeAlternative(test, tail)}
            </AppText>
          </View>
        )}
        <ExpressionField
          label="Significance level α"
          hint={`From ${MIN_ALPHA} to ${MAX_ALPHA}`}
          {...fieldProps(tool, 'alpha')}
        />
      </Card>
    </ToolForm>
  );
}
