import * as fc from 'fast-check';
import { chartById, craneOf, fleet } from '../../../src/data/fleet';
import { columnOf, governingRow } from '../../../src/domain/lift/chart';
import { evaluateLift, partsOfLineFor, rateLoad } from '../../../src/domain/lift/evaluateLift';
import { boomPosition } from '../../../src/domain/lift/geometry';
import { grossMethodWarning, liftFinding } from '../../../src/domain/lift/liftWording';
import { farthestRadius, heaviestGreenLoad } from '../../../src/domain/lift/reach';

const sample = chartById('tll-full-360');
const rate = (loadLb, riggingLb = 300) =>
  rateLoad(20000, { loadLb, hookBlockLb: 500, riggingLb, jibLb: 0 });

test.each([
  [0, 0, 'green', false],
  [10560, 55, 'green', false],
  [12000, 62.5, 'green', false],
  [14399, 74.99, 'green', false],
  [14399.99, 74.99, 'green', false],
  [14400, 75, 'yellow', false],
  [14400.01, 75.01, 'yellow', true],
  [18000, 93.75, 'yellow', true],
  [19200, 100, 'yellow', true],
  [19200.01, 100.01, 'red', true],
  [19201, 100.01, 'red', true],
])('%d lb on a net 19,200 is %d percent and %s', (load, percent, verdict, critical) => {
  expect(rate(load)).toMatchObject({ netLb: 19200, percent, verdict, critical });
});

test.each([
  [14398.8, 301.6],
  [14399.7, 300.4],
])('%d lb with %d lb of rigging is exactly 75 percent', (load, rigging) => {
  expect(rate(load, rigging)).toMatchObject({ percent: 75, verdict: 'yellow', critical: false });
});

test.each([19500, 25000])('%d lb of rigging leaves no capacity, even for no load', (rigging) => {
  expect(rate(0, rigging)).toMatchObject({ percent: null, verdict: 'red', critical: true });
  expect(liftFinding(rate(0, rigging)).detail).toBe('Deductions exceed capacity');
});

test('a load that is not a number is red', () => {
  expect(rate(NaN).verdict).toBe('red');
});

test('the gross method is called out only where it alone passes 75 percent', () => {
  expect(rate(14300)).toMatchObject({ percent: 74.48, percentOfGross: 75.5, critical: false });
  expect(grossMethodWarning(rate(14300))).toMatch(/75.5% of gross. Many sites/);
  expect(grossMethodWarning(rate(14200))).toBeNull();
  expect(grossMethodWarning(rate(15000))).toBeNull();
});

test.each([
  [11.99, undefined],
  [12, 12],
  [20, 20],
  [20.01, 25],
  [55, 55],
  [55.01, undefined],
])('on 65 ft of boom, a radius of %d takes row %s', (radius, row) => {
  expect(governingRow(sample, 65, radius)?.radiusFt).toBe(row);
});

test('an unlisted boom length has no capacity', () => {
  expect(governingRow(sample, 66, 20)).toBeNull();
});

test('parts of line round up', () => {
  expect([0, 13500, 13500.01].map((pounds) => partsOfLineFor(pounds, 13500))).toEqual([1, 1, 2]);
});

test('the heaviest green load is green, and one pound more is not', () => {
  expect([19200, 1, 0, -50].map(heaviestGreenLoad)).toEqual([14399, null, null, null]);
  fc.assert(
    fc.property(fc.nat(1_900_000), (hundredths) => {
      const load = heaviestGreenLoad(rate(0, hundredths / 100).netLb);
      expect([load, load + 1].map((each) => rate(each, hundredths / 100).verdict)).toEqual([
        'green',
        'yellow',
      ]);
    }),
  );
});

describe.each(fleet.charts)('$id', (chart) => {
  const severity = (lift) =>
    ['green', 'yellow', 'red', undefined].indexOf(evaluateLift(chart, lift)?.verdict);
  const upTo = (most) => fc.nat(most * 100).map((hundredths) => hundredths / 100);
  const lifts = fc.constantFrom(...chart.rows).chain(({ boomLengthFt, radiusFt, grossLb }) =>
    fc.record({
      boomLengthFt: fc.constant(boomLengthFt),
      radiusFt: upTo(5).map((beyond) => radiusFt + beyond),
      loadLb: upTo(grossLb),
      hookBlockLb: upTo(1000),
      riggingLb: upTo(500),
      jibLb: upTo(1000),
    }),
  );

  test('more load, deduction or radius never improves the verdict', () => {
    const increases = fc.oneof(
      fc.tuple(fc.constantFrom('loadLb', 'hookBlockLb', 'riggingLb', 'jibLb'), upTo(10000)),
      fc.tuple(fc.constant('radiusFt'), upTo(30)),
    );
    fc.assert(
      fc.property(
        lifts,
        increases,
        (lift, [field, more]) =>
          severity({ ...lift, [field]: lift[field] + more }) >= severity(lift),
      ),
    );
  });

  test('the load is within capacity out to its farthest radius, and nowhere beyond', () => {
    fc.assert(
      fc.property(lifts, (lift) => {
        const farthest = farthestRadius(chart, lift, ['green', 'yellow']) ?? 0;
        return columnOf(chart, lift.boomLengthFt).every(
          ({ radiusFt }) => severity({ ...lift, radiusFt }) < 2 === radiusFt <= farthest,
        );
      }),
    );
  });

  test('the side view stands at the boom angle that the chart lists', () => {
    for (const { boomLengthFt, radiusFt, boomAngleDeg } of chart.rows) {
      expect(boomPosition(craneOf(chart.craneType), boomLengthFt, radiusFt).angleDeg).toBeCloseTo(
        boomAngleDeg,
        0,
      );
    }
  });
});
