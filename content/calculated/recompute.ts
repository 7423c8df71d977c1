import type { KindName } from '../../src/domain/drills/kinds';
import { governingRow, type Fleet } from '../../src/domain/lift/chart';
import { formatMeasure } from '../../src/domain/numbers/format';
import { isCorrect } from '../../src/domain/questions/grading';
import type { Question, Working } from '../../src/domain/questions/question';
import { chartReadingSolvers } from './solvers/chartReading';
import { fieldMathSolvers } from './solvers/fieldMath';
import { liftingSolvers } from './solvers/lifting';
import type { FigureSolution, Paper, Solution, Solver } from './solvers/paper';

const SOLVERS: Record<string, Solver> = {
  ...chartReadingSolvers,
  ...liftingSolvers,
  ...fieldMathSolvers,
} satisfies Record<KindName, Solver>;

/** Solves each calculated question again from its stem and charts, and lists the disagreements. */
export const recomputeProblems = (questions: Question[], fleet: Fleet): string[] =>
  questions.flatMap((question) =>
    faultsOf(question, fleet).map((fault) => `${question.id}: ${fault}`),
  );

function faultsOf(question: Question, fleet: Fleet): string[] {
  const { working, options } = question;
  if (!working) return [];
  const solver = SOLVERS[working.kind];
  if (!solver) return [`nothing can recompute a ${working.kind} question`];
  const paper = paperOf(question, fleet);
  try {
    const solution = solver(paper);
    const keyFaults = options ? choiceFaults(question, solution) : typedFaults(question, solution);
    return [...keyFaults, ...cellFaults(working, paper, solution)];
  } catch (error) {
    return [`cannot be solved as written (${String(error)})`];
  }
}

function paperOf({ stem, chartRef, chartChoices }: Question, fleet: Fleet): Paper {
  const charts = fleet.charts.filter(({ id }) => (chartChoices ?? [chartRef]).includes(id));
  return { stem, charts, crane: fleet.cranes.find(({ type }) => type === charts[0]?.craneType) };
}

const shown = ({ value, unit }: FigureSolution) => formatMeasure(value, unit);

function choiceFaults({ options, answerIndex }: Question, solution: Solution): string[] {
  return (options ?? []).flatMap((option, index) => {
    const right = 'isRight' in solution ? solution.isRight(option) : option === shown(solution);
    if (right === (index === answerIndex)) return [];
    return right ? `"${option}" is right but is not the key` : `the key "${option}" is wrong`;
  });
}

function typedFaults(question: Question, solution: Solution): string[] {
  if ('isRight' in solution) return ['its answer cannot be typed'];
  if (question.numericAnswer !== solution.value || question.unit !== solution.unit) {
    return [`the key is ${question.numericAnswer} ${question.unit}, not ${shown(solution)}`];
  }
  return (solution.honest ?? [])
    .filter((numericValue) => !isCorrect(question, { chosenIndex: null, numericValue }))
    .map((figure) => `${figure} is honest rounding but scores as wrong`);
}

function cellFaults({ lift }: Working, { charts }: Paper, { cell }: Solution): string[] {
  const chart = charts.find(({ id }) => id === lift?.chartId);
  const marked = lift && chart && governingRow(chart, lift.boomLengthFt, lift.radiusFt);
  return (marked ?? undefined) === cell ? [] : ['its working does not mark the governing cell'];
}
