import type { StoreApi } from 'zustand';

import { keepDamagedCopy, readDamagedCopies, removeDamagedCopies } from '@/lib/storage/damaged-copies';
import type { Format, Reading } from '@/lib/storage/formats';
import { collectionJson } from '@/lib/storage/size';
import { storageKey, type CollectionName, type KeyValueStorage } from '@/lib/storage/storage';
import { formatOf, type StoredData } from '@/lib/storage/stored-data';

import { storeOf } from './collections';

type State = StoredData[CollectionName];

/** Ties one store to its key. Its methods reject when storage does, and must be called one at a time. */
export class StorageLink {
  private readonly store: StoreApi<State>;
  private readonly format: Format<State>;
  /** What the key held when it was last read or written; undefined until then. */
  private storedText: string | null | undefined;
  /** The state that `storedText` stands for. Whatever differs from it in the store is unsaved. */
  private storedState: State;
  /** Stored text that didn't read whole, until it has been kept aside and replaced. */
  private damagedText: string | undefined;
  private closed = false;

  constructor(
    readonly name: CollectionName,
    private readonly storage: KeyValueStorage,
    private readonly onDamage: () => void,
  ) {
    this.store = storeOf(name);
    this.format = formatOf(name);
    this.storedState = this.store.getInitialState();
  }

  get needsWrite(): boolean {
    return !this.closed && (this.damagedText !== undefined || this.store.getState() !== this.storedState);
  }

  /** Calls back when the store changes to something that isn't stored. Returns a function that stops that. */
  onEdit(listener: () => void): () => void {
    return this.store.subscribe((state) => {
      if (state !== this.storedState) listener();
    });
  }

  /** Takes in what the key holds now, with any unsaved changes applied on top. */
  async read(): Promise<void> {
    const text = await this.storage.getItem(storageKey(this.name));
    if (this.closed || text === this.storedText) return;
    const { state: theirs, fault } = this.parse(text);
    const base = this.storedState;
    const mine = this.store.getState();
    this.remember(text, theirs);
    if (fault && text !== null) {
      this.damagedText = text;
      this.onDamage();
    }
    this.store.setState(mine === base ? theirs : this.format.merge(base, mine, theirs), true);
  }

  /** Reads first, so that it never overwrites what it hasn't seen: unloaded, unreadable or another tab's. */
  async write(): Promise<void> {
    await this.read();
    if (this.damagedText !== undefined) await keepDamagedCopy(this.storage, this.name, this.damagedText);
    if (!this.needsWrite) return;
    const state = this.store.getState();
    const json = this.format.toJson(state);
    const text = Array.isArray(json) ? collectionJson(json) : JSON.stringify(json);
    await this.storage.setItem(storageKey(this.name), text);
    this.remember(text, state);
  }

  async remove(): Promise<void> {
    await this.storage.removeItem(storageKey(this.name));
    this.remember(null, this.store.getInitialState());
    this.store.setState(this.storedState, true);
    await removeDamagedCopies(this.storage, this.name);
  }

  damagedCopies(): Promise<string[]> {
    return readDamagedCopies(this.storage, this.name);
  }

  /** Empties the store, leaving the key as it is. */
  close(): void {
    this.closed = true;
    this.store.setState(this.store.getInitialState(), true);
  }

  private remember(text: string | null, state: State): void {
    this.storedText = text;
    this.storedState = state;
    this.damagedText = undefined;
  }

  private parse(text: string | null): Reading<State> {
    if (text === null) return { state: this.store.getInitialState() };
    try {
      return this.format.read(JSON.parse(text));
    } catch {
      return { state: this.store.getInitialState(), fault: "the text isn't JSON" };
    }
  }
}
