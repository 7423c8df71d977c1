import { createHash } from 'node:crypto';

import { seededRandom, shuffled } from '../../src/domain/random';

const POSITIONS = [0, 1, 2, 3];

const randomFrom = (text: string) =>
  seededRandom(createHash('sha256').update(text).digest().readInt32BE());

// Every four consecutive ids share out the four positions. Left to chance, one position would
// often hold a third of a small exam's keys.
function keyPosition(id: string): number {
  const series = id.replace(/\d+$/, '');
  const serial = Number(id.slice(series.length));
  const random = randomFrom(`${series}${Math.floor(serial / POSITIONS.length)}`);
  return shuffled(random, POSITIONS).indexOf(serial % POSITIONS.length);
}

/** The order depends on the id alone, because phones store an answer as its index. */
export function orderOptions(id: string, answer: string, wrong: string[]) {
  const answerIndex = keyPosition(id);
  const options = shuffled(randomFrom(id), wrong).toSpliced(answerIndex, 0, answer);
  return { options, answerIndex };
}
