import { RecordsUnavailable, type Sql } from '../src/db/sql';
import { openDeviceSql } from '../src/services/deviceSql';

declare global {
  /** The open database, for the dev panel, browser tests and the benchmark. */
  var previewSql: Sql;
}

/** The real expo-sqlite. A browser lets only one tab hold its file. */
export async function openBrowserSql(): Promise<Sql> {
  try {
    globalThis.previewSql = await openDeviceSql();
    return globalThis.previewSql;
  } catch (error) {
    if (!/NoModificationAllowed|Access Handle|Invalid VFS state/i.test(String(error))) throw error;
    throw new RecordsUnavailable(
      'HookReady is open in another tab. Close that tab, then try again.',
    );
  }
}
