import * as fc from 'fast-check';
import { fleet } from '../../../src/data/fleet';
import { freeAnswersLeft, currentUsage } from '../../../src/domain/access/dailyLimit';
import { isLocked, verdictFeature } from '../../../src/domain/access/locks';

/** Uses all five answers on the first day, then opens the app on each of the others. */
const leftAfter = (first, ...days) =>
  freeAnswersLeft(
    days.reduce((usage, today) => currentUsage(usage, { today, latestDateSeen: usage.date }), {
      date: first,
      answered: 5,
    }),
  );

test('a new user has five', () => {
  expect(freeAnswersLeft(currentUsage(null, { today: '2027-03-10', latestDateSeen: null }))).toBe(
    5,
  );
});

test.each([
  ['the same day', 0, ['2027-03-10', '2027-03-10']],
  ['the next day', 5, ['2027-12-31', '2028-01-01']],
  ['a clock set back, or a flight west', 0, ['2027-03-10', '2027-03-09']],
  ['a clock set back and then right', 0, ['2027-03-10', '2027-03-09', '2027-03-10']],
  ['a clock 30 days back, a day later', 0, ['2027-03-31', '2027-03-01', '2027-03-02']],
  ['a clock 31 days back, a day later', 5, ['2027-04-01', '2027-03-01', '2027-03-02']],
  ['a clock corrected by a year', 0, ['2028-03-10', '2027-03-10']],
  ['a clock corrected by a year, a day later', 5, ['2028-03-10', '2027-03-10', '2027-03-11']],
])('%s leaves %d', (_case, left, days) => {
  expect(leftAfter(...days)).toBe(left);
});

test('losing the setting does not let a clock set back refill the day', () => {
  expect(
    currentUsage({ date: '2027-03-10', answered: 5 }, { today: '2027-03-09', latestDateSeen: null })
      .answered,
  ).toBe(5);
});

test('no wandering within the past 30 days refills anything', () => {
  const march = fc
    .integer({ min: 1, max: 31 })
    .map((day) => `2027-03-${String(day).padStart(2, '0')}`);
  fc.assert(fc.property(fc.array(march), (days) => leftAfter('2027-03-31', ...days) === 0));
});

test('verdicts are free on the two sample charts, and on all with the trial or Pro', () => {
  const open = (tier) => fleet.charts.filter((chart) => !isLocked(verdictFeature(chart), tier));
  expect(open('free').map(({ id }) => id)).toEqual(['tll-full-360', 'lbc-full-360']);
  expect([open('trial'), open('pro')]).toEqual([fleet.charts, fleet.charts]);
});
