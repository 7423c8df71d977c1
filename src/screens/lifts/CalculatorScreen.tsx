import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { UnlockButton } from '../../components/account/UnlockButton';
import { ChartPanel } from '../../components/chart/ChartPanel';
import { SideView } from '../../components/crane/SideView';
import { Screen } from '../../components/frame/Screen';
import { CapacityRows } from '../../components/lift/CapacityRows';
import { LiftFields } from '../../components/lift/LiftFields';
import { LiftLimits } from '../../components/lift/LiftLimits';
import { LiftSum } from '../../components/lift/LiftSum';
import { NEW_RECORD } from '../../components/records/NewRecordButton';
import { Button } from '../../components/ui/Button';
import { Card, Section } from '../../components/ui/Card';
import { Disclaimer } from '../../components/ui/Notice';
import { VerdictBanner } from '../../components/ui/VerdictBanner';
import { startingChart } from '../../data/startingChart';
import { verdictFeature } from '../../domain/access/locks';
import { netCapacity } from '../../domain/lift/evaluateLift';
import { figuresOf, liftDraftOf, readLift, type LiftFigures } from '../../domain/lift/liftDraft';
import { liftFinding, lookupText, whyNoVerdict } from '../../domain/lift/liftWording';
import { useLocked } from '../../store/entitlement';

export function CalculatorScreen({ route }: StaticScreenProps<LiftFigures | undefined>) {
  const navigation = useNavigation();
  const figures = route.params ?? {};
  const [draft, setDraft] = useState(() => liftDraftOf(startingChart(figures), figures));
  const { chart, boomLengthFt } = draft;
  const locked = useLocked(verdictFeature(chart));

  const reading = readLift(draft);
  const { lookup } = reading;
  const rated = locked ? null : reading.rated;
  const deductions = locked ? null : reading.deductions;
  const working = lookup ? lookupText(lookup.radiusFt, lookup.row.radiusFt) : '';
  const noVerdict =
    locked && !reading.outsideChart
      ? 'Verdicts on this chart need Pro'
      : whyNoVerdict(draft, reading);

  const footer = (
    <>
      <VerdictBanner finding={rated ? liftFinding(rated.result) : noVerdict} />
      {locked ? (
        <UnlockButton feature={verdictFeature(chart)} />
      ) : (
        <Button
          label="Save as lift plan"
          disabled={!rated}
          onPress={() => navigation.navigate('Plan', { id: NEW_RECORD, ...figuresOf(draft) })}
        />
      )}
    </>
  );

  return (
    <Screen title="Load chart calculator" footer={footer}>
      <LiftFields draft={draft} reading={reading} onEdit={setDraft} />
      {rated && <LiftSum rating={rated.result} weights={rated.input} lookup={working} />}
      {lookup && !rated && (
        <Card>
          <CapacityRows grossLb={lookup.row.grossLb} lookup={working} deductions={deductions} />
        </Card>
      )}
      <Disclaimer />
      {lookup && deductions && (
        <LiftLimits
          chart={chart}
          netLb={netCapacity(lookup.row.grossLb, deductions)}
          lift={rated?.input}
        />
      )}
      {reading.boomListed && (
        <SideView
          craneType={chart.craneType}
          support={chart.support}
          boomLengthFt={boomLengthFt}
          radiusFt={lookup?.radiusFt ?? null}
        />
      )}
      <Section title="Load chart">
        <ChartPanel chart={chart} marked={lookup?.row ?? null} />
      </Section>
    </Screen>
  );
}
