import { readFileSync, statSync } from 'node:fs';

type Export = { bundle: string; assets: { path: string }[] };

const MAX_MEGABYTES = 7.4;
const NOT_FOR_RELEASE = /^\/?(dev|test|e2e|bench|content|scripts)\//;
// Finding the first proves that the search for the others could succeed.
const RELEASE_TEXT = 'hookready.db';
const DEV_TEXTS = ['dev.store', 'previewSql', 'Dev panel'];

const readJson = <Shape>(path: string) => JSON.parse(readFileSync(`dist/${path}`, 'utf8')) as Shape;

function problemsIn(platform: string, { bundle, assets }: Export): string[] {
  const bytecode = readFileSync(`dist/${bundle}`);
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const files = [...new Set([bundle, ...assets.map(({ path }) => path)])];
  const megabytes = files.reduce((total, path) => total + statSync(`dist/${path}`).size, 0) / 1e6;
  console.log(`${platform}: ${sources.length} modules, ${megabytes.toFixed(2)} MB with assets`);
  return [
    ...sources.filter((source) => NOT_FOR_RELEASE.test(source)).map((source) => `holds ${source}`),
    ...DEV_TEXTS.filter((text) => bytecode.includes(text)).map((text) => `holds "${text}"`),
    ...(bytecode.includes(RELEASE_TEXT) && sources.includes('/App.tsx') ? [] : ['is not the app']),
    ...(megabytes > MAX_MEGABYTES ? [`is over ${MAX_MEGABYTES} MB`] : []),
  ].map((problem) => `The ${platform} bundle ${problem}`);
}

const { fileMetadata } = readJson<{ fileMetadata: Record<'ios' | 'android', Export> }>(
  'metadata.json',
);
const problems = (['ios', 'android'] as const).flatMap((platform) =>
  problemsIn(platform, fileMetadata[platform]),
);
console.log(problems.join('\n') || 'Neither bundle holds dev code.');
process.exitCode = problems.length > 0 ? 1 : 0;
