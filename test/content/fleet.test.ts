import { chartById, chartsOf, craneOf, fleet } from '../../src/data/fleet';
import { CRANE_TYPES } from '../../src/domain/lift/chart';

test('a chart is found by its id, and an unknown id finds nothing', () => {
  expect(chartById('lbc-full-360')).toMatchObject({ craneType: 'LBC', sample: true });
  expect(chartById('lbc-gone')).toBeUndefined();
});

test('every chart belongs to one crane type', () => {
  expect(CRANE_TYPES.flatMap(chartsOf)).toEqual(fleet.charts);
});

test.each([
  ['TLL', ['jibStowed', 'jibErected']],
  ['TSS', ['jibStowed', 'jibErected']],
  ['LBC', ['jibErected']],
  ['LBT', ['jibErected']],
])('the %s crane lists the common deductions and %j', (type, jibs) => {
  const weighed = craneOf(type).deductions.filter((item) => item.weightLb > 0);
  const common = ['mainBlock', 'ball', 'auxHead', 'slings', 'spreader'];
  expect(weighed.map((item) => item.key)).toEqual([...common, ...jibs]);
});
