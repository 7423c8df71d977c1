export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export type Sql = {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
};

/** A reason that the records cannot be opened, worded for the user. */
export class RecordsUnavailable extends Error {}
