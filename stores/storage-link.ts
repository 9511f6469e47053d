import type { StoreApi } from 'zustand';

import { keepDamagedCopy, readDamagedCopies, removeDamagedCopies } from '@/lib/storage/damaged-copies';
import type { Format } from '@/lib/storage/formats';
import { storageKey, type CollectionName, type KeyValueStorage } from '@/lib/storage/storage';
import { formatOf, type StoredData } from '@/lib/storage/stored-data';
import { readStoredText, writeStoredText } from '@/lib/storage/stored-text';

import { storeOf } from './collections';

type State = StoredData[CollectionName];

/** A key's text, and the state that it stands for. */
interface Version {
  /** Undefined until the key has been read. */
  readonly text?: string | null;
  readonly state: State;
  /** The text again, if it didn't read whole. */
  readonly damagedText?: string;
}

/** A browser passes a write on to its other tabs a moment late, and meanwhile they can write over it unseen. */
const CROSSING_MS = 1_000;

/** Ties one store to its key. Its methods reject when storage does, and must be called one at a time. */
export class StorageLink {
  private readonly store: StoreApi<State>;
  private readonly format: Format<State>;
  private readonly blank: Version;
  /** What the key held when it was last read or written. Whatever differs from it in the store is unsaved. */
  private stored: Version;
  private lastWrite?: { readonly at: number; readonly over: Version };
  private closed = false;

  constructor(
    readonly name: CollectionName,
    private readonly storage: KeyValueStorage,
    private readonly onDamage: () => void,
  ) {
    this.store = storeOf(name);
    this.format = formatOf(name);
    this.blank = { text: null, state: this.store.getInitialState() };
    this.stored = { state: this.blank.state };
  }

  get needsWrite(): boolean {
    const { state, damagedText } = this.stored;
    return !this.closed && (damagedText !== undefined || this.store.getState() !== state);
  }

  /** Calls back when the store changes to something that isn't stored. Returns a function that stops that. */
  onEdit(listener: () => void): () => void {
    return this.store.subscribe((state) => {
      if (state !== this.stored.state) listener();
    });
  }

  /** Takes in what the key holds now, with any unsaved changes applied on top. */
  async read(): Promise<void> {
    const text = await this.storage.getItem(storageKey(this.name));
    if (this.closed || text === this.stored.text) return;
    const known = this.stored.state;
    this.stored = this.parse(text);
    const origin = this.originOf(this.stored);
    const theirs = origin ? this.merge(origin.state, this.stored.state, known) : this.stored.state;
    this.store.setState(this.merge(known, this.store.getState(), theirs), true);
    if (this.stored.damagedText !== undefined) this.onDamage();
  }

  /** Reads first, so that it never overwrites what it hasn't seen: unloaded, unreadable or another tab's. */
  async write(): Promise<void> {
    await this.read();
    const over = this.stored;
    if (over.damagedText !== undefined) await keepDamagedCopy(this.storage, this.name, over.damagedText);
    if (!this.needsWrite) return;
    const state = this.store.getState();
    const text = writeStoredText(this.format, state);
    const isNew = text !== over.text;
    if (isNew) await this.storage.setItem(storageKey(this.name), text);
    this.lastWrite = isNew ? { at: Date.now(), over } : undefined;
    this.stored = { text, state };
  }

  async remove(): Promise<void> {
    await this.storage.removeItem(storageKey(this.name));
    this.stored = this.blank;
    this.store.setState(this.blank.state, true);
    await removeDamagedCopies(this.storage, this.name);
  }

  /** With any damaged text that there has been no room to keep aside. */
  async damagedCopies(): Promise<string[]> {
    const copies = await readDamagedCopies(this.storage, this.name);
    return [...new Set(copies.concat(this.stored.damagedText ?? []))];
  }

  /** Empties the store, leaving the key as it is. */
  close(): void {
    this.closed = true;
    this.store.setState(this.blank.state, true);
  }

  private parse(text: string | null): Version {
    if (text === null) return this.blank;
    const { state, fault } = readStoredText(this.format, text);
    return { text, state, damagedText: fault && text };
  }

  /** What a version grew from, where it may lack records for some other reason than that they were deleted. */
  private originOf({ text, damagedText }: Version): Version | undefined {
    if (damagedText !== undefined) return this.blank;
    if (text === null || !this.lastWrite || Date.now() - this.lastWrite.at > CROSSING_MS) return undefined;
    // Only a tab that saw the write can have undone it.
    return text === this.lastWrite.over.text ? undefined : this.lastWrite.over;
  }

  private merge(before: State, after: State, onto: State): State {
    if (after === before) return onto;
    return onto === before ? after : this.format.merge(before, after, onto);
  }
}
