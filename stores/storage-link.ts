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

interface Edit {
  readonly writtenAt: number;
  readonly before: Version;
  readonly after: State;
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
  private edits: readonly Edit[] = [];
  /** What was last read, with anything that it had lost put back. Writing that is no new edit. */
  private mended?: State;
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
    const isDamaged = this.stored.damagedText !== undefined;
    this.mended = isDamaged
      ? this.merge(this.blank.state, this.stored.state, known)
      : this.withCrossedEdits(this.stored);
    this.store.setState(this.merge(known, this.store.getState(), this.mended), true);
    if (isDamaged) this.onDamage();
  }

  /** Reads first, so that it never overwrites what it hasn't seen: unloaded, unreadable or another tab's. */
  async write(): Promise<void> {
    await this.read();
    const before = this.stored;
    if (before.damagedText !== undefined) await keepDamagedCopy(this.storage, this.name, before.damagedText);
    if (!this.needsWrite) return;
    const after = this.store.getState();
    const text = writeStoredText(this.format, after);
    if (text !== before.text) await this.storage.setItem(storageKey(this.name), text);
    if (after !== this.mended) this.edits = [...this.recentEdits(), { writtenAt: Date.now(), before, after }];
    this.stored = { text, state: after };
  }

  async remove(): Promise<void> {
    await this.storage.removeItem(storageKey(this.name));
    this.stored = this.blank;
    this.edits = [];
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

  private recentEdits(): Edit[] {
    return this.edits.filter(({ writtenAt }) => Math.abs(Date.now() - writtenAt) < CROSSING_MS);
  }

  /** Another tab's version, with the edits from here that it wrote over unseen. */
  private withCrossedEdits({ text, state }: Version): State {
    if (text === null) return state;
    // A version just like the one before an edit can only come from a tab that saw the edit and undid it.
    const standing = this.recentEdits().filter(({ before }) => before.text !== text);
    return standing.reduce((theirs, { before, after }) => this.merge(before.state, theirs, after), state);
  }

  private merge(before: State, after: State, onto: State): State {
    if (after === before) return onto;
    return onto === before ? after : this.format.merge(before, after, onto);
  }
}
