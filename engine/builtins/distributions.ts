import { nearestWhole } from '../core/noise';
import type { Environment } from '../core/settings';
import type { Value } from '../core/value';
import { chiSquareDensity, chiSquareQuantile, chiSquareTails } from '../numerics/distributions/chi-square';
import { binomialMass, binomialTails, poissonMass, poissonTails } from '../numerics/distributions/counts';
import { fisherDensity, fisherQuantile, fisherTails } from '../numerics/distributions/fisher';
import { normalDensity, normalQuantile, normalTails } from '../numerics/distributions/normal';
import { studentDensity, studentQuantile, studentTails } from '../numerics/distributions/student';
import type { Tails } from '../numerics/special/tails';
import { finiteArgument, realArgument } from './arguments';
import { roundDown } from './arithmetic/rounding';
import { checked } from './arithmetic/warnings';
import {
  countArgument,
  nonNegativeArgument,
  positiveArgument,
  probabilityArgument,
  refuseRange,
} from './parameters';
import type { Arity, PlainWord, Word } from './word';

const DEGREES = 'The degrees of freedom';
const TAILS_FUEL = 40;
const SEARCH_STEPS = 8;

/** Takes a point and the distribution's parameters, of which there are one or two. */
type Formula<Result> = (x: number, first: number, second: number) => Result;

interface Family {
  /** Its words are this with `pdf`, `cdf` and `inv`. */
  readonly stem: string;
  readonly arity: Arity;
  /** Each checks one parameter. */
  readonly first: (value: Value) => number;
  readonly second?: (value: Value) => number;
  readonly density: Formula<number>;
  readonly tails: Formula<Tails>;
  readonly quantile?: Formula<number>;
  /** Its tails take longer, up to a point, as the first parameter grows. */
  readonly slows?: boolean;
}

/** Within this range, no product of the parameters leaves the range of doubles. */
function degrees(value: Value): number {
  const df = positiveArgument(value, DEGREES);
  return df >= 1e-50 && df <= 1e50 ? df : refuseRange(df, DEGREES, 'from 1e-50 to 1e50');
}

const FAMILIES: readonly Family[] = [
  {
    stem: 'norm',
    arity: [1, 3],
    first: (mean = 0) => finiteArgument(mean, 'The mean'),
    second: (sd = 1) => positiveArgument(sd, 'The standard deviation'),
    density: normalDensity,
    tails: normalTails,
    quantile: normalQuantile,
  },
  {
    stem: 't',
    arity: [2, 2],
    // A t table ends with a row for ∞.
    first: (df) => (typeof df === 'number' && df >= 1 ? df : degrees(df)),
    density: studentDensity,
    tails: studentTails,
    quantile: studentQuantile,
  },
  {
    stem: 'chi2',
    arity: [2, 2],
    first: degrees,
    density: chiSquareDensity,
    tails: chiSquareTails,
    quantile: chiSquareQuantile,
    slows: true,
  },
  {
    stem: 'f',
    arity: [3, 3],
    first: degrees,
    second: degrees,
    density: fisherDensity,
    tails: fisherTails,
    quantile: fisherQuantile,
    slows: true,
  },
  {
    stem: 'bino',
    arity: [3, 3],
    first: (n) => countArgument(n, 'The number of trials'),
    second: (p) => probabilityArgument(p, 'The probability of success'),
    density: (k, n, p) => binomialMass(nearestWhole(k) ?? -1, n, p),
    tails: (k, n, p) => binomialTails(roundDown(k), n, p),
    slows: true,
  },
  {
    stem: 'poiss',
    arity: [2, 2],
    first: (mean) => nonNegativeArgument(mean, 'The mean'),
    density: (k, mean) => poissonMass(nearestWhole(k) ?? -1, mean),
    tails: (k, mean) => poissonTails(roundDown(k), mean),
    slows: true,
  },
];

type Applied<Result> = (args: readonly Value[], env: Environment) => Result;

/** Checks the arguments, then applies a formula that costs as much as finding the tails `effort` times. */
function applying<Result>(
  { first, second, slows }: Family,
  formula: Formula<Result>,
  effort: number,
  atNaN: Result,
): Applied<Result> {
  const fuel = effort * TAILS_FUEL;
  return (args, env) => {
    const given = args[0];
    const x = typeof given === 'number' ? given : realArgument(given, 'The first argument');
    const a = first(args[1]);
    const b = second ? second(args[2]) : 0;
    env.spend(slows && a > 1000 ? fuel * Math.min(Math.cbrt(a), 1000) : fuel);
    return x === x ? formula(x, a, b) : atNaN;
  };
}

function wordsOf(family: Family): PlainWord[] {
  const { stem, arity, density, tails, quantile } = family;
  const shared = { kind: 'plain', arity, maps: true } as const;
  const tailsAt = applying(family, tails, 1, { lower: NaN, upper: NaN });
  const pdf: PlainWord = { ...shared, name: `${stem}pdf`, run: applying(family, density, 0, NaN) };
  const cdf: PlainWord = {
    ...shared,
    name: `${stem}cdf`,
    run: (args, env) => tailsAt(args, env).lower,
    details: (args, env) => ({ upper: tailsAt(args, env).upper }),
  };
  if (!quantile) return [pdf, cdf];

  const invert: Formula<number> = (p, a, b) => quantile(p < 1 ? p : 1, a, b);
  const quantileAt = applying(family, invert, SEARCH_STEPS, NaN);
  const inverse: Applied<Value> = (args, env) => {
    const p = probabilityArgument(args[0], 'The probability');
    const x = quantileAt(args, env);
    return p === 0 || p === 1 ? x : checked(x, env, p);
  };
  return [pdf, cdf, { ...shared, name: `${stem}inv`, run: inverse }];
}

export const DISTRIBUTION_WORDS: readonly Word[] = FAMILIES.flatMap(wordsOf);
