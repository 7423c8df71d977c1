import { countOf, ft, lb, percent } from '../numbers/format';
import { CHECK_FIELDS, type Finding, type Verdict } from '../verdict';
import { columnOf, type Crane, type LoadChart } from './chart';
import {
  CRITICAL_PERCENT,
  partsOfLineFor,
  type LiftWeights,
  type LoadRating,
} from './evaluateLift';
import type { LiftDraft, LiftReading } from './liftDraft';

const OUTSIDE_CHART = 'Radius outside chart — no capacity.';
export const NO_NET_CAPACITY = 'Deductions exceed capacity';

const BANNERS: Record<Verdict, string> = {
  green: 'SAFE — WITHIN CHART CAPACITY',
  yellow: 'CAUTION — NEAR CAPACITY',
  red: 'OVER CAPACITY — DO NOT LIFT.',
};

export function liftFinding(rating: LoadRating): Finding {
  const { verdict } = rating;
  const caveat = grossMethodWarning(rating) ? ' · critical on many sites' : '';
  const detail =
    rating.percent === null
      ? NO_NET_CAPACITY
      : `${percent(rating.percent)} of net capacity${caveat}`;
  return { verdict, title: BANNERS[verdict], detail };
}

export function whyNoVerdict(draft: LiftDraft, reading: LiftReading) {
  if (!reading.boomListed) return 'Choose a boom length';
  if (reading.outsideChart) return OUTSIDE_CHART;
  if (!draft.radiusFt.trim()) return 'Enter a radius';
  return draft.loadLb.trim() ? CHECK_FIELDS : 'Enter a load';
}

export const marginText = ({ spareLb }: LoadRating) =>
  spareLb < 0 ? `${lb(-spareLb)} over` : `${lb(spareLb)} to spare`;

export const lookupText = (radiusFt: number, rowRadiusFt: number) =>
  radiusFt === rowRadiusFt
    ? `${ft(radiusFt)} is a listed row`
    : `${ft(radiusFt)} is between rows, so the ${ft(rowRadiusFt)} row applies`;

export function radiusRangeText(chart: LoadChart, boomLengthFt: number) {
  const radii = columnOf(chart, boomLengthFt).map((row) => row.radiusFt);
  return `${Math.min(...radii)} to ${ft(Math.max(...radii))}`;
}

/** A jib does not hang on the rope, so it does not count here. */
export function reevingText({ hoist }: Crane, { loadLb, hookBlockLb, riggingLb }: LiftWeights) {
  const parts = partsOfLineFor(loadLb + hookBlockLb + riggingLb, hoist.linePullLb);
  return parts > hoist.maxParts ? 'Too heavy to reeve' : `Reeve ${countOf(parts, 'part')} or more`;
}

/** Set where only the trade's other percent method passes the critical line. */
export const grossMethodWarning = ({ critical, percentOfGross }: LoadRating) =>
  !critical && percentOfGross > CRITICAL_PERCENT
    ? `Load plus deductions is ${percent(percentOfGross)} of gross. Many sites class this as a critical lift.`
    : null;
