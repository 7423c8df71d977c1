import { formatDay } from '../../domain/calendar';
import { ft, lb, percent } from '../../domain/numbers/format';
import { assessPlan, type LiftPlan } from '../../domain/plans/liftPlan';
import { LinkCard } from '../ui/LinkCard';
import { PlanTags } from './PlanTags';

export function PlanCard({ plan, onPress }: { plan: LiftPlan; onPress(): void }) {
  const share = plan.percent === null ? 'no capacity' : percent(plan.percent);
  return (
    <LinkCard
      title={plan.title}
      detail={`${formatDay(plan.liftDate)}\n${lb(plan.loadLb)} at ${ft(plan.radiusFt)} · ${share}`}
      onPress={onPress}
    >
      <PlanTags decision={plan.decision} rating={assessPlan(plan).rating} />
    </LinkCard>
  );
}
