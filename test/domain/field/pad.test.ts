import * as fc from 'fast-check';
import soils from '../../../src/data/soils.json';
import { evaluatePad, minimumPad, PAD_FIELDS } from '../../../src/domain/field/pad';
import { readFields } from '../../../src/domain/numbers/readFields';

const pad = (loadLb, widthFt, lengthFt, psf) => evaluatePad({ loadLb, widthFt, lengthFt }, psf);
const passes = (...figures) => pad(...figures).finding.title === 'PASS';

test('40,000 lb on a 4 × 4 pad fails on soft clay', () => {
  expect(pad(40000, 4, 4, 1000)).toMatchObject({
    pressurePsf: 2500,
    finding: { verdict: 'red' },
  });
  expect(minimumPad(40000, 1000)).toEqual({ areaSqFt: 40, sideFt: 6.33 });
});

test('an even side is not rounded up', () => {
  expect(minimumPad(48400, 10000).sideFt).toBe(2.2);
});

test('a pad exactly at the limit passes, and no more', () => {
  expect([9900, 9900.01].map((load) => passes(load, 3, 3.3, 1000))).toEqual([true, false]);
});

test('a side above 12 ft may be inches', () => {
  expect([12, 12.01].map((side) => pad(1000, 3, side, 1000).mayBeInches)).toEqual([false, true]);
});

test('every figure must be above 0', () => {
  const { errors } = readFields(PAD_FIELDS, { loadLb: '0', widthFt: '0', lengthFt: '0' });
  expect(Object.values(errors)).toEqual(Array(3).fill('Must be more than 0'));
});

test('the suggested square is the smallest that passes', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1000, max: 200_000_000 }),
      fc.constantFrom(...soils),
      (hundredths, { allowablePsf }) => {
        const load = hundredths / 100;
        const { sideFt } = minimumPad(load, allowablePsf);
        return (
          passes(load, sideFt, sideFt, allowablePsf) &&
          !passes(load, sideFt - 0.01, sideFt - 0.01, allowablePsf)
        );
      },
    ),
    { numRuns: 3000 },
  );
});
