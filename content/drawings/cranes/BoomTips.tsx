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
      <path d="M-10,150 220,40 250,84 -10,208Z" fill={palette.orange} />
      <path d="M206,44 250,30 272,60 256,122 H222Z" fill={palette.steelDark} />
      <Hook shank={[256, 236]} scale={0.62} outline={2} />
      <path d="M248,166 H264 L292,184 V224 L270,242 H242 L220,224 V184Z" fill={palette.orange} />
      <Sheave at={[250, 56]} radius={32} />
      <Sheave at={[242, 108]} radius={12} />
      <Sheave at={[256, 206]} radius={26} />
      <path
        d="M-4,126 237,24.5 A34 34 0 0 1 284,56 V206 A28 28 0 0 1 228,206 V108 A14 14 0 0 1 256,108 V160"
        strokeWidth={4}
      />
      <path d="M252,152 H260 L263,172 H249Z" fill={palette.steel} />
    </>
  );
}
