import { View } from 'react-native';
import { corner, space, target } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { PINNED_TEXT_SCALE, themed, usePalette } from '../../theme/themed';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import type { ChooserProps } from './choice';

type Props<Value extends string> = ChooserProps<Value> & {
  tones?: Partial<Record<Value, Tone>>;
  unavailable?: Value;
};

export function Segments<Value extends string>(props: Props<Value>) {
  const { label, choices, value, onChange, tones, unavailable } = props;
  const styles = useStyles();
  const colors = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        const tone: Tone = chosen ? (tones?.[choice.value] ?? 'accent') : 'neutral';
        const disabled = choice.value === unavailable;
        return (
          <Tap
            key={choice.value}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(choice.value)}
            style={[
              styles.segment,
              disabled && styles.off,
              { backgroundColor: colors[tone].solid },
            ]}
          >
            <Text
              variant="label"
              tone={tone}
              onSolid
              centered
              maxFontSizeMultiplier={PINNED_TEXT_SCALE}
            >
              {choice.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themed((colors) => ({
  track: { flexDirection: 'row', borderRadius: corner.card, backgroundColor: colors.neutral.solid },
  segment: {
    flex: 1,
    minHeight: target.least,
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: corner.card,
  },
  off: { opacity: 0.4 },
}));
