import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { SPACE, TYPEFACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useSliced } from '@/hooks/use-sliced';
import { themedStyles } from '@/hooks/use-theme';
import { readOnce } from '@/lib/paste/recent';
import type { ListBox } from '@/lib/paste/shapes';
import { rowNamedIn } from '@/lib/paste/unreadable';
import { writeData } from '@/lib/paste/write-data';
import { runInSlices } from '@/lib/slices';
import { offerUndo } from '@/stores/toast';

import { BoxActions } from './box-actions';
import { DataField } from './data-field';
import { ReadingStatus } from './reading-status';
import { SaveDataDialog } from './save-data-dialog';

const ADVICE = {
  values: { placeholder: '4.2, 4.4, 4.1', hint: 'Type numbers, or paste a row or column' },
  pairs: { placeholder: 'x, y\n1, 2.1\n2, 3.9', hint: 'Type one pair a line, or paste two columns' },
} as const;

interface DataBoxProps {
  readonly label: string;
  readonly box: ListBox;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  /** Why the tool refused the data. It takes the place of the box's own status. */
  readonly error?: string;
  readonly placeholder?: string;
  /** Two lines tall, for a form with several boxes. */
  readonly compact?: boolean;
}

/** The one field for typed or pasted data, with its saved datasets. */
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
  const { isTablet } = useLayout();
  const [saving, setSaving] = useState(false);
  const { latest, pending } = useSliced(useCallback(() => readOnce(value, box), [value, box]));
  const reading = pending ? undefined : latest;
  const isEmpty = !/\S/.test(value);

  const replace = (text: string): void => {
    onChangeText(text);
    if (isEmpty || text === value) return;
    offerUndo(`${label} replaced`, () => onChangeText(value));
  };

  return (
    <View style={styles.box}>
      <DataField
        label={label}
        value={value}
        placeholder={placeholder ?? ADVICE[box].placeholder}
        hint={isEmpty ? ADVICE[box].hint : undefined}
        error={error}
        badRow={reading?.ok === false ? rowNamedIn(reading.error) : undefined}
        onChangeText={onChangeText}
        style={[styles.input, isTablet && styles.tall, compact && styles.compact]}
      >
        {!isEmpty && !error && <ReadingStatus label={label} reading={reading} />}
      </DataField>
      <BoxActions
        label={label}
        box={box}
        canSave={reading?.ok === true}
        canClear={value !== ''}
        onPaste={replace}
        onOpen={(data) => void runInSlices(writeData(data)).then(replace)}
        onSave={() => setSaving(true)}
        onClear={() => onChangeText('')}
      />
      {saving && reading?.ok && <SaveDataDialog data={reading.data} onClose={() => setSaving(false)} />}
    </View>
  );
}

const useStyles = themedStyles(({ textScale }) => ({
  box: { gap: SPACE.sm },
  input: { height: 104 * textScale, fontFamily: TYPEFACE.regular },
  tall: { height: 180 * textScale },
  compact: { height: 60 * textScale },
}));
