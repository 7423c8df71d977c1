import type { Domain, Exam, Topic } from './question';

export const EXAM_NAMES: Record<Exam, string> = {
  core: 'Core',
  TLL: 'Telescopic swing cab (TLL)',
  TSS: 'Telescopic fixed cab (TSS)',
  LBC: 'Lattice boom crawler (LBC)',
  LBT: 'Lattice boom truck (LBT)',
};

export const examCode = (exam: Exam) => (exam === 'core' ? EXAM_NAMES.core : exam);

export const TOPIC_NAMES: Record<Topic, string> = {
  load_chart: 'Load charts',
  net_capacity: 'Net capacity',
  radius_boom: 'Radius and boom',
  deductions: 'Deductions',
  percent_capacity: 'Percent of capacity',
  rigging: 'Rigging',
  hand_signals: 'Hand signals',
  wire_rope: 'Wire rope',
  regulations: 'Regulations',
  setup_ground: 'Setup and ground',
  hazards: 'Hazards',
};

export const DOMAIN_NAMES: Record<Domain, string> = {
  site: 'Site',
  operations: 'Operations',
  technical: 'Technical knowledge',
  charts: 'Load charts',
};
