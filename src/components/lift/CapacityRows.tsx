import { View } from 'react-native';
import { netCapacity, type Deductions } from '../../domain/lift/evaluateLift';
import { DEDUCTION_FIELDS } from '../../domain/lift/liftDraft';
import { keysOf } from '../../domain/lists';
import { lb } from '../../domain/numbers/format';
import { FigureRow } from '../ui/Figures';
import { Stack } from '../ui/Layout';
import { Text } from '../ui/Text';

type Props = { grossLb: number; lookup: string; deductions: Deductions | null };

/** From the chart cell to net capacity. Without deductions it stops at gross. */
export function CapacityRows({ grossLb, lookup, deductions }: Props) {
  return (
    <Stack gap="sm">
      <View>
        <FigureRow label="Gross capacity" value={lb(grossLb)} />
        <Text variant="small" tone="accent">
          {lookup}
        </Text>
      </View>
      {deductions && (
        <>
          {keysOf(DEDUCTION_FIELDS).map((kind) => (
            <FigureRow
              key={kind}
              label={DEDUCTION_FIELDS[kind].label}
              value={lb(0 - deductions[kind])}
            />
          ))}
          <FigureRow
            kind="total"
            label="Net capacity"
            value={lb(netCapacity(grossLb, deductions))}
          />
        </>
      )}
    </Stack>
  );
}
