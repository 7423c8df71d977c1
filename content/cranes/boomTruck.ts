import type { CraneModel } from './model';

export const boomTruck: CraneModel = {
  type: 'TSS',
  name: '20-ton boom truck',
  boomFoot: { aheadFt: -1.5, heightFt: 10.5 },
  hoist: { rope: '9/16 in 6x19 EIPS IWRC', linePullLb: 8_400, maxParts: 5, ropeLbPerFt: 0.59 },
  deductionsLb: {
    mainBlock: 360,
    ball: 140,
    auxHead: 60,
    slings: 90,
    spreader: 270,
    jibStowed: 220,
    jibErected: 950,
  },
  strengthMomentFtLb: 252_000,
  boomFalloff: 0.8,
  boomAngleDeg: { least: 15, most: 78 },
  roundDownToLb: 50,
  leastRatingLb: 700,
  radiiFt: [5, 8, 10, 12, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60, 65, 70],
  booms: [
    { lengthFt: 28, tipWeightLb: 1_900, capLb: 40_000, capRadiusFt: 6 },
    { lengthFt: 40, tipWeightLb: 1_650, capLb: 24_000, capRadiusFt: 8.5 },
    { lengthFt: 52, tipWeightLb: 1_500, capLb: 19_000, capRadiusFt: 10 },
    { lengthFt: 64, tipWeightLb: 1_400, capLb: 14_500, capRadiusFt: 12.5 },
    { lengthFt: 76, tipWeightLb: 1_320, capLb: 10_500, capRadiusFt: 16 },
  ],
  setups: [
    {
      id: 'tss-full-360',
      configuration: 'Full outriggers, 360°',
      support: 'outriggers',
      workArea: '360',
      weakerThan: 'tss-full-rear',
      description:
        'Outriggers and rear stabilizers fully extended and set, with the weight off the tires. Ratings hold through 360° of swing with the front stabilizer down.',
      tippingLineFt: 9.5,
      resistingMomentFtLb: 172_000,
    },
    {
      id: 'tss-full-rear',
      configuration: 'Full outriggers, over rear',
      support: 'outriggers',
      workArea: 'rear',
      description:
        'Outriggers and rear stabilizers fully extended and set, with the weight off the tires. Ratings hold only with the boom between the two rear stabilizers.',
      tippingLineFt: 11,
      resistingMomentFtLb: 205_000,
    },
    {
      id: 'tss-mid-360',
      configuration: 'Mid outriggers, 360°',
      support: 'outriggers',
      workArea: '360',
      weakerThan: 'tss-full-360',
      description:
        'Outriggers and rear stabilizers pinned at mid extension and set, with the weight off the tires. Ratings hold through 360° of swing with the front stabilizer down.',
      tippingLineFt: 6.5,
      resistingMomentFtLb: 128_000,
      strengthShare: 0.75,
    },
  ],
};
