import { heading, polygon, polyline, step, type Point } from './geometry';
import { palette } from './palette';

type ArrowHeadProps = { tip: Point; degrees: number; size?: number };

export function ArrowHead({ tip, degrees, size = 16 }: ArrowHeadProps) {
  const outline = polygon(tip, step(tip, degrees + 152, size), step(tip, degrees - 152, size));
  return <path d={outline} fill={palette.blue} stroke={palette.blue} strokeWidth={1} />;
}

export function Arrow({ from, to }: { from: Point; to: Point }) {
  const degrees = heading(from, to);
  return (
    <>
      <path d={polyline(from, step(to, degrees, -14))} stroke={palette.blue} strokeWidth={6} />
      <ArrowHead tip={to} degrees={degrees} size={21} />
    </>
  );
}
