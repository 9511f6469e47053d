import { productError } from '../real/error-free';

const { floor } = Math;

export function greatestCommonDivisor(a: number, b: number): number {
  while (b !== 0) {
    const rest = a % b;
    a = b;
    b = rest;
  }
  return a;
}

/** a + b modulo n, for a and b below n, with no intermediate past n. */
export function addModulo(a: number, b: number, n: number): number {
  return a >= n - b ? a - (n - b) : a + b;
}

/** Brings a whole number within a few n of zero into 0…n − 1; each step is exact. */
function reduce(x: number, n: number): number {
  if (x > 9e15 || x < -9e15) x %= n;
  while (x < 0) x += n;
  while (x >= n) x -= n;
  return x;
}

/** a × b modulo n, exactly, for a and b below n below 2^53. */
export function multiplyModulo(a: number, b: number, n: number): number {
  const product = a * b;
  if (product < 9e15) return product % n;
  const quotient = floor(product / n);
  const multiple = quotient * n;
  const roundings = productError(a, b) - productError(quotient, n);
  return addModulo(reduce(product - multiple, n), reduce(roundings, n), n);
}

export function powerModulo(base: number, exponent: number, n: number): number {
  let result = 1;
  for (let rest = exponent, square = base; rest > 0; square = multiplyModulo(square, square, n)) {
    const half = floor(rest / 2);
    if (rest !== 2 * half) result = multiplyModulo(result, square, n);
    rest = half;
  }
  return result;
}
