import type { Question } from '../domain/questions/question';
import { closingOf } from '../domain/sessions/answers';
import {
  isOutOfTime,
  withQuestions,
  type AskedItem,
  type Run,
  type Session,
} from '../domain/sessions/session';
import { addAttempts } from './attempts';
import { addItems, dropUnanswered, readItems } from './sessionItems';
import type { Sql } from './sql';
import { table } from './table';

const sessions = table<Session>('sessions', {
  id: 'value',
  kind: 'value',
  exam: 'value',
  topics: 'json',
  count: 'value',
  startedAt: 'value',
  finishedAt: 'value',
  score: 'value',
  deadline: 'value',
  position: 'value',
});

export const openSessions = (sql: Sql) =>
  sessions.select(sql, 'WHERE finishedAt IS NULL ORDER BY startedAt DESC', []);

export const finishedSessions = (sql: Sql, limit: number) =>
  sessions.select(sql, 'WHERE finishedAt NOTNULL ORDER BY finishedAt DESC LIMIT ?', [limit]);

export const finishedMocks = (sql: Sql, limit: number) =>
  sessions.select(
    sql,
    "WHERE kind = 'mock' AND finishedAt NOTNULL ORDER BY finishedAt DESC LIMIT ?",
    [limit],
  );

export async function findRun(sql: Sql, sessionId: string): Promise<Run | null> {
  const session = await sessions.find(sql, sessionId);
  return session && { session, items: await readItems(sql, sessionId) };
}

const MAX_OPEN_SETS = 3;

/** Earlier sets stay open, but for untouched ones and the oldest. A timed one runs to its deadline. */
export async function startRun(sql: Sql, { session, items }: Run) {
  let kept = 1;
  for (const open of await openSessions(sql)) {
    if (open.deadline !== null) continue;
    const begun = (await readItems(sql, open.id)).some((item) => item.answer);
    if (begun && kept < MAX_OPEN_SETS) kept += 1;
    else await finishSession(sql, open, session.startedAt, []);
  }
  await sessions.save(sql, session);
  await addItems(sql, session.id, items);
}

export const savePosition = (sql: Sql, sessionId: string, position: number) =>
  sql.runAsync('UPDATE sessions SET position = ? WHERE id = ?', [position, sessionId]);

/** False when there was nothing to score, in which case the session is gone. */
export async function finishSession(
  sql: Sql,
  session: Session,
  finishedAt: number,
  scoredEvenIfUnanswered: string[],
) {
  await dropUnanswered(sql, session.id, scoredEvenIfUnanswered);
  const items = await readItems(sql, session.id);
  const score = items.filter((item) => item.answer?.correct).length;
  if (items.length === 0) await sessions.remove(sql, session.id);
  else await sessions.save(sql, { ...session, finishedAt, score, count: items.length });
  return items.length > 0;
}

export async function closeRun(sql: Sql, run: Run<AskedItem>, now: number, newId: () => string) {
  const { attempts, finishedAt, scoredIds } = closingOf(run, now, newId);
  await addAttempts(sql, attempts);
  return finishSession(sql, run.session, finishedAt, scoredIds);
}

/** Returns how many there were. */
export async function closeExpiredRuns(
  sql: Sql,
  bank: Question[],
  now: number,
  newId: () => string,
) {
  const expired = (await openSessions(sql)).filter((session) => isOutOfTime(session, now));
  for (const session of expired) {
    const items = withQuestions(await readItems(sql, session.id), bank);
    await closeRun(sql, { session, items }, now, newId);
  }
  return expired.length;
}
