import * as fc from 'fast-check';
import { fleet } from '../../src/data/fleet';
import { findChecklist, saveChecklist } from '../../src/db/checklists';
import { findPlan, newestPlans, removePlan, savePlan } from '../../src/db/liftPlans';
import { migrate } from '../../src/db/migrations';
import { findInspection, saveInspection } from '../../src/db/ropeInspections';
import { newPlanDraft } from '../../src/domain/plans/planDraft';
import { readWorksheet } from '../../src/domain/plans/worksheet';
import { AWKWARD_TEXT, sampleChecklist, sampleInspection, samplePlan } from '../support/records';
import { openTestSql } from '../support/testSql';

let sql;
beforeEach(async () => {
  sql = await openTestSql();
  await migrate(sql);
});

test.each([
  [
    'plan',
    savePlan,
    findPlan,
    samplePlan(1, { jibLb: 30000 }, { title: AWKWARD_TEXT, notes: '007' }),
  ],
  [
    'inspection',
    saveInspection,
    findInspection,
    sampleInspection(1, { ropeId: AWKWARD_TEXT, kink: true }),
  ],
  ['checklist', saveChecklist, findChecklist, sampleChecklist(1, AWKWARD_TEXT)],
])('a %s with quotes, emoji and SQL comes back unchanged', async (_kind, save, find, record) => {
  await save(sql, record);
  expect(await find(sql, record.id)).toEqual(record);
});

test('plans list newest first, and an edit neither moves nor doubles one', async () => {
  for (const number of [2, 1, 4, 3]) await savePlan(sql, samplePlan(number));
  await savePlan(sql, { ...samplePlan(2), updatedAt: 99 });
  await removePlan(sql, 'plan-3');
  expect((await newestPlans(sql, 9)).map(({ id }) => id)).toEqual(['plan-4', 'plan-2', 'plan-1']);
});

test.each(fleet.charts)(
  'no red plan on $id can be stored as Go, and every other can',
  async (chart) => {
    const lifts = fc.constantFrom(...chart.rows).chain((row) =>
      fc.record({
        row: fc.constant(row),
        loadLb: fc.nat(row.grossLb + 500),
        hookBlockLb: fc.nat(2000),
        windMph: fc.nat(40),
        sailAreaSqFt: fc.nat(900),
      }),
    );
    const property = fc.asyncProperty(lifts, async ({ row, ...lift }) => {
      const draft = { ...newPlanDraft(chart, { ...row, ...lift }, '2027-03-10'), title: 'Lift' };
      await savePlan(sql, {
        ...samplePlan(1),
        ...readWorksheet(draft, null).content,
        decision: 'go',
      });
      const left =
        row.grossLb - lift.hookBlockLb - 0.00256 * lift.windMph ** 2 * 1.2 * lift.sailAreaSqFt;
      const red = lift.windMph > 30 || left <= 0 || lift.loadLb > left;
      expect((await findPlan(sql, 'plan-1')).decision).toBe(red ? 'no_go' : 'go');
    });
    await fc.assert(property, { numRuns: 100 });
  },
);
