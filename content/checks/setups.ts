import type { ChartRow, LoadChart } from '../../src/domain/lift/chart';
import type { CraneModel } from '../cranes/model';
import { cellName } from './chartCells';

const ratingAt = (chart: LoadChart, { boomLengthFt, radiusFt }: ChartRow) =>
  chart.rows.find((row) => row.boomLengthFt === boomLengthFt && row.radiusFt === radiusFt)?.grossLb;

function pairProblems(weaker: LoadChart, stronger: LoadChart): string[] {
  if (weaker.rows.every((row) => row.grossLb === ratingAt(stronger, row))) {
    return [`${weaker.id}: rates the same as ${stronger.id} in every cell`];
  }
  return weaker.rows.flatMap((row) => {
    const limitLb = ratingAt(stronger, row);
    if (limitLb === undefined) return [`${cellName(weaker, row)}: is blank on ${stronger.id}`];
    return row.grossLb > limitLb ? [`${cellName(weaker, row)}: rates above ${stronger.id}`] : [];
  });
}

/** Holds each of a crane's setups below the one that it names as stronger. */
export function setupProblems({ type, setups }: CraneModel, charts: LoadChart[]): string[] {
  const ownChart = (id: string) =>
    charts.find((chart) => chart.id === id && chart.craneType === type);
  const unranked = setups.filter((setup) => setup.weakerThan === undefined);
  const problems = setups.flatMap(({ id, weakerThan }) => {
    if (weakerThan === undefined) return [];
    const [weaker, stronger] = [ownChart(id), ownChart(weakerThan)];
    return weaker && stronger
      ? pairProblems(weaker, stronger)
      : [`${id}: ${weakerThan} is not a chart of this crane`];
  });
  return unranked.length === 1
    ? problems
    : [`${type}: every setup but the strongest needs weakerThan`, ...problems];
}
