import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { drawingOutputs, drawings } from '../content/drawings';

for (const [path, text] of Object.entries(drawingOutputs())) {
  const file = join(__dirname, '..', path);
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, text);
}
console.log(`Wrote ${drawings.length} drawings.`);
