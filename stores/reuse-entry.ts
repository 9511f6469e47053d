import { ANGLE_UNIT_NAMES } from '@/lib/history/labels';
import type { HistoryEntry } from '@/lib/records';

import { insertIntoLine } from './line';
import { updateSettings, useSettings } from './settings';
import { showToast } from './toast';

/** Inserts an entry's input into the Calculator's line, and tells whether it could. */
export function reuseEntry(entry: HistoryEntry): boolean {
  if (entry.inputCut) {
    showToast({ message: "This line was too long to keep whole, so it can't be inserted" });
    return false;
  }
  insertIntoLine(entry.input);
  const { angleUnit, usesAngles } = entry;
  const current = useSettings.getState().angleUnit;
  if (usesAngles && angleUnit && angleUnit !== current) {
    showToast({
      message: `That line was worked in ${ANGLE_UNIT_NAMES[angleUnit]}, and the calculator is in ${ANGLE_UNIT_NAMES[current]}`,
      action: { label: 'Switch', run: () => updateSettings({ angleUnit }) },
    });
  }
  return true;
}
