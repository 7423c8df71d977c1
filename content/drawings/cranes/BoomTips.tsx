import { step, type Point } from '../parts/geometry';
import { Arrow } from '../parts/Arrows';
import { Hook } from '../parts/Hook';
import { palette } from '../parts/palette';
import { HookBlock, Sheave } from './Tackle';
import { TelescopicBoom } from './TelescopicBoom';

export function BlockAgainstTip() {
  const tip: Point = [0, 0];
  return (
    <>
      <g transform="translate(250,64) scale(4)" strokeWidth={0.6}>
        <HookBlock from={tip} drop={18} />
        <TelescopicBoom foot={step(tip, 150, 200)} degrees={-30} length={200} />
      </g>
      <Arrow from={[326, 200]} to={[326, 120]} />
    </>
  );
}

export function ThreePartReeving() {
  return (
    <>
      <path d="M-10,142 220,36 244,84 -10,204Z" fill={palette.orange} />
      <path d="M204,42 256,18 280,46 258,112 H216 L202,96Z" fill={palette.steelDark} />
      <Hook shank={[256, 242]} scale={0.6} outline={2} />
      <path d="M248,176 H264 L292,194 V232 L270,250 H242 L220,232 V194Z" fill={palette.orange} />
      <Sheave at={[262, 36]} radius={26} />
      <Sheave at={[238, 94]} radius={26} />
      <Sheave at={[256, 215]} radius={26} />
      <path
        d="M-4,122 250.8,10.4 A28 28 0 0 1 290,37 L284,216 A28 28 0 0 1 228.3,219 L210.3,98 A28 28 0 1 1 265.7,98 L257,164"
        strokeWidth={4}
      />
      <path d="M253,161 261,162 262,182 248,180Z" fill={palette.steel} />
    </>
  );
}
