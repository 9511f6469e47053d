import type { ReactNode } from 'react';

import { freeName } from '@/lib/tools/data-in-line';
import type { BoxData, BoxKind } from '@/lib/paste/shapes';
import { nameProblem } from '@/stores/names';
import { saveData } from '@/stores/saved-data';

import { NameDialog } from './name-dialog';

interface SaveDataDialogProps {
  readonly data: BoxData[BoxKind];
  readonly onClose: () => void;
}

export function SaveDataDialog({ data, onClose }: SaveDataDialogProps): ReactNode {
  const isMatrix = 'cells' in data;
  const example = isMatrix ? 'det(name)' : data.pairedY ? 'corr(name.x, name.y)' : 'mean(name)';
  return (
    <NameDialog
      title={isMatrix ? 'Save matrix' : 'Save dataset'}
      initialName={freeName(isMatrix ? 'M' : 'data', (name) => nameProblem(name) !== undefined)}
      hint={`The name works in the Calculator too: ${example}`}
      onSave={(name) => saveData({ ...data, name })}
      onClose={onClose}
    />
  );
}
