import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, type TextInput } from 'react-native';

import { PlainInput } from '@/components/ui/plain-input';
import { TOUCH_SIZE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/use-theme';
import { useEnteredLines } from '@/stores/entered-lines';
import { useLine } from '@/stores/line';

import { useCalculatorLayout } from '../use-calculator-layout';
import { useEnter } from '../use-enter';
import { useLineInput } from './use-line-input';
import { usePlatformEditor } from './use-platform-editor';

const LEADING = 1.3;
const PADDING = { top: 9, bottom: 2 };
/** A line longer than this is set smaller, so that more of it stays in view. */
const LONG_LINE = 28;
const LONG_LINE_SHARE = 0.85;

export function LineEditor({ withSystemKeyboard }: { readonly withSystemKeyboard: boolean }): ReactNode {
  const styles = useStyles();
  const { display, textScale } = useTheme();
  const { editorSize, editorMaxHeight } = useCalculatorLayout();
  const isLong = useLine(({ text }) => text.length * textScale > LONG_LINE);
  const hasAnswer = useEnteredLines(({ latest }) => latest?.outcome.ok);
  const editor = useRef<TextInput>(null);
  const input = useLineInput();
  const enter = useEnter();
  const isInFront = useIsFocused();
  usePlatformEditor(editor, enter);

  // Focus shows the caret and lets a hardware keyboard type, which it must not do from another screen.
  useEffect(() => {
    if (isInFront) editor.current?.focus();
    else editor.current?.blur();
  }, [isInFront]);

  const fontSize = editorSize * textScale * (isLong ? LONG_LINE_SHARE : 1);
  const lineHeight = Math.round(fontSize * LEADING);
  const padding = PADDING.top + PADDING.bottom;
  // Whole rows only, so that none is cut through.
  const maxHeight = editorMaxHeight - ((editorMaxHeight - padding) % lineHeight);
  return (
    <PlainInput
      ref={editor}
      aria-label="Expression"
      placeholder={hasAnswer ? 'Next line' : 'Type a formula'}
      autoFocus={isInFront}
      multiline
      inputMode={withSystemKeyboard ? undefined : 'none'}
      enterKeyHint="go"
      submitBehavior="submit"
      onSubmitEditing={enter}
      placeholderTextColor={display.muted}
      cursorColor={display.caret}
      // iOS takes the caret's colour from this, and thins it for a selection; Android would not.
      selectionColor={Platform.OS === 'ios' ? display.caret : display.line}
      style={[styles.editor, { fontSize, lineHeight, maxHeight }]}
      {...input}
    />
  );
}

const useStyles = themedStyles(({ display }) => ({
  editor: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingTop: PADDING.top,
    paddingBottom: PADDING.bottom,
    borderRadius: 0,
    borderWidth: 0,
    outlineWidth: 0,
    backgroundColor: 'transparent',
    color: display.text,
  },
}));
