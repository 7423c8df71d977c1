import {
  boomLengthsOf,
  columnOf,
  governingRow,
  type ChartRow,
  type LoadChart,
} from '../../lift/chart';
import { formatMeasure, ft, lb } from '../../numbers/format';
import { integerBetween, pickOne, shuffled, type Random } from '../../random';
import type { Job, WrongFigure } from '../kind';
import { likeTheKey } from './slips';

/** A radius on a listed boom length, and the cell that governs it. */
export type Spot = { chart: LoadChart; radiusFt: number; row: ChartRow };

export type RadiusStyle = 'listed' | 'between';

export function spotAt(chart: LoadChart, boomLengthFt: number, radiusFt: number): Spot | null {
  const row = governingRow(chart, boomLengthFt, radiusFt);
  return row && { chart, radiusFt, row };
}

/** The cell so many rows farther out in the same column; negative is closer in. */
export function rowFrom(chart: LoadChart, row: ChartRow, rowsOut: number): ChartRow | undefined {
  const column = columnOf(chart, row.boomLengthFt);
  return column[column.indexOf(row) + rowsOut];
}

export function drawSpot(
  { random, chart }: Pick<Job, 'random' | 'chart'>,
  style: RadiusStyle = pickOne(random, ['listed', 'between', 'between']),
  among: ChartRow[] = chart.rows,
): Spot | null {
  const row = pickOne(random, among);
  if (style === 'listed') return spotAt(chart, row.boomLengthFt, row.radiusFt);
  const closer = rowFrom(chart, row, -1);
  if (!closer || row.radiusFt - closer.radiusFt < 2) return null;
  const radiusFt = integerBetween(random, closer.radiusFt + 1, row.radiusFt - 1);
  return spotAt(chart, row.boomLengthFt, radiusFt);
}

export function describePosition(random: Random, boomLengthFt: number, radiusFt: number) {
  const [boom, radius] = [ft(boomLengthFt), ft(radiusFt)];
  return pickOne(random, [
    `You have ${boom} of boom at a radius of ${radius}.`,
    `The boom length is ${boom} and the radius measures ${radius}.`,
    `The lift plan calls for ${boom} of boom and a radius of ${radius}.`,
    `With ${boom} of boom, the load will hang ${radius} from the center of rotation.`,
  ]);
}

export const describeSpot = (random: Random, { row, radiusFt }: Spot) =>
  describePosition(random, row.boomLengthFt, radiusFt);

export const askForGross = (random: Random) =>
  pickOne(random, [
    'What is the gross capacity?',
    'What gross capacity does the chart allow?',
    'Before any deductions, what is the rated capacity?',
  ]);

export const degrees = (value: number) => formatMeasure(value, 'degrees');

export const cellStep = (row: ChartRow) =>
  `${ft(row.boomLengthFt)} boom at ${ft(row.radiusFt)}: ${lb(row.grossLb)} gross`;

export const radiusSteps = ({ row, radiusFt }: Spot) =>
  radiusFt === row.radiusFt
    ? []
    : [`${ft(radiusFt)} is not listed: use the next longer radius, ${ft(row.radiusFt)}`];

export const lookupSteps = (spot: Spot) => [...radiusSteps(spot), cellStep(spot.row)];

/** The rating a candidate gets by going part of the way between two cells. */
export const interpolated = (job: Job, from: ChartRow, to: ChartRow, share: number) =>
  likeTheKey(job, from.grossLb + (to.grossLb - from.grossLb) * share, 100);

/** The nearby cells that an eye slides into, each with what went wrong. */
export function strayCells(random: Random, { chart, row }: Spot) {
  const booms = boomLengthsOf(chart);
  const columnsAway = (cell: ChartRow) =>
    Math.abs(booms.indexOf(cell.boomLengthFt) - booms.indexOf(row.boomLengthFt));
  const beside = chart.rows
    .filter((cell) => cell !== row && cell.radiusFt === row.radiusFt && columnsAway(cell) <= 2)
    .map((cell) => ({
      cell,
      message: `You read the ${ft(cell.boomLengthFt)} boom column, not the ${ft(row.boomLengthFt)} column.`,
    }));
  const aboveAndBelow = [-1, 1]
    .flatMap((rowsOut) => rowFrom(chart, row, rowsOut) ?? [])
    .map((cell) => ({
      cell,
      message: `You read the ${ft(cell.radiusFt)} row, not the ${ft(row.radiusFt)} row.`,
    }));
  return shuffled(random, [...beside, ...aboveAndBelow]);
}

export function radiusMisreadings(job: Job, { chart, row, radiusFt }: Spot): WrongFigure[] {
  const closer = rowFrom(chart, row, -1);
  if (!closer || radiusFt === row.radiusFt) return [];
  const share = (radiusFt - closer.radiusFt) / (row.radiusFt - closer.radiusFt);
  const rule = `${ft(radiusFt)} takes the ${ft(row.radiusFt)} row.`;
  return [
    { value: closer.grossLb, message: `You used the ${ft(closer.radiusFt)} row; ${rule}` },
    {
      value: interpolated(job, closer, row, share),
      message: `You interpolated between rows; ${rule}`,
    },
  ];
}

/** The gross capacities that misreading the chart gives, the most tempting first. */
export const misreadings = (job: Job, spot: Spot): WrongFigure[] => [
  ...radiusMisreadings(job, spot),
  ...strayCells(job.random, spot).map(({ cell, message }) => ({ value: cell.grossLb, message })),
];
