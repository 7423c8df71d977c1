import { ArrowHead } from '../parts/Arrows';
import { place, polyline, step, type Point } from '../parts/geometry';
import { palette } from '../parts/palette';

/** A horizontal circle, seen from slightly above. */
export function CircleArrow({ at }: { at: Point }) {
  return (
    <g transform={place(at)}>
      <path
        d="M-17,-12 C-48,-7 -46,13 0,13 C36,13 49,1 28,-7"
        stroke={palette.blue}
        strokeWidth={5}
      />
      <ArrowHead tip={[13, -12]} degrees={198} size={18} />
    </g>
  );
}

export function SweepArrow({ at }: { at: Point }) {
  return (
    <g transform={place(at)}>
      <path d="M-40,3 Q0,11 40,3" stroke={palette.blue} strokeWidth={6} />
      <ArrowHead tip={[-56, 0]} degrees={191} size={21} />
      <ArrowHead tip={[56, 0]} degrees={-11} size={21} />
    </g>
  );
}

export function TapMarks({ at, degrees }: { at: Point; degrees: number }) {
  const rays = [-34, 0, 34].map((fan) =>
    polyline(step(at, degrees + fan, 13), step(at, degrees + fan, 27)),
  );
  return <path d={rays.join('')} stroke={palette.blue} strokeWidth={4.5} />;
}
