import { z } from 'zod';

import { generateQuestion } from '../../src/domain/drills/generate';
import { FORMATS } from '../../src/domain/drills/kind';
import { KIND_NAMES } from '../../src/domain/drills/kinds';
import type { Fleet } from '../../src/domain/lift/chart';
import { EXAMS, type Question } from '../../src/domain/questions/question';
import manifest from './manifest.json';

// Each entry has its own seed, so adding or removing one changes no other question.
const entrySchema = z.tuple([
  z.string(),
  z.enum(KIND_NAMES),
  z.enum(EXAMS),
  z.enum(FORMATS),
  z.int(),
]);

export const calculatedQuestions = (fleet: Fleet): Question[] =>
  z
    .array(entrySchema)
    .parse(manifest)
    .map(([id, kind, exam, format, seed]) =>
      generateQuestion(fleet, { id, kind, exam, format, seed }),
    );
