import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { IconName } from '../../theme/icons';
import { space } from '../../theme/metrics';
import { TapCard } from './Card';
import { Icon, IconTile } from './Icon';
import { Row, Stack } from './Layout';
import { Tag } from './Tag';
import { Text } from './Text';

type LinkCardProps = PropsWithChildren<{
  title: string;
  detail: string;
  onPress(): void;
  icon?: IconName;
  locked?: boolean;
}>;

/** Opens another screen. Its children are tags, shown under the detail. */
export function LinkCard({ title, detail, onPress, icon, locked, children }: LinkCardProps) {
  const { width, fontScale } = useWindowDimensions();
  // With large text on a small phone, the words need the icon's room.
  const roomy = width / fontScale > 240;
  return (
    <TapCard onPress={() => onPress()} style={styles.link}>
      {icon && roomy && <IconTile name={icon} />}
      <Stack fill style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="small" tone="neutral">
          {detail}
        </Text>
        {children && (
          <Row wrap style={styles.tags}>
            {children}
          </Row>
        )}
      </Stack>
      {locked ? <Tag icon="lock" label="Pro" /> : <Icon name="forward" tone="neutral" size={20} />}
    </TapCard>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  words: { gap: 0 },
  tags: { marginTop: space.sm },
});
