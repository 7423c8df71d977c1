import type { Crane, LoadChart } from '../../src/domain/lift/chart';
import type { DeductionWeights } from './deductions';

export type Boom = {
  lengthFt: number;
  /** The boom's own weight as felt at its tip. Every rating has to carry it. */
  tipWeightLb: number;
  /** The most this boom can hold. It holds it out to `capRadiusFt`, and less beyond. */
  capLb: number;
  capRadiusFt: number;
};

/** One way to set the crane up. Each becomes a chart. */
export type Setup = Pick<LoadChart, 'id' | 'configuration' | 'support' | 'workArea'> & {
  sample?: true;
  /** The next stronger setup of this crane. The content check holds this one below it. */
  weakerThan?: string;
  description: string;
  /** From the axis of rotation to the line that the crane would tip over. */
  tippingLineFt: number;
  resistingMomentFtLb: number;
  /** Below 1 where the setup, such as tires or part-extended beams, lowers the strength ratings. */
  strengthShare?: number;
  longestBoomFt?: number;
};

export type CraneModel = Omit<Crane, 'deductions' | 'notes'> & {
  deductionsLb: DeductionWeights;
  /** The load moment that the frame, turntable and boom hoist are rated for. */
  strengthMomentFtLb: number;
  /** A boom's own strength falls as radius to the minus this power. */
  boomFalloff: number;
  boomAngleDeg: { least: number; most: number };
  roundDownToLb: number;
  /** A cell that would rate below this is left blank. */
  leastRatingLb: number;
  radiiFt: number[];
  booms: Boom[];
  setups: Setup[];
};
