import type { CraneDeduction } from '../../src/domain/lift/chart';

const ITEMS = [
  { key: 'mainBlock', label: 'Main block', kind: 'hookBlockLb' },
  { key: 'ball', label: 'Overhaul ball', kind: 'hookBlockLb' },
  { key: 'auxHead', label: 'Auxiliary head', kind: 'hookBlockLb' },
  { key: 'slings', label: 'Slings and shackles', kind: 'riggingLb' },
  { key: 'spreader', label: 'Spreader bar', kind: 'riggingLb' },
  { key: 'jibStowed', label: 'Stowed jib', kind: 'jibLb' },
  { key: 'jibErected', label: 'Erected jib', kind: 'jibLb' },
] as const;

/** Only a telescopic boom carries its jib stowed. */
export type DeductionWeights = Record<
  Exclude<(typeof ITEMS)[number]['key'], 'jibStowed'>,
  number
> & { jibStowed?: number };

export const deductionTable = (weights: DeductionWeights): CraneDeduction[] =>
  ITEMS.flatMap((item) => {
    const weightLb = weights[item.key];
    return weightLb === undefined ? [] : [{ ...item, weightLb }];
  });
