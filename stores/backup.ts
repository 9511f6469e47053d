import {
  backupFileName,
  describeBackup,
  readBackup,
  restoreProblem,
  writeBackup,
  type PickedFile,
} from '@/lib/backup';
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

/** Checks the file, says what it holds and asks, then puts it in place of everything. */
export async function restoreFromFile(file: PickedFile): Promise<void> {
  const backup = await readBackup(file);
  if (typeof backup === 'string') {
    showToast({ message: `${backup} Nothing was changed.`, tone: 'error' });
    return;
  }
  const agreed = await confirm({
    title: 'Restore this backup?',
    message: `${describeBackup(backup)} Restoring replaces everything that is in Mantissa now.`,
    confirmLabel: 'Restore',
    destructive: true,
  });
  if (!agreed) return;
  COLLECTION_NAMES.forEach((name) => storeOf(name).setState(backup.data[name], true));
  if (await saveChanges()) showToast({ message: 'Backup restored' });
}
