import { dayOf, type Day } from '../calendar';
import { formatMeasure } from '../numbers/format';
import { MAX_LOAD_LB, readFields, type FieldRule } from '../numbers/readFields';
import { isCorrect, type Answer } from '../questions/grading';
import type { Question, Topic } from '../questions/question';
import type { Finding } from '../verdict';
import {
  isOutOfTime,
  type AskedItem,
  type GradedAnswer,
  type Run,
  type SessionItem,
} from './session';

export type Attempt = GradedAnswer & {
  id: string;
  sessionId: string;
  questionId: string;
  topic: Topic;
  answeredAt: number;
  /** The local day when it was answered, which travel does not change. */
  day: Day;
};

export const typedAnswerRule = (question: Question): FieldRule => ({
  label: 'Your answer',
  unit: question.unit ?? 'count',
  max: MAX_LOAD_LB,
});

type Grading = { answer: GradedAnswer; error?: never } | { answer?: never; error?: string };

export function gradeDraft({ question, draft }: AskedItem): Grading {
  const graded = (answer: Answer) => ({
    answer: { ...answer, correct: isCorrect(question, answer) },
  });
  if (question.options) {
    if (draft.chosenIndex === null) return { error: 'Choose an answer first' };
    return graded({ chosenIndex: draft.chosenIndex, numericValue: null });
  }
  const { values, errors } = readFields({ typed: typedAnswerRule(question) }, draft);
  return values
    ? graded({ chosenIndex: null, numericValue: values.typed })
    : { error: errors.typed };
}

export const hasUsableDraft = (item: AskedItem) => gradeDraft(item).answer !== undefined;

export const attemptOf = (
  { questionId, topic }: SessionItem,
  answer: GradedAnswer,
  stamp: Pick<Attempt, 'id' | 'sessionId' | 'answeredAt'>,
): Attempt => ({ ...answer, ...stamp, questionId, topic, day: dayOf(stamp.answeredAt) });

export const typedAnswerText = (question: Question, value: number) =>
  formatMeasure(value, typedAnswerRule(question).unit);

export function answerFinding({ answer }: SessionItem): Finding {
  if (answer?.correct) return { verdict: 'green', title: 'Correct' };
  return { verdict: 'red', title: answer ? 'Wrong' : 'Not answered' };
}

/** What ending a session now comes to. A mock exam's answers are graded only here. */
export function closingOf({ session, items }: Run<AskedItem>, now: number, newId: () => string) {
  const isMock = session.kind === 'mock';
  const finishedAt = Math.min(now, session.deadline ?? now);
  const attempts = (isMock ? items : []).flatMap((item) => {
    const { answer } = gradeDraft(item);
    const stamp = { id: newId(), sessionId: session.id, answeredAt: finishedAt };
    return answer ? [attemptOf(item, answer, stamp)] : [];
  });
  // A set that the user ends early is scored on what was answered. An exam or a timer is not.
  const scoresAll = isMock || isOutOfTime(session, now);
  return { finishedAt, attempts, scoredIds: scoresAll ? items.map((item) => item.questionId) : [] };
}
