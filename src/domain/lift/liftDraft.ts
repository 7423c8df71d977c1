import { sum } from '../numbers/exact';
import { formatNumber } from '../numbers/format';
import {
  MAX_LENGTH_FT,
  MAX_LOAD_LB,
  readFields,
  textsOf,
  type FieldRules,
  type Texts,
} from '../numbers/readFields';
import { toggled } from '../lists';
import {
  boomLengthsOf,
  governingRow,
  type Crane,
  type CraneDeduction,
  type DeductionKind,
  type LoadChart,
} from './chart';
import { evaluateLift, type LiftInput } from './evaluateLift';

export const RADIUS_FIELDS = {
  radiusFt: { label: 'Radius', unit: 'ft', max: MAX_LENGTH_FT },
} satisfies FieldRules;

export const LOAD_FIELDS = {
  loadLb: { label: 'Load', unit: 'lb', max: MAX_LOAD_LB },
} satisfies FieldRules;

export const DEDUCTION_FIELDS = {
  hookBlockLb: { label: 'Hook block', unit: 'lb', max: MAX_LOAD_LB, blank: 0 },
  riggingLb: { label: 'Rigging', unit: 'lb', max: MAX_LOAD_LB, blank: 0 },
  jibLb: { label: 'Jib', unit: 'lb', max: MAX_LOAD_LB, blank: 0 },
} satisfies FieldRules;

const LIFT_FIELDS = { ...RADIUS_FIELDS, ...LOAD_FIELDS, ...DEDUCTION_FIELDS };

/** A lift as it stands in the form. */
export type LiftDraft = Texts<typeof LIFT_FIELDS> & {
  chart: LoadChart;
  /** The user's choice, even on a chart that does not list it. There is then no verdict. */
  boomLengthFt: number;
  /** The entries of the crane's deduction table that have been added into the fields. */
  equipment: CraneDeduction[];
};

/** Figures to start a draft from. They may come from an address, so none is trusted. */
export type LiftFigures = Partial<Record<keyof LiftInput, string | number | null>>;

export const liftDraftOf = (chart: LoadChart, figures: LiftFigures): LiftDraft => ({
  ...textsOf(LIFT_FIELDS, figures),
  chart,
  boomLengthFt: Number(figures.boomLengthFt ?? boomLengthsOf(chart)[0]),
  equipment: [],
});

export const figuresOf = (draft: LiftDraft): LiftFigures => ({
  ...textsOf(LIFT_FIELDS, draft),
  chartId: draft.chart.id,
  boomLengthFt: draft.boomLengthFt,
});

export const withText = (draft: LiftDraft, field: keyof typeof LIFT_FIELDS, text: string) => ({
  ...draft,
  [field]: text,
  equipment: draft.equipment.some(({ kind }) => kind === field)
    ? draft.equipment.filter(({ kind }) => kind !== field)
    : draft.equipment,
});

/** Table entries take the new crane's weights. One that it lacks stays in its field, as if typed. */
export function withChart(draft: LiftDraft, chart: LoadChart, crane: Crane): LiftDraft {
  const among = (items: CraneDeduction[]) => (item: CraneDeduction) =>
    items.some(({ key }) => key === item.key);
  return withEquipment(
    { ...draft, chart, equipment: draft.equipment.filter(among(crane.deductions)) },
    crane.deductions.filter(among(draft.equipment)),
  );
}

export function withEquipmentToggled(draft: LiftDraft, item: CraneDeduction): LiftDraft {
  if (poundsIn(draft, item.kind) === undefined) return draft;
  // A jib is either stowed or erected.
  const compatible = draft.equipment.filter(
    (other) => other === item || item.kind !== 'jibLb' || other.kind !== 'jibLb',
  );
  return withEquipment(draft, toggled(compatible, item));
}

const poundsIn = (draft: LiftDraft, kind: DeductionKind) =>
  readFields({ pounds: DEDUCTION_FIELDS[kind] }, { pounds: draft[kind] }).values?.pounds;

// Entries add to what a field holds. Replacing it would let more gear make a lift lighter.
function withEquipment(draft: LiftDraft, equipment: CraneDeduction[]): LiftDraft {
  const next = { ...draft, equipment };
  for (const { kind } of [...draft.equipment, ...equipment]) {
    const weightOf = (items: CraneDeduction[]) =>
      sum(items.filter((item) => item.kind === kind).map((item) => item.weightLb));
    const pounds = (poundsIn(draft, kind) ?? 0) - weightOf(draft.equipment) + weightOf(equipment);
    next[kind] = pounds > 0 ? formatNumber(pounds) : '';
  }
  return next;
}

export type LiftReading = ReturnType<typeof readLift>;

export function readLift(draft: LiftDraft) {
  const { chart, boomLengthFt } = draft;
  const { values, errors } = readFields(LIFT_FIELDS, draft);
  const radiusFt = readFields(RADIUS_FIELDS, draft).values?.radiusFt ?? null;
  const row = radiusFt === null ? null : governingRow(chart, boomLengthFt, radiusFt);
  const boomListed = boomLengthsOf(chart).includes(boomLengthFt);
  const input = values && { ...values, chartId: chart.id, boomLengthFt };
  const result = input && evaluateLift(chart, input);
  return {
    errors,
    boomListed,
    outsideChart: boomListed && radiusFt !== null && row === null,
    /** Known as soon as the radius is, before there is a load. */
    lookup: radiusFt !== null && row ? { radiusFt, row } : null,
    deductions: readFields(DEDUCTION_FIELDS, draft).values,
    rated: input && result ? { input, result } : null,
  };
}
