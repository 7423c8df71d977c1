import type { Answer } from '../questions/grading';
import { examCode } from '../questions/names';
import type { Domain, Exam, Question, Topic } from '../questions/question';
import { shuffled, type Random } from '../random';

const KIND_NAMES = {
  practice: 'practice',
  drill: 'chart drill',
  mock: 'mock exam',
  missed: 'Missed questions',
  weakest: 'Weakest topics',
  bookmarks: 'Bookmarks',
};

export type SessionKind = keyof typeof KIND_NAMES;

export type Session = {
  id: string;
  kind: SessionKind;
  exam: Exam;
  topics: Topic[];
  count: number;
  startedAt: number;
  finishedAt: number | null;
  score: number;
  deadline: number | null;
  /** The question on screen in a mock exam. Other sets resume at their first unanswered one. */
  position: number;
};

/** What is chosen or typed, before it is graded. */
export type Draft = { chosenIndex: number | null; typed: string };
export type GradedAnswer = Answer & { correct: boolean };

export type SessionItem = {
  position: number;
  questionId: string;
  topic: Topic;
  domain: Domain;
  optionOrder: number[];
  /** A drill is in no bank, so it is stored whole. */
  drill: Question | null;
  flagged: boolean;
  draft: Draft;
  answer: GradedAnswer | null;
};

export type AskedItem = SessionItem & { question: Question };
export type Run<Item = SessionItem> = { session: Session; items: Item[] };

export const askedItem = (
  kind: SessionKind,
  question: Question,
  position: number,
  random: Random,
): AskedItem => ({
  position,
  question,
  questionId: question.id,
  topic: question.topic,
  domain: question.domain,
  optionOrder: shuffled(random, [...(question.options ?? []).keys()]),
  drill: kind === 'drill' ? question : null,
  flagged: false,
  draft: { chosenIndex: null, typed: '' },
  answer: null,
});

export type SetPlan = Pick<Session, 'kind' | 'exam'> & { questions: Question[]; minutes?: number };

export function newRun(plan: SetPlan, id: string, now: number, random: Random): Run<AskedItem> {
  const { kind, exam, questions, minutes } = plan;
  return {
    session: {
      id,
      kind,
      exam,
      topics: [...new Set(questions.map((question) => question.topic))],
      count: questions.length,
      startedAt: now,
      finishedAt: null,
      score: 0,
      deadline: minutes === undefined ? null : now + minutes * 60_000,
      position: 0,
    },
    items: questions.map((question, position) => askedItem(kind, question, position, random)),
  };
}

/** Leaves out questions that a later release retired. Their answers still count. */
export const withQuestions = (items: SessionItem[], bank: Question[]): AskedItem[] =>
  items.flatMap((item) => {
    const question = item.drill ?? bank.find(({ id }) => id === item.questionId);
    return question ? [{ ...item, question }] : [];
  });

export function resumeIndex({ session, items }: Run): number {
  if (session.finishedAt !== null) return 0;
  const index = items.findIndex((item) =>
    session.kind === 'mock' ? item.position >= session.position : item.answer === null,
  );
  return index < 0 ? items.length - 1 : index;
}

export const secondsLeft = (deadline: number, now: number) =>
  Math.max(0, Math.ceil((deadline - now) / 1000));

export const isOutOfTime = ({ deadline }: Session, now: number) =>
  deadline !== null && now >= deadline;

export const sessionTitle = ({ kind, exam }: Pick<Session, 'kind' | 'exam'>) =>
  ['practice', 'drill', 'mock'].includes(kind)
    ? `${examCode(exam)} ${KIND_NAMES[kind]}`
    : KIND_NAMES[kind];
