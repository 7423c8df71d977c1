import { Circle, G, Path } from 'react-native-svg';
import { usePalette } from '../../theme/themed';
import type { CraneShape } from './craneShapes';

const TIRE_CLEARANCE_FT = 0.6;

export function CraneBody({ shape, onOutriggers }: { shape: CraneShape; onOutriggers: boolean }) {
  const colors = usePalette();
  const { at, radius } = shape.wheels;
  const axleHeight = radius + (onOutriggers ? TIRE_CLEARANCE_FT : 0);
  const jacks = shape.outriggersAt.map((x) => `M${x - 1.5} 0h3v0.6h-1.05V4h-0.9V0.6h-1.05Z`);
  return (
    <G>
      <Path d={shape.steel} fill={colors.neutral.ink} />
      <Path d={shape.paint} fill={colors.accent.solid} />
      <Path d={shape.glass} fill={colors.accent.tint} />
      {shape.track && <Path d={shape.track} fill={colors.text} />}
      {onOutriggers && <Path d={jacks.join(' ')} fill={colors.text} />}
      {at.map((x) => (
        <Circle
          key={x}
          cx={x}
          cy={axleHeight}
          r={radius * 0.7}
          strokeWidth={radius * 0.6}
          stroke={colors.text}
          fill={colors.line}
        />
      ))}
    </G>
  );
}
