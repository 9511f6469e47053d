/** Never has a zero imaginary part: `complex` turns that into a plain number. */
export interface Complex {
  readonly re: number;
  readonly im: number;
}

export type Scalar = number | Complex;
export type List = readonly Scalar[];

export interface Matrix {
  readonly rows: number;
  readonly cols: number;
  /** Row by row. */
  readonly cells: List;
}

/** Values are shared, never changed in place. */
export type Value = Scalar | List | Matrix;

/** Named figures that a call carries beside its value, in the order they are shown. */
export type Details = Readonly<Record<string, Value>>;

export interface Answer {
  readonly value: Value;
  readonly details?: Details;
}

export function complex(re: number, im: number): Scalar {
  // Adding 0 drops the sign of a zero, which would otherwise pick the side of a branch cut.
  return im === 0 ? re : { re: re + 0, im };
}

export function isList(value: Value): value is List {
  return Array.isArray(value);
}

export function isMatrix(value: Value): value is Matrix {
  return typeof value === 'object' && 'cells' in value;
}

export function isComplex(value: Value): value is Complex {
  return typeof value === 'object' && 'im' in value;
}

export function isScalar(value: Value): value is Scalar {
  return typeof value === 'number' || 'im' in value;
}

export function hasComplex(cells: List): boolean {
  for (let at = cells.length - 1; at >= 0; at--) if (typeof cells[at] !== 'number') return true;
  return false;
}

export function realPart(z: Scalar): number {
  return typeof z === 'number' ? z : z.re;
}

export function imaginaryPart(z: Scalar): number {
  return typeof z === 'number' ? 0 : z.im;
}

/** A value's kind as a message names it: "a 2×3 matrix". */
export function describeValue(value: Value): string {
  if (typeof value === 'number') return 'a number';
  if (isList(value)) return `a list of ${value.length}`;
  return isMatrix(value) ? `a ${value.rows}×${value.cols} matrix` : 'a complex number';
}
