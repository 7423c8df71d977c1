import { View } from 'react-native';
import { CRITICAL_PERCENT } from '../../domain/lift/evaluateLift';
import type { Verdict } from '../../domain/verdict';
import { corner } from '../../theme/metrics';
import { themed, usePalette } from '../../theme/themed';
import { Text } from '../ui/Text';

const FULL_SCALE = 125;
const MARK_WIDTH = 48;
const along = (percent: number) => `${Math.min(100, (percent * 100) / FULL_SCALE)}%` as const;

/** With no percent, there is no capacity at all, and the gauge is full. */
export function Gauge({ percent, verdict }: { percent: number | null; verdict: Verdict }) {
  const styles = useStyles();
  const filled = {
    width: along(percent ?? FULL_SCALE),
    backgroundColor: usePalette()[verdict].solid,
  };
  return (
    <View aria-hidden style={styles.gauge}>
      <View style={styles.bar}>
        <View style={[styles.bar, filled]} />
      </View>
      {[CRITICAL_PERCENT, 100].map((mark) => (
        <View key={mark} style={[styles.mark, { left: along(mark) }]}>
          <View style={styles.tick} />
          <Text variant="caption" tone="neutral" maxFontSizeMultiplier={1}>
            {mark}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  gauge: { height: 40, paddingTop: 4 },
  bar: { height: 14, borderRadius: corner.round, backgroundColor: colors.line },
  mark: {
    position: 'absolute',
    top: 0,
    width: MARK_WIDTH,
    marginLeft: -MARK_WIDTH / 2,
    alignItems: 'center',
  },
  tick: { width: 2, height: 22, backgroundColor: colors.text },
}));
