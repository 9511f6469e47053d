import { insertApart, lineOf, type Line } from '@/lib/editor/edits';

import { createDraft } from './drafts';

/** The Calculator's line. It lives outside the screen, so rotating or leaving keeps it. */
export const useLine = createDraft<Line>(lineOf(''));

/** Inserts text at the Calculator's caret. */
export function insertIntoLine(text: string): void {
  useLine.setState((line) => insertApart(line, text));
}
