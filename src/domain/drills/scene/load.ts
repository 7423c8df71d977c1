import { lb } from '../../numbers/format';
import { integerBetween, pickOne, type Random } from '../../random';

export type Load = { name: string; weightLb: number };

const OBJECTS = [
  { name: 'light pole', leastLb: 400, mostLb: 1500 },
  { name: 'bundle of roof trusses', leastLb: 600, mostLb: 3000 },
  { name: 'steel beam', leastLb: 800, mostLb: 9000 },
  { name: 'pump skid', leastLb: 900, mostLb: 10_000 },
  { name: 'bundle of rebar', leastLb: 1500, mostLb: 6000 },
  { name: 'rooftop unit', leastLb: 1200, mostLb: 14_000 },
  { name: 'manhole base', leastLb: 3000, mostLb: 12_000 },
  { name: 'standby generator', leastLb: 4000, mostLb: 35_000 },
  { name: 'precast panel', leastLb: 6000, mostLb: 45_000 },
  { name: 'chiller', leastLb: 9000, mostLb: 40_000 },
  { name: 'box culvert section', leastLb: 16_000, mostLb: 55_000 },
  { name: 'transformer', leastLb: 5000, mostLb: 120_000 },
  { name: 'pressure vessel', leastLb: 20_000, mostLb: 170_000 },
  { name: 'bridge girder', leastLb: 40_000, mostLb: 130_000 },
];

/** A load in this range of weights, and an object that could weigh that. Null if there is none. */
export function drawLoad(random: Random, leastLb: number, mostLb: number): Load | null {
  const stepLb = mostLb < 10_000 ? 50 : 100;
  const [least, most] = [Math.ceil(leastLb / stepLb), Math.floor(mostLb / stepLb)];
  if (least > most) return null;
  const weightLb = integerBetween(random, least, most) * stepLb;
  const fitting = OBJECTS.filter((each) => each.leastLb <= weightLb && weightLb <= each.mostLb);
  return fitting.length > 0 ? { name: pickOne(random, fitting).name, weightLb } : null;
}

export const describeLoad = (random: Random, { name, weightLb }: Load) =>
  pickOne(random, [
    `You are setting a ${name} that weighs ${lb(weightLb)}.`,
    `The next pick is a ${name} weighing ${lb(weightLb)}.`,
    `A ${name} weighing ${lb(weightLb)} has to come off a truck.`,
    `Your first pick of the day is a ${name} that weighs ${lb(weightLb)}.`,
  ]);

/** Opens a question that has no weight in it with an object that suits the capacity. */
export function describeTask(random: Random, grossLb: number): string {
  const name = drawLoad(random, grossLb * 0.4, grossLb * 0.7)?.name ?? 'light load';
  return pickOne(random, [
    `You are planning to set a ${name}.`,
    `A ${name} is next on the pick list.`,
    `The lift director asks you to check the chart for a ${name}.`,
    `A ${name} has just arrived on site.`,
  ]);
}
