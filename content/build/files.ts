import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** The text of each file, by its path from the repository root. */
export type Files = Record<string, string>;

const fromRoot = (path: string) => join(__dirname, '../..', path);

export const listFiles = (folder: string, extension: string): string[] =>
  (existsSync(fromRoot(folder)) ? readdirSync(fromRoot(folder)) : [])
    .filter((name) => name.endsWith(extension))
    .map((name) => `${folder}/${name}`)
    .sort();

/** Leaves out any file that does not exist. */
export const readFiles = (paths: string[]): Files =>
  Object.fromEntries(
    paths
      .filter((path) => existsSync(fromRoot(path)))
      .map((path) => [path, readFileSync(fromRoot(path), 'utf8')]),
  );

export function writeFiles(files: Files): void {
  for (const [path, text] of Object.entries(files)) {
    mkdirSync(dirname(fromRoot(path)), { recursive: true });
    writeFileSync(fromRoot(path), text);
  }
}
