import { evaluateWind } from '../../../src/domain/field/wind';

const wind = (windMph, rest) =>
  evaluateWind({ windMph, boomLengthFt: 100, sailAreaSqFt: 100, ratedLb: 20000, ...rest });

test.each([
  [0, 'green', undefined],
  [20, 'green', undefined],
  [20.01, 'yellow', 'yellow'],
  [30, 'yellow', 'yellow'],
  [30.01, 'red', 'red'],
])('%d mph is %s, and by speed alone %s', (mph, verdict, bySpeedAlone) => {
  expect(wind(mph).finding.verdict).toBe(verdict);
  expect(wind(mph, { sailAreaSqFt: null, ratedLb: null }).finding?.verdict).toBe(bySpeedAlone);
});

test('the force is exact, rounds up and comes off the capacity', () => {
  expect(wind(25, { sailAreaSqFt: 400 })).toMatchObject({ forceLb: 768, reducedLb: 19232 });
  expect(wind(1, { sailAreaSqFt: 1 }).forceLb).toBe(0.01);
  expect(wind(200, { sailAreaSqFt: 100000 })).toMatchObject({ forceLb: 12_288_000, reducedLb: 0 });
});

test('a low wind that leaves no capacity is red', () => {
  expect(wind(20, { sailAreaSqFt: 1000, ratedLb: 1000 })).toMatchObject({
    reducedLb: 0,
    finding: { verdict: 'red' },
  });
});

test.each([
  [20, 151, false],
  [25, 150, false],
  [25, 150.01, true],
  [35, 151, true],
])('at %d mph on %d ft of boom, the long-boom warning is %s', (mph, boomLengthFt, warned) => {
  expect(wind(mph, { boomLengthFt }).longBoomWarning !== null).toBe(warned);
});
