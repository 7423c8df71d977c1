import type { ReactElement } from 'react';

import { Fist, FlatHand, PointingHand, RelaxedHand, ThumbFromBack, ThumbFromPalm } from './Hands';
import type { ArmPose } from './SignalPerson';

const turnedOver = (hand: ReactElement) => <g transform="scale(1,-1)">{hand}</g>;
const level = (hand: ReactElement): ArmPose => ({ elbow: [98, 130], wrist: [148, 130], hand });

export const poses = {
  resting: { elbow: [55, 186], wrist: [59, 238], hand: <RelaxedHand />, handScale: 0.85 },
  pointUp: { elbow: [102, 134], wrist: [102, 86], hand: <PointingHand />, handScale: 1.05 },
  pointDown: {
    elbow: [72, 172],
    wrist: [88, 216],
    hand: <PointingHand />,
    handDegrees: 86,
    handScale: 1.05,
  },
  pointOut: level(<PointingHand />),
  palmDown: level(<FlatHand />),
  thumbUp: level(<ThumbFromPalm />),
  thumbDown: level(turnedOver(<ThumbFromBack />)),
  fistOnHat: {
    elbow: [82, 68],
    wrist: [36, 26],
    hand: turnedOver(<Fist />),
    handDegrees: 200,
    handScale: 1.05,
  },
  forearmUp: { elbow: [86, 169], wrist: [86, 113], hand: <Fist />, handScale: 1.05 },
  underOtherElbow: {
    elbow: [30, 192],
    wrist: [-38, 196],
    elbowInFront: true,
    hand: <FlatHand />,
    handDegrees: 182,
    handScale: 1.05,
  },
  forwardNarrow: { elbow: [60, 184], wrist: [42, 210] },
  forwardWide: { elbow: [68, 182], wrist: [63, 210] },
  towardBelt: { elbow: [66, 184], wrist: [38, 208] },
} satisfies Record<string, ArmPose>;
