import { imaginaryPart, realPart } from '@/engine';

export const literal = (rows) => JSON.stringify(rows);

export const square = (size, cellAt) =>
  Array.from({ length: size }, (_, row) => Array.from({ length: size }, (_cell, col) => cellAt(row, col)));

export const gap = (a, b) => Math.hypot(realPart(a) - realPart(b), imaginaryPart(a) - imaginaryPart(b));

/** Each number is within `tolerance` of its own size, so an expected 0 must be exact. */
export function expectNumbers(actual, expected, tolerance = 1e-13) {
  const snapped = actual.map((number, at) =>
    gap(number, expected[at] ?? NaN) <= tolerance * gap(expected[at] ?? NaN, 0) ? expected[at] : number,
  );
  expect(snapped).toEqual(expected);
}
