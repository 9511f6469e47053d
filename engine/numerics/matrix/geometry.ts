import { hasComplex, type List, type Scalar } from '../../core/value';
import type { Work } from '../../core/work';
import { conjugate, negateScalar } from '../complex/arithmetic';
import { dotProducts, noiseFreeDot } from './dot';
import { lengthOf, vectorOf } from './vector';

const BLOCK = 512;

function sumOfProducts(a: List, b: List): Scalar {
  const withImaginary = hasComplex(a) || hasComplex(b);
  return dotProducts(noiseFreeDot, [vectorOf(a, withImaginary)], [vectorOf(b, withImaginary)])[0];
}

/** The first list is conjugated, so that dot(v, v) is norm(v)² for complex lists too. */
export function* innerProduct(a: List, b: List): Work<Scalar> {
  const blocks: Scalar[] = [];
  for (let start = 0; start < a.length; start += BLOCK) {
    const part = a.slice(start, start + BLOCK);
    blocks.push(sumOfProducts(hasComplex(part) ? part.map(conjugate) : part, b.slice(start, start + BLOCK)));
    yield 4 * part.length;
  }
  return blocks.length === 1
    ? blocks[0]
    : sumOfProducts(
        blocks,
        blocks.map(() => 1),
      );
}

export function* euclideanNorm(cells: List): Work<number> {
  let norm = 0;
  for (let start = 0; start < cells.length; start += BLOCK) {
    const part = cells.slice(start, start + BLOCK);
    norm = Math.hypot(norm, lengthOf(vectorOf(part, hasComplex(part))));
    yield 2 * part.length;
  }
  return norm;
}

export function crossProduct(a: List, b: List): List {
  return a.map((_, at) => {
    const next = (at + 1) % 3;
    const last = (at + 2) % 3;
    return sumOfProducts([a[next], a[last]], [b[last], negateScalar(b[next])]);
  });
}
