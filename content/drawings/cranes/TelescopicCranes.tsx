import { AngleMark, Callout, Dimension, Guide } from '../parts/Annotations';
import { between, place, polyline, spread, step, type Point } from '../parts/geometry';
import { Ground, GROUND_Y } from '../parts/Ground';
import { palette } from '../parts/palette';
import { Tube } from '../parts/Tube';
import { Cab, Jack, Wheels } from './Carrier';
import { ControlStation } from './ControlStation';
import { HookBlock, OverhaulBall, Sheave } from './Tackle';
import { TelescopicBoom, type BoomPose } from './TelescopicBoom';

const tipOf = ({ foot, degrees, length }: BoomPose) => step(foot, degrees, length);

const BOOM: BoomPose = { foot: [76, 170], degrees: -30, length: 280 };
const TIP = tipOf(BOOM);
const AXIS_X = 130;

function LiftCylinder({ from, to }: { from: Point; to: Point }) {
  return (
    <>
      <Tube d={polyline(from, to)} width={4} color={palette.white} />
      <Tube d={polyline(from, between(from, to, 0.58))} width={9} color={palette.steelDark} />
    </>
  );
}

/** The hoist drum behind the boom foot, and its rope along the top of the boom. */
function Hoist({ boom }: { boom: BoomPose }) {
  const drum = step(boom.foot, boom.degrees - 140, 20);
  return (
    <>
      <path d={polyline(step(drum, -115, 9), step(tipOf(boom), -115, 9))} strokeWidth={1} />
      <Sheave at={drum} radius={9} />
    </>
  );
}

function RoughTerrainCrane() {
  return (
    <>
      <Ground />
      <rect x={AXIS_X - 24} y={218} width={48} height={10} fill={palette.steelDark} />
      <rect x={30} y={227} width={200} height={22} rx={3} fill={palette.steel} />
      <Wheels xs={[80, 180]} radius={22} />
      <Jack x={34} top={230} />
      <Jack x={226} top={230} />
      <LiftCylinder from={[150, 212]} to={[176, 118]} />
      <path d="M50,220 V166 L84,164 112,200 H158 V220Z" fill={palette.orange} />
      <rect x={26} y={186} width={28} height={32} rx={4} fill={palette.steelDark} />
      <HookBlock from={TIP} drop={120} />
      <g transform={place(TIP)}>
        <path d="M-14,10 -12,46" strokeWidth={1.6} strokeDasharray="2 3" />
        <rect x={-14} y={46} width={11} height={13} rx={2} fill={palette.steel} />
      </g>
      <Hoist boom={BOOM} />
      <TelescopicBoom {...BOOM} />
      <Cab at={[104, 220]} />
    </>
  );
}

export function TelescopicCraneParts() {
  return (
    <>
      <RoughTerrainCrane />
      <Callout number={1} at={[206, 176]} to={[160, 174]} />
      <Callout number={2} at={[266, 112]} to={[304, 86]} />
      <Callout number={3} at={[22, 140]} to={[36, 198]} />
      <Callout number={4} at={[276, 252]} to={[234, 277]} />
    </>
  );
}

export function CraneDimensions() {
  const origin: Point = [20, 32];
  const scale = 0.8;
  const onPage = ([x, y]: Point): Point => [origin[0] + x * scale, origin[1] + y * scale];
  const foot = onPage(BOOM.foot);
  const tip = onPage(TIP);
  const [axisX, groundY] = onPage([AXIS_X, GROUND_Y]);
  const aboveBoom = (at: Point, gap: number) => step(at, BOOM.degrees - 90, gap);
  return (
    <>
      <AngleMark at={foot} degrees={-BOOM.degrees} radius={136} />
      <g transform={place(origin, 0, scale)}>
        <RoughTerrainCrane />
      </g>
      <Guide from={foot} to={aboveBoom(foot, 46)} />
      <Guide from={tip} to={aboveBoom(tip, 46)} />
      <Dimension number={1} from={aboveBoom(foot, 38)} to={aboveBoom(tip, 38)} />
      <Callout number={2} at={step(foot, BOOM.degrees / 2 + 2, 136)} />
      <Guide from={[axisX, 172]} to={[axisX, 292]} />
      <Guide from={[tip[0], 184]} to={[tip[0], 292]} />
      <Dimension number={3} from={[axisX, 280]} to={[tip[0], 280]} />
      <Guide from={tip} to={[338, tip[1]]} />
      <Dimension number={4} from={[326, tip[1]]} to={[326, groundY]} />
    </>
  );
}

export function BoomTruck() {
  const boom: BoomPose = { foot: [150, 160], degrees: -31, length: 246 };
  const jibLacing = spread(14, 124, 12).map((x, index): Point => [
    x,
    (index % 2 === 0 ? 1 : -1) * (2 + index * 0.5),
  ]);
  return (
    <>
      <Ground />
      <rect x={22} y={240} width={330} height={11} fill={palette.slate} />
      <rect x={244} y={229} width={116} height={11} fill={palette.timber} />
      <path d="M30,246 V222 Q30,214 40,213 L72,210 82,184 H120 V246Z" fill={palette.white} />
      <path d="M80,211 87,191 H113 V211Z" fill={palette.blueTint} strokeWidth={1.5} />
      <Wheels xs={[62, 256, 294]} radius={17} />
      <LiftCylinder from={[164, 190]} to={[214, 128]} />
      <path d="M138,198 V156 H158 L170,198Z" fill={palette.orange} />
      <path d="M138,240 V204 H168 V240Z M134,198 H172 V204 H134Z" fill={palette.steel} />
      <ControlStation at={[168, 240]} />
      <Jack x={22} top={238} />
      <Jack x={146} top={228} />
      <Jack x={334} top={241} />
      <OverhaulBall from={step(tipOf(boom), 0, 7)} drop={90} />
      <Hoist boom={boom} />
      <TelescopicBoom {...boom}>
        <path d="M14,-2 124,-7.5 V7.5 L14,2Z" fill={palette.white} />
        <path d={polyline(...jibLacing)} strokeWidth={1.2} />
      </TelescopicBoom>
      <Callout number={1} at={[22, 182]} to={[22, 246]} />
      <Callout number={2} at={[108, 266]} to={[146, 250]} />
      <Callout number={3} at={[204, 266]} to={[184, 229]} />
      <Callout number={4} at={[378, 256]} to={[334, 254]} />
      <Callout number={5} at={[262, 146]} to={[234, 110]} />
    </>
  );
}
