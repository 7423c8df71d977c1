import { useId, type PropsWithChildren, type Ref } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../theme/icons';
import { corner, space, target } from '../../theme/metrics';
import { themed } from '../../theme/themed';
import { Icon } from '../ui/Icon';
import { Tap, type TapProps } from '../ui/Tap';
import { Text } from '../ui/Text';

export type FieldProps = { label: string; hint?: string; error?: string };

/** The label above a control, and its error or hint below. */
export function Field(props: PropsWithChildren<FieldProps & { ref?: Ref<View> }>) {
  const { label, hint, error, ref, children } = props;
  return (
    <View ref={ref} collapsable={false} style={useFieldStyles().field}>
      <Text variant="label">{label}</Text>
      {children}
      {(error ?? hint) && (
        <Text variant="small" tone={error ? 'red' : 'neutral'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

type PickerFieldProps = FieldProps & {
  shown: string | undefined;
  icon: IconName;
  open: boolean;
  onPress(): void;
  actions?: Pick<TapProps, 'accessibilityActions' | 'onAccessibilityAction'>;
};

/** A field that shows a choice, and its children while the user is changing it. */
export function PickerField(props: PropsWithChildren<PickerFieldProps>) {
  const { shown, icon, open, onPress, actions, children, ...field } = props;
  const styles = useFieldStyles();
  const pickerId = useId();
  return (
    <Field {...field}>
      <Tap
        {...actions}
        role="combobox"
        aria-label={field.label}
        aria-expanded={open}
        aria-controls={pickerId}
        accessibilityValue={{ text: shown }}
        onPress={onPress}
        style={[styles.box, styles.picker]}
      >
        <Text tone={shown ? undefined : 'neutral'} fill>
          {shown ?? 'Choose'}
        </Text>
        <Icon name={icon} tone="neutral" size={20} />
      </Tap>
      {open && (
        <View id={pickerId} style={styles.opened}>
          {children}
        </View>
      )}
    </Field>
  );
}

export const useFieldStyles = themed((colors) => ({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: target.field,
    paddingRight: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: corner.card,
    backgroundColor: colors.card,
  },
  picker: { paddingLeft: space.md, paddingVertical: space.xs },
  opened: { marginBottom: -space.xs },
  focused: { borderColor: colors.accent.ink, boxShadow: `0 0 0 1px ${colors.accent.ink}` },
  invalid: { borderColor: colors.red.ink, boxShadow: `0 0 0 1px ${colors.red.ink}` },
}));
