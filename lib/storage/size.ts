import { eachRange, runInSlices } from '@/lib/slices';

/** On Android, a write of more than about 2 MB succeeds and every later read of it fails. */
export const MAX_COLLECTION_BYTES = 1_800_000;

export const SHARING_COLLECTIONS = [
  'variables',
  'functions',
  'datasets',
  'matrices',
  'quizSessions',
] as const;
export type SharingCollection = (typeof SHARING_COLLECTIONS)[number];

/** What those collections share, so that beside a full history they fit a browser's 5.2 million characters. */
export const MAX_SHARED_BYTES = 3_000_000;

interface Encoded {
  readonly json: string;
  readonly bytes: number;
}

const encoder = new TextEncoder();

// Records never change in place, so each is encoded once however often its collection is written.
const encodings = new WeakMap<object, Encoded>();

function encode(record: object): Encoded {
  let encoded = encodings.get(record);
  if (!encoded) {
    const json = JSON.stringify(record);
    encoded = { json, bytes: encoder.encode(json).length };
    encodings.set(record, encoded);
  }
  return encoded;
}

export function recordJson(record: object): string {
  return encode(record).json;
}

/** A record's UTF-8 size, with the comma or bracket that follows it. */
export function recordBytes(record: object): number {
  return encode(record).bytes + 1;
}

export function collectionBytes(records: readonly object[]): number {
  let bytes = 1;
  for (let i = 0; i < records.length; i++) bytes += recordBytes(records[i]);
  return bytes;
}

/** Encodes loaded records between frames, so that the first save doesn't have to. */
export function measureAhead(records: readonly object[]): void {
  void runInSlices(eachRange(records.length, (from, to) => records.slice(from, to).forEach(encode)));
}

export function collectionJson(records: readonly object[]): string {
  // A save is checked for room beforehand, but unsaved work merged with stored work may still add up to too much.
  if (collectionBytes(records) > MAX_COLLECTION_BYTES)
    throw new RangeError('The collection is too large to store');
  return `[${records.map(recordJson).join(',')}]`;
}

export function formatMegabytes(bytes: number): string {
  return `${bytes / 1e6} MB`;
}
