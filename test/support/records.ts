import sections from '../../src/data/checklistSections.json';
import { chartById } from '../../src/data/fleet';
import bank from '../../src/data/questions.json';
import { addAttempts } from '../../src/db/attempts';
import { finishSession, startRun } from '../../src/db/sessions';
import { newChecklist } from '../../src/domain/field/checklist';
import { readRope, ropeDraftOf } from '../../src/domain/field/ropeDraft';
import { newPlanDraft } from '../../src/domain/plans/planDraft';
import { readWorksheet } from '../../src/domain/plans/worksheet';
import { seededRandom, shuffled } from '../../src/domain/random';
import { attemptOf } from '../../src/domain/sessions/answers';
import { newRun } from '../../src/domain/sessions/session';

export const AWKWARD_TEXT = `O'Neil's "big" lift 🏗️'); DROP TABLE lift_plans;-- \\ %_ 吊装`;

/** On the sample chart's 20,000 lb cell, with a net capacity of 19,200 lb. */
export function samplePlanDraft(figures = {}, rest = {}) {
  const lift = { boomLengthFt: 65, radiusFt: 45, loadLb: 12000, hookBlockLb: 500, riggingLb: 300 };
  const draft = newPlanDraft(chartById('tll-full-360'), { ...lift, ...figures }, '2027-03-10');
  return { ...draft, title: 'Rooftop unit', ...rest };
}

export const samplePlan = (number, figures, rest) => ({
  ...readWorksheet(samplePlanDraft(figures, rest), null).content,
  id: `plan-${number}`,
  createdAt: number,
  updatedAt: number,
});

export const sampleInspection = (number, rest) => ({
  ...readRope({ ...ropeDraftOf(null), ropeId: 'Main hoist', diameterIn: '3/4', ...rest })
    .inspection,
  id: `rope-${number}`,
  inspectedAt: number,
});

export function sampleChecklist(number, note = 'Swing brake drags') {
  const checklist = newChecklist(`checklist-${number}`, sections, number);
  const items = checklist.items.map((item, index) =>
    index === 1 ? { ...item, status: 'defect', note } : { ...item, status: 'ok' },
  );
  return { ...checklist, items, craneLabel: 'Unit 12', completedAt: number + 1 };
}

export function sampleRun(number, { count = 5, kind = 'practice', minutes, at = number } = {}) {
  const random = seededRandom(number);
  const questions = shuffled(random, bank).slice(0, count);
  return newRun({ kind, exam: 'core', questions, minutes }, `session-${number}`, at, random);
}

export function sampleAttempt({ session, items }, index, correct) {
  const { answerIndex, numericAnswer } = items[index].question;
  const miss = correct ? 0 : 1;
  const answer = {
    chosenIndex: answerIndex === null ? null : (answerIndex + miss) % 4,
    numericValue: numericAnswer === null ? null : numericAnswer + miss * 777,
    correct,
  };
  const stamp = {
    id: `${session.id}-${index}`,
    sessionId: session.id,
    answeredAt: session.startedAt + index,
  };
  return attemptOf(items[index], answer, stamp);
}

/** Stores a finished run in which every third answer is wrong. */
export async function storeFinishedRun(sql, run) {
  await startRun(sql, run);
  await addAttempts(
    sql,
    run.items.map((_, index) => sampleAttempt(run, index, index % 3 > 0)),
  );
  await finishSession(sql, run.session, run.session.startedAt + 1000, []);
}
