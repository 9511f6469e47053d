import type { ReactNode } from 'react';

import { DataBox } from '@/components/data-box/data-box';
import { Examples } from '@/components/tool/examples';
import { fieldProps } from '@/components/tool/field-props';
import { ResultArea } from '@/components/tool/result-area';
import { RunButton } from '@/components/tool/run-button';
import { Card } from '@/components/ui/card';
import { Panes } from '@/components/ui/panes';
import { useToolRun } from '@/hooks/use-tool-run';
import { prepareSummary } from '@/lib/tools/statistics/summary';

import { useDataDraft } from './drafts';
import { SUMMARY_EXAMPLES } from './examples';
import { SummaryResult } from './summary-result';

export function SummaryTab(): ReactNode {
  const tool = useToolRun(useDataDraft, prepareSummary);
  return (
    <Panes
      first={
        <>
          <Examples examples={SUMMARY_EXAMPLES} onPick={tool.change} />
          <Card>
            <DataBox label="Data" box="values" {...fieldProps(tool, 'data')} />
          </Card>
          <RunButton label="Summarise" tool={tool} />
        </>
      }
      second={
        <ResultArea
          tool={tool}
          waiting={{
            icon: 'stats-chart-outline',
            message: 'Enter some data to see its centre, spread and shape.',
          }}
        >
          {(outcome, request) => <SummaryResult outcome={outcome} request={request} />}
        </ResultArea>
      }
    />
  );
}
