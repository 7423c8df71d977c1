import type { Day } from '../calendar';
import type { Exam, Question, Topic } from '../questions/question';
import { shuffled, type Random } from '../random';

export type LastAnswer = { correct: boolean; answeredAt: number; day: Day };
/** The latest answer to each bank question, by question id. */
export type History = Map<string, LastAnswer>;
export type Learner = { history: History; today: Day; random: Random };

export const SET_SIZE = { least: 5, usual: 10, most: 50, step: 5 };

// Without a share of their own, misses would wait until the whole bank had been seen.
const SHARE_FOR_MISSES = 0.3;

/** No topics means every topic. */
export const questionsMatching = (bank: Question[], exams: Exam[], topics: Topic[] = []) =>
  bank.filter(
    ({ exam, topic }) => exams.includes(exam) && (topics.length === 0 || topics.includes(topic)),
  );

/** Core covers every topic, so it fills in where the target exams have nothing on these. */
export function questionsOnTopics(bank: Question[], targetExams: Exam[], topics: Topic[]) {
  const targeted = questionsMatching(bank, targetExams, topics);
  return targeted.length > 0 ? targeted : questionsMatching(bank, ['core'], topics);
}

export const missedQuestions = (bank: Question[], history: History) =>
  bank.filter(({ id }) => history.get(id)?.correct === false);

/** Unseen questions, then those missed on an earlier day, then the longest unasked. */
export function selectQuestions(pool: Question[], count: number, learner: Learner): Question[] {
  const { history, today, random } = learner;
  const answeredAt = ({ id }: Question) => history.get(id)?.answeredAt ?? 0;
  const unseen: Question[] = [];
  const due: Question[] = [];
  const rest: Question[] = [];
  for (const question of shuffled(random, pool).sort((a, b) => answeredAt(a) - answeredAt(b))) {
    const last = history.get(question.id);
    if (!last) unseen.push(question);
    else if (!last.correct && last.day < today) due.push(question);
    else rest.push(question);
  }
  const keptForMisses = Math.min(due.length, Math.floor(count * SHARE_FOR_MISSES));
  return [...unseen.slice(0, count - keptForMisses), ...due, ...rest].slice(0, count);
}
