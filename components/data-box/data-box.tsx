import { getStringAsync } from 'expo-clipboard';
import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { SPACE, TYPEFACE } from '@/constants/theme';
import { useSliced } from '@/hooks/use-sliced';
import { themedStyles } from '@/hooks/use-theme';
import { readOnce } from '@/lib/paste/recent';
import type { BoxKind } from '@/lib/paste/shapes';
import { writeData } from '@/lib/paste/write-data';
import { runInSlices } from '@/lib/slices';
import { showToast } from '@/stores/toast';

import { BoxAction } from './box-action';
import { ReadingStatus } from './reading-status';
import { SaveDataDialog } from './save-data-dialog';
import { SavedDataSheet } from './saved-data-sheet';
import { useLongPaste } from './use-long-paste';

/** A text field lays out all that it holds on every key, so longer text shows only its start. */
const LONGEST_SHOWN = 20_000;
const PREVIEW_LENGTH = 400;

const ADVICE = {
  values: { placeholder: '4.2, 4.4, 4.1', hint: 'Type numbers, or paste a row or column' },
  pairs: { placeholder: 'x, y\n1, 2.1\n2, 3.9', hint: 'Type one pair a line, or paste two columns' },
  matrix: { placeholder: '1, 2\n3, 4', hint: 'Type one row a line, or paste a block of cells' },
} as const;

interface DataBoxProps {
  readonly label: string;
  readonly box: BoxKind;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  /** Why the tool refused the data. It takes the place of the box's own status. */
  readonly error?: string;
  readonly placeholder?: string;
  /** Two lines tall, for a form with several boxes. */
  readonly compact?: boolean;
}

/** The one field for typed or pasted data, with its saved datasets or matrices. */
export function DataBox({
  label,
  box,
  value,
  onChangeText,
  error,
  placeholder,
  compact,
}: DataBoxProps): ReactNode {
  const styles = useStyles();
  const [overlay, setOverlay] = useState<'open' | 'save'>();
  const [unfolded, setUnfolded] = useState(false);
  const { latest, pending } = useSliced(useCallback(() => readOnce(value, box), [value, box]));
  const reading = pending ? undefined : latest;
  const isEmpty = !/\S/.test(value);
  const isLong = value.length > LONGEST_SHOWN;
  if (unfolded && !isLong) setUnfolded(false);
  const folded = isLong && !unfolded;
  const input = useLongPaste(LONGEST_SHOWN, onChangeText);
  const close = (): void => setOverlay(undefined);

  const replace = (text: string): void => {
    onChangeText(text);
    if (isEmpty || text === value) return;
    const message = `${label} ${text === '' ? 'cleared' : 'replaced'}`;
    showToast({ message, action: { label: 'Undo', run: () => onChangeText(value) } });
  };

  const paste = async (): Promise<void> => {
    const text = await getStringAsync().catch(() => '');
    if (/\S/.test(text)) replace(text);
    else showToast({ message: 'Nothing to paste. Copy some numbers, or paste straight into the box.' });
  };

  const open = (): void => {
    Keyboard.dismiss();
    setOverlay('open');
  };

  return (
    <View style={styles.box}>
      <TextField
        ref={input}
        multiline
        label={label}
        value={folded ? `${value.slice(0, PREVIEW_LENGTH)}…` : value}
        readOnly={folded}
        keyboardType="numbers-and-punctuation"
        placeholder={placeholder ?? ADVICE[box].placeholder}
        hint={isEmpty ? ADVICE[box].hint : undefined}
        error={error}
        onChangeText={onChangeText}
        style={[styles.input, compact && styles.compact]}
      />
      {!isEmpty && !error && <ReadingStatus label={label} reading={reading} />}
      {folded && <Button label="Show all to edit" look="outline" onPress={() => setUnfolded(true)} />}
      <View style={styles.actions}>
        <BoxAction verb="Paste" box={label} icon="clipboard-outline" onPress={() => void paste()} />
        <BoxAction verb="Open" box={label} icon="folder-open-outline" onPress={open} />
        <BoxAction
          verb="Save"
          box={label}
          icon="save-outline"
          disabled={!reading?.ok}
          onPress={() => setOverlay('save')}
        />
        <BoxAction
          verb="Clear"
          box={label}
          icon="backspace-outline"
          disabled={value === ''}
          onPress={() => replace('')}
        />
      </View>
      {overlay === 'open' && (
        <SavedDataSheet
          kind={box}
          onPick={(data) => void runInSlices(writeData(data)).then(replace)}
          onClose={close}
        />
      )}
      {overlay === 'save' && reading?.ok && <SaveDataDialog data={reading.data} onClose={close} />}
    </View>
  );
}

const useStyles = themedStyles(({ textScale }) => ({
  box: { gap: SPACE.sm },
  input: { height: 104 * textScale, fontFamily: TYPEFACE.regular },
  compact: { height: 60 * textScale },
  actions: { flexDirection: 'row', gap: SPACE.xs },
}));
