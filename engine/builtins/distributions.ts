import { nearestWhole } from '../core/noise';
import type { Environment } from '../core/settings';
import type { List, Value } from '../core/value';
import { OVERFLOW } from '../core/warnings';
import type { Work } from '../core/work';
import { chiSquareDensity, chiSquareQuantile, chiSquareTails } from '../numerics/distributions/chi-square';
import { binomialMass, binomialTails, poissonMass, poissonTails } from '../numerics/distributions/counts';
import { fisherDensity, fisherQuantile, fisherTails } from '../numerics/distributions/fisher';
import { normalDensity, normalQuantile, normalTails } from '../numerics/distributions/normal';
import { studentDensity, studentQuantile, studentTails } from '../numerics/distributions/student';
import type { Tails } from '../numerics/special/tails';
import { inStrides } from '../numerics/strides';
import { finiteArgument, realArgument } from './arguments';
import { roundDown } from './arithmetic/rounding';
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
const DENSITY_EFFORT = 0.5;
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

/** What a word gives at one point. */
type Rule = (x: number, first: number, second: number, env: Environment) => number;

function pointArgument(value: Value): number {
  return realArgument(value, 'The first argument');
}

/** A word that checks its arguments, then applies a rule that costs as much as finding the tails `effort` times. */
function wordFor(family: Family, suffix: string, rule: Rule, effort: number): PlainWord {
  const { stem, arity, first, second, slows } = family;
  const fuelFor = (a: number): number =>
    effort * TAILS_FUEL * (slows && a > 1000 ? Math.min(Math.cbrt(a), 1000) : 1);

  function run(args: readonly Value[], env: Environment): number {
    const x = pointArgument(args[0]);
    const a = first(args[1]);
    const b = second ? second(args[2]) : 0;
    env.spend(fuelFor(a));
    return rule(x, a, b, env);
  }

  function* overList(args: readonly Value[], env: Environment): Work<Value> {
    const cells = (args[0] as List).concat();
    const a = first(args[1]);
    const b = second ? second(args[2]) : 0;
    const fill = (start: number, end: number): void => {
      for (let at = start; at < end; at++) {
        const x = cells[at];
        cells[at] = rule(typeof x === 'number' ? x : pointArgument(x), a, b, env);
      }
    };
    yield* inStrides(cells.length, fill, fuelFor(a));
    return cells;
  }

  return { kind: 'plain', name: stem + suffix, arity, maps: true, run, overList };
}

function wordsOf(family: Family): PlainWord[] {
  const { density, tails, quantile } = family;
  const pdf = wordFor(family, 'pdf', (x, a, b) => (x === x ? density(x, a, b) : NaN), DENSITY_EFFORT);
  const lower = wordFor(family, 'cdf', (x, a, b) => (x === x ? tails(x, a, b).lower : NaN), 1);
  const upper = wordFor(family, 'cdf', (x, a, b) => (x === x ? tails(x, a, b).upper : NaN), 1);
  const cdf: PlainWord = { ...lower, details: (args, env) => ({ upper: upper.run(args, env) }) };
  if (!quantile) return [pdf, cdf];

  const invert: Rule = (given, a, b, env) => {
    const p = probabilityArgument(given, 'The probability');
    const x = quantile(p, a, b);
    if (x - x !== 0 && p > 0 && p < 1) env.warn(OVERFLOW);
    return x;
  };
  return [pdf, cdf, wordFor(family, 'inv', invert, SEARCH_STEPS)];
}

export const DISTRIBUTION_WORDS: readonly Word[] = FAMILIES.flatMap(wordsOf);
