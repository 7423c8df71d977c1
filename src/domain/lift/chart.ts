export const CRANE_TYPES = ['TLL', 'TSS', 'LBC', 'LBT'] as const;
export type CraneType = (typeof CRANE_TYPES)[number];

/** One cell of a chart. A blank cell has no row. */
export type ChartRow = {
  boomLengthFt: number;
  radiusFt: number;
  grossLb: number;
  boomAngleDeg: number;
  limit: 'strength' | 'tipping';
};

export type LoadChart = {
  id: string;
  craneType: CraneType;
  configuration: string;
  /** What the crane stands on, for the side view. */
  support: 'outriggers' | 'tires' | 'tracks';
  workArea: '360' | 'rear' | 'front';
  /** Core questions use the sample charts, and their verdicts are free. */
  sample: boolean;
  notes: string[];
  /** Ordered by boom length, then by radius. */
  rows: ChartRow[];
};

export type DeductionKind = 'hookBlockLb' | 'riggingLb' | 'jibLb';

export type CraneDeduction = {
  key: string;
  label: string;
  /** The calculator field it belongs in. Jib entries are alternatives; the others add up. */
  kind: DeductionKind;
  weightLb: number;
};

export type Crane = {
  type: CraneType;
  name: string;
  /** Radius = boom length × cos(angle) + aheadFt. Negative puts the foot pin behind the axis. */
  boomFoot: { aheadFt: number; heightFt: number };
  hoist: { rope: string; linePullLb: number; maxParts: number; ropeLbPerFt: number };
  deductions: CraneDeduction[];
  /** Notes that hold on every chart of this crane. */
  notes: string[];
};

export type Fleet = { cranes: Crane[]; charts: LoadChart[] };

const distinctAscending = (values: number[]) => [...new Set(values)].sort((a, b) => a - b);

export const boomLengthsOf = (chart: LoadChart) =>
  distinctAscending(chart.rows.map((row) => row.boomLengthFt));

export const radiiOf = (chart: LoadChart) =>
  distinctAscending(chart.rows.map((row) => row.radiusFt));

export const columnOf = (chart: LoadChart, boomLengthFt: number) =>
  chart.rows.filter((row) => row.boomLengthFt === boomLengthFt);

/** The row that governs a radius: its own, or the next longer one. Null outside the chart. */
export function governingRow(
  chart: LoadChart,
  boomLengthFt: number,
  radiusFt: number,
): ChartRow | null {
  const column = columnOf(chart, boomLengthFt);
  if (!column.some((row) => row.radiusFt <= radiusFt)) return null;
  return column.find((row) => row.radiusFt >= radiusFt) ?? null;
}
