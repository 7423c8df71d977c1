import { useState } from 'react';
import { dayOf, formatDay, noonOf, type Day } from '../../domain/calendar';
import { useServices } from '../../store/services';
import { PickerField } from './Field';

type Props = { label: string; value: Day; onChange(day: Day): void };

export function DateField({ label, value, onChange }: Props) {
  const { DatePicker } = useServices();
  const [open, setOpen] = useState(false);
  return (
    <PickerField
      label={label}
      shown={formatDay(value)}
      icon="date"
      open={open}
      onPress={() => setOpen(!open)}
    >
      <DatePicker
        value={noonOf(value)}
        onClose={() => setOpen(false)}
        onPick={(date) => onChange(dayOf(date))}
      />
    </PickerField>
  );
}
