import { Refusal } from '../../core/refusal';
import { complex, imaginaryPart, realPart, type Scalar } from '../../core/value';
import { STRIDE, type Work } from '../../core/work';

// Francis's double-shift QR iteration on a real Hessenberg matrix `h`. It works on the block from row
// `low` to row `high`, until a 1×1 or 2×2 corner splits off and gives its eigenvalues.

type Grid = readonly number[][];

const { abs, sqrt } = Math;
const MAX_SWEEPS = 300;
const EXCEPTIONAL_EVERY = 10;

/** Where the block that ends at `high` starts: just under the last negligible subdiagonal entry. */
function blockStart(h: Grid, high: number, tolerance: number): number {
  for (let row = high; row > 0; row--) {
    const here = h[row];
    const link = here[row - 1];
    const before = h[row - 1][row - 1];
    const after = here[row];
    // Entries are at most near 1. The last term lets a block with a zero diagonal split.
    if (link * link <= tolerance * tolerance * (before * before + after * after + 1e-32)) {
      here[row - 1] = 0;
      return row;
    }
  }
  return 0;
}

/** The eigenvalues of the 2×2 corner; the first is the nearer to its last entry, which is Wilkinson's shift. */
function cornerEigenvalues(h: Grid, high: number): Scalar[] {
  const first = h[high - 1][high - 1];
  const last = h[high][high];
  const coupling = h[high - 1][high] * h[high][high - 1];
  const half = (first - last) / 2;
  const discriminant = half * half + coupling;
  const root = sqrt(abs(discriminant));
  if (discriminant < 0) return [complex(last + half, root), complex(last + half, -root)];
  const move = coupling === 0 ? 0 : coupling / (half < 0 ? half - root : half + root);
  return [last - move, first + move];
}

/** A shift unrelated to the corner, to break the cycle that a permutation matrix falls into. */
function exceptionalShift(h: Grid, high: number, sweeps: number): Scalar {
  const size = abs(h[high][high - 1]) + abs(h[high - 1][high - 2]);
  return complex(h[high][high] + size * Math.cos(sweeps), size * Math.sin(sweeps));
}

/** Reflects (x, y, z) onto its first axis, in the rows and then the columns that start at `at`. */
function reflect(h: Grid, low: number, high: number, at: number, x: number, y: number, z: number): void {
  const length = x < 0 ? -sqrt(x * x + y * y + z * z) : sqrt(x * x + y * y + z * z);
  if (length === 0) return;
  const head = x + length;
  const u1 = head / length;
  const u2 = y / length;
  const u3 = z / length;
  const v2 = y / head;
  const v3 = z / head;
  // At the block's end z is 0, so whatever stands in as the third row or column is left as it is.
  const third = at + 2 > high ? at + 1 : at + 2;
  const row1 = h[at];
  const row2 = h[at + 1];
  const row3 = h[third];
  if (at > low) {
    row1[at - 1] = -length;
    row2[at - 1] = row3[at - 1] = 0;
  }
  for (let col = at; col <= high; col++) {
    const a = row1[col];
    const b = row2[col];
    const c = row3[col];
    const along = a + v2 * b + v3 * c;
    row3[col] = c - along * u3;
    row2[col] = b - along * u2;
    row1[col] = a - along * u1;
  }
  for (let index = low, end = third < high ? third + 1 : high, second = at + 1; index <= end; index++) {
    const row = h[index];
    const a = row[at];
    const b = row[second];
    const c = row[third];
    const along = a + v2 * b + v3 * c;
    row[third] = c - along * u3;
    row[second] = b - along * u2;
    row[at] = a - along * u1;
  }
}

/** Two QR steps at once, shifted by `shift` and its conjugate: makes a bulge and chases it down the block. */
function sweep(h: Grid, low: number, high: number, shift: Scalar): void {
  const re = realPart(shift);
  const im = imaginaryPart(shift);
  const offset = h[low][low] - re;
  const link = h[low + 1][low];
  const x = offset * offset + im * im + h[low][low + 1] * link;
  const y = link * (offset + (h[low + 1][low + 1] - re));
  reflect(h, low, high, low, x, y, link * h[low + 2][low + 1]);
  for (let at = low + 1; at < high; at++)
    reflect(h, low, high, at, h[at][at - 1], h[at + 1][at - 1], at + 1 < high ? h[at + 2][at - 1] : 0);
}

/** Takes one step with the rows still unsolved: a sweep, or else (giving true) a corner's eigenvalues. */
function advance(h: Grid, values: Scalar[], sweeps: number): boolean {
  const high = h.length - 1 - values.length;
  // Between equal eigenvalues a link can stall just above rounding, so patience wears thin.
  const low = blockStart(h, high, Number.EPSILON * (1 + sweeps / EXCEPTIONAL_EVERY));
  if (low === high) values.push(h[high][high]);
  else if (low === high - 1) values.push(...cornerEigenvalues(h, high));
  else if (sweeps % EXCEPTIONAL_EVERY === 0) sweep(h, low, high, exceptionalShift(h, high, sweeps));
  else sweep(h, low, high, cornerEigenvalues(h, high)[0]);
  return low >= high - 1;
}

export function* hessenbergEigenvalues(h: Grid): Work<Scalar[]> {
  const values: Scalar[] = [];
  let fuel = 0;
  for (let sweeps = 1; values.length < h.length; sweeps++) {
    if (advance(h, values, sweeps)) sweeps = 0;
    if (sweeps > MAX_SWEEPS) throw new Refusal('method', "No convergence: the eigenvalues didn't settle");
    fuel += 3 * (h.length - values.length) ** 2;
    if (fuel < STRIDE) continue;
    yield fuel;
    fuel = 0;
  }
  yield fuel;
  return values;
}
