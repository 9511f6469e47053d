import {
  formatValue,
  imaginaryPart,
  isMatrix,
  realPart,
  type List,
  type NumberFormat,
  type Outcome,
} from '@/engine';
import type { BoxData } from '@/lib/paste/shapes';
import { FieldProblem, type FieldReader, type ToolRequest } from '@/lib/tools/form';

import { describePlace, isBlank, placesOf, type CellGrid } from './cell-grid';

/** Eigenvalues with more characters than this get a line each. */
const ONE_LINE = 16;

export type Side = 'A' | 'B';

interface OperationEntry {
  readonly label: string;
  /** What its result is called. */
  readonly answer: string;
  readonly needsB?: boolean;
  readonly line: (a: string, b: string) => string;
}

const ENTRIES = {
  determinant: { label: 'Determinant', answer: 'Determinant of A', line: (a) => `det(${a})` },
  inverse: { label: 'Inverse', answer: 'Inverse of A', line: (a) => `inv(${a})` },
  eigen: { label: 'Eigen', answer: 'Eigenvalues', line: (a) => `eigvecs(${a})` },
  transpose: { label: 'Transpose', answer: 'Transpose of A', line: (a) => `transpose(${a})` },
  rank: { label: 'Rank', answer: 'Rank of A', line: (a) => `rank(${a})` },
  reduce: { label: 'Row reduce', answer: 'Reduced row echelon form', line: (a) => `rref(${a})` },
  add: { label: 'Add', answer: 'A + B', needsB: true, line: (a, b) => `${a} + ${b}` },
  subtract: { label: 'Subtract', answer: 'A − B', needsB: true, line: (a, b) => `${a} - ${b}` },
  multiply: { label: 'Multiply', answer: 'A × B', needsB: true, line: (a, b) => `${a} * ${b}` },
  solve: {
    label: 'Solve',
    answer: 'X, where A × X = B',
    needsB: true,
    line: (a, b) => `linsolve(${a}, ${b})`,
  },
} satisfies Record<string, OperationEntry>;

export type Operation = keyof typeof ENTRIES;
export const OPERATIONS: Readonly<Record<Operation, OperationEntry>> = ENTRIES;

export interface MatrixForm extends Readonly<Record<Side, CellGrid>> {
  readonly operation: Operation;
}

/** The name that a cell's error goes by. */
function cellField(side: Side, place: number): string {
  return `${side}${place}`;
}

async function readCell(field: string, typed: string, read: FieldReader): Promise<string> {
  if (/^-?\d{1,15}(\.\d+)?$/.test(typed)) return typed;
  const text = read.formula(field, typed);
  // A cell may be complex, so it is its size that must be one finite real number.
  await read.number(field, `abs(${text})`);
  return text;
}

export async function readGrid(side: Side, grid: CellGrid, read: FieldReader): Promise<string> {
  if (isBlank(grid)) throw new FieldProblem(side, `Enter the numbers of matrix ${side}`);
  const rows: string[] = [];
  for (const places of placesOf(grid)) {
    const cells: string[] = [];
    for (const place of places)
      cells.push(await readCell(cellField(side, place), grid.texts[place]?.trim() || '0', read));
    rows.push(`[${cells.join(', ')}]`);
  }
  return `[${rows.join(', ')}]`;
}

export async function prepareMatrix(form: MatrixForm, read: FieldReader): Promise<ToolRequest> {
  const { line, needsB } = OPERATIONS[form.operation];
  return { line: line(await readGrid('A', form.A, read), needsB ? await readGrid('B', form.B, read) : '') };
}

/** The error that belongs under one grid, and the cell that it is about. */
export function faultIn(
  side: Side,
  grid: CellGrid,
  errors: Readonly<Record<string, string | undefined>>,
): { message?: string; place?: number } {
  const place = placesOf(grid)
    .flat()
    .find((each) => errors[cellField(side, each)]);
  if (place === undefined) return { message: errors[side] };
  return { message: `In ${describePlace(place)}: ${errors[cellField(side, place)]}`, place };
}

/** The outcome as a matrix that can be saved, which means a real, finite one. */
export function storable(outcome: Outcome): BoxData['matrix'] | undefined {
  if (!outcome.ok || outcome.value === undefined || !isMatrix(outcome.value)) return undefined;
  const { rows, cols, cells } = outcome.value;
  return cells.every((cell): cell is number => Number.isFinite(cell)) ? { rows, cols, cells } : undefined;
}

/** "-1 ± 2i, 3": a conjugate pair is written once. The values ascend, so a pair's lower half comes first. */
export function describeEigenvalues(values: List, format: NumberFormat): string {
  const left = [...values];
  const parts: string[] = [];
  for (let value = left.shift(); value !== undefined; value = left.shift()) {
    const [re, im] = [realPart(value), imaginaryPart(value)];
    const twin = left.findIndex((other) => im < 0 && realPart(other) === re && imaginaryPart(other) === -im);
    if (twin < 0) {
      parts.push(formatValue(value, format));
    } else {
      left.splice(twin, 1);
      const size = formatValue({ re: 0, im: -im }, format);
      parts.push(re === 0 ? `±${size}` : `${formatValue(re, format)}\u00a0±\u00a0${size}`);
    }
  }
  return parts.join(parts.join('').length > ONE_LINE ? ',\n' : ', ');
}
