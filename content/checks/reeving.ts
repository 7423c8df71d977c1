import type { Fleet } from '../../src/domain/lift/chart';
import { partsOfLineFor } from '../../src/domain/lift/evaluateLift';

export const reevingProblems = ({ cranes, charts }: Fleet): string[] =>
  cranes.flatMap(({ type, hoist }) => {
    const rows = charts.filter((chart) => chart.craneType === type).flatMap((chart) => chart.rows);
    const parts = partsOfLineFor(Math.max(...rows.map((row) => row.grossLb)), hoist.linePullLb);
    return parts > hoist.maxParts
      ? [`${type}: its top rating needs ${parts} parts of line, and it has ${hoist.maxParts}`]
      : [];
  });
