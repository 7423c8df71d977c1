import { createDatabase } from '../../src/db/database';
import { newestPlans, savePlan } from '../../src/db/liftPlans';
import { migrate, MIGRATIONS } from '../../src/db/migrations';
import { samplePlan } from '../support/records';
import { openTestSql } from '../support/testSql';

const planIds = async (sql) => (await newestPlans(sql, 999)).map(({ id }) => id);
let sql;
let database;

beforeEach(async () => {
  sql = await openTestSql();
  database = createDatabase(async () => sql);
  await database.write((tx) => savePlan(tx, samplePlan(1)));
});

test('a failed action is undone whole, unseen by reads, and spares its neighbors', async () => {
  const results = await Promise.allSettled([
    database.write(async (tx) => {
      await savePlan(tx, samplePlan(2));
      throw new Error('Interrupted');
    }),
    database.read(planIds),
    database.write((tx) => savePlan(tx, samplePlan(3))),
  ]);
  expect(results).toMatchObject([
    { status: 'rejected' },
    { value: ['plan-1'] },
    { status: 'fulfilled' },
  ]);
  expect(await database.read(planIds)).toEqual(['plan-3', 'plan-1']);
});

test('a full disk rejects the write, tells no listener and keeps what was there', async () => {
  const listener = jest.fn();
  database.onWrite(listener);
  await sql.execAsync('PRAGMA max_page_count = 1');
  const large = { ...samplePlan(2), notes: 'x'.repeat(50_000) };
  await expect(database.write((tx) => savePlan(tx, large))).rejects.toBeDefined();
  expect(listener).not.toHaveBeenCalled();
  expect(await database.read(planIds)).toEqual(['plan-1']);

  await sql.execAsync('PRAGMA max_page_count = 9999');
  await database.write((tx) => savePlan(tx, large));
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a database from a newer version is refused and left as it is', async () => {
  await sql.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const older = createDatabase(async () => sql);
  await expect(older.opened).rejects.toThrow('newer version');
  await expect(older.write((tx) => savePlan(tx, samplePlan(2)))).rejects.toThrow('newer version');
  expect(await planIds(sql)).toEqual(['plan-1']);
});

test('a damaged file is refused and left as it is', async () => {
  const damaged = await openTestSql(new Uint8Array(4096).fill(7));
  const exec = jest.spyOn(damaged, 'execAsync');
  await expect(createDatabase(async () => damaged).opened).rejects.toThrow('not a database');
  expect(exec).not.toHaveBeenCalled();
});

test('a migration that fails leaves the version before it, and can be run again', async () => {
  await expect(
    migrate(sql, [...MIGRATIONS, 'DELETE FROM lift_plans; NOT SQL;']),
  ).rejects.toBeDefined();
  await migrate(sql, [...MIGRATIONS, 'CREATE TABLE added (a);']);
  expect(await planIds(sql)).toEqual(['plan-1']);
  expect(await sql.getAllAsync('PRAGMA user_version', [])).toEqual([
    { user_version: MIGRATIONS.length + 1 },
  ]);
});
