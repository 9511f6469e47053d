import type { ReactNode } from 'react';

import { DataBox } from '@/components/data-box/data-box';
import { fieldProps } from '@/components/tool/field-props';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ExpressionField } from '@/components/ui/expression-field';
import { Grid } from '@/components/ui/grid';
import type { ToolRun } from '@/hooks/use-tool-run';
import { GROUP_FIELDS, type TestForm } from '@/lib/tools/statistics/test-form';
import type { TestRequest } from '@/lib/tools/statistics/tests';

interface TestFieldsProps {
  readonly tool: ToolRun<TestForm, TestRequest>;
}

/** The data that the chosen test needs. */
export function TestFields({ tool }: TestFieldsProps): ReactNode {
  switch (tool.form.test) {
    case 'ttest':
      return (
        <>
          <DataBox label="Data" box="values" compact {...fieldProps(tool, 'data')} />
          <ExpressionField label="Hypothesised mean μ0" {...fieldProps(tool, 'nullMean')} />
        </>
      );
    case 'ttest2':
      return (
        <>
          <DataBox label="First sample" box="values" compact {...fieldProps(tool, 'data')} />
          <DataBox label="Second sample" box="values" compact {...fieldProps(tool, 'second')} />
        </>
      );
    case 'ttestpaired':
      return (
        <DataBox
          label="Pairs"
          box="pairs"
          placeholder={'first, second\n78, 74\n82, 79'}
          {...fieldProps(tool, 'pairs')}
        />
      );
    case 'proptest':
      return (
        <>
          <Grid minColumnWidth={130}>
            <ExpressionField label="Successes" {...fieldProps(tool, 'successes')} />
            <ExpressionField label="Trials n" {...fieldProps(tool, 'trials')} />
          </Grid>
          <ExpressionField label="Hypothesised proportion p0" {...fieldProps(tool, 'nullShare')} />
        </>
      );
    case 'chi2gof':
      return (
        <>
          <DataBox
            label="Observed"
            box="values"
            compact
            placeholder="28, 52, 20"
            {...fieldProps(tool, 'observed')}
          />
          <DataBox
            label="Expected"
            box="values"
            compact
            placeholder="All equal"
            {...fieldProps(tool, 'expected')}
          />
          <AppText variant="caption" tone="muted">
            Expected may be counts, shares or a ratio such as 1, 2, 1. It is scaled to the observed total.
          </AppText>
        </>
      );
    case 'anova':
      return <Groups tool={tool} />;
  }
}

function Groups({ tool }: TestFieldsProps): ReactNode {
  const { groupCount } = tool.form;
  return (
    <>
      {GROUP_FIELDS.slice(0, groupCount).map((field, at) => (
        <DataBox key={field} label={`Group ${at + 1}`} box="values" compact {...fieldProps(tool, field)} />
      ))}
      <Button
        label="Add a group"
        icon="add"
        look="tinted"
        disabled={groupCount === GROUP_FIELDS.length}
        onPress={() => tool.change({ groupCount: groupCount + 1 })}
      />
      <AppText variant="caption" tone="muted" centered>
        Up to {GROUP_FIELDS.length} groups. Empty ones are left out.
      </AppText>
    </>
  );
}
