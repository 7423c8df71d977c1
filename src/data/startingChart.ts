import type { LoadChart } from '../domain/lift/chart';
import type { LiftFigures } from '../domain/lift/liftDraft';
import { chartById, fleet } from './fleet';

/** The chart that the figures name, or else the first sample chart. */
export function startingChart({ chartId }: LiftFigures): LoadChart {
  const chart = chartById(String(chartId)) ?? fleet.charts.find(({ sample }) => sample);
  if (!chart) throw new Error('The fleet has no sample chart');
  return chart;
}
