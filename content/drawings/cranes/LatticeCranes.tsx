import { Callout } from '../parts/Annotations';
import {
  between,
  heading,
  place,
  polygon,
  polyline,
  spread,
  step,
  type Point,
} from '../parts/geometry';
import { Ground } from '../parts/Ground';
import { palette } from '../parts/palette';
import { Tube } from '../parts/Tube';
import { Cab, Jack, Wheels } from './Carrier';
import { HookBlock, OverhaulBall, Sheave } from './Tackle';

type LatticeProps = { from: Point; to: Point; halfDepth: number };

/** A tapered butt and tip, each three tenths of the length, with one insert between them. */
function Lattice({ from, to, halfDepth }: LatticeProps) {
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
  const chord = (share: number, side: number): Point => [
    share * length,
    side * (2 + (halfDepth - 2) * Math.min(1, share / 0.3, (1 - share) / 0.3)),
  ];
  const section = (start: number, end: number) =>
    polygon(chord(start, -1), chord(end, -1), chord(end, 1), chord(start, 1));
  const lacing = spread(0, 1, 21).map((share, index) => chord(share, index % 2 === 0 ? 1 : -1));
  return (
    <g transform={place(from, heading(from, to))}>
      <path d={polyline(...lacing)} stroke={palette.steelDark} strokeWidth={1.6} />
      <path d={section(0, 0.3) + section(0.3, 0.7) + section(0.7, 1)} strokeWidth={2.6} />
    </g>
  );
}

/** Upperworks, boom and suspension, with the boom foot at the origin. */
function LatticeUpper({ tip }: { tip: Point }) {
  const gantryTop: Point = [-108, -88];
  const bridle = between(gantryTop, tip, 0.3);
  const reeving = [-5, 0, 5].map((offset) =>
    polyline(step(gantryTop, 70, offset), step(bridle, 70, offset)),
  );
  const boomStopEnd = step(between([0, 0], tip, 0.27), heading([0, 0], tip) - 90, 10);
  return (
    <>
      <path d={reeving.join('') + polyline([-62, -22], step(tip, -120, 7))} strokeWidth={1} />
      <path d={polyline(bridle, tip)} strokeWidth={3} />
      <Tube d={polyline([-112, -20], gantryTop, [-72, -20])} width={4} color={palette.steel} />
      <Sheave at={gantryTop} />
      <path
        transform={place(bridle, heading(bridle, tip))}
        d="M-8,-8 H4 L16,0 4,8 H-8Z"
        fill={palette.orange}
      />
      <Tube
        d={polyline([-44, -22], boomStopEnd)}
        width={3}
        color={palette.steelLight}
        outline={1.5}
      />
      <Tube
        d={polyline([-44, -22], between([-44, -22], boomStopEnd, 0.55))}
        width={6}
        color={palette.steelDark}
        outline={1.5}
      />
      <Lattice from={[0, 0]} to={tip} halfDepth={11} />
      <rect x={-108} y={-24} width={104} height={34} rx={3} fill={palette.orange} />
      <path d="M-134,-24 h28 v34 h-28Z M-134,-13 h28 M-134,-1 h28" fill={palette.steelDark} />
      <path d="M-94,-14 h24 M-94,-7 h24 M-94,0 h24" strokeWidth={1.3} />
      <Cab at={[-34, 10]} />
      <HookBlock from={tip} drop={110} />
      <Sheave at={tip} />
    </>
  );
}

export function CrawlerCrane() {
  return (
    <>
      <Ground />
      <rect x={98} y={244} width={56} height={12} fill={palette.steelDark} />
      <rect x={52} y={253} width={148} height={26} rx={13} fill={palette.slate} />
      <rect x={72} y={261} width={108} height={10} fill={palette.steel} />
      <Sheave at={[66, 266]} radius={9} />
      <Sheave at={[186, 266]} radius={9} />
      <g transform="translate(162,236)">
        <LatticeUpper tip={[168, -206]} />
      </g>
      <Callout number={1} at={[22, 160]} to={[52, 184]} />
      <Callout number={2} at={[196, 44]} to={[220, 77]} />
      <Callout number={3} at={[140, 158]} to={[170, 190]} />
      <Callout number={4} at={[110, 72]} to={[135, 113]} />
    </>
  );
}

export function LatticeTruckCrane() {
  const tip: Point = [116, -196];
  const jibTip: Point = [222, -266];
  const strutTop: Point = [88, -244];
  return (
    <>
      <Ground />
      <rect x={132} y={238} width={44} height={10} fill={palette.steelDark} />
      <rect x={16} y={246} width={210} height={13} rx={2} fill={palette.steel} />
      <Cab at={[54, 252]} facingLeft />
      <Wheels xs={[52, 80, 156, 184]} radius={12} />
      <Jack x={112} top={246} />
      <Jack x={216} top={246} />
      <g transform="translate(184,231) scale(0.8)">
        <path d={polyline(jibTip, strutTop, [49, -103])} strokeWidth={1.6} />
        <path d={polyline([-70, -22], between(tip, strutTop, 0.6), jibTip)} strokeWidth={1} />
        <Tube d={polyline(tip, strutTop)} width={3} color={palette.steel} />
        <Lattice from={tip} to={jibTip} halfDepth={7} />
        <LatticeUpper tip={tip} />
        <OverhaulBall from={step(jibTip, 0, 7)} drop={150} />
        <Sheave at={jibTip} />
      </g>
      <Callout number={1} at={[244, 222]} to={[203, 199]} />
      <Callout number={2} at={[206, 132]} to={[231, 152]} />
      <Callout number={3} at={[326, 88]} to={[320, 46]} />
      <Callout number={4} at={[332, 132]} to={[367, 100]} />
    </>
  );
}
