import type { Environment } from '../core/settings';
import type { Answer, Complex, Scalar, Value } from '../core/value';
import type { Sampler, Work } from '../core/work';

/** The least and the most arguments. The evaluator checks the count, so a word needn't. */
export type Arity = readonly [least: number, most: number];

/** A function of one number. The evaluator maps it over lists and matrices. */
export interface ScalarWord {
  readonly kind: 'scalar';
  readonly name: string;
  readonly real: (x: number, env: Environment) => Scalar;
  /** Agrees with `real` (in radians, if angular) wherever the size of its value is between 1e-9 and 1e9. */
  readonly native?: (x: number) => number;
  /** Without this, a complex argument is refused. */
  readonly complex?: (z: Complex, env: Environment) => Scalar;
  /** It follows the angle unit, so calculus over it in degree mode is warned. */
  readonly angular?: boolean;
}

/** A word that always ends well within a frame, so it can run inside a closure. */
export interface PlainWord {
  readonly kind: 'plain';
  readonly name: string;
  readonly arity: Arity;
  /** `args` may be reused after the call: copy it to keep it. */
  readonly run: (args: readonly Value[], env: Environment) => Value;
  /** Called only when the details are shown or picked, so a loop over the word doesn't pay for them. */
  readonly details?: (args: readonly Value[], env: Environment) => Answer['details'];
  /** The evaluator maps it over arguments that are lists or matrices, so `run` sees only scalars. */
  readonly maps?: boolean;
  /** Stands in for that mapping where the first argument is a list and each of the others is one number. */
  readonly overList?: (args: readonly Value[], env: Environment) => Work<Value>;
  /** It gives one number whatever its arguments, so what is done with the result can stay in a closure. */
  readonly givesScalar?: boolean;
  readonly angular?: boolean;
  /** Equal arguments may give different values, so calls are neither folded nor remembered. */
  readonly random?: boolean;
}

/** A word whose time grows with its arguments, so it runs in slices. */
export interface SlicedWord {
  readonly kind: 'sliced';
  readonly name: string;
  readonly arity: Arity;
  readonly run: (args: readonly Value[], env: Environment) => Work<Answer>;
  /** Stands in for `run` where every argument is one number, as in `max(x, 0)`. It gives one number. */
  readonly quick?: PlainWord['run'];
  /** With two or more arguments, the evaluator maps `quick` over those that are lists or matrices. */
  readonly maps?: boolean;
  /** `run` gives one number whatever its arguments. */
  readonly givesScalar?: boolean;
}

/** `name(expression, unknown, …)`: a method that samples the expression. */
export interface SamplingWord {
  readonly kind: 'sampling';
  readonly name: string;
  /** Counts the expression and the unknown too. */
  readonly arity: Arity;
  /** `args` are those after the unknown. `usesUnknown` is false for an expression such as `0`. */
  readonly run: (args: readonly Value[], env: Environment, usesUnknown: () => boolean) => Sampler<Answer>;
  /** `left = right` is sampled as left − right. */
  readonly takesEquation?: boolean;
  /** Warn when the expression uses an angular word in degree mode. */
  readonly warnsInDegrees?: boolean;
}

export type Word = ScalarWord | PlainWord | SlicedWord | SamplingWord;
