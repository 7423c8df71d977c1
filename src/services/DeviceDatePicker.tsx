import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import type { DatePickerProps } from './services';

const INLINE = Platform.OS === 'ios';

/** A dialog on Android. On iOS, a calendar that stays open, as each turn of its wheels is a pick. */
export function DeviceDatePicker({ value, onPick, onClose }: DatePickerProps) {
  return (
    <DateTimePicker
      mode="date"
      display={INLINE ? 'inline' : 'default'}
      value={value}
      onValueChange={(_event, date) => {
        if (!INLINE) onClose();
        onPick(date);
      }}
      onDismiss={onClose}
    />
  );
}
