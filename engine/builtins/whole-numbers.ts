import { Refusal } from '../core/refusal';
import type { Environment } from '../core/settings';
import { isScalar, type Answer, type Scalar, type Value } from '../core/value';
import { checked } from '../core/warnings';
import { STRIDE, type Work } from '../core/work';
import { beginCommonDivisor, beginCommonMultiple, type Fold } from '../numerics/whole/common';
import { isPrime, primalityFuel, primeFactors } from '../numerics/whole/primes';
import { wholeArgument } from './arguments';
import { cellsOf, mapArguments } from './mapping';
import type { SlicedWord, Word } from './word';

const { abs } = Math;
const { isSafeInteger } = Number;

const FUEL_PER_NUMBER = 16;

/** A whole number whose last digit is known. Even 2^53 isn't one: 2^53 + 1 rounds to it. */
export function exactWholeArgument(value: Value, what: string): number {
  const whole = isSafeInteger(value) ? (value as number) : wholeArgument(value, what);
  if (isSafeInteger(whole)) return whole;
  throw new Refusal('domain', `${what} must be below 2^53 (about 9e15) in size`, {
    hint: 'Larger whole numbers lose their last digits.',
  });
}

/** Takes loose arguments or one list; a list beside other arguments is mapped over. */
function combining(name: string, begin: () => Fold): SlicedWord {
  const what = `Each number in ${name}`;
  function feed(fold: Fold, values: readonly Value[]): number {
    let total = 0;
    for (let at = 0; at < values.length; at++) total = fold(abs(exactWholeArgument(values[at], what)));
    return total;
  }
  function quick(args: readonly Value[], env: Environment): Scalar {
    env.spend(FUEL_PER_NUMBER * args.length);
    return checked(feed(begin(), args), env, 0);
  }
  function* run(args: readonly Value[], env: Environment): Work<Answer> {
    if (args.length > 1 || isScalar(args[0])) return { value: mapArguments(args, quick, env) };
    const cells = cellsOf(args[0]);
    if (cells.length === 0) throw new Refusal('domain', `The list in ${name} is empty`);
    const fold = begin();
    let total = 0;
    for (let start = 0; start < cells.length; start += STRIDE / FUEL_PER_NUMBER) {
      total = feed(fold, cells.slice(start, start + STRIDE / FUEL_PER_NUMBER));
      yield STRIDE;
    }
    return { value: checked(total, env, 0) };
  }
  return { kind: 'sliced', name, arity: [1, Infinity], maps: true, quick, run };
}

function primality(x: number, env: Environment): number {
  const n = exactWholeArgument(x, 'The number in isprime');
  env.spend(primalityFuel(n));
  return isPrime(n) ? 1 : 0;
}

function* factor(args: readonly Value[]): Work<Answer> {
  const n = exactWholeArgument(args[0], 'The number to factor');
  if (n < 1) throw new Refusal('domain', 'The number to factor must be 1 or more');
  return { value: yield* primeFactors(n) };
}

export const WHOLE_NUMBER_WORDS: readonly Word[] = [
  combining('gcd', beginCommonDivisor),
  combining('lcm', beginCommonMultiple),
  { kind: 'scalar', name: 'isprime', real: primality },
  { kind: 'sliced', name: 'factor', arity: [1, 1], run: factor },
];
