import type { HistoryEntry } from '../records';
import { shortenResult } from '../result-text';
import { collectionBytes, MAX_COLLECTION_BYTES, recordBytes } from '../storage/size';

const MAX_HISTORY_ENTRIES = 5_000;
// Unpinning an entry makes it a byte longer, and must always fit.
const MAX_BYTES = MAX_COLLECTION_BYTES - MAX_HISTORY_ENTRIES;
const MAX_INPUT_LENGTH = 2_000;

/** Shortens an entry's texts, so that a few huge lines can't push the rest of history out. */
export function shortenEntry(entry: HistoryEntry): HistoryEntry {
  const shortened = { ...entry, resultText: shortenResult(entry.resultText) };
  if (entry.input.length <= MAX_INPUT_LENGTH) return shortened;
  const halfCharacter = /[\ud800-\udbff]$/;
  const start = entry.input.slice(0, MAX_INPUT_LENGTH - 1).replace(halfCharacter, '');
  return { ...shortened, input: `${start}…`, inputCut: true };
}

interface Pruned {
  readonly entries: readonly HistoryEntry[];
  /** Entries went for lack of room, though fewer than the limit are left. */
  readonly forSize: boolean;
}

/**
 * Drops the oldest unpinned entries until history is within its limits. The first entry is the one being
 * added and stays. Gives nothing when pinned entries leave it no room.
 */
export function pruneHistory(entries: readonly HistoryEntry[]): Pruned | undefined {
  let count = entries.length;
  let bytes = collectionBytes(entries);
  let keptBefore = entries.length;
  while (count > MAX_HISTORY_ENTRIES || bytes > MAX_BYTES) {
    if (--keptBefore === 0) return undefined;
    if (entries[keptBefore].pinned) continue;
    count--;
    bytes -= recordBytes(entries[keptBefore]);
  }
  const olderPinned = entries.slice(keptBefore).filter((entry) => entry.pinned);
  return {
    entries: entries.slice(0, keptBefore).concat(olderPinned),
    forSize: count < Math.min(entries.length, MAX_HISTORY_ENTRIES),
  };
}

/** True when history is close to running out of room before it reaches its count of entries. */
export function isShortOfRoom(entries: readonly HistoryEntry[]): boolean {
  return collectionBytes(entries) > 0.9 * MAX_BYTES;
}
