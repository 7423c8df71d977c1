import type { Drawing } from '../drawing';
import { Arrow } from '../parts/Arrows';
import { place } from '../parts/geometry';
import { Mirrored } from '../parts/Mirrored';
import { ClaspedHands, FistEndOn } from './Hands';
import { CircleArrow, SweepArrow, TapMarks } from './Motion';
import { poses } from './poses';
import { SignalPerson } from './SignalPerson';

const oneArmOut = { at: [118, -24], scale: 1.1, left: poses.resting } as const;
const centered = { at: [200, -24], scale: 1.1 } as const;

export const signalDrawings: Drawing[] = [
  {
    id: 'signal-hoist',
    alt: 'A signal person holds one upper arm out to the side with the forearm straight up. The index finger points up and moves in a small flat circle.',
    element: (
      <SignalPerson at={[172, 18]} scale={0.98} left={poses.resting} right={poses.pointUp}>
        <CircleArrow at={[88, 6]} />
      </SignalPerson>
    ),
  },
  {
    id: 'signal-lower',
    alt: 'A signal person holds one arm down, clear of the body. The index finger points down and moves in a small flat circle.',
    element: (
      <SignalPerson at={[168, -24]} scale={1.02} left={poses.resting} right={poses.pointDown}>
        <CircleArrow at={[107, 295]} />
      </SignalPerson>
    ),
  },
  {
    id: 'signal-stop',
    alt: 'A signal person holds one arm level, out to the side, with the hand open and palm down, and swings it back and forth. The other arm hangs still.',
    element: (
      <SignalPerson {...oneArmOut} right={poses.palmDown}>
        <SweepArrow at={[172, 168]} />
      </SignalPerson>
    ),
  },
  {
    id: 'signal-emergency-stop',
    alt: 'A signal person holds both arms level, out to the sides, with the hands open and palms down, and swings them back and forth.',
    element: (
      <SignalPerson at={[200, 8]} scale={0.87} left={poses.palmDown} right={poses.palmDown}>
        <SweepArrow at={[-160, 168]} />
        <SweepArrow at={[160, 168]} />
      </SignalPerson>
    ),
  },
  {
    id: 'signal-boom-up',
    alt: 'A signal person holds one arm level, out to the side. The fingers stay closed and the thumb points up.',
    element: <SignalPerson {...oneArmOut} right={poses.thumbUp} />,
  },
  {
    id: 'signal-boom-down',
    alt: 'A signal person holds one arm level, out to the side. The fingers stay closed and the thumb points down.',
    element: <SignalPerson {...oneArmOut} right={poses.thumbDown} />,
  },
  {
    id: 'signal-swing',
    alt: 'A signal person holds one arm level and still, out to the side. The index finger points along the arm and the thumb is tucked in.',
    element: <SignalPerson {...oneArmOut} right={poses.pointOut} />,
  },
  {
    id: 'signal-main-hoist',
    alt: 'A signal person, elbow out, taps the top of the hard hat with one closed hand.',
    element: (
      <SignalPerson at={[192, 16]} scale={0.98} left={poses.resting} right={poses.fistOnHat}>
        <TapMarks at={[-12, 30]} degrees={190} />
      </SignalPerson>
    ),
  },
  {
    id: 'signal-whip-line',
    alt: 'A signal person holds one arm bent, forearm straight up and hand closed. The other hand reaches across the body and taps that elbow.',
    element: (
      <SignalPerson
        {...centered}
        at={[168, -24]}
        left={poses.underOtherElbow}
        right={poses.forearmUp}
      >
        <TapMarks at={[102, 186]} degrees={-8} />
      </SignalPerson>
    ),
  },
  {
    id: 'signal-extend-boom',
    alt: 'A signal person holds both fists in front at waist height, with the thumbs pointing outward, away from each other.',
    element: (
      <SignalPerson {...centered} left={poses.forwardNarrow} right={poses.forwardNarrow}>
        <Mirrored>
          <g transform={place([42, 218], 0, 1.2)}>
            <FistEndOn />
          </g>
          <Arrow from={[108, 212]} to={[158, 212]} />
        </Mirrored>
      </SignalPerson>
    ),
  },
  {
    id: 'signal-retract-boom',
    alt: 'A signal person holds both fists apart in front at waist height, with the thumbs pointing at each other.',
    element: (
      <SignalPerson {...centered} left={poses.forwardWide} right={poses.forwardWide}>
        <Mirrored>
          <g transform={place([-63, 218], 0, 1.2)}>
            <FistEndOn />
          </g>
          <Arrow from={[146, 214]} to={[96, 214]} />
        </Mirrored>
      </SignalPerson>
    ),
  },
  {
    id: 'signal-dog-everything',
    alt: 'A signal person holds both hands clasped together in front at waist height, with no thumb sticking out.',
    element: (
      <SignalPerson {...centered} left={poses.towardBelt} right={poses.towardBelt}>
        <g transform={place([0, 223], 0, 1.1)} strokeWidth={2}>
          <ClaspedHands />
        </g>
      </SignalPerson>
    ),
  },
];
