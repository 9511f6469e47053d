import { isList, isScalar, type List, type Matrix, type Scalar, type Value } from '../value';

// However its numbers are written, a value is laid out as a line that gives it back.

function imaginaryTerm(size: string): string {
  if (size === '1') return 'i';
  return /[/IN]/.test(size) ? `(${size})i` : `${size}i`;
}

export function layOutScalar(z: Scalar, write: (x: number) => string): string {
  if (typeof z === 'number') return write(z);
  const term = imaginaryTerm(write(Math.abs(z.im)));
  if (z.re === 0) return z.im < 0 ? `-${term}` : term;
  return `${write(z.re)} ${z.im < 0 ? '-' : '+'} ${term}`;
}

/** Puts brackets and commas round the texts of the cells of a list or matrix. */
function bracket(shape: List | Matrix, cells: readonly string[]): string {
  if (isList(shape)) return `[${cells.join(', ')}]`;
  const { rows, cols } = shape;
  const lines = Array.from({ length: rows }, (_, row) =>
    cells.slice(row * cols, (row + 1) * cols).join(', '),
  );
  return `[[${lines.join('], [')}]]`;
}

export function layOutValue(value: Value, write: (z: Scalar) => string): string {
  if (isScalar(value)) return write(value);
  return bracket(value, (isList(value) ? value : value.cells).map(write));
}
