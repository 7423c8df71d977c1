import type { WrongFigure } from '../kind';

export const slip = (value: number, message: string): WrongFigure => ({ value, message });

/** Carries slips made in one step through the rest of the working. */
export const carried = (slips: WrongFigure[], rest: (value: number) => number): WrongFigure[] =>
  slips.map(({ value, message }) => slip(rest(value), message));

/** Covers a factor or a fraction of a foot that was rounded to two decimals along the way. */
export const onePercentOf = (value: number) => Math.ceil(value / 100);
