import { useDeferredValue, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { boomLengthsOf, radiiOf, type ChartRow, type LoadChart } from '../../domain/lift/chart';
import { ft } from '../../domain/numbers/format';
import { space } from '../../theme/metrics';
import { TextScaleLimit, themed } from '../../theme/themed';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ChartLine } from './ChartLine';
import { CHART_TEXT_SCALE, useChartSizes } from './useChartSizes';

// Half a row shows, so that it is plain that the table scrolls.
const ROWS_IN_VIEW = 5.5;

type Props = { chart: LoadChart; marked: ChartRow | null };

/** Scrolls both ways under its pinned boom lengths and radii. */
export function ChartTable({ chart, marked }: Props) {
  const styles = useStyles();
  const booms = boomLengthsOf(chart);
  const radii = radiiOf(chart);
  const { radiusWidth, cellWidth, rowHeight, columnsInView } = useChartSizes(booms.length);
  // The rows out of sight follow the first paint.
  const complete = useDeferredValue(true, false) || marked !== null;
  const drawn = complete ? radii : radii.slice(0, Math.ceil(ROWS_IN_VIEW));

  const header = useRef<ScrollView>(null);
  const down = useRef<ScrollView>(null);
  const across = useRef<ScrollView>(null);
  const x = marked && Math.max(0, booms.indexOf(marked.boomLengthFt) - 1) * cellWidth;
  const y = marked && Math.max(0, radii.indexOf(marked.radiusFt) - 2) * rowHeight;
  useEffect(() => {
    if (x === null || y === null) return;
    down.current?.scrollTo({ y, animated: false });
    across.current?.scrollTo({ x, animated: false });
  }, [x, y]);

  const radiusCell = [styles.radius, { width: radiusWidth, height: rowHeight }];
  return (
    <TextScaleLimit value={CHART_TEXT_SCALE}>
      <Card look="table">
        <View style={[styles.line, styles.header]}>
          <Text variant="caption" tone="accent" style={[styles.centered, { width: radiusWidth }]}>
            Radius
          </Text>
          <ScrollView
            ref={header}
            horizontal
            scrollEnabled={false}
            showsHorizontalScrollIndicator={false}
          >
            {booms.map((boom) => (
              <Text
                key={boom}
                variant="label"
                tone="accent"
                style={[styles.centered, { width: cellWidth }]}
              >
                {`${ft(boom)}\nboom`}
              </Text>
            ))}
          </ScrollView>
        </View>
        <ScrollView
          ref={down}
          nestedScrollEnabled
          style={{ height: ROWS_IN_VIEW * rowHeight }}
          contentContainerStyle={styles.line}
        >
          <View style={styles.radii}>
            {drawn.map((radius) => (
              <Text key={radius} variant="label" tone="accent" style={radiusCell}>
                {ft(radius)}
              </Text>
            ))}
          </View>
          <ScrollView
            ref={across}
            horizontal
            tabIndex={0}
            bounces={false}
            snapToInterval={cellWidth}
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) =>
              header.current?.scrollTo({ x: nativeEvent.contentOffset.x, animated: false })
            }
          >
            <View role="table" aria-label="Load chart">
              {drawn.map((radius) => (
                <ChartLine
                  key={radius}
                  chart={chart}
                  radiusFt={radius}
                  marked={marked?.radiusFt === radius ? marked : null}
                  cellWidth={cellWidth}
                  height={rowHeight}
                />
              ))}
            </View>
          </ScrollView>
        </ScrollView>
        <Text variant="caption" tone="neutral" style={styles.legend}>
          Gross lb, boom angle · swipe for more ↓{columnsInView < booms.length && ' →'}
        </Text>
      </Card>
    </TextScaleLimit>
  );
}

const useStyles = themed((colors) => ({
  line: { flexDirection: 'row' },
  header: { alignItems: 'center', paddingVertical: space.xs, backgroundColor: colors.accent.tint },
  centered: { flexShrink: 0, textAlign: 'center' },
  radii: { backgroundColor: colors.accent.tint },
  radius: {
    paddingTop: space.xs,
    textAlign: 'center',
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  legend: { padding: space.xs, textAlign: 'center', backgroundColor: colors.panel },
}));
