import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { AngleSwitch } from '@/components/tool/angle-switch';
import { type Example } from '@/components/tool/examples';
import { Revealed } from '@/components/tool/revealed';
import { ToolForm } from '@/components/tool/tool-form';
import { ToolScreen } from '@/components/tool/tool-screen';
import { Card } from '@/components/ui/card';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { GUIDES } from '@/constants/tool-guides';
import { useToolRun } from '@/hooks/use-tool-run';
import { gridOf, isBlank, type CellGrid } from '@/lib/tools/cell-grid';
import { OPERATIONS, prepareMatrix, type MatrixForm, type Operation } from '@/lib/tools/matrix';

import { MatrixCard } from './matrix-card';
import { useMatrixDraft } from './matrix-draft';
import { MatrixResult } from './matrix-result';

const CHOICES = Object.entries(OPERATIONS).map(([value, { label }]) => ({
  value: value as Operation,
  label,
}));

function filled(...rows: number[][]): CellGrid {
  return gridOf({ rows: rows.length, cols: rows[0].length, cells: rows.flat() });
}

const EXAMPLES: readonly Example<MatrixForm>[] = [
  {
    label: 'Three equations',
    fields: {
      operation: 'solve',
      A: filled([3, 2, -1], [2, -2, 4], [-1, 0.5, -1]),
      B: filled([1], [-2], [0]),
    },
  },
  {
    label: 'Coupled springs',
    fields: { operation: 'eigen', A: filled([2, -1, 0], [-1, 2, -1], [0, -1, 2]) },
  },
  { label: 'Damped oscillator', fields: { operation: 'eigen', A: filled([0, 1], [-10, -2]) } },
  { label: 'Magic square', fields: { operation: 'inverse', A: filled([2, 7, 6], [9, 5, 1], [4, 3, 8]) } },
];

export function MatrixScreen(): ReactNode {
  const tool = useToolRun(useMatrixDraft, prepareMatrix);
  const { A, B, operation } = tool.form;

  const choose = (chosen: Operation): void => {
    if (isBlank(A) || (OPERATIONS[chosen].needsB && isBlank(B))) return tool.change({ operation: chosen });
    Keyboard.dismiss();
    return tool.run({ operation: chosen });
  };

  return (
    <ToolScreen tool="matrix" action={<AngleSwitch />}>
      <ToolForm
        tool={tool}
        verb="Calculate"
        examples={EXAMPLES}
        guarded={['A', 'B']}
        guide={GUIDES.matrix}
        result={(outcome, request) => (
          <MatrixResult operation={operation} outcome={outcome} request={request} />
        )}
      >
        <MatrixCard side="A" errors={tool.errors} />
        <Card>
          <ChoiceChips label="Operation" showLabel choices={CHOICES} value={operation} onChange={choose} />
        </Card>
        {OPERATIONS[operation].needsB && (
          <Revealed when={isBlank(B)}>
            <MatrixCard side="B" errors={tool.errors} />
          </Revealed>
        )}
      </ToolForm>
    </ToolScreen>
  );
}
