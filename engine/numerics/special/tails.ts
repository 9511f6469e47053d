/** The probability up to a point, and beyond it. Each is right to its own last digits, however small. */
export interface Tails {
  readonly lower: number;
  readonly upper: number;
}

export const ALL_ABOVE: Tails = { lower: 0, upper: 1 };
export const ALL_BELOW: Tails = { lower: 1, upper: 0 };

/** A shape below this piles nearly all the probability at 0, so 1 − lower would lose the upper tail. */
export const TINY_SHAPE = 0.05;

export function fromLower(lower: number): Tails {
  return { lower, upper: 1 - lower };
}

export function fromUpper(upper: number): Tails {
  return { lower: 1 - upper, upper };
}

export function fromLogOfLower(logarithm: number): Tails {
  return { lower: Math.exp(logarithm), upper: 0 - Math.expm1(logarithm) };
}

export function swapped(tails: Tails): Tails {
  return { lower: tails.upper, upper: tails.lower };
}
