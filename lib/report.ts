import { entryNotes } from './history-labels';
import { countOf, formatMoment } from './phrases';
import type { HistoryEntry } from './records';

function entryBlock(entry: HistoryEntry): string {
  const heading = [formatMoment(entry.createdAt), ...entryNotes(entry)].join(' · ');
  return `${heading}\nInput: ${entry.input.replaceAll('\n', '\n  ')}\nResult: ${entry.resultText}`;
}

/**
 * Plain text with a block for each entry, in the order that they were worked. `entries` are newest first.
 * A preview gives `maxBlocks`, and the rest are only counted.
 */
export function writeReport(entries: readonly HistoryEntry[], maxBlocks: number = entries.length): string {
  const blocks = entries.slice(-maxBlocks).reverse().map(entryBlock);
  const left = entries.length - blocks.length;
  if (left > 0) blocks.push(`… and ${countOf(left, 'more entry', 'more entries')}`);
  return [`Mantissa report: ${countOf(entries.length, 'entry', 'entries')}`].concat(blocks).join('\n\n');
}
