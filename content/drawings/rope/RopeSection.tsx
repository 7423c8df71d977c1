import { spread, step, type Point } from '../parts/geometry';
import { palette } from '../parts/palette';
import { STRANDS } from './Rope';

const ring = (center: Point, radius: number) => [
  center,
  ...spread(0, 300, STRANDS).map((degrees) => step(center, degrees, radius)),
];

/** A cut end 120 across, centered on the origin, with two strands level at top and bottom. */
export function RopeSection() {
  return ring([0, 0], 40).map((strand, index) => (
    <g key={index} fill={index === 0 ? palette.steel : palette.steelLight} strokeWidth={1}>
      <circle cx={strand[0]} cy={strand[1]} r={20} fill={palette.slate} />
      {ring(strand, 13).map(([cx, cy], wire) => (
        <circle key={wire} cx={cx} cy={cy} r={6.5} />
      ))}
    </g>
  ));
}
