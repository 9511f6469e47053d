import { storageKey, type CollectionName, type KeyValueStorage } from './storage';

function copyKey(collection: CollectionName, position: number): string {
  return `${storageKey(collection)}.damaged.${position}`;
}

export async function readDamagedCopies(
  storage: KeyValueStorage,
  collection: CollectionName,
): Promise<string[]> {
  const copies: string[] = [];
  for (;;) {
    const copy = await storage.getItem(copyKey(collection, copies.length + 1));
    if (copy === null) return copies;
    copies.push(copy);
  }
}

/** Keeps text that didn't read as records under a key of its own, beside any earlier copies. */
export async function keepDamagedCopy(
  storage: KeyValueStorage,
  collection: CollectionName,
  text: string,
): Promise<void> {
  const copies = await readDamagedCopies(storage, collection);
  if (!copies.includes(text)) await storage.setItem(copyKey(collection, copies.length + 1), text);
}

export async function removeDamagedCopies(
  storage: KeyValueStorage,
  collection: CollectionName,
): Promise<void> {
  const copies = await readDamagedCopies(storage, collection);
  // Last first, so that a failure leaves no gap to hide the rest from the next attempt.
  for (let position = copies.length; position > 0; position--) {
    await storage.removeItem(copyKey(collection, position));
  }
}
