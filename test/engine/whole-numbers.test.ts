import * as fc from 'fast-check';

import { errorOf, textOf, valueOf } from '../support/engine';

function hasNoDivisor(n: number) {
  for (let divisor = 2; divisor * divisor <= n; divisor++) if (n % divisor === 0) return false;
  return n > 1;
}

test.each([
  ['gcd(-45, 75, 120)', 15],
  ['gcd([45, 75, 120])', 15],
  ['gcd([45, 70], 10)', [5, 10]],
  ['gcd(0.57*100, 19)', 19],
  ['gcd(seq(6k, k, 2, 50000))', 6],
  ['lcm(4, 6, 10)', 60],
  ['lcm(0, 5)', 0],
  ['sum(isprime(k), k, -5, 10000)', 1229],
  ['isprime([25326001, 2152302898747, 341550071728321])', [0, 0, 0]],
  ['isprime([2^31 - 1, 999999999999989, 2^53 - 111])', [1, 1, 1]],
  ['factor(1)', []],
  ['factor(94906247*94906249)', [94906247, 94906249]],
  ['factor(94906249^2)', [94906249, 94906249]],
  ['factor(2^53 - 1)', [6361, 69431, 20394401]],
])('%s is %p', async (line, value) => expect(await valueOf(line)).toEqual(value));

test('lcm stays right after it passes 2^53', async () =>
  expect(await textOf('lcm(seq(k, k, 1, 100))', { digits: 13 })).toBe('6.972037522971e40'));

test('factor gives ascending primes whose product is the number', () =>
  fc.assert(
    fc.asyncProperty(fc.integer({ min: 2, max: 1e11 }), async (n) => {
      const primes = (await valueOf(`factor(${n})`)) as number[];
      expect(primes.reduce((product, prime) => product * prime)).toBe(n);
      expect(primes).toEqual(primes.filter(hasNoDivisor).sort((a, b) => a - b));
    }),
    { seed: 3, numRuns: 200 },
  ));

test.each([
  ['isprime(2^61 - 1)', /below 2\^53/],
  ['factor(2^53 + 1)', /below 2\^53/],
  ['gcd(3^40, 3)', /below 2\^53/],
  ['lcm(2.5, 5)', /whole number/],
  ['factor(0)', /1 or more/],
])('%s is refused', async (line, message) => expect((await errorOf(line)).message).toMatch(message));
