import type { Files } from '../build/files';

export const outputProblems = (fresh: Files, onDisk: Files): string[] =>
  Object.keys({ ...fresh, ...onDisk })
    .filter((path) => fresh[path] !== onDisk[path])
    .map((path) =>
      path in fresh
        ? `${path}: differs from a fresh build; run \`npm run content\``
        : `${path}: the build no longer makes this file; delete it`,
    );
