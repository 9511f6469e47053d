import { readData } from '@/lib/paste/read-data';
import { MAX_GRID_SIDE } from '@/lib/paste/shapes';
import { gridOf, isBlank, withBlock, type CellGrid } from '@/lib/tools/cell-grid';
import type { MatrixForm, Side } from '@/lib/tools/matrix';
import { createDraft } from '@/stores/drafts';
import { offerUndo, showToast } from '@/stores/toast';

const BLANK: CellGrid = { rows: 2, cols: 2, texts: {} };

export const useMatrixDraft = createDraft<MatrixForm>({ A: BLANK, B: BLANK, operation: 'determinant' });

export function changeGrid(side: Side, change: Partial<CellGrid>): void {
  useMatrixDraft.setState((form) => ({ [side]: { ...form[side], ...change } }));
}

export function typeInCell(side: Side, place: number, text: string): void {
  changeGrid(side, { texts: { ...useMatrixDraft.getState()[side].texts, [place]: text } });
}

/** Says what was done, and offers to undo it where it replaced anything. */
export function replaceGrid(side: Side, grid: CellGrid, message: string): void {
  const before = useMatrixDraft.getState()[side];
  useMatrixDraft.setState({ [side]: grid });
  if (isBlank(before)) showToast({ message });
  else offerUndo(message, () => useMatrixDraft.setState({ [side]: before }));
}

/** Without a corner the block replaces the grid. False, after a message, where it can't be pasted. */
export function pasteBlock(side: Side, text: string, corner?: number): boolean {
  const reading = readData(text, 'matrix');
  if (!reading.ok) return refuse(reading.error);
  const { data, summary, warnings } = reading;
  const grid = corner === undefined ? gridOf(data) : withBlock(useMatrixDraft.getState()[side], corner, data);
  if (!grid) return refuse(`From this cell, the block would pass ${MAX_GRID_SIDE}×${MAX_GRID_SIDE}.`);
  replaceGrid(side, grid, [`Pasted: ${summary}`, ...warnings].join('. '));
  return true;
}

function refuse(message: string): false {
  showToast({ message, tone: 'error' });
  return false;
}
