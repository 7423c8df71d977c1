import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

export type TapProps = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

/** Whatever can be tapped. A button unless given another role. */
export function Tap({ style, ...rest }: TapProps) {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] } });
