import { Dimension, Guide } from '../parts/Annotations';
import { heading, place, polygon, polyline, spread, step, type Point } from '../parts/geometry';
import { palette } from '../parts/palette';
import { Tube } from '../parts/Tube';
import { Rope, straight, type Course } from './Rope';
import { RopeSection } from './RopeSection';

/** A bell curve: 1 at the middle of the damage, falling to 0 away from it. */
const bell = (offset: number, width: number) => Math.exp(-((offset / width) ** 2));

const KINK_LENGTH = 600;
const KINKED_ROPE_RADIUS = 22;

/** The curve of a looped rod under tension, sized so that the eye of the loop has closed. */
function kinkCenterline(along: number): Point {
  const offset = along - KINK_LENGTH / 2;
  const size = 2 * KINKED_ROPE_RADIUS;
  return [
    200 + offset - 2 * size * Math.tanh(offset / size),
    192 - (2 * size) / Math.cosh(offset / size),
  ];
}

export function Kink() {
  const course: Course = (along, across) => {
    const at = kinkCenterline(along);
    return step(at, heading(at, kinkCenterline(along + 1)) + 90, across * KINKED_ROPE_RADIUS);
  };
  // Shadows beside the near part show that the rope crosses itself and is not just a lump.
  const shadow = (side: number, from: number, to: number) => {
    const places = spread(from, to, 15);
    const depth = (along: number) => 0.4 * Math.sin((Math.PI * (along - from)) / (to - from));
    return polygon(
      ...places.map((along) => course(along, side * 0.92)),
      ...places.map((along) => course(along, side * (0.92 + depth(along)))).reverse(),
    );
  };
  return (
    <g transform="translate(-70,-56) scale(1.35)">
      <Rope course={course} pitch={30} length={KINK_LENGTH} />
      <path d={shadow(-1, 310, 420) + shadow(1, 350, 416)} fill={palette.ink} stroke="none" />
    </g>
  );
}

/** One loosened strand, `degrees` around the rope from the side facing the viewer. */
function CagedStrand({ degrees }: { degrees: number }) {
  const points = spread(70, 330, 27).map((x): Point => {
    const [, y] = step([0, 150], degrees + (x - 200) * 0.4, 13 + 58 * bell(x - 200, 62));
    return [x, y];
  });
  const color = Math.abs(degrees) < 90 ? palette.steelLight : palette.steel;
  return (
    <>
      <Tube d={polyline(...points)} width={14} color={color} outline={1.8} />
      <path d={polyline(...points)} strokeWidth={0.6} />
    </>
  );
}

export function Birdcage() {
  const sound = straight(150, 24);
  return (
    <>
      <CagedStrand degrees={-150} />
      <CagedStrand degrees={150} />
      <Tube d="M70,150 H330" width={14} color={palette.steelDark} />
      {[-90, 90, -30, 30].map((degrees) => (
        <CagedStrand key={degrees} degrees={degrees} />
      ))}
      {[0, 364].map((start) => (
        <Rope
          key={start}
          course={(along, across) => sound(start + along, across)}
          pitch={38}
          length={38}
        />
      ))}
    </>
  );
}

export function CoreProtrusion() {
  const course: Course = (along, across) => [
    along,
    170 + across * (30 + 5 * bell(along - 200, 60)),
  ];
  return (
    <>
      <Rope course={course} pitch={58} />
      <path d="M150,141 Q206,140 250,190 Q190,186 150,141Z" fill={palette.ink} />
      {[
        'M172,151 C150,70 252,76 234,178',
        'M180,156 C186,62 262,110 226,176',
        'M186,160 C160,92 236,84 219,173',
        'M194,164 C190,104 236,118 210,170',
      ].map((d) => (
        <Tube key={d} d={d} width={7} color={palette.steelDark} outline={1.6} />
      ))}
    </>
  );
}

export function Crushing() {
  const course: Course = (along, across) => [
    along + 10 * across * bell(along - 200, 70),
    90 + across * (26 + 15 * bell(along - 200, 80)),
  ];
  return (
    <>
      <Rope course={course} pitch={50} />
      {[150, 200, 250].map((x) => (
        <ellipse
          key={x}
          transform={place([x, 90], 37)}
          rx={34}
          ry={11}
          fill={palette.white}
          strokeWidth={1}
        />
      ))}
      <Guide from={[50, 124]} to={[50, 180]} />
      <g transform="translate(50,216) scale(0.48)">
        <RopeSection />
      </g>
      <Guide from={[200, 138]} to={[200, 192]} />
      <g transform="translate(200,216) scale(0.74,0.3)">
        <RopeSection />
      </g>
    </>
  );
}

function WireBreak({ at }: { at: Point }) {
  return (
    <g transform={place(at)}>
      <path d="M-8,0 H8" strokeWidth={6} />
      <Tube
        d="M-15,0 Q-8,0 -5,-11 M15,0 Q8,0 6,-13"
        width={3}
        color={palette.white}
        outline={1.5}
      />
    </g>
  );
}

export function BrokenWires() {
  const breaks: Point[] = [
    [96, 138],
    [166, 150],
    [238, 166],
    [258, 138],
  ];
  return (
    <>
      <Rope course={straight(150, 28)} pitch={55} />
      {breaks.map((at) => (
        <WireBreak key={at[0]} at={at} />
      ))}
      <Guide from={[35, 184]} to={[35, 232]} />
      <Guide from={[365, 184]} to={[365, 232]} />
      <Dimension number={1} from={[35, 220]} to={[365, 220]} />
    </>
  );
}
