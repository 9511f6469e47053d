import { MAX_LINE_LENGTH } from '../core/limits';
import { Refusal } from '../core/refusal';
import type { Value } from '../core/value';
import { Level, Token } from './tokens';

/** What the parser must know of names, since `x(x + 1)` is a product and `f(x + 1)` a call. */
export interface Vocabulary {
  kindOf(name: string): 'value' | 'function' | undefined;
  /** Whether, in a call with this many arguments, the second names an index or an unknown. */
  binds(name: string, argumentCount: number): boolean;
  readonly displayForms: { has(name: string): boolean };
  readonly ans: Value | undefined;
}

/**
 * What changes the reading of text that stands before it: the `k` of `sum(k(k + 1), k, 1, 9)` and the `to cm`
 * of `5 ft + 3 in to cm`. A first pass notes these, by where that text starts, and a second pass uses them.
 */
type Hindsight = { readonly index: string } | 'units';

/** The state of scanning and parsing one text. */
export interface Reader {
  readonly text: string;
  readonly vocabulary: Vocabulary;
  /** No definition starts after this position. */
  readonly lastEquals: number;
  /** The readings taken where there were two. */
  readonly warnings: string[];

  token: Token;
  start: number;
  end: number;
  /** The code of the character at `end`, kept because reading one is slow on Hermes. */
  following: number;
  /** The token's value, if it is a number or a superscript. */
  number: number;
  /** The token's text, if it is a name, a keyword, a member or a unit. */
  word: string;
  previousEnd: number;
  /** A new line, outside all brackets, comes before the token. */
  startsRow: boolean;
  /** How tightly the token binds, once it is known to follow an operand. */
  level: Level;

  brackets: number;
  nesting: number;
  /** A single `=` compares here. */
  equalsCompares: boolean;
  /** The count of open brackets at which a term ends in a unit, or -1. */
  unitsAt: number;
  /** The closing brackets that the end of the text stood in for. */
  unclosed: string;
  /** The parameters and indices in scope. */
  bound: readonly string[];
  /** Every name read as a function in this statement, in case it turns out to be an index. */
  takenForFunctions: string[];
  /** A mistake that stands unless hindsight clears it. */
  suspicion: Refusal | null;
  hindsight: Map<number, Hindsight> | null;
}

export function createReader(text: string, vocabulary: Vocabulary): Reader {
  if (text.length > MAX_LINE_LENGTH) {
    throw new Refusal('limit', 'A line holds at most 50,000 characters', {
      hint: 'Save long data as a dataset and use its name.',
      span: { start: MAX_LINE_LENGTH, end: text.length },
    });
  }
  return {
    start: 0,
    end: 0,
    number: 0,
    word: '',
    previousEnd: 0,
    startsRow: false,
    brackets: 0,
    nesting: 0,
    equalsCompares: false,
    unitsAt: -1,
    unclosed: '',
    suspicion: null,
    hindsight: null,
    token: Token.End,
    level: Level.None,
    following: text.charCodeAt(0),
    text,
    vocabulary,
    lastEquals: text.lastIndexOf('='),
    warnings: [],
    bound: [],
    takenForFunctions: [],
  };
}

export function kindOfName(reader: Reader, name: string): ReturnType<Vocabulary['kindOf']> {
  return reader.bound.length > 0 && reader.bound.includes(name) ? 'value' : reader.vocabulary.kindOf(name);
}

export function noteInHindsight(reader: Reader, start: number, lesson: Hindsight): void {
  (reader.hindsight ??= new Map()).set(start, lesson);
}

export function endTokenAt(reader: Reader, end: number): void {
  reader.end = end;
  reader.following = reader.text.charCodeAt(end);
}
