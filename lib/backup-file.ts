import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { PickedFile } from './backup';

/** Opens the share sheet with a file, which the user can save or send from there. */
export async function offerBackupFile(name: string, json: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(json);
  await shareAsync(file.uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
    dialogTitle: 'Save backup',
  });
}

export async function pickBackupFile(): Promise<PickedFile | undefined> {
  // Any type is offered, because mail and chat apps on Android often save JSON under another one.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  return assets ? new File(assets[0].uri) : undefined;
}
