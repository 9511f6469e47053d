import { eachRange, type Sliced } from '@/lib/slices';

/** A part of a text, by the characters left out at each end, so that it stays put while it is edited. */
export interface Part {
  readonly before: number;
  readonly after: number;
}

const PART_LENGTH = 2_000;
const LONGEST_ROW = 200;

/** The next start of a row or, within a very long row, of a cell. */
function boundaryAfter(text: string, at: number): number {
  if (at <= 0) return 0;
  const ahead = text.slice(at, at + LONGEST_ROW);
  return at + (ahead.indexOf('\n') + 1 || ahead.search(/[\s,;]/) + 1 || ahead.length);
}

export function partFrom(text: string, start: number): Part {
  return { before: start, after: Math.max(0, text.length - boundaryAfter(text, start + PART_LENGTH)) };
}

export function partUntil(text: string, end: number): Part {
  return { before: boundaryAfter(text, end - PART_LENGTH), after: text.length - end };
}

/** Rows are counted from 1. */
export function* partFromRow(text: string, row: number): Sliced<Part> {
  let start = 0;
  let hasMore = true;
  yield* eachRange(row - 1, (from, to) => {
    for (let at = from; at < to && hasMore; at++) {
      const next = text.indexOf('\n', start) + 1;
      hasMore = next > 0;
      if (hasMore) start = next;
    }
  });
  return partFrom(text, start);
}

export function textOf(text: string, { before, after }: Part): string {
  return text.slice(before, text.length - after);
}

export function withPart(text: string, { before, after }: Part, edited: string): string {
  return text.slice(0, before) + edited + text.slice(text.length - after);
}
