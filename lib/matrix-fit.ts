import { formatValue, type Matrix, type NumberFormat } from '@/engine';

import { DIGITS_RANGE } from './records';

/** As a share of the font size. */
const FIGURE_WIDTH = 0.62;
/** The padding of a column, and the two brackets together. */
const GUTTER = 16;
const SMALLEST_SIZE = 14;

interface MatrixFit {
  readonly cellTexts: readonly string[];
  readonly fontSize: number;
}

/** The cells of a matrix's text, in any display form: `polar(1, 2)` is one cell. */
function cellsOf(text: string): string[] {
  return text.replace(/[[\]]/g, '').split(/, (?![^(,]*\))/);
}

function sizeToFit(cellTexts: readonly string[], cols: number, width: number): number {
  const longest = new Array<number>(cols).fill(0);
  cellTexts.forEach((cell, index) => (longest[index % cols] = Math.max(longest[index % cols], cell.length)));
  return (width - GUTTER * (cols + 1)) / (FIGURE_WIDTH * longest.reduce((total, length) => total + length));
}

/**
 * Fits a matrix's grid into a width: by smaller type, then by fewer digits. One that still can't fit keeps its
 * digits, to be scrolled.
 */
export function fitMatrix(matrix: Matrix, text: string, format: NumberFormat, width: number): MatrixFit {
  const hasRoom = width > GUTTER * 3 * matrix.cols;
  const fewestDigits = hasRoom && text === formatValue(matrix, format) ? DIGITS_RANGE.min : format.digits;
  for (let digits = format.digits; digits >= fewestDigits; digits--) {
    const cellTexts = cellsOf(digits === format.digits ? text : formatValue(matrix, { ...format, digits }));
    const fontSize = Math.floor(sizeToFit(cellTexts, matrix.cols, width));
    if (fontSize >= SMALLEST_SIZE) return { cellTexts, fontSize };
  }
  return { cellTexts: cellsOf(text), fontSize: SMALLEST_SIZE };
}
