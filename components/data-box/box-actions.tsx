import { getStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Action, ActionRow } from '@/components/tool/action-row';
import type { BoxData, BoxKind } from '@/lib/paste/shapes';
import { confirm } from '@/stores/confirm';
import { showToast } from '@/stores/toast';

import { SavedDataSheet } from './saved-data-sheet';

interface BoxActionsProps<Box extends BoxKind> {
  /** The label of the box, which tells its buttons from those of another. */
  readonly label: string;
  readonly box: Box;
  readonly canSave: boolean;
  readonly canClear: boolean;
  readonly onPaste: (text: string) => void;
  readonly onOpen: (data: BoxData[Box]) => void;
  readonly onSave: () => void;
  readonly onClear: () => void;
}

/** Paste, Open, Save and Clear, under a data box or a matrix grid. */
export function BoxActions<Box extends BoxKind>({
  label,
  box,
  canSave,
  canClear,
  ...on
}: BoxActionsProps<Box>): ReactNode {
  const [opening, setOpening] = useState(false);

  const paste = async (): Promise<void> => {
    const text = await getStringAsync().catch(() => '');
    if (/\S/.test(text)) on.onPaste(text);
    else showToast({ message: 'Nothing to paste. Copy some numbers, or paste straight into the field.' });
  };

  const open = (): void => {
    Keyboard.dismiss();
    setOpening(true);
  };

  const clear = async (): Promise<void> => {
    const message = 'What you entered here will be removed. Saved data stays.';
    if (await confirm({ title: `Clear ${label}?`, message, confirmLabel: 'Clear', destructive: true }))
      on.onClear();
  };

  const named = (verb: string): { label: string; 'aria-label': string } => ({
    label: verb,
    'aria-label': `${verb} ${label}`,
  });

  return (
    <ActionRow>
      <Action {...named('Paste')} icon="clipboard-outline" onPress={() => void paste()} />
      <Action {...named('Open')} icon="folder-open-outline" onPress={open} />
      <Action {...named('Save')} icon="save-outline" disabled={!canSave} onPress={on.onSave} />
      <Action
        {...named('Clear')}
        icon="backspace-outline"
        disabled={!canClear}
        onPress={() => void clear()}
      />
      {opening && <SavedDataSheet kind={box} onPick={on.onOpen} onClose={() => setOpening(false)} />}
    </ActionRow>
  );
}
