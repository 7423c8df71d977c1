import { ActivityIndicator } from 'react-native';
import type { IconName } from '../../theme/icons';
import { corner, space, target } from '../../theme/metrics';
import { themed, usePalette } from '../../theme/themed';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

export type ButtonProps = {
  label: string;
  onPress(): void;
  kind?: 'main' | 'outline' | 'plain';
  destructive?: boolean;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Where the visible label alone would not say what the button acts on. */
  spokenLabel?: string;
};

export function Button(props: ButtonProps) {
  const { label, onPress, kind = 'main', destructive, icon, busy, disabled, spokenLabel } = props;
  const styles = useStyles();
  const activeTone = destructive ? 'red' : 'accent';
  const tone = disabled && !busy ? 'neutral' : activeTone;
  const colors = usePalette()[tone];
  const solid = kind === 'main';
  const onSolid = solid && tone !== 'neutral';
  return (
    <Tap
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[kind], solid && { backgroundColor: colors.solid }]}
    >
      {busy && <ActivityIndicator aria-hidden color={solid ? colors.onSolid : colors.ink} />}
      {icon && !busy && <Icon name={icon} tone={tone} onSolid={onSolid} size={20} />}
      <Text variant="strong" tone={tone} onSolid={onSolid} centered>
        {label}
      </Text>
    </Tap>
  );
}

type IconButtonProps = Pick<ButtonProps, 'label' | 'onPress'> & { icon: IconName; on?: boolean };

/** With `on`, a toggle. */
export function IconButton({ label, onPress, icon, on }: IconButtonProps) {
  return (
    <Tap
      role={on === undefined ? 'button' : 'checkbox'}
      aria-checked={on}
      aria-label={label}
      onPress={() => onPress()}
      style={useStyles().iconOnly}
    >
      <Icon name={icon} size={24} filled={on} />
    </Tap>
  );
}

const useStyles = themed((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.card,
  },
  main: { minHeight: target.main },
  outline: {
    minHeight: target.main,
    borderWidth: 1.5,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  plain: { minHeight: target.least },
  iconOnly: {
    width: target.least,
    height: target.least,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
