import { boomLengthsOf, columnOf, radiiOf, type ChartRow } from '../../lift/chart';
import { ft, lb } from '../../numbers/format';
import { integerBetween, pickOne, shuffled } from '../../random';
import type { Job, Kind } from '../kind';
import { liftAt } from '../scene/lift';
import { describeTask } from '../scene/load';
import { slip } from '../scene/slips';
import { cellStep, describeSpot, drawSpot, lookupSteps, misreadings, rowFrom } from '../scene/spot';

const MARKING = {
  strength: 'has an asterisk, so strength limits it',
  tipping: 'has no asterisk, so tipping limits it',
};

export const strengthOrTipping: Kind = {
  topic: 'load_chart',
  domain: 'charts',
  method: 'the governing cell and the chart’s strength marking',
  choiceOnly: true,
  draft(job) {
    const { random } = job;
    // Drawn apart from the cell, since most cells are tipping and that would be the safe guess.
    const limit = pickOne(random, ['strength', 'tipping'] as const);
    const cells = job.chart.rows.filter((row) => row.limit === limit);
    const spot = cells.length > 0 && drawSpot(job, pickOne(random, ['listed', 'between']), cells);
    const [misread] = spot ? misreadings(job, spot) : [];
    if (!spot || !misread) return null;
    const { grossLb } = spot.row;
    const other = limit === 'strength' ? 'tipping' : 'strength';
    const say = (ratingLb: number, by: ChartRow['limit']) => `${lb(ratingLb)}, limited by ${by}`;
    const marking = `The governing cell ${MARKING[limit]}`;
    return {
      stem: [
        describeTask(random, grossLb),
        describeSpot(random, spot),
        'What is the gross capacity, and what limits it?',
      ],
      answer: {
        text: say(grossLb, limit),
        slips: [
          { text: say(grossLb, other), message: `You have the right figure. ${marking}.` },
          { text: say(misread.value, limit), message: misread.message },
          { text: say(misread.value, other), message: `${misread.message} ${marking}.` },
        ],
      },
      steps: [...lookupSteps(spot), marking],
      explanation:
        'On this chart an asterisk marks a rating set by strength, and every other rating is set by tipping. Do not guess from the radius: where strength governs, a part can fail before the crane ever feels light.',
      lift: liftAt(spot),
    };
  },
};

export const tippingBegins: Kind = {
  topic: 'load_chart',
  domain: 'charts',
  method: 'the first cell in the column without the strength marking',
  draft({ random, chart }) {
    const column = columnOf(chart, pickOne(random, boomLengthsOf(chart)));
    const row = column.find((cell) => cell.limit === 'tipping');
    const lastStarred = row && rowFrom(chart, row, -1);
    if (!row || !lastStarred) return null;
    const whyNot = (cell: ChartRow) =>
      cell.limit === 'strength'
        ? `The ${ft(cell.radiusFt)} rating ${MARKING.strength}.`
        : `Tipping does limit the ${ft(cell.radiusFt)} rating, but it takes over sooner, at ${ft(row.radiusFt)}.`;
    return {
      stem: [
        pickOne(random, [
          `You are booming down with ${ft(row.boomLengthFt)} of boom.`,
          `You are going over the ratings for ${ft(row.boomLengthFt)} of boom with an apprentice.`,
        ]),
        'What is the shortest listed radius at which tipping, not strength, limits the rating?',
      ],
      answer: {
        value: row.radiusFt,
        unit: 'ft',
        slips: [-1, 1, -2, 2, -3]
          .flatMap((rowsOut) => rowFrom(chart, row, rowsOut) ?? [])
          .map((cell) => slip(cell.radiusFt, whyNot(cell))),
      },
      steps: [
        `Go down the ${ft(row.boomLengthFt)} boom column until the asterisks stop`,
        `${cellStep(lastStarred)}, with an asterisk`,
        `${cellStep(row)}, with none`,
        `Tipping takes over at ${ft(row.radiusFt)}`,
      ],
      explanation:
        'Strength usually governs close in and tipping farther out, and the changeover differs from one boom length to the next. The last cell with an asterisk is still a strength rating; tipping starts with the first cell that has none.',
      lift: liftAt({ chart, row, radiusFt: row.radiusFt }),
    };
  },
};

/** A position just off one end of a column, though still within the boom's reach. */
function drawUnrated({ random, chart, crane }: Job, boomLengthFt: number) {
  const radii = columnOf(chart, boomLengthFt).map((row) => row.radiusFt);
  const [firstFt, lastFt] = [Math.min(...radii), Math.max(...radii)];
  const candidates = [
    ...radiiOf(chart)
      .filter((radius) => radius < firstFt)
      .slice(-1),
    ...radiiOf(chart)
      .filter((radius) => radius > lastFt)
      .slice(0, 1),
    lastFt + integerBetween(random, 1, 4),
  ].filter((radius) => radius < boomLengthFt + Math.min(crane.boomFoot.aheadFt, 0));
  return candidates.length > 0 ? { radiusFt: pickOne(random, candidates), firstFt, lastFt } : null;
}

export const noRating: Kind = {
  topic: 'load_chart',
  domain: 'charts',
  method: 'no rating in a blank cell or past the last listed radius',
  choiceOnly: true,
  draft(job) {
    const { random, chart } = job;
    const [boomFt, ...otherBooms] = shuffled(random, boomLengthsOf(chart));
    const unrated = boomFt && drawUnrated(job, boomFt);
    if (!unrated) return null;
    const say = (boom: number, radius: number) => `${ft(boom)} boom at ${ft(radius)} radius`;
    // Rated positions near the ends of their columns look as doubtful as the unrated one.
    const rated = otherBooms.flatMap((boom) => {
      const column = columnOf(chart, boom);
      const ends = [...column.slice(0, 2), ...column.slice(-1)];
      return drawSpot(job, pickOne(random, ['listed', 'between']), ends) ?? [];
    });
    return {
      stem: [
        pickOne(random, [
          'The crew wants a light load moved to four places.',
          'The lift director suggests four positions for a light pick.',
          'You are marking out where a delivery truck could be unloaded.',
        ]),
        'At which position does the chart allow no lifting at all?',
      ],
      answer: {
        text: say(boomFt, unrated.radiusFt),
        slips: rated.slice(0, 3).map(({ row, radiusFt }) => ({
          text: say(row.boomLengthFt, radiusFt),
          message: `That position is rated: it takes the ${ft(row.radiusFt)} row, ${lb(row.grossLb)}.`,
        })),
      },
      steps: [
        `The ${ft(boomFt)} boom is rated from ${ft(unrated.firstFt)} to ${ft(unrated.lastFt)}`,
        `${say(boomFt, unrated.radiusFt)} is outside that range: no lifting`,
      ],
      explanation:
        'A blank cell, or a radius past the last row, has no capacity however light the load. Never borrow the nearest figure in the column. A radius between two printed ratings is different: it takes the longer row.',
    };
  },
};
