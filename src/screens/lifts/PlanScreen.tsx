import type { StaticScreenProps } from '@react-navigation/native';
import { PlanSummary } from '../../components/plan/PlanSummary';
import { ShareButton } from '../../components/plan/ShareButton';
import { EditingLocked } from '../../components/records/EditingLocked';
import { OpenRecord } from '../../components/records/OpenRecord';
import { RecordScreen } from '../../components/records/RecordScreen';
import { chartById } from '../../data/fleet';
import { findPlan, removePlan } from '../../db/liftPlans';
import { boomLengthsOf } from '../../domain/lift/chart';
import type { LiftPlan } from '../../domain/plans/liftPlan';
import { useAction } from '../../hooks/useAction';
import { PlanWorksheet, type PlanParams } from './PlanWorksheet';

function SavedPlan({ saved }: { saved: LiftPlan }) {
  const action = useAction();
  return (
    <RecordScreen
      title="Lift plan"
      action={action}
      remove={(sql) => removePlan(sql, saved.id)}
      footer={<ShareButton plan={saved} action={action} />}
    >
      <PlanSummary plan={saved} />
      <EditingLocked feature="liftPlans" />
    </RecordScreen>
  );
}

// A plan on a chart that a later release withdrew can still be read and shared.
function chartStillExists({ chartId, boomLengthFt }: LiftPlan) {
  const chart = chartById(chartId);
  return chart !== undefined && boomLengthsOf(chart).includes(boomLengthFt);
}

export function PlanScreen({ route }: StaticScreenProps<PlanParams>) {
  return (
    <OpenRecord
      title="Lift plan"
      id={route.params.id}
      feature="liftPlans"
      find={findPlan}
      isEditable={chartStillExists}
      Form={PlanWorksheet}
      ReadOnly={SavedPlan}
    />
  );
}
