import { MAX_LINE_LENGTH } from '../core/limits';
import { Refusal } from '../core/refusal';
import type { Unit } from '../numerics/units/table';
import { Token } from './tokens';

/** What the parser must know of names, since `x(x + 1)` is a product and `f(x + 1)` a call. */
export interface Vocabulary {
  kindOf(name: string): 'value' | 'function' | undefined;
  /** Whether, in a call with this many arguments, the second names an index or an unknown. */
  binds(name: string, argumentCount: number): boolean;
  isDisplayForm(name: string): boolean;
  hasAns(): boolean;
}

/**
 * What changes the reading of text that stands before it: the `k` of `sum(k(k + 1), k, 1, 9)` and the `to cm`
 * of `5 ft + 3 in to cm`. A first pass notes these, by where that text starts, and a second pass uses them.
 */
export type Hindsight = { readonly index: string } | 'units';

/** The state of scanning and parsing one text. */
export class Reader {
  readonly text: string;
  readonly vocabulary: Vocabulary;
  /** No definition starts after this position. */
  readonly lastEquals: number;
  /** The readings taken where there were two. */
  readonly warnings: string[] = [];

  token: Token = Token.End;
  start = 0;
  end = 0;
  /** The token's value, if it is a number or a superscript. */
  number = 0;
  /** The token's text, if it is a name, a keyword or a member. */
  word = '';
  unit: Unit | undefined = undefined;
  previousEnd = 0;
  /** A new line, outside all brackets, comes before the token. */
  startsRow = false;

  brackets = 0;
  nesting = 0;
  /** A single `=` compares here. */
  equalsCompares = false;
  /** The count of open brackets at which a term ends in a unit, or -1. */
  unitsAt = -1;
  /** The parameters and indices in scope. */
  bound: readonly string[] = [];
  /** Every name read as a function so far, in case it turns out to be an index. */
  takenForFunctions: string[] = [];
  /** A mistake that stands unless hindsight clears it. */
  suspicion: Refusal | undefined = undefined;
  hindsight: Map<number, Hindsight> | undefined = undefined;
  /** The closing brackets that the end of the text stood in for. */
  unclosed = '';

  constructor(text: string, vocabulary: Vocabulary) {
    if (text.length > MAX_LINE_LENGTH) {
      throw new Refusal('limit', 'A line holds at most 50,000 characters', {
        hint: 'Save long data as a dataset and use its name.',
        span: { start: MAX_LINE_LENGTH, end: text.length },
      });
    }
    this.text = text;
    this.vocabulary = vocabulary;
    this.lastEquals = text.lastIndexOf('=');
  }
}

export function kindOfName(reader: Reader, name: string): ReturnType<Vocabulary['kindOf']> {
  return reader.bound.length > 0 && reader.bound.includes(name) ? 'value' : reader.vocabulary.kindOf(name);
}

export function noteInHindsight(reader: Reader, start: number, lesson: Hindsight): void {
  (reader.hindsight ??= new Map()).set(start, lesson);
}
