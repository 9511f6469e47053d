import {
  backupFileName,
  describeRestore,
  readBackup,
  restoreProblem,
  writeBackup,
  type PickedFile,
} from '@/lib/backup/contents';
import { COLLECTION_NAMES, listCollections } from '@/lib/storage/storage';
import type { StoredData } from '@/lib/storage/stored-data';

import { storeOf } from './collections';
import { confirm } from './confirm';
import { findUnloaded, saveChanges } from './load';
import { showToast } from './toast';

function currentData(): StoredData {
  const states: unknown[][] = COLLECTION_NAMES.map((name) => [name, storeOf(name).getState()]);
  return Object.fromEntries(states);
}

/** Everything as one file, unsaved changes too. Asks first if it would be incomplete, or wouldn't restore. */
export async function prepareBackup(): Promise<{ name: string; json: string } | undefined> {
  const { unread, damaged } = await findUnloaded();
  const data = currentData();
  const problem = restoreProblem(data);
  const message =
    unread.length > 0
      ? `Your saved ${listCollections(unread)} couldn't be read, so this backup won't be complete.`
      : problem && `${problem} It can't be restored until that is mended.`;
  if (message && !(await confirm({ title: 'Back up anyway?', message, confirmLabel: 'Back up' })))
    return undefined;
  const createdAt = new Date().toISOString();
  return { name: backupFileName(createdAt), json: writeBackup({ createdAt, data }, damaged) };
}

function replaceData(data: StoredData): Promise<boolean> {
  COLLECTION_NAMES.forEach((name) => storeOf(name).setState(data[name], true));
  return saveChanges();
}

function refuseRestore(cause: string): void {
  showToast({ message: `${cause} Nothing was changed.`, tone: 'error' });
}

/** Checks the file, says what it holds and asks, then puts all of it, or none, in place of everything. */
export async function restoreFromFile(file: PickedFile): Promise<void> {
  const backup = await readBackup(file);
  if (typeof backup === 'string') return refuseRestore(backup);
  const { unread } = await findUnloaded();
  if (unread.length > 0) {
    return refuseRestore(
      `Couldn't read your saved ${listCollections(unread)}. Try again, or clear all data first.`,
    );
  }
  const agreed = await confirm({
    title: 'Restore this backup?',
    message: describeRestore(backup, currentData()),
    confirmLabel: 'Restore',
    destructive: true,
  });
  if (!agreed) return;
  const before = currentData();
  if (await replaceData(backup.data)) return showToast({ message: 'Backup restored' });
  // Its functions with today's variables would give wrong answers, so what did land is taken back.
  await replaceData(before);
  refuseRestore("Couldn't store the backup. Free some space on this device, then try again.");
}
