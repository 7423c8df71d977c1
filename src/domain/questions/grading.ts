import { toHundredths } from '../numbers/exact';
import type { Question, Slip } from './question';

/** chosenIndex counts in the question's own options, whatever order they were shown in. */
export type Answer = { chosenIndex: number | null; numericValue: number | null };

function matches(question: Question, answer: Answer, index: number | null, value: number | null) {
  if (question.options) return answer.chosenIndex !== null && answer.chosenIndex === index;
  if (answer.numericValue === null || value === null) return false;
  const gap = Math.abs(toHundredths(answer.numericValue) - toHundredths(value));
  return gap <= toHundredths(question.tolerance);
}

export const isCorrect = (question: Question, answer: Answer): boolean =>
  matches(question, answer, question.answerIndex, question.numericAnswer);

export const slipBehind = (question: Question, answer: Answer): Slip | undefined =>
  question.working?.slips.find((slip) => matches(question, answer, slip.optionIndex, slip.value));

/** The calculator knows nothing of reeving, so it would overrate a lift that the rope limits. */
export const calculatorLiftOf = ({ working }: Question) =>
  working?.kind === 'reevingLimit' ? null : working?.lift;
