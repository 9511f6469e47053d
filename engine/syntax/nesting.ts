import { MAX_NESTING } from '../core/limits';
import { nestedTooDeep, unexpectedToken } from './mistakes';
import type { Reader } from './reader';
import { advance } from './scanner';
import { Token } from './tokens';

export function nest(reader: Reader): void {
  if (++reader.nesting > MAX_NESTING) throw nestedTooDeep(reader);
}

export function openBracket(reader: Reader): void {
  nest(reader);
  reader.brackets++;
  advance(reader);
}

/** The end of the text closes a bracket too. */
export function closeBracket(reader: Reader, closer: Token): void {
  const bracket = closer === Token.CloseRound ? ')' : ']';
  reader.nesting--;
  reader.brackets--;
  if (reader.token === closer) advance(reader);
  else if (reader.token === Token.End) reader.unclosed += bracket;
  else throw unexpectedToken(reader, bracket);
}
