import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { PickedFile } from './contents';

const FOLDER = 'backups';

/** The last backup stays in the cache after sharing, because the app that took it may read it later. */
export function removeBackupCopy(): void {
  const folder = new Directory(Paths.cache, FOLDER);
  if (folder.exists) folder.delete();
}

/** Opens the share sheet with a file, which the user can save or send from there. */
export async function offerBackupFile(name: string, json: string): Promise<void> {
  removeBackupCopy();
  const file = new File(Paths.cache, FOLDER, name);
  file.create({ intermediates: true });
  file.write(json);
  await shareAsync(file.uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
    dialogTitle: 'Save backup',
  });
}

export async function pickBackupFile(onPick: (file: PickedFile) => Promise<void>): Promise<void> {
  // Any type is offered, because mail and chat apps on Android often save JSON under another one.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return;
  const copy = new File(assets[0].uri);
  await onPick(copy).finally(() => copy.delete());
}
