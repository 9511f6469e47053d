import { isShortOfRoom, pruneHistory, shortenEntry } from '@/lib/history/limits';
import { newId, type HistoryEntry } from '@/lib/records';
import { newestFirst } from '@/lib/storage/formats';

import { useHistory, useSettings } from './collections';
import { dismissToast, offerUndo, showToast } from './toast';

export { useHistory };

const FULL_OF_PINS = 'History is full of pinned entries. Unpin or delete some, then try again.';
const NEARLY_FULL =
  'History is nearly full, so its oldest unpinned entries will soon be removed. Pin or back up what you need.';
const PRUNING_FOR_SIZE = 'History is full, so its oldest unpinned entries are being removed to make room.';

// Each notice about room is given once, not again at every line that follows.
const noticeGiven = new WeakMap<readonly HistoryEntry[], string>();

function giveRoomNotice(
  before: readonly HistoryEntry[],
  after: readonly HistoryEntry[],
  pruning: boolean,
): void {
  if (!pruning && !isShortOfRoom(after)) return;
  const given = noticeGiven.get(before);
  const message = pruning ? PRUNING_FOR_SIZE : (given ?? NEARLY_FULL);
  if (pruning) dismissToast(NEARLY_FULL);
  if (message !== given) showToast({ message, lasting: true });
  noticeGiven.set(after, message);
}

function putFirst(entry: HistoryEntry): string | undefined {
  const { records } = useHistory.getState();
  const pruned = pruneHistory([entry].concat(records));
  if (!pruned) return FULL_OF_PINS;
  giveRoomNotice(records, pruned.entries, pruned.forSize);
  useHistory.setState({ records: pruned.entries });
  return undefined;
}

/** Gives a message, and changes nothing, when the entry can't fit. */
export function addHistoryEntry({
  angleUnit = useSettings.getState().angleUnit,
  ...fields
}: Pick<HistoryEntry, 'input' | 'resultText' | 'kind' | 'angleUnit' | 'usesAngles'>): string | undefined {
  const createdAt = new Date().toISOString();
  return putFirst(shortenEntry({ id: newId(), ...fields, pinned: false, createdAt, angleUnit }));
}

export function setEntryPinned(id: string, pinned: boolean): void {
  useHistory.setState(({ records }) => ({
    records: records.map((entry) => (entry.id === id ? { ...entry, pinned } : entry)),
  }));
}

function putBack(entry: HistoryEntry): string | undefined {
  if (useHistory.getState().records.some(({ id }) => id === entry.id)) return undefined;
  const problem = putFirst(entry);
  useHistory.setState(newestFirst);
  return problem;
}

/** Deletes at once, and offers to undo it. */
export function deleteEntry(entry: HistoryEntry): void {
  useHistory.setState(({ records }) => ({ records: records.filter(({ id }) => id !== entry.id) }));
  offerUndo('Entry deleted', () => putBack(entry));
}
