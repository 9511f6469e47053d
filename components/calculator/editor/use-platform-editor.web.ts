import { useFocusEffect } from 'expo-router';
import { useCallback, useLayoutEffect, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import { applyCompletion, completionsAt } from '@/lib/editor/completion';
import { applyEdit } from '@/lib/editor/edits';
import { buildVocabulary } from '@/lib/editor/vocabulary';
import { currentContext } from '@/stores/context';
import { clearLine } from '@/stores/entered-lines';
import { useLine } from '@/stores/line';
import { recallLine } from '@/stores/recall';
import { useSettings } from '@/stores/settings';

/** Typing goes to the editor wherever the focus is, but a focused control keeps the keys that work it. */
function isForEditor({ key, target, ctrlKey, metaKey }: KeyboardEvent): boolean {
  if (document.querySelector('[aria-modal="true"]')) return false;
  if (ctrlKey || metaKey) return key === 'v';
  if (/^(\S|Backspace|Escape)$/.test(key)) return true;
  return target === document.body && /^( |Enter|Arrow\w+)$/.test(key);
}

/** With no name to finish, Tab moves the focus as usual. */
function completeCommand(): (() => void) | undefined {
  const line = useLine.getState();
  const vocabulary = buildVocabulary(currentContext().definitions, useSettings.getState());
  const [first] = completionsAt(line, vocabulary);
  return first && ((): void => useLine.setState(applyCompletion(line, first)));
}

function commandFor(
  { key, shiftKey, isComposing }: KeyboardEvent,
  enter: () => void,
): (() => void) | undefined {
  if (isComposing) return undefined;
  const { text, selection } = useLine.getState();
  const [before, after] = [text.slice(0, selection.start), text.slice(selection.end)];
  if (key === ')' && after.startsWith(')'))
    return () => useLine.setState((line) => applyEdit(line, { kind: 'close' }));
  if (shiftKey) return undefined;
  if (key === 'ArrowUp' && !before.includes('\n')) return () => recallLine('older');
  if (key === 'ArrowDown' && !after.includes('\n')) return () => recallLine('newer');
  if (key === 'Tab') return completeCommand();
  if (key === 'Escape') return clearLine;
  return key === 'Enter' ? enter : undefined;
}

/** React reports the caret on key and mouse events, so it would miss a paste from the menu, or dictation. */
function reportCaret({ target }: Event): void {
  if (!(target instanceof HTMLTextAreaElement)) return;
  useLine.setState({ selection: { start: target.selectionStart, end: target.selectionEnd } });
}

/** A browser follows the caret only when it moved the caret itself. A copy that ends there shows how far down it is. */
function revealCaret(area: HTMLTextAreaElement): void {
  const copy = area.cloneNode() as HTMLTextAreaElement;
  copy.value = area.value.slice(0, area.selectionEnd);
  copy.style.height = '0';
  area.after(copy);
  const { scrollHeight: caretBottom, clientHeight: rowHeight } = copy;
  copy.remove();
  area.scrollTop = Math.min(
    caretBottom - rowHeight,
    Math.max(area.scrollTop, caretBottom - area.clientHeight),
  );
}

function fitToText(area: HTMLTextAreaElement): void {
  const { scrollTop } = area;
  const overflows = (): boolean => area.scrollHeight > area.clientHeight;
  if (area.rows > 1) area.rows = 1;
  // Only text that fits can have become shorter than the area. One row needs no height, so no second layout.
  if (!overflows()) area.style.height = '';
  if (overflows()) area.style.height = `${area.scrollHeight}px`;
  area.scrollTop = scrollTop;
  if (overflows()) revealCaret(area);
}

/** What a browser's text area lacks: growing with its text, and the calculator's keyboard commands. */
export function usePlatformEditor(editorRef: RefObject<TextInput | null>, enter: () => void): void {
  useLayoutEffect(() => {
    // A screen that another one covers has no size to measure.
    if (editorRef.current instanceof HTMLTextAreaElement && editorRef.current.offsetParent)
      fitToText(editorRef.current);
  });

  useFocusEffect(
    useCallback(() => {
      const onKeyDown = (event: KeyboardEvent): void => {
        if (!(event.target instanceof HTMLTextAreaElement)) {
          if (!isForEditor(event)) return;
          editorRef.current?.focus();
        }
        const command = commandFor(event, enter);
        if (!command) return;
        event.preventDefault();
        command();
      };
      document.addEventListener('keydown', onKeyDown, true);
      document.addEventListener('input', reportCaret);
      return () => {
        document.removeEventListener('keydown', onKeyDown, true);
        document.removeEventListener('input', reportCaret);
      };
    }, [editorRef, enter]),
  );
}
