import { mockCounts, questionCounts, shortfalls } from '../../content/checks/counts';
import { duplicateProblems } from '../../content/checks/duplicates';
import { guessingProblems } from '../../content/checks/guessing';
import bank from '../../src/data/questions.json';
import { only, times, typed, written } from './fixtures';

describe('duplicates', () => {
  const beside = (first, patch) => duplicateProblems([first, { ...first, id: 'twin', ...patch }]);

  test('catches a stem repeated in other capitals, whatever its key', () => {
    const patch = { stem: written().stem.toUpperCase(), answerIndex: 0 };
    expect(beside(written(), patch)).toEqual(['twin: duplicates rope-001']);
  });

  test('catches a light rewording', () => {
    const stem = 'During a shift inspection you notice kinks in a hoist rope. What happens next?';
    expect(beside(written(), { stem })).toEqual(['twin: nearly duplicates rope-001']);
  });

  test('allows another question with the same key', () => {
    expect(beside(written(), { stem: 'A hook has a cracked saddle. What do you do?' })).toEqual([]);
  });

  test('a drawing is part of the stem', () => {
    expect(beside(written({ image: 'rope-kink' }), { image: 'rope-birdcage' })).toEqual([]);
    expect(beside(written({ image: 'rope-kink' }), {})).toEqual(only('duplicates'));
  });

  test('calculated questions repeat only when figures and chart are identical', () => {
    expect(beside(typed(), { stem: typed().stem.replace('42', '43') })).toEqual([]);
    expect(beside(typed(), { chartRef: 'tll-mid-360' })).toEqual([]);
    expect(beside(typed(), {})).toEqual(['twin: duplicates calc-001']);
  });
});

describe('guessing', () => {
  const keyed = (answerIndex, key = 'mid', exam = 'core') =>
    written({ exam, answerIndex, options: ['one', 'two', 'six'].toSpliced(answerIndex, 0, key) });
  const fair = times(400, (at) => keyed(at % 4));

  test('a fair bank passes', () => expect(guessingProblems(fair)).toEqual([]));

  test.each([
    ['longest', (at) => keyed(at % 4, 'lengthy', 'TSS')],
    ['shortest', (at) => keyed(at % 4, 'a', 'TSS')],
    ['third', () => keyed(2, 'mid', 'TSS')],
  ])('catches one small exam whose key is the %s option', (strategy, make) => {
    expect(guessingProblems([...fair, ...times(8, make)])).toEqual([
      `TSS: always picking the ${strategy} option scores 100.0%`,
    ]);
  });

  test('32% passes and 33% fails, however many typed questions there are', () => {
    const withFirst = (count) => [
      ...times(100, (at) => keyed(at < count ? 0 : 1 + (at % 3))),
      ...times(100, () => typed()),
    ];
    expect(guessingProblems(withFirst(32))).toEqual([]);
    expect(guessingProblems(withFirst(33))).toContain(
      'bank: always picking the first option scores 33.0%',
    );
  });
});

describe('counts', () => {
  const signals = times(12, (at) => `signal-${at}`);
  const problemsOf = (questions, drawingIds = signals) =>
    shortfalls([...questionCounts(questions, drawingIds), ...mockCounts(questions)]);

  test('the bank passes', () => expect(problemsOf(bank)).toEqual([]));

  test.each([
    ['questions', 600, () => true],
    ['written questions', 420, (q) => !q.working],
    ['calculated questions', 180, (q) => q.working],
    ['calculated load_chart questions', 80, (q) => q.working && q.topic === 'load_chart'],
    ['typed answers', 60, (q) => !q.options],
    ['questions with a drawing', 40, (q) => q.image],
    ['hazards questions', 25, (q) => q.topic === 'hazards'],
    ['LBT questions', 55, (q) => q.exam === 'LBT'],
    ['site questions for the TLL mock exam', 3, (q) => q.exam === 'TLL' && q.domain === 'site'],
    [
      'charts questions for the core mock exam',
      26,
      (q) => q.exam === 'core' && q.domain === 'charts' && q.options,
    ],
  ])('catches one too few %s', (label, least, counted) => {
    const thinned = [...bank.filter((q) => !counted(q)), ...bank.filter(counted).slice(1, least)];
    expect(problemsOf(thinned)).toContain(`Too few ${label}: ${least - 1} of ${least}`);
  });

  test('catches too few kinds', () => {
    const oneKind = bank.map((q) => (q.working ? { ...q, working: typed().working } : q));
    expect(problemsOf(oneKind)).toEqual(['Too few kinds of calculated question: 1 of 20']);
  });

  test('catches a missing signal', () => {
    expect(problemsOf(bank, signals.slice(1))).toEqual(['Too few hand signal drawings: 11 of 12']);
  });
});
