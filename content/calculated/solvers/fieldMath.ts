import { asAsked, figureIn, loadIn, type Solver } from './paper';

const rounded = (figure: number, decimals: number) => Number(figure.toFixed(decimals));

function legTension(stem: string, factor: number, exactFactor = factor) {
  if (!stem.includes('two-leg bridle whose legs share the weight equally')) {
    throw new Error('the stem does not say how the legs share the load');
  }
  const shareLb = loadIn(stem) / 2;
  return asAsked(stem, 'lb', shareLb * factor, [
    shareLb * exactFactor,
    shareLb * rounded(factor, 2),
  ]);
}

const lengthIn = (stem: string) => figureIn(stem, '# ft long');
const areaIn = (stem: string) => lengthIn(stem) * figureIn(stem, '# ft wide');
const unitWeightIn = (stem: string) => figureIn(stem, '# lb per cubic foot');

function inchesThickIn(stem: string) {
  const [, whole = 0, top = 0, bottom = 1] = / (\d+)??-?(?:(\d)\/(\d))? in thick/.exec(stem) ?? [];
  return Number(whole) + Number(top) / Number(bottom);
}

const outriggerLoadIn = (stem: string) => figureIn(stem, 'one outrigger of # lb');
const areaNeededIn = (stem: string) => outriggerLoadIn(stem) / figureIn(stem, 'pressure is # psf');

export const fieldMathSolvers = {
  slingByAngle({ stem }) {
    const factor = 1 / Math.sin((figureIn(stem, '#° from horizontal') * Math.PI) / 180);
    // Rigging tables print the factor to three decimals.
    return legTension(stem, rounded(factor, 3), factor);
  },

  slingByLength: ({ stem }) =>
    legTension(stem, lengthIn(stem) / figureIn(stem, 'to the hook is # ft')),

  panelWeight({ stem }) {
    const footThickLb = areaIn(stem) * unitWeightIn(stem);
    const thickFt = inchesThickIn(stem) / 12;
    return asAsked(stem, 'lb', footThickLb * thickFt, [footThickLb * rounded(thickFt, 2)]);
  },

  plateWeight({ stem }) {
    const squareFeet = areaIn(stem) * figureIn(stem, 'stack of #');
    const lbPerSqFt = figureIn(stem, '# lb per square foot for each inch') * inchesThickIn(stem);
    return asAsked(stem, 'lb', squareFeet * lbPerSqFt);
  },

  cylinderWeight({ stem }) {
    const endSqFt = (Math.PI * figureIn(stem, '# ft in diameter') ** 2) / 4;
    const weightLb = endSqFt * lengthIn(stem) * unitWeightIn(stem);
    return asAsked(stem, 'lb', weightLb, [
      (weightLb * 3.14) / Math.PI,
      (weightLb * rounded(endSqFt, 1)) / endSqFt,
    ]);
  },

  padArea: ({ stem }) => ({ value: areaNeededIn(stem), unit: 'sqft' }),
  padSide: ({ stem }) => ({ value: Math.ceil(Math.sqrt(areaNeededIn(stem))), unit: 'ft' }),
  padPressure: ({ stem }) => asAsked(stem, 'psf', outriggerLoadIn(stem) / areaIn(stem)),
} satisfies Record<string, Solver>;
