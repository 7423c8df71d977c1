import { cellProblems } from '../../content/checks/chartCells';
import { chartCounts, shortfalls } from '../../content/checks/counts';
import { reevingProblems } from '../../content/checks/reeving';
import { sampleProblems } from '../../content/checks/samples';
import { setupProblems } from '../../content/checks/setups';
import { craneModels } from '../../content/cranes';
import { compileFleet } from '../../content/cranes/compile';
import { roughTerrain } from '../../content/cranes/roughTerrain';
import { only } from './fixtures';

const { cranes, charts } = compileFleet(craneModels);
const [sample] = charts;

const withChart = (id, patch) =>
  charts.map((chart) => (chart.id === id ? { ...chart, ...patch } : chart));

const cell = sample.rows.find((row) => row.boomLengthFt === 65 && row.radiusFt === 45);
const replacingCell = (...rows) => sample.rows.flatMap((row) => (row === cell ? rows : [row]));

describe('the model', () => {
  test('tipping governs far out: 85% of (1,058,000 ÷ 33.5 − 8,000), rounded down', () => {
    expect(cell).toMatchObject({ grossLb: 20000, limit: 'tipping', boomAngleDeg: 42.4 });
  });

  test('strength governs close in: 1,350,000 ÷ 12 − 9,600', () => {
    expect(sample.rows[1]).toMatchObject({ radiusFt: 12, grossLb: 102900, limit: 'strength' });
  });
});

describe('cells', () => {
  const problemsWith = (rows) => cellProblems({ cranes, charts: [{ ...sample, rows }] });

  test('the fleet passes', () => expect(cellProblems({ cranes, charts })).toEqual([]));

  test.each([
    ['capacity rises with radius', replacingCell({ ...cell, grossLb: 24800 })],
    ['43.4° gives a radius of 44.2 ft', replacingCell({ ...cell, boomAngleDeg: 43.4 })],
    ['65 ft boom at 50 ft: the column has a gap', replacingCell()],
    ['65 ft boom at 45 ft: rows are out of order', replacingCell(cell, cell)],
    ['35 ft boom at 10 ft: rows are out of order', [cell, sample.rows[0]]],
    ['0 is not a rating', [{ ...cell, grossLb: 0 }]],
  ])('catches: %s', (problem, rows) => expect(problemsWith(rows)).toEqual(only(problem)));
});

describe('weaker setups', () => {
  test('the fleet passes', () => {
    expect(craneModels.flatMap((model) => setupProblems(model, charts))).toEqual([]);
  });

  test.each([
    ['rates above tll-mid-360', [cell]],
    ['is blank on tll-mid-360', [{ ...cell, radiusFt: 60, grossLb: 100 }]],
    ['rates the same as tll-mid-360', charts.find(({ id }) => id === 'tll-mid-360').rows],
  ])('catches a chart that %s', (problem, rows) => {
    expect(setupProblems(roughTerrain, withChart('tll-rubber-360', { rows }))).toEqual(
      only(problem),
    );
  });

  test.each([
    [undefined, 'needs weakerThan'],
    ['lbc-full-360', 'is not a chart of this crane'],
  ])('catches a setup ranked below %s', (weakerThan, problem) => {
    const setups = roughTerrain.setups.with(0, { ...roughTerrain.setups[0], weakerThan });
    expect(setupProblems({ ...roughTerrain, setups }, charts)).toEqual(only(problem));
  });
});

describe('samples', () => {
  test('the fleet passes', () => expect(sampleProblems(charts)).toEqual([]));

  test.each([
    ['a third sample', withChart('tss-full-360', { sample: true }), 'Exactly two'],
    ['no lattice sample', withChart('lbc-full-360', { craneType: 'TSS' }), 'Exactly two'],
    ['another chart first', charts.toReversed(), 'must come first'],
    ['a lost 20,000 lb cell', withChart(sample.id, { rows: replacingCell() }), 'no 20,000 lb'],
  ])('catches %s', (_, broken, problem) => expect(sampleProblems(broken)).toEqual(only(problem)));
});

test('a crane needs enough parts of line for its top rating', () => {
  const reeved = (maxParts) => [{ ...cranes[0], hoist: { ...cranes[0].hoist, maxParts } }];
  expect(reevingProblems({ cranes: reeved(9), charts })).toEqual([]);
  expect(reevingProblems({ cranes: reeved(8), charts })).toEqual(only('needs 9 parts'));
});

test.each([
  ['the fleet', charts, []],
  ['a crane with two charts', charts.slice(2), ['Too few TLL charts: 2 of 3']],
  ['eleven charts', charts.slice(4), ['Too few charts: 11 of 12', 'Too few TLL charts: 0 of 3']],
  ['narrow charts', charts.map((chart) => ({ ...chart, rows: [cell] })), only('five or more')],
])('chart counts: %s', (_, counted, problems) => {
  expect(shortfalls(chartCounts(counted))).toEqual(problems);
});
