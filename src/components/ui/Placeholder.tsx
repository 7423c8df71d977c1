import type { PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { IconName } from '../../theme/icons';
import { space } from '../../theme/metrics';
import { usePalette } from '../../theme/themed';
import { IconTile } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

type Props = PropsWithChildren<{ icon: IconName; title: string; detail?: string }>;

/** Stands where content would: what is missing, and what to do next. */
export function Placeholder({ icon, title, detail, children }: Props) {
  return (
    <Stack style={styles.area}>
      <View style={styles.icon}>
        <IconTile name={icon} size={88} />
      </View>
      <Text variant="heading" centered>
        {title}
      </Text>
      {detail && (
        <Text tone="neutral" centered>
          {detail}
        </Text>
      )}
      {children}
    </Stack>
  );
}

export function Loading() {
  const color = usePalette().accent.ink;
  return <ActivityIndicator aria-label="Loading" size="large" color={color} style={styles.area} />;
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, justifyContent: 'center', padding: space.lg },
  icon: { alignSelf: 'center', marginBottom: space.sm },
});
