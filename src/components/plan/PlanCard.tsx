import { formatDay } from '../../domain/calendar';
import { ft, lb, percent } from '../../domain/numbers/format';
import { DECISION_FINDINGS, type LiftPlan } from '../../domain/plans/liftPlan';
import { Row } from '../ui/Layout';
import { LinkCard } from '../ui/LinkCard';
import { VerdictTag } from '../ui/Tag';

export function PlanTags({ decision, critical }: Pick<LiftPlan, 'decision' | 'critical'>) {
  return (
    <Row wrap>
      <VerdictTag {...DECISION_FINDINGS[decision]} />
      {critical && <VerdictTag verdict="yellow" title="CRITICAL" />}
    </Row>
  );
}

export function PlanCard({ plan, onPress }: { plan: LiftPlan; onPress(): void }) {
  const share = plan.percent === null ? 'no capacity' : percent(plan.percent);
  return (
    <LinkCard
      title={plan.title}
      detail={`${formatDay(plan.liftDate)}\n${lb(plan.loadLb)} at ${ft(plan.radiusFt)} · ${share}`}
      onPress={onPress}
    >
      <PlanTags {...plan} />
    </LinkCard>
  );
}
