import type { Crane, LoadChart } from '../lift/chart';
import type { Unit } from '../numbers/units';
import type { Domain, Topic, Working } from '../questions/question';
import type { Random } from '../random';

export const FORMATS = ['choice', 'typed'] as const;
export type Format = (typeof FORMATS)[number];

/** What a kind has to work with on one try. */
export type Job = {
  random: Random;
  format: Format;
  crane: Crane;
  chart: LoadChart;
  /** Every chart that the exam may use. */
  charts: LoadChart[];
};

export type WrongFigure = { value: number; message: string };
export type WrongStatement = { text: string; message: string };

export type FigureAnswer = {
  value: number;
  unit: Unit;
  /** Room for honest rounding. Leave it out where the answer is exact. */
  tolerance?: number;
  /** The first is the most tempting slip, and is always on offer. */
  slips: WrongFigure[];
};

type StatementAnswer = { text: string; slips: WrongStatement[] };

export type Draft = {
  /** Sentences, joined with spaces. */
  stem: string[];
  answer: FigureAnswer | StatementAnswer;
  steps: string[];
  explanation: string;
  lift?: Working['lift'];
  /** Set where choosing among the exam's charts is the task. */
  offersCharts?: boolean;
};

export type Kind = {
  topic: Topic;
  /** A kind in the charts domain is shown beside its chart, and feeds the chart drills. */
  domain: Domain;
  method: string;
  /** Set where the answer is a statement, which cannot be typed. */
  choiceOnly?: boolean;
  /** Set where only some exams have the charts for it. */
  suits?: (charts: LoadChart[]) => boolean;
  /** Null when the figures drawn make a poor question; the caller then draws again. */
  draft: (job: Job) => Draft | null;
};
