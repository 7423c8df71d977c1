// The solvers are a second opinion on the generators, so they share no rule or arithmetic with
// them or with the calculator. They work only from what the candidate is shown.
import type { ChartRow, Crane, LoadChart } from '../../../src/domain/lift/chart';
import type { Unit } from '../../../src/domain/numbers/units';

/** What the candidate sees: the stem, and the charts beside it with their crane. */
export type Paper = { stem: string; charts: LoadChart[]; crane: Crane | undefined };

export type FigureSolution = {
  value: number;
  unit: Unit;
  /** Other figures that sound working gives, by rounding differently. */
  honest?: number[];
};

export type Solution = (FigureSolution | { isRight: (option: string) => boolean }) & {
  cell?: ChartRow;
};

export type Solver = (paper: Paper) => Solution;

export function the<T>(what: string, found: readonly T[]): T {
  const [one] = found;
  if (one === undefined || found.length > 1) {
    throw new Error(`expected one ${what}, found ${found.length}`);
  }
  return one;
}

/** The figures that stand where # does in any of these phrases, in reading order. */
export function figuresIn(text: string, ...phrases: string[]): number[] {
  const pattern = phrases.join('|').replaceAll('#', String.raw`(\d+(?:,\d{3})*(?:\.\d+)?)`);
  return [...text.matchAll(new RegExp(pattern, 'g'))].map(([, ...groups]) =>
    Number(groups.join('').replaceAll(',', '')),
  );
}

export const figureIn = (text: string, ...phrases: string[]) =>
  the(`"${phrases.join('" or "')}"`, figuresIn(text, ...phrases));

const RADIUS = ['radius (?:of|is|measures) # ft', '# ft (?:radius|from the center of rotation)'];

export const radiiIn = (text: string) => figuresIn(text, ...RADIUS);
export const radiusIn = (text: string) => figureIn(text, ...RADIUS);
export const boomIn = (text: string) => figureIn(text, '# ft (?:of )?boom', 'boom length is # ft');
export const loadIn = (text: string) => figureIn(text, 'weigh(?:s|ing) # lb');

export const craneOn = ({ crane }: Paper) => the('crane', crane ? [crane] : []);

/** The entries of the deduction table that the stem puts on the crane. */
export function gearOn(paper: Paper) {
  const sentences = paper.stem.toLowerCase().split('. ');
  if (!sentences.includes('nothing else is on the boom or hook')) {
    throw new Error('the stem leaves open what else is on the crane');
  }
  const fitted = sentences.filter((sentence) => !sentence.includes(' was left ')).join('. ');
  const named = fitted.replace(/jib is (stowed|erected)/, '$1 jib');
  return craneOn(paper).deductions.filter((item) => named.includes(item.label.toLowerCase()));
}

export const deductionsOn = (paper: Paper) =>
  gearOn(paper).reduce((total, item) => total + item.weightLb, 0);

const ROUNDING_STEPS = { '10 lb': 10, psf: 1, 'whole percent': 1, 'tenth of a percent': 0.1 };

/** Rounds as the stem asks. `nearby` are the results of other sound ways to work it. */
export function asAsked(stem: string, unit: Unit, exact: number, nearby: number[] = []) {
  const [, step] = the(
    'rounding',
    Object.entries(ROUNDING_STEPS).filter(([name]) => stem.includes(`the nearest ${name}`)),
  );
  const typed = (figure: number) => Number(figure.toFixed(2));
  const by = (round: (steps: number) => number, figure: number) =>
    typed(round(Number((figure / step).toFixed(6))) * step);
  const honest = [exact, ...nearby].flatMap((figure) => [
    typed(figure),
    by(Math.floor, figure),
    by(Math.ceil, figure),
  ]);
  return { value: by(Math.round, exact), unit, honest };
}
