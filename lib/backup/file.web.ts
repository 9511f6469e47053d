import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from './contents';

/** Safari reads the address only after the user has allowed the download. */
const DOWNLOAD_LIFE_MS = 60_000;

/** Downloads a file. */
export async function offerBackupFile(name: string, json: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LIFE_MS);
}

export async function pickBackupFile(onPick: (file: PickedFile) => Promise<void>): Promise<void> {
  const { assets } = await getDocumentAsync({ type: 'application/json', base64: false });
  const file = assets?.[0]?.file;
  if (file) await onPick(file);
}

/** A download leaves the app no copy to remove. */
export function removeBackupCopy(): void {}
