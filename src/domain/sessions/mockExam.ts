import { sum } from '../numbers/exact';
import { DOMAINS, type Domain, type Exam, type Question } from '../questions/question';
import { shuffled } from '../random';
import { questionsMatching, selectQuestions, type Learner } from './selection';

/** Ours, not the certifier's: the real pass mark is not published. */
export const STUDY_TARGET_PERCENT = 70;

type MockFormat = { minutes: number; typedAnswers: boolean; quotas: Record<Domain, number> };

// 22, 28, 23 and 27% of 95, and 12, 30, 23 and 35% of 28, each by largest remainder.
const CORE: MockFormat = {
  minutes: 90,
  typedAnswers: false,
  quotas: { site: 21, operations: 26, technical: 22, charts: 26 },
};
const SPECIALTY: MockFormat = {
  minutes: 60,
  typedAnswers: true,
  quotas: { site: 3, operations: 8, technical: 7, charts: 10 },
};

export function mockFormat(exam: Exam) {
  const format = exam === 'core' ? CORE : SPECIALTY;
  return { ...format, count: sum(Object.values(format.quotas)) };
}

/** The time that the real exam allows for this many questions. */
export function minutesAtExamPace(exam: Exam, questions: number) {
  const { minutes, count } = mockFormat(exam);
  return Math.ceil((questions * minutes) / count);
}

export function mockPool(bank: Question[], exam: Exam, domain: Domain) {
  const { typedAnswers } = mockFormat(exam);
  return questionsMatching(bank, [exam]).filter(
    (question) => question.domain === domain && (typedAnswers || question.options),
  );
}

export const composeMock = (bank: Question[], exam: Exam, learner: Learner): Question[] =>
  shuffled(
    learner.random,
    DOMAINS.flatMap((domain) =>
      selectQuestions(mockPool(bank, exam, domain), mockFormat(exam).quotas[domain], learner),
    ),
  );
