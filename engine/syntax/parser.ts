/*
 * A Pratt parser for expressions. The grammar, loosest first:
 *
 *   line        = statement { (";" | new line) statement }
 *   statement   = [ name [ "(" [ name { "," name } ] ")" ] "=" ] expression [ "=" ]
 *   expression  = ( conversion | or ) { "to" form }
 *   conversion  = product unit { ("+" | "-") product unit } "to" unit
 *   or          = and { "or" and }
 *   and         = not { "and" not }
 *   not         = "not" not | comparison
 *   comparison  = sum { ("==" | "!=" | "<" | "<=" | ">" | ">=") sum }     "=" too, inside a call
 *   sum         = product { ("+" | "-") product }
 *   product     = sign { [ "*" | "/" | "mod" ] sign }                     no number without an operator
 *   sign        = ("-" | "+" | "√") sign | power
 *   power       = postfix [ ("^" | "**") sign ]
 *   postfix     = primary { "!" | "!!" | "%" | "°" | superscript | "[" items "]" | "." name }
 *   primary     = number | name | name "(" [ items ] ")" | "(" expression ")" | "[" [ items ] "]"
 *   items       = expression { "," expression }
 *
 * `statement.ts` reads the first two rules and `conversion.ts` those with "to". The end of the text closes
 * any open brackets.
 */
import { MAX_NESTING } from '../core/limits';
import { parseConversion, parseTarget } from './conversion';
import {
  checkAfterPercent,
  checkDoubleFactorial,
  checkSideBySide,
  checkThousands,
  functionWithoutBrackets,
  missingOperand,
  nestedTooDeep,
  reservedWord,
  strayDetail,
} from './mistakes';
import { closeBracket, nest, openBracket } from './nesting';
import { kindOfName, noteInHindsight, type Reader } from './reader';
import { markRelativePercentages, warnOfJoinedRow, warnOfSideBySide, withoutSigns } from './readings';
import { advance } from './scanner';
import { KEYWORDS, Level, LEVEL_OF_TOKEN, POSTFIX_SYMBOLS, SYMBOL_OF_TOKEN, Token } from './tokens';
import type { BinarySymbol, NameNode, Node, UnarySymbol } from './tree';

export function parseExpression(reader: Reader): Node {
  const hasUnits = reader.hindsight !== null && reader.hindsight.get(reader.start) === 'units';
  let node = hasUnits ? parseConversion(reader, parseTerm) : parseAbove(reader, Level.None);
  while (reader.token === Token.To) node = parseTarget(reader, node);
  return node;
}

function parseTerm(reader: Reader): Node {
  return parseAbove(reader, Level.Sum);
}

/** Reads an operand with every operator that binds tighter than `floor`. It leaves `reader.level` set. */
function parseAbove(reader: Reader, floor: Level): Node {
  let node = reader.token === Token.Number ? parseNumber(reader) : parseOperand(reader, floor);
  let level = LEVEL_OF_TOKEN[reader.token];
  if (level === Level.Postfix || level === Level.Comparison || reader.startsRow) {
    for (let count = 0; (level = levelAfter(reader, node)) === Level.Postfix; count++) {
      if (reader.nesting + count > MAX_NESTING) throw nestedTooDeep(reader);
      node = parsePostfix(reader, node);
    }
  }
  for (reader.level = level; level > floor; level = reader.level) {
    if (level === Level.Power) node = parsePower(reader, node);
    else node = level > Level.And ? parseChain(reader, node, level) : parseLogic(reader, node, level);
  }
  return node;
}

/** The level of the current token after `left`, in the places where the table doesn't settle it. */
function levelAfter(reader: Reader, left: Node): Level {
  const { token } = reader;
  if (reader.startsRow && token !== Token.And && token !== Token.Or) {
    const isCall = token === Token.Mod && reader.text[reader.end] === '(';
    if (isCall || SYMBOL_OF_TOKEN[token] === undefined) return Level.None;
  }
  if (token === Token.Define && !reader.equalsCompares) return Level.None;
  return token === Token.OpenSquare && withoutSigns(left).kind === 'number'
    ? Level.Product
    : LEVEL_OF_TOKEN[token];
}

/** Reads what follows a prefix operator or `^`. With its brackets, as in `-(x)`, it counts as one level. */
function parseAfterOperator(reader: Reader, floor: Level): Node {
  const { nesting } = reader;
  if (advance(reader) !== Token.OpenRound) nest(reader);
  const node = parseAbove(reader, floor);
  reader.nesting = nesting;
  return node;
}

function parseLogic(reader: Reader, first: Node, level: Level): Node {
  const { token } = reader;
  const operands = [first];
  while (reader.token === token) {
    advance(reader);
    operands.push(parseAbove(reader, level));
  }
  return { kind: token === Token.And ? 'and' : 'or', start: first.start, end: reader.previousEnd, operands };
}

function parseChain(reader: Reader, first: Node, level: Level): Node {
  // These start with room for one operator, since growing an array is slow on Hermes.
  const operands = [first, first];
  const symbols: BinarySymbol[] = ['*'];
  let last = first;
  let hasPercentage = false;
  for (let at = 0; reader.level === level; at++) {
    const symbol = SYMBOL_OF_TOKEN[reader.token];
    if (reader.startsRow && symbol === '-') warnOfJoinedRow(reader);
    if (symbol) advance(reader);
    else checkSideBySide(reader, last);
    const next = parseAbove(reader, level);
    if (!symbol) warnOfSideBySide(reader, first, at > 0 ? symbols[at - 1] : '*', last, next);
    if (level === Level.Sum && reader.text[reader.previousEnd - 1] === '%') hasPercentage = true;
    operands[at + 1] = last = next;
    symbols[at] = symbol || '*';
  }
  if (hasPercentage) markRelativePercentages(operands, symbols);
  const kind = level === Level.Comparison ? 'comparison' : 'arithmetic';
  return { kind, start: first.start, end: reader.previousEnd, operands, symbols };
}

function parsePower(reader: Reader, base: Node): Node {
  const exponent = parseAfterOperator(reader, Level.Sign);
  return {
    kind: 'power',
    start: base.start,
    end: exponent.end,
    operands: [base, exponent],
    superscript: false,
  };
}

function parsePostfix(reader: Reader, operand: Node): Node {
  const { token, end, word, number } = reader;
  const { start } = operand;
  const place = { start: reader.start, end };
  if (token === Token.OpenSquare) {
    const operands = [operand].concat(parseItems(reader, Token.CloseSquare));
    return { kind: 'index', start, end: reader.previousEnd, operands };
  }
  if (token === Token.DoubleFactorial) checkDoubleFactorial(reader);
  advance(reader);
  if (token === Token.Percent) checkAfterPercent(reader);
  const symbol = POSTFIX_SYMBOLS[token];
  if (symbol) return { kind: 'unary', start, end, symbol, operand };
  if (token === Token.Superscript) {
    const exponent: Node = { kind: 'number', start: place.start, end, value: number };
    return { kind: 'power', start, end, operands: [operand, exponent], superscript: true };
  }
  if (operand.kind === 'name' || operand.kind === 'call')
    return { kind: 'member', start, end, operand, name: word };
  throw strayDetail(place, word);
}

function parseNumber(reader: Reader): Node {
  const node: Node = { kind: 'number', start: reader.start, end: reader.end, value: reader.number };
  advance(reader);
  return node;
}

function parseOperand(reader: Reader, floor: Level): Node {
  const { token, start } = reader;
  if (token === Token.Name || token === Token.Mod) return parseName(reader);
  if (token === Token.OpenRound) {
    openBracket(reader);
    const operand = parseExpression(reader);
    closeBracket(reader, Token.CloseRound);
    return { kind: 'group', start, end: reader.previousEnd, operand };
  }
  if (token === Token.OpenSquare) {
    const operands = parseItems(reader, Token.CloseSquare);
    return { kind: 'list', start, end: reader.previousEnd, operands };
  }
  if (token === Token.Minus) return parsePrefix(reader, '-', Level.Sign);
  if (token === Token.Root) return parsePrefix(reader, '√', Level.Sign);
  if (token === Token.Not && floor <= Level.Not) return parsePrefix(reader, 'not', Level.Not);
  if (token === Token.Plus) return { ...parseAfterOperator(reader, Level.Sign), start };
  throw missingOperand(reader);
}

function parsePrefix(reader: Reader, symbol: UnarySymbol, level: Level): Node {
  const { start } = reader;
  const operand = parseAfterOperator(reader, level);
  return { kind: 'unary', start, end: operand.end, symbol, operand };
}

function parseName(reader: Reader): Node {
  const { word: name, start, end } = reader;
  const kind = kindOfName(reader, name);
  const next = advance(reader);
  if (kind !== 'value' && next === Token.OpenRound && !reader.startsRow)
    return parseCall(reader, name, start);
  const node: NameNode = { kind: 'name', start, end, name };
  if (kind === 'function') {
    reader.takenForFunctions.push(name);
    reader.suspicion ??= functionWithoutBrackets(reader, node);
  }
  return node;
}

function parseCall(reader: Reader, name: string, start: number): Node {
  const { equalsCompares, start: bracket } = reader;
  const callsBefore = reader.takenForFunctions.push(name);
  const lesson = reader.hindsight?.get(bracket);
  reader.equalsCompares = true;
  const operands = parseItems(
    reader,
    Token.CloseRound,
    typeof lesson === 'object' ? lesson.index : undefined,
  );
  reader.equalsCompares = equalsCompares;

  let binds: string | undefined;
  if (operands.length > 1 && operands[1].kind === 'name' && reader.vocabulary.binds(name, operands.length)) {
    binds = operands[1].name;
    if (KEYWORDS.includes(binds)) throw reservedWord(binds, operands[1]);
    if (reader.takenForFunctions.includes(binds, callsBefore))
      noteInHindsight(reader, bracket, { index: binds });
  }
  return {
    kind: 'call',
    start,
    end: reader.previousEnd,
    name,
    operands,
    binds,
    open: reader.unclosed !== '',
  };
}

/** Reads brackets and the expressions between them. `index` is in scope in the first of those. */
function parseItems(reader: Reader, closer: Token, index?: string): Node[] {
  const { bound } = reader;
  openBracket(reader);
  if (index) reader.bound = [...bound, index];
  const items = reader.token === closer ? [] : [parseExpression(reader)];
  while (reader.token === Token.Comma) {
    // The second item is the index itself.
    if (items.length === 2) reader.bound = bound;
    if (advance(reader) === Token.Number) checkThousands(reader);
    items.push(parseExpression(reader));
  }
  reader.bound = bound;
  closeBracket(reader, closer);
  return items;
}
