import { divideUp, toHundredths } from '../numbers/exact';
import type { Verdict } from '../verdict';
import { columnOf, type LoadChart } from './chart';
import { CRITICAL_PERCENT, rateLoad, type LiftInput } from './evaluateLift';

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
