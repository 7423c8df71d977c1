import { freeAnswersLeft, type DaysSeen } from '../domain/access/dailyLimit';
import type { Attempt } from '../domain/sessions/answers';
import { readUsage, saveUsage } from './dailyUsage';
import type { Sql } from './sql';
import { insertNew } from './table';

/** A question has one attempt in a session, however often it is submitted. */
export const addAttempts = (sql: Sql, attempts: Attempt[]) =>
  insertNew(
    sql,
    'attempts',
    [
      'id',
      'sessionId',
      'questionId',
      'topic',
      'chosenIndex',
      'numericValue',
      'correct',
      'answeredAt',
      'day',
    ],
    attempts,
  );

/** Pass the days for a free user. False, with nothing stored, when their answers are used up. */
export async function submitAttempt(sql: Sql, attempt: Attempt, freeDays: DaysSeen | null) {
  const usage = freeDays && (await readUsage(sql, freeDays));
  if (usage && freeAnswersLeft(usage) === 0) return false;
  const added = await addAttempts(sql, [attempt]);
  if (usage) await saveUsage(sql, { ...usage, answered: usage.answered + added });
  return true;
}
