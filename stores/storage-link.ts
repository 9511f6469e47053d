import { keepDamagedCopy, removeDamagedCopies } from '@/lib/storage/damaged-copies';
import type { Reading } from '@/lib/storage/formats';
import { storageKey, type KeyValueStorage } from '@/lib/storage/storage';

import type { Collection } from './collections';

/** Ties one store to its key. Its methods reject when storage does, and must be called one at a time. */
export class StorageLink {
  /** What the key held when it was last read or written; undefined until then. */
  private storedText: string | null | undefined;
  /** The state that `storedText` stands for. Whatever differs from it in the store is unsaved. */
  private storedState: object;
  /** Stored text that didn't read whole and hasn't been kept aside yet. */
  private damagedText: string | undefined;
  private closed = false;

  constructor(
    readonly collection: Collection,
    private readonly storage: KeyValueStorage,
  ) {
    this.storedState = collection.store.getInitialState();
  }

  get isRead(): boolean {
    return this.storedText !== undefined;
  }

  get isDamaged(): boolean {
    return this.damagedText !== undefined;
  }

  get needsWrite(): boolean {
    return !this.closed && (this.isDamaged || this.collection.store.getState() !== this.storedState);
  }

  /** Takes in what the key holds now, with any unsaved changes applied on top. */
  async read(): Promise<void> {
    const { name, store, format } = this.collection;
    const text = await this.storage.getItem(storageKey(name));
    if (this.closed || text === this.storedText) return;
    const { state: theirs, fault } = this.parse(text);
    const base = this.storedState;
    const mine = store.getState();
    this.remember(text, theirs);
    if (fault) this.damagedText = text ?? undefined;
    store.setState(mine === base ? theirs : format.merge(base, mine, theirs), true);
  }

  /** Reads first, so that it never overwrites what it hasn't seen: unloaded, unreadable or another tab's. */
  async write(): Promise<void> {
    const { name, store, format } = this.collection;
    await this.read();
    if (this.damagedText !== undefined) await keepDamagedCopy(this.storage, name, this.damagedText);
    if (!this.needsWrite) return;
    const state = store.getState();
    const text = format.write(state);
    await this.storage.setItem(storageKey(name), text);
    this.remember(text, state);
  }

  async remove(): Promise<void> {
    const { name, store } = this.collection;
    await this.storage.removeItem(storageKey(name));
    this.remember(null, store.getInitialState());
    store.setState(this.storedState, true);
    await removeDamagedCopies(this.storage, name);
  }

  /** Empties the store, leaving the key as it is. */
  close(): void {
    this.closed = true;
    this.collection.store.setState(this.collection.store.getInitialState(), true);
  }

  private remember(text: string | null, state: object): void {
    this.storedText = text;
    this.storedState = state;
    this.damagedText = undefined;
  }

  private parse(text: string | null): Reading<object> {
    const { store, format } = this.collection;
    if (text === null) return { state: store.getInitialState() };
    try {
      return format.read(JSON.parse(text));
    } catch {
      return { state: store.getInitialState(), fault: "the text isn't JSON" };
    }
  }
}
