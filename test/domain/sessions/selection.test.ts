import * as fc from 'fast-check';
import bank from '../../../src/data/questions.json';
import { DOMAINS, EXAMS } from '../../../src/domain/questions/question';
import { seededRandom } from '../../../src/domain/random';
import { composeMock, minutesAtExamPace, mockFormat } from '../../../src/domain/sessions/mockExam';
import {
  missedQuestions,
  questionsOnTopics,
  selectQuestions,
} from '../../../src/domain/sessions/selection';

const today = '2027-03-10';
const learner = (answers = {}, seed = 1) => ({
  history: new Map(Object.entries(answers)),
  today,
  random: seededRandom(seed),
});
const select = (ids, count, answers, seed) =>
  selectQuestions(
    [...ids].map((id) => ({ id })),
    count,
    learner(answers, seed),
  )
    .map(({ id }) => id)
    .join('');
const missed = { correct: false, day: '2027-03-09', answeredAt: 5 };

test('unseen come first, then earlier days’ misses, then the longest unasked', () => {
  const answers = {
    a: { correct: false, day: today, answeredAt: 9 },
    b: { correct: true, day: '2027-03-01', answeredAt: 1 },
    c: missed,
  };
  expect(select('abcd', 4, answers)).toBe('dcba');
});

test('misses return while unseen questions remain, without crowding them out', () => {
  expect(select('abcdefghijklWXYZ', 10, { W: missed, X: missed, Y: missed, Z: missed })).toMatch(
    /^[a-l]{7}[W-Z]{3}$/,
  );
});

test('too few matches give a shorter set', () => {
  expect(select('abc', 50)).toHaveLength(3);
});

test('within a day nothing repeats until everything has been asked', () => {
  const ids = 'abcdefghijklmnopqrstuvwxyz';
  fc.assert(
    fc.property(fc.nat(), fc.integer({ min: 1, max: 26 }), (seed, size) => {
      const answers = {};
      let asked = '';
      while (asked.length < ids.length) {
        for (const id of select(ids, size, answers, seed)) {
          asked += id;
          answers[id] = { correct: asked.length % 2 === 0, day: today, answeredAt: asked.length };
        }
      }
      return new Set(asked.slice(0, ids.length)).size === ids.length;
    }),
  );
});

test('a question leaves "Missed" once it is answered rightly', () => {
  const { history } = learner({ [bank[0].id]: missed, [bank[1].id]: { ...missed, correct: true } });
  expect(missedQuestions(bank, history)).toEqual([bank[0]]);
});

test('a weak topic that the target exam lacks is drawn from core', () => {
  const questions = [
    { exam: 'core', topic: 'rigging' },
    { exam: 'TLL', topic: 'hazards' },
  ];
  expect(questionsOnTopics(questions, ['TLL'], ['rigging'])).toEqual([questions[0]]);
});

test.each(EXAMS)('a %s mock has the real exam’s length, time and domain weights', (exam) => {
  const [count, minutes, weights] =
    exam === 'core' ? [95, 90, [22, 28, 23, 27]] : [28, 60, [12, 30, 23, 35]];
  expect(mockFormat(exam)).toMatchObject({ count, minutes });
  expect(minutesAtExamPace(exam, count)).toBe(minutes);
  for (let seed = 0; seed < 10; seed += 1) {
    const paper = composeMock(bank, exam, learner({}, seed));
    expect(new Set(paper).size).toBe(count);
    expect(
      paper.every((question) => question.exam === exam && (exam !== 'core' || question.options)),
    ).toBe(true);
    DOMAINS.forEach((domain, index) => {
      const drawn = paper.filter((question) => question.domain === domain).length;
      expect(Math.abs(drawn - (count * weights[index]) / 100)).toBeLessThan(1);
    });
  }
});
