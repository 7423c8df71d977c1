import initSqlJs from 'sql.js';

/** Real SQLite behind the interface that the app uses. `file` is a database to start from. */
export async function openTestSql(file) {
  const db = new (await initSqlJs()).Database(file);
  return {
    execAsync: async (source) => void db.exec(source),
    runAsync: async (source, params) => ({ changes: db.run(source, params).getRowsModified() }),
    async getAllAsync(source, params) {
      const rows = [];
      db.each(source, params, (row) => rows.push(row));
      return rows;
    },
    async withTransactionAsync(task) {
      try {
        db.exec('BEGIN');
        await task();
        db.exec('COMMIT');
      } catch (error) {
        db.exec('ROLLBACK');
        throw error;
      }
    },
    toFile: () => db.export(),
  };
}
