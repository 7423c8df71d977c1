import { ArrowHead } from './Arrows';
import { between, heading, polyline, step, type Point } from './geometry';
import { Label } from './Label';
import { palette } from './palette';

type Span = { from: Point; to: Point };

/** Callouts are numbered because the quiz letters its options. */
export function Callout({ number, at, to }: { number: number; at: Point; to?: Point }) {
  return (
    <g fill={palette.blue} stroke={palette.white} strokeWidth={1.5}>
      {to && (
        <>
          <path d={polyline(at, to)} stroke={palette.blue} strokeWidth={2} />
          <circle cx={to[0]} cy={to[1]} r={3.5} strokeWidth={1} />
        </>
      )}
      <circle cx={at[0]} cy={at[1]} r={14} />
      <Label text={String(number)} at={at} size={19} color={palette.white} />
    </g>
  );
}

export function Guide({ from, to }: Span) {
  return (
    <path d={polyline(from, to)} stroke={palette.blue} strokeWidth={1.6} strokeDasharray="6 5" />
  );
}

export function Dimension({ number, from, to }: Span & { number: number }) {
  return (
    <>
      <path d={polyline(from, to)} stroke={palette.blue} />
      <ArrowHead tip={from} degrees={heading(to, from)} size={9} />
      <ArrowHead tip={to} degrees={heading(from, to)} size={9} />
      <Callout number={number} at={between(from, to, 0.5)} />
    </>
  );
}

type AngleMarkProps = { at: Point; degrees: number; radius: number };

/** A wedge that opens upward from a level line running right from `at`. */
export function AngleMark({ at, degrees, radius }: AngleMarkProps) {
  const wedge = `${polyline(at, step(at, 0, radius))} A${radius} ${radius} 0 0 0 ${step(at, -degrees, radius)}Z`;
  return <path d={wedge} fill={palette.blueTint} stroke={palette.blue} />;
}

export function CenterOfGravity({ at: [x, y] }: { at: Point }) {
  return (
    <>
      <circle cx={x} cy={y} r={13} fill={palette.white} />
      <path
        d={`M${x - 13},${y} h26 a13 13 0 0 1 -13,13 v-26 a13 13 0 0 0 -13,13Z`}
        fill={palette.ink}
        stroke="none"
      />
    </>
  );
}
