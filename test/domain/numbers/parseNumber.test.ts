import * as fc from 'fast-check';
import { lb } from '../../../src/domain/numbers/format';
import { parseNumber } from '../../../src/domain/numbers/parseNumber';
import { readFields } from '../../../src/domain/numbers/readFields';

const parse = (text, unit, rest) => parseNumber(text, { unit, max: 2_000_000, ...rest });

test.each([
  ['12000', 'lb', 12000],
  ['12,000', 'lb', 12000],
  ['12 000', 'lb', 12000],
  ['12\u00A0000', 'lb', 12000],
  ['12\u202F000', 'lb', 12000],
  ['12,000.5', 'lb', 12000.5],
  ['1,250,000', 'lb', 1250000],
  ['.5', 'lb', 0.5],
  ['5.', 'lb', 5],
  ['  12000\t', 'lb', 12000],
  ['012000', 'lb', 12000],
  ['12000 lb', 'lb', 12000],
  ['12,000 LBS', 'lb', 12000],
  ['12,000lbs.', 'lb', 12000],
  ['12000#', 'lb', 12000],
  ['62.5%', 'percent', 62.5],
  ["25'", 'ft', 25],
  ['25’', 'ft', 25],
  ['25 Feet', 'ft', 25],
  ['400 sq ft', 'sqft', 400],
  ['400ft2', 'sqft', 400],
  ['12,5', 'ft', 12.5],
  ['12,5', 'mph', 12.5],
  ['12,5', 'percent', 12.5],
  ['12,5', 'in', 12.5],
  ['0,750', 'in', 0.75],
  ['0.5625', 'in', 0.5625],
  ['3/4', 'in', 0.75],
  ['¾', 'in', 0.75],
  ['1⅛', 'in', 1.125],
  ['3/4”', 'in', 0.75],
  ['1-1/8', 'in', 1.125],
  ['1 1/8 in', 'in', 1.125],
  ['4 parts', 'count', 4],
])('%j in %s is %d', (text, unit, value) => {
  expect(parse(text, unit)).toEqual({ ok: true, value });
});

test.each([
  ['12,5', 'lb', 'A comma marks thousands, as in 12,500'],
  ['20,00', 'lb', 'A comma marks thousands, as in 12,500'],
  ['0,500', 'lb', 'A comma marks thousands, as in 12,500'],
  ['12.000', 'lb', 'Type 12000 or 12'],
  ['12.500', 'sqft', 'Type 12500 or 12.5'],
  ['20.001', 'ft', 'Use at most two decimals'],
  ['12000 kg', 'lb', 'Enter this in pounds only'],
  ['6 tons', 'lb', 'Enter this in pounds only'],
  ['12k', 'lb', 'Type every digit, as in 12,000'],
  ['48"', 'ft', 'Enter this in feet only'],
  ['12abc', 'lb', 'Enter this in pounds only'],
  ['30 km/h', 'mph', 'Enter this in miles per hour only'],
  ['1e5', 'lb', 'Use digits only'],
  ['0x10', 'lb', 'Use digits only'],
  ['Infinity', 'lb', 'Enter a number'],
  ['lb', 'lb', 'Enter a number'],
  ['.', 'lb', 'Enter a number'],
  ['-5', 'lb', 'Cannot be negative'],
  ['1,2,3', 'ft', 'Check the commas, points and spaces'],
  ['12.000,5', 'lb', 'Check the commas, points and spaces'],
  ['12 5', 'lb', 'Check the commas, points and spaces'],
  ['25\' 6"', 'ft', 'Type feet as a decimal, like 25.5'],
  ['25 1/2', 'ft', 'Type a decimal, not a fraction'],
  ['11/8', 'in', 'Type a fraction like 3/4 or 1-1/8'],
  ['3/0', 'in', 'Type a fraction like 3/4 or 1-1/8'],
  ['2.5', 'count', 'Use a whole number'],
])('%j in %s is refused: %s', (text, unit, message) => {
  expect(parse(text, unit)).toEqual({ ok: false, message });
});

test('limits hold at their edges', () => {
  expect(parse('2,000,000', 'lb').ok).toBe(true);
  expect(parse('2,000,000.01', 'lb').message).toBe('At most 2,000,000 lb');
  expect(parse('0', 'ft').ok).toBe(true);
  expect(parse('0', 'ft', { aboveZero: true }).message).toBe('Must be more than 0');
});

test('any weight that the app prints reads back the same', () => {
  fc.assert(
    fc.property(fc.nat(200_000_000), (hundredths) => {
      expect(parse(lb(hundredths / 100), 'lb').value).toBe(hundredths / 100);
    }),
  );
});

test('no separator cuts a weight short', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'0123450, '), minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(typed, (text) => {
      const parsed = parse(text, 'lb');
      return !parsed.ok || parsed.value === Number(text.replace(/\D/g, ''));
    }),
    { numRuns: 5000 },
  );
});

test('a blank is 0, absent or an error, as its field says', () => {
  const rule = { label: 'Load', unit: 'lb', max: 10 };
  const optional = { a: { ...rule, blank: 0 }, b: { ...rule, blank: null } };
  expect(readFields(optional, { a: ' ', b: '' }).values).toEqual({ a: 0, b: null });
  expect(readFields({ c: rule }, { c: ' ' })).toEqual({
    values: null,
    errors: { c: 'Load is required' },
  });
});
