import { craneOf } from '../../data/fleet';
import { formatDay } from '../../domain/calendar';
import { lookupText } from '../../domain/lift/liftWording';
import { formatMeasure } from '../../domain/numbers/format';
import {
  assessPlan,
  decisionFinding,
  liftInWindFinding,
  type PlanContent,
} from '../../domain/plans/liftPlan';
import { EXAM_NAMES } from '../../domain/questions/names';
import { SideView } from '../crane/SideView';
import { LiftSum } from '../lift/LiftSum';
import { WindEffect } from '../lift/WindEffect';
import { Card, Section } from '../ui/Card';
import { FigureRow } from '../ui/Figures';
import { Columns, Stack } from '../ui/Layout';
import { Disclaimer, Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { VerdictBanner } from '../ui/VerdictBanner';

/** The plan as a document: one column on a phone, two on the shared page. */
export function PlanSummary({ plan }: { plan: PlanContent }) {
  const { rating, wind } = assessPlan(plan);
  return (
    <>
      <Stack gap="xs">
        <Text variant="title">{plan.title}</Text>
        <Text tone="neutral">{formatDay(plan.liftDate)}</Text>
      </Stack>
      <VerdictBanner finding={decisionFinding(plan)} />
      <Columns minWidth={300}>
        <Stack gap="sm">
          <Card>
            <Stack gap="xs">
              <Text variant="strong">{craneOf(plan.craneType).name}</Text>
              <Text tone="neutral">{`${EXAM_NAMES[plan.craneType]}\n${plan.configuration}`}</Text>
            </Stack>
          </Card>
          <SideView {...plan} height={200} />
          <Card>
            {plan.windMph === null ? (
              <Text variant="strong">Wind not checked</Text>
            ) : (
              <FigureRow label="Wind speed" value={formatMeasure(plan.windMph, 'mph')} />
            )}
            {plan.sailAreaSqFt !== null && (
              <FigureRow label="Sail area" value={formatMeasure(plan.sailAreaSqFt, 'sqft')} />
            )}
            {wind && <WindEffect wind={wind} />}
            {wind?.finding && <Notice tone={wind.finding.verdict} text={wind.finding.title} />}
          </Card>
        </Stack>
        <Stack gap="sm">
          <VerdictBanner finding={liftInWindFinding(rating, wind)} />
          <LiftSum
            rating={rating}
            weights={plan}
            lookup={lookupText(plan.radiusFt, plan.rowRadiusFt)}
          />
        </Stack>
      </Columns>
      {plan.notes !== '' && (
        <Section title="Notes">
          <Text variant="small">{plan.notes}</Text>
        </Section>
      )}
      <Disclaimer />
    </>
  );
}
