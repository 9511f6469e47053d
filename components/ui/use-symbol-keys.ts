import { useContext, useEffect, useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';

import { EnclosingDock } from './symbol-dock';

interface Formula extends Pick<TextInputProps, 'onFocus' | 'onBlur'> {
  readonly value: string;
  readonly onChangeText: (text: string) => void;
}

type Selection = { readonly start: number; readonly end: number };

/** The props that let the symbol dock type into an input at its caret. */
export function useSymbolKeys({ value, onChangeText, onFocus, onBlur }: Formula): TextInputProps & Formula {
  const dock = useContext(EnclosingDock);
  const [focused, setFocused] = useState(false);
  const caret = useRef<Selection>(undefined);
  // Set only just after a symbol goes in: a selection that is always controlled fights Android's keyboard.
  const [selection, setSelection] = useState<Selection>();

  useEffect(() => {
    if (!focused) return undefined;
    return dock?.attach((symbol) => {
      const { start, end } = caret.current ?? { start: value.length, end: value.length };
      const before = value.slice(0, start) + symbol;
      caret.current = { start: before.length, end: before.length };
      setSelection(caret.current);
      onChangeText(before + value.slice(end));
    });
  }, [dock, focused, value, onChangeText]);

  return {
    value,
    selection,
    onChangeText: (text) => {
      setSelection(undefined);
      onChangeText(text);
    },
    onSelectionChange: ({ nativeEvent }) => {
      caret.current = nativeEvent.selection;
      setSelection(undefined);
    },
    onFocus: (event) => {
      setFocused(true);
      onFocus?.(event);
    },
    onBlur: (event) => {
      setFocused(false);
      onBlur?.(event);
    },
  };
}
