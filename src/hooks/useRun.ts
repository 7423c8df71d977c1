import { loadQuestionBank } from '../data/questionBank';
import { readBookmarks } from '../db/bookmarks';
import { findRun } from '../db/sessions';
import type { Sql } from '../db/sql';
import { withQuestions, type AskedItem, type Run } from '../domain/sessions/session';
import { useLazy } from './useLazy';
import { useQueryOnce } from './useQuery';

export type LoadedRun = Run<AskedItem> & { bookmarks: string[] };

async function readRun(sql: Sql, sessionId: string) {
  const run = await findRun(sql, sessionId);
  return run && { ...run, bookmarks: await readBookmarks(sql) };
}

/** A stored session with its questions. Undefined while loading; null when there is none. */
export function useRun(sessionId: string): LoadedRun | null | undefined {
  const bank = useLazy(loadQuestionBank);
  const run = useQueryOnce(readRun, sessionId);
  return bank && run && { ...run, items: withQuestions(run.items, bank) };
}
