import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import { excludeFromBackup } from '../../modules/backup-exclusion';
import type { Sql } from '../db/sql';

export async function openDeviceSql(): Promise<Sql> {
  const sql = await openDatabaseAsync('hookready.db');
  await sql.execAsync('PRAGMA journal_mode = WAL');
  // Tried again at each launch, so a failure need not keep the user from their records.
  excludeFromBackup(defaultDatabaseDirectory).catch(console.warn);
  return sql;
}
