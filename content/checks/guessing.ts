import { sum } from '../../src/domain/numbers/exact';
import { EXAMS, type Question } from '../../src/domain/questions/question';

const GUESSING_LIMIT_PERCENT = 33;

/** The guesser takes the option that this rates highest. */
type Appeal = (option: string, position: number) => number;

const atPosition =
  (wanted: number): Appeal =>
  (_, position) =>
    Number(position === wanted);

const STRATEGIES: Record<string, Appeal> = {
  longest: (option) => option.length,
  shortest: (option) => -option.length,
  first: atPosition(0),
  second: atPosition(1),
  third: atPosition(2),
  fourth: atPosition(3),
};

// Among options that tie, the guesser picks at random.
function chanceOfKey({ options, answerIndex }: Question, appeal: Appeal) {
  const appeals = (options ?? []).map(appeal);
  const picks = [...appeals.keys()].filter((at) => appeals[at] === Math.max(...appeals));
  return picks.filter((at) => at === answerIndex).length / picks.length;
}

// Typed questions are left out, since they would only flatter the scores.
function scoresOn(questions: Question[]) {
  const choices = questions.filter((question) => question.options);
  return Object.entries(STRATEGIES).map(([strategy, appeal]) => ({
    strategy,
    percent: (100 * sum(choices.map((question) => chanceOfKey(question, appeal)))) / choices.length,
  }));
}

export const guessingScores = (questions: Question[]) => [
  { scope: 'bank', scores: scoresOn(questions) },
  ...EXAMS.map((exam) => ({
    scope: exam,
    scores: scoresOn(questions.filter((question) => question.exam === exam)),
  })),
];

export const guessingProblems = (questions: Question[]): string[] =>
  guessingScores(questions).flatMap(({ scope, scores }) =>
    scores
      .filter(({ percent }) => percent >= GUESSING_LIMIT_PERCENT)
      .map(
        ({ strategy, percent }) =>
          `${scope}: always picking the ${strategy} option scores ${percent.toFixed(1)}%`,
      ),
  );
