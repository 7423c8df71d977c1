import { daysFrom, type Day } from '../calendar';
import type { Exam, Question, Topic } from '../questions/question';
import type { Tally } from './results';
import { questionsMatching, type History } from './selection';

const WEAK_TOPICS_SHOWN = 3;

/** Consecutive days with an answer, ending today or yesterday. */
export function streakLength(studyDays: Day[], today: Day): number {
  const daysAgo = new Set(studyDays.map((day) => daysFrom(day, today)));
  const end = daysAgo.has(0) ? 0 : 1;
  let length = 0;
  while (daysAgo.has(end + length)) length += 1;
  return length;
}

// Pulled toward one half, so that a single miss does not outrank a long poor record.
const likelyAccuracy = ({ correct, total }: Tally<Topic>) => (correct + 1) / (total + 2);

export const weakestTopics = (tallies: Tally<Topic>[]) =>
  tallies
    .filter(({ correct, total }) => correct < total)
    .sort((a, b) => likelyAccuracy(a) - likelyAccuracy(b))
    .slice(0, WEAK_TOPICS_SHOWN);

export function coverageOf(bank: Question[], exam: Exam, history: History) {
  const questions = questionsMatching(bank, [exam]);
  return { seen: questions.filter(({ id }) => history.has(id)).length, total: questions.length };
}
