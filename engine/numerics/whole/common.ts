import { greatestCommonDivisor, multiplyModulo } from './modular';

const { MAX_SAFE_INTEGER } = Number;

/** Takes whole numbers from 0 up, one at a time, and gives the result so far. */
export type Fold = (n: number) => number;

export function beginCommonDivisor(): Fold {
  let divisor = 0;
  return (n) => (divisor = greatestCommonDivisor(n, divisor));
}

/** It keeps the multiple's factors, which stay exact after the multiple itself passes 2^53. */
export function beginCommonMultiple(): Fold {
  const factors: number[] = [];
  let multiple = 1;
  return (n) => {
    if (n === 0) multiple = 0;
    if (multiple === 0 || multiple === Infinity) return multiple;
    const rest =
      multiple <= MAX_SAFE_INTEGER
        ? multiple % n
        : factors.reduce((product, factor) => multiplyModulo(product, factor % n, n), 1 % n);
    if (rest === 0) return multiple;
    const missing = n / greatestCommonDivisor(n, rest);
    factors.push(missing);
    return (multiple *= missing);
  };
}
