import { writeFileSync } from 'node:fs';

import { jsonLines } from '../content/build/jsonLines';
import { craneModels } from '../content/cranes';
import { compileFleet } from '../content/cranes/compile';

const { cranes, charts } = compileFleet(craneModels);
writeFileSync(
  'src/data/fleet.json',
  `{"cranes":${jsonLines(cranes)},"charts":${jsonLines(charts)}}\n`,
);
