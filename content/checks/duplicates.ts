import type { Question } from '../../src/domain/questions/question';

/** The share of their words, stem and key together, at which two questions count as one. */
const NEAR_DUPLICATE_OVERLAP = 0.6;

const FILLER = new Set(
  'a an and are as at be by do does for from how in is it its must of on or s that the this to what when which with you your'.split(
    ' ',
  ),
);

const wordsOf = (text: string): string[] =>
  text.toLowerCase().match(/[a-z]+|\d+(?:[.,/]\d+)*/g) ?? [];

function profileOf(question: Question) {
  const { id, stem, image, chartRef, chartChoices, options, answerIndex, working } = question;
  const key = options?.find((_, index) => index === answerIndex) ?? '';
  const charts = chartChoices?.toSorted() ?? [chartRef];
  const words = wordsOf(`${stem} ${key}`).filter((word) => !FILLER.has(word));
  return {
    id,
    image,
    written: !working,
    asked: JSON.stringify([image, charts, wordsOf(stem)]),
    words: new Set(words.map((word) => word.replace(/s$/, ''))),
  };
}

type Profile = ReturnType<typeof profileOf>;

function overlap(a: Set<string>, b: Set<string>) {
  const shared = [...a].filter((word) => b.has(word)).length;
  return shared / (a.size + b.size - shared);
}

function likeness(a: Profile, b: Profile): string | null {
  if (a.asked === b.asked) return 'duplicates';
  // Calculated questions of a kind share their wording, as do questions on a set of drawings.
  if (!a.written || !b.written || a.image !== b.image) return null;
  return overlap(a.words, b.words) >= NEAR_DUPLICATE_OVERLAP ? 'nearly duplicates' : null;
}

export function duplicateProblems(questions: Question[]): string[] {
  const profiles = questions.map(profileOf);
  return profiles.flatMap((later, at) =>
    profiles.slice(0, at).flatMap((earlier) => {
      const relation = likeness(later, earlier);
      return relation ? [`${later.id}: ${relation} ${earlier.id}`] : [];
    }),
  );
}
