import type { CraneModel } from './model';

export const latticeTruck: CraneModel = {
  type: 'LBT',
  name: '75-ton lattice truck crane',
  boomFoot: { aheadFt: 3.5, heightFt: 7.5 },
  hoist: { rope: '7/8 in 6x19 EIPS IWRC', linePullLb: 19_500, maxParts: 8, ropeLbPerFt: 1.42 },
  deductionsLb: {
    mainBlock: 1_550,
    ball: 540,
    auxHead: 260,
    slings: 340,
    spreader: 950,
    jibErected: 2_300,
  },
  strengthMomentFtLb: 1_900_000,
  boomFalloff: 0.4,
  boomAngleDeg: { least: 28, most: 81 },
  roundDownToLb: 100,
  leastRatingLb: 2_500,
  radiiFt: [12, 15, 20, 25, 30, 35, 40, 45, 50, 60, 70, 80, 90, 100, 110, 120, 130],
  booms: [
    { lengthFt: 40, tipWeightLb: 2_900, capLb: 150_000, capRadiusFt: 12 },
    { lengthFt: 60, tipWeightLb: 3_250, capLb: 118_000, capRadiusFt: 14 },
    { lengthFt: 80, tipWeightLb: 3_600, capLb: 88_000, capRadiusFt: 18 },
    { lengthFt: 100, tipWeightLb: 4_000, capLb: 68_000, capRadiusFt: 21 },
    { lengthFt: 130, tipWeightLb: 4_650, capLb: 47_000, capRadiusFt: 26 },
    { lengthFt: 160, tipWeightLb: 5_400, capLb: 32_000, capRadiusFt: 31 },
  ],
  setups: [
    {
      id: 'lbt-full-360',
      configuration: 'Full outriggers, 360°',
      support: 'outriggers',
      workArea: '360',
      weakerThan: 'lbt-full-rear',
      description:
        'Outriggers fully extended and set, with all tires clear of the ground and the full 26,000 lb counterweight. Ratings hold through 360° of swing with the front bumper jack set.',
      tippingLineFt: 10,
      resistingMomentFtLb: 1_210_000,
    },
    {
      id: 'lbt-full-rear',
      configuration: 'Full outriggers, over rear',
      support: 'outriggers',
      workArea: 'rear',
      description:
        'Outriggers fully extended and set, with all tires clear of the ground and the full 26,000 lb counterweight. Ratings hold only with the boom between the two rear outrigger jacks.',
      tippingLineFt: 10.5,
      resistingMomentFtLb: 1_420_000,
    },
    {
      id: 'lbt-half-360',
      configuration: 'Half counterweight, 360°',
      support: 'outriggers',
      workArea: '360',
      weakerThan: 'lbt-full-360',
      description:
        'Outriggers fully extended and set, with all tires clear of the ground and 13,000 lb of counterweight. Ratings hold through 360° of swing with the front bumper jack set.',
      tippingLineFt: 10,
      resistingMomentFtLb: 935_000,
    },
    {
      id: 'lbt-rubber-rear',
      configuration: 'On rubber, over rear',
      support: 'tires',
      workArea: 'rear',
      weakerThan: 'lbt-half-360',
      description:
        'Standing still on tires at lifting pressure, with the brakes set and the full 26,000 lb counterweight. Ratings hold only with the boom between the rear tires. Do not lift on the jib.',
      tippingLineFt: 4,
      resistingMomentFtLb: 790_000,
      strengthShare: 0.38,
      longestBoomFt: 100,
    },
  ],
};
