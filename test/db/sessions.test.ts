import { fleet } from '../../src/data/fleet';
import { submitAttempt } from '../../src/db/attempts';
import { readBookmarks, setBookmarked } from '../../src/db/bookmarks';
import { readUsage } from '../../src/db/dailyUsage';
import { findPlan, savePlan } from '../../src/db/liftPlans';
import { migrate } from '../../src/db/migrations';
import { readHistory, readStudyDays, readTopicTallies, resetProgress } from '../../src/db/progress';
import {
  closeExpiredRuns,
  findRun,
  finishedSessions,
  openSessions,
  startRun,
} from '../../src/db/sessions';
import { generateDrill } from '../../src/domain/drills/generate';
import { seededRandom } from '../../src/domain/random';
import { newRun, withQuestions } from '../../src/domain/sessions/session';
import { sampleAttempt, samplePlan, sampleRun, storeFinishedRun } from '../support/records';
import { openTestSql } from '../support/testSql';

const days = { today: '2027-03-10', latestDateSeen: null };
const used = async () => (await readUsage(sql, days)).answered;
const attempts = () => sql.getAllAsync('SELECT * FROM attempts ORDER BY answeredAt', []);
const run = sampleRun(1, { count: 10, minutes: 10 });
const submit = (index, freeDays = days) =>
  submitAttempt(sql, sampleAttempt(run, index, true), freeDays);
let sql;

beforeEach(async () => {
  sql = await openTestSql();
  await migrate(sql);
  await startRun(sql, run);
});

test('a run comes back with its order, option order and deadline', async () => {
  expect(run).toMatchObject(await findRun(sql, run.session.id));
});

test('a repeated submission is one attempt and one free answer', async () => {
  await submit(0);
  await submit(0);
  expect([(await attempts()).length, await used()]).toEqual([1, 1]);
  expect(await readTopicTallies(sql)).toMatchObject([{ total: 1 }]);
});

test('the sixth free answer is refused, while Pro answers are not counted', async () => {
  for (const index of [0, 1, 2, 3, 4]) expect(await submit(index)).toBe(true);
  expect(await submit(5)).toBe(false);
  expect(await attempts()).toHaveLength(5);
  expect(await submit(5, null)).toBe(true);
  expect(await used()).toBe(5);
});

test('new sets leave timed ones open, drop untouched ones and end the oldest of too many', async () => {
  for (const number of [2, 3, 4, 5, 6]) {
    const set = sampleRun(number);
    await startRun(sql, set);
    if (number !== 3) await submitAttempt(sql, sampleAttempt(set, 0, true), null);
  }
  expect((await openSessions(sql)).map(({ startedAt }) => startedAt)).toEqual([6, 5, 4, 1]);
  expect(await finishedSessions(sql, 9)).toMatchObject([{ id: 'session-2', score: 1, count: 1 }]);
});

test('a timed set that runs out elsewhere is scored on all of its questions', async () => {
  await submit(0);
  const closeAt = (now) =>
    closeExpiredRuns(
      sql,
      run.items.map((item) => item.question),
      now,
      () => 'id',
    );
  expect([await closeAt(run.session.deadline - 1), await closeAt(run.session.deadline)]).toEqual([
    0, 1,
  ]);
  expect(await finishedSessions(sql, 9)).toMatchObject([{ score: 1, count: 10 }]);
});

test('a drill is stored as it was asked, and counts in progress but not as bank coverage', async () => {
  const question = generateDrill(fleet, { id: 'drill-1', exam: 'TLL', format: 'typed', seed: 7 });
  const drill = newRun(
    { kind: 'drill', exam: 'TLL', questions: [question] },
    'drills',
    5,
    seededRandom(1),
  );
  await storeFinishedRun(sql, drill);
  expect(withQuestions((await findRun(sql, 'drills')).items, [])[0].question).toEqual(question);
  expect(await readTopicTallies(sql)).toEqual([{ key: question.topic, correct: 0, total: 1 }]);
  expect((await readHistory(sql)).size).toBe(0);
});

test('the running totals agree with the attempts', async () => {
  for (let day = 2; day < 30; day += 1)
    await storeFinishedRun(sql, sampleRun(day, { count: 50, at: day * 86_400_000 }));
  const all = await attempts();
  const byTopic =
    'SELECT topic AS key, sum(correct) AS correct, count(*) AS total FROM attempts GROUP BY topic';
  expect(await readTopicTallies(sql)).toEqual(await sql.getAllAsync(byTopic, []));
  expect(await readStudyDays(sql)).toEqual([...new Set(all.map(({ day }) => day))]);
  expect(await readHistory(sql)).toEqual(
    new Map(
      all.map(({ questionId, correct, answeredAt, day }) => [
        questionId,
        { correct: correct === 1, answeredAt, day },
      ]),
    ),
  );
});

test('resetting progress refills nothing and keeps records and bookmarks', async () => {
  await submit(0);
  await savePlan(sql, samplePlan(1));
  await setBookmarked(sql, 'reg-001', true);
  await resetProgress(sql);
  expect(
    [
      await attempts(),
      await readTopicTallies(sql),
      await readStudyDays(sql),
      await openSessions(sql),
    ].flat(),
  ).toEqual([]);
  expect([await used(), await readBookmarks(sql), await findPlan(sql, 'plan-1')]).toEqual([
    1,
    ['reg-001'],
    samplePlan(1),
  ]);
});
