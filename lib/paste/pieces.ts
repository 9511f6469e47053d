import type { Sliced } from '@/lib/slices';

const PIECE_LENGTH = 4096;

function endOfPiece(text: string, start: number): number {
  const gap = /[ \t\r\n,;]+/g;
  gap.lastIndex = start + PIECE_LENGTH;
  if (!gap.test(text)) return text.length;
  const piece = text.slice(start, gap.lastIndex);
  const endsInsideQuotes = piece.split('"').length % 2 === 0;
  const lastQuote = endsInsideQuotes ? piece.lastIndexOf('"') : 0;
  return lastQuote > 0 ? start + lastQuote : gap.lastIndex;
}

/**
 * Hands over a text a few thousand characters at a time, pausing between them, because one search through a
 * megabyte would block a frame. A piece never ends inside quotes or inside a run of separators.
 */
export function* eachPiece(text: string, visit: (piece: string) => void): Sliced<void> {
  for (let start = 0; start < text.length;) {
    const end = endOfPiece(text, start);
    visit(text.slice(start, end));
    start = end;
    yield;
  }
}
