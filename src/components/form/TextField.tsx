import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { space } from '../../theme/metrics';
import { TextScaleLimit, themed, usePalette } from '../../theme/themed';
import { typography } from '../../theme/typography';
import { KeepInSight } from '../frame/RevealingScroll';
import { Text } from '../ui/Text';
import { Field, useFieldStyles, type FieldProps } from './Field';

/** True once the user has tried to save: fields left blank then show their errors too. */
export const FormSubmitted = createContext(false);

type Props = FieldProps &
  Pick<TextInputProps, 'multiline' | 'inputMode' | 'placeholder' | 'autoCorrect'> & {
    value: string;
    onChange(text: string): void;
    onSubmit?(): void;
    suffix?: string;
  };

export function TextField({ label, hint, error, onChange, onSubmit, suffix, ...input }: Props) {
  const styles = useStyles();
  const { box, focused, invalid } = useFieldStyles();
  const field = useRef<View>(null);
  const keepInSight = useContext(KeepInSight);
  const [hasFocus, setHasFocus] = useState(false);
  const [edited, setEdited] = useState(false);
  const shownError = useContext(FormSubmitted) || edited || input.value ? error : undefined;

  // An error that appears under the field has to be in sight too.
  useEffect(() => {
    if (!hasFocus) return;
    keepInSight(field.current);
    return () => keepInSight(null);
  }, [hasFocus, keepInSight, shownError]);

  return (
    <Field ref={field} label={label} hint={hint} error={shownError}>
      <View style={[box, hasFocus && focused, shownError && invalid]}>
        <TextInput
          {...input}
          aria-label={label}
          accessibilityHint={shownError ?? hint}
          maxFontSizeMultiplier={useContext(TextScaleLimit)}
          placeholderTextColor={usePalette().neutral.ink}
          onChangeText={(text) => {
            setEdited(true);
            onChange(text);
          }}
          returnKeyType={input.multiline ? undefined : 'done'}
          onSubmitEditing={onSubmit}
          onFocus={() => setHasFocus(true)}
          onBlur={() => setHasFocus(false)}
          style={[styles.input, input.multiline && styles.lines]}
        />
        {suffix ? (
          <Text variant="small" tone="neutral">
            {suffix}
          </Text>
        ) : null}
      </View>
    </Field>
  );
}

const useStyles = themed((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: space.md,
    // No line height: iOS sets a single line off center with one.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  lines: { minHeight: 96, maxHeight: 160, textAlignVertical: 'top' },
}));
