import type { LoadChart } from '../lift/chart';
import type { Tier } from './entitlement';

const FREE_FEATURES = {
  sampleChartVerdicts: true,
  allChartVerdicts: false,
  unlimitedAnswers: false,
  mockExams: false,
  liftPlans: false,
  windDerator: false,
  padCalculator: false,
  ropeInspections: false,
  checklists: false,
  signalLessons: false,
  riggingTables: false,
};

export type Feature = keyof typeof FREE_FEATURES;

export const isLocked = (feature: Feature, tier: Tier) =>
  tier === 'free' && !FREE_FEATURES[feature];

export const verdictFeature = (chart: LoadChart): Feature =>
  chart.sample ? 'sampleChartVerdicts' : 'allChartVerdicts';
