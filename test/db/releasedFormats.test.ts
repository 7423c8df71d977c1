import AsyncStorage from '@react-native-async-storage/async-storage';
import { readdirSync, readFileSync } from 'node:fs';
import { readBookmarks } from '../../src/db/bookmarks';
import { newestChecklists } from '../../src/db/checklists';
import { readUsage } from '../../src/db/dailyUsage';
import { newestPlans } from '../../src/db/liftPlans';
import { migrate, MIGRATIONS } from '../../src/db/migrations';
import { readHistory, readStudyDays, readTopicTallies } from '../../src/db/progress';
import { newestInspections } from '../../src/db/ropeInspections';
import { findRun } from '../../src/db/sessions';
import { loadSettings } from '../../src/services/savedSettings';
import { openTestSql } from '../support/testSql';

const versions = readdirSync('test/fixtures');

test('each database version has a fixture', () => {
  expect(new Set(versions)).toEqual(new Set(MIGRATIONS.map((_, index) => `v${index + 1}`)));
});

describe.each(versions)('what %s stored', (version) => {
  const file = (name) => readFileSync(`test/fixtures/${version}/${name}`);

  test('opens whole, with its attempts on retired questions', async () => {
    const expected = JSON.parse(file('records.json'));
    const sql = await openTestSql(file('hookready.db'));
    await migrate(sql);
    expect({
      plans: await newestPlans(sql, 99),
      inspections: await newestInspections(sql, 99),
      checklists: await newestChecklists(sql, 99),
      runs: await Promise.all(expected.runs.map(({ session }) => findRun(sql, session.id))),
      tallies: await readTopicTallies(sql),
      studyDays: await readStudyDays(sql),
      history: Object.fromEntries(await readHistory(sql)),
      bookmarks: await readBookmarks(sql),
      usage: await readUsage(sql, { today: expected.usage.date, latestDateSeen: null }),
    }).toMatchObject(expected);
  });

  test('keeps its settings', async () => {
    await AsyncStorage.multiSet(Object.entries(JSON.parse(file('settings.json'))));
    expect(await loadSettings()).toMatchObject({
      disclaimerAccepted: true,
      targetExams: ['core', 'TLL'],
      latestDateSeen: '2027-01-07',
      entitlement: { state: 'pro' },
    });
  });
});
