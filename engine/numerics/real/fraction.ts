import { nearlyEqual } from '../../core/noise';

interface Fraction {
  readonly numerator: number;
  readonly denominator: number;
}

/** The first convergent of the continued fraction of `x` that equals it but for rounding. */
export function toFraction(x: number, largestDenominator: number): Fraction | undefined {
  const size = Math.abs(x);
  let numerator = Math.floor(size);
  let denominator = 1;
  let lastNumerator = 1;
  let lastDenominator = 0;
  let rest = size - numerator;
  while (denominator <= largestDenominator && numerator <= Number.MAX_SAFE_INTEGER) {
    if (nearlyEqual(numerator / denominator, size)) {
      return { numerator: x < 0 ? -numerator : numerator, denominator };
    }
    const term = Math.floor(1 / rest);
    rest = 1 / rest - term;
    const nextNumerator = term * numerator + lastNumerator;
    const nextDenominator = term * denominator + lastDenominator;
    lastNumerator = numerator;
    lastDenominator = denominator;
    numerator = nextNumerator;
    denominator = nextDenominator;
  }
  return undefined;
}
