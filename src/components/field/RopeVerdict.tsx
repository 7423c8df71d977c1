import { ROPE_FINDINGS, type RopeJudgement } from '../../domain/field/rope';
import { Card } from '../ui/Card';
import { Points } from '../ui/Points';
import { Text } from '../ui/Text';
import { VerdictBanner } from '../ui/VerdictBanner';

export function RopeBanner({ result, triggeredCriteria: [first, ...others] }: RopeJudgement) {
  const more = others.length > 0 ? `, and ${others.length} more` : '';
  const finding = ROPE_FINDINGS[result];
  return <VerdictBanner finding={first ? { ...finding, detail: first + more } : finding} />;
}

export function RopeCriteria({ result, triggeredCriteria }: RopeJudgement) {
  const { verdict, detail } = ROPE_FINDINGS[result];
  if (triggeredCriteria.length === 0) return null;
  return (
    <Card>
      <Text variant="heading">{detail}</Text>
      <Points icon={verdict} tone={verdict} items={triggeredCriteria} />
    </Card>
  );
}
