import { ScrollView, StyleSheet } from 'react-native';
import { craneOf } from '../../data/fleet';
import type { CraneDeduction, CraneType } from '../../domain/lift/chart';
import { lb } from '../../domain/numbers/format';
import { space } from '../../theme/metrics';
import { Chip } from '../form/Chip';
import { Field } from '../form/Field';

type Props = {
  craneType: CraneType;
  chosen: CraneDeduction[];
  onToggle(item: CraneDeduction): void;
};

export function EquipmentChips({ craneType, chosen, onToggle }: Props) {
  return (
    <Field label="Fill from the crane’s deduction table">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.toEdges}
        contentContainerStyle={styles.chips}
      >
        {craneOf(craneType).deductions.map((item) => (
          <Chip
            key={item.key}
            label={`${item.label} ${lb(item.weightLb)}`}
            checked={chosen.includes(item)}
            onToggle={() => onToggle(item)}
          />
        ))}
      </ScrollView>
    </Field>
  );
}

const styles = StyleSheet.create({
  toEdges: { marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
