import { readFields, textsOf, type FieldRules, type Texts } from '../numbers/readFields';
import { textError, type TextRule } from '../text';
import { judgeRope, type RopeCondition, type RopeInspection } from './rope';

export const ROPE_ID: TextRule = { label: 'Rope ID', maxLength: 80, required: true };

export const ROPE_SIZE_FIELDS = {
  diameterIn: { label: 'Diameter', unit: 'in', max: 6, aboveZero: true },
} satisfies FieldRules;

export const ROPE_WEAR_FIELDS = {
  brokenPerLay: { label: 'Broken wires in one lay', unit: 'count', max: 999 },
  brokenPerStrand: { label: 'Broken wires in one strand', unit: 'count', max: 999 },
  diameterLossPct: { label: 'Diameter loss', unit: 'percent', max: 100 },
} satisfies FieldRules;

type RopeTexts = Texts<typeof ROPE_SIZE_FIELDS & typeof ROPE_WEAR_FIELDS>;
export type RopeDraft = Omit<RopeCondition, keyof RopeTexts> & RopeTexts & { ropeId: string };

const SOUND_ROPE: RopeCondition = {
  ropeType: 'running',
  brokenPerLay: 0,
  brokenPerStrand: 0,
  corrosion: 'none',
  kink: false,
  birdcage: false,
  diameterLossPct: 0,
  otherDamage: [],
};

export function ropeDraftOf(saved: RopeInspection | null): RopeDraft {
  const { ropeType, corrosion, kink, birdcage, otherDamage, ...wear } = saved ?? SOUND_ROPE;
  return {
    ropeId: saved?.ropeId ?? '',
    ropeType,
    corrosion,
    kink,
    birdcage,
    otherDamage,
    ...textsOf(ROPE_SIZE_FIELDS, saved ?? {}),
    ...textsOf(ROPE_WEAR_FIELDS, wear),
  };
}

export function readRope(draft: RopeDraft) {
  const size = readFields(ROPE_SIZE_FIELDS, draft);
  const wear = readFields(ROPE_WEAR_FIELDS, draft);
  const errors = { ...size.errors, ...wear.errors, ropeId: textError(draft.ropeId, ROPE_ID) };
  const condition = wear.values && { ...draft, ...wear.values };
  const judged = condition && judgeRope(condition);
  // Damage fails a rope of any size, so a fail does not wait for the diameter. A pass does.
  const failsUnmeasured = judged?.result === 'fail' && !draft.diameterIn.trim();
  return {
    errors,
    judgement: size.values || failsUnmeasured ? judged : null,
    inspection:
      condition && judged && size.values && !errors.ropeId
        ? { ...condition, ...size.values, ...judged, ropeId: draft.ropeId.trim() }
        : null,
  };
}
