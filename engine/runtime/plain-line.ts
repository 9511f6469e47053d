import { CONSTANTS } from '../builtins/constants';
import { BINARY_OPERATORS } from '../builtins/operators';
import { WORDS } from '../builtins/table';
import { MAX_NESTING } from '../core/limits';
import type { AngleUnit, Environment } from '../core/settings';
import type { Value } from '../core/value';
import type { Reader } from '../syntax/reader';
import { advance, moveTo } from '../syntax/scanner';
import { Level, LEVEL_OF_TOKEN, SYMBOL_OF_TOKEN, Token } from '../syntax/tokens';
import type { Context } from './contract';
import { rehearsalIn } from './rehearsal';

// Most lines are arithmetic on real numbers, used once, and building a tree for one costs more than working it
// out. So a line is first tried straight from its tokens, with the tables that the parser and the compiler use.
// NaN stands for "not that plain": a list, a complex number, a definition, side-by-side factors, a warning or a
// mistake. Such a line is then parsed and compiled like any other.

const RULE_OF_TOKEN = SYMBOL_OF_TOKEN.map(
  (symbol, token) => symbol && LEVEL_OF_TOKEN[token] >= Level.Sum && BINARY_OPERATORS[symbol].real,
);

interface Attempt {
  readonly context: Context;
  readonly env: Environment;
}

function inBrackets(reader: Reader, attempt: Attempt, depth: number): number {
  if (reader.token !== Token.OpenRound || reader.startsRow) return NaN;
  advance(reader);
  const x = numberAbove(reader, attempt, Level.None, depth);
  if (x !== x || (reader.token as Token) !== Token.CloseRound) return NaN;
  advance(reader);
  return x;
}

function valueOfName(reader: Reader, attempt: Attempt, depth: number): Value | undefined {
  const name = reader.word;
  advance(reader);
  const definition = attempt.context.definitions.get(name);
  if (definition) return definition.kind === 'variable' ? definition.value : NaN;
  const word = WORDS.get(name);
  if (!word) return name === 'ans' ? attempt.context.ans : CONSTANTS.get(name);
  if (word.kind !== 'scalar') return NaN;
  const x = inBrackets(reader, attempt, depth);
  return x === x ? word.real(x, attempt.env) : NaN;
}

function numberAbove(reader: Reader, attempt: Attempt, floor: Level, depth: number): number {
  const { token } = reader;
  let value: Value | undefined;
  if (token === Token.Number) {
    value = reader.number;
    advance(reader);
  } else if (depth >= MAX_NESTING) return NaN;
  else if (token === Token.Name) value = valueOfName(reader, attempt, depth + 1);
  else if (token === Token.Minus) {
    advance(reader);
    value = -numberAbove(reader, attempt, Level.Sign, depth + 1);
  } else value = inBrackets(reader, attempt, depth + 1);

  while (typeof value === 'number' && value === value) {
    const level = LEVEL_OF_TOKEN[reader.token];
    if (level <= floor) return value;
    const rule = RULE_OF_TOKEN[reader.token];
    if (!rule || reader.startsRow || depth >= MAX_NESTING) return NaN;
    advance(reader);
    const right = numberAbove(reader, attempt, level === Level.Power ? Level.Sign : level, depth + 1);
    value = right === right ? rule(value, right, attempt.env) : NaN;
  }
  return NaN;
}

/** The value of a line that is plain arithmetic. For any other line, the reader is left where it was. */
export function valueOfPlainLine(reader: Reader, context: Context, angleUnit: AngleUnit): number | undefined {
  const { start } = reader;
  let value: number;
  try {
    value = numberAbove(reader, { context, env: rehearsalIn(angleUnit) }, Level.None, 0);
  } catch {
    value = NaN;
  }
  if (value === value && reader.token === Token.End) return value;
  if (reader.start !== start) moveTo(reader, start);
  return undefined;
}
