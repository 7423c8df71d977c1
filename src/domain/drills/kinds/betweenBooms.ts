import { boomLengthsOf } from '../../lift/chart';
import { ft, lb } from '../../numbers/format';
import { integerBetween } from '../../random';
import type { Job, Kind } from '../kind';
import { liftAt } from '../scene/lift';
import { describeTask } from '../scene/load';
import { slip } from '../scene/slips';
import {
  askForGross,
  cellStep,
  describePosition,
  drawSpot,
  interpolated,
  misreadings,
  radiusSteps,
  rowFrom,
  spotAt,
  type RadiusStyle,
  type Spot,
} from '../scene/spot';

/** An unlisted boom length, with its two neighbors by rating. Null unless both are rated. */
function drawUnlistedBoom(job: Job, style: RadiusStyle) {
  const shorter = drawSpot(job, style);
  if (!shorter) return null;
  const shorterFt = shorter.row.boomLengthFt;
  const longerFt = boomLengthsOf(job.chart).find((length) => length > shorterFt);
  const longer = longerFt && spotAt(job.chart, longerFt, shorter.radiusFt);
  // A lattice boom is built up from 10 ft inserts.
  const stepFt = job.crane.type === 'LBC' || job.crane.type === 'LBT' ? 10 : 1;
  if (!longer || longerFt - shorterFt < 2 * stepFt) return null;
  const steps = integerBetween(job.random, 1, Math.floor((longerFt - shorterFt) / stepFt) - 1);
  const [lower, higher] =
    shorter.row.grossLb < longer.row.grossLb ? [shorter, longer] : [longer, shorter];
  const share = (steps * stepFt) / (longerFt - shorterFt);
  return { boomLengthFt: shorterFt + steps * stepFt, share, shorter, longer, lower, higher };
}

function shorterRowSlips(lower: Spot, higher: Spot) {
  const [one, other] = [lower, higher].map(({ chart, row }) => rowFrom(chart, row, -1));
  if (!one || !other || lower.radiusFt === lower.row.radiusFt) return [];
  return [
    slip(
      Math.min(one.grossLb, other.grossLb),
      `You compared the columns on the ${ft(one.radiusFt)} row; ${ft(lower.radiusFt)} takes the ${ft(lower.row.radiusFt)} row.`,
    ),
  ];
}

const unlistedBoom = (style: RadiusStyle, explanation: string) => (job: Job) => {
  const { random } = job;
  const drawn = drawUnlistedBoom(job, style);
  if (!drawn) return null;
  const { boomLengthFt, share, shorter, longer, lower, higher } = drawn;
  const rule = `The ${ft(lower.row.boomLengthFt)} column rates lower here, so it governs.`;
  return {
    stem: [
      describeTask(random, lower.row.grossLb),
      describePosition(random, boomLengthFt, lower.radiusFt),
      askForGross(random),
    ],
    answer: {
      value: lower.row.grossLb,
      unit: 'lb' as const,
      slips: [
        slip(higher.row.grossLb, `You used the ${ft(higher.row.boomLengthFt)} column. ${rule}`),
        slip(
          interpolated(job, lower.row, higher.row, 0.5),
          `You averaged the two columns. ${rule}`,
        ),
        slip(
          interpolated(job, shorter.row, longer.row, share),
          `You interpolated between columns. ${rule}`,
        ),
        ...shorterRowSlips(lower, higher),
        ...misreadings(job, lower),
      ],
    },
    steps: [
      ...radiusSteps(lower),
      `${ft(boomLengthFt)} of boom is not listed: read the column on each side`,
      cellStep(shorter.row),
      cellStep(longer.row),
      `The lower rating governs: ${lb(lower.row.grossLb)}`,
    ],
    explanation: `${explanation} Makers differ on unlisted boom lengths, so read your own chart’s notes.`,
    lift: liftAt(lower),
  };
};

export const betweenBooms: Kind = {
  topic: 'load_chart',
  domain: 'charts',
  method: 'between listed boom lengths, the lower neighboring rating',
  draft: unlistedBoom(
    'listed',
    'For a boom length that is not listed, this chart’s notes call for the lower of the two neighboring ratings. Do not just take the nearer column, or assume which one rates lower: read both.',
  ),
};

export const betweenBoth: Kind = {
  topic: 'load_chart',
  domain: 'charts',
  method: 'the next longer radius, then the lower neighboring rating',
  draft: unlistedBoom(
    'between',
    'When neither figure is listed, this chart’s notes call for the next longer radius, then the lower of the two neighboring columns on that row. Settling for the nearest cell can overrate the crane.',
  ),
};
