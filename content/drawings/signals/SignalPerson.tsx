import type { ReactElement, ReactNode } from 'react';

import { between, heading, place, polyline, step, type Point } from '../parts/geometry';
import { palette } from '../parts/palette';
import { Head, SHIRT, Trousers, Vest } from './Body';

/** A pose for the arm on the viewer's right; the other arm is posed the same way and mirrored. */
export type ArmPose = {
  elbow: Point;
  wrist: Point;
  hand?: ReactElement;
  /** Where the hand points, when it is not in line with the forearm. */
  handDegrees?: number;
  handScale?: number;
  elbowInFront?: boolean;
};

type SignalPersonProps = {
  left: ArmPose;
  right: ArmPose;
  at: Point;
  scale?: number;
  children?: ReactNode;
};

const SHOULDER: Point = [40, 130];
const HALF_WIDTH = { shoulder: 15, elbow: 13.5, wrist: 11.5 };
const OUTLINE = 2.5;
const SIGNAL_HAND_SCALE = 1.15;

function limb(from: Point, fromRadius: number, to: Point, toRadius: number): string {
  const across = heading(from, to) + 90;
  const start = step(from, across, -fromRadius);
  const sides = polyline(
    start,
    step(to, across, -toRadius),
    step(to, across, toRadius),
    step(from, across, fromRadius),
  );
  return `${sides} A${fromRadius} ${fromRadius} 0 0 1 ${start}Z`;
}

function Sleeve({ elbow, wrist }: ArmPose) {
  return (
    <>
      <path d={limb(SHOULDER, HALF_WIDTH.shoulder, elbow, HALF_WIDTH.elbow)} />
      <path d={limb(elbow, HALF_WIDTH.elbow, wrist, HALF_WIDTH.wrist)} />
    </>
  );
}

/** Filling over a doubled stroke leaves one outline around all the shapes. */
function Cloth({ children }: { children: ReactNode }) {
  return (
    <>
      <g strokeWidth={2 * OUTLINE}>{children}</g>
      <g fill={palette.steelDark} stroke="none">
        {children}
      </g>
    </>
  );
}

/** Drawn again over the vest, open at the elbow, so that an arm can cross the body. */
function Forearm(pose: ArmPose) {
  const { elbow, wrist, hand, handDegrees, handScale = SIGNAL_HAND_SCALE } = pose;
  const along = heading(elbow, wrist);
  const crease = between(elbow, wrist, 0.26);
  const edge = (at: Point, offset: number) => step(at, along + 90, offset);
  const sides = polyline(
    edge(crease, -14.3),
    edge(wrist, -12.7),
    edge(wrist, 12.7),
    edge(crease, 14.3),
  );
  return (
    <>
      {pose.elbowInFront && (
        <Cloth>
          <Sleeve {...pose} />
        </Cloth>
      )}
      <path d={sides} fill={palette.steelDark} />
      <g transform={place(wrist, handDegrees ?? along, handScale)} strokeWidth={2}>
        {hand}
      </g>
      <rect
        transform={place(wrist, along)}
        x={-8}
        y={-13}
        width={8}
        height={26}
        rx={2}
        fill={palette.steel}
      />
    </>
  );
}

export function SignalPerson({ left, right, at, scale, children }: SignalPersonProps) {
  const onBothArms = (draw: (pose: ArmPose) => ReactNode) => (
    <>
      {draw(right)}
      <g transform="scale(-1,1)">{draw(left)}</g>
    </>
  );
  return (
    <g transform={place(at, 0, scale)} strokeWidth={OUTLINE}>
      <Cloth>
        <path d={SHIRT} />
        {onBothArms((pose) => (
          <Sleeve {...pose} />
        ))}
      </Cloth>
      <Trousers />
      <Vest />
      <Head />
      {onBothArms((pose) => (
        <Forearm {...pose} />
      ))}
      {children}
    </g>
  );
}
