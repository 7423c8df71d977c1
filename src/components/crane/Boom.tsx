import { G, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../theme/themed';

type Props = { lengthFt: number; lineWidth: number };

const FLY_SECTIONS = 3;

/** Lies along x from the foot pin. The base section keeps its length while the others slide out. */
export function TelescopicBoom({
  lengthFt,
  lineWidth,
  retractedFt,
}: Props & { retractedFt: number }) {
  const { accent } = usePalette();
  const baseFt = Math.min(retractedFt, lengthFt) - FLY_SECTIONS;
  return (
    <G stroke={accent.ink} strokeWidth={lineWidth}>
      {[3, 2, 1, 0].map((section) => {
        const depth = 2.6 - section * 0.42;
        return (
          <Rect
            key={section}
            y={-depth / 2}
            width={baseFt + ((lengthFt - baseFt) * section) / FLY_SECTIONS}
            height={depth}
            fill={section === 0 ? accent.solid : accent.tint}
          />
        );
      })}
    </G>
  );
}

export function LatticeBoom({ lengthFt, lineWidth }: Props) {
  const bays = 2 * Math.round(lengthFt / 8);
  const taperFt = 14;
  const chord = 2.4;
  const lacing = Array.from({ length: bays + 1 }, (_, bay) => {
    const x = (lengthFt * bay) / bays;
    return `${x} ${(bay % 2 ? chord : -chord) * Math.min(1, x / taperFt, (lengthFt - x) / taperFt)}`;
  });
  const side = (y: number) => `M0 0L${taperFt} ${y}H${lengthFt - taperFt}L${lengthFt} 0`;
  return (
    <Path
      d={`${side(chord)} ${side(-chord)} M${lacing.join('L')}`}
      fill="none"
      stroke={usePalette().accent.ink}
      strokeWidth={lineWidth}
      strokeLinejoin="round"
    />
  );
}
