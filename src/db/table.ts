import { keysOf } from '../domain/lists';
import type { Sql, SqlValue } from './sql';

type Storage = 'value' | 'boolean' | 'json';

const encode = (storage: Storage, value: unknown): SqlValue => {
  if (storage === 'json') return JSON.stringify(value);
  return storage === 'boolean' ? Number(value) : (value as SqlValue);
};

const decode = (storage: Storage, value: SqlValue): unknown => {
  if (storage === 'json') return JSON.parse(String(value));
  return storage === 'boolean' ? value === 1 : value;
};

/** A table whose columns are a record's fields. Only these names enter the SQL; values are bound. */
export function table<Item extends { id: string }>(
  name: string,
  columns: Record<keyof Item & string, Storage>,
) {
  const fields = keysOf(columns);

  async function select(sql: Sql, clauses: string, params: SqlValue[]): Promise<Item[]> {
    type Row = Record<keyof Item, SqlValue>;
    const rows = await sql.getAllAsync<Row>(`SELECT * FROM ${name} ${clauses}`, params);
    return rows.map((row) => {
      const entries = fields.map((field) => [field, decode(columns[field], row[field])]);
      return Object.fromEntries(entries) as Item;
    });
  }

  return {
    select,
    find: async (sql: Sql, id: string) => (await select(sql, 'WHERE id = ?', [id]))[0] ?? null,
    save: (sql: Sql, item: Item) =>
      sql.runAsync(
        `REPLACE INTO ${name} (${fields.join()}) VALUES (${fields.map(() => '?').join()})`,
        fields.map((field) => encode(columns[field], item[field])),
      ),
    remove: (sql: Sql, id: string) => sql.runAsync(`DELETE FROM ${name} WHERE id = ?`, [id]),
  };
}

/** Many rows in one statement. A row that is already there is left as it is. */
export async function insertNew<Row>(
  sql: Sql,
  name: string,
  fields: (keyof Row & string)[],
  rows: Row[],
): Promise<number> {
  const values = fields.map((_, index) => `value ->> ${index}`).join();
  const { changes } = await sql.runAsync(
    `INSERT INTO ${name} (${fields.join()})
     SELECT ${values} FROM json_each(?) WHERE true ON CONFLICT DO NOTHING`,
    [JSON.stringify(rows.map((row) => fields.map((field) => row[field])))],
  );
  return changes;
}
