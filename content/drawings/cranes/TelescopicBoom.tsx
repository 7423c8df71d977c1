import type { ReactNode } from 'react';

import { place, type Point } from '../parts/geometry';
import { palette } from '../parts/palette';
import { Sheave } from './Tackle';

export type BoomPose = { foot: Point; degrees: number; length: number };

/** Children are drawn in the boom's own frame, with x running from the foot pin to the tip. */
export function TelescopicBoom({
  foot,
  degrees,
  length,
  children,
}: BoomPose & { children?: ReactNode }) {
  return (
    <g transform={place(foot, degrees)}>
      <rect y={-6} width={length} height={12} fill={palette.white} />
      <rect y={-8.5} width={length * 0.76} height={17} fill={palette.steelLight} />
      <rect x={-10} y={-11} width={length * 0.54} height={22} rx={3} fill={palette.orange} />
      <path d={`M${length - 16},-8 h18 q9,8 0,18 h-10Z`} fill={palette.steelDark} />
      <Sheave at={[length, 0]} />
      <circle r={3.5} fill={palette.white} />
      {children}
    </g>
  );
}
