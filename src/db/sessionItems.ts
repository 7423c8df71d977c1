import type { Answer } from '../domain/questions/grading';
import type { Question } from '../domain/questions/question';
import type { SessionItem } from '../domain/sessions/session';
import type { Sql } from './sql';
import { insertNew } from './table';

type ItemRow = Pick<SessionItem, 'position' | 'questionId' | 'topic' | 'domain'> &
  Answer & {
    optionOrder: string;
    drill: string | null;
    flagged: number;
    draftIndex: number | null;
    draftText: string;
    correct: number | null;
  };

export const addItems = (sql: Sql, sessionId: string, items: SessionItem[]) =>
  insertNew(
    sql,
    'session_items',
    ['sessionId', 'questionId', 'position', 'topic', 'domain', 'optionOrder', 'drill'],
    items.map((item) => ({ ...item, sessionId })),
  );

export async function readItems(sql: Sql, sessionId: string): Promise<SessionItem[]> {
  const rows = await sql.getAllAsync<ItemRow>(
    `SELECT item.*, chosenIndex, numericValue, correct
     FROM session_items AS item LEFT JOIN attempts USING (sessionId, questionId)
     WHERE sessionId = ? ORDER BY position`,
    [sessionId],
  );
  return rows.map(({ chosenIndex, numericValue, correct, ...row }) => ({
    position: row.position,
    questionId: row.questionId,
    topic: row.topic,
    domain: row.domain,
    optionOrder: JSON.parse(row.optionOrder) as number[],
    drill: row.drill === null ? null : (JSON.parse(row.drill) as Question),
    flagged: row.flagged === 1,
    draft: { chosenIndex: row.draftIndex, typed: row.draftText },
    answer: correct === null ? null : { chosenIndex, numericValue, correct: correct === 1 },
  }));
}

export const saveDraftAndFlag = (sql: Sql, sessionId: string, item: SessionItem) =>
  sql.runAsync(
    `UPDATE session_items SET draftIndex = ?, draftText = ?, flagged = ?
     WHERE sessionId = ? AND questionId = ?`,
    [item.draft.chosenIndex, item.draft.typed, Number(item.flagged), sessionId, item.questionId],
  );

export const dropUnanswered = (sql: Sql, sessionId: string, exceptQuestionIds: string[]) =>
  sql.runAsync(
    `DELETE FROM session_items WHERE sessionId = ?1
     AND questionId NOT IN (SELECT questionId FROM attempts WHERE sessionId = ?1)
     AND questionId NOT IN (SELECT value FROM json_each(?2))`,
    [sessionId, JSON.stringify(exceptQuestionIds)],
  );
