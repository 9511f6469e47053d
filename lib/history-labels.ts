import type { AngleUnit } from '@/engine';

import type { HistoryEntry, HistoryKind } from './records';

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

// Any call counts, since a user's function may reach a trig function.
const MAY_USE_ANGLES = /[A-Za-z_]\d*\s*\(|°(?![CF])|polar/;

/** The angle unit that an entry was worked in, unless its result plainly doesn't depend on one. */
export function relevantAngleUnit(entry: HistoryEntry): AngleUnit | undefined {
  return MAY_USE_ANGLES.test(entry.input) ? entry.angleUnit : undefined;
}

/** What is worth knowing about an entry beside its time: "Solver", "degrees". */
export function entryNotes(entry: HistoryEntry): string[] {
  const angleUnit = relevantAngleUnit(entry);
  const notes = [
    entry.kind !== 'expr' && KIND_LABELS[entry.kind],
    angleUnit && ANGLE_UNIT_NAMES[angleUnit],
    entry.inputCut && 'input cut short',
  ];
  return notes.filter((note) => typeof note === 'string');
}
