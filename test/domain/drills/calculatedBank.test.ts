import { calculatedQuestions } from '../../../content/calculated';
import { recomputeProblems } from '../../../content/calculated/recompute';
import { fleet } from '../../../src/data/fleet';
import { KIND_NAMES } from '../../../src/domain/drills/kinds';
import { scoresByRank } from './support';

const bank = calculatedQuestions(fleet);

test('every key recomputes', () => {
  expect(recomputeProblems(bank, fleet)).toEqual([]);
});

test('every kind is in the bank', () => {
  expect(new Set(bank.map(({ working }) => working.kind))).toEqual(new Set(KIND_NAMES));
});

test.each([
  ['exam', 'core', 110],
  ['exam', 'TLL', 30],
  ['exam', 'TSS', 30],
  ['exam', 'LBC', 30],
  ['exam', 'LBT', 30],
  ['topic', 'load_chart', 90],
  ['topic', 'net_capacity', 22],
  ['topic', 'radius_boom', 22],
  ['topic', 'deductions', 22],
  ['topic', 'percent_capacity', 22],
  ['options', null, 70],
])('%s %s has at least %d questions', (field, value, least) => {
  expect(bank.filter((question) => question[field] === value).length).toBeGreaterThanOrEqual(least);
});

test('the core exam has at least 55 multiple-choice chart questions', () => {
  const usable = bank.filter(
    ({ exam, domain, options }) => exam === 'core' && domain === 'charts' && options,
  );
  expect(usable.length).toBeGreaterThanOrEqual(55);
});

test('no two questions share an id or a worked solution', () => {
  expect(new Set(bank.map(({ id }) => id)).size).toBe(bank.length);
  expect(new Set(bank.map(({ working }) => working.steps.join())).size).toBe(bank.length);
});

test('picking a figure by its size scores under 35%', () => {
  expect(Math.max(...scoresByRank(bank))).toBeLessThan(0.35);
});
