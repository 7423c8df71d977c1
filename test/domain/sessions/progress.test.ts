import { coverageOf, streakLength, weakestTopics } from '../../../src/domain/sessions/progress';

test.each([
  [[], 0],
  [['2027-03-15'], 1],
  [['2027-03-13', '2027-03-14'], 2],
  [['2027-03-12', '2027-03-13'], 0],
  [['2027-03-11', '2027-03-13', '2027-03-14', '2027-03-15'], 3],
  [['2027-03-15', '2028-01-01'], 1],
])('%j is a streak of %d on March 15, just after the clocks change', (days, length) => {
  expect(streakLength(days, '2027-03-15')).toBe(length);
});

test('a long poor record is weaker than one miss, and a perfect topic is not weak', () => {
  const tallies = [
    { key: 'rigging', correct: 0, total: 1 },
    { key: 'hazards', correct: 1, total: 1 },
    { key: 'wire_rope', correct: 4, total: 20 },
  ];
  expect(weakestTopics(tallies).map(({ key }) => key)).toEqual(['wire_rope', 'rigging']);
});

test('coverage leaves out other exams and retired questions', () => {
  const bank = [
    { id: 'a', exam: 'core' },
    { id: 'b', exam: 'core' },
    { id: 'c', exam: 'TLL' },
  ];
  expect(coverageOf(bank, 'core', new Map([['a'], ['c'], ['retired']]))).toEqual({
    seen: 1,
    total: 2,
  });
});
