import { keyAnswer } from '../../../src/domain/drills/answers';
import { seededRandom } from '../../../src/domain/random';

const key = (format, wrong, { tolerance = 0, value = 100, seed = 1 } = {}) =>
  keyAnswer(
    { format, random: seededRandom(seed) },
    {
      value,
      unit: 'lb',
      tolerance,
      slips: wrong.map((figure, index) => ({ value: figure, message: `slip ${index}` })),
    },
  );

test('a slip must be more than twice the tolerance from the key', () => {
  expect(key('typed', [120, 100.2], { tolerance: 0.1 })).toBeNull();
  expect(key('typed', [120, 100.21], { tolerance: 0.1 }).slips).toHaveLength(2);
});

test('a question is dropped when its tempting slip gives the right answer', () => {
  expect(key('typed', [100, 120])).toBeNull();
});

test('a question is dropped when its answer is not above zero', () => {
  expect(key('typed', [120], { value: 0 })).toBeNull();
});

test('slips that repeat a figure, match the key or fall below zero are left out', () => {
  expect(key('typed', [120, 120, 100, -5, 90]).slips).toEqual([
    { optionIndex: null, value: 120, message: 'slip 0' },
    { optionIndex: null, value: 90, message: 'slip 4' },
  ]);
});

test('multiple choice needs three different slips', () => {
  expect(key('choice', [120, 120, 90])).toBeNull();
  expect(key('choice', [120, 110, 90]).options.sort()).toEqual([
    '100 lb',
    '110 lb',
    '120 lb',
    '90 lb',
  ]);
});

test('the tempting slip is always offered, and the key turns up in every position', () => {
  const drawn = Array.from({ length: 50 }, (_, seed) =>
    key('choice', [120, 130, 140, 70, 80, 90], { seed }),
  );
  expect(drawn.filter(({ options }) => !options.includes('120 lb'))).toEqual([]);
  expect(new Set(drawn.map(({ answerIndex }) => answerIndex))).toEqual(new Set([0, 1, 2, 3]));
});
