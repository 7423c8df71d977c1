import { netCapacity, rateLoad } from '../../lift/evaluateLift';
import { toHundredths } from '../../numbers/exact';
import { formatNumber, lb, percent } from '../../numbers/format';
import { pickOne } from '../../random';
import type { Job, Kind } from '../kind';
import { deductionsOf, deductionsStep, wrongTotals } from '../scene/gear';
import {
  criticalSteps,
  describeRigged,
  drawRigged,
  grossLoadSteps,
  liftAt,
  minusStep,
  netSteps,
} from '../scene/lift';
import { describeLoad, drawLoad } from '../scene/load';
import { carried, likeTheKey, slip } from '../scene/slips';
import { lookupSteps, misreadings } from '../scene/spot';

const METHODS = {
  net: {
    formula: 'load ÷ net capacity',
    terms: (loadLb: number, gearLb: number, grossLb: number) => [loadLb, grossLb - gearLb] as const,
    explanation:
      'Percent of net capacity takes the deductions off the rating and divides the bare load by what is left. Adding them to the load and dividing by the chart figure is the gross method, which reads higher on any lift under 100% and is the usual figure on a lift plan.',
  },
  gross: {
    formula: '(load + deductions) ÷ gross capacity',
    terms: (loadLb: number, gearLb: number, grossLb: number) => [loadLb + gearLb, grossLb] as const,
    explanation:
      'Percent of gross capacity, the usual figure on a lift plan, adds the deductions to the load and divides by the chart rating. Dividing the bare load by net capacity reads lower, and can hide a critical lift.',
  },
};

const ROUNDINGS = {
  choice: { name: 'whole percent', hundredths: 100, tolerance: 0 },
  typed: { name: 'tenth of a percent', hundredths: 10, tolerance: 0.1 },
};

const percentQuestion = (basis: keyof typeof METHODS) => (job: Job) => {
  const { random } = job;
  const rigged = drawRigged(job, 'plain', 'plain', 'busy');
  const load = rigged && drawLoad(random, rigged.netLb * 0.45, rigged.netLb * 0.95);
  if (!rigged || !load) return null;
  const { spot, gear, grossLb, gearLb } = rigged;
  const loadLb = load.weightLb;
  const method = METHODS[basis];
  const otherMethod = METHODS[basis === 'net' ? 'gross' : 'net'];
  const { name, hundredths, tolerance } = ROUNDINGS[job.format];

  const rating = rateLoad(grossLb, { ...deductionsOf(gear), loadLb });
  const shown = basis === 'net' ? rating.percent : rating.percentOfGross;
  // The calculator rounds up, so a figure that it shows on the half could round either way.
  if (shown === null || toHundredths(shown) % hundredths === hundredths / 2) return null;
  const round = (figure: number) => (Math.round((figure * 100) / hundredths) * hundredths) / 100;
  const ratio = ([part, whole]: readonly [number, number]) =>
    whole > 0 ? round((part / whole) * 100) : 0;
  const division = method.terms(loadLb, gearLb, grossLb).map(formatNumber).join(' ÷ ');
  return {
    stem: [
      describeLoad(random, load),
      ...describeRigged(job, rigged),
      `Using ${method.formula}, what is the percent of capacity, to the nearest ${name}?`,
    ],
    answer: {
      value: round(shown),
      unit: 'percent' as const,
      tolerance,
      slips: [
        slip(
          ratio(otherMethod.terms(loadLb, gearLb, grossLb)),
          `You worked out ${otherMethod.formula}. The question asks for ${method.formula}.`,
        ),
        slip(
          ratio([loadLb, grossLb]),
          'You divided the bare load by the gross capacity, which leaves out the deductions.',
        ),
        ...carried(misreadings(job, spot), (wrongLb) =>
          ratio(method.terms(loadLb, gearLb, wrongLb)),
        ),
        ...carried(wrongTotals(job, gear), (wrongLb) =>
          ratio(method.terms(loadLb, wrongLb, grossLb)),
        ),
      ],
    },
    steps: [
      ...(basis === 'net'
        ? netSteps(rigged)
        : [...lookupSteps(spot), ...grossLoadSteps(gear, load)]),
      `${division} × 100 = ${percent(round(shown))}, to the nearest ${name}`,
      ...criticalSteps(grossLb, gear, load),
    ],
    explanation: method.explanation,
    lift: liftAt(spot, gear, loadLb),
  };
};

export const percentOfNet: Kind = {
  topic: 'percent_capacity',
  domain: 'charts',
  method: `${METHODS.net.formula} × 100`,
  draft: percentQuestion('net'),
};

export const percentOfGross: Kind = {
  topic: 'percent_capacity',
  domain: 'charts',
  method: `${METHODS.gross.formula} × 100`,
  draft: percentQuestion('gross'),
};

export const siteLimit: Kind = {
  topic: 'percent_capacity',
  domain: 'charts',
  method: 'the allowed share of gross capacity, less deductions',
  draft(job) {
    const { random } = job;
    const rigged = drawRigged(job, 'plain', 'plain', 'busy');
    if (!rigged) return null;
    const { spot, gear, grossLb, gearLb, netLb } = rigged;
    const limit = pickOne(random, [75, 75, 80, 85, 90]);
    const shareOf = (ratingLb: number) => likeTheKey(job, (ratingLb * limit) / 100, 10);
    const allowedLb = shareOf(grossLb);
    if (allowedLb * 100 !== grossLb * limit) return null;
    const loadLb = netCapacity(allowedLb, deductionsOf(gear));
    return {
      stem: [
        `A site rule holds the load plus deductions to no more than ${percent(limit)} of gross capacity.`,
        ...describeRigged(job, rigged),
        'Under that rule, what is the most that the object itself may weigh?',
      ],
      answer: {
        value: loadLb,
        unit: 'lb',
        slips: [
          slip(
            shareOf(netLb),
            `You took ${percent(limit)} of net capacity. This rule takes it of gross capacity, and the deductions come off after.`,
          ),
          slip(allowedLb, 'That is the gross load allowed. The deductions must come off it.'),
          slip(netLb, `That is the full net capacity, without the ${percent(limit)} rule.`),
          ...carried(misreadings(job, spot), (wrongLb) => shareOf(wrongLb) - gearLb),
          ...carried(wrongTotals(job, gear), (wrongLb) => allowedLb - wrongLb),
        ],
      },
      steps: [
        ...lookupSteps(spot),
        `Gross load allowed: ${percent(limit)} of ${formatNumber(grossLb)} = ${lb(allowedLb)}`,
        deductionsStep(gear),
        minusStep('Heaviest object', allowedLb, gearLb),
      ],
      explanation:
        'A limit on gross capacity covers the gear as well as the object, so take the percentage first and deduct afterward. Deducting first and then taking the percentage lets through a load that breaks the rule.',
      lift: liftAt(spot, gear, loadLb),
    };
  },
};
