import type { Work } from '../../core/work';
import { addModulo, greatestCommonDivisor, multiplyModulo, powerModulo } from './modular';

const SMALL_PRIMES = [2, 3, 5, 7, 11, 13, 17, 19, 23];
/** The least composite number that passes the test to every base up to the same place in SMALL_PRIMES. */
const FIRST_IMPOSTORS = [
  2047,
  1373653,
  25326001,
  3215031751,
  2152302898747,
  3474749660383,
  341550071728321,
  341550071728321,
  Infinity,
];
/** Rho steps between two greatest common divisors. */
const BATCH = 128;
const FUEL_PER_STEP = 12;

/** The most fuel that `isPrime` uses: a few units for each bit, for each base. */
export function primalityFuel(n: number): number {
  return n < FIRST_IMPOSTORS[1] ? 40 : 3000;
}

function passesTest(n: number, base: number): boolean {
  let odd = n - 1;
  let squarings = 0;
  for (; odd % 2 === 0; odd /= 2) squarings++;
  let x = powerModulo(base, odd, n);
  if (x === 1) return true;
  while (x !== n - 1 && --squarings > 0) x = multiplyModulo(x, x, n);
  return x === n - 1;
}

/** Miller and Rabin's test, with enough bases to be certain below 2^53. */
export function isPrime(n: number): boolean {
  if (n < 2) return false;
  for (let at = 0; at < SMALL_PRIMES.length; at++) {
    if (n % SMALL_PRIMES[at] === 0) return n === SMALL_PRIMES[at];
  }
  for (let at = 0; passesTest(n, SMALL_PRIMES[at]); at++) {
    if (n < FIRST_IMPOSTORS[at]) return true;
  }
  return false;
}

/** The sequence x → x² + shift modulo n, compared with one earlier member of it. */
interface Walk {
  readonly n: number;
  readonly shift: number;
  x: number;
  anchor: number;
}

/** Takes some steps, and gives what their distances from the anchor have in common with n. */
function advance(walk: Walk, steps: number): number {
  const { n, shift, anchor } = walk;
  let x = walk.x;
  let product = 1;
  for (let step = 0; step < steps; step++) {
    x = addModulo(multiplyModulo(x, x, n), shift, n);
    product = multiplyModulo(product, x > anchor ? x - anchor : anchor - x, n);
  }
  walk.x = x;
  return greatestCommonDivisor(n, product);
}

/** A proper divisor of a composite n, by Pollard's rho with Brent's doubling laps. */
function* findDivisor(n: number): Work<number> {
  const small = SMALL_PRIMES.find((prime) => n % prime === 0);
  if (small) return small;
  // A walk that closes modulo every factor at once gives n itself; another shift then starts afresh.
  for (let shift = 1; ; shift++) {
    const walk: Walk = { n, shift, x: 2, anchor: 2 };
    let divisor = 1;
    for (let lap = 1; divisor === 1; lap *= 2) {
      walk.anchor = walk.x;
      const steps = Math.min(lap, BATCH);
      for (let taken = 0; taken < lap && divisor === 1; taken += steps) {
        divisor = advance(walk, steps);
        yield steps * FUEL_PER_STEP;
      }
    }
    if (divisor !== n) return divisor;
  }
}

/** The prime factors of a whole number from 1 up to 2^53, ascending, with repeats. */
export function* primeFactors(n: number): Work<number[]> {
  const primes: number[] = [];
  const pending = n > 1 ? [n] : [];
  for (let next = pending.pop(); next !== undefined; next = pending.pop()) {
    if (isPrime(next)) {
      primes.push(next);
    } else {
      const divisor = yield* findDivisor(next);
      pending.push(divisor, next / divisor);
    }
    yield primalityFuel(next);
  }
  return primes.sort((a, b) => a - b);
}
