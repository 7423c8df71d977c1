import { palette } from './palette';

export const GROUND_Y = 280;

export function Ground() {
  return (
    <rect x={8} y={GROUND_Y} width={384} height={6} rx={3} fill={palette.steel} stroke="none" />
  );
}
