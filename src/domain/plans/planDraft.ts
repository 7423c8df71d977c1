import type { Day } from '../calendar';
import { WIND_FIELDS } from '../field/wind';
import type { LoadChart } from '../lift/chart';
import { figuresOf, liftDraftOf, type LiftDraft, type LiftFigures } from '../lift/liftDraft';
import { textsOf, type FieldRules, type Texts } from '../numbers/readFields';
import type { TextRule } from '../text';
import type { PlanContent, PlanWind } from './liftPlan';

export const PLAN_TITLE: TextRule = { label: 'Title', maxLength: 80, required: true };
export const PLAN_NOTES: TextRule = { label: 'Notes', maxLength: 1000 };

export const PLAN_WIND_FIELDS = {
  windMph: { ...WIND_FIELDS.windMph, blank: null },
  sailAreaSqFt: WIND_FIELDS.sailAreaSqFt,
} satisfies FieldRules;

export type WindFigures = Partial<Record<keyof PlanWind, string | number | null>>;

export type PlanDraft = Pick<PlanContent, 'title' | 'liftDate' | 'notes' | 'decision'> &
  Texts<typeof PLAN_WIND_FIELDS> & { lift: LiftDraft };

export const newPlanDraft = (
  chart: LoadChart,
  figures: LiftFigures & WindFigures,
  liftDate: Day,
): PlanDraft => ({
  title: '',
  liftDate,
  notes: '',
  decision: 'no_go',
  lift: liftDraftOf(chart, figures),
  ...textsOf(PLAN_WIND_FIELDS, figures),
});

export const savedPlanDraft = (chart: LoadChart, plan: PlanContent): PlanDraft => ({
  ...newPlanDraft(chart, plan, plan.liftDate),
  title: plan.title,
  notes: plan.notes,
  decision: plan.decision,
});

const fingerprint = (draft: PlanDraft) => JSON.stringify({ ...draft, lift: figuresOf(draft.lift) });
export const draftsDiffer = (a: PlanDraft, b: PlanDraft) => fingerprint(a) !== fingerprint(b);
