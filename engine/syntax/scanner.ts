import { findUnit } from '../numerics/units/lookup';
import { Char, matchAt } from './characters';
import { strayCharacter } from './mistakes';
import { scanNumber, scanSuperscript } from './numerals';
import type { Reader } from './reader';
import { Token, TOKEN_OF_CHARACTER, WORD_TOKENS } from './tokens';

/** Spaces of every width, the invisible marks that pasted text carries, and comments. */
const GAP = /(?:[\s\u200b-\u200f\u202a-\u202e\u2060\u2061]+|#.*)*/y;
const ROW_BREAK = /[\n\r\u2028\u2029]/;
/** No name may hold these, but `µm` is a unit, and `θ` is better refused as a name than as a character. */
const FOREIGN_LETTER = /[µÀ-ÖØ-öø-ÿΑ-ορ-ω℃℉\u212b]/y;

const UNIT_PART = String.raw`(?:° ?[CFKR]\b|°|[A-Za-zµμÅ℃℉\u212b]\w*)(?:[²³]|(?:\^|\*\*)\d+)?`;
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
  return (reader.word = text.slice(from, at));
}

/** The text at a position, if it is shaped like a unit and is the last thing in its term. */
export function unitSpellingAt(text: string, at: number): string {
  const spelling = matchAt(UNIT_SPELLING, text, at);
  return spelling && matchAt(END_OF_TERM, text, at + spelling.length) ? spelling : '';
}

function scanUnit(reader: Reader): boolean {
  const spelling = unitSpellingAt(reader.text, reader.start);
  reader.unit = spelling ? findUnit(spelling) : undefined;
  if (reader.unit) reader.end = reader.start + spelling.length;
  return reader.unit !== undefined;
}

/** The token that `single` makes with the character after it, or `single` itself. */
function pairedToken(single: Token, text: string, at: number): Token {
  const code = text.charCodeAt(at);
  if (code === Char.Star) return single === Token.Times ? Token.Caret : single;
  if (code === Char.Bang) return single === Token.Factorial ? Token.DoubleFactorial : single;
  if (code !== Char.Equals) return single;
  if (single === Token.Less) return Token.AtMost;
  if (single === Token.Greater) return Token.AtLeast;
  if (single === Token.Define) return Token.Equal;
  // `3!==6` compares a factorial.
  return single === Token.Factorial && text.charCodeAt(at + 1) !== Char.Equals ? Token.Unequal : single;
}

function scanRareToken(reader: Reader, code: number): Token {
  if (code === Char.Pi || code === Char.Lemniscate) {
    reader.word = code === Char.Pi ? 'pi' : 'inf';
    return Token.Name;
  }
  if (code === Char.Point) {
    const next = reader.text.charCodeAt(reader.end);
    if (next >= Char.Zero && next <= Char.Nine) return scanNumber(reader, code);
    if (isLetter(next)) {
      readWord(reader, reader.end);
      return Token.Member;
    }
  }
  if (scanSuperscript(reader)) return Token.Superscript;
  throw strayCharacter(reader);
}

function scanToken(reader: Reader, code: number): Token {
  if (code >= Char.Zero && code <= Char.Nine) return scanNumber(reader, code);
  if (code >= Char.UpperA) {
    if (reader.unitsAt === reader.brackets && scanUnit(reader)) return Token.Unit;
    if (isLetter(code)) return WORD_TOKENS.get(readWord(reader, reader.start)) ?? Token.Name;
  }
  const single = TOKEN_OF_CHARACTER.get(code);
  if (single === undefined) return scanRareToken(reader, code);
  const token = pairedToken(single, reader.text, reader.end);
  if (token !== single) reader.end++;
  return token;
}

/** Moves to the next token. Tokens aren't objects: the reader holds the current one. */
export function advance(reader: Reader): Token {
  const { text } = reader;
  let at = (reader.previousEnd = reader.end);
  let code = text.charCodeAt(at);
  while (code === Char.Space) code = text.charCodeAt(++at);
  reader.startsRow = false;
  if (code < Char.Space || code === Char.Hash || code > Char.LastAscii) {
    const gap = matchAt(GAP, text, at);
    reader.startsRow = reader.brackets === 0 && ROW_BREAK.test(gap);
    code = text.charCodeAt((at += gap.length));
  }
  reader.start = at;
  const ended = at >= text.length;
  reader.end = ended ? at : at + 1;
  return (reader.token = ended ? Token.End : scanToken(reader, code));
}

/** Goes back, or on, to the token at a position. */
export function moveTo(reader: Reader, position: number): void {
  reader.end = position;
  advance(reader);
}
