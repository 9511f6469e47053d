import { useFocusEffect } from 'expo-router';
import { useCallback, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import { useLine } from '@/stores/line';

/**
 * A phone's field grows and reports Enter by itself, but a sheet doesn't hand the focus back to it. So any edit
 * focuses it, which brings back the caret.
 */
export function usePlatformEditor(editorRef: RefObject<TextInput | null>, _enter: () => void): void {
  useFocusEffect(
    useCallback(
      () =>
        useLine.subscribe((line, earlier) => {
          if (line.text !== earlier.text) editorRef.current?.focus();
        }),
      [editorRef],
    ),
  );
}
