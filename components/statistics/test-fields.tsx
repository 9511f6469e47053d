import type { ReactNode } from 'react';

import { DataBox } from '@/components/data-box/data-box';
import { fieldProps } from '@/components/tool/field-props';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ExpressionField } from '@/components/ui/expression-field';
import { Grid } from '@/components/ui/grid';
import type { ToolRun } from '@/hooks/use-tool-run';
import { FEWEST_GROUPS, GROUP_FIELDS, type TestField, type TestForm } from '@/lib/tools/statistics/test-form';
import type { TestRequest } from '@/lib/tools/statistics/tests';

interface TestFieldsProps {
  readonly tool: ToolRun<TestForm, TestRequest>;
}

interface SampleCardProps extends TestFieldsProps {
  readonly field: TestField;
  readonly label: string;
  readonly placeholder?: string;
  readonly children?: ReactNode;
}

/** The data that the chosen test needs, a card to each sample. */
export function TestFields({ tool }: TestFieldsProps): ReactNode {
  switch (tool.form.test) {
    case 'ttest':
      return <SampleCard tool={tool} field="data" label="Data" />;
    case 'ttest2':
      return (
        <>
          <SampleCard tool={tool} field="data" label="First sample" />
          <SampleCard tool={tool} field="second" label="Second sample" />
        </>
      );
    case 'ttestpaired':
      return (
        <Card>
          <DataBox
            label="Pairs"
            box="pairs"
            placeholder={'first, second\n78, 74\n82, 79'}
            {...fieldProps(tool, 'pairs')}
          />
        </Card>
      );
    case 'proptest':
      return (
        <Card>
          <Grid minColumnWidth={130}>
            <ExpressionField label="Successes" {...fieldProps(tool, 'successes')} />
            <ExpressionField label="Trials n" {...fieldProps(tool, 'trials')} />
          </Grid>
        </Card>
      );
    case 'chi2gof':
      return (
        <>
          <SampleCard tool={tool} field="observed" label="Observed" placeholder="28, 52, 20" />
          <SampleCard tool={tool} field="expected" label="Expected" placeholder="All equal">
            <AppText variant="caption" tone="muted">
              Counts, shares or a ratio such as 1, 2, 1. They are scaled to the observed total.
            </AppText>
          </SampleCard>
        </>
      );
    case 'anova':
      return <Groups tool={tool} />;
  }
}

function SampleCard({ tool, field, children, ...box }: SampleCardProps): ReactNode {
  return (
    <Card>
      <DataBox box="values" compact {...box} {...fieldProps(tool, field)} />
      {children}
    </Card>
  );
}

function Groups({ tool }: TestFieldsProps): ReactNode {
  const { groupCount } = tool.form;
  return (
    <>
      {GROUP_FIELDS.slice(0, groupCount).map((field, at) => (
        <SampleCard
          key={field}
          tool={tool}
          field={field}
          label={`Group ${at + 1}`}
          placeholder={at < FEWEST_GROUPS ? undefined : 'Left out while empty'}
        />
      ))}
      {groupCount < GROUP_FIELDS.length && (
        <Button
          label="Add a group"
          icon="add"
          look="tinted"
          onPress={() => tool.change({ groupCount: groupCount + 1 })}
        />
      )}
    </>
  );
}
