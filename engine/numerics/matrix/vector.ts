import {
  complex,
  hasComplex,
  imaginaryPart,
  realPart,
  type List,
  type Matrix,
  type Scalar,
} from '../../core/value';

/**
 * A row or column that a method may change in place. Real ones have no `im`, and only the innermost
 * loops tell the two apart, so each method is written once and real matrices pay nothing for it.
 * Vectors that meet in one loop are all real or all complex.
 */
export interface Vector {
  readonly re: number[];
  readonly im: number[] | undefined;
}

export function vectorOf(cells: List, withImaginary: boolean, from = 0, to = cells.length): Vector {
  const part = cells.slice(from, to);
  return withImaginary
    ? { re: part.map(realPart), im: part.map(imaginaryPart) }
    : { re: part as number[], im: undefined };
}

export function copyVector(v: Vector): Vector {
  return { re: v.re.slice(), im: v.im?.slice() };
}

export function listOf({ re, im }: Vector): List {
  return im ? re.map((part, at) => complex(part, im[at])) : re;
}

export function rowsOf(m: Matrix, withImaginary = hasComplex(m.cells)): Vector[] {
  const rows: Vector[] = [];
  for (let row = 0; row < m.rows; row++)
    rows[row] = vectorOf(m.cells, withImaginary, row * m.cols, (row + 1) * m.cols);
  return rows;
}

export function matrixOfColumns(columns: readonly List[]): Matrix {
  const cols = columns.length;
  const rows = columns[0].length;
  const cells = new Array<Scalar>(rows * cols).fill(0);
  for (let col = 0; col < cols; col++) {
    const column = columns[col];
    for (let row = 0; row < rows; row++) cells[row * cols + col] = column[row];
  }
  return { rows, cols, cells };
}

export function transpose({ rows, cols, cells }: Matrix): Matrix {
  const slices: List[] = [];
  for (let row = 0; row < rows; row++) slices[row] = cells.slice(row * cols, (row + 1) * cols);
  return matrixOfColumns(slices);
}

export function entry(v: Vector, at: number): Scalar {
  return v.im ? complex(v.re[at], v.im[at]) : v.re[at];
}

export function setEntry(v: Vector, at: number, value: Scalar): void {
  v.re[at] = realPart(value);
  if (v.im) v.im[at] = imaginaryPart(value);
}

/** |re| + |im|: it compares entries as well as the modulus does, without a square root. */
export function sizeAt(v: Vector, at: number): number {
  const re = v.re[at];
  const im = v.im ? v.im[at] : 0;
  return (re < 0 ? -re : re) + (im < 0 ? -im : im);
}

export function sizesOf(v: Vector): number[] {
  return v.im ? v.re.map((_, at) => sizeAt(v, at)) : v.re.map(Math.abs);
}

/** The Euclidean length. */
export function lengthOf({ re, im }: Vector): number {
  return Math.hypot.apply(null, im ? re.concat(im) : re);
}

/** The place of the first largest entry at or after `from`. */
export function largestAt({ re, im }: Vector, from: number): number {
  let place = from;
  let largest = 0;
  for (let at = from, end = re.length; at < end; at++) {
    let size = re[at];
    if (size < 0) size = -size;
    if (im) {
      const part = im[at];
      size += part < 0 ? -part : part;
    }
    if (size > largest) {
      largest = size;
      place = at;
    }
  }
  return place;
}

export function largestSize(v: Vector): number {
  return sizeAt(v, largestAt(v, 0));
}

export function scaleVector({ re, im }: Vector, factor: number): void {
  const end = re.length;
  for (let at = 0; at < end; at++) re[at] *= factor;
  if (im) for (let at = 0; at < end; at++) im[at] *= factor;
}

export function scaleEntries({ re, im }: Vector, factors: readonly number[]): void {
  const end = re.length;
  for (let at = 0; at < end; at++) re[at] *= factors[at];
  if (im) for (let at = 0; at < end; at++) im[at] *= factors[at];
}

/** Divides one entry by the entry of `divisor` in the same place, and returns the quotient. */
export function divideEntry(v: Vector, divisor: Vector, at: number): Scalar {
  const { re, im } = v;
  // Adding 0 drops the sign of a zero.
  if (!im || !divisor.im) return (re[at] = re[at] / divisor.re[at] + 0);
  const size = sizeAt(divisor, at);
  const c = divisor.re[at] / size;
  const d = divisor.im[at] / size;
  const denominator = (c * c + d * d) * size;
  const real = (re[at] * c + im[at] * d) / denominator + 0;
  im[at] = (im[at] * c - re[at] * d) / denominator;
  return complex((re[at] = real), im[at]);
}

/** target −= factor · source, over the entries at and after `from`. */
export function subtractMultiple(target: Vector, source: Vector, factor: Scalar, from: number): void {
  if (factor === 0) return;
  const { re, im } = target;
  const { re: sourceRe, im: sourceIm } = source;
  const end = re.length;
  if (!im || !sourceIm) {
    for (let at = from; at < end; at++) re[at] -= (factor as number) * sourceRe[at];
    return;
  }
  const a = typeof factor === 'number' ? factor : factor.re;
  const b = typeof factor === 'number' ? 0 : factor.im;
  for (let at = from; at < end; at++) {
    const c = sourceRe[at];
    const d = sourceIm[at];
    re[at] -= a * c - b * d;
    im[at] -= a * d + b * c;
  }
}

/** x[place] −= row · x, over the entries from `from` up to `to`: one step of a substitution. */
export function subtractKnown(x: Vector, place: number, row: Vector, from: number, to: number): void {
  const { re, im } = x;
  const { re: rowRe, im: rowIm } = row;
  let real = re[place];
  if (im && rowIm) {
    let imaginary = im[place];
    for (let at = from; at < to; at++) {
      real -= rowRe[at] * re[at] - rowIm[at] * im[at];
      imaginary -= rowRe[at] * im[at] + rowIm[at] * re[at];
    }
    im[place] = imaginary;
  } else {
    for (let at = from; at < to; at++) real -= rowRe[at] * re[at];
  }
  re[place] = real;
}

export function swap<Item>(items: Item[], a: number, b: number): void {
  const held = items[a];
  items[a] = items[b];
  items[b] = held;
}
