import { StyleSheet } from 'react-native';
import type { IconName } from '../../theme/icons';
import type { Tone } from '../../theme/palette';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

/** A list, numbered unless it is given an icon. */
export function Points({ items, icon, tone }: { items: string[]; icon?: IconName; tone?: Tone }) {
  return (
    <Stack role="list" gap="sm">
      {items.map((item, index) => (
        <Row role="listitem" key={index} style={styles.point}>
          {icon ? (
            <Icon name={icon} tone={tone} />
          ) : (
            <Text variant="strong" tone="accent" figures>
              {index + 1}.
            </Text>
          )}
          <Text fill>{item}</Text>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ point: { alignItems: 'flex-start' } });
