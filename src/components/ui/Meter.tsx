import { View } from 'react-native';
import { corner } from '../../theme/metrics';
import { themed } from '../../theme/themed';
import { Row, Stack } from './Layout';
import { Text } from './Text';

export function Bar({ percent, label }: { percent: number; label: string }) {
  const styles = useStyles();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.filled, { width: `${percent}%` }]} />
    </View>
  );
}

export function Meter({
  label,
  value,
  percent,
}: {
  label: string;
  value: string;
  percent: number;
}) {
  return (
    <Stack gap="xs" accessible>
      <Row wrap gap="xs" style={useStyles().caption}>
        <Text variant="label">{label}</Text>
        <Text variant="small" tone="neutral" figures>
          {value}
        </Text>
      </Row>
      <Bar percent={percent} label={label} />
    </Stack>
  );
}

const useStyles = themed((colors) => ({
  caption: { justifyContent: 'space-between' },
  track: { height: 6, borderRadius: corner.round, backgroundColor: colors.line },
  filled: { height: 6, borderRadius: corner.round, backgroundColor: colors.accent.ink },
}));
