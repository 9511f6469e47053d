export const MAX_ITERATIONS = 100;
/** A move this small, relative to x, ends a search. The residual, which depends on units, never does. */
export const SMALLEST_MOVE = 1e-14;

export interface Point {
  readonly x: number;
  readonly f: number;
}

/** Two points between which f changes sign. */
export type Crossing = readonly [Point, Point];

export interface Problem {
  readonly guess: number;
  readonly lower: number;
  readonly upper: number;
  /** Used so far, by every attempt together. */
  iterations: number;
}

export function scaleOf(x: number): number {
  return Math.abs(x) || 1;
}

export function confine(x: number, { lower, upper }: Problem): number {
  return x < lower ? lower : x > upper ? upper : x;
}

export function crosses(a: Point, b: Point): boolean {
  return (a.f < 0 && b.f > 0) || (a.f > 0 && b.f < 0);
}

export function isCloser(a: Point, b: Point): boolean {
  return Math.abs(a.f) < Math.abs(b.f);
}

export function neighbours(points: readonly Point[], wanted: (a: Point, b: Point) => boolean): Crossing[] {
  const pairs: Crossing[] = [];
  for (let at = 1; at < points.length; at++) {
    if (wanted(points[at - 1], points[at])) pairs.push([points[at - 1], points[at]]);
  }
  return pairs;
}
