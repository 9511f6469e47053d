import type { ReactNode } from 'react';

import { DataBox } from '@/components/data-box/data-box';
import { type Example } from '@/components/tool/examples';
import { fieldProps } from '@/components/tool/field-props';
import { ToolForm } from '@/components/tool/tool-form';
import { ToolScreen } from '@/components/tool/tool-screen';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import type { Choice } from '@/components/ui/choice';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { GUIDES } from '@/constants/tool-guides';
import { useToolRun } from '@/hooks/use-tool-run';
import { prepareFit, type FitForm, type Model } from '@/lib/tools/fit';
import { shapeOf } from '@/lib/tools/fit-formula';
import { createDraft } from '@/stores/drafts';

import { FitResult } from './fit-result';

const useDraft = createDraft<FitForm>({ data: '', model: 'linear', degree: 2 });

const MODELS: readonly Choice<Model>[] = [
  { value: 'linear', label: 'Linear' },
  { value: 'polynomial', label: 'Polynomial' },
  { value: 'exponential', label: 'Exponential' },
  { value: 'power', label: 'Power' },
  { value: 'logarithmic', label: 'Logarithmic' },
];

const DEGREES = [2, 3, 4, 5, 6].map((value) => ({
  value,
  label: String(value),
  spokenLabel: `Degree ${value}`,
}));

const EXAMPLES: readonly Example<FitForm>[] = [
  {
    label: "Ohm's law",
    fields: { model: 'linear', data: '0.01, 2.17\n0.02, 4.46\n0.03, 6.55\n0.04, 8.87\n0.05, 10.96' },
  },
  {
    label: 'Thrown ball',
    fields: {
      model: 'polynomial',
      degree: 2,
      data: '0, 1.8\n0.4, 5.9\n0.8, 8.2\n1.2, 9.2\n1.6, 8.4\n2, 6.3\n2.4, 2.3',
    },
  },
  {
    label: 'Capacitor',
    fields: { model: 'exponential', data: '0, 9\n2, 5.9\n4, 3.8\n6, 2.55\n8, 1.62\n10, 1.08' },
  },
  {
    label: 'Planet orbits',
    fields: {
      model: 'power',
      data: '0.387, 0.241\n0.723, 0.615\n1, 1\n1.524, 1.881\n5.203, 11.86\n9.537, 29.45',
    },
  },
  {
    label: 'Sound level',
    fields: { model: 'logarithmic', data: '1, 94\n2, 88.3\n4, 81.7\n8, 76.2\n16, 69.8' },
  },
];

export function FitScreen(): ReactNode {
  const tool = useToolRun(useDraft, prepareFit);
  const { model, degree } = tool.form;
  // Once there is a fit, models can be compared with one tap each.
  const choose = tool.result ? tool.run : tool.change;

  return (
    <ToolScreen tool="fit">
      <ToolForm
        tool={tool}
        verb="Fit"
        examples={EXAMPLES}
        guarded={['data']}
        guide={GUIDES.fit}
        result={(outcome, request) => <FitResult outcome={outcome} request={request} />}
      >
        <Card>
          <DataBox label="Data" box="pairs" {...fieldProps(tool, 'data')} />
        </Card>
        <Card>
          <ChoiceChips
            label="Model"
            showLabel
            choices={MODELS}
            value={model}
            onChange={(chosen) => choose({ model: chosen })}
          />
          {model === 'polynomial' && (
            <ChoiceChips
              label="Degree"
              showLabel
              choices={DEGREES}
              value={degree}
              onChange={(chosen) => choose({ degree: chosen })}
            />
          )}
          <AppText tone="muted">{shapeOf(tool.form)}</AppText>
        </Card>
      </ToolForm>
    </ToolScreen>
  );
}
