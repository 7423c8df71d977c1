import { divideUp, fromHundredths, toHundredths } from '../numbers/exact';
import { MAX_LENGTH_FT, MAX_LOAD_LB, type FieldRules, type Values } from '../numbers/readFields';
import type { Finding } from '../verdict';

export type SoilType = { key: string; label: string; allowablePsf: number };

export const PAD_FIELDS = {
  loadLb: { label: 'Maximum outrigger load', unit: 'lb', max: MAX_LOAD_LB, aboveZero: true },
  widthFt: { label: 'Pad width', unit: 'ft', max: MAX_LENGTH_FT, aboveZero: true },
  lengthFt: { label: 'Pad length', unit: 'ft', max: MAX_LENGTH_FT, aboveZero: true },
} satisfies FieldRules;

const LARGEST_USUAL_SIDE_FT = 12;

export const bearingPressure = (loadLb: number, widthFt: number, lengthFt: number) =>
  fromHundredths(
    divideUp(toHundredths(loadLb) * 10_000, toHundredths(widthFt) * toHundredths(lengthFt)),
  );

export function minimumPad(loadLb: number, allowablePsf: number) {
  const load = toHundredths(loadLb);
  return {
    areaSqFt: fromHundredths(divideUp(load, allowablePsf)),
    // The root of a whole number is exact when it is whole, so an even side is not bumped up.
    sideFt: fromHundredths(Math.ceil(Math.sqrt(divideUp(load * 100, allowablePsf)))),
  };
}

const PASS: Finding = {
  verdict: 'green',
  title: 'PASS',
  detail: 'Pressure is within the soil allowable',
};
const FAIL: Finding = {
  verdict: 'red',
  title: 'FAIL',
  detail: 'The pad is too small for this soil',
};

export function evaluatePad(pad: Values<typeof PAD_FIELDS>, allowablePsf: number) {
  const pressurePsf = bearingPressure(pad.loadLb, pad.widthFt, pad.lengthFt);
  return {
    pressurePsf,
    finding: pressurePsf <= allowablePsf ? PASS : FAIL,
    // A 48-inch pad typed as 48 would pass on any soil.
    mayBeInches: Math.max(pad.widthFt, pad.lengthFt) > LARGEST_USUAL_SIDE_FT,
  };
}
