import { place, type Point } from '../parts/geometry';
import { GROUND_Y } from '../parts/Ground';
import { palette } from '../parts/palette';

/** Wheels hang clear of the ground, as they do on a crane set up on outriggers. */
export function Wheels({ xs, radius }: { xs: number[]; radius: number }) {
  const cy = GROUND_Y - radius - 5;
  return xs.map((cx) => (
    <g key={cx}>
      <circle cx={cx} cy={cy} r={radius} fill={palette.slate} />
      <circle cx={cx} cy={cy} r={radius * 0.45} fill={palette.steelLight} />
    </g>
  ));
}

export function Jack({ x, top }: { x: number; top: number }) {
  return (
    <>
      <path d={`M${x - 2.5},${top} h5 V${GROUND_Y - 4} h-5Z`} fill={palette.white} />
      <rect
        x={x - 6}
        y={top}
        width={12}
        height={(GROUND_Y - top) * 0.55}
        rx={2}
        fill={palette.steelDark}
      />
      <path d={`M${x - 12},${GROUND_Y} l4,-6 h16 l4,6Z`} fill={palette.steel} />
    </>
  );
}

/** A cab that faces right, with `at` at its lower rear corner. */
export function Cab({ at, facingLeft }: { at: Point; facingLeft?: boolean }) {
  return (
    <g transform={`${place(at)}${facingLeft ? ' scale(-1,1)' : ''}`}>
      <path d="M0,0 V-36 Q0,-40 4,-40 H26 L38,-16 V0Z" fill={palette.white} />
      <path d="M6,-34 H23 L31,-17 H6Z" fill={palette.blueTint} strokeWidth={1.5} />
    </g>
  );
}
