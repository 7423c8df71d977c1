import { toHundredths } from '../../numbers/exact';
import type { Job, WrongFigure } from '../kind';

export const slip = (value: number, message: string): WrongFigure => ({ value, message });

/** Carries slips made in one step through the rest of the working. */
export const carried = (slips: WrongFigure[], rest: (value: number) => number): WrongFigure[] =>
  slips.map(({ value, message }) => slip(rest(value), message));

/** As an option, a slip is rounded to look like the key. Typed, it must match to the pound. */
export function likeTheKey({ format }: Job, weightLb: number, keyStepLb: number) {
  const stepLb = format === 'choice' ? keyStepLb : 1;
  return Math.round(weightLb / stepLb) * stepLb;
}

export const toTenPounds = (weightLb: number) => Math.round(toHundredths(weightLb) / 1000) * 10;

/** Covers a factor or a fraction of a foot that was rounded to two decimals along the way. */
export const onePercentOf = (value: number) => Math.ceil(value / 100);
