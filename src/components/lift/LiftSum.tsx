import { StyleSheet, View } from 'react-native';
import {
  CRITICAL_PERCENT,
  type LiftWeights,
  type LoadRating,
} from '../../domain/lift/evaluateLift';
import { grossMethodWarning, marginText } from '../../domain/lift/liftWording';
import { lb, percent } from '../../domain/numbers/format';
import { Card } from '../ui/Card';
import { FigureRow } from '../ui/Figures';
import { Row, Stack } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { VerdictTag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { CapacityRows } from './CapacityRows';
import { Gauge } from './Gauge';

type Props = { rating: LoadRating; weights: LiftWeights; lookup: string };

/** From the chart cell to the percent, line by line. */
export function LiftSum({ rating, weights, lookup }: Props) {
  const warning = rating.critical
    ? `CRITICAL LIFT: above ${CRITICAL_PERCENT}% of net capacity`
    : grossMethodWarning(rating);
  return (
    <Card>
      <Row wrap style={styles.headline}>
        {rating.percent !== null && (
          <View accessible>
            <Text variant="display" tone={rating.verdict} figures>
              {percent(rating.percent)}
            </Text>
            <Text variant="small" tone="neutral">
              of net capacity
            </Text>
          </View>
        )}
        <VerdictTag verdict={rating.verdict} title={marginText(rating)} />
      </Row>
      <Gauge percent={rating.percent} verdict={rating.verdict} />
      {warning && <Notice tone={rating.verdict === 'red' ? 'red' : 'yellow'} text={warning} />}
      <Stack gap="sm">
        <CapacityRows grossLb={rating.grossLb} lookup={lookup} deductions={weights} />
        <FigureRow label="Load" value={lb(weights.loadLb)} />
        <FigureRow
          kind="aside"
          label="(Load + deductions) ÷ gross"
          value={percent(rating.percentOfGross)}
        />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ headline: { justifyContent: 'space-between' } });
