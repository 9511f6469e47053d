import type { TextInputProps } from 'react-native';

// A one-line input folds pasted rows into one. A phone has no paste event to get in first, so there a cell
// is a multiline input whose return key submits, and a block is noticed when its text changes.

export const KEEP_LINE_BREAKS: TextInputProps = { multiline: true, scrollEnabled: false };

export function watchBlockPaste(_onBlock: (text: string) => void): (() => void) | undefined {
  return undefined;
}
