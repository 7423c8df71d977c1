import { z } from 'zod';

import { DOMAINS, EXAMS, TOPICS, type Question } from '../../src/domain/questions/question';
import { orderOptions } from './optionOrder';
import { schemaProblems } from './schemaProblems';

export const textSchema = z.string().regex(/^\S(.*\S)?$/, 'Expected one line of trimmed text');

/** The fields that pass unchanged from a question file to the bank. */
export const sharedFields = {
  id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/i, 'Expected letters, digits and hyphens'),
  exam: z.enum(EXAMS),
  topic: z.enum(TOPICS),
  domain: z.enum(DOMAINS),
  stem: textSchema,
  explanation: textSchema,
  source: textSchema,
};

const writtenSchema = z.strictObject({
  ...sharedFields,
  answer: textSchema,
  wrong: z.array(textSchema).length(3),
  image: textSchema.optional(),
});

const toQuestion = ({ answer, wrong, image, ...shared }: z.infer<typeof writtenSchema>) => ({
  ...shared,
  ...orderOptions(shared.id, answer, wrong),
  numericAnswer: null,
  tolerance: 0,
  chartRef: null,
  image: image ?? null,
});

type Parsed = { questions: Question[]; problems: string[] };

export function parseQuestionFile(path: string, text: string): Parsed {
  let items: unknown;
  try {
    items = JSON.parse(text);
  } catch (error) {
    return { questions: [], problems: [`${path}: ${String(error)}`] };
  }
  const { data = [], error } = z.array(writtenSchema).safeParse(items);
  return { questions: data.map(toQuestion), problems: schemaProblems(path, error) };
}
