import type { Span } from '@/engine';

/** Text with one part of it singled out. */
export interface MarkedText {
  readonly before: string;
  readonly marked: string;
  readonly after: string;
}

const CONTEXT_LENGTH = 12;
const LONGEST_MARK = 32;

function keepStart(text: string, length: number): string {
  return text.length > length ? `${text.slice(0, length)}…` : text;
}

/** The part of a line around an error. Where something is missing, a gap is marked. */
export function errorPlace(line: string, { start, end }: Span, textScale: number = 1): MarkedText {
  // Larger text leaves less room on the one row, and the mark takes more of it.
  const context = Math.round(CONTEXT_LENGTH / textScale ** 2);
  const flat = line.replace(/\s/g, ' ');
  return {
    before: start > context ? `…${flat.slice(start - context, start)}` : flat.slice(0, start),
    marked: keepStart(flat.slice(start, end), LONGEST_MARK) || '\u00A0\u00A0',
    after: keepStart(flat.slice(end), context),
  };
}
