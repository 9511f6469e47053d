import { Refusal } from '../core/refusal';
import type { Environment } from '../core/settings';
import { isList, type Answer, type Value } from '../core/value';
import type { Sampler } from '../core/work';
import { derivative } from '../numerics/derivative/derivative';
import { warnOfDoubt } from '../numerics/doubt';
import { integrate } from '../numerics/integration/integrate';
import { findRoot } from '../numerics/solver/solve';
import { finiteArgument, realArgument } from './arguments';
import type { Word } from './word';

const DEFAULT_TOLERANCE = 1e-10;

function boundArgument(value: Value, what: string): number {
  const bound = realArgument(value, what);
  if (Number.isNaN(bound)) throw new Refusal('domain', `${what} must be a number, not NaN`);
  return bound;
}

/** The bracket is two arguments or one list, in either order. */
function bracketArgument(args: readonly Value[]): [number, number] {
  if (args.length === 0) return [-Infinity, Infinity];
  const ends = args.length === 1 && isList(args[0]) ? args[0] : args;
  if (ends.length !== 2) throw new Refusal('usage', 'A bracket needs two ends');
  const [a, b] = ends.map((end) => boundArgument(end, 'Each end of the bracket'));
  return a < b ? [a, b] : [b, a];
}

function* solveWord([start, ...bracket]: readonly Value[], env: Environment): Sampler<Answer> {
  const guess = finiteArgument(start, 'The guess');
  const [lower, upper] = bracketArgument(bracket);
  if (guess < lower || guess > upper) throw new Refusal('domain', 'The guess must lie inside the bracket');
  const { x, f, error, iterations } = yield* findRoot(guess, lower, upper);
  warnOfDoubt('The root', { value: x, error }, env);
  const details = { iterations, residual: Math.abs(f) };
  // The Graph screen rounds a root by its `error`, which isn't enumerable, so nothing lists it.
  return { value: x, details: Object.defineProperty(details, 'error', { value: error }) };
}

function* integrateWord(
  args: readonly Value[],
  env: Environment,
  usesUnknown: () => boolean,
): Sampler<Answer> {
  const from = boundArgument(args[0], 'The lower bound');
  const to = boundArgument(args[1], 'The upper bound');
  const tolerance = realArgument(args[2] ?? DEFAULT_TOLERANCE, 'The tolerance');
  if (!(tolerance > 0 && tolerance < 1))
    throw new Refusal('domain', 'The tolerance must be above 0 and below 1');
  if (from === to) return { value: 0, details: { error: 0, evaluations: 0 } };
  const { value, error, evaluations, blank } = yield* integrate(
    Math.min(from, to),
    Math.max(from, to),
    tolerance,
  );
  warnOfDoubt('The integral', { value, error }, env, tolerance);
  if (blank && usesUnknown())
    env.warn('The integrand was 0 at every sample. If it has a narrow peak, try bounds around that');
  return { value: from < to ? value : 0 - value, details: { error, evaluations } };
}

function* diffWord([at]: readonly Value[], env: Environment): Sampler<Answer> {
  const slope = yield* derivative(finiteArgument(at, 'The point'));
  warnOfDoubt('The derivative', slope, env);
  return { value: slope.value };
}

export const CALCULUS_WORDS: readonly Word[] = [
  { kind: 'sampling', name: 'solve', arity: [3, 5], run: solveWord, takesEquation: true },
  { kind: 'sampling', name: 'integrate', arity: [4, 5], run: integrateWord, warnsInDegrees: true },
  { kind: 'sampling', name: 'diff', arity: [3, 3], run: diffWord, warnsInDegrees: true },
];
