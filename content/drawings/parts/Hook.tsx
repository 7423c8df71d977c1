import { place, type Point } from './geometry';
import { HOOK_SHAPE } from './hookShape';
import { palette } from './palette';

type HookProps = { shank: Point; scale: number; outline: number };

export function Hook({ shank, scale, outline }: HookProps) {
  return (
    <g transform={place(shank, 0, scale)} strokeWidth={outline / scale}>
      <path d="M5,19 24,39" strokeWidth={4} />
      <path d={HOOK_SHAPE} fill={palette.steelDark} />
    </g>
  );
}
