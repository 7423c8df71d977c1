import type { Run, Session } from '../domain/sessions/session';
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

/** A new set ends the one before it, scored as it stands. A mock exam neither ends nor is ended. */
export async function startRun(sql: Sql, { session, items }: Run) {
  for (const open of await openSessions(sql)) {
    if (session.kind !== 'mock' && open.kind !== 'mock') {
      await finishSession(sql, open, session.startedAt, []);
    }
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
