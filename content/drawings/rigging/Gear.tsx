import { heading, place, polyline, step, type Point } from '../parts/geometry';
import { Hook } from '../parts/Hook';
import { palette } from '../parts/palette';
import { Tube } from '../parts/Tube';

export const EYE_LENGTH = 40;
const NEAR_HALF_OF_EYE = `M0,0 C0,13 22,9 ${EYE_LENGTH},0`;
const EYE = `${NEAR_HALF_OF_EYE} C22,-9 0,-13 0,0`;

export function SlingRope({ d }: { d: string }) {
  return <Tube d={d} width={4.5} color={palette.orange} outline={1.6} cap="butt" />;
}

type EyeProps = { at: Point; degrees: number; nearHalfOnly?: boolean };

/** Drawing the near half again, after a fitting, threads the eye through that fitting. */
export function Eye({ at, degrees, nearHalfOnly }: EyeProps) {
  return (
    <g transform={place(at, degrees)}>
      <SlingRope d={nearHalfOnly ? NEAR_HALF_OF_EYE : EYE} />
      <rect x={EYE_LENGTH - 5} y={-6} width={15} height={12} rx={3} fill={palette.steelLight} />
    </g>
  );
}

/** A hook on a single line, with a sling eye hanging from its saddle along each heading. */
export function CraneHook({ saddle, eyes }: { saddle: Point; eyes: number[] }) {
  const [x, y] = saddle;
  return (
    <>
      {eyes.map((degrees) => (
        <Eye key={degrees} at={saddle} degrees={degrees} />
      ))}
      <path d={`M${x},0 V${y - 50}`} strokeWidth={4} />
      <Hook shank={[x, y - 41]} scale={0.66} outline={2} />
      <circle cx={x} cy={y - 53} r={16} fill={palette.slate} />
      {eyes.map((degrees) => (
        <Eye key={degrees} at={saddle} degrees={degrees} nearHalfOnly />
      ))}
    </>
  );
}

/** A sling body running from an upper eye at `from` to a lower eye shackled to a lug at `to`. */
export function Leg({ from, to }: { from: Point; to: Point }) {
  const up = heading(to, from);
  const bow = step(to, up, 16);
  return (
    <>
      <path
        transform={place(to)}
        d="M-13,12 -9,-3 C-6,-12 6,-12 9,-3 L13,12Z"
        fill={palette.steel}
      />
      <SlingRope d={polyline(step(from, up, -EYE_LENGTH), step(bow, up, EYE_LENGTH * 0.8))} />
      <g transform={place(to, up)}>
        <Tube d="M0,0 H19" width={5} color={palette.steelDark} />
      </g>
      <g transform={place(bow, up, 0.8)}>
        <Eye at={[0, 0]} degrees={0} />
      </g>
      <circle cx={to[0]} cy={to[1]} r={4.5} fill={palette.steelLight} />
    </>
  );
}

type LoadProps = { lugY: number; halfWidth: number };

export function Load({ lugY, halfWidth }: LoadProps) {
  const top = lugY + 12;
  return (
    <rect
      x={200 - halfWidth}
      y={top}
      width={2 * halfWidth}
      height={290 - top}
      rx={3}
      fill={palette.steelLight}
    />
  );
}

type BridleProps = { lugY: number; halfSpan: number; degrees: number };

/** Two legs that rise from a load at `degrees` from horizontal to a master link on the hook. */
export function Bridle({ lugY, halfSpan, degrees }: BridleProps) {
  const eyeOffset = 6;
  const eyeY = lugY - (halfSpan - eyeOffset) * Math.tan((degrees * Math.PI) / 180);
  const saddle: Point = [200, eyeY - 39];
  const link = { width: 4.5, color: palette.steelLight, cap: 'butt' } as const;
  const legs = [-1, 1].map((side): { from: Point; to: Point } => ({
    from: [200 + side * eyeOffset, eyeY],
    to: [200 + side * halfSpan, lugY],
  }));
  const eyes = (nearHalfOnly: boolean) =>
    legs.map(({ from, to }) => (
      <Eye key={to[0]} at={from} degrees={heading(from, to)} nearHalfOnly={nearHalfOnly} />
    ));
  return (
    <>
      {legs.map((leg) => (
        <Leg key={leg.to[0]} {...leg} />
      ))}
      {eyes(false)}
      <Tube d={`M${saddle} a15 15 0 0 1 15,15 v20 a15 15 0 0 1 -15,15`} {...link} />
      <CraneHook saddle={saddle} eyes={[]} />
      <Tube d={`M${saddle} a15 15 0 0 0 -15,15 v20 a15 15 0 0 0 15,15`} {...link} />
      {eyes(true)}
      <Load lugY={lugY} halfWidth={halfSpan + 22} />
    </>
  );
}
