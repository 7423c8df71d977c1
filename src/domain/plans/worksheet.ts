import { WIND_FIELDS } from '../field/wind';
import { rateLoad } from '../lift/evaluateLift';
import { readLift } from '../lift/liftDraft';
import { liftFinding, lookupText, whyNoVerdict } from '../lift/liftWording';
import { firstError, readFields } from '../numbers/readFields';
import { textError } from '../text';
import { CHECK_FIELDS, worstOf } from '../verdict';
import { forcingReasons, windOnLift, withDecisionEnforced, type PlanContent } from './liftPlan';
import { PLAN_NOTES, PLAN_TITLE, PLAN_WIND_FIELDS, type PlanDraft } from './planDraft';

function readWind(draft: PlanDraft) {
  // A sail area is no use without a speed.
  const windMph = draft.sailAreaSqFt.trim() ? WIND_FIELDS.windMph : PLAN_WIND_FIELDS.windMph;
  return readFields({ ...PLAN_WIND_FIELDS, windMph } as typeof PLAN_WIND_FIELDS, draft);
}

function liftFiguresOf(draft: PlanDraft, { rated }: ReturnType<typeof readLift>) {
  if (!rated) return null;
  const { craneType, configuration, support } = draft.lift.chart;
  const { grossLb, netLb, percent, critical, row } = rated.result;
  const rating = { grossLb, netLb, percent, critical, rowRadiusFt: row.radiusFt };
  return { ...rated.input, ...rating, craneType, configuration, support };
}

/** Everything the worksheet shows. An untouched saved plan keeps the figures it was saved with. */
export function readWorksheet(draft: PlanDraft, untouched: PlanContent | null) {
  const lift = readLift(draft.lift);
  const air = readWind(draft);
  const figures = untouched ?? liftFiguresOf(draft, lift);
  const rating = figures && rateLoad(figures.grossLb, figures);
  const wind =
    air.values && windOnLift({ boomLengthFt: draft.lift.boomLengthFt, ...figures, ...air.values });
  const errors = {
    title: textError(draft.title, PLAN_TITLE),
    ...air.errors,
    notes: textError(draft.notes, PLAN_NOTES),
  };
  const noLift = whyNoVerdict(draft.lift, lift);
  const problem = firstError(errors) ?? (figures ? undefined : (firstError(lift.errors) ?? noLift));
  const { title, notes, liftDate, decision } = draft;
  const words = { title: title.trim(), notes: notes.trim(), liftDate, decision };

  let banner = rating ? worstOf(liftFinding(rating), wind?.finding) : noLift;
  // Unreadable wind may be hiding a red.
  if (!air.values) banner = CHECK_FIELDS;

  return {
    lift,
    wind,
    errors,
    problem,
    banner,
    rating: air.values && rating,
    noGoReasons: forcingReasons(rating, wind),
    sum: figures &&
      rating && {
        rating,
        weights: figures,
        lookup: lookupText(figures.radiusFt, figures.rowRadiusFt),
      },
    content:
      figures && air.values && !problem
        ? withDecisionEnforced({ ...figures, ...air.values, ...words })
        : null,
  };
}

/** Run after every edit, so that a forced no-go stays until the user picks Go again. */
export const withForcedDecision = (draft: PlanDraft): PlanDraft =>
  draft.decision === 'go' && readWorksheet(draft, null).noGoReasons.length > 0
    ? { ...draft, decision: 'no_go' }
    : draft;
