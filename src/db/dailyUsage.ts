import { currentUsage, type DailyUsage, type DaysSeen } from '../domain/access/dailyLimit';
import type { Sql } from './sql';

export async function readUsage(sql: Sql, days: DaysSeen): Promise<DailyUsage> {
  const [stored] = await sql.getAllAsync<DailyUsage>('SELECT date, answered FROM daily_usage', []);
  return currentUsage(stored ?? null, days);
}

export const saveUsage = (sql: Sql, { date, answered }: DailyUsage) =>
  sql.runAsync('REPLACE INTO daily_usage VALUES (1, ?, ?)', [date, answered]);

/** Moves a count that a wrong clock dated too late. Any other is left unwritten. */
export const backdateUsage = (sql: Sql, { date, answered }: DailyUsage) =>
  sql.runAsync('UPDATE daily_usage SET date = ?1, answered = ?2 WHERE date > ?1', [date, answered]);
