import { insertSnippet, lineOf, type Line } from '@/lib/editor/edits';

import { createDraft } from './drafts';

/** The Calculator's line. It lives outside the screen, so rotating or leaving keeps it. */
export const useLine = createDraft<Line>(lineOf(''));

export function insertIntoLine(text: string): void {
  useLine.setState((line) => insertSnippet(line, text));
}
