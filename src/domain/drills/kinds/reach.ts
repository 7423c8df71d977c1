import { boomLengthsOf, columnOf, governingRow, type ChartRow } from '../../lift/chart';
import { rateLoad } from '../../lift/evaluateLift';
import { ft, lb } from '../../numbers/format';
import { pickOne } from '../../random';
import type { Kind } from '../kind';
import {
  deductionsOf,
  describeGear,
  drawGear,
  ENOUGH_REEVING,
  weightOf,
  type Gear,
} from '../scene/gear';
import { criticalSteps, grossLoadSteps, liftAt } from '../scene/lift';
import { describeLoad, drawLoad, type Load } from '../scene/load';
import { slip } from '../scene/slips';
import { cellStep, degrees, drawSpot, rowFrom } from '../scene/spot';

const carries = (row: ChartRow, gear: Gear, load: Load) =>
  rateLoad(row.grossLb, { ...deductionsOf(gear), loadLb: load.weightLb }).verdict !== 'red';

const shortfall = (row: ChartRow, gear: Gear, load: Load) =>
  row.grossLb >= load.weightLb
    ? `${lb(row.grossLb)}, which covers the ${load.name} but not the deductions with it`
    : `${lb(row.grossLb)}, less than the ${lb(load.weightLb + weightOf(gear))} gross load`;

export const greatestRadius: Kind = {
  topic: 'radius_boom',
  domain: 'charts',
  method: 'the last listed radius whose rating covers the gross load',
  draft(job) {
    const { random, chart } = job;
    const spot = drawSpot(job, 'listed');
    const beyond = spot && rowFrom(chart, spot.row, 1);
    if (!spot || !beyond) return null;
    const { row } = spot;
    const gear = drawGear(job, 'plain', 'plain', 'busy');
    const netLb = row.grossLb - weightOf(gear);
    // Half the loads would pass one row farther out if the deductions were forgotten.
    const mostLb = pickOne(random, [netLb, Math.min(netLb, beyond.grossLb)]);
    const load = drawLoad(random, beyond.grossLb - weightOf(gear) + 1, mostLb - 1);
    if (!load) return null;
    const able = columnOf(chart, row.boomLengthFt).filter((cell) => carries(cell, gear, load));
    if (able.at(-1) !== row) return null;
    const whyNot = (cell: ChartRow) =>
      able.includes(cell)
        ? `The lift can be made at ${ft(cell.radiusFt)}, but also farther out, at ${ft(row.radiusFt)}.`
        : `At ${ft(cell.radiusFt)} the rating is ${shortfall(cell, gear, load)}.`;
    return {
      stem: [
        describeLoad(random, load),
        ...describeGear(job, gear),
        ENOUGH_REEVING,
        `With ${ft(row.boomLengthFt)} of boom, what is the greatest listed radius at which the chart allows this lift?`,
      ],
      answer: {
        value: row.radiusFt,
        unit: 'ft',
        slips: [1, -1, 2, -2, 3]
          .flatMap((rowsOut) => rowFrom(chart, row, rowsOut) ?? [])
          .map((cell) => slip(cell.radiusFt, whyNot(cell))),
      },
      steps: [
        ...grossLoadSteps(gear, load),
        `${cellStep(row)}, enough`,
        `${cellStep(beyond)}, too little`,
        `Greatest listed radius: ${ft(row.radiusFt)}`,
        ...criticalSteps(row.grossLb, gear, load),
      ],
      explanation:
        'Add the deductions to the load, then go down the column to the last rating that covers that total. Comparing the chart with the object’s weight alone can put the load a row too far out.',
      lift: liftAt(spot, gear, load.weightLb),
    };
  },
};

export const shortestBoom: Kind = {
  topic: 'radius_boom',
  domain: 'charts',
  method: 'the first boom length on the row with both the angle and the rating',
  draft(job) {
    const { random, chart } = job;
    const spot = drawSpot(job, 'listed');
    if (!spot || spot.row.boomAngleDeg < 36) return null;
    const { row, radiusFt } = spot;
    const gear = drawGear(job, 'plain');
    const netLb = row.grossLb - weightOf(gear);
    const load = drawLoad(random, netLb * pickOne(random, [0.7, 0.98]), netLb - 1);
    if (!load) return null;
    const leastDeg = Math.floor((row.boomAngleDeg - pickOne(random, [0.5, 5.5, 10.5])) / 5) * 5;

    const faultOf = (boomFt: number) => {
      const cell = governingRow(chart, boomFt, radiusFt);
      if (!cell) return 'has no rating';
      if (cell.boomAngleDeg < leastDeg) {
        return `stands at ${degrees(cell.boomAngleDeg)}, below the ${degrees(leastDeg)} needed`;
      }
      return carries(cell, gear, load) ? null : `rates ${shortfall(cell, gear, load)}`;
    };
    const booms = boomLengthsOf(chart);
    const shorter = booms.filter((boomFt) => boomFt < row.boomLengthFt).reverse();
    const longer = booms.filter((boomFt) => boomFt > row.boomLengthFt);
    // Unless a shorter boom is rated here, the first figure on the row is the key with no working.
    if (!shorter.some((boomFt) => governingRow(chart, boomFt, radiusFt))) return null;
    if (booms.find((boomFt) => !faultOf(boomFt)) !== row.boomLengthFt) return null;
    const verdictOn = (boomFt: number) =>
      `At ${ft(radiusFt)} the ${ft(boomFt)} boom ${faultOf(boomFt) ?? 'works, but a shorter one does too'}`;
    return {
      stem: [
        describeLoad(random, load),
        `The radius is ${ft(radiusFt)}, and the boom must stand at ${degrees(leastDeg)} or higher to clear a wall.`,
        ...describeGear(job, gear),
        ENOUGH_REEVING,
        'What is the shortest listed boom length that can make the lift?',
      ],
      answer: {
        value: row.boomLengthFt,
        unit: 'ft',
        slips: [...shorter, ...longer]
          .filter((boomFt) => boomFt > radiusFt)
          .map((boomFt) => slip(boomFt, `${verdictOn(boomFt)}.`)),
      },
      steps: [
        ...grossLoadSteps(gear, load),
        ...shorter.slice(0, 1).map(verdictOn),
        `${cellStep(row)} at ${degrees(row.boomAngleDeg)}, enough on both counts`,
        `Shortest listed boom: ${ft(row.boomLengthFt)}`,
        ...criticalSteps(row.grossLb, gear, load),
      ],
      explanation:
        'Go along the radius row from the shortest boom, and stop at the first cell with both the angle you need and a rating that covers the gross load. A shorter boom may reach the radius and still lie too flat or rate too low.',
      lift: liftAt(spot, gear, load.weightLb),
    };
  },
};
