import type { Day } from '../domain/calendar';
import type { Topic } from '../domain/questions/question';
import type { Tally } from '../domain/sessions/results';
import type { History } from '../domain/sessions/selection';
import type { Sql } from './sql';

export const readTopicTallies = (sql: Sql) =>
  sql.getAllAsync<Tally<Topic>>('SELECT topic AS key, correct, total FROM topic_totals', []);

// One JSON text crosses from SQLite much faster than hundreds of rows do.
async function selectList<Item>(sql: Sql, item: string, from: string): Promise<Item[]> {
  const query = `SELECT json_group_array(${item}) AS list FROM ${from}`;
  const rows = await sql.getAllAsync<{ list: string }>(query, []);
  return rows.flatMap(({ list }) => JSON.parse(list) as Item[]);
}

export const readStudyDays = (sql: Sql) => selectList<Day>(sql, 'day', 'study_days');

export async function readHistory(sql: Sql): Promise<History> {
  const rows = await selectList<[string, number, number, Day]>(
    sql,
    'json_array(questionId, correct, answeredAt, day)',
    'last_answers',
  );
  return new Map(
    rows.map(([id, correct, answeredAt, day]) => [id, { correct: correct === 1, answeredAt, day }]),
  );
}

/** Leaves the day's free count, bookmarks and every saved record. */
export const resetProgress = (sql: Sql) =>
  sql.execAsync(`
    DELETE FROM sessions;
    DELETE FROM session_items;
    DELETE FROM attempts;
    DELETE FROM topic_totals;
    DELETE FROM study_days;
    DELETE FROM last_answers;
  `);
