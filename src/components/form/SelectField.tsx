import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useLazy } from '../../hooks/useLazy';
import type { ChooserProps } from './choice';
import { PickerField, type FieldProps } from './Field';
import type { SelectListProps } from './SelectList';

// The dropdown library brings all of lodash with it.
const loadList = () => import('./SelectList');

function LazyList<Value>(props: SelectListProps<Value>) {
  const loaded = useLazy(loadList);
  return loaded && <loaded.SelectList {...props} />;
}

export function SelectField<Value>({ hint, error, ...chooser }: ChooserProps<Value> & FieldProps) {
  const [open, setOpen] = useState(false);
  return (
    <PickerField
      label={chooser.label}
      hint={hint}
      error={error}
      shown={chooser.choices.find(({ value }) => value === chooser.value)?.label}
      icon="expand"
      open={open}
      onPress={() => {
        Keyboard.dismiss();
        setOpen(true);
      }}
    >
      <LazyList {...chooser} onClose={() => setOpen(false)} />
    </PickerField>
  );
}
