import { palette } from '../parts/palette';
import { Tube } from '../parts/Tube';

// Each single hand has its wrist at the origin, reaches along +x and has its thumb toward -y.

function CurledFingers({ count }: { count: 3 | 4 }) {
  const fingers = [
    { x: 23, y: 9, width: 19 },
    { x: 21, y: 0, width: 24 },
    { x: 20, y: -9, width: 26 },
    { x: 22, y: -18, width: 23 },
  ];
  return fingers
    .slice(0, count)
    .map((finger) => <rect key={finger.y} {...finger} height={9} rx={4.5} />);
}

function TuckedThumb() {
  return (
    <path d="M9,-16 Q15,-22 22,-20 Q28,-18 31,-11 L34,-3 C36,3 28,6 25,1 L20,-8 Q18,-3 12,-2" />
  );
}

export function PointingHand() {
  return (
    <g fill={palette.skin}>
      <path d="M-3,-9 H2 Q8,-18 20,-18 L69,-17.5 C75,-17.5 75,-9 69,-9 H38 V17 L18,18 Q8,17 2,9 H-3Z" />
      <CurledFingers count={3} />
      <TuckedThumb />
    </g>
  );
}

export function Fist() {
  return (
    <g fill={palette.skin}>
      <path d="M-3,-9 H2 Q8,-18 20,-18 H38 V17 L18,18 Q8,17 2,9 H-3Z" />
      <CurledFingers count={4} />
      <TuckedThumb />
    </g>
  );
}

const WRIST_AND_THUMB =
  'M-3,9 V-9 H2 C5,-17 13,-21 15,-30 Q16,-35 15.5,-41 C15,-49 25,-50 27,-41 Q29,-30 26,-18';

export function ThumbFromPalm() {
  return (
    <g fill={palette.skin}>
      <path d={`${WRIST_AND_THUMB} H38 V17 L18,18 Q8,17 2,9Z`} />
      <path d="M18,-12 Q18,-1 10,3" stroke={palette.skinShade} />
      <CurledFingers count={4} />
    </g>
  );
}

export function ThumbFromBack() {
  const knuckles = 'H39 C46,-18 47,-10 42,-9 C48,-8 48,-1 42,0 C47,1 47,8 41,9 C45,11 44,18 37,18';
  return (
    <>
      <path d={`${WRIST_AND_THUMB} ${knuckles} H18 Q8,17 2,9Z`} fill={palette.skin} />
      <path d="M42,-9 H32 M42,0 H32 M41,9 H31" />
      <path d="M25,-8 16,-6 M25,0 H15 M25,8 16,6" stroke={palette.skinShade} />
    </>
  );
}

/** Seen almost edge on, with the palm toward +y and the thumb nearest the viewer. */
export function FlatHand() {
  return (
    <g fill={palette.skin}>
      <path d="M14,-9 Q24,-15 33,-14 L54,-12 C59,-11 58,-6 54,-6Z" />
      <path d="M26,-10 62,-7.5 C68,-7 68,-1 62,-1 H26Z" />
      <path d="M-3,-9 H4 Q16,-11 24,-13 L34,-5 V5 L18,10 H-3Z" stroke="none" />
      <path d="M33,-4.5 59,-3 C65,-2.5 65,4.5 59,4.5 H28" />
      <path d="M23,3 Q31,5 41,9 C47,12 44,18 38,16.5 L22,13 Q10,13 3,9 H-3 V-9 H4 Q14,-10 24,-13.2" />
    </g>
  );
}

/** A fist held toward the viewer, centered on the origin, with its thumb out along +x. */
export function FistEndOn() {
  return (
    <g fill={palette.skin} strokeWidth={2}>
      <path d="M-18,4 V-7 Q-18,-17 -7,-17 H7 Q16,-17 22,-13 Q28,-10 39,-10.5 C47,-11 47,-1 40,0.5 Q29,3 17,3Z" />
      <g transform="translate(0,-29) rotate(90)">
        <CurledFingers count={4} />
      </g>
    </g>
  );
}

/** Two hands with their fingers laced, centered on the origin. */
export function ClaspedHands() {
  const fingers = [13, 8.5, 4, -0.5, -5, -9.5, -14].map((y, index) => {
    const side = index % 2 === 0 ? 1 : -1;
    return `M${-3 * side},${y - 2} ${15 * side},${y + 6}`;
  });
  return (
    <>
      <path
        d="M-30,-21 -23,-17 Q-10,-23 0,-19 Q10,-23 23,-17 L30,-21 40,-6 33,-1 Q29,19 10,21 H-10 Q-29,19 -33,-1 L-40,-6Z"
        fill={palette.skin}
      />
      {fingers.map((d) => (
        <Tube key={d} d={d} width={6.5} color={palette.skin} outline={1.8} />
      ))}
    </>
  );
}

export function RelaxedHand() {
  return (
    <>
      <path
        d="M-3,-10 H4 Q20,-15 30,-12 Q43,-8 47,2 C48,8 42,9 39,5 Q35,1 29,2 Q25,4 28,8 L33,12 C36,17 30,20 26,17 Q12,16 4,10 H-3Z"
        fill={palette.skin}
        strokeWidth={2.6}
      />
      <path d="M30,-6 Q38,-4 42,2" stroke={palette.skinShade} />
    </>
  );
}
