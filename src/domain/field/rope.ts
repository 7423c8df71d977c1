import type { Finding } from '../verdict';

export type RopeType = 'running' | 'standing';
export type Corrosion = 'none' | 'light' | 'severe';
export type RopeResult = 'pass' | 'marginal' | 'fail';

/** The other removal conditions of 29 CFR 1926.1413. The keys are stored. */
export const OTHER_DAMAGE = {
  brokenStrand: 'Broken strand',
  distortion: 'Crushing, unstranding or core protrusion',
  heat: 'Heat, arc or power line contact',
  endConnection: 'Damaged end connection, or 2 broken wires at one on standing rope',
  rotationResistant: 'Rotation-resistant rope: 2 broken wires in 6 diameters, or 4 in 30',
};
export type OtherDamage = keyof typeof OTHER_DAMAGE;

export type RopeCondition = {
  ropeType: RopeType;
  brokenPerLay: number;
  brokenPerStrand: number;
  corrosion: Corrosion;
  kink: boolean;
  birdcage: boolean;
  diameterLossPct: number;
  otherDamage: OtherDamage[];
};

export type RopeJudgement = { result: RopeResult; triggeredCriteria: string[] };

export type RopeInspection = RopeCondition &
  RopeJudgement & { id: string; ropeId: string; diameterIn: number; inspectedAt: number };

export const ROPE_FINDINGS: Record<RopeResult, Finding> = {
  pass: { verdict: 'green', title: 'PASS', detail: 'No removal criterion met' },
  marginal: { verdict: 'yellow', title: 'MARGINAL', detail: 'Have a competent person check it' },
  fail: { verdict: 'red', title: 'FAIL', detail: 'Remove from service' },
};

const BREAKS_IN_ONE_LAY: Record<RopeType, number> = { running: 6, standing: 3 };

const thoseMet = (criteria: [met: boolean, text: string][]) =>
  criteria.filter(([met]) => met).map(([, text]) => text);

export function judgeRope(rope: RopeCondition): RopeJudgement {
  // Wires broken in one strand are in that lay too.
  const breaks = Math.max(rope.brokenPerLay, rope.brokenPerStrand);
  const limit = BREAKS_IN_ONE_LAY[rope.ropeType];
  const failures = [
    ...thoseMet([
      [breaks >= limit, `${limit} or more broken wires in one lay`],
      [
        rope.ropeType === 'running' && rope.brokenPerStrand >= 3,
        '3 or more broken wires in one strand in one lay',
      ],
      [rope.corrosion === 'severe', 'Severe corrosion'],
      [rope.kink, 'Kink'],
      [rope.birdcage, 'Bird-cage'],
      [rope.diameterLossPct > 5, 'More than 5% diameter loss'],
    ]),
    ...rope.otherDamage.map((damage) => OTHER_DAMAGE[damage]),
  ];
  if (failures.length > 0) return { result: 'fail', triggeredCriteria: failures };

  const warnings = thoseMet([
    [breaks > 0, 'Broken wires, below the removal count'],
    [rope.corrosion === 'light', 'Light corrosion'],
    [rope.diameterLossPct >= 3, '3 to 5% diameter loss'],
  ]);
  return { result: warnings.length > 0 ? 'marginal' : 'pass', triggeredCriteria: warnings };
}
