import { watchOutsideChanges } from '@/lib/storage/outside-changes';
import {
  COLLECTION_LABELS,
  COLLECTION_NAMES,
  listCollections,
  type CollectionName,
  type KeyValueStorage,
} from '@/lib/storage/storage';

import { StorageLink } from './storage-link';
import { dismissToast, showToast } from './toast';

const WRITE_FAILED = "Couldn't save; try again";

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

/** Writes every collection that has unsaved changes, and tells whether all of them landed. */
export async function saveChanges(): Promise<boolean> {
  const unsaved = await runInTurn((link) => (link.needsWrite ? link.write() : undefined));
  if (unsaved.length === 0) dismissToast(WRITE_FAILED);
  else showToast({ message: WRITE_FAILED, tone: 'error', action: { label: 'Retry', run: saveChanges } });
  return unsaved.length === 0;
}

async function readCollections(): Promise<void> {
  const unread = await runInTurn((link) => link.read());
  void saveChanges();
  if (unread.length === 0) return;
  const message = `Couldn't read your saved ${listCollections(unread)}. Nothing was erased.`;
  showToast({ message, tone: 'error', action: { label: 'Retry', run: readCollections } });
}

function tellOfDamage(name: CollectionName): void {
  const message = `Found damaged data in your saved ${COLLECTION_LABELS[name]}. What could be read is here, and the original is kept aside.`;
  showToast({ message, tone: 'error' });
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
  return failed.length === 0;
}

export interface Unloaded {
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
