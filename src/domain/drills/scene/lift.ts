import { CRITICAL_PERCENT, netCapacity } from '../../lift/evaluateLift';
import { formatNumber, lb, percent } from '../../numbers/format';
import type { Working } from '../../questions/question';
import type { Job, WrongFigure } from '../kind';
import {
  deductionsOf,
  deductionsStep,
  describeGear,
  drawGear,
  ENOUGH_REEVING,
  weightOf,
  wrongTotals,
  type Gear,
  type GearStyle,
} from './gear';
import type { Load } from './load';
import { carried, slip } from './slips';
import { describeSpot, drawSpot, lookupSteps, misreadings, type Spot } from './spot';

export const liftAt = (
  spot: Spot,
  gear: Gear = [],
  loadLb: number | null = null,
): Working['lift'] => ({
  chartId: spot.chart.id,
  boomLengthFt: spot.row.boomLengthFt,
  radiusFt: spot.radiusFt,
  ...deductionsOf(gear),
  loadLb,
});

/** A crane rigged and in position, before any load is on it. */
type Rigged = { spot: Spot; gear: Gear; grossLb: number; gearLb: number; netLb: number };

export function drawRigged(job: Job, ...styles: GearStyle[]): Rigged | null {
  const spot = drawSpot(job);
  if (!spot) return null;
  const gear = drawGear(job, ...styles);
  const { grossLb } = spot.row;
  const netLb = netCapacity(grossLb, deductionsOf(gear));
  // Nobody rigs a crane so that its own gear takes most of the rating.
  return netLb * 2 >= grossLb ? { spot, gear, grossLb, gearLb: weightOf(gear), netLb } : null;
}

export const describeRigged = (job: Job, { spot, gear }: Rigged) => [
  describeSpot(job.random, spot),
  ...describeGear(job, gear),
  ENOUGH_REEVING,
];

export const minusStep = (label: string, fromLb: number, lessLb: number) =>
  `${label}: ${formatNumber(fromLb)} − ${formatNumber(lessLb)} = ${lb(fromLb - lessLb)}`;

export const netSteps = ({ spot, gear, grossLb, gearLb }: Rigged) => [
  ...lookupSteps(spot),
  deductionsStep(gear),
  minusStep('Net capacity', grossLb, gearLb),
];

export const grossLoadSteps = (gear: Gear, { weightLb }: Load) => [
  deductionsStep(gear),
  `Gross load: ${formatNumber(weightLb)} + ${formatNumber(weightOf(gear))} = ${lb(weightLb + weightOf(gear))}`,
];

/** Keeps a lift that only just passes from reading as routine. */
export const criticalSteps = (grossLb: number, gear: Gear, { weightLb }: Load) =>
  (weightLb + weightOf(gear)) * 100 > grossLb * CRITICAL_PERCENT
    ? [
        `Load plus deductions is over ${percent(CRITICAL_PERCENT)} of gross capacity: many sites class that as a critical lift`,
      ]
    : [];

export const grossForNet = ({ grossLb, gearLb }: Rigged) =>
  slip(grossLb, `You used the gross capacity. The ${lb(gearLb)} of deductions must come off it.`);

/** The net capacities that one slip gives, a missed deduction first. */
export const wrongNets = (job: Job, rigged: Rigged): WrongFigure[] => [
  ...carried(wrongTotals(job, rigged.gear), (gearLb) => rigged.grossLb - gearLb),
  grossForNet(rigged),
  ...carried(misreadings(job, rigged.spot), (grossLb) => grossLb - rigged.gearLb),
];
