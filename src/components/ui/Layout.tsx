import { Children, useContext, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { space } from '../../theme/metrics';
import { TextScaleLimit } from '../../theme/themed';

type Props = ViewProps & { gap?: keyof typeof space; fill?: boolean };

export function Stack({ gap = 'md', fill, style, ...rest }: Props) {
  return <View {...rest} style={[fill && styles.fill, { gap: space[gap] }, style]} />;
}

export function Row({ gap = 'sm', fill, wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return (
    <View
      {...rest}
      style={[styles.row, fill && styles.fill, wrap && styles.wrap, { gap: space[gap] }, style]}
    />
  );
}

/** Equal columns that stack when the screen is too narrow, or the text too large, for them. */
export function Columns({ minWidth = 130, children }: PropsWithChildren<{ minWidth?: number }>) {
  const textScale = Math.min(useWindowDimensions().fontScale, useContext(TextScaleLimit));
  const column = [styles.column, { flexBasis: minWidth * textScale }];
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) => child && <View style={column}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: space.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
