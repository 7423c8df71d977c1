import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import type { Sql } from '../db/sql';
import { useServices } from '../store/services';
import { useAwaited } from './useAwaited';

export type Query<Argument, Result> = (sql: Sql, argument: Argument) => Promise<Result>;

/** Undefined while loading. Runs again on each return to the screen, and after each write there. */
export function useLiveQuery<Argument, Result>(query: Query<Argument, Result>, argument: Argument) {
  const { database } = useServices();
  const [result, track] = useAwaited<Result>();
  useFocusEffect(
    useCallback(() => {
      const run = () => track(database.read((sql) => query(sql, argument)));
      run();
      return database.onWrite(run);
    }, [argument, database, query, track]),
  );
  return result;
}

/** For a screen that takes the result as its starting state. */
export function useQueryOnce<Argument, Result>(query: Query<Argument, Result>, argument: Argument) {
  const { database } = useServices();
  const [result, track] = useAwaited<Result>();
  useEffect(
    () => track(database.read((sql) => query(sql, argument))),
    [argument, database, query, track],
  );
  return result;
}
