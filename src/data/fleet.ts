import type { Crane, CraneType, Fleet, LoadChart } from '../domain/lift/chart';
import fleetJson from './fleet.json';

// The content check proves that this file is what the typed crane models compile to.
export const fleet = fleetJson as Fleet;

export const chartById = (id: string): LoadChart | undefined =>
  fleet.charts.find((chart) => chart.id === id);

export const chartsOf = (type: CraneType): LoadChart[] =>
  fleet.charts.filter((chart) => chart.craneType === type);

export function craneOf(type: CraneType): Crane {
  const crane = fleet.cranes.find((candidate) => candidate.type === type);
  if (!crane) throw new Error(`The fleet has no ${type} crane`);
  return crane;
}
