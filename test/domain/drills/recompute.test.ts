import { recomputeProblems } from '../../../content/calculated/recompute';
import { fleet } from '../../../src/data/fleet';
import { generateQuestion } from '../../../src/domain/drills/generate';
import { EVERY_KIND } from './support';

const typed = (kind) =>
  generateQuestion(fleet, { id: kind, kind, exam: 'TLL', format: 'typed', seed: 3 });
const problemsOf = (question, charts = fleet.charts) =>
  recomputeProblems([question], { ...fleet, charts }).join('\n');

test('a wrong key is caught in every kind and format', () => {
  const unnoticed = EVERY_KIND.map((request) => generateQuestion(fleet, { ...request, seed: 3 }))
    .map((question) =>
      question.options
        ? { ...question, answerIndex: (question.answerIndex + 1) % 4 }
        : { ...question, numericAnswer: question.working.slips[0].value },
    )
    .filter((question) => !problemsOf(question).includes('key'));
  expect(unnoticed).toEqual([]);
});

test('a second right option is caught', () => {
  const request = { id: 'q', kind: 'noRating', exam: 'TLL', format: 'choice', seed: 3 };
  const question = generateQuestion(fleet, request);
  question.options[(question.answerIndex + 1) % 4] = '35 ft boom at 31 ft radius';
  expect(problemsOf(question)).toContain('is right but is not the key');
});

test('the key is worked from the gear that the stem names', () => {
  const question = typed('netOnBlock');
  const stem = question.stem.replace('jib is stowed', 'jib is erected');
  expect(problemsOf(question)).toBe('');
  expect(problemsOf({ ...question, stem })).toContain('the key is');
});

test('the key is worked from the chart that is shown', () => {
  const derated = fleet.charts.map((chart) => ({
    ...chart,
    rows: chart.rows.map((row) => ({ ...row, grossLb: row.grossLb - 100 })),
  }));
  expect(problemsOf(typed('betweenRows'), derated)).toContain('the key is');
});

test.each([
  ['netOnBlock', 'Nothing else is on the boom or hook. '],
  ['netOnBlock', 'The reeving does not limit the lift. '],
  ['percentOfNet', 'load ÷ net capacity'],
  ['percentOfGross', 'to the nearest tenth of a percent'],
])('%s cannot be solved without "%s"', (kind, words) => {
  const question = typed(kind);
  expect(problemsOf({ ...question, stem: question.stem.replace(words, '') })).toContain(
    'cannot be solved',
  );
});

test('a tolerance too tight for honest rounding is caught', () => {
  expect(problemsOf({ ...typed('cylinderWeight'), tolerance: 0 })).toContain('honest rounding');
});

test('working that marks the wrong cell is caught', () => {
  const question = typed('exactLookup');
  question.working.lift.radiusFt += 1;
  expect(problemsOf(question)).toContain('governing cell');
});
