import type { ChartRow, LoadChart } from '../../../src/domain/lift/chart';
import {
  boomIn,
  figureIn,
  radiiIn,
  radiusIn,
  the,
  type Paper,
  type Solution,
  type Solver,
} from './paper';

export const chartOn = ({ charts }: Paper) => the('chart', charts);

export const least = (cells: ChartRow[], by: (cell: ChartRow) => number) =>
  the('cell that fits', [...cells].sort((a, b) => by(a) - by(b)).slice(0, 1));

const lowest = (cells: ChartRow[]) => least(cells, (cell) => cell.grossLb);
const highest = (cells: ChartRow[]) => least(cells, (cell) => -cell.grossLb);

/** The heading on each side of a figure; both are the figure itself where it is listed. */
const bracket = (headings: number[], figure: number) => [
  Math.min(...headings.filter((heading) => heading >= figure)),
  Math.max(...headings.filter((heading) => heading <= figure)),
];

/** The lowest of the cells around a position. Null if any of them is blank or off the chart. */
function ratingAt({ rows }: LoadChart, boomFt: number, radiusFt: number): ChartRow | null {
  const booms = bracket(
    rows.map((row) => row.boomLengthFt),
    boomFt,
  );
  const radii = bracket(
    rows.map((row) => row.radiusFt),
    radiusFt,
  );
  const corners = radii.flatMap((radius) =>
    booms.flatMap((boom) =>
      rows.filter((row) => row.boomLengthFt === boom && row.radiusFt === radius),
    ),
  );
  return corners.length === 4 ? lowest(corners) : null;
}

function ratedCell(chart: LoadChart, boomFt: number, radiusFt: number): ChartRow {
  const cell = ratingAt(chart, boomFt, radiusFt);
  if (!cell)
    throw new Error(`${chart.id} has no rating for ${boomFt} ft of boom at ${radiusFt} ft`);
  return cell;
}

export const cellOn = (paper: Paper) =>
  ratedCell(chartOn(paper), boomIn(paper.stem), radiusIn(paper.stem));

export function columnOn(paper: Paper) {
  const boomFt = boomIn(paper.stem);
  return chartOn(paper).rows.filter((row) => row.boomLengthFt === boomFt);
}

/** The best rating among the charts whose notes describe this setup and cover this quadrant. */
function bestRating({ stem, charts }: Paper, quadrant: string | undefined, radiusFt: number) {
  const setup = the('setup', stem.match(/(?<=The setup: ).*?\.(?= )/g) ?? []);
  return highest(
    charts
      .filter((chart) => chart.notes.some((note) => note.toLowerCase().startsWith(setup)))
      .filter((chart) => chart.workArea === '360' || chart.workArea === quadrant)
      .flatMap((chart) => ratingAt(chart, boomIn(stem), radiusFt) ?? []),
  );
}

const quadrantsIn = (stem: string) => stem.match(/(?<=over the )(front|side|rear)/g) ?? [];

const gross = (cell: ChartRow): Solution => ({ value: cell.grossLb, unit: 'lb', cell });

const lookup: Solver = (paper) => gross(cellOn(paper));

export const chartReadingSolvers = {
  exactLookup: lookup,
  betweenRows: lookup,
  betweenBooms: lookup,
  betweenBoth: lookup,

  pickAndSet: (paper) =>
    gross(
      lowest(
        radiiIn(paper.stem).map((radius) => ratedCell(chartOn(paper), boomIn(paper.stem), radius)),
      ),
    ),

  chooseChart: (paper) =>
    gross(bestRating(paper, the('quadrant', quadrantsIn(paper.stem)), radiusIn(paper.stem))),

  swingQuadrant(paper) {
    const [from, to] = quadrantsIn(paper.stem);
    const [pickFt = NaN, swingFt = pickFt] = radiiIn(paper.stem);
    return gross(lowest([bestRating(paper, from, pickFt), bestRating(paper, to, swingFt)]));
  },

  strengthOrTipping(paper) {
    const cell = cellOn(paper);
    return {
      isRight: (option) => figureIn(option, '# lb') === cell.grossLb && option.endsWith(cell.limit),
      cell,
    };
  },

  tippingBegins(paper) {
    const unstarred = columnOn(paper).filter((row) => row.limit !== 'strength');
    const cell = least(unstarred, (row) => row.radiusFt);
    return { value: cell.radiusFt, unit: 'ft', cell };
  },

  noRating: (paper) => ({
    isRight: (option) => !ratingAt(chartOn(paper), boomIn(option), radiusIn(option)),
  }),

  boomAngleAtCell(paper) {
    const radiusFt = radiusIn(paper.stem);
    const cell = the(
      'listed cell',
      columnOn(paper).filter((row) => row.radiusFt === radiusFt),
    );
    const value = cell.boomAngleDeg;
    return { value, unit: 'degrees', honest: [Math.round(value)], cell };
  },

  capacityFromAngle(paper) {
    const angle = figureIn(paper.stem, '#°');
    const flatter = columnOn(paper).filter((row) => row.boomAngleDeg <= angle);
    return gross(least(flatter, (row) => angle - row.boomAngleDeg));
  },
} satisfies Record<string, Solver>;
