import { corner, space, target } from '../../theme/metrics';
import { themed } from '../../theme/themed';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

export type ToggleProps = { label: string; checked: boolean; onToggle(): void };

export function Chip({ label, checked, onToggle }: ToggleProps) {
  const styles = useStyles();
  return (
    <Tap
      role="checkbox"
      aria-checked={checked}
      onPress={onToggle}
      style={[styles.chip, checked && styles.checked]}
    >
      <Text variant="label" tone={checked ? 'accent' : 'neutral'} onSolid>
        {label}
      </Text>
    </Tap>
  );
}

const useStyles = themed((colors) => ({
  chip: {
    maxWidth: '100%',
    minHeight: target.least,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: corner.chip,
    backgroundColor: colors.neutral.solid,
  },
  checked: { backgroundColor: colors.accent.solid },
}));
