import type { Day } from '../calendar';
import { WIND_FIELDS } from '../field/wind';
import type { LoadChart } from '../lift/chart';
import {
  figuresOf,
  liftDraftOf,
  readLift,
  type LiftDraft,
  type LiftFigures,
} from '../lift/liftDraft';
import { hasErrors, readFields, textsOf, type FieldRules, type Texts } from '../numbers/readFields';
import { textError, type TextRule } from '../text';
import { forcingReasons, windOnLift, type PlanContent, type PlanWind } from './liftPlan';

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

/** Run after every edit, so that a forced no-go stays until the user picks Go again. */
export const withForcedDecision = (draft: PlanDraft): PlanDraft =>
  draft.decision === 'go' && readPlan(draft).noGoReasons.length > 0
    ? { ...draft, decision: 'no_go' }
    : draft;

export function readPlan(draft: PlanDraft) {
  const lift = readLift(draft.lift);
  const rating = lift.rated?.result ?? null;
  // A sail area is no use without a speed.
  const windMph = draft.sailAreaSqFt.trim() ? WIND_FIELDS.windMph : PLAN_WIND_FIELDS.windMph;
  const air = readFields({ ...PLAN_WIND_FIELDS, windMph } as typeof PLAN_WIND_FIELDS, draft);
  const wind =
    air.values &&
    windOnLift({
      ...air.values,
      boomLengthFt: draft.lift.boomLengthFt,
      netLb: rating?.netLb,
      loadLb: lift.rated?.input.loadLb,
    });
  const noGoReasons = forcingReasons(rating, wind);
  const errors = {
    title: textError(draft.title, PLAN_TITLE),
    ...air.errors,
    notes: textError(draft.notes, PLAN_NOTES),
  };

  let content: PlanContent | null = null;
  if (lift.rated && air.values && !hasErrors(errors)) {
    const { craneType, configuration, support, workArea } = draft.lift.chart;
    const { grossLb, netLb, percent, critical, row } = lift.rated.result;
    content = {
      ...lift.rated.input,
      ...air.values,
      ...{ craneType, configuration, support, workArea, grossLb, netLb, percent, critical },
      rowRadiusFt: row.radiusFt,
      title: draft.title.trim(),
      liftDate: draft.liftDate,
      notes: draft.notes.trim(),
      decision: noGoReasons.length > 0 ? 'no_go' : draft.decision,
    };
  }
  return { lift, rating, wind, noGoReasons, errors, content };
}
