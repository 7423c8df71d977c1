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
      // VoiceOver sees the library's list as one element, so each choice is also an action.
      actions={{
        accessibilityActions: chooser.choices.map(({ label }) => ({ name: label, label })),
        onAccessibilityAction: ({ nativeEvent }) => {
          const choice = chooser.choices.find(({ label }) => label === nativeEvent.actionName);
          if (choice) chooser.onChange(choice.value);
        },
      }}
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
