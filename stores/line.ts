import { create } from 'zustand';

import { insertApart, lineOf, type Line } from '@/lib/editor/edits';

/** The Calculator's line. It lives outside the screen, so rotating or leaving keeps it. */
export const useLine = create<Line>(() => lineOf(''));

/** Inserts text at the Calculator's caret. */
export function insertIntoLine(text: string): void {
  useLine.setState((line) => insertApart(line, text));
}
