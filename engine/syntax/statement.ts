import type { Span } from '../core/refusal';
import { refuseAt, reservedWord, unexpectedToken } from './mistakes';
import { spellingProblem } from './names';
import { parseExpression } from './parser';
import { createReader, endTokenAt, type Reader, type Vocabulary } from './reader';
import { advance, moveTo } from './scanner';
import { KEYWORDS, Token, WORD_TOKENS } from './tokens';
import type { Heading, Node, Statement } from './tree';

interface Word extends Span {
  readonly name: string;
}

function continuesFromAns(reader: Reader): boolean {
  const { token } = reader;
  if (token === Token.Plus) return reader.vocabulary.ans !== undefined;
  return token === Token.Times || token === Token.Divide || token === Token.Caret || token === Token.To;
}

/** Puts an `ans` of no width before the current token. */
function supplyAns(reader: Reader): void {
  reader.token = Token.Name;
  reader.word = 'ans';
  endTokenAt(reader, reader.start);
}

/** Reads an expression, twice where the first pass ends with hindsight. */
function parseBody(reader: Reader, fromAns: boolean): Node {
  const { start } = reader;
  const warningCount = reader.warnings.length;
  if (fromAns) supplyAns(reader);
  let body = parseExpression(reader);
  if (reader.hindsight) {
    reader.warnings.length = warningCount;
    reader.suspicion = null;
    reader.unclosed = '';
    moveTo(reader, start);
    if (fromAns) supplyAns(reader);
    body = parseExpression(reader);
    reader.hindsight = null;
  }
  if (reader.suspicion) throw reader.suspicion;
  return body;
}

function takeWord(reader: Reader): Word | undefined {
  const { token, word: name, start, end } = reader;
  if (token !== Token.Name && WORD_TOKENS.get(name) !== token) return undefined;
  advance(reader);
  return { name, start, end };
}

function take(reader: Reader, token: Token): boolean {
  const found = reader.token === token;
  if (found) advance(reader);
  return found;
}

/** Reads `x, y)`, or gives nothing where something else stands there. */
function takeParams(reader: Reader): Word[] | undefined {
  const params: Word[] = [];
  if (take(reader, Token.CloseRound)) return params;
  do {
    const param = takeWord(reader);
    if (!param) return undefined;
    params.push(param);
  } while (take(reader, Token.Comma));
  return take(reader, Token.CloseRound) ? params : undefined;
}

function checkedParams(params: readonly Word[]): string[] {
  const names = new Set<string>();
  for (const param of params) {
    const problem = spellingProblem(param.name);
    if (problem) throw refuseAt(param, 'name', problem);
    if (KEYWORDS.includes(param.name)) throw reservedWord(param.name, param);
    if (names.has(param.name)) throw refuseAt(param, 'name', `The parameter '${param.name}' is repeated`);
    names.add(param.name);
  }
  return Array.from(names);
}

function takeHeading(reader: Reader): Heading | undefined {
  const word = takeWord(reader);
  if (!word) return undefined;
  const isFunction = !reader.startsRow && take(reader, Token.OpenRound);
  const params = isFunction ? takeParams(reader) : [];
  if (!params || !take(reader, Token.Define)) return undefined;
  // With nothing after it, the `=` of `sqrt(pi) =` asks for the value.
  const isKnown = ({ name }: Word): boolean => reader.vocabulary.kindOf(name) !== undefined;
  if (reader.token === Token.End && isKnown(word) && params.every(isKnown)) return undefined;
  return isFunction ? { ...word, params: checkedParams(params) } : word;
}

/** Reads `a =` or `f(x, y) =` where the statement starts so, and otherwise stays put. */
function parseHeading(reader: Reader): Heading | undefined {
  const { start } = reader;
  if (start > reader.lastEquals) return undefined;
  const heading = takeHeading(reader);
  if (!heading && reader.start !== start) moveTo(reader, start);
  return heading;
}

function atEndOfStatement(reader: Reader): boolean {
  return reader.token === Token.End || reader.token === Token.Semicolon || reader.startsRow;
}

function endStatement(reader: Reader): void {
  const { start } = reader;
  if (take(reader, Token.Define) && !atEndOfStatement(reader)) {
    moveTo(reader, start);
    throw unexpectedToken(reader);
  }
  if (!atEndOfStatement(reader)) throw unexpectedToken(reader);
}

function skipSemicolons(reader: Reader): void {
  while (reader.token === Token.Semicolon) advance(reader);
}

export function openLine(text: string, vocabulary: Vocabulary): Reader {
  const reader = createReader(text, vocabulary);
  advance(reader);
  skipSemicolons(reader);
  return reader;
}

/** Reads one statement. Run it before reading the next, whose reading may depend on what it defines. */
export function parseStatement(reader: Reader): Statement {
  const heading = parseHeading(reader);
  reader.takenForFunctions = [];
  reader.bound = heading?.params ?? [];
  const body = parseBody(reader, !heading && continuesFromAns(reader));
  if (reader.token !== Token.End) {
    endStatement(reader);
    skipSemicolons(reader);
  }
  return { heading, body, isLast: reader.token === Token.End };
}

/** Reads a text that must be one expression: a function's body or a field of a form. */
export function parseAlone(reader: Reader, bound: readonly string[]): Node {
  reader.bound = bound;
  const body = parseBody(reader, false);
  const { start, end } = reader;
  if (take(reader, Token.Define) && reader.token !== Token.End) {
    throw refuseAt({ start, end }, 'syntax', "Only an expression fits here, with no '='", 'Compare with ==.');
  }
  endStatement(reader);
  if (reader.token !== Token.End) throw refuseAt(reader, 'syntax', 'Only one expression fits here');
  return body;
}

/** The text of the expression just read, with its open brackets closed. */
export function closedText(reader: Reader, body: Node): string {
  return reader.text.slice(body.start, body.end) + reader.unclosed;
}
