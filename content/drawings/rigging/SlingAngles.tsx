import { AngleMark } from '../parts/Annotations';
import { step, type Point } from '../parts/geometry';
import { Label } from '../parts/Label';
import { palette } from '../parts/palette';
import { Tube } from '../parts/Tube';
import { Bridle, CraneHook, Eye, Leg, Load } from './Gear';

const LUG_Y = 242;

type Spread = { degrees: number; halfSpan: number };

function MarkedAngle({ degrees, halfSpan }: Spread) {
  const at: Point = [200 - halfSpan, LUG_Y];
  // The wedge grows with the span, so that its figure always fits between the legs.
  const radius = halfSpan * 0.58;
  return (
    <>
      <AngleMark at={at} degrees={degrees} radius={radius} />
      <Label text={`${degrees}°`} at={step(at, -degrees * 0.38, radius + 40)} size={34} />
    </>
  );
}

export function AngledSlings(spread: Spread) {
  return (
    <>
      <MarkedAngle {...spread} />
      <Bridle lugY={LUG_Y} {...spread} />
    </>
  );
}

export function PlumbSlings() {
  return (
    <>
      <MarkedAngle degrees={90} halfSpan={92} />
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
