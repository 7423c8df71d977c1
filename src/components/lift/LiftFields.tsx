import { chartsOf, craneOf } from '../../data/fleet';
import { isLocked, verdictFeature } from '../../domain/access/locks';
import {
  boomLengthsOf,
  CRANE_TYPES,
  type CraneType,
  type LoadChart,
} from '../../domain/lift/chart';
import {
  DEDUCTION_FIELDS,
  LOAD_FIELDS,
  RADIUS_FIELDS,
  withChart,
  withEquipmentToggled,
  withText,
  type LiftDraft,
  type LiftReading,
} from '../../domain/lift/liftDraft';
import { radiusRangeText, reevingText } from '../../domain/lift/liftWording';
import { ft } from '../../domain/numbers/format';
import { EXAM_NAMES } from '../../domain/questions/names';
import { useEntitlement } from '../../store/entitlement';
import { NumberFields } from '../form/NumberFields';
import { SelectField } from '../form/SelectField';
import { EquipmentChips } from './EquipmentChips';

const CRANE_CHOICES = CRANE_TYPES.map((value) => ({ value, label: EXAM_NAMES[value] }));
const RADIUS_AND_LOAD = { ...RADIUS_FIELDS, ...LOAD_FIELDS };

type OnEdit = { onEdit(edit: (draft: LiftDraft) => LiftDraft): void };

function CraneFields({
  chart,
  boomLengthFt,
  onEdit,
}: Pick<LiftDraft, 'chart' | 'boomLengthFt'> & OnEdit) {
  const tier = useEntitlement().entitlement.state;
  const chooseChart = (next: LoadChart) =>
    onEdit((draft) => withChart(draft, next, craneOf(next.craneType)));

  function chooseCrane(type: CraneType) {
    const [first] = chartsOf(type);
    if (first && type !== chart.craneType) chooseChart(first);
  }

  return (
    <>
      <SelectField
        label="Crane type"
        choices={CRANE_CHOICES}
        value={chart.craneType}
        onChange={chooseCrane}
      />
      <SelectField
        label="Configuration"
        choices={chartsOf(chart.craneType).map((value) => ({
          value,
          label: value.configuration + (isLocked(verdictFeature(value), tier) ? ' (Pro)' : ''),
        }))}
        value={chart}
        onChange={chooseChart}
      />
      <SelectField
        label="Boom length"
        choices={boomLengthsOf(chart).map((value) => ({ value, label: ft(value) }))}
        value={boomLengthFt}
        error={
          boomLengthsOf(chart).includes(boomLengthFt)
            ? undefined
            : 'Choose a length that this chart lists'
        }
        onChange={(length) => onEdit((draft) => ({ ...draft, boomLengthFt: length }))}
      />
    </>
  );
}

export function LiftFields({
  draft,
  reading,
  onEdit,
}: { draft: LiftDraft; reading: LiftReading } & OnEdit) {
  const { chart, boomLengthFt, equipment } = draft;
  const range = reading.boomListed ? `Chart: ${radiusRangeText(chart, boomLengthFt)}` : undefined;
  const reeving = reading.rated
    ? reevingText(craneOf(chart.craneType), reading.rated.input)
    : undefined;
  const errors = reading.outsideChart ? { ...reading.errors, radiusFt: range } : reading.errors;
  const type = (field: keyof LiftReading['errors'], text: string) =>
    onEdit((current) => withText(current, field, text));
  return (
    <>
      <CraneFields chart={chart} boomLengthFt={boomLengthFt} onEdit={onEdit} />
      <NumberFields
        rules={RADIUS_AND_LOAD}
        texts={draft}
        errors={errors}
        hints={{ radiusFt: range, loadLb: reeving }}
        onChange={type}
      />
      <NumberFields
        rules={DEDUCTION_FIELDS}
        texts={draft}
        errors={errors}
        minWidth={100}
        onChange={type}
      />
      <EquipmentChips
        craneType={chart.craneType}
        chosen={equipment}
        onToggle={(item) => onEdit((current) => withEquipmentToggled(current, item))}
      />
    </>
  );
}
