import { dayOf, noonOf } from '../src/domain/calendar';
import type { DatePickerProps } from '../src/services/services';

export function BrowserDatePicker({ value, onPick, onClose }: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label="Pick a date"
      autoFocus
      // A half-typed year is then invalid, and is not picked.
      min="2000-01-01"
      max="9999-12-31"
      required
      defaultValue={dayOf(value)}
      onChange={({ target }) => target.validity.valid && onPick(noonOf(target.value))}
      onKeyDown={({ key }) => key === 'Escape' && onClose()}
      style={{ font: '16px Inter-Regular', padding: 12, borderRadius: 14, border: '1px solid' }}
    />
  );
}
