import { View } from 'react-native';
import { space, target } from '../../theme/metrics';
import { themed } from '../../theme/themed';
import { TapCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import type { ToggleProps } from './Chip';

export function CheckRow({ label, checked, onToggle }: ToggleProps) {
  const styles = useStyles();
  return (
    <TapCard
      role="checkbox"
      aria-checked={checked}
      onPress={onToggle}
      style={[styles.row, checked && styles.checkedRow]}
    >
      <View style={[styles.box, checked && styles.checkedBox]}>
        {checked && <Icon name="tick" onSolid size={18} />}
      </View>
      <Text fill>{label}</Text>
    </TapCard>
  );
}

const useStyles = themed((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: target.field,
    paddingVertical: space.sm,
  },
  checkedRow: { borderColor: colors.accent.ink, backgroundColor: colors.accent.tint },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 6,
    borderColor: colors.outline,
  },
  checkedBox: { borderColor: colors.accent.solid, backgroundColor: colors.accent.solid },
}));
