import type { ChartRow, Crane, Fleet, LoadChart } from '../../src/domain/lift/chart';
import { deductionTable } from './deductions';
import type { Boom, CraneModel, Setup } from './model';
import { CRANE_NOTES } from './notes';

const PERCENT_OF_TIPPING = { outriggers: 85, tires: 75, tracks: 75 };

function strengthLb(model: CraneModel, setup: Setup, boom: Boom, radiusFt: number) {
  const frameLb = model.strengthMomentFtLb / radiusFt - boom.tipWeightLb;
  const boomLb = boom.capLb * Math.min(1, boom.capRadiusFt / radiusFt) ** model.boomFalloff;
  return Math.min(frameLb, boomLb) * (setup.strengthShare ?? 1);
}

function stabilityLb(setup: Setup, boom: Boom, radiusFt: number) {
  const leverFt = radiusFt - setup.tippingLineFt;
  // A load inside the tipping line cannot overturn the crane.
  if (leverFt <= 0) return Infinity;
  const tippingLoadLb = setup.resistingMomentFtLb / leverFt - boom.tipWeightLb;
  return (tippingLoadLb * PERCENT_OF_TIPPING[setup.support]) / 100;
}

function rateCell(model: CraneModel, setup: Setup, boom: Boom, radiusFt: number): ChartRow | null {
  const reach = Math.min(1, (radiusFt - model.boomFoot.aheadFt) / boom.lengthFt);
  const angleDeg = (Math.acos(reach) * 180) / Math.PI;
  if (angleDeg < model.boomAngleDeg.least || angleDeg > model.boomAngleDeg.most) return null;

  const strength = strengthLb(model, setup, boom, radiusFt);
  const stability = stabilityLb(setup, boom, radiusFt);
  const step = model.roundDownToLb;
  const grossLb = Math.floor(Math.min(strength, stability) / step) * step;
  if (grossLb < model.leastRatingLb) return null;

  return {
    boomLengthFt: boom.lengthFt,
    radiusFt,
    grossLb,
    boomAngleDeg: Math.round(angleDeg * 10) / 10,
    limit: strength <= stability ? 'strength' : 'tipping',
  };
}

const compileChart = (model: CraneModel, setup: Setup): LoadChart => ({
  id: setup.id,
  craneType: model.type,
  configuration: setup.configuration,
  support: setup.support,
  workArea: setup.workArea,
  sample: setup.sample ?? false,
  notes: [
    setup.description,
    `Ratings are no more than ${PERCENT_OF_TIPPING[setup.support]}% of the tipping load.`,
  ],
  rows: model.booms
    .filter((boom) => boom.lengthFt <= (setup.longestBoomFt ?? Infinity))
    .flatMap((boom) => model.radiiFt.map((radiusFt) => rateCell(model, setup, boom, radiusFt)))
    .filter((row) => row !== null),
});

const compileCrane = ({ type, name, boomFoot, hoist, deductionsLb }: CraneModel): Crane => ({
  type,
  name,
  boomFoot,
  hoist,
  deductions: deductionTable(deductionsLb),
  notes: CRANE_NOTES,
});

export const compileFleet = (models: CraneModel[]): Fleet => ({
  cranes: models.map(compileCrane),
  charts: models.flatMap((model) => model.setups.map((setup) => compileChart(model, setup))),
});
