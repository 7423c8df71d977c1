import { requireOptionalNativeModule } from 'expo';

type BackupExclusion = { excludeFromBackup(directoryPath: string): Promise<void> };

const backupExclusion = requireOptionalNativeModule<BackupExclusion>('BackupExclusion');

/** Keeps an existing directory and its contents out of iCloud backups. Only iOS has the module. */
export async function excludeFromBackup(directoryPath: string): Promise<void> {
  await backupExclusion?.excludeFromBackup(directoryPath);
}
