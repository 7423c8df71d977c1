import { CRANE_TYPES } from '../lift/chart';
import type { LiftInput } from '../lift/evaluateLift';
import type { Unit } from '../numbers/units';

export const EXAMS = ['core', ...CRANE_TYPES] as const;
export type Exam = (typeof EXAMS)[number];

export const TOPICS = [
  'load_chart',
  'net_capacity',
  'radius_boom',
  'deductions',
  'percent_capacity',
  'rigging',
  'hand_signals',
  'wire_rope',
  'regulations',
  'setup_ground',
  'hazards',
] as const;
export type Topic = (typeof TOPICS)[number];

export const DOMAINS = ['site', 'operations', 'technical', 'charts'] as const;
export type Domain = (typeof DOMAINS)[number];

/** A mistake that candidates really make, and the answer it leads to. */
export type Slip = {
  /** The option it leads to, in a multiple-choice question. */
  optionIndex: number | null;
  /** The figure it leads to, where the answer is a figure. */
  value: number | null;
  /** Said to the candidate: "You used the 25 ft row; 27 ft takes the 30 ft row." */
  message: string;
};

/** The worked solution of a calculated question. None of it is shown before the answer. */
export type Working = {
  kind: string;
  steps: string[];
  slips: Slip[];
  /** Marks its governing cell in the chart, and fills in "Open in calculator". */
  lift: (Omit<LiftInput, 'loadLb'> & { loadLb: number | null }) | null;
};

export type Question = {
  id: string;
  exam: Exam;
  topic: Topic;
  domain: Domain;
  stem: string;
  options: string[] | null;
  answerIndex: number | null;
  numericAnswer: number | null;
  tolerance: number;
  explanation: string;
  /** A public cite, or the worked method. */
  source: string;
  chartRef: string | null;
  image: string | null;
  /** The unit of a typed answer. */
  unit?: Unit;
  /** Where choosing the chart is the task: the charts on offer. chartRef is then just the first. */
  chartChoices?: string[];
  working?: Working;
};
