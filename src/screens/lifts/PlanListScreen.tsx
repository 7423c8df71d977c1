import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Toast from 'react-native-toast-message';
import { Screen } from '../../components/frame/Screen';
import { PlanCard } from '../../components/plan/PlanCard';
import { NEW_RECORD, NewRecordButton } from '../../components/records/NewRecordButton';
import { RecordList } from '../../components/records/RecordList';
import { Placeholder } from '../../components/ui/Placeholder';
import { newestPlans, savePlan } from '../../db/liftPlans';
import { readFields, textsOf } from '../../domain/numbers/readFields';
import { withWindApplied, type LiftPlan } from '../../domain/plans/liftPlan';
import { PLAN_WIND_FIELDS, type WindFigures } from '../../domain/plans/planDraft';
import { useAction } from '../../hooks/useAction';
import { useLocked } from '../../store/entitlement';
import { useServices } from '../../store/services';

/** Opened with a wind reading, it asks which plan the reading is for. */
export function PlanListScreen({ route }: StaticScreenProps<WindFigures | undefined>) {
  const navigation = useNavigation();
  const { database } = useServices();
  const locked = useLocked('liftPlans');
  const action = useAction();
  const reading = readFields(PLAN_WIND_FIELDS, textsOf(PLAN_WIND_FIELDS, route.params)).values;
  const wind = locked || reading?.windMph === null ? null : reading;

  async function open(plan: LiftPlan) {
    if (!wind) return navigation.navigate('Plan', { id: plan.id });
    await database.write((sql) => savePlan(sql, withWindApplied(plan, wind, Date.now())));
    Toast.show({ text1: 'Wind applied' });
    navigation.dispatch(StackActions.replace('Plan', { id: plan.id }));
  }

  function create() {
    const params = { id: NEW_RECORD, ...route.params };
    if (wind) navigation.dispatch(StackActions.replace('Plan', params));
    else navigation.navigate('Plan', params);
  }

  return (
    <Screen
      title={wind ? `Apply ${wind.windMph} mph to which plan?` : 'Lift plans'}
      fixed
      error={action.error}
      footer={<NewRecordButton label="New lift plan" feature="liftPlans" onPress={create} />}
    >
      <RecordList
        newest={newestPlans}
        empty={
          <Placeholder
            icon="plan"
            title="No lift plans yet."
            detail="Start one here, or save one from the load chart calculator."
          />
        }
        renderItem={(plan) => <PlanCard plan={plan} onPress={() => action.run(() => open(plan))} />}
      />
    </Screen>
  );
}
