import type { Question } from '../domain/questions/question';

/** Loaded on first use, to keep it out of start-up. The content check validates its shape. */
export const loadQuestionBank = async () =>
  (await import('./questions.json')).default as Question[];
