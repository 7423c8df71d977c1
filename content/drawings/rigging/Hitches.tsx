import { heading, polyline, step, type Point } from '../parts/geometry';
import { palette } from '../parts/palette';
import { Bridle, CraneHook, Eye, EYE_LENGTH, Leg, Load, SlingRope } from './Gear';

const SADDLE: Point = [200, 74];
const PIPE: Point = [200, 240];
const WRAP_RADIUS = 49;

function PipeEnd() {
  const [cx, cy] = PIPE;
  return (
    <>
      <circle cx={cx} cy={cy} r={WRAP_RADIUS - 4} fill={palette.steel} />
      <circle cx={cx} cy={cy} r={WRAP_RADIUS - 15} fill={palette.steelLight} />
    </>
  );
}

/** Where lines from a point above the pipe touch it, and the arc under the pipe between them. */
function wrapFrom(apex: Point) {
  const fromTop = (Math.acos(WRAP_RADIUS / (PIPE[1] - apex[1])) * 180) / Math.PI;
  const right = step(PIPE, -90 + fromTop, WRAP_RADIUS);
  const left = step(PIPE, -90 - fromTop, WRAP_RADIUS);
  return {
    arc: `L${right} A${WRAP_RADIUS} ${WRAP_RADIUS} 0 1 1 ${left}`,
    toLeft: heading(apex, left),
    toRight: heading(apex, right),
  };
}

export function VerticalHitch() {
  return (
    <>
      <Leg from={SADDLE} to={[200, 228]} />
      <Load lugY={228} halfWidth={60} />
      <CraneHook saddle={SADDLE} eyes={[90]} />
    </>
  );
}

export function ChokerHitch() {
  const eye = { at: [209, 157], degrees: 133 } as const;
  const standingPart = polyline(step(SADDLE, 90, EYE_LENGTH), [200, 156]);
  return (
    <>
      <PipeEnd />
      <Eye {...eye} />
      <SlingRope
        d={`${standingPart} Q200,166 206,173 ${wrapFrom([200, 166]).arc} L${step(eye.at, eye.degrees, EYE_LENGTH)}`}
      />
      <Eye {...eye} nearHalfOnly />
      <CraneHook saddle={SADDLE} eyes={[90]} />
    </>
  );
}

export function BasketHitch() {
  const { arc, toLeft, toRight } = wrapFrom(SADDLE);
  return (
    <>
      <PipeEnd />
      <SlingRope
        d={`M${step(SADDLE, toRight, EYE_LENGTH)} ${arc} L${step(SADDLE, toLeft, EYE_LENGTH)}`}
      />
      <CraneHook saddle={SADDLE} eyes={[toLeft, toRight]} />
    </>
  );
}

export function BridleHitch() {
  return <Bridle lugY={240} halfSpan={84} degrees={58} />;
}
