import { useDeferredValue, useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { boomLengthsOf, radiiOf, type ChartRow, type LoadChart } from '../../domain/lift/chart';
import { ft } from '../../domain/numbers/format';
import { corner } from '../../theme/metrics';
import { TextScaleLimit, themed } from '../../theme/themed';
import { Text } from '../ui/Text';
import { CELL, ChartLine } from './ChartLine';

const MAX_TEXT_SCALE = 1.5;
const RADIUS_WIDTH = 58;
// Half a row shows, so that it is plain that the table scrolls.
const ROWS_IN_VIEW = 5.5;

type Props = { chart: LoadChart; marked: ChartRow | null };

/** Scrolls both ways under its pinned boom lengths and radii. */
export function ChartTable({ chart, marked }: Props) {
  const styles = useStyles();
  const scale = Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
  const booms = boomLengthsOf(chart);
  const radii = radiiOf(chart);
  // The rows out of sight follow the first paint.
  const complete = useDeferredValue<LoadChart | null>(chart, null) === chart || marked !== null;
  const drawn = complete ? radii : radii.slice(0, Math.ceil(ROWS_IN_VIEW));

  const header = useRef<ScrollView>(null);
  const down = useRef<ScrollView>(null);
  const across = useRef<ScrollView>(null);
  const x = marked ? Math.max(0, booms.indexOf(marked.boomLengthFt) - 0.5) * CELL.width * scale : 0;
  const y = marked ? Math.max(0, radii.indexOf(marked.radiusFt) - 2) * CELL.height * scale : 0;
  useEffect(() => {
    if (!marked) return;
    down.current?.scrollTo({ y, animated: false });
    across.current?.scrollTo({ x, animated: false });
  }, [marked, x, y]);

  const radiusSize = { width: RADIUS_WIDTH * scale, height: CELL.height * scale };
  return (
    <TextScaleLimit value={MAX_TEXT_SCALE}>
      <View style={styles.table}>
        <View style={[styles.line, styles.header]}>
          <Text
            variant="caption"
            tone="accent"
            centered
            style={{ width: radiusSize.width, flexShrink: 0 }}
          >
            Radius
          </Text>
          <ScrollView
            ref={header}
            horizontal
            scrollEnabled={false}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.grow}
          >
            {booms.map((boom) => (
              <Text
                key={boom}
                variant="label"
                tone="accent"
                style={[styles.boom, { width: CELL.width * scale }]}
              >
                {ft(boom)}
                {'\n'}
                <Text variant="caption" tone="accent">
                  boom
                </Text>
              </Text>
            ))}
          </ScrollView>
        </View>
        <ScrollView
          ref={down}
          nestedScrollEnabled
          style={{ height: ROWS_IN_VIEW * radiusSize.height }}
          contentContainerStyle={styles.line}
        >
          <View style={styles.radii}>
            {drawn.map((radius) => (
              <Text
                key={radius}
                variant="label"
                tone="accent"
                style={[styles.radius, radiusSize, { paddingTop: 13 * scale }]}
              >
                {ft(radius)}
              </Text>
            ))}
          </View>
          <ScrollView
            ref={across}
            horizontal
            tabIndex={0}
            bounces={false}
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) =>
              header.current?.scrollTo({ x: nativeEvent.contentOffset.x, animated: false })
            }
            contentContainerStyle={styles.grow}
          >
            <View role="table" aria-label="Load chart" style={styles.grow}>
              {drawn.map((radius) => (
                <ChartLine
                  key={radius}
                  chart={chart}
                  booms={booms}
                  radiusFt={radius}
                  marked={marked?.radiusFt === radius ? marked : null}
                  scale={scale}
                />
              ))}
            </View>
          </ScrollView>
        </ScrollView>
      </View>
    </TextScaleLimit>
  );
}

const useStyles = themed((colors) => ({
  table: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: corner.card,
  },
  line: { flexDirection: 'row' },
  grow: { flexGrow: 1 },
  header: { alignItems: 'center', paddingVertical: 4, backgroundColor: colors.accent.tint },
  boom: { flexGrow: 1, textAlign: 'center' },
  radii: { backgroundColor: colors.accent.tint },
  radius: { textAlign: 'center', borderTopWidth: 1, borderColor: colors.line },
}));
