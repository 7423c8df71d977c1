import { Text, View } from 'react-native';
import type { ChartRow, LoadChart } from '../../domain/lift/chart';
import { formatNumber } from '../../domain/numbers/format';
import { themed } from '../../theme/themed';
import { typography } from '../../theme/typography';

export const CELL = { width: 80, height: 48 };

type Props = {
  chart: LoadChart;
  booms: number[];
  radiusFt: number;
  marked: ChartRow | null;
  scale: number;
};

/** One radius across every boom length. Cells are bare text, as a chart has a hundred of them. */
export function ChartLine({ chart, booms, radiusFt, marked, scale }: Props) {
  const styles = useStyles();
  const cell = [styles.cell, { width: CELL.width * scale }];
  const limit = Math.max(1, scale);
  return (
    <View role="row" style={[styles.line, { height: CELL.height * scale }]}>
      {booms.map((boom) => {
        const row = chart.rows.find(
          (each) => each.boomLengthFt === boom && each.radiusFt === radiusFt,
        );
        const rating = row && formatNumber(row.grossLb) + (row.limit === 'strength' ? '*' : '');
        const isMarked = row === marked;
        const spoken = row ? `${rating} lb, ${row.boomAngleDeg}°` : 'blank';
        return (
          <Text
            key={boom}
            role="cell"
            aria-label={`${boom} ft boom, ${radiusFt} ft radius: ${spoken}${isMarked ? ', marked' : ''}`}
            maxFontSizeMultiplier={limit}
            style={isMarked ? [cell, styles.marked] : cell}
          >
            {rating}
            {row && (
              <Text maxFontSizeMultiplier={limit} style={[styles.angle, isMarked && styles.marked]}>
                {`\n${row.boomAngleDeg}°`}
              </Text>
            )}
          </Text>
        );
      })}
    </View>
  );
}

const useStyles = themed((colors) => ({
  line: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.line },
  cell: {
    ...typography.label,
    flexGrow: 1,
    paddingTop: 4,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
    color: colors.text,
  },
  angle: { ...typography.small, fontSize: typography.caption.fontSize, color: colors.neutral.ink },
  marked: { backgroundColor: colors.accent.solid, color: colors.accent.onSolid },
}));
