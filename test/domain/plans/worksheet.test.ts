import {
  decisionFinding,
  liftInWindFinding,
  notesForOnePage,
  withWindApplied,
} from '../../../src/domain/plans/liftPlan';
import { readWorksheet, withForcedDecision } from '../../../src/domain/plans/worksheet';
import { samplePlan, samplePlanDraft } from '../../support/records';

const read = (figures, rest) =>
  readWorksheet(samplePlanDraft(figures, { decision: 'go', ...rest }), null);

test('a new plan starts at no-go', () => {
  expect(samplePlan(1).decision).toBe('no_go');
});

test('a critical lift can still be Go', () => {
  expect(read({ loadLb: 15360 }).content).toMatchObject({
    percent: 80,
    critical: true,
    decision: 'go',
  });
});

test.each([
  [{ loadLb: 19201 }, 'The load is 1 lb over net capacity'],
  [{ jibLb: 19200 }, 'Deductions exceed capacity'],
  [{ windMph: 30.01 }, 'Wind is above 30 mph'],
  [{ loadLb: 19000, windMph: 25, sailAreaSqFt: 400 }, 'Wind leaves 18,432 lb, less than the load'],
])('%j forces no-go, with a red banner', (figures, reason) => {
  const { content, noGoReasons, banner } = read(figures);
  expect(noGoReasons).toEqual([reason]);
  expect(banner.verdict).toBe('red');
  expect(decisionFinding(content)).toMatchObject({ title: 'NO-GO', detail: reason });
});

test('wind that leaves exactly the load forces nothing', () => {
  expect(read({ loadLb: 18432, windMph: 25, sailAreaSqFt: 400 }).content.decision).toBe('go');
});

test('a low wind that brings a green lift near its reduced capacity is yellow', () => {
  const { banner, rating, wind, content } = read({
    loadLb: 14000,
    windMph: 20,
    sailAreaSqFt: 4000,
  });
  expect(banner).toMatchObject({ verdict: 'yellow', detail: '98.01% of reduced capacity' });
  expect(liftInWindFinding(rating, wind)).toEqual(banner);
  expect(content.decision).toBe('go');
  const near = (loadLb) => read({ loadLb, windMph: 20, sailAreaSqFt: 4000 }).banner.verdict;
  expect([10713.59, 10713.6].map(near)).toEqual(['green', 'yellow']);
});

test('a forced no-go outlasts its cause', () => {
  const forced = withForcedDecision(
    samplePlanDraft({ windMph: 35, loadLb: '' }, { decision: 'go' }),
  );
  expect(withForcedDecision({ ...forced, windMph: '5' }).decision).toBe('no_go');
});

test.each([
  [{}, { title: '  ' }, 'Title is required'],
  [{}, { title: 'x'.repeat(81) }, 'At most 80 characters; this has 81'],
  [{}, { notes: 'x'.repeat(1001) }, 'At most 1000 characters; this has 1001'],
  [{ radiusFt: 56 }, {}, 'Radius outside chart — no capacity.'],
  [{ loadLb: '' }, {}, 'Load is required'],
  [{ sailAreaSqFt: 100 }, {}, 'Wind speed is required'],
  [{ windMph: 201 }, {}, 'At most 200 mph'],
])('case %# cannot be saved or shared', (figures, rest, problem) => {
  expect(read(figures, rest)).toMatchObject({ content: null, problem });
});

test('the longest title and notes fit, counting an emoji as one character', () => {
  expect(read({}, { title: '🚧'.repeat(80), notes: 'x'.repeat(1000) }).problem).toBeUndefined();
});

test('unreadable wind shows no green', () => {
  expect(read({ windMph: '50 knots' }).banner).toBe('No verdict: check the fields');
});

test('a saved plan keeps its figures after its chart is revised, until it is edited', () => {
  const saved = { ...samplePlan(1), grossLb: 24800, netLb: 24000, percent: 50 };
  expect(readWorksheet(samplePlanDraft(), saved).sum.rating.percent).toBe(50);
  expect(readWorksheet(samplePlanDraft(), null).sum.rating.percent).toBe(62.5);
});

test('applying a speed alone keeps the sail area', () => {
  const plan = samplePlan(1, { windMph: 5, sailAreaSqFt: 400 });
  expect(withWindApplied(plan, { windMph: 25, sailAreaSqFt: null }, 9)).toMatchObject({
    windMph: 25,
    sailAreaSqFt: 400,
    updatedAt: 9,
  });
});

test('only notes of very many lines are run together', () => {
  expect(notesForOnePage('a\nb')).toBe('a\nb');
  expect(notesForOnePage(Array(16).fill('a').join('\n'))).toBe(Array(16).fill('a').join(' · '));
});
