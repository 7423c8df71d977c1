import { BlurTargetView, BlurView } from 'expo-blur';
import { useRef, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Feature } from '../../domain/access/locks';
import { useLocked } from '../../store/entitlement';
import { corner, space } from '../../theme/metrics';
import { themed } from '../../theme/themed';
import { UnlockButton } from '../account/UnlockButton';
import { Row } from '../ui/Layout';

const PLACEHOLDER_LINES = [
  [2, 3, 2, 3],
  [3, 2, 3, 2],
  [2, 2, 4, 2],
  [3, 3, 2, 3],
  [2, 4, 2, 2],
];

/** When locked, what is blurred is a set of gray bars: the real content is never rendered. */
export function ProContent({ feature, children }: PropsWithChildren<{ feature: Feature }>) {
  const styles = useStyles();
  const placeholder = useRef<View>(null);
  if (!useLocked(feature)) return children;
  return (
    <View style={styles.frame}>
      <BlurTargetView ref={placeholder} style={styles.lines}>
        {PLACEHOLDER_LINES.map((line) => (
          <Row key={line.join()} gap="xl">
            {line.map((flex, index) => (
              <View key={index} style={[styles.bar, { flex }]} />
            ))}
          </Row>
        ))}
      </BlurTargetView>
      <BlurView
        blurTarget={placeholder}
        blurMethod="dimezisBlurView"
        intensity={24}
        style={[StyleSheet.absoluteFill, styles.center]}
      >
        <UnlockButton feature={feature} />
      </BlurView>
    </View>
  );
}

const useStyles = themed((colors) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: corner.card,
  },
  lines: { gap: space.lg, padding: space.lg, backgroundColor: colors.card },
  bar: { height: 10, borderRadius: corner.round, backgroundColor: colors.outline },
  center: { alignItems: 'center', justifyContent: 'center', padding: space.lg },
}));
