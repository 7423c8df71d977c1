import { tensionFactor } from '../../../src/domain/rigging/slingTension';

test.each([
  [90, 1],
  [75, 1.035],
  [60, 1.155],
  [50, 1.305],
  [45, 1.414],
  [30, 2],
])('a leg at %d° from horizontal has a factor of %d', (angle, factor) => {
  expect(tensionFactor(angle)).toBe(factor);
});

test('a flatter leg never carries less', () => {
  for (let angle = 90; angle > 1; angle -= 1) {
    expect(tensionFactor(angle - 1)).toBeGreaterThanOrEqual(tensionFactor(angle));
  }
});
