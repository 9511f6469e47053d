import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { FieldMessage } from '@/components/ui/field-message';
import { PlainInput } from '@/components/ui/plain-input';
import { useScroller } from '@/components/ui/scroll-pane';
import { useSymbolKeys } from '@/components/ui/use-symbol-keys';
import { SPACE, TYPE_SCALE } from '@/constants/theme';
import type { Unit } from '@/engine';
import { themedStyles, useTheme } from '@/hooks/use-theme';

/** How many large figures fit across a small phone at 100% text. */
const LARGE_FIGURES = 12;

interface AmountFieldProps {
  readonly value: string;
  readonly unit: Unit;
  readonly error?: string;
  readonly onChangeText: (text: string) => void;
}

export function AmountField({ value, unit, error, onChangeText }: AmountFieldProps): ReactNode {
  const styles = useStyles();
  const { textScale } = useTheme();
  const scroller = useScroller();
  const field = useRef<View>(null);
  const input = useSymbolKeys({
    value,
    onChangeText,
    onFocus: () => scroller?.follow(field.current),
    onBlur: () => scroller?.follow(null),
  });
  return (
    <View ref={field} collapsable={false} style={styles.field}>
      <PlainInput
        aria-label="Value"
        placeholder="A number or formula"
        invalid={Boolean(error)}
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        selectTextOnFocus
        style={[styles.input, value !== '' && value.length * textScale <= LARGE_FIGURES && styles.large]}
        {...input}
      />
      <AppText variant="caption" tone="muted" centered>
        Value in {unit.symbol}
      </AppText>
      <FieldMessage error={error} />
    </View>
  );
}

const useStyles = themedStyles(({ textScale }) => ({
  field: { alignItems: 'center', gap: SPACE.xs },
  input: { alignSelf: 'stretch', height: 14 + 44 * textScale, paddingVertical: 0, textAlign: 'center' },
  large: { fontSize: TYPE_SCALE.answer.size * textScale },
}));
