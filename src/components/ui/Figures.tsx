import { View } from 'react-native';
import { space } from '../../theme/metrics';
import { themed } from '../../theme/themed';
import { Card } from './Card';
import { Text } from './Text';

type Figure = { label: string; value: string };

/** One line of a sum. A total stands under a rule; an aside is a smaller, second figure. */
export function FigureRow({ label, value, kind }: Figure & { kind?: 'total' | 'aside' }) {
  const styles = useStyles();
  const aside = kind === 'aside';
  return (
    <View accessible style={[styles.row, kind === 'total' && styles.total]}>
      <Text
        variant={kind ? LABEL_VARIANTS[kind] : 'body'}
        tone={kind === 'total' ? undefined : 'neutral'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        variant={aside ? 'small' : 'strong'}
        tone={aside ? 'neutral' : undefined}
        figures
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const LABEL_VARIANTS = { total: 'strong', aside: 'small' } as const;

export function FigureTile({ label, value }: Figure) {
  return (
    <Card accessible look="panel" style={useStyles().tile}>
      <Text variant="title" figures centered>
        {value}
      </Text>
      <Text variant="small" tone="neutral" centered>
        {label}
      </Text>
    </Card>
  );
}

const useStyles = themed((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: space.md },
  label: { flexGrow: 1, flexBasis: '50%' },
  total: { borderTopWidth: 1, borderColor: colors.line, paddingTop: space.sm },
  value: { maxWidth: '100%', textAlign: 'right' },
  tile: { flexGrow: 1, gap: 0, paddingHorizontal: space.xs, paddingVertical: space.md },
}));
