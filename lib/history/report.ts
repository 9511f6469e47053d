import { entryNotes } from './labels';
import { countOf, formatMoment } from '../phrases';
import type { HistoryEntry } from '../records';
import type { Sliced } from '../slices';

function entryBlock(entry: HistoryEntry): string {
  const heading = [formatMoment(entry.createdAt), ...entryNotes(entry)].join(' · ');
  return `${heading}\nInput: ${entry.input.replaceAll('\n', '\n  ')}\nResult: ${entry.resultText}`;
}

/**
 * Plain text with a block for each entry, in the order that they were worked. `entries` are newest first.
 * A preview gives `maxBlocks`, and the rest are only counted.
 */
export function* writeReport(
  entries: readonly HistoryEntry[],
  maxBlocks: number = entries.length,
): Sliced<string> {
  const blocks = [`Mantissa report: ${countOf(entries.length, 'entry', 'entries')}`];
  const left = Math.max(0, entries.length - maxBlocks);
  for (let i = entries.length - 1; i >= left; i--) {
    blocks.push(entryBlock(entries[i]));
    yield;
  }
  if (left > 0) blocks.push(`… and ${countOf(left, 'more entry', 'more entries')}`);
  return blocks.join('\n\n');
}
