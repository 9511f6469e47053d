import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { CORNER, SPACE, TOUCH_SIZE, TYPEFACE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/use-theme';

export interface PlainInputProps extends TextInputProps {
  readonly ref?: Ref<TextInput>;
  readonly invalid?: boolean;
}

/** The themed box that every field is built on. The keyboard corrects nothing in it. */
export function PlainInput({ invalid, style, onFocus, onBlur, ...props }: PlainInputProps): ReactNode {
  const { name, colors, accent } = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      allowFontScaling={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      // Names and formulas are in Latin letters, whatever the phone's language.
      keyboardType="ascii-capable"
      // An iPad would show its shortcut bar even with no keyboard.
      disableKeyboardShortcuts={props.inputMode === 'none'}
      disableFullscreenUI
      keyboardAppearance={name === 'light' ? 'light' : 'dark'}
      placeholderTextColor={colors.muted}
      cursorColor={accent.solid}
      aria-invalid={invalid}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        props.value === '' && styles.empty,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ colors, accent, textScale }) => ({
  input: {
    minWidth: TOUCH_SIZE,
    minHeight: 46,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: colors.strongLine,
    backgroundColor: colors.well,
    color: colors.text,
    fontFamily: TYPEFACE.semibold,
    fontSize: 16 * textScale,
    fontVariant: ['tabular-nums'],
  },
  multiline: { textAlignVertical: 'top' },
  // A placeholder must be readable yet never mistaken for a value.
  empty: { fontFamily: TYPEFACE.regular },
  focused: { borderColor: accent.solid, outlineColor: accent.solid, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
