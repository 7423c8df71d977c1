import { formatNumber, ft, lb } from '../../numbers/format';
import { integerBetween, pickOne } from '../../random';
import { tensionFactor } from '../../rigging/slingTension';
import type { Draft, Job, Kind, WrongFigure } from '../kind';
import { describeLoad, drawLoad } from '../scene/load';
import { carried, onePercentOf, slip, toTenPounds } from '../scene/slips';
import { degrees } from '../scene/spot';

type Bridle = {
  geometry: string;
  factor: number;
  factorStep: string;
  /** The factor as it is written in the last step. */
  times: string;
  wrongFactors: WrongFigure[];
  explanation: string;
};

function legTension({ random }: Job, bridle: Bridle): Draft | null {
  const load = drawLoad(random, 2000, 24_000);
  if (!load) return null;
  const shareLb = load.weightLb / 2;
  const tensionAt = (factor: number) => toTenPounds(shareLb * factor);
  const tensionLb = tensionAt(bridle.factor);
  const wrongFactors = [
    slip(1, 'You halved the load but left out the angle. That holds only for vertical legs.'),
    ...bridle.wrongFactors,
    slip(2 * bridle.factor, 'You put the whole load on one leg. Two legs share it.'),
  ];
  return {
    stem: [
      describeLoad(random, load),
      `It will hang from a two-leg bridle whose legs share the weight equally. ${bridle.geometry}`,
      'What is the tension in each leg, to the nearest 10 lb?',
    ],
    answer: {
      value: tensionLb,
      unit: 'lb',
      // On top of a rounded factor, the figure may be rounded up to the next 10 lb.
      tolerance: onePercentOf(tensionLb) + 10,
      slips: carried(wrongFactors, tensionAt),
    },
    steps: [
      `Each leg’s share: ${formatNumber(load.weightLb)} ÷ 2 = ${lb(shareLb)}`,
      bridle.factorStep,
      `Tension: ${formatNumber(shareLb)} × ${bridle.times} = ${lb(tensionLb)}, to the nearest 10 lb`,
      ...(bridle.factor > Math.SQRT2
        ? ['These legs are flatter than 45°: longer slings would lower the tension']
        : []),
    ],
    explanation: bridle.explanation,
  };
}

const TABLE_ANGLES = [60, 45, 30];

export const slingByAngle: Kind = {
  topic: 'rigging',
  domain: 'technical',
  method: 'leg tension = load ÷ legs ÷ sine of the sling angle',
  draft(job) {
    const angle = pickOne(job.random, TABLE_ANGLES);
    const factor = tensionFactor(angle);
    const rule = `${degrees(angle)} from horizontal has a tension factor of ${factor.toFixed(3)}`;
    return legTension(job, {
      geometry: `Each leg is at ${degrees(angle)} from horizontal.`,
      factor,
      factorStep: rule,
      times: factor.toFixed(3),
      wrongFactors: [
        slip(
          1 / factor,
          'You multiplied by the sine of the angle instead of dividing. An angle always adds tension.',
        ),
        ...TABLE_ANGLES.map((other) =>
          slip(tensionFactor(other), `You used the factor for ${degrees(other)}; ${rule}.`),
        ),
      ],
      explanation:
        'An angled leg pulls inward as well as up, so it carries more than its share of the weight, and the flatter it lies the more it carries. Halving the load and stopping there undersizes the sling.',
    });
  },
};

export const slingByLength: Kind = {
  topic: 'rigging',
  domain: 'technical',
  method: 'leg tension = load ÷ legs × leg length ÷ vertical height',
  draft(job) {
    const lengthFt = pickOne(job.random, [8, 10, 12, 14, 16, 20]);
    // Heights from just over half the length keep the legs above 30°.
    const heightFt = integerBetween(job.random, lengthFt / 2 + 1, Math.floor(lengthFt * 0.9));
    return legTension(job, {
      geometry: `Each leg is ${ft(lengthFt)} long, and the vertical height from the lift points to the hook is ${ft(heightFt)}.`,
      factor: lengthFt / heightFt,
      factorStep: `Tension factor: length ÷ height = ${lengthFt} ÷ ${heightFt}`,
      times: `${lengthFt} ÷ ${heightFt}`,
      wrongFactors: [
        slip(
          heightFt / lengthFt,
          'You divided height by length. It is length ÷ height, which is never below 1.',
        ),
        slip(2, 'That is the whole load. A leg carries that much only at 30°.'),
      ],
      explanation:
        'Leg length divided by vertical height is the tension factor, so a tape measure does the work of a protractor. Halving the load and stopping there undersizes the sling.',
    });
  },
};
