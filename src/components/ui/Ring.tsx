import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { TextScaleLimit, usePalette } from '../../theme/themed';
import { Text } from './Text';

const SIZE = 136;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: 62, strokeWidth: 10, fill: 'none' };
const LENGTH = 2 * Math.PI * CIRCLE.r;

export function Ring({ percent, caption }: { percent: number; caption: string }) {
  const colors = usePalette();
  return (
    <View accessible style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.arc}>
        <Circle {...CIRCLE} stroke={colors.line} />
        <Circle
          {...CIRCLE}
          stroke={colors.accent.ink}
          strokeDasharray={[(LENGTH * percent) / 100, LENGTH]}
        />
      </Svg>
      <TextScaleLimit value={1.1}>
        <Text variant="display">{percent}%</Text>
        <Text variant="small" tone="neutral">
          {caption}
        </Text>
      </TextScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
