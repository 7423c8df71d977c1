import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH, space } from '../../theme/metrics';

export const CHART_TEXT_SCALE = 1.5;

const NARROWEST_CELL = 74;
const GUTTERS_AND_BORDERS = 2 * (space.lg + 1);

/** Only whole columns are shown: a rating with its last digit cut off would be misread. */
export function useChartSizes(columns: number) {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale, CHART_TEXT_SCALE);
  const radiusWidth = 56 * scale;
  const room = Math.min(width, COLUMN_WIDTH) - GUTTERS_AND_BORDERS - radiusWidth;
  const columnsInView = Math.max(1, Math.min(columns, Math.floor(room / (NARROWEST_CELL * scale))));
  return { radiusWidth, columnsInView, cellWidth: room / columnsInView, rowHeight: 48 * scale };
}
