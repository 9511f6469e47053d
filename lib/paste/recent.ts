import type { Sliced } from '@/lib/slices';

import { readInSlices, type Reading } from './read-data';
import type { BoxKind } from './shapes';

/** Shorter text is read again in no time, and must not push a long one out. */
const WORTH_KEEPING = 10_000;
const KEPT = 2;

let recent: readonly { text: string; box: BoxKind; reading: Reading }[] = [];

/** Remembers the last long texts, so that running a tool doesn't read again what its box has just read. */
export function* readOnce<Box extends BoxKind>(text: string, box: Box): Sliced<Reading<Box>> {
  const known = recent.find((entry) => entry.box === box && entry.text === text);
  if (known) return known.reading as Reading<Box>;
  const reading = yield* readInSlices(text, box);
  if (text.length > WORTH_KEEPING) recent = [{ text, box, reading }, ...recent].slice(0, KEPT);
  return reading;
}
