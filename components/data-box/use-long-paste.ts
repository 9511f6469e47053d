import type { Ref } from 'react';
import type { TextInput } from 'react-native';

/** A phone gives no notice of a paste; `use-long-paste.web.ts` has what a browser needs. */
export function useLongPaste(_longest: number, _onText: (text: string) => void): Ref<TextInput> {
  return null;
}
