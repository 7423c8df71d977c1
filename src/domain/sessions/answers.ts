import { dayOf, type Day } from '../calendar';
import { formatMeasure } from '../numbers/format';
import { MAX_LOAD_LB, readFields, type FieldRule } from '../numbers/readFields';
import { isCorrect, type Answer } from '../questions/grading';
import type { Question, Topic } from '../questions/question';
import type { AskedItem, GradedAnswer, SessionItem } from './session';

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
