import type { Format } from '../domain/drills/kind';
import type { Exam } from '../domain/questions/question';
import { integerBetween } from '../domain/random';

/** A fresh chart problem. The generators and charts load on first use. */
export async function newDrill(exam: Exam, format: Format, uniqueId: string) {
  const [{ generateDrill }, { fleet }] = await Promise.all([
    import('../domain/drills/generate'),
    import('./fleet'),
  ]);
  const seed = integerBetween(Math.random, 0, 2 ** 31 - 1);
  return generateDrill(fleet, { id: `drill-${uniqueId}`, exam, format, seed });
}
