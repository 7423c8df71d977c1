import { recomputeProblems } from '../../../content/calculated/recompute';
import { chartById, fleet } from '../../../src/data/fleet';
import { generateDrill, generateQuestion, tryQuestion } from '../../../src/domain/drills/generate';
import { KIND_NAMES, KINDS } from '../../../src/domain/drills/kinds';
import { evaluateLift } from '../../../src/domain/lift/evaluateLift';
import { parseNumber } from '../../../src/domain/numbers/parseNumber';
import { isCorrect, slipBehind } from '../../../src/domain/questions/grading';
import { seededRandom } from '../../../src/domain/random';
import { EVERY_KIND, scoresByRank, seedNumber, SETTINGS } from './support';

describe('10,000 drills, each exam and format in turn', () => {
  const drills = Array.from({ length: 10_000 }, (_, index) => {
    const seed = seedNumber(index);
    return generateDrill(fleet, { id: `seed-${seed}`, ...SETTINGS[index % SETTINGS.length], seed });
  });
  const ofKind = (...kinds) => drills.filter(({ working }) => kinds.includes(working.kind));

  function expectAll(questions, holds) {
    expect(questions.length).toBeGreaterThan(50);
    expect(questions.find((question) => !holds(question))).toBeUndefined();
  }

  test('each has exactly one right answer', () => {
    expect(recomputeProblems(drills, fleet)).toEqual([]);
  });

  test('every chart-reading kind comes up, and no other', () => {
    expect(new Set(drills.map(({ working }) => working.kind))).toEqual(
      new Set(KIND_NAMES.filter((name) => KINDS[name].domain === 'charts')),
    );
  });

  test('core uses the sample charts, and a specialty its own crane', () => {
    expectAll(drills, ({ exam, chartRef, chartChoices = [chartRef] }) =>
      chartChoices
        .map(chartById)
        .every((chart) => (exam === 'core' ? chart.sample : chart.craneType === exam)),
    );
  });

  test('every slip scores as wrong and is named back to the candidate', () => {
    expectAll(drills, (question) =>
      question.working.slips.every((slip) => {
        const answer = { chosenIndex: slip.optionIndex, numericValue: slip.value };
        return !isCorrect(question, answer) && slipBehind(question, answer) === slip;
      }),
    );
  });

  test('a multiple-choice drill has four different options, three of them slips', () => {
    expectAll(
      drills.filter((_, index) => SETTINGS[index % SETTINGS.length].format === 'choice'),
      ({ options, working }) => new Set(options).size === 4 && working.slips.length === 3,
    );
  });

  test('a typed key and its slips can all be typed', () => {
    expectAll(
      drills.filter((_, index) => SETTINGS[index % SETTINGS.length].format === 'typed'),
      ({ numericAnswer, unit, working }) =>
        [numericAnswer, ...working.slips.map(({ value }) => value)].every(
          (figure) => parseNumber(String(figure), { unit, max: 2_000_000, aboveZero: true }).ok,
        ),
    );
  });

  test('picking a figure by its size scores under 35%', () => {
    expect(Math.max(...scoresByRank(drills))).toBeLessThan(0.35);
  });

  test('the chart shown first is no guide to the chart that applies', () => {
    const choosing = ofKind('chooseChart', 'swingQuadrant');
    expectAll(choosing, ({ chartRef, chartChoices }) => chartChoices[0] === chartRef);
    const givenAway = choosing.filter(({ chartRef, working }) => chartRef === working.lift.chartId);
    expect(givenAway.length / choosing.length).toBeCloseTo(0.27, 1);
  });

  test('the calculator is red exactly when the answer is that the lift cannot be made', () => {
    expectAll(
      drills.filter(({ working }) => working.lift?.loadLb),
      ({ options, answerIndex, working: { lift } }) =>
        (evaluateLift(chartById(lift.chartId), lift).verdict === 'red') ===
        Boolean(options?.[answerIndex].startsWith('No,')),
    );
  });

  test('the calculator, which knows nothing of reeving, gets no load from a reeving question', () => {
    expectAll(ofKind('reevingLimit', 'partsOfLine'), ({ working }) => !working.lift?.loadLb);
  });

  test.each([
    ['TSS', 'The front stabilizer is down.'],
    ['LBT', 'The front bumper jack is set.'],
  ])('a %s lift over the side states what its 360° chart requires', (exam, condition) => {
    expectAll(
      ofKind('chooseChart', 'swingQuadrant').filter(
        (question) => question.exam === exam && question.stem.includes('over the side'),
      ),
      ({ stem }) => stem.includes(condition),
    );
  });

  test('an allowed lift is called critical exactly when it is over 75% of gross capacity', () => {
    expectAll(
      ofKind('liftMargin', 'percentOfNet', 'percentOfGross', 'greatestRadius', 'shortestBoom'),
      ({ working: { lift, steps } }) => {
        const { verdict, percentOfGross } = evaluateLift(chartById(lift.chartId), lift);
        return (
          steps.at(-1).includes('critical lift') === (verdict !== 'red' && percentOfGross > 75)
        );
      },
    );
  });

  test('the shortest boom that works is never just the first one rated at that radius', () => {
    expectAll(ofKind('shortestBoom'), ({ working: { lift } }) =>
      chartById(lift.chartId).rows.some(
        (row) => row.radiusFt === lift.radiusFt && row.boomLengthFt < lift.boomLengthFt,
      ),
    );
  });

  test('an unlisted lattice boom is still a whole number of 10 ft inserts', () => {
    expectAll(
      ofKind('betweenBooms', 'betweenBoth').filter(({ exam }) => exam.startsWith('LB')),
      ({ stem }) => /0 ft of boom|boom length is \d+0 ft/.test(stem),
    );
  });
});

describe('every kind, in each exam and format that it suits', () => {
  test('has exactly one right answer, and succeeds on at least one try in twenty', () => {
    const random = seededRandom(1);
    for (const request of EVERY_KIND) {
      const questions = [];
      for (let tries = 0; tries < 400 && questions.length < 20; tries += 1) {
        const question = tryQuestion(fleet, request, random);
        if (question) questions.push(question);
      }
      expect([request.id, questions.length]).toEqual([request.id, 20]);
      expect(recomputeProblems(questions, fleet)).toEqual([]);
    }
  });

  test('is the same question again from the same seed, and after storage as JSON', () => {
    for (const request of EVERY_KIND) {
      const stored = JSON.stringify(generateQuestion(fleet, { ...request, seed: 7 }));
      expect(generateQuestion(fleet, { ...request, seed: 7 })).toEqual(JSON.parse(stored));
    }
  });
});

test('the pressure under a pad is never the allowable figure in the stem', () => {
  const request = { id: 'pad', kind: 'padPressure', exam: 'core', format: 'choice' };
  const copied = Array.from({ length: 300 }, (_, index) =>
    generateQuestion(fleet, { ...request, seed: seedNumber(index) }),
  ).filter(({ stem, options, answerIndex }) => stem.includes(` ${options[answerIndex]}`));
  expect(copied).toEqual([]);
});

test.each([0, 1, -1, 2 ** 31 - 1, -(2 ** 31), 2 ** 32 - 1])(
  'seed %d gives sound drills',
  (seed) => {
    const drills = SETTINGS.map((setting) =>
      generateDrill(fleet, { id: 'edge', ...setting, seed }),
    );
    expect(recomputeProblems(drills, fleet)).toEqual([]);
  },
);

test.each([
  ['chooseChart', 'core', 'choice'],
  ['liftMargin', 'TLL', 'typed'],
])('%s is refused for %s as %s', (kind, exam, format) => {
  expect(() => generateQuestion(fleet, { id: 'unsuited', kind, exam, format, seed: 1 })).toThrow(
    'cannot be asked',
  );
});
