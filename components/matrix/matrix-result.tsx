import { useState, type ReactNode } from 'react';

import { SaveDataDialog } from '@/components/data-box/save-data-dialog';
import { ResultCard } from '@/components/tool/result-card';
import { Button } from '@/components/ui/button';
import { formatValue, isMatrix, otherForms, type List, type Success } from '@/engine';
import { copyText } from '@/hooks/feedback';
import { useNumberFormat } from '@/hooks/use-number-format';
import type { ToolRequest } from '@/lib/tools/form';
import { describeEigenvalues, OPERATIONS, storable, type Operation } from '@/lib/tools/matrix';

import { Eigenvectors } from './eigenvectors';
import { FittedMatrix } from './fitted-matrix';

interface MatrixResultProps {
  readonly operation: Operation;
  readonly request: ToolRequest;
  readonly outcome: Success;
}

export function MatrixResult({ operation, request, outcome }: MatrixResultProps): ReactNode {
  const format = useNumberFormat();
  const [saving, setSaving] = useState(false);
  const eigenvalues = outcome.details.eigenvalues as List | undefined;
  const { value = NaN } = outcome;
  const matrix = isMatrix(value) ? value : undefined;
  const fraction = otherForms(value, format, 'rad').find(({ form }) => form === 'fraction');
  const toSave = storable(outcome);

  return (
    <>
      <ResultCard
        kind="matrix"
        label={OPERATIONS[operation].answer}
        answer={
          eigenvalues
            ? describeEigenvalues(eigenvalues, format)
            : matrix && <FittedMatrix matrix={matrix} fractions={fraction?.text} />
        }
        rows={fraction && !matrix ? [{ label: 'As a fraction', value: fraction.text }] : []}
        copied={eigenvalues && formatValue(eigenvalues, format)}
        outcome={outcome}
        request={request}
      >
        {eigenvalues && matrix && <Eigenvectors values={eigenvalues} vectors={matrix} />}
        {eigenvalues && (
          <Button
            label="Copy eigenvectors"
            icon="copy-outline"
            look="tinted"
            onPress={() => void copyText(outcome.text)}
          />
        )}
        {toSave && (
          <Button
            label={eigenvalues ? 'Save vectors as matrix' : 'Save as matrix'}
            icon="save-outline"
            look="tinted"
            onPress={() => setSaving(true)}
          />
        )}
      </ResultCard>
      {saving && toSave && <SaveDataDialog data={toSave} onClose={() => setSaving(false)} />}
    </>
  );
}
