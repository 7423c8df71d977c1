import { z } from 'zod';

import { keysOf } from '../../src/domain/lists';
import { UNITS } from '../../src/domain/numbers/units';
import type { Question } from '../../src/domain/questions/question';
import { schemaProblems } from '../build/schemaProblems';
import { sharedFields, textSchema } from '../build/writtenQuestions';

const optionIndex = z.int().min(0).max(3);
const figure = z.number().nonnegative();

const liftSchema = z.strictObject({
  chartId: textSchema,
  boomLengthFt: figure,
  radiusFt: figure,
  loadLb: figure.nullable(),
  hookBlockLb: figure,
  riggingLb: figure,
  jibLb: figure,
});

const slipSchema = z.strictObject({
  optionIndex: optionIndex.nullable(),
  value: figure.nullable(),
  message: textSchema,
});

const workingSchema = z.strictObject({
  kind: textSchema,
  steps: z.array(textSchema).min(1),
  slips: z.array(slipSchema).min(1),
  lift: liftSchema.nullable(),
});

const questionSchema = z.strictObject({
  ...sharedFields,
  chartRef: textSchema.nullable(),
  image: textSchema.nullable(),
  chartChoices: z.array(textSchema).min(2).optional(),
  working: workingSchema.optional(),
});

const allDiffer = (options: string[]) =>
  new Set(options.map((option) => option.toLowerCase())).size === options.length;

const choiceSchema = questionSchema.extend({
  options: z.array(textSchema).length(4).refine(allDiffer, 'Two options are the same'),
  answerIndex: optionIndex,
  numericAnswer: z.null(),
  tolerance: z.literal(0),
});

const typedSchema = questionSchema.extend({
  options: z.null(),
  answerIndex: z.null(),
  // The answer field takes two decimals at most.
  numericAnswer: figure.multipleOf(0.01),
  tolerance: figure,
  unit: z.enum(keysOf(UNITS)),
  working: workingSchema,
});

export function shapeProblems(question: Question): string[] {
  const schema: z.ZodType<Question> = question.options ? choiceSchema : typedSchema;
  return schemaProblems(question.id, schema.safeParse(question).error);
}
