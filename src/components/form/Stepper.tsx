import { View } from 'react-native';
import { IconButton } from '../ui/Button';
import { Text } from '../ui/Text';
import { Field, useFieldStyles } from './Field';

type Props = {
  label: string;
  value: number;
  range: { least: number; most: number; step: number };
  onChange(value: number): void;
};

export function Stepper({ label, value, range: { least, most, step }, onChange }: Props) {
  return (
    <Field label={label}>
      <View role="group" aria-label={label} style={[useFieldStyles().box, { paddingRight: 0 }]}>
        <IconButton
          icon="less"
          label="Fewer"
          onPress={() => onChange(Math.max(least, value - step))}
        />
        <Text variant="heading" aria-live="polite" figures centered fill>
          {value}
        </Text>
        <IconButton
          icon="add"
          label="More"
          onPress={() => onChange(Math.min(most, value + step))}
        />
      </View>
    </Field>
  );
}
