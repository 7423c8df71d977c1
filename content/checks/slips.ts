import { isCorrect, slipBehind } from '../../src/domain/questions/grading';
import type { Question } from '../../src/domain/questions/question';

/** Grades each named slip with the app's own rule. */
export function slipProblems(question: Question): string[] {
  if (!question.working) return [];
  const admitted = question.working.slips.filter((slip) =>
    isCorrect(question, { chosenIndex: slip.optionIndex, numericValue: slip.value }),
  );
  const unexplained = (question.options ?? []).filter((_, chosenIndex) => {
    const answer = { chosenIndex, numericValue: null };
    return !isCorrect(question, answer) && !slipBehind(question, answer);
  });
  return [
    ...admitted.map((slip) => `${question.id}: a slip scores as right: ${slip.message}`),
    ...unexplained.map((option) => `${question.id}: no slip leads to the option "${option}"`),
  ];
}
