import { migrate } from './migrations';
import type { Sql } from './sql';

export type Task<Result> = (sql: Sql) => Promise<Result>;

export type Database = {
  /** Rejects when the file cannot be opened or migrated. It is never wiped. */
  opened: Promise<unknown>;
  read<Result>(task: Task<Result>): Promise<Result>;
  /** Runs one user action as one transaction. */
  write<Result>(task: Task<Result>): Promise<Result>;
  onWrite(listener: () => void): () => void;
};

export function createDatabase(openSql: () => Promise<Sql>): Database {
  const opened = openSql().then(async (sql) => {
    await migrate(sql);
    return sql;
  });
  const listeners = new Set<() => void>();
  let queue: Promise<unknown> = Promise.allSettled([opened]);

  // Transactions on one connection must not overlap, and a read inside one could see rows that are
  // about to be rolled back. So everything waits its turn.
  function inTurn<Result>(task: Task<Result>) {
    const result = queue.then(() => opened).then(task);
    queue = Promise.allSettled([result]);
    return result;
  }

  return {
    opened,
    read: inTurn,
    write: <Result>(task: Task<Result>) =>
      inTurn(async (sql) => {
        let result: Result | undefined;
        await sql.withTransactionAsync(async () => {
          result = await task(sql);
        });
        listeners.forEach((listener) => listener());
        return result as Result;
      }),
    onWrite(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
