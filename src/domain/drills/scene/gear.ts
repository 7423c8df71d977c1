import type { Crane, CraneDeduction, DeductionKind } from '../../lift/chart';
import type { Deductions } from '../../lift/evaluateLift';
import { sum } from '../../numbers/exact';
import { formatNumber, lb } from '../../numbers/format';
import { pickOne, shuffled, type Random } from '../../random';
import type { Job, WrongFigure } from '../kind';
import { slip } from './slips';

/** Everything on the boom and hook that has to be deducted. The working hook comes first. */
export type Gear = CraneDeduction[];

/**
 * bare: the main block and rigging alone. plain: a stowed jib too, where the crane has one.
 * busy: an erected jib or an idle ball. whip: the lift is on the ball and the main block is idle.
 */
export type GearStyle = 'bare' | 'plain' | 'busy' | 'whip';

const has = (gear: Gear, key: string) => gear.some((item) => item.key === key);

export const nameOf = (item: CraneDeduction) => item.label.toLowerCase();

export const weightOf = (gear: Gear) => sum(gear.map((item) => item.weightLb));

export const isOnBall = (gear: Gear) => gear[0]?.key === 'ball';

export function deductionsOf(gear: Gear): Deductions {
  const total = (kind: DeductionKind) => weightOf(gear.filter((item) => item.kind === kind));
  return {
    hookBlockLb: total('hookBlockLb'),
    riggingLb: total('riggingLb'),
    jibLb: total('jibLb'),
  };
}

// A lattice crane lists no stowed jib, so that key drops out of its gear.
const FITTINGS: Record<GearStyle, string[][]> = {
  bare: [[]],
  plain: [['jibStowed']],
  busy: [
    ['jibErected'],
    ['jibErected', 'ball'],
    ['auxHead', 'ball'],
    ['jibStowed', 'auxHead', 'ball'],
  ],
  whip: [['jibStowed', 'auxHead', 'mainBlock']],
};

export function drawGear({ random, crane, chart }: Job, ...styles: GearStyle[]): Gear {
  const style = pickOne(random, styles);
  const fittings = FITTINGS[style].filter(
    (keys) => chart.support !== 'tires' || !keys.includes('jibErected'),
  );
  return [
    style === 'whip' ? 'ball' : 'mainBlock',
    ...pickOne(random, [['slings'], ['spreader', 'slings']]),
    ...pickOne(random, fittings),
  ].flatMap((key) => crane.deductions.filter((item) => item.key === key));
}

function describeHook(random: Random, gear: Gear): string {
  const hook = isOnBall(gear) ? 'overhaul ball' : 'main block';
  const rigging = `${has(gear, 'spreader') ? 'spreader bar, ' : ''}slings and shackles`;
  return pickOne(random, [
    `The lift is on the ${hook}, with the ${rigging}.`,
    `The load is rigged to the ${hook} with the ${rigging}.`,
    `You are lifting on the ${hook}, using the ${rigging}.`,
  ]);
}

function describeJib(crane: Crane, gear: Gear): string[] {
  if (has(gear, 'jibErected')) {
    return has(gear, 'ball')
      ? ['The jib is erected, with the overhaul ball hanging idle from its tip.']
      : ['The jib is erected but not in use.'];
  }
  if (has(gear, 'jibStowed')) return ['The jib is stowed on the boom.'];
  return has(crane.deductions, 'jibStowed') ? ['The jib was left at the yard.'] : [];
}

function describeAuxHead(gear: Gear): string[] {
  if (!has(gear, 'auxHead')) return [];
  return isOnBall(gear)
    ? ['The whip line runs over the auxiliary head, and the main block hangs idle.']
    : ['The overhaul ball hangs idle from the auxiliary head.'];
}

export const describeGear = ({ random, crane }: Job, gear: Gear): string[] => [
  describeHook(random, gear),
  ...describeAuxHead(gear),
  ...describeJib(crane, gear),
  'Nothing else is on the boom or hook.',
];

export const ENOUGH_REEVING = 'The reeving does not limit the lift.';

export const itemized = (gear: Gear) =>
  gear.map((item) => `${nameOf(item)} ${formatNumber(item.weightLb)}`).join(' + ');

export const deductionsStep = (gear: Gear) =>
  `Deductions: ${itemized(gear)} = ${lb(weightOf(gear))}`;

/** One wrong entry in a list of deductions: an item dropped, added, or swapped for another. */
type Miscount = { drop?: CraneDeduction; add?: CraneDeduction; message: string };

const isIdle = (gear: Gear, item: CraneDeduction) => item !== gear[0] && item.kind !== 'riggingLb';

function whyItCounts(gear: Gear, item: CraneDeduction): string {
  if (item === gear[0]) return 'The hook in use is part of what the crane lifts.';
  if (item.key === 'spreader') return 'It hangs from the hook along with the load.';
  if (!isIdle(gear, item)) return 'The crane lifts their weight along with the load.';
  return item.kind === 'jibLb' || item.key === 'auxHead'
    ? 'On this chart it counts whenever it is on the boom.'
    : 'It counts even when it hangs idle.';
}

/** The most tempting comes first: gear that is doing no work is what gets forgotten. */
export function miscounts({ random, crane }: Job, gear: Gear): Miscount[] {
  const missed = shuffled(random, gear)
    .sort((a, b) => Number(isIdle(gear, b)) - Number(isIdle(gear, a)))
    .map((drop) => ({
      drop,
      message: `You left out the ${nameOf(drop)}. ${whyItCounts(gear, drop)}`,
    }));
  const jib = gear.find((item) => item.kind === 'jibLb');
  const extra = crane.deductions
    .filter((item) => !gear.includes(item))
    .map((add) =>
      jib && add.kind === 'jibLb'
        ? {
            add,
            drop: jib,
            message: `You took the ${nameOf(add)} figure instead of the ${nameOf(jib)} figure.`,
          }
        : {
            add,
            message: `You counted the ${nameOf(add)}, but none is on the crane for this lift.`,
          },
    );
  return [...missed, ...extra];
}

export const miscounted = (gear: Gear, { drop, add }: Miscount): Gear =>
  gear.filter((item) => item !== drop).concat(add ?? []);

/** The totals that a miscount of the deductions gives. */
export const wrongTotals = (job: Job, gear: Gear): WrongFigure[] => [
  ...miscounts(job, gear).map((each) => slip(weightOf(miscounted(gear, each)), each.message)),
  slip(
    weightOf(gear.filter((item) => !isIdle(gear, item))),
    'You counted only the hook and rigging in use. Everything else on the boom counts too.',
  ),
];
