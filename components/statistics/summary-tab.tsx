import type { ReactNode } from 'react';

import { DataBox } from '@/components/data-box/data-box';
import { fieldProps } from '@/components/tool/field-props';
import { ToolForm } from '@/components/tool/tool-form';
import { Card } from '@/components/ui/card';
import { GUIDES } from '@/constants/tool-guides';
import { useToolRun } from '@/hooks/use-tool-run';
import { prepareSummary } from '@/lib/tools/statistics/summary';

import { useDataDraft } from './drafts';
import { SUMMARY_EXAMPLES } from './examples';
import { SummaryResult } from './summary-result';

export function SummaryTab(): ReactNode {
  const tool = useToolRun(useDataDraft, prepareSummary);
  return (
    <ToolForm
      tool={tool}
      verb="Summarise"
      examples={SUMMARY_EXAMPLES}
      guarded={['data']}
      guide={GUIDES.summary}
      result={(outcome, request) => <SummaryResult outcome={outcome} request={request} />}
    >
      <Card>
        <DataBox label="Data" box="values" {...fieldProps(tool, 'data')} />
      </Card>
    </ToolForm>
  );
}
