import { rateLoad } from '../../lift/evaluateLift';
import { lb } from '../../numbers/format';
import { pickOne, shuffled } from '../../random';
import type { Job, Kind } from '../kind';
import { deductionsOf } from '../scene/gear';
import {
  criticalSteps,
  describeRigged,
  drawRigged,
  grossForNet,
  liftAt,
  minusStep,
  netSteps,
  wrongNets,
} from '../scene/lift';
import { describeLoad, describeTask, drawLoad } from '../scene/load';
import { carried } from '../scene/slips';

const netQuestion = (style: 'plain' | 'busy', explanation: string) => (job: Job) => {
  const rigged = drawRigged(job, style);
  if (!rigged) return null;
  const tempting = style === 'plain' ? [grossForNet(rigged)] : [];
  return {
    stem: [
      describeTask(job.random, rigged.netLb),
      ...describeRigged(job, rigged),
      pickOne(job.random, ['What is the net capacity?', 'What net capacity is left for the load?']),
    ],
    answer: {
      value: rigged.netLb,
      unit: 'lb' as const,
      slips: [...tempting, ...wrongNets(job, rigged)],
    },
    steps: netSteps(rigged),
    explanation,
    lift: liftAt(rigged.spot, rigged.gear),
  };
};

export const netOnBlock: Kind = {
  topic: 'net_capacity',
  domain: 'charts',
  method: 'net capacity = gross capacity − deductions',
  draft: netQuestion(
    'plain',
    'The chart figure is gross: it has to cover the block, the rigging and any listed jib deduction as well as the load. Net capacity is what is left after those come off, so stopping at the chart figure overrates the crane by that much.',
  ),
};

export const netWithIdleGear: Kind = {
  topic: 'net_capacity',
  domain: 'charts',
  method: 'net capacity = gross capacity − deductions, working or idle',
  draft: netQuestion(
    'busy',
    'A jib, an auxiliary head or a ball weighs on the boom whether or not it is doing any work. Deducting only what the load hangs from leaves a net capacity that is too high.',
  ),
};

const sayMargin = (spareLb: number) =>
  spareLb > 0 ? `Yes, ${lb(spareLb)} under net capacity` : `No, ${lb(-spareLb)} over net capacity`;

export const liftMargin: Kind = {
  topic: 'net_capacity',
  domain: 'charts',
  method: 'the load compared with net capacity',
  choiceOnly: true,
  draft(job) {
    const { random } = job;
    const rigged = drawRigged(job, 'plain', 'busy');
    const load = rigged && drawLoad(random, rigged.netLb - rigged.gearLb, rigged.grossLb - 1);
    if (!rigged || !load) return null;
    const { spot, gear, grossLb, netLb } = rigged;
    const { spareLb } = rateLoad(grossLb, { ...deductionsOf(gear), loadLb: load.weightLb });
    if (spareLb === 0) return null;
    const margins = carried(
      [grossForNet(rigged), ...shuffled(random, wrongNets(job, rigged))],
      (wrongNetLb) => wrongNetLb - load.weightLb,
    );
    // Two of each verdict, so that the odd one out gives nothing away.
    const offered = [
      ...margins.filter(({ value }) => value * spareLb > 0).slice(0, 1),
      ...margins.filter(({ value }) => value * spareLb < 0).slice(0, 2),
    ];
    return {
      stem: [
        describeLoad(random, load),
        ...describeRigged(job, rigged),
        'Does the chart allow this lift, and by what margin?',
      ],
      answer: {
        text: sayMargin(spareLb),
        slips: offered.map(({ value, message }) => ({ text: sayMargin(value), message })),
      },
      steps: [
        ...netSteps(rigged),
        ...(spareLb > 0
          ? [
              minusStep('Under net capacity', netLb, load.weightLb),
              ...criticalSteps(grossLb, gear, load),
            ]
          : [`${minusStep('Over net capacity', load.weightLb, netLb)}, so do not lift`]),
      ],
      explanation:
        'Compare the load with net capacity, never with the chart figure. A load can be under the gross rating and still overload the crane once the deductions are counted.',
      lift: liftAt(spot, gear, load.weightLb),
    };
  },
};
