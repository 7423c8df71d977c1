import { fleet } from '../../../src/data/fleet';
import { kindsFor } from '../../../src/domain/drills/generate';
import { FORMATS } from '../../../src/domain/drills/kind';
import { EXAMS } from '../../../src/domain/questions/question';

export const SETTINGS = EXAMS.flatMap((exam) => FORMATS.map((format) => ({ exam, format })));

export const EVERY_KIND = SETTINGS.flatMap(({ exam, format }) =>
  kindsFor(fleet, exam, format).map((kind) => ({
    id: `${kind}-${exam}-${format}`,
    kind,
    exam,
    format,
  })),
);

/** Spreads small numbers over the whole 32-bit range. */
export const seedNumber = (index) => Math.imul(index, 2654435761) >>> 0;

const figureOf = (option) => Number(option.replace(/,|( lb| ft²?| psf|%|°)$/g, ''));

/** The score for always picking the smallest figure, the second smallest, and so on. */
export function scoresByRank(questions) {
  const ranks = questions
    .filter(({ options }) => options?.map(figureOf).every(Number.isFinite))
    .map(
      ({ options, answerIndex }) =>
        options.filter((option) => figureOf(option) < figureOf(options[answerIndex])).length,
    );
  return [0, 1, 2, 3].map((rank) => ranks.filter((each) => each === rank).length / ranks.length);
}
