import { polygon, polyline, spread, type Point } from '../parts/geometry';
import { palette } from '../parts/palette';

/** Maps a distance along the rope and a place across it (-1 to 1) onto the page. */
export type Course = (along: number, across: number) => Point;

export const STRANDS = 6;

export const straight =
  (y: number, radius: number): Course =>
  (along, across) => [along, y + across * radius];

// Half the outline of one strand, as [strand pitches along, share of the radius across].
const EDGE: Point[] = [
  [-0.5, -0.84],
  [-0.2, -0.7],
  [0.14, -0.42],
  [0.5, 0],
  [0.86, 0.42],
  [1.2, 0.7],
  [1.5, 0.84],
  [1.2, 0.97],
  [0.9, 1],
  [0.65, 0.94],
];
const OUTLINE = [...EDGE, ...EDGE.map(([along, across]): Point => [-along, -across])];
// In regular lay rope the outer wires run nearly parallel to the rope.
const WIRES: Point[] = [
  [-0.62, -0.64],
  [-0.27, -0.32],
  [0, 0],
  [0.27, 0.32],
  [0.62, 0.64],
];

type RopeProps = {
  course: Course;
  /** The distance along the rope from one strand to the next. */
  pitch: number;
  length?: number;
  /** The strand to tint, counted from the start of the rope. */
  tinted?: number;
};

/** A six-strand, right regular lay wire rope. */
export function Rope({ course, pitch, length = 400, tinted }: RopeProps) {
  const last = Math.ceil(length / pitch) + 1;
  return (
    <g fill={palette.steelLight} strokeWidth={1.8}>
      {spread(-1, last, last + 2).map((strand) => {
        const onPage = ([along, across]: Point) => course((strand + along) * pitch, across);
        const wires = WIRES.map(([along, across]) =>
          polyline(onPage([along - 0.4, across]), onPage([along + 0.4, across])),
        );
        return (
          <g key={strand}>
            <path
              d={polygon(...OUTLINE.map(onPage))}
              fill={strand % STRANDS === tinted ? palette.orange : undefined}
            />
            <path d={wires.join('')} strokeWidth={0.6} />
          </g>
        );
      })}
    </g>
  );
}
