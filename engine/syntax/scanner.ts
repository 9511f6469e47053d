import { findUnit } from '../numerics/units/lookup';
import { Char, matchAt } from './characters';
import { strayCharacter } from './mistakes';
import { scanNumber, scanSuperscript } from './numerals';
import { endTokenAt, type Reader } from './reader';
import { Token, TOKEN_OF_ASCII, TOKEN_OF_CHARACTER, WORD_TOKENS } from './tokens';

/** Spaces of every width, the invisible marks that pasted text carries, and comments. */
const GAP = /(?:[\s\u200b-\u200f\u202a-\u202e\u2060\u2061]+|#.*)*/y;
const ROW_BREAK = /[\n\r\u2028\u2029]/;
/** No name may hold these, but `µm` is a unit, and `θ` is better refused as a name than as a character. */
const FOREIGN_LETTER = /[µÀ-ÖØ-öø-ÿΑ-ορ-ω℃℉\u212b]/y;
/** `3!==6`, and a line that ends in `5!=`. */
const FACTORIAL_THEN_EQUALS = /[^]!==|\S!=\s*$/y;

const UNIT_PART = String.raw`(?:[°º˚](?: ?[CFKR]\b)?|[A-Za-zµμÅ℃℉\u212b]\w*)(?:[²³]|(?:\^|\*\*)\d+)?`;
export const UNIT_SPELLING = new RegExp(String.raw`${UNIT_PART}(?: *[/÷*×·⋅] *${UNIT_PART}){0,2}`, 'y');
const END_OF_TERM = /(?:\s|#.*$)*(?:[-+−–]|to\b)/my;

function isLetter(code: number): boolean {
  return (
    (code >= Char.LowerA && code <= Char.LowerZ) ||
    (code >= Char.UpperA && code <= Char.UpperZ) ||
    code === Char.Underscore ||
    (code > Char.LastAscii && matchAt(FOREIGN_LETTER, String.fromCharCode(code), 0) !== '')
  );
}

function readWord(reader: Reader, from: number): string {
  const { text } = reader;
  let at = from + 1;
  let code = text.charCodeAt(at);
  while (code >= Char.Zero && (code <= Char.Nine || isLetter(code))) code = text.charCodeAt(++at);
  reader.end = at;
  reader.following = code;
  return (reader.word = text.slice(from, at));
}

/** The text at a position, if it is shaped like a unit and is the last thing in its term. */
export function unitSpellingAt(text: string, at: number): string {
  const spelling = matchAt(UNIT_SPELLING, text, at);
  return spelling && matchAt(END_OF_TERM, text, at + spelling.length) ? spelling : '';
}

function scanUnit(reader: Reader): boolean {
  const spelling = unitSpellingAt(reader.text, reader.start);
  // The `min` of an unknown `yd/min` is no unit by itself.
  if (!spelling || !findUnit(spelling) || reader.text[reader.previousEnd - 1] === '/') return false;
  reader.word = spelling;
  endTokenAt(reader, reader.start + spelling.length);
  return true;
}

/** The token that `single`, just scanned, makes with the character after it; or else `single` itself. */
function pairedToken({ text, end, following }: Reader, single: Token): Token {
  if (following === Char.Star) return single === Token.Times ? Token.Caret : single;
  // `3!==6` compares a factorial, and `3!!=6` one that differs.
  if (following === Char.Bang) {
    return single === Token.Factorial && !/^!=(?!=)/.test(text.slice(end, end + 3))
      ? Token.DoubleFactorial
      : single;
  }
  if (single === Token.Factorial)
    return matchAt(FACTORIAL_THEN_EQUALS, text, end - 2) ? single : Token.Unequal;
  if (single === Token.Less) return Token.AtMost;
  if (single === Token.Greater) return Token.AtLeast;
  return single === Token.Define ? Token.Equal : single;
}

function scanRareToken(reader: Reader, code: number): Token {
  const { following } = reader;
  if (code === Char.Pi || code === Char.Lemniscate) {
    reader.word = code === Char.Pi ? 'pi' : 'inf';
    return Token.Name;
  }
  if (code === Char.Point && following >= Char.Zero && following <= Char.Nine)
    return scanNumber(reader, code);
  if (code === Char.Point && isLetter(following)) {
    readWord(reader, reader.end);
    return Token.Member;
  }
  if (scanSuperscript(reader)) return Token.Superscript;
  throw strayCharacter(reader);
}

/** Steps over anything that is no token. */
function skipGap(reader: Reader): void {
  const { text } = reader;
  let at = reader.end;
  let code = reader.following;
  while (code === Char.Space) code = text.charCodeAt(++at);
  if (code < Char.Space || code === Char.Hash || code > Char.LastAscii) {
    const gap = matchAt(GAP, text, at);
    reader.startsRow = reader.brackets === 0 && ROW_BREAK.test(gap);
    code = text.charCodeAt((at += gap.length));
  }
  reader.end = at;
  reader.following = code;
}

/** Moves to the next token. Tokens aren't objects: the reader holds the current one. */
export function advance(reader: Reader): Token {
  let start = (reader.previousEnd = reader.end);
  let code = reader.following;
  reader.startsRow = false;
  if (code <= Char.Hash || code > Char.LastAscii) {
    skipGap(reader);
    start = reader.end;
    code = reader.following;
  }
  reader.start = start;
  if (code >= Char.UpperA) {
    if (reader.unitsAt === reader.brackets && scanUnit(reader)) return (reader.token = Token.Unit);
    if (isLetter(code)) return (reader.token = WORD_TOKENS.get(readWord(reader, start)) ?? Token.Name);
  } else if (code >= Char.Zero && code <= Char.Nine) return (reader.token = scanNumber(reader, code));
  // Past the end of the text, a character's code is NaN.
  else if (code !== code) return (reader.token = Token.End);

  const following = (reader.following = reader.text.charCodeAt((reader.end = start + 1)));
  const single = code <= Char.LastAscii ? TOKEN_OF_ASCII[code] : TOKEN_OF_CHARACTER.get(code);
  if (single === undefined) return (reader.token = scanRareToken(reader, code));
  const mayPair = following === Char.Equals || following === Char.Star || following === Char.Bang;
  const token = mayPair ? pairedToken(reader, single) : single;
  if (token !== single) endTokenAt(reader, start + 2);
  return (reader.token = token);
}

/** Goes back, or on, to the token at a position. */
export function moveTo(reader: Reader, position: number): void {
  endTokenAt(reader, position);
  advance(reader);
}
