import { pickOne, shuffled } from '../../random';
import type { Crane } from '../../lift/chart';
import type { Kind } from '../kind';
import {
  deductionsStep,
  describeGear,
  drawGear,
  isOnBall,
  miscounted,
  miscounts,
  nameOf,
  weightOf,
  wrongTotals,
  type Gear,
} from '../scene/gear';
import { drawRigged, grossLoadSteps } from '../scene/lift';
import { describeLoad, describeTask, drawLoad } from '../scene/load';
import { carried, slip } from '../scene/slips';

/** In the deduction table's order, so that an item added by mistake does not stand out. */
const listOf = (crane: Crane, gear: Gear) =>
  crane.deductions
    .filter((item) => gear.includes(item))
    .map((item, index) => (index === 0 ? item.label : nameOf(item)))
    .join(', ');

const onCraneStep = (crane: Crane, gear: Gear) =>
  `On the boom or hook: ${listOf(crane, gear).toLowerCase()}`;

const describeSpares = (gear: Gear) =>
  gear.some((item) => item.key === 'spreader') ? [] : ['The spreader bar was left on the trailer.'];

/** Two slips can share a reason, which is then given once. */
const withoutRepeats = (messages: string[]) =>
  [...new Set(messages.flatMap((message) => message.match(/\S[^.]*\./g) ?? []))].join(' ');

export const whichDeductions: Kind = {
  topic: 'deductions',
  domain: 'charts',
  method: 'everything on the boom or hook that the chart notes list',
  choiceOnly: true,
  draft(job) {
    const { random, crane } = job;
    const gear = drawGear(job, 'busy', 'busy', 'whip');
    const [first, second] = shuffled(random, miscounts(job, gear));
    if (!first || !second || (first.drop && first.drop === second.drop)) return null;
    // Two omissions leave the longest list as the key, so most such pairs are drawn again.
    if (!first.add && !second.add && random() < 0.6) return null;
    return {
      stem: [
        describeTask(random, crane.hoist.linePullLb),
        ...describeSpares(gear),
        ...describeGear(job, gear),
        'Which list has every deduction for this lift, and no others?',
      ],
      answer: {
        text: listOf(crane, gear),
        // Each slip alone and then both, so that the key is not the list most like the rest.
        slips: [[first], [second], [first, second]].map((made) => ({
          text: listOf(crane, made.reduce(miscounted, gear)),
          message: withoutRepeats(made.map(({ message }) => message)),
        })),
      },
      steps: [onCraneStep(crane, gear), deductionsStep(gear)],
      explanation:
        'Deduct what is on the boom or hook for this lift, working or idle, and nothing that stayed on the ground. Gear that is doing no work is the easiest to forget.',
    };
  },
};

export const totalDeductions: Kind = {
  topic: 'deductions',
  domain: 'charts',
  method: 'the sum of the listed deductions for the gear on the crane',
  draft(job) {
    const { random, crane } = job;
    const gear = drawGear(job, 'plain', 'busy', 'busy', 'busy', 'whip');
    return {
      stem: [
        describeTask(random, crane.hoist.linePullLb),
        ...describeGear(job, gear),
        pickOne(random, [
          'What do the deductions add up to?',
          'How much must be deducted from the gross capacity?',
        ]),
      ],
      answer: { value: weightOf(gear), unit: 'lb', slips: wrongTotals(job, gear) },
      steps: [onCraneStep(crane, gear), deductionsStep(gear)],
      explanation:
        'Take the deduction table’s figure for each item on the boom or hook, working or idle. Go through the gear piece by piece, since anything left out turns into capacity that the crane does not have.',
    };
  },
};

export const grossLoad: Kind = {
  topic: 'deductions',
  domain: 'charts',
  method: 'gross load = load + deductions',
  draft(job) {
    const { random, crane } = job;
    const rigged = drawRigged(job, 'plain', 'busy', 'busy', 'whip');
    if (!rigged) return null;
    const { gear, gearLb, netLb } = rigged;
    const mostLb = isOnBall(gear) ? Math.min(netLb, crane.hoist.linePullLb - gearLb) : netLb;
    const load = drawLoad(random, mostLb * 0.5, mostLb * 0.9);
    if (!load) return null;
    return {
      stem: [
        describeLoad(random, load),
        ...describeGear(job, gear),
        'What gross load must the chart rating cover?',
      ],
      answer: {
        value: load.weightLb + gearLb,
        unit: 'lb',
        slips: [
          ...carried(wrongTotals(job, gear), (wrongLb) => load.weightLb + wrongLb),
          slip(load.weightLb, `That is the net load, the ${load.name} alone. Add the deductions.`),
          slip(
            load.weightLb - gearLb,
            'You took the deductions off the load. They come off capacity, so they add to the load.',
          ),
        ],
      },
      steps: grossLoadSteps(gear, load),
      explanation:
        'Gross load is the object plus every deduction, and it is the figure to hold against the chart’s gross capacity. Leaving out any gear, working or idle, makes the lift look lighter than it is.',
    };
  },
};
