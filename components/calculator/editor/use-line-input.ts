import { useEffect, useRef } from 'react';
import { Platform, type TextInputProps } from 'react-native';
import { shallow } from 'zustand/shallow';

import type { Line } from '@/lib/editor/edits';
import { useLine } from '@/stores/line';

/**
 * Android reports the caret moves that our own edits cause, a little later. Taken at their word between two
 * quick key presses, they would put the second character in the wrong place.
 */
const ECHO_MS = Platform.OS === 'android' ? 200 : 0;

/** The props that keep a `TextInput` and the stored line in step, whichever of them changes. */
export function useLineInput(): Pick<
  TextInputProps,
  'selection' | 'onChangeText' | 'onSelectionChange' | 'value'
> {
  const { text, selection } = useLine();
  const echoesUntil = useRef(0);

  useEffect(() => useLine.subscribe(() => (echoesUntil.current = Date.now() + ECHO_MS)), []);

  const report = (change: Partial<Line>): void => {
    useLine.setState(change);
    echoesUntil.current = 0;
  };

  return {
    value: text,
    selection,
    onChangeText: (typed) => report({ text: typed }),
    onSelectionChange: ({ nativeEvent }) => {
      const hasMoved = !shallow(nativeEvent.selection, useLine.getState().selection);
      if (hasMoved && Date.now() >= echoesUntil.current) report({ selection: nativeEvent.selection });
    },
  };
}
