import { columnOf } from '../../lift/chart';
import { ft } from '../../numbers/format';
import type { Job, Kind } from '../kind';
import { liftAt } from '../scene/lift';
import { describeTask } from '../scene/load';
import { slip } from '../scene/slips';
import {
  askForGross,
  describeSpot,
  drawSpot,
  interpolated,
  lookupSteps,
  misreadings,
  type RadiusStyle,
} from '../scene/spot';

const lookup = (style: RadiusStyle, explanation: string) => (job: Job) => {
  const { random } = job;
  const spot = drawSpot(job, style);
  if (!spot) return null;
  const { row } = spot;
  return {
    stem: [describeTask(random, row.grossLb), describeSpot(random, spot), askForGross(random)],
    answer: { value: row.grossLb, unit: 'lb' as const, slips: misreadings(job, spot) },
    steps: [
      `Find the ${ft(row.boomLengthFt)} boom column and go down it to the radius`,
      ...lookupSteps(spot),
    ],
    explanation,
    lift: liftAt(spot),
  };
};

export const exactLookup: Kind = {
  topic: 'load_chart',
  domain: 'charts',
  method: 'the cell where boom length and radius meet',
  draft: lookup(
    'listed',
    'Gross capacity is the figure printed where the boom length column meets the radius row. The usual mistake is sliding into a neighboring row or column, so trace both back to their headings.',
  ),
};

export const betweenRows: Kind = {
  topic: 'load_chart',
  domain: 'charts',
  method: 'between listed radii, the next longer radius',
  draft: lookup(
    'between',
    'A radius that is not listed takes the next longer one, even when the shorter row is closer. The shorter row, or a figure worked out between the two, claims capacity that the chart does not give.',
  ),
};

export const pickAndSet: Kind = {
  topic: 'load_chart',
  domain: 'charts',
  method: 'the rating at the longest radius of the lift',
  draft(job) {
    const { random, chart } = job;
    const pick = drawSpot(job);
    const set = pick && drawSpot(job, 'between', columnOf(chart, pick.row.boomLengthFt));
    if (!pick || !set) return null;
    const [near, far] = pick.radiusFt < set.radiusFt ? [pick, set] : [set, pick];
    return {
      stem: [
        describeTask(random, far.row.grossLb),
        `With ${ft(far.row.boomLengthFt)} of boom throughout, you will pick it at a radius of ${ft(pick.radiusFt)} and set it at a radius of ${ft(set.radiusFt)}.`,
        'This chart covers the whole swing. What gross capacity governs the lift?',
      ],
      answer: {
        value: far.row.grossLb,
        unit: 'lb',
        slips: [
          slip(
            near.row.grossLb,
            `You rated the lift at ${ft(near.radiusFt)}, but the load also hangs at ${ft(far.radiusFt)}.`,
          ),
          ...misreadings(job, far),
          slip(
            interpolated(job, near.row, far.row, 0.5),
            'You averaged the ratings at the pick and the set. The lower one governs.',
          ),
        ],
      },
      steps: [
        `The longest radius is ${ft(far.radiusFt)}, at the ${far === pick ? 'pick' : 'set'}`,
        ...lookupSteps(far),
      ],
      explanation:
        'A lift is rated at the longest radius the load reaches, whether that is the pick or the set. Checking only the close end approves a load that overloads the crane at the far end.',
      lift: liftAt(far),
    };
  },
};
