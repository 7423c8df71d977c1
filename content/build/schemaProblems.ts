import type { ZodError } from 'zod';

export const schemaProblems = (subject: string, error: ZodError | undefined): string[] =>
  (error?.issues ?? []).map(({ path, message }) =>
    [subject, path.join('.'), message].filter(Boolean).join(': '),
  );
