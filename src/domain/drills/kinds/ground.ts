import { bearingPressure, minimumPad } from '../../field/pad';
import { formatMeasure, formatNumber, ft, lb } from '../../numbers/format';
import { integerBetween, pickOne, type Random } from '../../random';
import type { Kind } from '../kind';
import { drawLoad } from '../scene/load';
import { carried, slip } from '../scene/slips';

const psf = (value: number) => formatMeasure(value, 'psf');
const sqFt = (value: number) => formatMeasure(value, 'sqft');

/** An outrigger load that needs a whole number of square feet, and the loads mistaken for it. */
function drawOutrigger(random: Random) {
  const allowablePsf = pickOne(random, [1500, 2000, 2500, 3000, 4000, 6000]);
  const outriggerLb = allowablePsf * integerBetween(random, 7, 44);
  const hookLb = Math.round((outriggerLb * integerBetween(random, 28, 42)) / 100_000) * 1000;
  const load = drawLoad(random, hookLb, hookLb);
  if (!load || outriggerLb < 24_000 || outriggerLb > 110_000) return null;
  const pad = minimumPad(outriggerLb, allowablePsf);
  return {
    ...pad,
    allowablePsf,
    outriggerLb,
    stem: [
      `You are ${pickOne(random, ['setting up', 'laying out pads'])} to lift a ${load.name} that weighs ${lb(hookLb)}.`,
      `With that on the hook, the manufacturer gives a maximum load on one outrigger of ${lb(outriggerLb)}.`,
      `The allowable ground bearing pressure is ${psf(allowablePsf)}.`,
    ],
    areaStep: `Area needed: ${lb(outriggerLb)} ÷ ${psf(allowablePsf)} = ${sqFt(pad.areaSqFt)}`,
    wrongLoads: [
      slip(
        hookLb,
        `You used the weight of the ${load.name}. The outrigger carries crane weight too.`,
      ),
      slip(
        outriggerLb / 4,
        'You divided by four. The figure given is already the load on one outrigger.',
      ),
      slip(
        outriggerLb + hookLb,
        `You added the ${load.name}, but the outrigger load already includes it.`,
      ),
    ],
  };
}

export const padArea: Kind = {
  topic: 'setup_ground',
  domain: 'site',
  method: 'pad area = outrigger load ÷ allowable bearing pressure',
  draft({ random }) {
    const outrigger = drawOutrigger(random);
    if (!outrigger) return null;
    const { outriggerLb, allowablePsf, areaSqFt, wrongLoads } = outrigger;
    return {
      stem: [
        ...outrigger.stem,
        'What is the least bearing area that the pad under that outrigger needs?',
      ],
      answer: {
        value: areaSqFt,
        unit: 'sqft',
        slips: [
          ...carried(wrongLoads, (wrongLb) =>
            Math.ceil(minimumPad(wrongLb, allowablePsf).areaSqFt),
          ),
          slip(areaSqFt * 4, 'That is the area of four such pads. The question asks for one.'),
        ],
      },
      steps: [`The pad carries the whole outrigger load, ${lb(outriggerLb)}`, outrigger.areaStep],
      explanation:
        'Divide the heaviest outrigger load by what each square foot of ground may carry. Sizing the pad for the load on the hook leaves out the crane’s own weight and its leverage. The pad must also be stiff enough to spread the load over that whole area.',
    };
  },
};

export const padSide: Kind = {
  topic: 'setup_ground',
  domain: 'site',
  method: 'pad side = square root of (outrigger load ÷ allowable pressure), rounded up',
  draft({ random }) {
    const outrigger = drawOutrigger(random);
    if (!outrigger) return null;
    const { outriggerLb, allowablePsf } = outrigger;
    const sideFt = Math.ceil(outrigger.sideFt);
    const square = (side: number) => `${side} × ${side} = ${sqFt(side * side)}`;
    const whyNot = (side: number) =>
      side > sideFt
        ? `That pad would do, but ${ft(sideFt)} a side is already enough.`
        : `That pad puts ${psf(Math.ceil(bearingPressure(outriggerLb, side, side)))} on ground that allows ${psf(allowablePsf)}.`;
    return {
      stem: [
        ...outrigger.stem,
        'Square pads come in whole feet. What is the side of the smallest rigid pad that keeps within that pressure?',
      ],
      answer: {
        value: sideFt,
        unit: 'ft',
        slips: [-1, 1, -2, 2, -3]
          .map((offBy) => sideFt + offBy)
          .filter((side) => side >= 2)
          .map((side) => slip(side, whyNot(side))),
      },
      steps: [
        outrigger.areaStep,
        `${square(sideFt - 1)}, too little`,
        `${square(sideFt)}, enough: ${ft(sideFt)} a side`,
      ],
      explanation:
        'Find the area that the ground needs, then the first square that has at least that much. Rounding the side down, even by a little, overloads the ground.',
    };
  },
};

export const padPressure: Kind = {
  topic: 'setup_ground',
  domain: 'site',
  method: 'bearing pressure = outrigger load ÷ pad area',
  draft({ random }) {
    const outrigger = drawOutrigger(random);
    if (!outrigger) return null;
    const { outriggerLb, allowablePsf, wrongLoads } = outrigger;
    const widthFt = Math.max(3, Math.floor(outrigger.sideFt));
    const lengthFt = widthFt + integerBetween(random, 0, 2);
    const onPad = (loadLb: number) => Math.round(bearingPressure(loadLb, widthFt, lengthFt));
    const pressurePsf = onPad(outriggerLb);
    // The key must not be a figure that can be copied from the stem.
    if (pressurePsf === allowablePsf) return null;
    return {
      stem: [
        ...outrigger.stem,
        `To the nearest psf, what pressure does that outrigger put on the ground through a rigid pad ${ft(lengthFt)} long and ${ft(widthFt)} wide?`,
      ],
      answer: {
        value: pressurePsf,
        unit: 'psf',
        tolerance: 1,
        slips: [
          slip(
            Math.round(outriggerLb / (widthFt + lengthFt)),
            'You added the pad’s sides. Multiply them to get its area.',
          ),
          slip(
            Math.round(outriggerLb / lengthFt),
            'You divided by one side of the pad, not by its area.',
          ),
          ...carried(wrongLoads, onPad),
        ],
      },
      steps: [
        `Pad area: ${lengthFt} × ${widthFt} = ${sqFt(widthFt * lengthFt)}`,
        `Pressure: ${formatNumber(outriggerLb)} ÷ ${widthFt * lengthFt} = ${psf(pressurePsf)}`,
        pressurePsf > allowablePsf
          ? `That is over the ${psf(allowablePsf)} allowed: use a larger pad`
          : `That is within the ${psf(allowablePsf)} allowed`,
      ],
      explanation:
        'Bearing pressure is the whole outrigger load divided by the pad’s area, its length times its width. Adding the sides, or dividing by just one, does not give an area.',
    };
  },
};
