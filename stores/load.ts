import { create } from 'zustand';

import { watchOutsideChanges } from '@/lib/storage/outside-changes';
import {
  COLLECTION_LABELS,
  COLLECTION_NAMES,
  listCollections,
  type CollectionName,
  type KeyValueStorage,
} from '@/lib/storage/storage';

import { StorageLink } from './storage-link';
import { dismissAllToasts, dismissToast, showToast } from './toast';

const WRITE_FAILED = "Couldn't save; try again";

/** True while memory holds changes that storage has refused. */
export const useSaveFailed = create(() => false);

let links: readonly StorageLink[] = [];
let subscriptions: readonly (() => void)[] = [];
let queue: Promise<unknown> = Promise.resolve();

/** Runs `job` on each link once all earlier jobs have ended, and names the collections on which it failed. */
function runInTurn(job: (link: StorageLink) => Promise<void> | undefined): Promise<CollectionName[]> {
  const current = links;
  const turn = queue.then(async () => {
    const results = await Promise.allSettled(current.map(job));
    return current.filter((_, i) => results[i].status === 'rejected').map((link) => link.name);
  });
  queue = turn;
  return turn;
}

function tellOfFault(message: string, retry?: () => void): void {
  showToast({ message, tone: 'error', lasting: true, action: retry && { label: 'Retry', run: retry } });
}

/** Writes every collection that has unsaved changes, and tells whether all of them landed. */
export async function saveChanges(): Promise<boolean> {
  const unsaved = await runInTurn((link) => (link.needsWrite ? link.write() : undefined));
  const failed = unsaved.length > 0;
  if (failed) tellOfFault(WRITE_FAILED, saveChanges);
  else if (useSaveFailed.getState()) dismissToast(WRITE_FAILED);
  useSaveFailed.setState(failed);
  return !failed;
}

async function readCollections(): Promise<void> {
  const unread = await runInTurn((link) => link.read());
  void saveChanges();
  if (unread.length === 0) return;
  tellOfFault(`Couldn't read your saved ${listCollections(unread)}. Nothing was erased.`, readCollections);
}

function tellOfDamage(name: CollectionName): void {
  tellOfFault(
    `Found damaged data in your saved ${COLLECTION_LABELS[name]}. What could be read is here, and the original is kept aside.`,
  );
}

/** Fills the stores from `storage`, in place of any earlier one, and writes each change through. Never rejects. */
export function loadStores(storage: KeyValueStorage): Promise<void> {
  subscriptions.forEach((unsubscribe) => unsubscribe());
  links.forEach((link) => link.close());
  queue = Promise.resolve();
  links = COLLECTION_NAMES.map((name) => new StorageLink(name, storage, () => tellOfDamage(name)));
  subscriptions = [...links.map((link) => link.onEdit(saveChanges)), watchOutsideChanges(readCollections)];
  return readCollections();
}

/** Removes every key and empties the stores, and tells whether storage allowed all of it. */
export async function clearAllData(): Promise<boolean> {
  const failed = await runInTurn((link) => link.remove());
  dismissAllToasts();
  return (await saveChanges()) && failed.length === 0;
}

interface Unloaded {
  readonly unread: readonly CollectionName[];
  readonly damaged: Partial<Record<CollectionName, string[]>>;
}

/** What storage holds that the stores don't: keys that can't be read, and damaged text that was kept aside. */
export async function findUnloaded(): Promise<Unloaded> {
  const damaged: Unloaded['damaged'] = {};
  const unread = await runInTurn(async (link) => {
    await link.read();
    const copies = await link.damagedCopies();
    if (copies.length > 0) damaged[link.name] = copies;
  });
  return { unread, damaged };
}
