import { ft } from '../../numbers/format';
import { integerBetween, pickOne } from '../../random';
import type { Kind } from '../kind';
import { liftAt } from '../scene/lift';
import { describeTask } from '../scene/load';
import { slip } from '../scene/slips';
import {
  cellStep,
  degrees,
  describeSpot,
  drawSpot,
  interpolated,
  misreadings,
  rowFrom,
  strayCells,
} from '../scene/spot';

export const boomAngleAtCell: Kind = {
  topic: 'radius_boom',
  domain: 'charts',
  method: 'the boom angle listed with the rating',
  draft(job) {
    const { random } = job;
    const spot = drawSpot(job, 'listed');
    if (!spot) return null;
    const { row } = spot;
    return {
      stem: [
        describeTask(random, row.grossLb),
        describeSpot(random, spot),
        pickOne(random, [
          'What boom angle does the chart list?',
          'By the chart, what will the loaded boom angle be?',
        ]),
      ],
      answer: {
        value: row.boomAngleDeg,
        unit: 'degrees',
        tolerance: 0.5,
        slips: strayCells(random, spot).map(({ cell, message }) =>
          slip(cell.boomAngleDeg, message),
        ),
      },
      steps: [cellStep(row), `The angle listed in that cell is ${degrees(row.boomAngleDeg)}`],
      explanation:
        'Each cell lists the angle that puts that boom length at that radius, so a neighboring row or column gives a different one. Use the angle as a cross-check: the measured radius is what sets the rating.',
      lift: liftAt(spot),
    };
  },
};

export const capacityFromAngle: Kind = {
  topic: 'radius_boom',
  domain: 'charts',
  method: 'between listed boom angles, the next lower angle',
  draft(job) {
    const { random, chart } = job;
    const spot = drawSpot(job, 'listed');
    const steeper = spot && rowFrom(chart, spot.row, -1);
    if (!spot || !steeper) return null;
    const { row } = spot;
    const [least, most] = [
      Math.ceil(row.boomAngleDeg + 0.6),
      Math.floor(steeper.boomAngleDeg - 0.6),
    ];
    if (least > most) return null;
    const angle = integerBetween(random, least, most);
    const share = (steeper.boomAngleDeg - angle) / (steeper.boomAngleDeg - row.boomAngleDeg);
    const rule = `${degrees(angle)} takes the next lower angle, ${degrees(row.boomAngleDeg)}.`;
    return {
      stem: [
        describeTask(random, row.grossLb),
        `With ${ft(row.boomLengthFt)} of boom, the loaded boom angle will be ${degrees(angle)}.`,
        'Going by the boom angle, what is the gross capacity?',
      ],
      answer: {
        value: row.grossLb,
        unit: 'lb',
        slips: [
          slip(steeper.grossLb, `You used the ${degrees(steeper.boomAngleDeg)} cell; ${rule}`),
          slip(interpolated(job, steeper, row, share), `You interpolated between angles; ${rule}`),
          ...misreadings(job, spot),
        ],
      },
      steps: [
        `In the ${ft(row.boomLengthFt)} column, ${degrees(angle)} is between ${degrees(steeper.boomAngleDeg)} and ${degrees(row.boomAngleDeg)}`,
        `Use the lower angle, ${degrees(row.boomAngleDeg)}, on the ${ft(row.radiusFt)} row`,
        cellStep(row),
      ],
      explanation:
        'A lower boom angle means a longer radius, so an angle between two listings takes the lower one. The higher angle belongs to a shorter radius than the load is really at, and overrates the crane. Listed angles only approximate the radius, so measure it before a heavy lift.',
      lift: liftAt(spot),
    };
  },
};
