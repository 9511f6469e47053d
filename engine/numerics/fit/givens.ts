/** The QR factorisation of a fit's columns, with R = √D·U for a unit upper triangle U. Q isn't kept. */
export interface Triangle {
  /** The diagonal of D. */
  readonly weights: number[];
  /** Each row of U, followed by that row's share of y. */
  readonly rows: readonly number[][];
}

/** Points, seen as t = (x − centre)·xScale and y·yScale, both within ±1. The scales are powers of two. */
export interface Frame {
  readonly xs: readonly number[];
  readonly ys: readonly number[];
  readonly centre: number;
  readonly xScale: number;
  readonly yScale: number;
}

export function zeros(length: number): number[] {
  return new Array<number>(length).fill(0);
}

export function emptyTriangle(terms: number): Triangle {
  return { weights: zeros(terms), rows: Array.from({ length: terms }, () => zeros(terms + 1)) };
}

/**
 * Rotates each point's row [1, t, t², …, y] into the triangle, by Gentleman's Givens rotations, which need
 * no square roots. Taking a point at a time, it needs no room for the whole matrix and can pause anywhere.
 */
export function addPoints({ weights, rows }: Triangle, frame: Frame, from: number, to: number): void {
  const { xs, ys, centre, xScale, yScale } = frame;
  const terms = weights.length;
  const point = zeros(terms + 1);
  for (let at = from; at < to; at++) {
    const t = (xs[at] - centre) * xScale;
    for (let term = 0, power = 1; term < terms; term++, power *= t) point[term] = power;
    point[terms] = ys[at] * yScale;
    for (let term = 0, weight = 1; term < terms; term++) {
      const lead = point[term];
      const before = weights[term];
      const after = before + weight * lead * lead;
      if (after < 1e-200) continue;
      const keep = before / after;
      const take = (weight * lead) / after;
      const row = rows[term];
      weights[term] = after;
      weight *= keep;
      for (let col = term + 1; col <= terms; col++) {
        const incoming = point[col];
        const held = row[col];
        point[col] = incoming - lead * held;
        row[col] = keep * held + take * incoming;
      }
    }
  }
}

/** Solves U·c = b in place. */
function solveUpper({ rows }: Triangle, b: number[]): number[] {
  for (let row = b.length - 1; row >= 0; row--)
    for (let col = row + 1; col < b.length; col++) b[row] -= rows[row][col] * b[col];
  return b;
}

/** Solves Uᵀ·c = b in place. */
function solveLower({ rows }: Triangle, b: number[]): number[] {
  for (let row = 0; row < b.length; row++)
    for (let col = row + 1; col < b.length; col++) b[col] -= rows[row][col] * b[row];
  return b;
}

/** The least-squares coefficients, lowest power first. */
export function firstSolution(triangle: Triangle): number[] {
  return solveUpper(
    triangle,
    triangle.rows.map((row) => row[row.length - 1]),
  );
}

/** Solves Rᵀ·R·c = b, using up b. */
export function solveNormal(triangle: Triangle, b: number[]): number[] {
  return solveUpper(
    triangle,
    solveLower(triangle, b).map((part, at) => part / triangle.weights[at]),
  );
}

/** How far the sum of coefficients times `mix` moves for each unit of scatter in y. */
export function spreadOf(triangle: Triangle, mix: number[]): number {
  return Math.hypot(...solveLower(triangle, mix).map((part, at) => part / Math.sqrt(triangle.weights[at])));
}

/** The first column is all ones, so its share of y is the mean. */
export function meanOfY({ rows }: Triangle): number {
  return rows[0][rows.length];
}
