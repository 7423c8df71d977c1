import { divideUp, toHundredths } from '../numbers/exact';
import type { Verdict } from '../verdict';
import { columnOf, type Crane, type LoadChart } from './chart';
import { CRITICAL_PERCENT, partsOfLineFor, rateLoad, type LiftInput } from './evaluateLift';

/** In whole pounds. Null when not even one pound stays green. */
export function heaviestGreenLoad(netLb: number): number | null {
  const pounds = divideUp(toHundredths(netLb) * CRITICAL_PERCENT, 10_000) - 1;
  return pounds > 0 ? pounds : null;
}

/** The longest listed radius on this boom at which the lift gets one of the given verdicts. */
export const farthestRadius = (chart: LoadChart, lift: LiftInput, verdicts: Verdict[]) =>
  columnOf(chart, lift.boomLengthFt).findLast((row) =>
    verdicts.includes(rateLoad(row.grossLb, lift).verdict),
  )?.radiusFt ?? null;

/** Null when the crane cannot be reeved with that many parts. A jib does not hang on the rope. */
export function reevingNeeded({ hoist }: Crane, lift: LiftInput): number | null {
  const parts = partsOfLineFor(lift.loadLb + lift.hookBlockLb + lift.riggingLb, hoist.linePullLb);
  return parts > hoist.maxParts ? null : parts;
}
