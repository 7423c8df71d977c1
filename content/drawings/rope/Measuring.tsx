import { Dimension, Guide } from '../parts/Annotations';
import { spread } from '../parts/geometry';
import { palette } from '../parts/palette';
import { Rope, straight } from './Rope';
import { RopeSection } from './RopeSection';

export function LayLengths() {
  const pitch = 42;
  const start = 2 * pitch;
  return (
    <>
      <Rope course={straight(62, 22)} pitch={pitch} tinted={1} />
      <Guide from={[start, 86]} to={[start, 268]} />
      {[1.5, 3, 6, 7].map((pitches, index) => {
        const end = start + pitches * pitch;
        const y = 124 + index * 44;
        return (
          <g key={pitches}>
            <Guide from={[end, 86]} to={[end, y + 12]} />
            <Dimension number={index + 1} from={[start, y]} to={[end, y]} />
          </g>
        );
      })}
    </>
  );
}

export function CaliperOnFlats() {
  return (
    <>
      <path d="M290,290 V76 H84 Q96,50 150,42 H326 V290Z" fill={palette.steelLight} />
      <path
        d={spread(90, 280, 20)
          .map((y, index) => `M326,${y} h${index % 5 === 0 ? -18 : -10}`)
          .join('')}
        strokeWidth={1.2}
      />
      <path d="M84,230 H280 V212 H336 V266 H150 Q96,256 84,230Z" fill={palette.steel} />
      <rect x={336} y={228} width={12} height={22} rx={3} fill={palette.steelDark} />
      <g transform="translate(176,153) scale(1.38)">
        <RopeSection />
      </g>
    </>
  );
}
