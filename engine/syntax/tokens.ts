import { Char } from './characters';
import type { BinarySymbol, UnarySymbol } from './tree';

/** Numbered, because Hermes compares numbers much faster than strings. */
export enum Token {
  End,
  Number,
  Name,
  Unit,
  Member,
  Superscript,
  OpenRound,
  CloseRound,
  OpenSquare,
  CloseSquare,
  Comma,
  Semicolon,
  Define,
  To,
  Or,
  And,
  Not,
  Equal,
  Unequal,
  Less,
  AtMost,
  Greater,
  AtLeast,
  Plus,
  Minus,
  Times,
  Divide,
  Mod,
  Root,
  Caret,
  Factorial,
  DoubleFactorial,
  Percent,
  Degree,
}

/** How tightly an operator binds, loosest first. */
export enum Level {
  None,
  Or,
  And,
  Not,
  Comparison,
  Sum,
  Product,
  Sign,
  Power,
  Postfix,
}

export const WORD_TOKENS: ReadonlyMap<string, Token> = new Map([
  ['to', Token.To],
  ['or', Token.Or],
  ['and', Token.And],
  ['not', Token.Not],
  ['mod', Token.Mod],
]);

/** The words that not even a parameter or an index may hide. */
export const KEYWORDS: readonly string[] = ['if', 'ans', ...WORD_TOKENS.keys()];

const OPERATORS: readonly [token: Token, characters: string, level: Level, symbol?: BinarySymbol][] = [
  [Token.CloseRound, ')', Level.None],
  [Token.CloseSquare, ']', Level.None],
  [Token.Comma, ',', Level.None],
  [Token.Semicolon, ';', Level.None],
  [Token.Or, '', Level.Or],
  [Token.And, '', Level.And],
  [Token.Define, '=', Level.Comparison, '=='],
  [Token.Equal, '', Level.Comparison, '=='],
  [Token.Unequal, '≠', Level.Comparison, '!='],
  [Token.Less, '<', Level.Comparison, '<'],
  [Token.AtMost, '≤⩽', Level.Comparison, '<='],
  [Token.Greater, '>', Level.Comparison, '>'],
  [Token.AtLeast, '≥⩾', Level.Comparison, '>='],
  [Token.Plus, '+', Level.Sum, '+'],
  [Token.Minus, '-−–‐‑', Level.Sum, '-'],
  [Token.Times, '*×·⋅∙∗', Level.Product, '*'],
  [Token.Divide, '/÷∕⁄', Level.Product, '/'],
  [Token.Mod, '', Level.Product, 'mod'],
  // After an operand, the start of another one multiplies: 2x, 2(3), 2√3.
  [Token.Number, '', Level.Product],
  [Token.Name, '', Level.Product],
  [Token.OpenRound, '(', Level.Product],
  [Token.Root, '√', Level.Product],
  [Token.Caret, '^', Level.Power, '^'],
  [Token.OpenSquare, '[', Level.Postfix],
  [Token.Factorial, '!', Level.Postfix],
  [Token.DoubleFactorial, '', Level.Postfix],
  [Token.Percent, '%', Level.Postfix],
  [Token.Degree, '°º˚', Level.Postfix],
  [Token.Superscript, '', Level.Postfix],
  [Token.Member, '', Level.Postfix],
];

export const TOKEN_OF_CHARACTER = new Map<number, Token>();
/** A token's level where it follows an operand. */
export const LEVEL_OF_TOKEN = new Array<Level>(Token.Degree + 1).fill(Level.None);
export const SYMBOL_OF_TOKEN = new Array<BinarySymbol | undefined>(Token.Degree + 1).fill(undefined);

for (const [token, characters, level, symbol] of OPERATORS) {
  for (const character of characters) TOKEN_OF_CHARACTER.set(character.charCodeAt(0), token);
  LEVEL_OF_TOKEN[token] = level;
  SYMBOL_OF_TOKEN[token] = symbol;
}

/** The common part of `TOKEN_OF_CHARACTER`, which is quicker to look up. */
export const TOKEN_OF_ASCII = Array.from({ length: Char.LastAscii + 1 }, (_, code) =>
  TOKEN_OF_CHARACTER.get(code),
);

export const POSTFIX_SYMBOLS: Partial<Record<Token, UnarySymbol>> = {
  [Token.Factorial]: '!',
  [Token.DoubleFactorial]: '!!',
  [Token.Percent]: '%',
  [Token.Degree]: '°',
};
