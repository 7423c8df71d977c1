import type { PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { corner, space } from '../../theme/metrics';
import { themed } from '../../theme/themed';
import { Stack } from './Layout';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

type Look = { look?: 'outlined' | 'panel' | 'tinted' | 'solid' | 'table' };

export function Card({ look = 'outlined', style, ...rest }: ViewProps & Look) {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, styles[look], style]} />;
}

export function TapCard({ look = 'outlined', style, ...rest }: TapProps & Look) {
  const styles = useStyles();
  return <Tap {...rest} style={[styles.card, styles[look], style]} />;
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Stack style={useStyles().section}>
      <Text variant="overline" tone="neutral" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}

const useStyles = themed((colors) => ({
  card: { padding: space.lg, gap: space.md, borderRadius: corner.card },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  panel: { backgroundColor: colors.panel },
  tinted: { backgroundColor: colors.accent.tint },
  solid: { backgroundColor: colors.accent.solid },
  table: { padding: 0, gap: 0, overflow: 'hidden', borderWidth: 1, borderColor: colors.line },
  section: { marginTop: space.sm },
}));
