import type { Day } from '../calendar';
import { evaluateWind, type WindResult } from '../field/wind';
import type { LoadChart } from '../lift/chart';
import { rateLoad, type LiftInput, type LoadRating } from '../lift/evaluateLift';
import { liftFinding, NO_NET_CAPACITY } from '../lift/liftWording';
import { lb } from '../numbers/format';
import { worstOf, type Finding } from '../verdict';

export type Decision = 'go' | 'no_go';
export type PlanWind = { windMph: number | null; sailAreaSqFt: number | null };

/** Everything that a summary shows, so that a plan reads the same after its chart is revised. */
export type PlanContent = LiftInput &
  PlanWind &
  Pick<LoadChart, 'craneType' | 'configuration' | 'support'> &
  Pick<LoadRating, 'grossLb' | 'netLb' | 'percent' | 'critical'> & {
    title: string;
    liftDate: Day;
    rowRadiusFt: number;
    decision: Decision;
    notes: string;
  };

export type LiftPlan = PlanContent & { id: string; createdAt: number; updatedAt: number };

type WindExposure = Partial<Pick<PlanContent, 'netLb' | 'loadLb'>> & { boomLengthFt: number };

export function windOnLift(lift: PlanWind & WindExposure): WindResult | null {
  const { windMph, netLb = null } = lift;
  return windMph === null ? null : evaluateWind({ ...lift, windMph, ratedLb: netLb });
}

export function forcingReasons(rating: LoadRating | null, wind: WindResult | null): string[] {
  const reasons = [];
  if (rating?.verdict === 'red') {
    const overload = `The load is ${lb(-rating.spareLb)} over net capacity`;
    reasons.push(rating.percent === null ? NO_NET_CAPACITY : overload);
  }
  if (wind?.finding?.verdict === 'red') reasons.push(wind.finding.detail ?? wind.finding.title);
  return reasons;
}

export function assessPlan(plan: PlanContent) {
  const rating = rateLoad(plan.grossLb, plan);
  const wind = windOnLift({ ...plan, netLb: rating.netLb });
  return { rating, wind, noGoReasons: forcingReasons(rating, wind) };
}

export const withDecisionEnforced = <Plan extends PlanContent>(plan: Plan): Plan =>
  assessPlan(plan).noGoReasons.length > 0 ? { ...plan, decision: 'no_go' } : plan;

/** A reading with no sail area keeps the plan's own: dropping it could hide a red. */
export const withWindApplied = (plan: LiftPlan, wind: PlanWind, now: number): LiftPlan => ({
  ...plan,
  windMph: wind.windMph,
  sailAreaSqFt: wind.sailAreaSqFt ?? plan.sailAreaSqFt,
  updatedAt: now,
});

export const DECISION_FINDINGS: Record<Decision, Finding> = {
  go: { verdict: 'green', title: 'GO', detail: 'Chosen by the planner' },
  no_go: { verdict: 'red', title: 'NO-GO', detail: 'The planner has not chosen Go' },
};

export function decisionFinding(plan: PlanContent): Finding {
  const finding = DECISION_FINDINGS[plan.decision];
  return { ...finding, detail: assessPlan(plan).noGoReasons.join('. ') || finding.detail };
}

/** The chart's own verdict, except that it is never green when the wind is not. */
export const liftInWindFinding = (rating: LoadRating, wind: WindResult | null) =>
  worstOf(liftFinding(rating), rating.verdict === 'green' ? wind?.finding : null);

const MAX_NOTE_LINES = 15;

/** Notes of very many short lines run together, or the shared image would be yards long. */
export const notesForOnePage = (notes: string) =>
  notes.split('\n').length > MAX_NOTE_LINES ? notes.replace(/\s*\n\s*/g, ' · ') : notes;
