import type { Sql } from './sql';

export async function readBookmarks(sql: Sql): Promise<string[]> {
  const rows = await sql.getAllAsync<{ questionId: string }>('SELECT * FROM bookmarks', []);
  return rows.map((row) => row.questionId);
}

export const setBookmarked = (sql: Sql, questionId: string, bookmarked: boolean) =>
  sql.runAsync(
    bookmarked ? 'REPLACE INTO bookmarks VALUES (?)' : 'DELETE FROM bookmarks WHERE questionId = ?',
    [questionId],
  );
