import type { Work } from '../../core/work';

// The QR iteration for a real symmetric matrix, which stays tridiagonal and so is several times quicker.
// Every reflection and rotation is also applied to the rows of `basis`, which end as the eigenvectors.

type Grid = readonly number[][];

export interface SymmetricPair {
  readonly value: number;
  readonly vector: number[];
}

const { abs, sqrt } = Math;

/** Householder's reflection of `a` that clears row `at` beyond its superdiagonal, whose entry it gives. */
function reduceRow(a: Grid, at: number): number {
  const size = a.length;
  const start = at + 1;
  const v = a[at];
  let squares = 0;
  for (let col = start; col < size; col++) squares += v[col] * v[col];
  const length = v[start] < 0 ? -sqrt(squares) : sqrt(squares);
  v[start] += length;
  // The row is left holding v, scaled so that the reflection is I − v·vᵀ.
  const scale = squares < 1e-200 ? 0 : 1 / sqrt(length * v[start]);
  for (let col = start; col < size; col++) v[col] *= scale;
  const w = v.slice();
  let half = 0;
  for (let row = start; row < size; row++) half += ((w[row] = dotFrom(a[row], v, start)) * v[row]) / 2;
  for (let row = start; row < size; row++) w[row] -= half * v[row];
  for (let row = start; row < size; row++) {
    const target = a[row];
    const vPart = v[row];
    const wPart = w[row];
    for (let col = start; col < size; col++) target[col] -= vPart * w[col] + wPart * v[col];
  }
  return -length;
}

function dotFrom(a: readonly number[], b: readonly number[], from: number): number {
  let sum = 0;
  for (let at = from, end = a.length; at < end; at++) sum += a[at] * b[at];
  return sum;
}

/** An axis after all the reflections that `reduceRow` left in `a`. */
function reflectedAxis(a: Grid, axis: number): number[] {
  const size = a.length;
  const x = new Array<number>(size).fill(0);
  x[axis] = 1;
  for (let at = axis - 1; at >= 0; at--) {
    const v = a[at];
    const along = dotFrom(x, v, at + 1);
    for (let col = at + 1; col < size; col++) x[col] -= along * v[col];
  }
  return x;
}

/** One QR step on rows `low` to `high`, with Wilkinson's shift. `links[k]` joins rows k and k + 1. */
function sweep(diagonal: number[], links: number[], basis: Grid, low: number, high: number): void {
  const half = (diagonal[high - 1] - diagonal[high]) / 2;
  const coupling = links[high - 1] * links[high - 1];
  const root = sqrt(half * half + coupling);
  let x = diagonal[low] - diagonal[high] + coupling / (half < 0 ? half - root : half + root);
  let bulge = links[low];
  for (let at = low; at < high; at++) {
    const next = at + 1;
    const length = sqrt(x * x + bulge * bulge);
    const cos = x / length;
    const sin = bulge / length;
    const turn = sin * (diagonal[next] - diagonal[at]) + 2 * cos * links[at];
    if (at > low) links[at - 1] = length;
    diagonal[at] += sin * turn;
    diagonal[next] -= sin * turn;
    x = links[at] = cos * turn - links[at];
    bulge = sin * links[next];
    links[next] *= cos;
    const upper = basis[at];
    const lower = basis[next];
    for (let col = upper.length - 1; col >= 0; col--) {
      const a = upper[col];
      const b = lower[col];
      upper[col] = cos * a + sin * b;
      lower[col] = cos * b - sin * a;
    }
  }
}

/** Sweeps until row `high` splits off. With Wilkinson's shift it always does, in about two. */
function splitOff(diagonal: number[], links: number[], basis: Grid, high: number): void {
  for (;;) {
    let low = high;
    while (low > 0 && abs(links[low - 1]) > Number.EPSILON / 2) low--;
    if (low === high) return;
    sweep(diagonal, links, basis, low, high);
  }
}

/** Ascending, for entries of at most 1. It uses up `a`; without `withVectors` each vector is empty. */
export function* symmetricPairs(a: Grid, withVectors: boolean): Work<SymmetricPair[]> {
  const size = a.length;
  const links = a.map((_, at) => (at < size - 1 ? reduceRow(a, at) : 0));
  const diagonal = a.map((row, at) => row[at]);
  const basis = a.map((_, axis) => (withVectors ? reflectedAxis(a, axis) : []));
  yield size ** 3;
  for (let high = size - 1; high > 0; high--) {
    splitOff(diagonal, links, basis, high);
    if (high % 8 === 1) yield 32 * size * high;
  }
  return diagonal.map((value, at) => ({ value, vector: basis[at] })).sort((p, q) => p.value - q.value);
}
