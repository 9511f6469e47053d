import { lineOf } from '@/lib/editor/edits';

import { useHistory } from './collections';
import { useLine } from './line';

/** The lines that Up and Down move through, starting with the one that was being typed. */
let lines: readonly string[] = [];
let position = 0;

/** Swaps the line for an older or a newer entry, as a shell does. */
export function recallLine(direction: 'older' | 'newer'): void {
  const { text } = useLine.getState();
  if (position === 0 || text !== lines[position]) {
    const inputs = useHistory.getState().records.flatMap((entry) => (entry.inputCut ? [] : entry.input));
    lines = [...new Set([text].concat(inputs))];
    position = 0;
  }
  const next = position + (direction === 'older' ? 1 : -1);
  if (next < 0 || next >= lines.length) return;
  position = next;
  useLine.setState(lineOf(lines[next]));
}
