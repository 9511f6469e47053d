import type { ReactNode } from 'react';

import { Accented } from '@/components/ui/accented';
import { AppText } from '@/components/ui/app-text';
import { OptionCard } from '@/components/ui/option-card';
import { Section } from '@/components/ui/section';
import { offerBackupFile, pickBackupFile, removeBackupCopy } from '@/lib/backup/file';
import { prepareBackup, restoreFromFile } from '@/stores/backup';
import { confirm } from '@/stores/confirm';
import { resetDrafts } from '@/stores/drafts';
import { clearAllData } from '@/stores/load';
import { showToast } from '@/stores/toast';

async function backUp(): Promise<void> {
  const backup = await prepareBackup();
  if (backup) await offerBackupFile(backup.name, backup.json);
}

function restore(): Promise<void> {
  return pickBackupFile(restoreFromFile);
}

const CLEAR_FAILED = "Couldn't clear everything; try again";

async function clear(): Promise<void> {
  const agreed = await confirm({
    title: 'Clear all data?',
    message:
      "This erases your definitions, history, datasets, matrices, quiz sessions and settings. It can't be undone, so back up first if you may want them again.",
    confirmLabel: 'Clear everything',
    destructive: true,
  });
  if (!agreed) return;
  const cleared = await clearAllData();
  resetDrafts();
  removeBackupCopy();
  showToast(cleared ? { message: 'All data cleared' } : { message: CLEAR_FAILED, tone: 'error' });
}

function attempt(job: () => Promise<void>, failure: string): void {
  job().catch(() => showToast({ message: failure, tone: 'error' }));
}

export function DataSection(): ReactNode {
  return (
    <Section title="Your data">
      <OptionCard
        icon="download-outline"
        title="Back up to a file"
        description="All your work and settings"
        onPress={() => attempt(backUp, "Couldn't make the backup; try again")}
      />
      <OptionCard
        icon="folder-open-outline"
        title="Restore from a file"
        description="Shows what it holds first"
        onPress={() => attempt(restore, "Couldn't read that file. Nothing was changed.")}
      />
      <Accented accent="rose">
        <OptionCard
          icon="trash-outline"
          title="Clear all data"
          description="Start afresh"
          onPress={() => attempt(clear, CLEAR_FAILED)}
        />
      </Accented>
      <AppText variant="caption" tone="muted">
        Mantissa keeps your work on this device alone and sends nothing anywhere. Back up to keep it safe, or
        to take it to another device.
      </AppText>
    </Section>
  );
}
