import { rateLoad } from '../lift/evaluateLift';
import { fromHundredths, toHundredths } from '../numbers/exact';
import { lb, percent } from '../numbers/format';
import { MAX_LENGTH_FT, MAX_LOAD_LB, type FieldRules, type Values } from '../numbers/readFields';
import type { Finding } from '../verdict';

export const WIND_FIELDS = {
  windMph: { label: 'Wind speed', unit: 'mph', max: 200 },
  boomLengthFt: { label: 'Boom length', unit: 'ft', max: MAX_LENGTH_FT, blank: null },
  sailAreaSqFt: { label: 'Sail area', unit: 'sqft', max: 100_000, blank: null },
  ratedLb: { label: 'Rated capacity', unit: 'lb', max: MAX_LOAD_LB, blank: null },
} satisfies FieldRules;

export const GUST_HINT = 'The gust at the boom tip';

export const REDUCE_ABOVE_MPH = 20;
export const CEASE_ABOVE_MPH = 30;
const LONG_BOOM_FT = 150;

type WindInput = Values<typeof WIND_FIELDS> & { loadLb?: number };

export type WindResult = {
  forceLb: number | null;
  reducedLb: number | null;
  /** Null when the speed is low but the force is unknown: speed alone cannot earn a green. */
  finding: Finding | null;
  longBoomWarning: string | null;
};

export function evaluateWind(wind: WindInput): WindResult {
  const { windMph, boomLengthFt, sailAreaSqFt, ratedLb } = wind;
  const forceLb = sailAreaSqFt === null ? null : windForce(windMph, sailAreaSqFt);
  const reducedLb =
    forceLb === null || ratedLb === null
      ? null
      : fromHundredths(Math.max(0, toHundredths(ratedLb) - toHundredths(forceLb)));
  const finding = judgeWind(wind, reducedLb);
  return {
    forceLb,
    reducedLb,
    finding,
    longBoomWarning:
      finding && finding.verdict !== 'green' && (boomLengthFt ?? 0) > LONG_BOOM_FT
        ? `Long boom: above ${LONG_BOOM_FT} ft the manufacturer may stop work at a lower wind speed.`
        : null,
  };
}

/** 0.00256 × mph² × 1.2 × area, rounded up. The product outgrows a double's whole numbers. */
function windForce(windMph: number, sailAreaSqFt: number) {
  const scale = BigInt(10_000_000_000);
  const product = BigInt(3072 * toHundredths(windMph) ** 2) * BigInt(toHundredths(sailAreaSqFt));
  return fromHundredths(Number((product + scale - BigInt(1)) / scale));
}

const cease = (detail: string): Finding => ({ verdict: 'red', title: 'CEASE OPERATIONS', detail });

function judgeWind(wind: WindInput, reducedLb: number | null): Finding | null {
  const { windMph, ratedLb, loadLb = 0 } = wind;
  if (windMph > CEASE_ABOVE_MPH) return cease(`Wind is above ${CEASE_ABOVE_MPH} mph`);
  if (reducedLb === 0) return cease('Wind leaves no capacity');
  if (reducedLb !== null && reducedLb < loadLb) {
    return cease(`Wind leaves ${lb(reducedLb)}, less than the load`);
  }
  if (windMph > REDUCE_ABOVE_MPH) {
    const detail = `Wind is above ${REDUCE_ABOVE_MPH} mph`;
    return { verdict: 'yellow', title: 'REDUCE, PER MANUFACTURER', detail };
  }
  if (reducedLb === null || ratedLb === null) return null;
  const load = { loadLb, hookBlockLb: 0, riggingLb: 0, jibLb: 0 };
  const inWind = rateLoad(reducedLb, load);
  if (inWind.verdict !== rateLoad(ratedLb, load).verdict) {
    const detail = `${percent(inWind.percentOfGross)} of reduced capacity`;
    return { verdict: 'yellow', title: 'CAUTION — NEAR CAPACITY IN WIND', detail };
  }
  const detail = `Wind is ${REDUCE_ABOVE_MPH} mph or less`;
  return { verdict: 'green', title: 'WITHIN WIND LIMITS', detail };
}
