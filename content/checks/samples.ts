import type { LoadChart } from '../../src/domain/lift/chart';

const isLattice = (chart: LoadChart) => ['LBC', 'LBT'].includes(chart.craneType);

export function sampleProblems(charts: LoadChart[]): string[] {
  const samples = charts.filter((chart) => chart.sample);
  const telescopic = samples.find((chart) => !isLattice(chart));
  if (samples.length !== 2 || !telescopic || !samples.some(isLattice)) {
    return ['Exactly two charts must be samples, one telescopic and one lattice'];
  }
  const problems = [];
  if (telescopic !== charts[0]) {
    problems.push(`${telescopic.id}: must come first, since the calculator opens on it`);
  }
  if (!telescopic.rows.some((row) => row.grossLb === 20_000)) {
    problems.push(`${telescopic.id}: has no 20,000 lb cell, which the acceptance tests use`);
  }
  return problems;
}
