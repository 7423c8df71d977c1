import { toHundredths } from '../numbers/exact';
import { formatMeasure } from '../numbers/format';
import type { Question, Slip } from '../questions/question';
import { pickOne, shuffled, type Random } from '../random';
import type { Draft, FigureAnswer, Job, WrongFigure, WrongStatement } from './kind';

type Keyed = Pick<Question, 'options' | 'answerIndex' | 'numericAnswer' | 'tolerance' | 'unit'> & {
  slips: Slip[];
};

const OPTION_COUNT = 4;

/** Turns a draft's answer into options or a typed key. Null when its slips cannot be told apart. */
export function keyAnswer({ random, format }: Job, answer: Draft['answer']): Keyed | null {
  if ('text' in answer) return asChoice(random, answer.text, answer.slips);
  const slips = tellingSlips(answer);
  if (!slips) return null;
  if (format === 'typed') return asTyped(answer, slips);
  const show = (value: number) => formatMeasure(value, answer.unit);
  const offered = threeAround(random, answer.value, slips);
  return asChoice(
    random,
    show(answer.value),
    offered.map((slip) => ({ ...slip, text: show(slip.value) })),
  );
}

/** One slip for each wrong figure. Null if the tempting one, or a near miss, would score as right. */
function tellingSlips({ value, tolerance = 0, slips }: FigureAnswer): WrongFigure[] | null {
  // Twice the tolerance, since a slip is rounded as freely as the right answer.
  const overlap = (a: number, b: number) =>
    Math.abs(toHundredths(a) - toHundredths(b)) <= 2 * toHundredths(tolerance);
  const wrong = slips.filter((slip) => slip.value > 0 && slip.value !== value);
  if (value <= 0 || wrong.length === 0 || wrong[0] !== slips[0]) return null;
  if (wrong.some((slip) => overlap(slip.value, value))) return null;
  return wrong.filter((slip) => wrong.find((other) => overlap(other.value, slip.value)) === slip);
}

// Most slips overrate the crane, so slips drawn freely would leave the smallest figure as the key.
function threeAround(random: Random, key: number, slips: WrongFigure[]): WrongFigure[] {
  const others = shuffled(random, slips.slice(1));
  const below = others.filter((slip) => slip.value < key);
  const above = others.filter((slip) => slip.value > key);
  // The tempting slip keeps the key from one end of the range, so the other end is drawn twice.
  const atFreeEnd = slips.slice(0, 1).map((tempting) => (tempting.value > key ? 0 : 2));
  const pairs = [0, 1, 2, ...atFreeEnd]
    .map((lower) => [...below.slice(0, lower), ...above.slice(0, 2 - lower)])
    .filter((pair) => pair.length === 2);
  return pairs.length > 0 ? [...slips.slice(0, 1), ...pickOne(random, pairs)] : [];
}

function asChoice(
  random: Random,
  key: string,
  slips: (WrongStatement & { value?: number })[],
): Keyed | null {
  const options = shuffled(random, [key, ...slips.map((slip) => slip.text)]);
  if (options.length !== OPTION_COUNT || new Set(options).size !== OPTION_COUNT) return null;
  return {
    options,
    answerIndex: options.indexOf(key),
    numericAnswer: null,
    tolerance: 0,
    slips: slips.map(({ text, value = null, message }) => ({
      optionIndex: options.indexOf(text),
      value,
      message,
    })),
  };
}

const asTyped = ({ value, unit, tolerance = 0 }: FigureAnswer, slips: WrongFigure[]): Keyed => ({
  options: null,
  answerIndex: null,
  numericAnswer: value,
  tolerance,
  unit,
  slips: slips.map((slip) => ({ optionIndex: null, value: slip.value, message: slip.message })),
});
