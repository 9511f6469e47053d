import type { TextInputProps } from 'react-native';

import { isBlock } from '@/lib/tools/cell-grid';

export const KEEP_LINE_BREAKS: TextInputProps = {};

/** Takes a pasted block before the browser folds its rows into one line. Gives the way to stop. */
export function watchBlockPaste(onBlock: (text: string) => void): (() => void) | undefined {
  const intercept = (event: ClipboardEvent): void => {
    const text = event.clipboardData?.getData('text/plain') ?? '';
    if (!isBlock(text)) return;
    event.preventDefault();
    onBlock(text);
  };
  document.addEventListener('paste', intercept);
  return () => document.removeEventListener('paste', intercept);
}
