import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import type signals from '../../data/signals.json';
import { requiredContext } from '../../store/requiredContext';
import { corner, space } from '../../theme/metrics';
import { themed } from '../../theme/themed';
import { Text } from '../ui/Text';
import { SignalIllustration } from './SignalIllustration';

// The deck does not redraw its cards when its parent changes, so they read their side from here.
const [FlipProvider, useFlip] = requiredContext<{ flippedId: string | null; flip(): void }>('Flip');
export { FlipProvider };

export function FlipCard({ signal }: { signal: (typeof signals)[number] }) {
  const styles = useStyles();
  const { flippedId, flip } = useFlip();
  const flipped = flippedId === signal.id;
  const turn = useDerivedValue(() => withTiming(flipped ? 180 : 0));
  const front = useAnimatedStyle(() => ({
    opacity: turn.get() < 90 ? 1 : 0,
    transform: [{ perspective: 1200 }, { rotateY: `${turn.get()}deg` }],
  }));
  const back = useAnimatedStyle(() => ({
    opacity: turn.get() < 90 ? 0 : 1,
    transform: [{ perspective: 1200 }, { rotateY: `${turn.get() - 180}deg` }],
  }));
  const face = [StyleSheet.absoluteFill, styles.face];
  return (
    <GestureDetector gesture={Gesture.Tap().maxDistance(10).runOnJS(true).onStart(flip)}>
      <View collapsable={false} style={styles.card}>
        <Animated.View aria-hidden={flipped} style={[face, styles.content, front]}>
          <SignalIllustration id={signal.id} />
          <Text tone="neutral" centered>
            Which signal is this?
          </Text>
        </Animated.View>
        <Animated.View aria-hidden={!flipped} style={[face, back]}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text
              variant="display"
              role="heading"
              aria-level={2}
              centered
              maxFontSizeMultiplier={1.25}
            >
              {signal.name}
            </Text>
            <Text centered>{signal.meaning}</Text>
          </ScrollView>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themed((colors) => ({
  card: { flex: 1 },
  face: {
    borderWidth: 1.5,
    borderColor: colors.line,
    borderRadius: corner.dialog,
    backgroundColor: colors.card,
  },
  content: { flexGrow: 1, justifyContent: 'center', gap: space.lg, padding: space.lg },
}));
