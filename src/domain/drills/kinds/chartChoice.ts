import { columnOf, type LoadChart } from '../../lift/chart';
import { ft, lb } from '../../numbers/format';
import { pickOne, shuffled } from '../../random';
import type { Job, Kind } from '../kind';
import { liftAt } from '../scene/lift';
import { describeTask } from '../scene/load';
import { slip } from '../scene/slips';
import { describeSpot, drawSpot, lookupSteps, misreadings, spotAt, type Spot } from '../scene/spot';

/** A chart's first note opens with the setup that it rates. */
const setupOf = (chart: LoadChart) => chart.notes.join(' ').replace(/\. .*/, '');

/** A truck's 360° ratings also depend on its front jack, so the stem has to say that it is set. */
function describeSetup(chart: LoadChart): string[] {
  const frontJack = /with the (front [a-z ]+) (down|set)\./.exec(chart.notes.join(' '));
  return [
    `The setup: ${setupOf(chart).toLowerCase()}.`,
    ...(frontJack ? [`The ${frontJack[1]} is ${frontJack[2]}.`] : []),
  ];
}

const ofOneCrane = (charts: LoadChart[]) =>
  new Set(charts.map((each) => each.craneType)).size === 1;

/** Charts of the same setup, one for a single quadrant and one for the full circle. */
const quadrantPairs = (charts: LoadChart[]) =>
  charts
    .filter((quadrant) => quadrant.workArea !== '360')
    .flatMap((quadrant) =>
      charts
        .filter((circle) => circle.workArea === '360' && setupOf(circle) === setupOf(quadrant))
        .map((circle) => ({ quadrant, circle })),
    );

const whyNotChart = (wrong: LoadChart, right: LoadChart) =>
  wrong.workArea === '360' && setupOf(wrong) === setupOf(right)
    ? `It is safe to use, but the “${right.configuration}” chart allows more here.`
    : `The “${right.configuration}” chart governs this lift.`;

function otherCharts({ random, charts }: Job, { chart, row, radiusFt }: Spot) {
  return shuffled(random, charts)
    .filter((other) => other !== chart)
    .flatMap((other) => spotAt(other, row.boomLengthFt, radiusFt) ?? [])
    .map((wrong) =>
      slip(
        wrong.row.grossLb,
        `You read the “${wrong.chart.configuration}” chart. ${whyNotChart(wrong.chart, chart)}`,
      ),
    );
}

export const chooseChart: Kind = {
  topic: 'load_chart',
  domain: 'charts',
  method: 'the chart that matches the setup and work area',
  suits: ofOneCrane,
  draft(job) {
    const { random, chart } = job;
    const spot = drawSpot(job);
    const wrongCharts = spot ? otherCharts(job, spot) : [];
    if (!spot || wrongCharts.some(({ value }) => value === spot.row.grossLb)) return null;
    // Choosing the chart is the task, so at most one option is a misread cell.
    const misread = misreadings(job, spot);
    return {
      stem: [
        ...describeSetup(chart),
        chart.workArea === '360'
          ? pickOne(random, ['The lift is over the side.', 'The load will swing over the side.'])
          : `The boom stays directly over the ${chart.workArea} for the whole lift.`,
        describeSpot(random, spot),
        'What is the highest gross capacity that the crane’s charts allow?',
      ],
      answer: {
        value: spot.row.grossLb,
        unit: 'lb',
        slips: [...wrongCharts, ...(job.format === 'choice' ? misread.slice(0, 1) : misread)],
      },
      steps: [`Setup and work area match the “${chart.configuration}” chart`, ...lookupSteps(spot)],
      explanation:
        'Choose the chart before you read a figure: it must match how the crane is set up and cover everywhere the boom will go. The right cell on another setup’s chart is still the wrong capacity.',
      lift: liftAt(spot),
      offersCharts: true,
    };
  },
};

export const swingQuadrant: Kind = {
  topic: 'load_chart',
  domain: 'charts',
  method: 'the lowest rating along the swing',
  suits: (charts) => ofOneCrane(charts) && quadrantPairs(charts).length > 0,
  draft(job) {
    const { random } = job;
    const { quadrant, circle } = pickOne(random, quadrantPairs(job.charts));
    const pick = drawSpot({ random, chart: quadrant });
    if (!pick) return null;
    const { boomLengthFt } = pick.row;
    const closerRadii = columnOf(circle, boomLengthFt)
      .map((row) => row.radiusFt)
      .filter((radius) => radius < pick.radiusFt - 2);
    const set = spotAt(
      circle,
      boomLengthFt,
      pickOne(random, [pick.radiusFt, ...closerRadii.slice(-1)]),
    );
    if (!set || set.row.limit === 'strength') return null;
    const [lower, higher] = pick.row.grossLb < set.row.grossLb ? [pick, set] : [set, pick];
    const where = (spot: Spot) => `over the ${spot === pick ? quadrant.workArea : 'side'}`;
    return {
      stem: [
        describeTask(random, lower.row.grossLb),
        ...describeSetup(circle),
        `With ${ft(boomLengthFt)} of boom, you pick it ${where(pick)} at a radius of ${ft(pick.radiusFt)}.`,
        set.radiusFt === pick.radiusFt
          ? 'You hold that radius, swing, and set it over the side.'
          : `You boom up to a radius of ${ft(set.radiusFt)} before you swing, and set it over the side at that radius.`,
        'Using the highest rating allowed in each work area, what gross capacity governs the lift?',
      ],
      answer: {
        value: lower.row.grossLb,
        unit: 'lb',
        slips: [
          slip(
            higher.row.grossLb,
            `That is the rating ${where(higher)}. The load also hangs ${where(lower)}, where this lift rates lower.`,
          ),
          ...otherCharts(job, lower),
          ...misreadings(job, lower),
        ],
      },
      steps: [
        ...[pick, set].map(
          (spot) =>
            `${ft(spot.radiusFt)} ${where(spot)}: “${spot.chart.configuration}” chart, ${ft(spot.row.radiusFt)} row, ${lb(spot.row.grossLb)}`,
        ),
        `The lower rating governs: ${lb(lower.row.grossLb)}`,
      ],
      explanation:
        'Rate each part of the lift on the chart for the quadrant the boom is in, and let the lowest rating govern. Checking only one end of the swing approves a load that the crane may not hold at the other.',
      lift: liftAt(lower),
      offersCharts: true,
    };
  },
};
