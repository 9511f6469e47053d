import { loadStores, saveChanges } from '@/stores/load';

/** Storage in a Map. Values of `seed` that aren't strings are stored as JSON. */
export function createMemoryStorage(seed: Record<string, unknown> = {}) {
  const items = new Map(
    Object.entries(seed).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );
  const storage = {
    items,
    rejectWrites: false,
    unreadableKeys: new Set<string>(),
    async getItem(key: string) {
      if (storage.unreadableKeys.has(key)) throw new Error('Read refused');
      return items.get(key) ?? null;
    },
    async setItem(key: string, value: string) {
      if (storage.rejectWrites) throw new Error('Write refused');
      items.set(key, value);
    },
    async removeItem(key: string) {
      if (storage.rejectWrites) throw new Error('Write refused');
      items.delete(key);
      storage.unreadableKeys.delete(key);
    },
  };
  return storage;
}

export type MemoryStorage = ReturnType<typeof createMemoryStorage>;

/** Starts the stores afresh on a new storage. */
export async function launchStores(seed?: Record<string, unknown>) {
  const storage = createMemoryStorage(seed);
  await loadStores(storage);
  return storage;
}

/** Lets pending writes land, then forgets everything that isn't in `storage`. */
export async function restartStores(storage: MemoryStorage) {
  await saveChanges();
  await loadStores(storage);
}
