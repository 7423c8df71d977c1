import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { DateField } from '../../components/form/DateField';
import { NumberFields } from '../../components/form/NumberFields';
import { TextField } from '../../components/form/TextField';
import { ButtonPair } from '../../components/frame/ButtonPair';
import { LiftFields } from '../../components/lift/LiftFields';
import { LiftSum } from '../../components/lift/LiftSum';
import { WindEffect } from '../../components/lift/WindEffect';
import { DecisionField } from '../../components/plan/DecisionField';
import { PlanTags } from '../../components/plan/PlanTags';
import { ShareButton } from '../../components/plan/ShareButton';
import type { RecordFormProps } from '../../components/records/OpenRecord';
import { RecordScreen } from '../../components/records/RecordScreen';
import { Button } from '../../components/ui/Button';
import { Section } from '../../components/ui/Card';
import { Disclaimer, Notice } from '../../components/ui/Notice';
import { VerdictBanner } from '../../components/ui/VerdictBanner';
import { startingChart } from '../../data/startingChart';
import { removePlan, savePlan } from '../../db/liftPlans';
import { GUST_HINT } from '../../domain/field/wind';
import type { LiftFigures } from '../../domain/lift/liftDraft';
import type { LiftPlan, PlanContent } from '../../domain/plans/liftPlan';
import {
  draftsDiffer,
  newPlanDraft,
  PLAN_NOTES,
  PLAN_TITLE,
  PLAN_WIND_FIELDS,
  savedPlanDraft,
  type PlanDraft,
  type WindFigures,
} from '../../domain/plans/planDraft';
import { readWorksheet, withForcedDecision } from '../../domain/plans/worksheet';
import { useFormSave } from '../../hooks/useFormSave';
import { useDays } from '../../store/days';

export type PlanParams = { id: string } & LiftFigures & WindFigures;

export function PlanWorksheet({ id, saved, onSaved }: RecordFormProps<LiftPlan>) {
  const { params } = useRoute<RouteProp<{ Plan: PlanParams }>>();
  const { today } = useDays();
  const [draft, setDraft] = useState(() =>
    saved
      ? savedPlanDraft(startingChart(saved), saved)
      : newPlanDraft(startingChart(params), params, today),
  );
  // Figures brought from another tool are unsaved changes too.
  const [baseline, setBaseline] = useState(() =>
    saved ? draft : newPlanDraft(startingChart({}), {}, today),
  );
  const edit = (change: (current: PlanDraft) => Partial<PlanDraft>) =>
    setDraft((current) => withForcedDecision({ ...current, ...change(current) }));

  const unsaved = draftsDiffer(draft, baseline);
  const sheet = readWorksheet(draft, unsaved ? null : saved);
  const { sum, wind, errors, content } = sheet;
  const form = useFormSave(content, sheet.problem, savePlan);

  function stamped(plan: PlanContent): LiftPlan {
    const now = Date.now();
    return { ...plan, id, createdAt: saved?.createdAt ?? now, updatedAt: now };
  }

  const save = () =>
    form.save(stamped, (plan) => {
      setBaseline(draft);
      onSaved(plan);
    });

  const footer = (
    <>
      <VerdictBanner finding={sheet.banner} />
      <ButtonPair>
        <ShareButton plan={content} action={form.action} onIncomplete={form.refuse} />
        <Button label="Save" onPress={save} />
      </ButtonPair>
    </>
  );

  return (
    <RecordScreen
      title="Lift plan"
      action={form.action}
      refusal={form.refusal}
      unsaved={unsaved}
      remove={saved && ((sql) => removePlan(sql, id))}
      footer={footer}
    >
      <PlanTags decision={draft.decision} rating={sheet.rating} />
      <TextField
        label={PLAN_TITLE.label}
        value={draft.title}
        error={errors.title}
        onChange={(title) => edit(() => ({ title }))}
      />
      <DateField
        label="Date"
        value={draft.liftDate}
        onChange={(liftDate) => edit(() => ({ liftDate }))}
      />
      <Section title="The lift">
        <LiftFields
          draft={draft.lift}
          reading={sheet.lift}
          onEdit={(change) => edit(({ lift }) => ({ lift: change(lift) }))}
        />
        {sum && <LiftSum {...sum} />}
      </Section>
      <Section title="Wind (optional)">
        <NumberFields
          rules={PLAN_WIND_FIELDS}
          texts={draft}
          errors={errors}
          hints={{ windMph: GUST_HINT }}
          onChange={(name, text) => edit(() => ({ [name]: text }))}
        />
        {wind && <WindEffect wind={wind} />}
        {wind?.finding && <Notice tone={wind.finding.verdict} text={wind.finding.title} />}
      </Section>
      <Section title="Go or no-go">
        <DecisionField
          value={draft.decision}
          noGoReasons={sheet.noGoReasons}
          onChange={(decision) => edit(() => ({ decision }))}
        />
        <TextField
          label={PLAN_NOTES.label}
          multiline
          value={draft.notes}
          error={errors.notes}
          onChange={(notes) => edit(() => ({ notes }))}
        />
      </Section>
      <Disclaimer />
    </RecordScreen>
  );
}
