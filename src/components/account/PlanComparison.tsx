import { FREE_ANSWERS_A_DAY } from '../../domain/access/dailyLimit';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Points } from '../ui/Points';
import { Text } from '../ui/Text';

const PRO = [
  'Unlimited questions and drills',
  'Timed mock exams',
  'Verdicts on every chart',
  'Lift plans and all field tools',
  'Every table, and flashcards',
];

const FREE = [
  `${FREE_ANSWERS_A_DAY} questions a day, with progress`,
  'Verdicts on two sample charts',
  'Hand signals and sling angles',
];

export function PlanComparison({ price, trialOpen }: { price: string | null; trialOpen: boolean }) {
  return (
    <>
      {trialOpen && (
        <Text variant="small" tone="neutral">
          The trial opens all of Pro for 3 days and never charges you. Then Pro locks again unless
          you buy it. Your records stay.
        </Text>
      )}
      <Card look="tinted">
        <Row>
          <Text variant="heading" fill>
            Pro
          </Text>
          <Text variant="strong" tone="accent">
            {price ? `${price} once` : 'One payment'}
          </Text>
        </Row>
        <Points icon="tick" items={PRO} />
      </Card>
      <Card>
        <Text variant="heading">Free</Text>
        <Points icon="tick" tone="neutral" items={FREE} />
      </Card>
    </>
  );
}
