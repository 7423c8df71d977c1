import { View } from 'react-native';
import { space } from '../../theme/metrics';
import { PINNED_TEXT_SCALE, TextScaleLimit, themed } from '../../theme/themed';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

type Props = { label: string; headings: string[]; rows: string[][] };

export function FigureTable({ label, headings, rows }: Props) {
  const styles = useStyles();
  const align = (column: number) => column > 0 && styles.right;
  return (
    <TextScaleLimit value={PINNED_TEXT_SCALE}>
      <Card look="table" role="table" aria-label={label}>
        <View role="row" style={[styles.row, styles.headings]}>
          {headings.map((heading, column) => (
            <Text
              key={column}
              role="columnheader"
              variant="caption"
              tone="accent"
              fill
              style={align(column)}
            >
              {heading}
            </Text>
          ))}
        </View>
        {rows.map((row) => (
          <View key={row[0]} accessible role="row" style={styles.row}>
            {row.map((cell, column) => (
              <Text
                key={column}
                role="cell"
                variant={column === 0 ? 'strong' : 'body'}
                figures={column > 0}
                fill
                style={align(column)}
              >
                {cell}
              </Text>
            ))}
          </View>
        ))}
      </Card>
    </TextScaleLimit>
  );
}

const useStyles = themed((colors) => ({
  row: {
    flexDirection: 'row',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  headings: { alignItems: 'flex-end', borderTopWidth: 0, backgroundColor: colors.accent.tint },
  right: { textAlign: 'right' },
}));
