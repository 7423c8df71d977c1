import { place, type Point } from '../parts/geometry';
import { Hook } from '../parts/Hook';
import { palette } from '../parts/palette';

type TackleProps = { from: Point; drop: number };

export function HookBlock({ from: [x, y], drop }: TackleProps) {
  return (
    <g transform={place([x, y + drop])}>
      <path d={`M-7,0 V${-drop} M7,0 V${-drop}`} strokeWidth={1.3} />
      <Hook shank={[0, 13]} scale={0.24} outline={1} />
      <path d="M-9,0 A9 9 0 0 1 9,0 V8 L5,15 H-5 L-9,8Z" fill={palette.orange} />
      <circle r={2.5} fill={palette.white} />
    </g>
  );
}

export function OverhaulBall({ from: [x, y], drop }: TackleProps) {
  return (
    <g transform={place([x, y + drop])}>
      <path d={`M0,0 V${-drop}`} strokeWidth={1.3} />
      <Hook shank={[0, 6]} scale={0.2} outline={1} />
      <circle r={7} fill={palette.orange} />
    </g>
  );
}

export function Sheave({ at: [cx, cy], radius = 7 }: { at: Point; radius?: number }) {
  return (
    <>
      <circle cx={cx} cy={cy} r={radius} fill={palette.steelLight} />
      <circle cx={cx} cy={cy} r={radius / 5} fill={palette.ink} />
    </>
  );
}
