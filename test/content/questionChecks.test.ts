import { bannedFormProblems } from '../../content/checks/bannedForms';
import { shapeProblems } from '../../content/checks/questionShape';
import { referenceProblems } from '../../content/checks/references';
import { slipProblems } from '../../content/checks/slips';
import { fleet } from '../../src/data/fleet';
import { only, typed, working, written } from './fixtures';

describe('shape', () => {
  test('sound questions pass', () => {
    const percentage = typed({ numericAnswer: 74.48, unit: 'percent', tolerance: 0.5 });
    expect([written(), typed(), percentage].flatMap(shapeProblems)).toEqual([]);
  });

  test.each([
    ['answerIndex', written({ answerIndex: 4 })],
    ['options', written({ options: ['One', 'Two', 'Three'] })],
    ['Two options are the same', written({ options: ['One', 'Two', 'two', 'Four'] })],
    ['numericAnswer', written({ numericAnswer: 6 })],
    ['explanation', written({ explanation: ' ' })],
    ['exam', written({ exam: 'LAT' })],
    ['unit', typed({ unit: undefined })],
    ['numericAnswer', typed({ numericAnswer: 74.479 })],
    ['working.steps', typed({ working: working({ steps: [] }) })],
  ])('catches: %s', (problem, question) => expect(shapeProblems(question)).toEqual(only(problem)));
});

describe('references', () => {
  const problemsWith = (patch) => referenceProblems(typed(patch), fleet.charts, ['rope-kink']);

  test.each([{}, { image: 'rope-kink' }, { exam: 'TSS', chartRef: 'tss-mid-360' }])(
    '%j passes',
    (patch) => expect(problemsWith(patch)).toEqual([]),
  );

  test.each([
    ['there is no chart tll-gone', { chartRef: 'tll-gone' }],
    ['there is no drawing rope-gone', { image: 'rope-gone' }],
    ['tll-mid-360 is not a sample', { chartRef: 'tll-mid-360' }],
    ['lbc-half-360 is not a sample', { chartChoices: ['tll-full-360', 'lbc-half-360'] }],
    ['not a chart of the TSS crane', { exam: 'TSS' }],
    ['not the first of chartChoices', { chartChoices: ['lbc-full-360', 'tll-full-360'] }],
    ['worked on lbc-full-360', { working: working({ lift: { chartId: 'lbc-full-360' } }) }],
  ])('catches: %s', (problem, patch) => expect(problemsWith(patch)).toEqual(only(problem)));
});

describe('slips', () => {
  const choiceWithSlipsAt = (...indexes) => {
    const slips = indexes.map((optionIndex) => ({ optionIndex, value: null, message: 'A slip.' }));
    return written({ working: working({ slips }) });
  };

  test('a tolerance may come up to a slip but not reach it', () => {
    expect(slipProblems(typed({ tolerance: 4699.99 }))).toEqual([]);
    expect(slipProblems(typed({ tolerance: 4700 }))).toEqual(only('a slip scores as right'));
  });

  test('each wrong option is a slip, and the key is not', () => {
    expect(slipProblems(choiceWithSlipsAt(0, 2, 3))).toEqual([]);
    expect(slipProblems(choiceWithSlipsAt(0, 3))).toEqual(only('"Lubricate it"'));
    expect(slipProblems(choiceWithSlipsAt(0, 1, 2, 3))).toEqual(only('a slip scores as right'));
  });
});

describe('banned forms', () => {
  test.each([
    [{ options: ['All of the above'] }, 'leans on the others'],
    [{ options: ['None of these'] }, 'leans on the others'],
    [{ options: ['Both A and C'] }, 'letter or position'],
    [{ explanation: 'Option B ignores the block.' }, 'letter or position'],
    [{ explanation: 'The last option ignores the block.' }, 'letter or position'],
    [{ options: ['1926.1413(a)'] }, 'paragraph number'],
    [{ source: 'example.com/cranes' }, 'web address'],
    [{ source: '29 CFR 1926.1413 (NOTE-22)' }, 'reference code'],
    [{ source: 'XY-04' }, 'reference code'],
    [{ source: 'A99' }, 'reference code'],
  ])('catches %j', (patch, problem) => {
    expect(bannedFormProblems(written(patch))).toEqual(only(problem));
  });

  test.each([
    { stem: 'What clearance does Table A set?' },
    { options: ['Both arms out, palms down'] },
    { source: 'ASME B30.10; Broderson IC-40 manual; Army TM 5-3810-307-10' },
  ])('allows %j', (patch) => expect(bannedFormProblems(written(patch))).toEqual([]));
});
