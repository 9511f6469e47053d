import type { Details } from './value';

/** A place in the line: from `start` up to, but not including, `end`. */
export interface Span {
  readonly start: number;
  readonly end: number;
}

export type ErrorKind =
  /** The line stops early; more typing could mend it. */
  | 'unfinished'
  | 'syntax'
  /** An unknown, reserved or taken name. */
  | 'name'
  /** The wrong count, kind or shape of arguments. */
  | 'usage'
  /** A number that a function isn't defined for. Sampling methods read this as "no value here". */
  | 'domain'
  /** A numerical method couldn't vouch for an answer. */
  | 'method'
  | 'limit'
  | 'timeout'
  | 'cancelled';

export interface EvaluationError {
  readonly kind: ErrorKind;
  /** Names the cause. */
  readonly message: string;
  /** What to try, or a near match for an unknown name. */
  readonly hint?: string;
  readonly span?: Span;
  /** What was reached before giving up, such as a series' partial result. */
  readonly details?: Details;
}

/**
 * The engine's one way to fail; `evaluate` turns it into an outcome. It isn't an `Error`, because a plot
 * can meet thousands of them and a stack trace would cost more than the sample.
 */
export class Refusal implements EvaluationError {
  readonly kind: ErrorKind;
  readonly message: string;
  readonly hint?: string;
  readonly details?: Details;
  /** Numerics don't know the line, so the evaluator fills this in. */
  span?: Span;

  constructor(
    kind: ErrorKind,
    message: string,
    more: Pick<EvaluationError, 'hint' | 'span' | 'details'> = {},
  ) {
    this.kind = kind;
    this.message = message;
    this.hint = more.hint;
    this.span = more.span;
    this.details = more.details;
  }
}
