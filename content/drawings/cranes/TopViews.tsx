import { Callout, Guide } from '../parts/Annotations';
import { between, place, polyline, spread, step, type Point } from '../parts/geometry';
import { palette } from '../parts/palette';
import { Tube } from '../parts/Tube';

type UpperworksProps = { at: Point; degrees: number; reach: number; boom: 'lattice' | 'box' };

function Upperworks({ at, degrees, reach, boom }: UpperworksProps) {
  const lacing = spread(20, reach - 20, 9).map((x, index): Point => [x, index % 2 === 0 ? 7 : -7]);
  return (
    <g transform={place(at, degrees)}>
      <rect x={-44} y={-22} width={16} height={44} rx={5} fill={palette.steelDark} />
      <rect x={-30} y={-20} width={54} height={40} rx={4} fill={palette.orange} />
      <rect x={8} y={-24} width={24} height={15} rx={3} fill={palette.blueTint} />
      <path
        d={`M20,-7 H${reach - 20} L${reach},-3 V3 L${reach - 20},7 H20Z`}
        fill={palette.white}
      />
      {boom === 'lattice' && <path d={polyline(...lacing)} strokeWidth={1.2} />}
      <circle r={4} fill={palette.white} />
    </g>
  );
}

const AXIS: Point = [210, 150];
const JACKS: Point[] = [
  [140, 86],
  [140, 214],
  [276, 86],
  [276, 214],
];

/** A truck carrier on outriggers, with its driving cab at the left. */
function TruckCarrier() {
  return (
    <>
      <Tube d="M140,86 V214 M276,86 V214" width={8} color={palette.steel} />
      {JACKS.map(([cx, cy]) => (
        <circle key={`${cx},${cy}`} cx={cx} cy={cy} r={10} fill={palette.steelDark} />
      ))}
      {[78, 106, 214, 242].map((x) => (
        <rect key={x} x={x} y={116} width={23} height={68} rx={4} fill={palette.slate} />
      ))}
      <rect x={70} y={124} width={216} height={52} rx={3} fill={palette.steelLight} />
      <rect x={56} y={122} width={38} height={56} rx={8} fill={palette.white} />
      <path d="M62,128 72,131 V169 L62,172Z" fill={palette.blueTint} strokeWidth={1.5} />
    </>
  );
}

export function TruckQuadrants() {
  const spots: Point[] = [
    [26, 150],
    [186, 30],
    [350, 68],
    [280, 270],
  ];
  return (
    <>
      <TruckCarrier />
      {JACKS.map((jack) => (
        <Guide key={String(jack)} from={AXIS} to={between(AXIS, jack, 2.2)} />
      ))}
      <Upperworks at={AXIS} degrees={-101} reach={100} boom="lattice" />
      {spots.map((at, index) => (
        <Callout key={index} number={index + 1} at={at} />
      ))}
    </>
  );
}

export function TippingLines() {
  return (
    <g transform="translate(0,-52)">
      <TruckCarrier />
      <rect x={186} y={302} width={48} height={36} rx={2} fill={palette.timber} />
      <Upperworks at={AXIS} degrees={90} reach={170} boom="box" />
      {[86, 150, 182, 214].map((y, index) => (
        <g key={y}>
          <Guide from={[24, y]} to={[350, y]} />
          <Callout number={index + 1} at={[356, y]} />
        </g>
      ))}
    </g>
  );
}

export function CrawlerQuadrants() {
  const center: Point = [170, 170];
  const corners: Point[] = [
    [106, 124],
    [234, 124],
    [234, 216],
    [106, 216],
  ];
  return (
    <>
      <rect x={136} y={130} width={68} height={80} fill={palette.steelLight} />
      {[110, 202].map((y) => (
        <g key={y}>
          <rect x={90} y={y} width={160} height={28} rx={5} fill={palette.steel} />
          <path
            d={spread(100, 240, 15)
              .map((x) => `M${x},${y} v28`)
              .join('')}
            strokeWidth={1}
          />
        </g>
      ))}
      <rect
        transform={place(step(center, -36, 200), -36)}
        x={-20}
        y={-24}
        width={40}
        height={48}
        rx={2}
        fill={palette.timber}
      />
      <Upperworks at={center} degrees={-36} reach={200} boom="lattice" />
      {corners.map(([x, y], index) => {
        const outward = Math.sign(x - center[0]);
        return (
          <Callout
            key={index}
            number={index + 1}
            at={[x + outward * 54, y + 16]}
            to={[x + outward * 10, y + 7]}
          />
        );
      })}
    </>
  );
}
