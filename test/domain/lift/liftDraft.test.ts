import { chartById, craneOf, fleet } from '../../../src/data/fleet';
import { boomLengthsOf } from '../../../src/domain/lift/chart';
import {
  liftDraftOf,
  readLift,
  withChart,
  withEquipmentToggled,
  withText,
} from '../../../src/domain/lift/liftDraft';

const start = liftDraftOf(chartById('tll-full-360'), {
  boomLengthFt: 65,
  radiusFt: 45,
  loadLb: 12000,
});
const item = (key, type = 'TLL') => craneOf(type).deductions.find((each) => each.key === key);
const tapped = (...keys) =>
  keys.reduce((draft, key) => withEquipmentToggled(draft, item(key)), start);
const moved = (draft, chart) => withChart(draft, chart, craneOf(chart.craneType));

test('blank deductions count as 0', () => {
  expect(readLift(start).rated.result.netLb).toBe(20000);
});

test.each(['loadLb', 'hookBlockLb', 'riggingLb', 'jibLb'])(
  'a refused %s leaves gross capacity but no verdict',
  (field) => {
    expect(readLift(withText(start, field, '12,5'))).toMatchObject({
      rated: null,
      lookup: { row: { grossLb: 20000 } },
    });
  },
);

test('outside the chart there is neither capacity nor verdict', () => {
  expect(readLift(withText(start, 'radiusFt', '56'))).toMatchObject({
    outsideChart: true,
    lookup: null,
    rated: null,
  });
});

const pounds = (draft) => readLift(draft).deductions;

test('table entries add up in their field, and come off again', () => {
  expect(pounds(tapped('mainBlock', 'ball')).hookBlockLb).toBe(
    item('mainBlock').weightLb + item('ball').weightLb,
  );
  expect(tapped('mainBlock', 'mainBlock').hookBlockLb).toBe('');
});

test('a table entry adds to a typed figure, and never replaces one', () => {
  const toggle = (draft) => withEquipmentToggled(draft, item('slings'));
  const added = toggle(withText(start, 'riggingLb', '6000.1 lb'));
  expect(pounds(added).riggingLb).toBe(6000.1 + item('slings').weightLb);
  expect(pounds(toggle(added)).riggingLb).toBe(6000.1);
  expect(toggle(withText(start, 'riggingLb', '3 tons')).riggingLb).toBe('3 tons');
});

test('a jib is stowed or erected, never both', () => {
  expect(pounds(tapped('jibStowed', 'jibErected')).jibLb).toBe(item('jibErected').weightLb);
});

test('on another crane, table entries take its weights and no deduction is dropped', () => {
  const draft = withText(tapped('mainBlock', 'slings', 'jibStowed'), 'riggingLb', '333');
  expect(pounds(moved(draft, chartById('lbc-full-360')))).toEqual({
    hookBlockLb: item('mainBlock', 'LBC').weightLb,
    riggingLb: 333,
    jibLb: item('jibStowed').weightLb,
  });
});

test('no change of chart changes the boom, or rates one that the chart does not list', () => {
  for (const boomLengthFt of new Set(fleet.charts.flatMap(boomLengthsOf))) {
    for (const chart of fleet.charts) {
      const after = moved({ ...start, boomLengthFt }, chart);
      expect(after.boomLengthFt).toBe(boomLengthFt);
      if (!boomLengthsOf(chart).includes(boomLengthFt))
        expect(readLift(after)).toMatchObject({ boomListed: false, lookup: null, rated: null });
    }
  }
});
