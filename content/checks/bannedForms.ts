import type { Question } from '../../src/domain/questions/question';

const optionsOf = (question: Question) => question.options ?? [];
const sourceOf = (question: Question) => [question.source];
const proseOf = (question: Question) => [
  question.stem,
  question.explanation,
  ...optionsOf(question),
  ...(question.working?.steps ?? []),
  ...(question.working?.slips.map((slip) => slip.message) ?? []),
];

const BANNED = [
  {
    form: 'an option that leans on the others',
    textsOf: optionsOf,
    patterns: [
      /\b(all|none|both|neither|either|any) of (the above|these$|them$)/i,
      /^(both|neither)$/i,
    ],
  },
  {
    // The app shuffles options, so neither a letter nor a position names one.
    form: 'an option named by letter or position',
    textsOf: proseOf,
    patterns: [
      /\b([Oo]ption|[Aa]nswer|[Cc]hoice)s? (is )?\(?[A-D]\b/,
      /^(Both |Neither )?[A-D] (and|nor) [A-D]$/,
      /\b(first|second|third|fourth|last) (option|answer)\b/i,
    ],
  },
  {
    form: 'a paragraph number as an option',
    textsOf: optionsOf,
    patterns: [/^(29 CFR |§ ?)?19(10|26)\.\d+\S*$/],
  },
  {
    form: 'a web address in its source',
    textsOf: sourceOf,
    patterns: [/https?:|www\.|\w\.(com|org|net|gov|edu|mil|ca)\b/i],
  },
  {
    // The lookbehinds spare a model after its maker (Broderson IC-40) and a standard (ASME B30).
    form: 'a private reference code in its source',
    textsOf: sourceOf,
    patterns: [
      /\b[A-Z]{3,5}-\d\d\b/,
      /(?<![A-Z][a-z]+ )\b[A-Z]{2}-\d\d\b/,
      /(?<![A-Z]{4} )\b[A-C]\d\d\b/,
    ],
  },
];

export const bannedFormProblems = (question: Question): string[] =>
  BANNED.flatMap(({ form, textsOf, patterns }) =>
    textsOf(question)
      .filter((text) => patterns.some((pattern) => pattern.test(text)))
      .map((text) => `${question.id}: has ${form}: ${text}`),
  );
