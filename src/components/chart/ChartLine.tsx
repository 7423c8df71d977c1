import { Text, View } from 'react-native';
import { boomLengthsOf, type ChartRow, type LoadChart } from '../../domain/lift/chart';
import { formatNumber } from '../../domain/numbers/format';
import { space } from '../../theme/metrics';
import { themed } from '../../theme/themed';
import { lineHeightWithin, typography } from '../../theme/typography';
import { CHART_TEXT_SCALE } from './useChartSizes';

type Props = {
  chart: LoadChart;
  radiusFt: number;
  marked: ChartRow | null;
  cellWidth: number;
  height: number;
};

/** One radius across every boom length. Cells are bare text, as a chart has a hundred of them. */
export function ChartLine({ chart, radiusFt, marked, cellWidth, height }: Props) {
  const styles = useStyles();
  const lineHeight = lineHeightWithin(CHART_TEXT_SCALE, 'label');
  const rows = chart.rows.filter((row) => row.radiusFt === radiusFt);
  return (
    <View role="row" style={[styles.line, { height }]}>
      {boomLengthsOf(chart).map((boom) => {
        const row = rows.find(({ boomLengthFt }) => boomLengthFt === boom);
        const rating = row && formatNumber(row.grossLb) + (row.limit === 'strength' ? '*' : '');
        const angle = row && `${row.boomAngleDeg.toFixed(1)}°`;
        const mark = row === marked && styles.marked;
        const spoken = row ? `${rating} lb, ${angle}${mark ? ', marked' : ''}` : 'blank';
        return (
          <Text
            key={boom}
            role="cell"
            aria-label={`${boom} ft boom at ${radiusFt} ft: ${spoken}`}
            maxFontSizeMultiplier={CHART_TEXT_SCALE}
            style={[styles.cell, lineHeight, mark, { width: cellWidth }]}
          >
            {rating}
            {angle && <Text style={[styles.angle, lineHeight, mark]}>{`\n${angle}`}</Text>}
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
    paddingTop: space.xs,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
    color: colors.text,
  },
  angle: { ...typography.small, fontSize: typography.caption.fontSize, color: colors.neutral.ink },
  marked: { backgroundColor: colors.accent.solid, color: colors.accent.onSolid },
}));
