import { netCapacity, partsOfLineFor } from '../../lift/evaluateLift';
import { countOf, formatNumber, lb } from '../../numbers/format';
import { integerBetween, pickOne } from '../../random';
import type { Kind } from '../kind';
import {
  deductionsOf,
  deductionsStep,
  describeGear,
  drawGear,
  itemized,
  weightOf,
  wrongTotals,
} from '../scene/gear';
import { drawRigged, liftAt, minusStep } from '../scene/lift';
import { describeLoad, drawLoad } from '../scene/load';
import { carried, slip } from '../scene/slips';
import { describeSpot, lookupSteps, radiusMisreadings } from '../scene/spot';

const holdStep = (parts: number, linePullLb: number) =>
  `${countOf(parts, 'part')} × ${lb(linePullLb)} line pull = ${lb(parts * linePullLb)}`;

export const partsOfLine: Kind = {
  topic: 'load_chart',
  domain: 'charts',
  method: 'parts of line = suspended weight ÷ line pull, rounded up',
  draft(job) {
    const { random, crane, chart } = job;
    const { linePullLb, maxParts } = crane.hoist;
    const gear = drawGear(job, 'bare');
    const gearLb = weightOf(gear);
    const tooFewHoldLb = integerBetween(random, 1, maxParts - 2) * linePullLb;
    // Half the loads need their last part only because of the block and rigging.
    const mostLb = tooFewHoldLb + pickOne(random, [0, linePullLb / 2]);
    const load = drawLoad(random, tooFewHoldLb - gearLb + 1, mostLb);
    if (!load) return null;
    const suspendedLb = load.weightLb + gearLb;
    if (!chart.rows.some((row) => row.grossLb >= suspendedLb)) return null;
    const parts = partsOfLineFor(suspendedLb, linePullLb);
    const whyNot = (count: number) => {
      if (count > parts) {
        return `That would hold it, but ${parts} parts are enough. Round up once, and do not count the lead line to the drum.`;
      }
      const holds = `That reeving holds ${lb(count * linePullLb)}`;
      return count * linePullLb >= load.weightLb
        ? `${holds}: enough for the ${load.name}, but not with the block and rigging.`
        : `${holds}, less than the ${lb(suspendedLb)} on the rope. Always round up.`;
    };
    return {
      stem: [
        describeLoad(random, load),
        ...describeGear(job, gear),
        'At the listed line pull, what is the least number of parts of line for this lift?',
      ],
      answer: {
        value: parts,
        unit: 'count',
        slips: [-1, 1, -2, 2, -3]
          .map((offBy) => parts + offBy)
          .filter((count) => count <= maxParts)
          .map((count) => slip(count, whyNot(count))),
      },
      steps: [
        `On the rope: load ${formatNumber(load.weightLb)} + ${itemized(gear)} = ${lb(suspendedLb)}`,
        `${holdStep(parts - 1, linePullLb)}, too little`,
        `${holdStep(parts, linePullLb)}, enough`,
      ],
      explanation:
        'Divide everything that hangs on the rope by the line pull, and round up however small the remainder. Rounding down, or leaving out the block and rigging, can overload the rope. The chart must still cover the lift at its radius.',
    };
  },
};

export const reevingLimit: Kind = {
  topic: 'net_capacity',
  domain: 'charts',
  method: 'the lower of chart rating and parts × line pull, less deductions',
  draft(job) {
    const { random } = job;
    const { linePullLb, maxParts } = job.crane.hoist;
    // With nothing on the boom, the chart and the rope have the same deductions.
    const rigged = drawRigged(job, 'bare');
    if (!rigged) return null;
    const { spot, gear, grossLb, gearLb } = rigged;
    const parts = partsOfLineFor(grossLb, linePullLb) - pickOne(random, [0, 1, 1, 1, 1, 2]);
    if (parts < 2 || parts > maxParts) return null;
    const ropeLb = parts * linePullLb;
    const limitLb = Math.min(ropeLb, grossLb);
    const [governing, other] = ropeLb < grossLb ? ['reeving', 'chart'] : ['chart', 'reeving'];
    return {
      stem: [
        describeSpot(random, spot),
        ...describeGear(job, gear),
        `The block is reeved with ${parts} parts of line.`,
        'Allowing for both the chart and the line pull, what is the net capacity?',
      ],
      answer: {
        value: netCapacity(limitLb, deductionsOf(gear)),
        unit: 'lb',
        slips: [
          slip(
            Math.max(ropeLb, grossLb) - gearLb,
            `You worked from the ${other}, but the ${governing} allows only ${lb(limitLb)} before deductions.`,
          ),
          slip(limitLb, `That is the ${governing} limit before the block and rigging come off.`),
          ...carried(wrongTotals(job, gear), (wrongLb) => limitLb - wrongLb),
          ...carried(radiusMisreadings(job, spot), (wrongLb) => Math.min(ropeLb, wrongLb) - gearLb),
        ],
      },
      steps: [
        ...lookupSteps(spot),
        `Reeving: ${holdStep(parts, linePullLb)}`,
        `The ${governing} is the lower limit, so it governs`,
        deductionsStep(gear),
        minusStep('Net capacity', limitLb, gearLb),
      ],
      explanation:
        'The crane can lift only the lower of the chart rating and what the reeving holds, and the block and rigging come off that figure. Working from the higher of the two overloads either the rope or the crane.',
      lift: liftAt(spot, gear),
    };
  },
};
