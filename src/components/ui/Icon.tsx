import { StyleSheet, View } from 'react-native';
import { ICONS, type IconName } from '../../theme/icons';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/themed';

type Props = { name: IconName; tone?: Tone; size?: number };

export function Icon(props: Props & { onSolid?: boolean; filled?: boolean }) {
  const { name, tone = 'accent', size = 22, onSolid, filled } = props;
  const Glyph = ICONS[name];
  const color = usePalette()[tone][onSolid ? 'onSolid' : 'ink'];
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} fill={filled ? color : 'none'} />
    </View>
  );
}

export function IconTile({ name, tone = 'accent', size = 44 }: Props) {
  const backgroundColor = usePalette()[tone].tint;
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 4, backgroundColor }]}
    >
      <Icon name={name} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
