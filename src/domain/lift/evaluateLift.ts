import { divideUp, fromHundredths, sum, toHundredths } from '../numbers/exact';
import type { Verdict } from '../verdict';
import { governingRow, type ChartRow, type DeductionKind, type LoadChart } from './chart';

export const CRITICAL_PERCENT = 75;

export type Deductions = Record<DeductionKind, number>;
export type LiftWeights = Deductions & { loadLb: number };
export type LiftInput = LiftWeights & { chartId: string; boomLengthFt: number; radiusFt: number };

export type LoadRating = {
  grossLb: number;
  deductionsLb: number;
  netLb: number;
  /** Negative when the load is over net capacity. */
  spareLb: number;
  /** Load ÷ net, as shown. Null when the deductions leave no capacity. */
  percent: number | null;
  /** (Load + deductions) ÷ gross: the trade's other method, which reads higher. */
  percentOfGross: number;
  verdict: Verdict;
  critical: boolean;
};

type LiftResult = LoadRating & { row: ChartRow };

/** Null when the radius is outside the chart, where there is no capacity and no verdict. */
export function evaluateLift(
  chart: LoadChart,
  lift: Omit<LiftInput, 'chartId'>,
): LiftResult | null {
  const row = governingRow(chart, lift.boomLengthFt, lift.radiusFt);
  return row && { ...rateLoad(row.grossLb, lift), row };
}

export function netCapacity(grossLb: number, { hookBlockLb, riggingLb, jibLb }: Deductions) {
  const deductions = sum([hookBlockLb, riggingLb, jibLb].map(toHundredths));
  return fromHundredths(toHundredths(grossLb) - deductions);
}

export function rateLoad(grossLb: number, weights: LiftWeights): LoadRating {
  const netLb = netCapacity(grossLb, weights);
  const gross = toHundredths(grossLb);
  const net = toHundredths(netLb);
  const load = toHundredths(weights.loadLb);
  const verdict = verdictOf(load, net);
  return {
    grossLb,
    deductionsLb: fromHundredths(gross - net),
    netLb,
    spareLb: fromHundredths(net - load),
    percent: net > 0 ? shownPercent(load, net, verdict) : null,
    percentOfGross: percentRoundedUp(load + gross - net, gross),
    verdict,
    critical: net <= 0 || load * 100 > net * CRITICAL_PERCENT,
  };
}

// Each colour has to be earned, so that a figure that is not a number comes out red.
function verdictOf(load: number, net: number): Verdict {
  if (load * 100 < net * CRITICAL_PERCENT) return 'green';
  return net > 0 && load <= net ? 'yellow' : 'red';
}

const percentRoundedUp = (part: number, whole: number) =>
  fromHundredths(divideUp(part * 10_000, whole));

// Rounding up must not show 75% beside a green verdict.
function shownPercent(load: number, net: number, verdict: Verdict) {
  const rounded = percentRoundedUp(load, net);
  return verdict === 'green' ? Math.min(rounded, 74.99) : rounded;
}

export const partsOfLineFor = (suspendedLb: number, linePullLb: number) =>
  Math.max(1, divideUp(toHundredths(suspendedLb), toHundredths(linePullLb)));
