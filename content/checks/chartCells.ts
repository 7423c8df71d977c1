import {
  radiiOf,
  type ChartRow,
  type Crane,
  type Fleet,
  type LoadChart,
} from '../../src/domain/lift/chart';

// Angles are listed to a tenth of a degree, which is 0.17 ft at the tip of a 200 ft boom.
const RADIUS_SLACK_FT = 0.25;

export const cellName = (chart: LoadChart, row: ChartRow) =>
  `${chart.id}, ${row.boomLengthFt} ft boom at ${row.radiusFt} ft`;

function geometryFault(crane: Crane, row: ChartRow): string | null {
  const reachFt = row.boomLengthFt * Math.cos((row.boomAngleDeg * Math.PI) / 180);
  const radiusFt = reachFt + crane.boomFoot.aheadFt;
  return Math.abs(radiusFt - row.radiusFt) <= RADIUS_SLACK_FT
    ? null
    : `${row.boomAngleDeg}° gives a radius of ${radiusFt.toFixed(1)} ft`;
}

function sequenceFault(radii: number[], before: ChartRow, row: ChartRow): string | null {
  if (row.boomLengthFt > before.boomLengthFt) return null;
  if (row.boomLengthFt < before.boomLengthFt || row.radiusFt <= before.radiusFt) {
    return 'rows are out of order';
  }
  if (radii.indexOf(row.radiusFt) > radii.indexOf(before.radiusFt) + 1) {
    return 'the column has a gap above this cell';
  }
  return row.grossLb > before.grossLb ? 'capacity rises with radius' : null;
}

function chartProblems(crane: Crane, chart: LoadChart): string[] {
  const radii = radiiOf(chart);
  return chart.rows.flatMap((row, at) => {
    const before = chart.rows[at - 1];
    return [
      Number.isInteger(row.grossLb) && row.grossLb > 0 ? null : `${row.grossLb} is not a rating`,
      geometryFault(crane, row),
      before ? sequenceFault(radii, before, row) : null,
    ]
      .filter((fault) => fault !== null)
      .map((fault) => `${cellName(chart, row)}: ${fault}`);
  });
}

export const cellProblems = ({ cranes, charts }: Fleet): string[] =>
  cranes.flatMap((crane) =>
    charts
      .filter((chart) => chart.craneType === crane.type)
      .flatMap((chart) => chartProblems(crane, chart)),
  );
