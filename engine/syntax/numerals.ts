import { Refusal } from '../core/refusal';
import { Char, matchAt } from './characters';
import { endTokenAt, type Reader } from './reader';
import { warnOfRange } from './readings';
import { Token } from './tokens';

const IN_OTHER_BASE = /0(?:x[\da-f]+|b[01]+)/iy;
const EXPONENT = /e[-+−–]?\d+/iy;
const SUPERSCRIPT = /[⁺⁻]?[⁰¹²³⁴⁵⁶⁷⁸⁹]*/y;
const SUPERSCRIPT_CHARACTERS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻';
const PLAIN_CHARACTERS = '0123456789+-';

/** Up to this many digits make an exact whole number, so one division rounds the decimal correctly. */
const EXACT_DIGITS = 15;

function convertNumeral(reader: Reader, end: number): void {
  const numeral = reader.text.slice(reader.start, end);
  endTokenAt(reader, end);
  reader.number = Number(numeral.replace(/[−–]/, '-'));
  if (reader.number === 0 || reader.number === Infinity) warnOfRange(reader, numeral);
}

/** Scans the number whose first character, a digit or a point, is `first`. */
export function scanNumber(reader: Reader, first: number): Token {
  const { text, start } = reader;
  let at = start;
  let code = first;
  let digits = 0;
  let scale = 1;
  for (; code >= Char.Zero && code <= Char.Nine; code = text.charCodeAt(++at)) {
    digits = digits * 10 + (code - Char.Zero);
  }
  if (code === Char.Point) {
    for (code = text.charCodeAt(++at); code >= Char.Zero && code <= Char.Nine; code = text.charCodeAt(++at)) {
      digits = digits * 10 + (code - Char.Zero);
      scale *= 10;
    }
  }
  let end = at;
  if (code === Char.LowerE || code === Char.UpperE) end += matchAt(EXPONENT, text, at).length;
  else if (digits === 0 && code >= Char.UpperA) {
    end = Math.max(at, start + matchAt(IN_OTHER_BASE, text, start).length);
  }
  if (end > at || end - start > EXACT_DIGITS) convertNumeral(reader, end);
  else {
    reader.end = end;
    reader.following = code;
    reader.number = digits / scale;
  }
  return Token.Number;
}

/** Scans an exponent such as `²` or `⁻³`, if one starts here. */
export function scanSuperscript(reader: Reader): boolean {
  const { text, start } = reader;
  const raised = matchAt(SUPERSCRIPT, text, start);
  if (!raised) return false;
  const end = start + raised.length;
  endTokenAt(reader, end);
  reader.number = Number(
    raised.replace(/./g, (mark) => PLAIN_CHARACTERS[SUPERSCRIPT_CHARACTERS.indexOf(mark)]),
  );
  if (!Number.isNaN(reader.number)) return true;
  throw new Refusal(end === text.length ? 'unfinished' : 'syntax', `Raised digits must follow '${raised}'`, {
    span: { start, end },
  });
}
