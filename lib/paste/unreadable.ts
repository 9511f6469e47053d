import { MAX_LIST_LENGTH } from '@/engine';
import { countOf } from '@/lib/phrases';

const LONGEST_QUOTE = 32;

/** Text that can't be read without guessing. The message is shown to the user as it is. */
export class Unreadable extends Error {}

/** A message about one row starts with its number. */
export function rowNamedIn(message: string): number | undefined {
  const named = /^Row (\d+)/.exec(message);
  return named ? Number(named[1]) : undefined;
}

/** Some of the user's text, on one short line, for a message. */
export function quote(text: string): string {
  const start = text.slice(0, LONGEST_QUOTE).trim().replace(/\t+/g, ', ');
  return `'${start}${text.length > LONGEST_QUOTE ? '…' : ''}'`;
}

/** Stops early at more rows or cells than any box could hold. */
export function refuseExcess(count: number): void {
  if (count <= 3 * MAX_LIST_LENGTH) return;
  throw new Unreadable(`This is too much data; the limit is ${countOf(MAX_LIST_LENGTH, 'value')} or pairs.`);
}
