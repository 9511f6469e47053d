import type { AngleUnit } from '@/engine';

import type { HistoryEntry, HistoryKind } from '../records';

export const KIND_LABELS: Readonly<Record<HistoryKind, string>> = {
  expr: 'Calculator',
  solve: 'Solver',
  integrate: 'Integrate',
  series: 'Series',
  stats: 'Statistics',
  matrix: 'Matrix',
  fit: 'Curve Fit',
  units: 'Units',
};

export const ANGLE_UNIT_NAMES: Readonly<Record<AngleUnit, string>> = { rad: 'radians', deg: 'degrees' };

/** What is worth knowing about an entry beside its time: "Solver", "degrees". */
export function entryNotes(entry: HistoryEntry): string[] {
  const notes = [
    entry.kind !== 'expr' && KIND_LABELS[entry.kind],
    entry.usesAngles && entry.angleUnit && ANGLE_UNIT_NAMES[entry.angleUnit],
    entry.inputCut && 'input cut short',
  ];
  return notes.filter((note) => typeof note === 'string');
}
