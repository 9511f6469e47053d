import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { BlankSlate } from '@/components/ui/blank-slate';
import { Sheet } from '@/components/ui/sheet';
import type { BoxData, BoxKind } from '@/lib/paste/shapes';
import { useDatasets } from '@/stores/datasets';
import { useMatrices } from '@/stores/matrices';
import { renameData, type NamedData } from '@/stores/saved-data';

import { NameDialog } from './name-dialog';
import { SavedDataRow } from './saved-data-row';

interface SavedDataSheetProps<Box extends BoxKind> {
  /** What the picked data is for: `matrix` lists the matrices, and the others the datasets. */
  readonly kind: Box;
  readonly onPick: (data: BoxData[Box]) => void;
  /** Called after a pick too. */
  readonly onClose: () => void;
}

/** The saved datasets or matrices, to pick, rename and delete. */
export function SavedDataSheet<Box extends BoxKind>({
  kind,
  onPick,
  onClose,
}: SavedDataSheetProps<Box>): ReactNode {
  const datasets = useDatasets(({ records }) => records);
  const matrices = useMatrices(({ records }) => records);
  const [renaming, setRenaming] = useState<NamedData>();
  const [records, plural] = kind === 'matrix' ? [matrices, 'matrices'] : [datasets, 'datasets'];

  if (renaming) {
    return (
      <NameDialog
        title={`Rename ${renaming.name}`}
        initialName={renaming.name}
        onSave={(name) => renameData(renaming, name)}
        onClose={() => setRenaming(undefined)}
      />
    );
  }
  return (
    <Sheet title={`Saved ${plural}`} onClose={onClose}>
      <View>
        {records.map((record) => (
          <SavedDataRow
            key={record.id}
            record={record}
            box={kind}
            onRename={() => setRenaming(record)}
            onPick={(data) => {
              onPick(data as BoxData[Box]);
              onClose();
            }}
          />
        ))}
        {records.length === 0 && (
          <BlankSlate
            icon="folder-open-outline"
            title={`No saved ${plural} yet`}
            message="Enter some numbers and choose Save. They then work by name in the Calculator too."
            action={{ label: 'Enter numbers', onPress: onClose }}
          />
        )}
      </View>
    </Sheet>
  );
}
