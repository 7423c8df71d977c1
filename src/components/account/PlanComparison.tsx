import { View } from 'react-native';
import { FREE_ANSWERS_A_DAY } from '../../domain/access/dailyLimit';
import { space } from '../../theme/metrics';
import { PINNED_TEXT_SCALE, TextScaleLimit, themed } from '../../theme/themed';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

type Offer = string | boolean;

const OFFERS: [feature: string, free: Offer, pro: Offer][] = [
  ['Questions and drills', `${FREE_ANSWERS_A_DAY} a day`, 'Unlimited'],
  ['Calculator verdicts', '2 charts', 'All charts'],
  ['Mock exams', false, true],
  ['Lift plans', false, true],
  ['Wind, pad, rope and checklist tools', false, true],
  ['Rigging tables and flashcards', false, true],
];

function OfferCell({ offer, pro }: { offer: Offer; pro?: boolean }) {
  const styles = useStyles();
  const spoken = offer === true ? 'Included' : offer || 'Not included';
  return (
    <View
      role="cell"
      collapsable={false}
      aria-label={`${pro ? 'Pro' : 'Free'}: ${spoken}`}
      style={[styles.offer, pro && styles.pro]}
    >
      {offer === true ? (
        <Icon name="tick" />
      ) : (
        <Text variant="label" tone={pro ? 'accent' : 'neutral'} centered>
          {offer || '–'}
        </Text>
      )}
    </View>
  );
}

export function PlanComparison({ price, trialOpen }: { price: string | null; trialOpen: boolean }) {
  const styles = useStyles();
  const offers: typeof OFFERS = [
    ...OFFERS,
    ['Price, paid once', 'Free', price ?? 'Set by the store'],
  ];
  return (
    <>
      <TextScaleLimit value={PINNED_TEXT_SCALE}>
        <Card look="table" role="table" aria-label="Free and Pro">
          <View aria-hidden style={styles.row}>
            <View style={styles.feature} />
            <View style={styles.offer}>
              <Text variant="heading">Free</Text>
            </View>
            <View style={[styles.offer, styles.pro, styles.proHeading]}>
              <Text variant="heading" tone="accent" onSolid>
                Pro
              </Text>
            </View>
          </View>
          {offers.map(([feature, free, pro]) => (
            <View key={feature} accessible role="row" style={[styles.row, styles.ruled]}>
              <View role="rowheader" style={styles.feature}>
                <Text variant="label">{feature}</Text>
              </View>
              <OfferCell offer={free} />
              <OfferCell offer={pro} pro />
            </View>
          ))}
        </Card>
      </TextScaleLimit>
      {trialOpen && (
        <Text tone="neutral">
          The trial opens all of Pro for 3 days and never charges you. Then Pro locks again unless
          you buy it. Your records stay.
        </Text>
      )}
    </>
  );
}

const useStyles = themed((colors) => ({
  row: { flexDirection: 'row', minHeight: 44 },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  feature: { flex: 1, justifyContent: 'center', paddingLeft: space.md, paddingVertical: space.xs },
  offer: { width: '24%', alignItems: 'center', justifyContent: 'center' },
  pro: { width: '30%', backgroundColor: colors.accent.tint },
  proHeading: { backgroundColor: colors.accent.solid },
}));
