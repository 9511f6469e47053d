import { hasComplex, type List, type Matrix } from '../../core/value';
import type { Work } from '../../core/work';
import { unitScale } from '../real/error-free';
import { balance } from './balance';
import { eigenvalues, snappedToWhole } from './eigenvalues';
import { CLOSE, dropSpecks, eigenvectors, facingForward, type Eigenvectors } from './eigenvectors';
import { isHermitian, isTriangular } from './shape';
import { symmetricPairs, type SymmetricPair } from './symmetric';
import { largestSize, rowsOf, scaleVector, vectorOf } from './vector';

interface Eigensystem extends Eigenvectors {
  readonly values: List;
}

/** None is near 0 or near another, so no safeguard would change them. */
function standApart(pairs: readonly SymmetricPair[]): boolean {
  const gap = CLOSE * Math.max(-pairs[0].value, pairs[pairs.length - 1].value);
  return pairs.every(
    ({ value }, at) => Math.abs(value) > gap && (at === 0 || value - pairs[at - 1].value > gap),
  );
}

function columnOf({ vector }: SymmetricPair): List {
  const x = { re: vector, im: undefined };
  dropSpecks(x);
  return facingForward(x);
}

function* symmetricSystem(m: Matrix, withVectors: boolean): Work<Eigensystem | undefined> {
  const cells = vectorOf(m.cells, false);
  const scale = unitScale(largestSize(cells));
  scaleVector(cells, scale);
  const pairs = yield* symmetricPairs(
    rowsOf({ rows: m.rows, cols: m.cols, cells: cells.re }, false).map((row) => row.re),
    withVectors,
  );
  if (!standApart(pairs)) return undefined;
  const values = snappedToWhole(
    m,
    pairs.map(({ value }) => value / scale),
  );
  return { values, columns: withVectors ? pairs.map(columnOf) : [], defective: false };
}

/** Without `withVectors` there are no columns. */
export function* eigensystem(m: Matrix, withVectors: boolean): Work<Eigensystem> {
  const isSymmetric = isHermitian(m) && !hasComplex(m.cells) && !isTriangular(m);
  const quick = isSymmetric ? yield* symmetricSystem(m, withVectors) : undefined;
  if (quick) return quick;
  const balanced = yield* balance(m);
  const values = yield* eigenvalues(m, balanced);
  if (!withVectors) return { values, columns: [], defective: false };
  return { values, ...(yield* eigenvectors(m, balanced, values)) };
}
