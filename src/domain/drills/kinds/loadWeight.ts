import { formatNumber, ft, lb } from '../../numbers/format';
import { integerBetween, pickOne } from '../../random';
import type { FigureAnswer, Kind, WrongFigure } from '../kind';
import { carried, onePercentOf, slip, toTenPounds } from '../scene/slips';

const CONCRETE_LB_PER_CU_FT = 150;
const STEEL_LB_PER_SQ_FT_INCH = 40.8;

const CONCRETE = `Take concrete as ${CONCRETE_LB_PER_CU_FT} lb per cubic foot.`;

const weightAnswer = (weightLb: number, slips: WrongFigure[]): FigureAnswer => ({
  value: toTenPounds(weightLb),
  unit: 'lb',
  tolerance: onePercentOf(weightLb),
  slips: carried(slips, toTenPounds),
});

const weightStep = (product: string, weightLb: number) =>
  `Weight: ${product} = ${lb(toTenPounds(weightLb))}, to the nearest 10 lb`;

const twoDecimals = (value: number) => formatNumber(Number(value.toFixed(2)));

export const panelWeight: Kind = {
  topic: 'rigging',
  domain: 'operations',
  method: 'weight = length × width × thickness × unit weight',
  draft({ random }) {
    const lengthFt = integerBetween(random, 12, 30);
    const widthFt = pickOne(random, [6, 8, 10, 12]);
    const inches = pickOne(random, [6, 8, 9]);
    const footThickLb = lengthFt * widthFt * CONCRETE_LB_PER_CU_FT;
    const weightLb = (footThickLb * inches) / 12;
    const volume = twoDecimals(weightLb / CONCRETE_LB_PER_CU_FT);
    return {
      stem: [
        pickOne(random, [
          'A solid precast wall panel arrives with no weight marked on it.',
          'You want to check the shipping weight of a solid precast panel.',
        ]),
        `It is ${ft(lengthFt)} long, ${ft(widthFt)} wide and ${inches} in thick.`,
        `${CONCRETE} What does it weigh, to the nearest 10 lb?`,
      ],
      answer: weightAnswer(weightLb, [
        slip(
          (footThickLb * inches) / 10,
          `You took ${inches} in as 0.${inches} ft. Divide inches by 12.`,
        ),
        slip(footThickLb, 'You left out the thickness. That is the weight of a panel 1 ft thick.'),
        slip(
          footThickLb / 12,
          `That is the weight for 1 in of thickness. Multiply it by ${inches}.`,
        ),
        slip(
          weightLb / widthFt,
          'You left out the width. That is the weight of a strip 1 ft wide.',
        ),
      ]),
      steps: [
        `Volume: ${lengthFt} × ${widthFt} × ${inches} ÷ 12 = ${volume} ft³`,
        weightStep(`${volume} × ${CONCRETE_LB_PER_CU_FT}`, weightLb),
      ],
      explanation:
        'Weight is volume times unit weight, with every dimension in feet. Inches are twelfths of a foot, so writing them as tenths gives the wrong volume.',
    };
  },
};

const PLATE_THICKNESSES = [
  { name: '3/8', inches: 0.375 },
  { name: '1/2', inches: 0.5 },
  { name: '3/4', inches: 0.75 },
  { name: '1-1/4', inches: 1.25 },
  { name: '1-1/2', inches: 1.5 },
];

export const plateWeight: Kind = {
  topic: 'rigging',
  domain: 'operations',
  method: 'weight = area × thickness × unit weight × number of plates',
  draft({ random }) {
    const lengthFt = pickOne(random, [10, 12, 16, 20]);
    const widthFt = pickOne(random, [4, 5, 6, 8]);
    const { name, inches } = pickOne(random, PLATE_THICKNESSES);
    const count = integerBetween(random, 2, 5);
    const areaSqFt = lengthFt * widthFt;
    const plateLb = areaSqFt * inches * STEEL_LB_PER_SQ_FT_INCH;
    const weightLb = plateLb * count;
    return {
      stem: [
        `You are to ${pickOne(random, ['unload', 'move'])} a stack of ${count} steel plates in one lift.`,
        `Each is ${ft(lengthFt)} long, ${ft(widthFt)} wide and ${name} in thick.`,
        `Take steel as ${STEEL_LB_PER_SQ_FT_INCH} lb per square foot for each inch of thickness.`,
        'What does the stack weigh, to the nearest 10 lb?',
      ],
      answer: weightAnswer(weightLb, [
        slip(
          weightLb / inches,
          `You left out the thickness. That is the weight of 1 in plate, not ${name} in.`,
        ),
        slip(plateLb, `That is one plate. The stack has ${count}.`),
        slip(
          plateLb / inches,
          'That is one plate 1 in thick. Allow for the thickness and the count.',
        ),
        slip(weightLb / inches / inches, 'You divided by the thickness instead of multiplying.'),
      ]),
      steps: [
        `Area: ${lengthFt} × ${widthFt} = ${areaSqFt} ft²`,
        `One plate: ${areaSqFt} × ${inches} × ${STEEL_LB_PER_SQ_FT_INCH} = ${lb(plateLb)}`,
        weightStep(`${formatNumber(plateLb)} × ${count}`, weightLb),
      ],
      explanation:
        'The unit weight is for plate 1 in thick, so scale it by the real thickness, then by the area and the number of plates. Skipping the thickness gives the weight of a different plate.',
    };
  },
};

export const cylinderWeight: Kind = {
  topic: 'rigging',
  domain: 'operations',
  method: 'weight = π × radius² × length × unit weight',
  draft({ random }) {
    const diameterFt = pickOne(random, [2.5, 3, 3.5, 4, 5]);
    const lengthFt = integerBetween(random, 6, 14);
    const radiusFt = diameterFt / 2;
    const volume = Math.PI * radiusFt ** 2 * lengthFt;
    const weightLb = volume * CONCRETE_LB_PER_CU_FT;
    // The steps show the volume to two decimals, and must still lead to the key.
    if (toTenPounds(weightLb - 1) !== toTenPounds(weightLb + 1)) return null;
    return {
      stem: [
        `You are setting a solid round concrete ${pickOne(random, ['pier', 'column', 'sign foundation'])}.`,
        `It is ${ft(lengthFt)} long and ${ft(diameterFt)} in diameter.`,
        `${CONCRETE} What does it weigh, to the nearest 10 lb?`,
      ],
      answer: weightAnswer(weightLb, [
        slip(weightLb * 4, 'You squared the diameter. Square the radius, which is half of it.'),
        slip((weightLb * 4) / Math.PI, 'You worked it as a square block, not a round one.'),
        slip(weightLb / radiusFt, 'You multiplied by the radius only once. It has to be squared.'),
        slip(weightLb / Math.PI, 'You left out π, about 3.14.'),
      ]),
      steps: [
        `Radius: ${diameterFt} ÷ 2 = ${ft(radiusFt)}`,
        `Volume: π × ${radiusFt} × ${radiusFt} × ${lengthFt} = ${twoDecimals(volume)} ft³`,
        weightStep(`${twoDecimals(volume)} × ${CONCRETE_LB_PER_CU_FT}`, weightLb),
      ],
      explanation:
        'A cylinder’s volume is π times its radius squared times its length. Squaring the diameter instead makes the weight four times too high.',
    };
  },
};
