import { boomLengthsOf, CRANE_TYPES, type LoadChart } from '../../src/domain/lift/chart';
import { DOMAINS, EXAMS, TOPICS, type Question } from '../../src/domain/questions/question';
import { mockFormat, mockPool } from '../../src/domain/sessions/mockExam';

type Count = { label: string; found: number; least: number };

const count = (label: string, items: unknown[], least: number): Count => ({
  label,
  found: items.length,
  least,
});

export const chartCounts = (charts: LoadChart[]): Count[] => [
  count('charts', charts, 12),
  count(
    'charts with five or more boom lengths',
    charts.filter((chart) => boomLengthsOf(chart).length >= 5),
    Math.floor(charts.length / 2) + 1,
  ),
  ...CRANE_TYPES.map((type) => {
    const own = charts.filter((chart) => chart.craneType === type);
    return count(`${type} charts`, own, 3);
  }),
];

export function questionCounts(questions: Question[], drawingIds: string[]): Count[] {
  const written = questions.filter((question) => !question.working);
  const calculated = questions.filter((question) => question.working);
  const kinds = [...new Set(calculated.map((question) => question.working?.kind))];
  const onCharts = calculated.filter((question) => question.topic === 'load_chart');
  const typed = calculated.filter((question) => !question.options);
  const illustrated = questions.filter((question) => question.image);
  const signals = drawingIds.filter((id) => id.startsWith('signal-'));
  const where = (field: 'topic' | 'exam', value: string) =>
    questions.filter((question) => question[field] === value);
  return [
    count('questions', questions, 600),
    count('written questions', written, 420),
    count('calculated questions', calculated, 180),
    count('kinds of calculated question', kinds, 20),
    count('calculated load_chart questions', onCharts, 80),
    count('typed answers', typed, 60),
    count('questions with a drawing', illustrated, 40),
    count('hand signal drawings', signals, 12),
    ...TOPICS.map((topic) => count(`${topic} questions`, where('topic', topic), 25)),
    ...CRANE_TYPES.map((type) => count(`${type} questions`, where('exam', type), 55)),
  ];
}

export const mockCounts = (questions: Question[]): Count[] =>
  EXAMS.flatMap((exam) =>
    DOMAINS.map((domain) =>
      count(
        `${domain} questions for the ${exam} mock exam`,
        mockPool(questions, exam, domain),
        mockFormat(exam).quotas[domain],
      ),
    ),
  );

export const shortfalls = (counts: Count[]): string[] =>
  counts
    .filter(({ found, least }) => found < least)
    .map(({ label, found, least }) => `Too few ${label}: ${found} of ${least}`);
