import { StyleSheet, View } from 'react-native';
import type { Finding } from '../../domain/verdict';
import type { IconName } from '../../theme/icons';
import { corner, space } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { PINNED_TEXT_SCALE, usePalette } from '../../theme/themed';
import { Icon } from './Icon';
import { Text } from './Text';

type Props = { label: string; tone?: Tone; icon?: IconName };

export function Tag({ label, tone = 'accent', icon }: Props) {
  return (
    <View style={[styles.tag, { backgroundColor: usePalette()[tone].tint }]}>
      {icon && <Icon name={icon} tone={tone} size={15} />}
      <Text
        variant="label"
        tone={tone}
        figures={/\d/.test(label)}
        maxFontSizeMultiplier={PINNED_TEXT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

export function VerdictTag({ verdict, title }: Finding) {
  return <Tag tone={verdict} icon={verdict} label={title} />;
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xs,
    borderRadius: corner.round,
  },
});
