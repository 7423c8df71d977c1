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

test('table entries add up in their field, and come off again', () => {
  expect(Number(tapped('mainBlock', 'ball').hookBlockLb)).toBe(
    item('mainBlock').weightLb + item('ball').weightLb,
  );
  expect(tapped('mainBlock', 'mainBlock').hookBlockLb).toBe('');
});

test('a jib is stowed or erected, never both', () => {
  expect(Number(tapped('jibStowed', 'jibErected').jibLb)).toBe(item('jibErected').weightLb);
});

test('on another crane, table entries take its weights and typed figures stay', () => {
  const draft = withText(tapped('mainBlock', 'slings', 'jibStowed'), 'riggingLb', '333');
  expect(moved(draft, chartById('lbc-full-360'))).toMatchObject({
    hookBlockLb: String(item('mainBlock', 'LBC').weightLb),
    riggingLb: '333',
    jibLb: '',
  });
});

test('every change of chart lands on one of its own boom lengths', () => {
  for (const boomLengthFt of new Set(fleet.charts.flatMap(boomLengthsOf))) {
    for (const chart of fleet.charts) {
      const listed = boomLengthsOf(chart);
      const after = moved({ ...start, boomLengthFt }, chart).boomLengthFt;
      expect(listed.includes(boomLengthFt) ? [boomLengthFt] : listed).toContain(after);
    }
  }
});
