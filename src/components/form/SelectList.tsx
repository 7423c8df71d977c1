import { useEffect, useRef } from 'react';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { corner, space, target } from '../../theme/metrics';
import { themed, usePalette } from '../../theme/themed';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import type { ChooserProps } from './choice';

export type SelectListProps<Value> = ChooserProps<Value> & { onClose(): void };
type Entry = { label: string; pick(): void };

/** Only the library's list is used: its own trigger has no role or state for screen readers. */
export function SelectList<Value>({
  label,
  choices,
  value,
  onChange,
  onClose,
}: SelectListProps<Value>) {
  const styles = useStyles();
  const colors = usePalette();
  const dropdown = useRef<IDropdownRef>(null);
  useEffect(() => dropdown.current?.open(), []);
  return (
    <Dropdown
      ref={dropdown}
      mode="modal"
      data={choices.map((choice) => ({ label: choice.label, pick: () => onChange(choice.value) }))}
      labelField="label"
      valueField="label"
      value={choices.find((choice) => choice.value === value)?.label}
      onChange={(entry: Entry) => entry.pick()}
      onBlur={onClose}
      accessibilityLabel={`${label} choices`}
      flatListProps={{
        role: 'radiogroup',
        accessibilityLabel: label,
        ListHeaderComponent: (
          <Text variant="overline" tone="neutral" style={styles.title}>
            {label}
          </Text>
        ),
      }}
      renderItem={(entry: Entry, selected = false) => (
        <Row role="radio" aria-checked={selected} style={styles.entry}>
          <Text variant={selected ? 'strong' : 'body'} fill>
            {entry.label}
          </Text>
          {selected && <Icon name="tick" />}
        </Row>
      )}
      renderRightIcon={() => null}
      autoScroll={false}
      inverted={false}
      activeColor={colors.accent.tint}
      backgroundColor={colors.scrim}
      style={styles.trigger}
      containerStyle={styles.list}
    />
  );
}

const useStyles = themed((colors) => ({
  trigger: { position: 'absolute', left: 0, right: 0, bottom: 0, opacity: 0 },
  // At a fixed height, so that the last row is in reach wherever the field is.
  list: {
    position: 'absolute',
    top: 96,
    maxHeight: 440,
    minWidth: 280,
    overflow: 'hidden',
    borderWidth: 0,
    borderRadius: corner.dialog,
    backgroundColor: colors.card,
  },
  title: { padding: space.lg, paddingBottom: space.sm },
  entry: { minHeight: target.main, paddingHorizontal: space.lg, paddingVertical: space.sm },
}));
