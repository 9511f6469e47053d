import type { Answer, Scalar, Value } from './value';

/**
 * Work that may be long. It yields the fuel it has used since it last yielded, one unit being about one
 * pass of a simple loop, and the driver may pause it there to let a frame draw.
 */
export type Work<Result> = Generator<number, Result, void>;

export function isWork(result: Value | Work<Value>): result is Work<Value> {
  return typeof result === 'object' && 'next' in result;
}

/** The most fuel to use between two yields: about a millisecond on a phone. */
export const STRIDE = 4096;

/** A method that yields each x it wants and is sent f(x): NaN where f has no real value. */
export type Sampler<Result> = Generator<number, Result, number>;

/** Takes a series term by term. It isn't a generator, because a million resumptions would be slow. */
export interface SeriesAccumulator {
  /** True once no more terms are wanted. */
  add(term: Scalar): boolean;
  /** Where present, a quicker way to add `term()` for each `index.v` from `first` to `last`. */
  addRange?(term: () => Scalar, index: { v: unknown }, first: number, last: number): void;
  /** The total, or a refusal where the terms haven't converged. `overflowed`: a part of some term did. */
  finish(overflowed?: boolean): Answer;
}

/** Runs work to its end without pausing, for inputs known to be small. */
export function runToEnd<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}
