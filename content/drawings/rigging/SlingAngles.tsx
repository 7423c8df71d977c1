import { AngleMark } from '../parts/Annotations';
import { step, type Point } from '../parts/geometry';
import { Label } from '../parts/Label';
import { palette } from '../parts/palette';
import { Tube } from '../parts/Tube';
import { CraneHook, Eye, Leg, Load } from './Gear';

const LUG_Y = 242;

function MarkedAngle({ at, degrees }: { at: Point; degrees: number }) {
  // A narrow wedge needs more length to be seen and to leave room for its figure.
  const radius = 108 - degrees * 0.65;
  return (
    <>
      <AngleMark at={at} degrees={degrees} radius={radius} />
      <Label text={`${degrees}°`} at={step(at, -degrees * 0.38, radius + 38)} size={34} />
    </>
  );
}

export function AngledSlings({ degrees, halfSpan }: { degrees: number; halfSpan: number }) {
  const saddle: Point = [200, LUG_Y - halfSpan * Math.tan((degrees * Math.PI) / 180)];
  return (
    <>
      <MarkedAngle at={[200 - halfSpan, LUG_Y]} degrees={degrees} />
      <Leg from={saddle} to={[200 - halfSpan, LUG_Y]} />
      <Leg from={saddle} to={[200 + halfSpan, LUG_Y]} />
      <Load lugY={LUG_Y} halfWidth={halfSpan + 22} />
      <CraneHook saddle={saddle} eyes={[180 - degrees, degrees]} />
    </>
  );
}

export function PlumbSlings() {
  return (
    <>
      <MarkedAngle at={[108, LUG_Y]} degrees={90} />
      <CraneHook saddle={[200, 74]} eyes={[]} />
      <Tube d="M200,76 V100" width={7} color={palette.steelLight} />
      <path d="M92,106 186,96 H214 L308,106 V128 H92Z" fill={palette.steel} />
      {[108, 292].map((x) => (
        <g key={x}>
          <Leg from={[x, 112]} to={[x, LUG_Y]} />
          <Eye at={[x, 112]} degrees={90} />
          <circle cx={x} cy={120} r={4} fill={palette.slate} />
        </g>
      ))}
      <Load lugY={LUG_Y} halfWidth={114} />
    </>
  );
}
