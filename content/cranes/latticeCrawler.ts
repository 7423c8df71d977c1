import type { CraneModel } from './model';

export const latticeCrawler: CraneModel = {
  type: 'LBC',
  name: '100-ton lattice crawler',
  boomFoot: { aheadFt: 4, heightFt: 6.5 },
  hoist: { rope: '1 in 6x19 EIPS IWRC', linePullLb: 26_000, maxParts: 8, ropeLbPerFt: 1.85 },
  deductionsLb: {
    mainBlock: 2_150,
    ball: 720,
    auxHead: 330,
    slings: 410,
    spreader: 1_250,
    jibErected: 2_900,
  },
  strengthMomentFtLb: 2_500_000,
  boomFalloff: 0.4,
  boomAngleDeg: { least: 28, most: 81 },
  roundDownToLb: 100,
  leastRatingLb: 3_000,
  radiiFt: [12, 15, 20, 25, 30, 35, 40, 45, 50, 60, 70, 80, 90, 100, 110, 120, 130, 140],
  booms: [
    { lengthFt: 50, tipWeightLb: 4_300, capLb: 200_000, capRadiusFt: 12 },
    { lengthFt: 80, tipWeightLb: 4_950, capLb: 112_000, capRadiusFt: 19 },
    { lengthFt: 110, tipWeightLb: 5_650, capLb: 78_000, capRadiusFt: 23 },
    { lengthFt: 140, tipWeightLb: 6_450, capLb: 57_000, capRadiusFt: 28 },
    { lengthFt: 170, tipWeightLb: 7_350, capLb: 41_000, capRadiusFt: 33 },
    { lengthFt: 200, tipWeightLb: 8_350, capLb: 28_500, capRadiusFt: 38 },
  ],
  setups: [
    {
      id: 'lbc-full-360',
      configuration: 'Full counterweight, 360°',
      support: 'tracks',
      workArea: '360',
      sample: true,
      weakerThan: 'lbc-blocked-front',
      description:
        'Tracks extended and pinned, with the full 64,000 lb counterweight and the gantry raised. Ratings hold through 360° of swing.',
      tippingLineFt: 7,
      resistingMomentFtLb: 1_980_000,
    },
    {
      id: 'lbc-blocked-front',
      configuration: 'Tracks blocked, over front',
      support: 'tracks',
      workArea: 'front',
      description:
        'Tracks extended and pinned and the idler ends blocked, with the full 64,000 lb counterweight and the gantry raised. Ratings hold only with the boom between the blocked ends.',
      tippingLineFt: 8.5,
      resistingMomentFtLb: 2_160_000,
    },
    {
      id: 'lbc-half-360',
      configuration: 'Half counterweight, 360°',
      support: 'tracks',
      workArea: '360',
      weakerThan: 'lbc-full-360',
      description:
        'Tracks extended and pinned, with 32,000 lb of counterweight and the gantry raised. Ratings hold through 360° of swing.',
      tippingLineFt: 7,
      resistingMomentFtLb: 1_340_000,
      strengthShare: 0.7,
      longestBoomFt: 170,
    },
    {
      id: 'lbc-retracted-360',
      configuration: 'Tracks retracted, 360°',
      support: 'tracks',
      workArea: '360',
      weakerThan: 'lbc-half-360',
      description:
        'Tracks retracted, with 32,000 lb of counterweight and the gantry raised. More counterweight can tip the crane backward. Ratings hold through 360° of swing.',
      tippingLineFt: 4.5,
      resistingMomentFtLb: 1_020_000,
      longestBoomFt: 140,
    },
  ],
};
