import bank from '../../../src/data/questions.json';
import { calculatorLiftOf, slipBehind } from '../../../src/domain/questions/grading';
import { closingOf, gradeDraft, typedAnswerText } from '../../../src/domain/sessions/answers';
import {
  itemsToReview,
  percentOf,
  scoreFinding,
  tallyBy,
} from '../../../src/domain/sessions/results';
import { resumeIndex, secondsLeft, withQuestions } from '../../../src/domain/sessions/session';
import { sampleRun } from '../../support/records';

const grade = (question, draft) =>
  gradeDraft({ question, draft: { chosenIndex: null, typed: '', ...draft } });

test('in the whole bank, the key is graded right and every other option wrong', () => {
  for (const question of bank.filter(({ options }) => options)) {
    const right = [0, 1, 2, 3].filter(
      (chosenIndex) => grade(question, { chosenIndex }).answer.correct,
    );
    expect(right).toEqual([question.answerIndex]);
  }
});

test('every typed key passes as the app prints it, and every slip fails and is named', () => {
  for (const question of bank.filter(({ options }) => !options)) {
    expect(
      grade(question, { typed: typedAnswerText(question, question.numericAnswer) }).answer.correct,
    ).toBe(true);
    for (const { value } of question.working.slips) {
      const { answer, error } = grade(question, { typed: String(value) });
      expect(error ?? (!answer.correct && slipBehind(question, answer).message)).toBeTruthy();
    }
  }
});

test('a question about what the reeving allows does not open in the calculator', () => {
  const reeved = bank.filter(({ working }) => working?.kind === 'reevingLimit');
  expect(new Set(reeved.map(calculatorLiftOf))).toEqual(new Set([null]));
});

test('a tolerance includes its edges', () => {
  const question = { options: null, numericAnswer: 62.3, tolerance: 0.1, unit: 'percent' };
  const marks = ['62.19', '62.2', '62,4 %', '62.41'].map(
    (typed) => grade(question, { typed }).answer.correct,
  );
  expect(marks).toEqual([false, true, true, false]);
});

test('a blank or unreadable answer is not graded', () => {
  expect(grade({ options: ['a'] }, {})).toEqual({ error: 'Choose an answer first' });
  expect(grade({ options: null, unit: 'lb' }, { typed: '12.000' })).toEqual({
    error: 'Type 12000 or 12',
  });
});

test('options are shuffled without losing one', () => {
  const orders = sampleRun(1, { count: 50 })
    .items.map((item) => item.optionOrder)
    .filter((order) => order.length);
  expect(new Set(orders.map((order) => order[0])).size).toBe(4);
  expect(new Set(orders.map((order) => order.toSorted().join('')))).toEqual(new Set(['0123']));
});

test('a set resumes at its first unanswered question, and a mock where it was left', () => {
  const run = sampleRun(1);
  run.items[0].answer = run.items[1].answer = { correct: true };
  expect(resumeIndex(run)).toBe(2);
  const mock = { ...run.session, kind: 'mock', position: 3 };
  const afterARetirement = withQuestions(
    run.items,
    run.items.slice(1).map((item) => item.question),
  );
  expect(afterARetirement[resumeIndex({ session: mock, items: afterARetirement })].position).toBe(
    3,
  );
});

test('a timed set scores unanswered questions only once time is up', () => {
  const run = sampleRun(1, { minutes: 1, at: 0 });
  expect([59_001, 60_000, 99_000].map((now) => secondsLeft(run.session.deadline, now))).toEqual([
    1, 0, 0,
  ]);
  expect(closingOf(run, 59_999, () => 'id').scoredIds).toHaveLength(0);
  expect(closingOf(run, 60_000, () => 'id').scoredIds).toHaveLength(5);
});

test('a mock found days after its deadline is graded as of the deadline', () => {
  const run = sampleRun(1, { kind: 'mock', minutes: 1, at: 0 });
  const item = run.items.find(({ question }) => question.options);
  item.draft.chosenIndex = item.question.answerIndex;
  expect(closingOf(run, 9e8, () => 'id').attempts).toMatchObject([
    { questionId: item.questionId, correct: true, answeredAt: 60_000 },
  ]);
});

test('results count every question, and only a mock reveals the unanswered', () => {
  const items = [true, false, undefined].map((correct) => ({
    topic: 'rigging',
    answer: correct === undefined ? null : { correct },
  }));
  expect(tallyBy(items, 'topic')).toEqual([{ key: 'rigging', correct: 1, total: 3 }]);
  expect(itemsToReview({ session: { kind: 'practice' }, items }, 'wrong')).toEqual([items[1]]);
  expect(itemsToReview({ session: { kind: 'mock' }, items }, 'wrong')).toEqual(items.slice(1));
});

test('a score just under the target never reads as 70%', () => {
  expect(percentOf(139, 200)).toBe(69);
  expect([139, 140].map((score) => scoreFinding({ score, count: 200 }).verdict)).toEqual([
    'yellow',
    'green',
  ]);
});
