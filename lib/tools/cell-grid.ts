import { valueToText, type Matrix } from '@/engine';
import { MAX_GRID_SIDE } from '@/lib/paste/shapes';

/** A matrix as it is typed. */
export interface CellGrid {
  readonly rows: number;
  readonly cols: number;
  /** By `placeOf`. Cells outside the present size are kept, so resizing loses nothing. */
  readonly texts: Readonly<Record<number, string | undefined>>;
}

export function placeOf(row: number, col: number): number {
  return row * MAX_GRID_SIDE + col;
}

function rowOf(place: number): number {
  return Math.floor(place / MAX_GRID_SIDE);
}

export function columnOf(place: number): number {
  return place % MAX_GRID_SIDE;
}

export function describePlace(place: number): string {
  return `row ${rowOf(place) + 1}, column ${columnOf(place) + 1}`;
}

/** The places in view, row by row. */
export function placesOf({ rows, cols }: Pick<CellGrid, 'rows' | 'cols'>): number[][] {
  return Array.from({ length: rows }, (_, row) =>
    Array.from({ length: cols }, (_cell, col) => placeOf(row, col)),
  );
}

export function isBlank(grid: CellGrid): boolean {
  return placesOf(grid).every((row) => row.every((place) => !grid.texts[place]?.trim()));
}

function textsOf(matrix: Matrix, corner: number): CellGrid['texts'] {
  const places = placesOf(matrix).flat();
  return Object.fromEntries(places.map((place, at) => [corner + place, valueToText(matrix.cells[at])]));
}

export function gridOf(matrix: Matrix): CellGrid {
  return { rows: matrix.rows, cols: matrix.cols, texts: textsOf(matrix, 0) };
}

/** Whether text that was pasted into one cell is meant for several. */
export function isBlock(text: string): boolean {
  return /[\t\n;]|^\[[^]*\]$/.test(text.trim());
}

/**
 * The grid with a block laid on it from `corner`, grown to fit; nothing, if it can't grow that far. A whole
 * matrix at the first cell replaces the grid, or the cells left over would join it unnoticed.
 */
export function withBlock(grid: CellGrid, corner: number, block: Matrix): CellGrid | undefined {
  if (corner === 0 && ((block.rows > 1 && block.cols > 1) || isBlank(grid))) return gridOf(block);
  const rows = Math.max(grid.rows, rowOf(corner) + block.rows);
  const cols = Math.max(grid.cols, columnOf(corner) + block.cols);
  if (rows > MAX_GRID_SIDE || cols > MAX_GRID_SIDE) return undefined;
  return { ...grid, rows, cols, texts: { ...grid.texts, ...textsOf(block, corner) } };
}
