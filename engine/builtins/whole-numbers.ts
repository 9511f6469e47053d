import { Refusal } from '../core/refusal';
import type { Environment } from '../core/settings';
import { isList, type Answer, type Scalar, type Value } from '../core/value';
import type { Work } from '../core/work';
import { greatestCommonDivisor, multiplyModulo } from '../numerics/whole/modular';
import { isPrime, primalityFuel, primeFactors } from '../numerics/whole/primes';
import { wholeArgument } from './arguments';
import { modulo } from './arithmetic/modulo';
import { checked } from './arithmetic/warnings';
import { mapArguments } from './mapping';
import type { PlainWord, Word } from './word';

const { isSafeInteger } = Number;

/** A whole number whose last digit is known. Even 2^53 isn't one: 2^53 + 1 rounds to it. */
export function exactWholeArgument(value: Value, what: string): number {
  const whole = isSafeInteger(value) ? (value as number) : wholeArgument(value, what);
  if (isSafeInteger(whole)) return whole;
  throw new Refusal('domain', `${what} must be below 2^53 (about 9e15) in size`, {
    hint: 'Larger whole numbers lose their last digits.',
  });
}

function commonDivisor(numbers: readonly number[]): number {
  return numbers.reduce(greatestCommonDivisor);
}

/** Kept as a list of factors, so that it stays right to 15 digits after it passes 2^53. */
function commonMultiple(numbers: readonly number[]): number {
  if (numbers.includes(0)) return 0;
  const factors: number[] = [];
  let multiple = 1;
  for (let at = 0; at < numbers.length && multiple < Infinity; at++) {
    const n = numbers[at];
    const rest = isSafeInteger(multiple)
      ? multiple % n
      : factors.reduce((product, factor) => multiplyModulo(product, factor % n, n), 1 % n);
    if (rest === 0) continue;
    factors.push(n / greatestCommonDivisor(n, rest));
    multiple *= factors[factors.length - 1];
  }
  return multiple;
}

/** Takes loose arguments or one list; a list beside other arguments is mapped over. */
function combining(name: string, combine: (numbers: readonly number[]) => number): PlainWord {
  const what = `Each number in ${name}`;
  const run = (values: readonly Value[], env: Environment): Scalar => {
    if (values.length === 0) throw new Refusal('domain', `The list in ${name} is empty`);
    env.spend(8 * values.length);
    return checked(combine(values.map((value) => Math.abs(exactWholeArgument(value, what)))), env, 0);
  };
  return {
    kind: 'plain',
    name,
    arity: [1, Infinity],
    run: (args, env) =>
      args.length === 1 && isList(args[0]) ? run(args[0], env) : mapArguments(args, run, env),
  };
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
  combining('gcd', commonDivisor),
  combining('lcm', commonMultiple),
  {
    kind: 'plain',
    name: 'mod',
    arity: [2, 2],
    maps: true,
    run: (args, env) => modulo(args[0] as Scalar, args[1] as Scalar, env),
  },
  { kind: 'scalar', name: 'isprime', real: primality },
  { kind: 'sliced', name: 'factor', arity: [1, 1], run: factor },
];
