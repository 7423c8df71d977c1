import { StyleSheet, View } from 'react-native';
import { space, target } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { PINNED_TEXT_SCALE, usePalette } from '../../theme/themed';
import { TapCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

type Props = {
  letter: string;
  text: string;
  chosen: boolean;
  /** Undefined until the answer is shown. */
  isKey: boolean | undefined;
  onPress(): void;
};

function toneOf(chosen: boolean, isKey: boolean | undefined): Tone {
  if (isKey) return 'green';
  if (!chosen) return 'neutral';
  return isKey === undefined ? 'accent' : 'red';
}

export function OptionCard({ letter, text, chosen, isKey, onPress }: Props) {
  const tone = toneOf(chosen, isKey);
  const { ink, tint, solid } = usePalette()[tone];
  const marked = tone === 'green' || tone === 'red';
  return (
    <TapCard
      role="radio"
      aria-checked={chosen}
      aria-label={marked ? `${text}, ${isKey ? 'right' : 'wrong'} answer` : text}
      disabled={isKey !== undefined}
      onPress={onPress}
      style={[styles.option, tone !== 'neutral' && { borderColor: ink, backgroundColor: tint }]}
    >
      <View style={[styles.letter, { backgroundColor: solid }]}>
        {marked ? (
          <Icon name={isKey ? 'tick' : 'close'} tone={tone} onSolid size={18} />
        ) : (
          <Text variant="label" tone={tone} onSolid maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
            {letter}
          </Text>
        )}
      </View>
      <Text fill>{text}</Text>
    </TapCard>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: target.main,
    padding: space.md,
    borderWidth: 1.5,
  },
  letter: {
    width: 30,
    height: 30,
    borderRadius: 15,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
