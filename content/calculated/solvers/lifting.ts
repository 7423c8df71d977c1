import { cellOn, chartOn, columnOn, least } from './chartReading';
import {
  asAsked,
  craneOn,
  deductionsOn,
  figureIn,
  figuresIn,
  gearOn,
  loadIn,
  radiusIn,
  the,
  type Paper,
  type Solver,
} from './paper';

const grossLoadOn = (paper: Paper) => loadIn(paper.stem) + deductionsOn(paper);

/** Gear fixed to the boom loads the crane but not the rope, and would allow two answers. */
function linePullOn(paper: Paper) {
  if (gearOn(paper).some((item) => item.kind !== 'riggingLb' && item.key !== 'mainBlock')) {
    throw new Error('not all of the gear hangs on the hoist rope');
  }
  return craneOn(paper).hoist.linePullLb;
}

const reevingHoldsOn = (paper: Paper) =>
  paper.stem.includes('The reeving does not limit the lift')
    ? Infinity
    : figureIn(paper.stem, 'reeved with # parts') * linePullOn(paper);

const carriesOn = (paper: Paper) => {
  const [neededLb, reevingLb] = [grossLoadOn(paper), reevingHoldsOn(paper)];
  return ({ grossLb }: { grossLb: number }) => Math.min(grossLb, reevingLb) >= neededLb;
};

function ratingOn(paper: Paper) {
  const cell = cellOn(paper);
  const grossLb = Math.min(cell.grossLb, reevingHoldsOn(paper));
  return { cell, grossLb, netLb: grossLb - deductionsOn(paper) };
}

const net: Solver = (paper) => {
  const { cell, netLb } = ratingOn(paper);
  return { value: netLb, unit: 'lb', cell };
};

const percentByNamedMethod: Solver = (paper) => {
  const { cell, grossLb, netLb } = ratingOn(paper);
  const methods = [
    { formula: 'load ÷ net capacity', share: loadIn(paper.stem) / netLb },
    { formula: '(load + deductions) ÷ gross capacity', share: grossLoadOn(paper) / grossLb },
  ];
  const { share } = the(
    'method',
    methods.filter(({ formula }) => paper.stem.includes(formula)),
  );
  return { ...asAsked(paper.stem, 'percent', share * 100), cell };
};

export const liftingSolvers = {
  netOnBlock: net,
  netWithIdleGear: net,
  reevingLimit: net,
  percentOfNet: percentByNamedMethod,
  percentOfGross: percentByNamedMethod,
  totalDeductions: (paper) => ({ value: deductionsOn(paper), unit: 'lb' }),
  grossLoad: (paper) => ({ value: grossLoadOn(paper), unit: 'lb' }),

  whichDeductions(paper) {
    const fitted = gearOn(paper).map((item) => item.label.toLowerCase());
    return {
      isRight: (option) => option.toLowerCase().split(', ').sort().join() === fitted.sort().join(),
    };
  },

  liftMargin(paper) {
    const { cell, grossLb } = ratingOn(paper);
    const spareLb = grossLb - grossLoadOn(paper);
    const phrase = spareLb >= 0 ? 'Yes, # lb under' : 'No, # lb over';
    return { isRight: (option) => figuresIn(option, phrase).includes(Math.abs(spareLb)), cell };
  },

  siteLimit(paper) {
    const { cell, grossLb } = ratingOn(paper);
    const allowedLb = (grossLb * figureIn(paper.stem, '#% of gross capacity')) / 100;
    return { value: allowedLb - deductionsOn(paper), unit: 'lb', cell };
  },

  partsOfLine(paper) {
    const parts = Math.ceil(grossLoadOn(paper) / linePullOn(paper));
    if (parts > craneOn(paper).hoist.maxParts) throw new Error('the crane cannot be reeved for it');
    return { value: parts, unit: 'count' };
  },

  greatestRadius(paper) {
    const cell = least(columnOn(paper).filter(carriesOn(paper)), (row) => -row.radiusFt);
    return { value: cell.radiusFt, unit: 'ft', cell };
  },

  shortestBoom(paper) {
    const [radiusFt, leastDeg] = [radiusIn(paper.stem), figureIn(paper.stem, '#° or higher')];
    const steepEnough = chartOn(paper).rows.filter(
      (row) => row.radiusFt === radiusFt && row.boomAngleDeg >= leastDeg,
    );
    const cell = least(steepEnough.filter(carriesOn(paper)), (row) => row.boomLengthFt);
    return { value: cell.boomLengthFt, unit: 'ft', cell };
  },
} satisfies Record<string, Solver>;
