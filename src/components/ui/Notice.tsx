import { StyleSheet, View } from 'react-native';
import { DISCLAIMER_LINE } from '../../domain/disclaimer';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { corner, space } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/themed';
import { Icon } from './Icon';
import { Text } from './Text';

export function Notice({ text, tone = 'neutral' }: { text: string; tone?: Tone }) {
  useAnnouncement(tone === 'red' ? text : undefined);
  return (
    <View
      role={tone === 'red' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: usePalette()[tone].tint }]}
    >
      <Icon name={tone === 'neutral' || tone === 'accent' ? 'info' : tone} tone={tone} size={20} />
      <Text variant={tone === 'neutral' ? 'small' : 'label'} tone={tone} fill>
        {text}
      </Text>
    </View>
  );
}

export function Disclaimer() {
  return <Notice text={DISCLAIMER_LINE} />;
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: corner.chip },
});
